//! Finds which words of an expected text were said.

use itertools::Itertools;

use super::confidence::{MAX_DISTANCE, decide_recognition};
use super::{Match, Ranking};
use crate::speech::Recognition;
use crate::speech::templates::Candidate;
use crate::statistics::calculate_mean;

/// The prior for the expected text, as a distance. Among thousands of candidates, some always fit
/// a short word slightly better by chance.
const EXPECTATION_BONUS: f32 = 0.09;
/// A word with a higher mean deficit was omitted or replaced.
const MAX_WORD_DEFICIT: f32 = 0.4;

pub fn verify_expected_text(ranking: &Ranking, expected: &Candidate) -> Recognition {
    let list_distance = ranking
        .matches
        .first()
        .map_or(f32::INFINITY, |best| best.distance);
    let list_result = decide_recognition(ranking);
    // A phrase that was clearly said is not overruled by the prior.
    let bonus = if list_result.is_recognized() {
        0.0
    } else {
        EXPECTATION_BONUS
    };
    ranking
        .score_candidate(expected)
        .filter(|found| found.distance <= MAX_DISTANCE.min(list_distance + bonus))
        .and_then(|found| transcribe_heard_words(ranking, &found))
        .map_or(list_result, Recognition::from_text)
}

/// Returns `None` when no word was heard.
fn transcribe_heard_words(ranking: &Ranking, expected: &Match) -> Option<String> {
    let deficits = ranking.list_frame_deficits(expected);
    let is_heard = |&word_index: &usize| {
        let frames = expected
            .alignment
            .word_indices
            .iter()
            .positions(|&index| index == Some(word_index));
        calculate_mean(frames.map(|frame| deficits[frame])) <= MAX_WORD_DEFICIT
    };
    let words = &expected.entry.words;
    let heard_words = (0..words.len())
        .filter(is_heard)
        .map(|index| words[index].as_str())
        .collect_vec();
    if heard_words.len() == words.len() {
        return Some(expected.entry.text.clone());
    }
    (!heard_words.is_empty()).then(|| heard_words.join(" "))
}
