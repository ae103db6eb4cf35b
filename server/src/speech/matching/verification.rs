//! Finds which words of an expected text were said.

use itertools::Itertools;

use super::confidence::{MAX_DISTANCE, decide_recognition};
use super::{Match, Ranking};
use crate::speech::Recognition;
use crate::speech::templates::Candidate;
use crate::statistics::{calculate_mean, calculate_quantile};

/// The prior for the expected text, as a distance. Among thousands of candidates, some always fit
/// a short word slightly better by chance.
const EXPECTATION_BONUS: f32 = 0.09;
/// A word with a higher mean deficit was omitted or replaced.
const MAX_WORD_DEFICIT: f32 = 0.42;
/// The frames below this quantile of distance show how well the speaker can match.
const REFERENCE_QUANTILE: f32 = 0.25;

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
        .filter(|matched| matched.distance <= MAX_DISTANCE.min(list_distance + bonus))
        .and_then(|matched| transcribe_heard_words(ranking, &matched))
        .map_or(list_result, Recognition::from_text)
}

/// Returns `None` when no word was heard.
fn transcribe_heard_words(ranking: &Ranking, expected: &Match) -> Option<String> {
    let deficits = measure_deficits(ranking, expected);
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

/// A long sentence has few rivals of its length, so each frame is also compared with the rest of
/// the sentence.
fn measure_deficits(ranking: &Ranking, expected: &Match) -> Vec<f32> {
    let distances = expected.frame_distances.iter().copied();
    let reference = calculate_quantile(distances.clone(), REFERENCE_QUANTILE);
    distances
        .zip(ranking.list_frame_deficits(expected))
        .map(|(distance, deficit)| deficit.max(distance - reference))
        .collect()
}
