//! Splits Lao text into the sequence of syllables with the lowest total cost.

use super::candidates::{Candidate, list_candidates};
use super::letters::{Letter, split_letters};
use super::spelling::derive_tone;
use super::syllable::{LaoSyllable, Vowel, VowelQuality};
use crate::text::script::LAO_REPETITION_MARK;

const SKIPPED_LETTER_COST: u32 = 100;

/// The vowel of a consonant's name, as in the abbreviation ສປປ.
const LETTER_NAME_VOWEL: Vowel = Vowel {
    quality: VowelQuality::Aw,
    is_long: true,
};
/// The vowel that older spelling leaves unwritten, as in ຕລາດ.
const IMPLICIT_VOWEL: Vowel = Vowel {
    quality: VowelQuality::A,
    is_long: false,
};

/// Parses a word or a phrase. Characters that belong to no syllable are skipped, and ໆ repeats
/// the syllable before it.
pub fn parse_lao_syllables(text: &str) -> Vec<LaoSyllable> {
    let letters = split_letters(text);
    let best_candidates = select_candidates(&letters);
    let get_byte_offset = |index: usize| {
        letters
            .get(index)
            .map_or(text.len(), |letter| letter.byte_offset)
    };

    let mut syllables: Vec<LaoSyllable> = Vec::new();
    let mut follows_bare_consonant = false;
    let mut index = 0;
    while index < letters.len() {
        let Some(candidate) = best_candidates[index] else {
            if letters[index].character == LAO_REPETITION_MARK {
                syllables.extend(syllables.last().map(repeat_syllable));
            }
            follows_bare_consonant = false;
            index += 1;
            continue;
        };
        let end_index = index + candidate.letter_count;
        let vowel = candidate
            .vowel
            .unwrap_or_else(|| infer_vowel(follows_bare_consonant, best_candidates[end_index]));
        let tone_mark = letters[index..end_index]
            .iter()
            .find_map(|letter| letter.tone_mark);
        syllables.push(LaoSyllable {
            text: text[get_byte_offset(index)..get_byte_offset(end_index)].to_owned(),
            onset: candidate.onset,
            vowel,
            coda: candidate.coda,
            tone: derive_tone(candidate.class, tone_mark, vowel, candidate.coda),
        });
        follows_bare_consonant = candidate.vowel.is_none();
        index = end_index;
    }
    syllables
}

/// Returns, for each index up to and including `letters.len()`, the first syllable of the
/// cheapest parse from there, or `None` where that parse skips the letter.
fn select_candidates(letters: &[Letter]) -> Vec<Option<Candidate>> {
    let mut best_candidates = vec![None; letters.len() + 1];
    let mut costs = vec![0; letters.len() + 1];
    for index in (0..letters.len()).rev() {
        costs[index] = costs[index + 1] + SKIPPED_LETTER_COST;
        for candidate in list_candidates(&letters[index..]) {
            let cost = candidate.cost + costs[index + candidate.letter_count];
            if cost < costs[index] {
                costs[index] = cost;
                best_candidates[index] = Some(candidate);
            }
        }
    }
    best_candidates
}

fn infer_vowel(follows_bare_consonant: bool, next_candidate: Option<Candidate>) -> Vowel {
    let precedes_full_syllable = next_candidate.is_some_and(|candidate| candidate.vowel.is_some());
    if precedes_full_syllable && !follows_bare_consonant {
        IMPLICIT_VOWEL
    } else {
        LETTER_NAME_VOWEL
    }
}

fn repeat_syllable(syllable: &LaoSyllable) -> LaoSyllable {
    LaoSyllable {
        text: LAO_REPETITION_MARK.to_string(),
        ..*syllable
    }
}
