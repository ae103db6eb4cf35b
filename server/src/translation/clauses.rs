//! Splits a text into clauses, the unit that phrases, templates and rules apply to.

use super::segmentation::{Word, WordKind};
use super::tags::TagSet;
use crate::content::PartOfSpeech::{
    Adjective, Adverb, Auxiliary, Classifier, Conjunction, Interjection, Numeral, Particle,
    Preposition, Pronoun, Verb,
};

/// Bounds the work of one rule on text without punctuation, so time stays linear in its length.
const MAX_CLAUSE_WORD_COUNT: usize = 40;
/// Lao puts spaces around these without ending the clause.
const SPACED_CONJUNCTIONS: [&str; 3] = ["ແລະ", "ຫຼື", "ທີ່"];
/// A clause boundary after one of these would turn the prohibition into an order.
const PROHIBITIONS: [&str; 5] = ["ຢ່າ", "ຫ້າມ", "别", "不要", "禁止"];
const FINAL_FUNCTION_WORDS: [&str; 3] = ["ໄດ້", "ຢູ່", "可以"];

#[derive(Clone, Copy)]
pub struct Clause<'a> {
    /// Empty only when the text starts with a separator.
    pub words: &'a [Word<'a>],
    /// The punctuation, line breaks and emoji after the words.
    pub separators: &'a [Word<'a>],
    /// Whether a pause without punctuation ends the clause.
    pub ends_with_pause: bool,
}

impl Clause<'_> {
    pub fn is_question(&self) -> bool {
        self.separators
            .iter()
            .any(|separator| separator.text.starts_with('?'))
    }

    pub fn ends_sentence(&self) -> bool {
        self.separators
            .iter()
            .any(|separator| !separator.text.starts_with(','))
    }
}

/// Joins the lexicon's spellings of `words`, so that spelling variants and spaces do not matter.
pub fn create_clause_key(words: &[Word]) -> String {
    words
        .iter()
        .map(Word::lemma)
        .collect::<String>()
        .to_ascii_lowercase()
}

pub fn split_clauses<'a>(mut words: &'a [Word<'a>]) -> Vec<Clause<'a>> {
    let mut clauses = Vec::new();
    while !words.is_empty() {
        let unpunctuated = words
            .iter()
            .take(MAX_CLAUSE_WORD_COUNT)
            .take_while(|word| !word.is_separator());
        let unpunctuated_count = unpunctuated.count();
        let pause_index = find_pause(&words[..unpunctuated_count]);
        let (clause_words, rest) = words.split_at(pause_index.unwrap_or(unpunctuated_count));
        let (separators, rest) =
            rest.split_at(rest.iter().take_while(|word| word.is_separator()).count());
        clauses.push(Clause {
            words: clause_words,
            separators,
            ends_with_pause: pause_index.is_some(),
        });
        words = rest;
    }
    clauses
}

fn find_pause(words: &[Word]) -> Option<usize> {
    (1..words.len()).find(|&index| {
        let (left, right) = words.split_at(index);
        follows_interjection(left, right) || is_clause_space(left, right)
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
        .any(|word| word.tags().intersects(predicate_tags))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::Language;
    use crate::translation::test_support::get_translator;

    fn split_lao(text: &str) -> Vec<String> {
        let words = get_translator().get_source(Language::Lo).split_words(text);
        split_clauses(&words)
            .iter()
            .map(|clause| create_clause_key(clause.words))
            .collect()
    }

    #[test]
    fn splits_at_a_space_between_two_statements() {
        assert_eq!(split_lao("ຝົນຕົກແຮງ ຂ້ອຍບໍ່ໄປ"), ["ຝົນຕົກແຮງ", "ຂ້ອຍບໍ່ໄປ"]);
    }

    #[test]
    fn splits_between_two_prices() {
        assert_eq!(split_lao("ຫ້ອງແອສອງແສນ ຫ້ອງພັດລົມແສນຫ້າ").len(), 2);
    }

    #[test]
    fn ignores_spaces_around_a_number() {
        assert_eq!(split_lao("ຂ້ອຍຊື້ປາ 2 ໂຕໃຫ້ແມ່").len(), 1);
    }

    #[test]
    fn ignores_spaces_between_single_words() {
        assert_eq!(split_lao("ຂ້ອຍ ບໍ່ ຢາກ ໄປ ຕະຫຼາດ").len(), 1);
    }

    #[test]
    fn keeps_a_prohibition_with_its_verb() {
        assert_eq!(split_lao("ເຈົ້າຫ້າມ ກິນປາດິບ").len(), 1);
    }

    #[test]
    fn limits_the_length_of_a_clause() {
        assert_eq!(split_lao(&"ປາ".repeat(MAX_CLAUSE_WORD_COUNT + 1)).len(), 2);
    }
}
