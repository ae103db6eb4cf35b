//! Decides whether the best match is safe to translate without asking the speaker.
//!
//! The constants were set on the development split of the evaluation recordings.

use itertools::{Itertools, chain};

use super::contrast::{
    differ_only_by_negation_or_number, list_negation_variants, list_number_variants,
};
use super::{Match, Ranking};
use crate::speech::Recognition;
use crate::statistics::calculate_mean;

/// Correct matches stay below 0.8, also in noise; the rest is for learners.
pub const MAX_DISTANCE: f32 = 0.88;

const RIVAL_COUNT: usize = 10;
/// Two long sentences can be far ahead of the list and still differ by one tone.
const MIN_MARGIN: f32 = 0.04;
/// Also stands for each rival that a short list lacks.
const MAX_MARGIN: f32 = 0.5;
/// About one syllable.
const DEFICIT_WINDOW_FRAMES: usize = 22;
/// A word that fits this badly was replaced, however well the rest of a sentence fits.
const MAX_DEFICIT: f32 = 0.75;
/// A word that was not said is squeezed into a few frames, which the window would dilute.
const MAX_ALIGNED_WORD_DEFICIT: f32 = 0.45;
/// Longer speech adds no confidence, because it has more words that can differ.
const MAX_FRAME_COUNT: usize = 250;

// A logistic regression of whether the best match is correct.
const INTERCEPT: f32 = -9.7;
const NEAREST_MARGIN_WEIGHT: f32 = 7.0;
const MEAN_MARGIN_WEIGHT: f32 = 9.6;
const DEFICIT_WEIGHT: f32 = -6.5;
const LOG_FRAME_COUNT_WEIGHT: f32 = 1.95;

/// Midway between the limits of the two targets: much above it, fewer than 55% of phrases are
/// recognised, and much below it, more than 3% of speech outside the list is.
const CONFIDENCE_THRESHOLD: f32 = 2.5;
const MIN_ALTERNATIVE_CONFIDENCE: f32 = -4.5;
/// The threshold holds for a list of this length. A shorter one has more distant rivals.
const CALIBRATED_CANDIDATE_COUNT: f32 = 3000.0;
const SHORT_LIST_WEIGHT: f32 = 0.45;

/// The margin required over a listed text that differs by a negation or a number.
const MIN_CONTRAST_MARGIN: f32 = 0.11;

struct Evidence {
    /// How much further away each of the nearest other meanings is, in ascending order.
    margins: [f32; RIVAL_COUNT],
    /// The mean deficit over the syllable that fits worst. It is high when one word differs.
    worst_deficit: f32,
    /// The mean deficit over the word that fits worst, however short it is.
    worst_word_deficit: f32,
    /// The duration of the speech, in 10 ms.
    frame_count: usize,
}

pub fn decide_recognition(ranking: &Ranking) -> Recognition {
    let meanings = ranking
        .matches
        .iter()
        .unique_by(|matched| &matched.entry.meaning)
        .collect_vec();
    let Some((best, rivals)) = meanings.split_first() else {
        return Recognition::from_alternatives([]);
    };
    let evidence = Evidence::collect(ranking, best, rivals);
    if best.distance > MAX_DISTANCE || evidence.calculate_log_odds() < MIN_ALTERNATIVE_CONFIDENCE {
        return Recognition::from_alternatives([]);
    }
    let threshold = calculate_threshold(ranking.candidate_count);
    if evidence.is_conclusive(threshold)
        && !has_close_contrast(best, rivals)
        && !has_better_variant(ranking, best)
    {
        return Recognition::from_text(best.entry.text.clone());
    }
    Recognition::from_alternatives(meanings.iter().map(|matched| matched.entry.text.clone()))
}

impl Evidence {
    fn collect(ranking: &Ranking, best: &Match, rivals: &[&Match]) -> Self {
        let measure_margin = |rival: &&Match| (rival.distance - best.distance).min(MAX_MARGIN);
        let deficits = ranking.list_frame_deficits(best);
        let word_deficits = best
            .group_by_word(&deficits)
            .into_iter()
            .map(calculate_mean);
        Self {
            margins: std::array::from_fn(|rank| {
                rivals.get(rank).map_or(MAX_MARGIN, measure_margin)
            }),
            worst_deficit: find_worst_deficit(&deficits),
            worst_word_deficit: word_deficits.fold(0.0, f32::max),
            frame_count: best.frame_distances.len(),
        }
    }

    fn is_conclusive(&self, threshold: f32) -> bool {
        self.margins[0] >= MIN_MARGIN
            && self.worst_deficit <= MAX_DEFICIT
            && self.worst_word_deficit <= MAX_ALIGNED_WORD_DEFICIT
            && self.calculate_log_odds() > threshold
    }

