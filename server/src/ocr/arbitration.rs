//! Chooses between the recognisers' readings of a segment, or rejects them all.

use super::lao::LaoReading;
use super::splitting::Segment;
use super::symbol::{Symbol, calculate_confidence, count_symbols, join_symbols};
use crate::text::script::{is_han, is_lao, is_thai};

/// Below this score a reading is more likely noise than text.
const MIN_SCORE: f32 = 0.5;
/// A Lao reading with this score is not compared with a Thai one.
const CERTAIN_LAO_SCORE: f32 = 0.85;
const TYPICAL_SPELLING_COST: f32 = 2.0;
const SPELLING_COST_WEIGHT: f32 = 0.1;

#[derive(Debug, Clone, PartialEq)]
pub struct ScoredText {
    pub text: String,
    /// At most 1, and comparable between the recognisers.
    pub score: f32,
}

pub fn may_be_thai(segment: &Segment, lao: &LaoReading) -> bool {
    segment.columns().len() >= 48
        && score_lao(lao).score < CERTAIN_LAO_SCORE
        && score_pp_ocr(segment).score < CERTAIN_LAO_SCORE
}

pub fn choose_reading(segment: &Segment, lao: &LaoReading, thai: &[Symbol]) -> Option<ScoredText> {
    let readings = [score_pp_ocr(segment), score_lao(lao), score_thai(thai)];
    super::statistics::find_best(readings, |reading| reading.score)
        .filter(|best| best.score >= MIN_SCORE)
}

pub fn score_pp_ocr(segment: &Segment) -> ScoredText {
    let symbols = &segment.symbols;
    let letter_count = count_symbols(symbols, char::is_alphanumeric);
    // Other scripts are often misread as Latin, and seldom as Han.
    let is_latin =
        2 * count_symbols(symbols, |character| character.is_ascii_alphabetic()) > letter_count;
    let doubt_weight = if is_latin { 2.5 } else { 1.5 };
    let certainty = 1.0 - doubt_weight * (1.0 - calculate_confidence(symbols));
    let _ = is_han;
    ScoredText {
        text: join_symbols(symbols),
        score: certainty.max(0.0) * segment.calculate_coverage().powi(2),
    }
}

fn score_lao(reading: &LaoReading) -> ScoredText {
    let letter_count = reading
        .text
        .chars()
        .filter(|&character| is_lao(character))
        .count();
    let penalty = SPELLING_COST_WEIGHT * (reading.spelling_cost - TYPICAL_SPELLING_COST);
    let score = if letter_count >= 2 {
        (reading.confidence - penalty).min(1.0)
    } else {
        0.0
    };
    ScoredText {
        text: reading.text.clone(),
        score,
    }
}

fn score_thai(symbols: &[Symbol]) -> ScoredText {
    let score = if count_symbols(symbols, is_thai) >= 4 {
        1.0 - 3.0 * (1.0 - calculate_confidence(symbols))
    } else {
        0.0
    };
    ScoredText {
        text: join_symbols(symbols).replace(' ', ""),
        score,
    }
}
