//! Finds the text that best explains Tesseract's readings and fits the lexicon, by beam search.

use itertools::Itertools;

use super::confusions::{Candidate, list_candidates};
use super::language_model::{Context, LaoLanguageModel, WORD_BOUNDARY};
use super::voting::align_readings;
use crate::ocr::numbers::mask_improbable_digits;
use crate::ocr::symbol::Symbol;
use crate::statistics::calculate_mean;
use crate::text::normalize_text;
use crate::text::script::{is_lao, is_lao_tone_mark};

const BEAM_WIDTH: usize = 10;
/// Hypotheses that cost this much more than the best one are dropped.
const MAX_COST_DIFFERENCE: f32 = 9.0;
const LANGUAGE_MODEL_WEIGHT: f32 = 0.75;
/// The language model's cost for a typical character. Subtracting it removes the bias to delete.
const TYPICAL_CHARACTER_COST: f32 = 2.2;
/// The marks that Tesseract overlooks, and the cost of restoring one.
const LOST_MARKS: [(&str, f32); 12] = [
    ("່", 3.0),
    ("້", 3.0),
    ("ໍ", 4.0),
    ("້ໍ", 4.5),
    ("ຸ", 4.5),
    ("ູ", 4.0),
    ("ັ", 5.5),
    ("ິ", 5.5),
    ("ີ", 5.5),
    ("ື", 5.5),
    ("ົ", 5.5),
    ("ຼ", 5.5),
];
/// Tesseract reads frames and dirt as these, which Lao text hardly uses.
const NOISE_CHARACTERS: [char; 10] = ['|', '#', ';', '[', ']', '<', '>', '"', '“', '”'];

#[derive(Debug)]
pub struct LaoReading {
    pub text: String,
    /// How certain and unanimous the readings were, from 0 to 1.
    pub confidence: f32,
    /// The language model's mean cost for a character: about 2 for Lao, and over 4 for noise.
    pub spelling_cost: f32,
}

#[derive(Clone)]
struct Hypothesis {
    text: String,
    context: Context,
    cost: f32,
    spelling_cost: f32,
}

impl Hypothesis {
    fn extend(&self, text: &str, reading_cost: f32, model: &LaoLanguageModel) -> Self {
        let mut extended = Self {
            text: [&self.text, text].concat(),
            cost: self.cost + reading_cost,
            ..*self
        };
        for character in text.chars() {
            extended.score_character(character, model);
        }
        extended
    }

    /// Lao is written without spaces, so a word may end after any character.
    fn end_word(&self, model: &LaoLanguageModel) -> Self {
        let mut ended = self.clone();
        ended.score_character(WORD_BOUNDARY, model);
        ended
    }

    fn score_character(&mut self, character: char, model: &LaoLanguageModel) {
        let cost = model.calculate_cost(self.context, character);
        let typical_cost = if is_lao(character) {
            TYPICAL_CHARACTER_COST
        } else {
            0.0
        };
        self.cost += LANGUAGE_MODEL_WEIGHT * (cost - typical_cost);
        self.spelling_cost += cost;
        self.context = self.context.advance(character);
    }
}

/// `readings` are of the same text in different renderings.
pub fn correct_readings(readings: &[Vec<Symbol>], model: &LaoLanguageModel) -> LaoReading {
    let mut readings: Vec<_> = readings
        .iter()
        .map(|reading| normalize_symbols(reading))
        .collect();
    for reading in &mut readings {
        mask_improbable_digits(reading);
    }
    let positions: Vec<_> = align_readings(&readings)
        .iter()
        .map(list_candidates)
        .collect();
    let mut beam = vec![Hypothesis {
        text: String::new(),
        context: Context::WORD_START,
        cost: 0.0,
        spelling_cost: 0.0,
    }];
    for candidates in &positions {
        beam = advance_beam(&beam, candidates, model);
    }
    let best = prune_beam(beam.iter().map(|hypothesis| hypothesis.end_word(model))).swap_remove(0);
    let letter_count = best
        .text
        .chars()
        .filter(|&character| is_lao(character))
        .count();
    LaoReading {
        text: normalize_text(best.text.trim()),
        confidence: calculate_mean(positions.iter().map(|candidates| candidates[0].probability)),
        spelling_cost: best.spelling_cost / (letter_count + 1) as f32,
    }
}

fn advance_beam(
    beam: &[Hypothesis],
    candidates: &[Candidate],
    model: &LaoLanguageModel,
) -> Vec<Hypothesis> {
    let extended = prune_beam(itertools::iproduct!(beam, candidates).map(
        |(hypothesis, candidate)| {
            hypothesis.extend(&candidate.text, -candidate.probability.ln(), model)
        },
    ));
    let with_lost_mark = itertools::iproduct!(extended.iter().take(BEAM_WIDTH / 2), LOST_MARKS)
        .map(|(hypothesis, (mark, cost))| hypothesis.extend(mark, cost, model));
    let marked = prune_beam(with_lost_mark.chain(extended.iter().cloned()));
    let ended = marked.iter().map(|hypothesis| hypothesis.end_word(model));
    prune_beam(ended.chain(marked.iter().cloned()))
}

