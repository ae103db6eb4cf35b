//! Scores the recognisers' readings of a segment on one scale.

use super::lao::LaoReading;
use super::segment::Segment;
use super::symbol::{Symbol, calculate_confidence, count_symbols, join_symbols};
use crate::text::script::{is_lao, is_thai};

/// Below this score a reading is more likely noise than text.
const MIN_SCORE: f32 = 0.43;
/// From this score on, no other recogniser is asked.
const CERTAIN_SCORE: f32 = 0.7;
/// The score lost for each unit of doubt. Other scripts are often misread as Latin or Thai.
const DEFAULT_DOUBT_WEIGHT: f32 = 1.5;
const LATIN_DOUBT_WEIGHT: f32 = 3.5;
const THAI_DOUBT_WEIGHT: f32 = 3.0;
const TYPICAL_SPELLING_COST: f32 = 2.0;
const SPELLING_COST_WEIGHT: f32 = 0.1;
const MIN_LAO_LETTER_COUNT: usize = 2;
const MIN_THAI_LETTER_COUNT: usize = 5;

#[derive(Debug, Clone, Default)]
pub struct ScoredText {
    pub text: String,
    /// At most 1.
    pub score: f32,
}

impl ScoredText {
    pub fn from_pp_ocr(segment: &Segment) -> Self {
        let symbols = &segment.symbols;
        let latin_count = count_symbols(symbols, |character| character.is_ascii_alphabetic());
        let is_latin = 2 * latin_count > count_symbols(symbols, char::is_alphanumeric);
        let doubt_weight = if is_latin {
            LATIN_DOUBT_WEIGHT
        } else {
            DEFAULT_DOUBT_WEIGHT
        };
        Self {
            text: join_symbols(symbols),
            score: calculate_certainty(symbols, doubt_weight)
                * segment.calculate_coverage().powi(2),
        }
    }

    pub fn from_lao(reading: LaoReading) -> Self {
        if reading.text.matches(is_lao).count() < MIN_LAO_LETTER_COUNT {
            return Self::default();
        }
        let penalty = SPELLING_COST_WEIGHT * (reading.spelling_cost - TYPICAL_SPELLING_COST);
        Self {
            text: reading.text,
            score: (reading.confidence - penalty).min(1.0),
        }
    }

    pub fn from_thai(symbols: &[Symbol]) -> Self {
        if count_symbols(symbols, |character| {
            is_thai(character) && !character.is_numeric()
        }) < MIN_THAI_LETTER_COUNT
        {
            return Self::default();
        }
        // Tesseract returns each Thai letter as a word.
        Self {
            text: join_symbols(symbols).replace(' ', ""),
            score: calculate_certainty(symbols, THAI_DOUBT_WEIGHT),
        }
    }

    pub fn is_text(&self) -> bool {
        self.score >= MIN_SCORE
    }

    pub fn is_certain(&self) -> bool {
        self.score >= CERTAIN_SCORE
    }

    pub fn replace_if_better(&mut self, other: Self) {
        if other.score > self.score {
            *self = other;
        }
    }
}

fn calculate_certainty(symbols: &[Symbol], doubt_weight: f32) -> f32 {
    (1.0 - doubt_weight * (1.0 - calculate_confidence(symbols))).max(0.0)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::symbol::create_symbols;

    /// The symbols cover the first of `glyph_count` glyphs only.
    fn score_pp_ocr(text: &str, probability: f32, glyph_count: u32) -> ScoredText {
        let glyphs = (0..glyph_count)
            .map(|index| index * 40..index * 40 + 16)
            .collect();
        ScoredText::from_pp_ocr(&Segment {
            glyphs,
            symbols: create_symbols(text, probability),
            follows_space: false,
        })
    }

    #[test]
    fn demands_more_confidence_of_latin_than_of_han() {
        assert!(score_pp_ocr("烤鸡", 0.75, 1).is_text());
        assert!(!score_pp_ocr("anuny", 0.75, 1).is_text());
    }

    #[test]
    fn rejects_a_reading_that_skips_most_of_the_ink() {
        assert!(!score_pp_ocr("9", 1.0, 3).is_text());
    }

    #[test]
    fn rejects_lao_that_is_spelled_like_no_word() {
        let score = |spelling_cost| {
            ScoredText::from_lao(LaoReading {
                text: "ກຂຄ".into(),
                confidence: 0.7,
                spelling_cost,
            })
        };
        assert!(score(2.0).is_text());
        assert!(!score(5.0).is_text());
    }

    #[test]
    fn rejects_a_row_of_thai_digits() {
        assert!(!ScoredText::from_thai(&create_symbols("๑๑๑๑๑๑", 1.0)).is_text());
    }
}
