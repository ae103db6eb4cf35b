//! What the printed text may have been, given what Tesseract read.

use super::voting::{Votes, is_mark};
use crate::ocr::symbol::Symbol;

/// Spellings that look alike. ຫນ and ຫມ stand for the ligatures ໜ and ໝ.
const CONFUSION_GROUPS: [&str; 22] = [
    "ິ ີ ຶ ື ົ ັ ໍ",
    "່ ້ ໊ ໋",
    "ັ ້",
    "ຸ ູ ຼ",
    "ຫ ທ ຕ",
    "ບ ນ ມ",
    "ບ ປ ຍ ຢ",
    "ຈ ວ ອ ງ",
    "ດ ຄ ຕ ກ",
    "ກ ຖ ທ",
    "ຂ ຊ ຮ ຣ",
    "ລ ສ ວ",
    "ຜ ຝ ພ ຟ",
    "ຫນ ຫມ ພ ຫ ທ",
    "ຫນ ນ",
    "ຫມ ມ",
    "ໂ ໃ ໄ",
    "ເ ແ",
    "ຽ ງ ຊ",
    "າ ງ ໆ",
    "ຍ ອ ຮ",
    "ພ ມ",
];
/// What Tesseract reads, what was printed, and how often that is so even when it is certain.
const FREQUENT_CONFUSIONS: [(char, &str, f32); 31] = [
    ('(', "ໄ", 0.05),
    ('(', "ເ", 0.05),
    (':', "ະ", 0.2),
    ('ທ', "ຫ", 0.2),
    ('ບ', "ຫ", 0.08),
    ('ໄ', "ຫ", 0.04),
    ('ເ', "ຫ", 0.01),
    ('ແ', "ຫ", 0.02),
    ('ນ', "ຫ", 0.005),
    ('ປ', "ຫ", 0.005),
    ('ຍ', "ຫ", 0.005),
    ('ນ', "ມ", 0.07),
    ('ພ', "ມ", 0.05),
    ('ພ', "ຫມ", 0.04),
    ('ພ', "ຫນ", 0.04),
    ('ຫ', "ຫນ", 0.08),
    ('ຫ', "ຫມ", 0.03),
    ('ຕ', "ຫນ", 0.01),
    ('ດ', "ຕ", 0.04),
    ('ປ', "ຢ", 0.06),
    ('ຜ', "ຝ", 0.03),
    ('ຄ', "ລ", 0.02),
    ('ຜ', "ບ", 0.01),
    ('ໂ', "ໄ", 0.04),
    ('່', "້", 0.08),
    ('້', "່", 0.02),
    ('ັ', "ຸ", 0.02),
    ('ັ', "ຸ້", 0.01),
    ('ົ', "ິ", 0.03),
    ('ື', "ີ", 0.08),
    ('໋', "້", 0.3),
];
/// The probability that a character which Tesseract is certain of is one particular look-alike.
const MIN_CONFUSION_PROBABILITY: f32 = 0.002;
/// The share of Tesseract's doubt about a character that goes to each look-alike.
const DOUBT_SHARE: f32 = 0.06;
/// The probability that nothing was printed where a reading has no character.
const GAP_PROBABILITY: f32 = 0.8;

#[derive(Debug)]
pub struct Candidate {
    /// Empty if nothing was printed at this position.
    pub text: String,
    pub probability: f32,
}

pub fn list_candidates(votes: &Votes) -> Vec<Candidate> {
    let mut candidates: Vec<Candidate> = Vec::new();
    for (text, probability) in votes.iter().flat_map(|&vote| list_explanations(vote)) {
        let probability = probability / votes.len() as f32;
        match candidates
            .iter_mut()
            .find(|candidate| candidate.text == text)
        {
            Some(candidate) => candidate.probability += probability,
            None => candidates.push(Candidate { text, probability }),
        }
    }
    candidates.sort_by(|a, b| b.probability.total_cmp(&a.probability));
    // The lexicon says nothing about digits, so the readings alone decide on one.
    let is_digit = |candidate: &Candidate| candidate.text.starts_with(char::is_numeric);
    let is_digit_position = has_digit_majority(votes);
    candidates.retain(|candidate| is_digit(candidate) == is_digit_position);
    if is_digit_position {
        candidates.truncate(1);
    }
    candidates
}

/// The first reading is the most accurate, so it decides a tie.
fn has_digit_majority(votes: &Votes) -> bool {
    let is_digit = |vote: &Option<Symbol>| vote.is_some_and(|symbol| symbol.character.is_numeric());
    let digit_count = votes.iter().copied().filter(is_digit).count();
    2 * digit_count > votes.len() || 2 * digit_count == votes.len() && is_digit(&votes[0])
}

fn list_explanations(vote: Option<Symbol>) -> Vec<(String, f32)> {
    let Some(symbol) = vote else {
        return vec![(String::new(), GAP_PROBABILITY)];
    };
    let text = symbol.character.to_string();
    let groups = CONFUSION_GROUPS.iter().map(|group| group.split(' '));
    let look_alikes = groups
        .filter(|group| group.clone().any(|member| member == text))
        .flatten()
        .filter(|&other| other != text);
    let doubt = DOUBT_SHARE * (1.0 - symbol.probability);
    let probability = MIN_CONFUSION_PROBABILITY + doubt;
    let mut explanations: Vec<_> = look_alikes
        .map(|other| (other.to_owned(), probability))
        .collect();
    let frequent = FREQUENT_CONFUSIONS
        .iter()
        .filter(|&&(read, _, _)| read == symbol.character);
    explanations.extend(frequent.map(|&(_, printed, frequency)| (printed.to_owned(), frequency)));
    // A speck is often read as a mark or punctuation, but seldom as a letter.
    let noise_probability = if is_mark(symbol.character) || symbol.character.is_ascii_punctuation()
    {
        probability
    } else {
        probability.powi(2)
    };
    explanations.extend([
        (String::new(), noise_probability),
        (text, symbol.probability),
    ]);
    explanations
}