    fn calculate_log_odds(&self) -> f32 {
        INTERCEPT
            + NEAREST_MARGIN_WEIGHT * self.margins[0]
            + MEAN_MARGIN_WEIGHT * calculate_mean(self.margins)
            + DEFICIT_WEIGHT * self.worst_deficit
            + LOG_FRAME_COUNT_WEIGHT * (self.frame_count.min(MAX_FRAME_COUNT) as f32).ln()
    }
}

fn find_worst_deficit(deficits: &[f32]) -> f32 {
    let windows = deficits.windows(DEFICIT_WINDOW_FRAMES.min(deficits.len()));
    windows
        .map(|window| calculate_mean(window.iter().copied()))
        .fold(0.0, f32::max)
}

fn calculate_threshold(candidate_count: usize) -> f32 {
    CONFIDENCE_THRESHOLD
        + SHORT_LIST_WEIGHT
            * (CALIBRATED_CANDIDATE_COUNT / candidate_count as f32)
                .ln()
                .max(0.0)
}

fn has_close_contrast(best: &Match, rivals: &[&Match]) -> bool {
    rivals
        .iter()
        .take_while(|rival| rival.distance - best.distance < MIN_CONTRAST_MARGIN)
        .any(|rival| {
            differ_only_by_negation_or_number(
                best.entry.language,
                &best.entry.words,
                &rival.entry.words,
            )
        })
}

/// Catches a negation or a number that the list lacks. Only the phone scorer can test such a text.
fn has_better_variant(ranking: &Ranking, best: &Match) -> bool {
    let (language, words) = (best.entry.language, &best.entry.words);
    let best_cost = best.alignment.calculate_cost();
    chain!(
        list_negation_variants(language, words),
        list_number_variants(language, words)
    )
    .filter_map(|variant| ranking.phone_scorer.align_words(&variant))
    .any(|variant| variant.calculate_cost() < best_cost)
}

#[cfg(test)]
mod tests {
    use super::*;

    const CLEAR_PHRASE: Evidence = Evidence {
        margins: [0.3; RIVAL_COUNT],
        worst_deficit: 0.2,
        worst_word_deficit: 0.1,
        frame_count: 120,
    };

    fn is_confident(evidence: &Evidence) -> bool {
        evidence.is_conclusive(CONFIDENCE_THRESHOLD)
    }

    #[test]
    fn a_phrase_well_ahead_of_its_rivals_is_confident() {
        assert!(is_confident(&CLEAR_PHRASE));
    }

    #[test]
    fn a_tie_far_ahead_of_the_other_rivals_is_not_confident() {
        let mut margins = [MAX_MARGIN; RIVAL_COUNT];
        margins[0] = 0.01;

        assert!(!is_confident(&Evidence {
            margins,
            ..CLEAR_PHRASE
        }));
    }

    #[test]
    fn a_phrase_with_one_mismatched_syllable_is_not_confident() {
        assert!(!is_confident(&Evidence {
            worst_deficit: 0.6,
            ..CLEAR_PHRASE
        }));
    }

    #[test]
    fn no_margin_outweighs_a_replaced_word() {
        assert!(!is_confident(&Evidence {
            margins: [MAX_MARGIN; RIVAL_COUNT],
            worst_deficit: 0.8,
            frame_count: 300,
            ..CLEAR_PHRASE
        }));
    }

    #[test]
    fn a_phrase_with_a_word_that_was_not_said_is_not_confident() {
        assert!(!is_confident(&Evidence {
            worst_word_deficit: 0.6,
            ..CLEAR_PHRASE
        }));
    }

    #[test]
    fn length_does_not_make_up_for_a_narrow_margin() {
        assert!(!is_confident(&Evidence {
            margins: [0.05; RIVAL_COUNT],
            frame_count: 3000,
            ..CLEAR_PHRASE
        }));
    }

    #[test]
    fn a_single_syllable_needs_a_wider_margin_than_a_phrase() {
        assert!(!is_confident(&Evidence {
            frame_count: 40,
            ..CLEAR_PHRASE
        }));
    }

    #[test]
    fn a_long_phrase_does_not_dilute_its_worst_syllable() {
        let deficits = [[0.0; 200].as_slice(), &[0.5; DEFICIT_WINDOW_FRAMES]].concat();

        assert_eq!(find_worst_deficit(&deficits), 0.5);
    }

    #[test]
    fn a_partial_list_needs_more_confidence() {
        assert!(calculate_threshold(500) > calculate_threshold(4000));
    }
}
