//! What the printed text may have been, given what Tesseract read.

use super::voting::{Votes, is_mark};
use crate::ocr::symbol::Symbol;

/// Spellings that look alike. ຫນ and ຫມ stand for the ligatures ໜ and ໝ.
const CONFUSION_GROUPS: [&[&str]; 22] = [
    &["ິ", "ີ", "ຶ", "ື", "ົ", "ັ", "ໍ"],
    &["່", "້", "໊", "໋"],
    &["ັ", "້"],
    &["ຸ", "ູ", "ຼ"],
    &["ຫ", "ທ", "ຕ"],
    &["ບ", "ນ", "ມ"],
    &["ບ", "ປ", "ຍ", "ຢ"],
    &["ຈ", "ວ", "ອ", "ງ"],
    &["ດ", "ຄ", "ຕ", "ກ"],
    &["ກ", "ຖ", "ທ"],
    &["ຂ", "ຊ", "ຮ", "ຣ"],
    &["ລ", "ສ", "ວ"],
    &["ຜ", "ຝ", "ພ", "ຟ"],
    &["ຫນ", "ຫມ", "ພ", "ຫ", "ທ"],
    &["ຫນ", "ນ"],
    &["ຫມ", "ມ"],
    &["ໂ", "ໃ", "ໄ"],
    &["ເ", "ແ"],
    &["ຽ", "ງ", "ຊ"],
    &["າ", "ງ", "ໆ"],
    &["ຍ", "ອ", "ຮ"],
    &["ພ", "ມ"],
];
/// The probability that a character which Tesseract is certain of is one particular look-alike.
const MIN_CONFUSION_PROBABILITY: f32 = 0.004;
/// The share of Tesseract's doubt about a character that goes to each look-alike.
const DOUBT_SHARE: f32 = 0.3;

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
    // The lexicon says nothing about digits, so it neither removes nor introduces one.
    let is_digit = |candidate: &Candidate| candidate.text.starts_with(char::is_numeric);
    if is_digit(&candidates[0]) {
        candidates.truncate(1);
    } else {
        candidates.retain(|candidate| !is_digit(candidate));
    }
    candidates
}

fn list_explanations(vote: Option<Symbol>) -> Vec<(String, f32)> {
    let Some(symbol) = vote else {
        return vec![(String::new(), 0.8)];
    };
    let text = symbol.character.to_string();
    let groups = CONFUSION_GROUPS
        .iter()
        .filter(|group| group.contains(&text.as_str()));
    let look_alikes = groups
        .flat_map(|group| group.iter().copied())
        .filter(|&other| other != text);
    let doubt = DOUBT_SHARE * (1.0 - symbol.probability);
    let probability = MIN_CONFUSION_PROBABILITY + doubt;
    let mut explanations: Vec<_> = look_alikes
        .map(|other| (other.to_owned(), probability))
        .collect();
    // A speck is often read as a mark, but seldom as a letter.
    let noise_probability = if is_mark(symbol.character) {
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
