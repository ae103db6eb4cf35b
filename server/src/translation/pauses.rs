//! Finds the end of a clause that has no punctuation.

use super::segmentation::{Word, WordKind};
use super::tags::TagSet;
use crate::content::PartOfSpeech::{
    Adjective, Adverb, Auxiliary, Classifier, Conjunction, Interjection, Numeral, Particle,
    Preposition, Pronoun, Verb,
};
use crate::content::SemanticClass::{Kin, Role};

/// Lao puts spaces around these without ending the clause.
const SPACED_CONJUNCTIONS: [&str; 3] = ["ແລະ", "ຫຼື", "ທີ່"];
/// A clause boundary after one of these would turn the prohibition into an order.
const PROHIBITIONS: [&str; 5] = ["ຢ່າ", "ຫ້າມ", "别", "不要", "禁止"];
const FINAL_FUNCTION_WORDS: [&str; 4] = ["ໄດ້", "ຢູ່", "ນຳ", "可以"];
/// A space after one of these ends a Lao clause, however short the next one is.
const FINAL_PARTICLES: [&str; 6] = ["ດອກ", "ເລີຍ", "ເດີ", "ເດີ້", "ແດ່", "ເນາະ"];
const NEGATOR: &str = "ບໍ່";

/// Returns the index of the first word of the second clause.
pub fn find_pause(words: &[Word]) -> Option<usize> {
    (1..words.len()).find(|&index| {
        let (left, right) = words.split_at(index);
        follows_interjection(left, right)
            || follows_vocative(left, right)
            || follows_final_particle(left, right)
            || separates_amounts(left, right)
            || is_clause_space(left, right)
    })
}

fn follows_interjection(left: &[Word], right: &[Word]) -> bool {
    let modifies_interjection = right[0]
        .tags()
        .intersects(TagSet::from(Particle) | Adverb | Preposition);
    let is_separate = right[0].follows_space || right.len() > 1;
    matches!(left, [word] if word.tags().intersects(Interjection))
        && is_separate
        && !modifies_interjection
}

/// Finds the address in "ຫົວໜ້າ ຂ້ອຍຂໍພັກ", which would otherwise read as "my foreman".
fn follows_vocative(left: &[Word], right: &[Word]) -> bool {
    let is_address = |word: &Word| word.tags().intersects(TagSet::from(Kin) | Role);
    matches!(left, [word] if is_address(word))
        && right[0].follows_space
        && is_plain_word(&right[0])
        && right.first_chunk().is_some_and(is_contiguous)
        && has_predicate(right)
}

fn follows_final_particle(left: &[Word], right: &[Word]) -> bool {
    let last = &left[left.len() - 1];
    FINAL_PARTICLES.contains(&last.lemma())
        && !last.follows_space
        && has_predicate(&left[..left.len() - 1])
        && right[0].follows_space
        && !SPACED_CONJUNCTIONS.contains(&right[0].lemma())
}

/// A space between two numbers in words ends a price: ໂລລະຫ້າພັນ ສາມໂລໝື່ນໜຶ່ງ.
fn separates_amounts(left: &[Word], right: &[Word]) -> bool {
    let is_spelled_number = |word: &Word| word.tags().intersects(Numeral) && !word.text.is_ascii();
    matches!((left, right), ([_, .., last], [first, next, ..])
        if is_spelled_number(last) && !last.follows_space
            && is_spelled_number(first) && first.follows_space && !next.follows_space)
}

/// A space ends a Lao clause, but it also surrounds numbers and names, and some people type one
/// after every word. It counts only between two unspaced runs of words that each state something.
fn is_clause_space(left: &[Word], right: &[Word]) -> bool {
    let first = &right[0];
    first.follows_space && can_start_clause(right) && can_end_clause(left, first)
}

fn can_start_clause(words: &[Word]) -> bool {
    let first = &words[0];
    if !is_plain_word(first) || SPACED_CONJUNCTIONS.contains(&first.lemma()) {
        return false;
    }
    first.tags().intersects(Interjection)
        || (has_predicate(words) && words.first_chunk().is_some_and(is_contiguous))
}

fn can_end_clause(words: &[Word], next: &Word) -> bool {
    let last = &words[words.len() - 1];
    // A writer who puts no space before a number does not put one before its unit either.
    let ends_with_amount = last.tags().intersects(Numeral)
        && !last.follows_space
        && !last.text.is_ascii()
        && !next.tags().intersects(Classifier);
    if !(is_plain_word(last) || ends_with_amount) || expects_continuation(last) {
        return false;
    }
    // One word is a clause only before a new subject.
    let is_before_subject = next.tags().intersects(Pronoun);
    last.tags().intersects(Interjection)
        || (has_predicate(words) && words.last_chunk().map_or(is_before_subject, is_contiguous))
}

/// Whether two adjacent words have no space between them, or one that a number or name explains.
fn is_contiguous([left, right]: &[Word; 2]) -> bool {
    !right.follows_space || !is_plain_word(left) || !is_plain_word(right)
}

fn is_plain_word(word: &Word) -> bool {
    matches!(word.kind, WordKind::Known(_)) && !word.tags().intersects(Numeral)
}

fn expects_continuation(word: &Word) -> bool {
    let is_function_word = word
        .tags()
        .intersects(TagSet::from(Conjunction) | Preposition | Auxiliary);
    PROHIBITIONS.contains(&word.lemma())
        || (is_function_word && !FINAL_FUNCTION_WORDS.contains(&word.lemma()))
}

fn has_predicate(words: &[Word]) -> bool {
    let predicate_tags =
        TagSet::from(Verb) | Adjective | Auxiliary | Preposition | Particle | Numeral;
    words
        .iter()
        .any(|word| word.tags().intersects(predicate_tags) || word.lemma() == NEGATOR)
}