/// Keeps the cheapest hypotheses, one for each context, in order of cost.
fn prune_beam(hypotheses: impl Iterator<Item = Hypothesis>) -> Vec<Hypothesis> {
    let sorted = hypotheses.sorted_by(|a, b| a.cost.total_cmp(&b.cost));
    let mut beam = sorted
        .unique_by(|hypothesis| hypothesis.context)
        .take(BEAM_WIDTH)
        .collect_vec();
    let max_cost = beam[0].cost + MAX_COST_DIFFERENCE;
    beam.retain(|hypothesis| hypothesis.cost <= max_cost);
    beam
}

/// Writes ເເ as ແ and puts a tone mark before ໍາ, as in the language model.
fn normalize_symbols(symbols: &[Symbol]) -> Vec<Symbol> {
    let mut output: Vec<Symbol> = Vec::new();
    for &symbol in symbols {
        match (output.as_mut_slice(), symbol.character) {
            (_, character) if NOISE_CHARACTERS.contains(&character) => continue,
            ([.., last], 'ເ') if last.character == 'ເ' => {
                last.character = 'ແ';
                continue;
            }
            ([.., vowel, tone], 'າ')
                if vowel.character == 'ໍ' && is_lao_tone_mark(tone.character) =>
            {
                std::mem::swap(vowel, tone);
            }
            _ => {}
        }
        output.push(symbol);
    }
    output
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::symbol::create_symbols;

    const WORDS: [&str; 12] = [
        "ເຂົ້າ",
        "ເຂົ້າໜຽວ",
        "ເຂົ້າຜັດ",
        "ກີບ",
        "ພັນກີບ",
        "ນ້ຳ",
        "ນ້ຳກ້ອນ",
        "ຫ້ອງນ້ຳ",
        "ໝາກພ້າວ",
        "ນ້ຳໝາກພ້າວ",
        "ປາ",
        "ປ່າ",
    ];

    fn correct_texts(texts: &[&str], probability: f32) -> LaoReading {
        let readings = texts
            .iter()
            .map(|text| create_symbols(text, probability))
            .collect_vec();
        correct_readings(&readings, &LaoLanguageModel::from_texts(WORDS))
    }

    #[test]
    fn corrects_a_confused_vowel() {
        assert_eq!(correct_texts(&["ເຂີ້າຫນຽວ"], 0.9).text, "ເຂົ້າໜຽວ");
    }

    #[test]
    fn restores_a_lost_tone_mark() {
        assert_eq!(correct_texts(&["ເຂົາຜັດ"], 0.9).text, "ເຂົ້າຜັດ");
    }

    #[test]
    fn corrects_a_misread_ligature() {
        assert_eq!(correct_texts(&["ນໍ້າພາກພ້າວ"], 0.9).text, "ນ້ຳໝາກພ້າວ");
    }

    #[test]
    fn keeps_words_that_differ_only_in_tone() {
        assert_eq!(correct_texts(&["ປາ ປ່າ"], 0.9).text, "ປາ ປ່າ");
    }

    #[test]
    fn keeps_a_clearly_read_unknown_word() {
        assert_eq!(correct_texts(&["ສົມສີ"], 1.0).text, "ສົມສີ");
    }

    #[test]
    fn never_alters_digits() {
        assert_eq!(correct_texts(&["69,000 ກິບ"], 0.6).text, "69,000 ກີບ");
    }

    #[test]
    fn shows_an_improbable_digit_as_unreadable() {
        let reading = [("ກິນ", 0.9), ("2", 0.05), ("ເຂົ້າ", 0.9)]
            .map(|(text, probability)| create_symbols(text, probability));
        let model = LaoLanguageModel::from_texts(WORDS);
        assert_eq!(correct_readings(&[reading.concat()], &model).text, "ກິນ…ເຂົ້າ");
    }

    #[test]
    fn follows_the_majority_of_readings() {
        assert_eq!(correct_texts(&["26", "25", "25"], 0.9).text, "25");
    }

    #[test]
    fn follows_the_first_reading_in_a_tie_about_a_digit() {
        assert_eq!(correct_texts(&["ກີບ", "1ກີບ"], 0.9).text, "ກີບ");
        assert_eq!(correct_texts(&["1ກີບ", "ກີບ"], 0.9).text, "1ກີບ");
    }

    #[test]
    fn lowers_the_confidence_when_readings_disagree() {
        assert!(correct_texts(&["ກຂຄ", "ງຈສ", "ຍຜຫ"], 1.0).confidence < 0.4);
    }
}
