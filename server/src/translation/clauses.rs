//! Splits a text into clauses, the unit that phrases, templates and rules apply to.

use super::pauses::find_pause;
use super::segmentation::Word;

/// Bounds the work of one rule on text without punctuation, so time stays linear in its length.
const MAX_CLAUSE_WORD_COUNT: usize = 40;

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
    fn splits_between_a_price_and_the_next_count() {
        assert_eq!(
            split_lao("ກິໂລລະຫ້າພັນ ສາມກິໂລໝື່ນໜຶ່ງ"),
            ["ກິໂລລະຫ້າພັນ", "ສາມກິໂລໝື່ນໜຶ່ງ"]
        );
    }

    #[test]
    fn splits_after_a_form_of_address() {
        assert_eq!(split_lao("ຫົວໜ້າ ຂ້ອຍຢາກພັກ"), ["ຫົວໜ້າ", "ຂ້ອຍຢາກພັກ"]);
    }

    #[test]
    fn splits_after_a_final_particle() {
        assert_eq!(split_lao("ຂາຍບໍ່ໄດ້ດອກ ຂາດທຶນ"), ["ຂາຍບໍ່ໄດ້ດອກ", "ຂາດທຶນ"]);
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
