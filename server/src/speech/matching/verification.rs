//! Finds which words of an expected text were said.

use itertools::Itertools;

use super::confidence::{MAX_DISTANCE, decide_recognition};
use super::{Match, Ranking};
use crate::speech::Recognition;
use crate::speech::templates::Candidate;
use crate::statistics::{calculate_mean, calculate_quantile};

/// The prior for the expected text, as a distance. Among thousands of candidates, some always fit
/// a short word slightly better by chance.
const EXPECTATION_BONUS: f32 = 0.15;
/// A word with a higher mean deficit was omitted or replaced.
const MAX_WORD_DEFICIT: f32 = 0.55;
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
    let deficits_by_word = expected.group_by_word(&measure_deficits(ranking, expected));
    let words = &expected.entry.words;
    let heard_words = (0..words.len())
        .filter(|&index| is_word_heard(&deficits_by_word, index))
        .map(|index| words[index].as_str())
        .collect_vec();
    if heard_words.len() == words.len() {
        return Some(expected.entry.text.clone());
    }
    (!heard_words.is_empty()).then(|| heard_words.join(" "))
}

/// The alignment can stretch a word over part of a replaced neighbour, so the mismatched frames
/// next to a worse word do not count, up to half of the word.
fn is_word_heard(deficits_by_word: &[Vec<f32>], index: usize) -> bool {
    let measure_mean = |deficits: &[f32]| calculate_mean(deficits.iter().copied());
    let deficits = deficits_by_word[index].as_slice();
    let is_worse = |offset: isize| {
        let neighbor = deficits_by_word.get(index.wrapping_add_signed(offset));
        neighbor.is_some_and(|neighbor| measure_mean(neighbor) > measure_mean(deficits))
    };
    let is_mismatched = |deficit: &&f32| **deficit > MAX_WORD_DEFICIT;
    let mut own_deficits = deficits;
    while is_worse(-1) && own_deficits.first().filter(is_mismatched).is_some() {
        own_deficits.split_off_first();
    }
    while is_worse(1) && own_deficits.last().filter(is_mismatched).is_some() {
        own_deficits.split_off_last();
    }
    if 2 * own_deficits.len() < deficits.len() {
        own_deficits = deficits;
    }
    measure_mean(own_deficits) <= MAX_WORD_DEFICIT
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

#[cfg(test)]
mod tests {
    use super::*;

    const REPLACED_WORD: [f32; 3] = [1.3; 3];

    #[test]
    fn a_word_stretched_over_a_replaced_neighbor_is_heard() {
        let deficits = [vec![0.2, 0.2, 0.2, 1.2, 1.2], REPLACED_WORD.to_vec()];

        assert!(is_word_heard(&deficits, 0));
    }

    #[test]
    fn the_same_mismatch_beside_a_matching_word_is_not_heard() {
        let deficits = [vec![0.2, 0.2, 0.2, 1.2, 1.2], vec![0.1; 3]];

        assert!(!is_word_heard(&deficits, 0));
    }

    #[test]
    fn the_better_of_two_replaced_words_is_not_heard() {
        let deficits = [REPLACED_WORD.to_vec(), vec![1.0, 1.0, 1.0, 0.2]];

        assert!(!is_word_heard(&deficits, 1));
    }
}
