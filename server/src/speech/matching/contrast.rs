//! Texts that differ only by a negation or a number. They sound almost the same, and confusing
//! them does the most harm.

use crate::language::Language;
use crate::text::numbers::{Number, parse_numerals, spell_number};

/// Two before a measure word, twenty, and a final one, with the digits that they stand for.
const IRREGULAR_NUMERALS: [(&str, &str); 3] = [("两", "二"), ("ຊາວ", "ສອງສິບ"), ("ເອັດ", "ໜຶ່ງ")];

/// The commonest is first, and a longer one precedes its own prefix.
fn list_negations(language: Language) -> &'static [&'static str] {
    match language {
        Language::Zh => &["不", "没有", "没", "别"],
        Language::Lo => &["ບໍ່", "ຢ່າ"],
    }
}

pub fn differ_only_by_negation_or_number(
    language: Language,
    words: &[String],
    other_words: &[String],
) -> bool {
    remove_negations_and_numbers(language, &words.concat())
        == remove_negations_and_numbers(language, &other_words.concat())
}

/// Returns `words` with one negation added or removed, in every way, grammatical or not.
pub fn list_negation_variants(language: Language, words: &[String]) -> Vec<Vec<String>> {
    vary_each_word(words, |word| toggle_negation(language, word))
}

/// Returns `words` with one digit replaced, in every way.
pub fn list_number_variants(language: Language, words: &[String]) -> Vec<Vec<String>> {
    vary_each_word(words, |word| replace_digits(language, word))
}

fn vary_each_word(
    words: &[String],
    list_replacements: impl Fn(&str) -> Vec<String>,
) -> Vec<Vec<String>> {
    let mut texts = Vec::new();
    for (index, word) in words.iter().enumerate() {
        for replacement in list_replacements(word) {
            let mut text = words.to_vec();
            text[index] = replacement;
            texts.push(text);
        }
    }
    texts
}

fn toggle_negation(language: Language, word: &str) -> Vec<String> {
    let negations = list_negations(language);
    match negations
        .iter()
        .find_map(|negation| word.strip_prefix(negation))
    {
        Some(affirmative) => vec![affirmative.to_owned()],
        None => negations
            .iter()
            .map(|negation| format!("{negation}{word}"))
            .collect(),
    }
}

fn replace_digits(language: Language, word: &str) -> Vec<String> {
    let digits: Vec<_> = (1..=10)
        .map(|value| spell_number(Number::from_integer(value), language))
        .collect();
    let word = IRREGULAR_NUMERALS
        .iter()
        .fold(word.to_owned(), |word, (irregular, regular)| {
            word.replace(irregular, regular)
        });
    let mut results = Vec::new();
    for digit in digits.iter().filter(|digit| word.contains(*digit)) {
        let others = digits.iter().filter(|other| *other != digit);
        results.extend(others.map(|other| word.replacen(digit, other, 1)));
    }
    results
}

fn remove_negations_and_numbers(language: Language, mut text: &str) -> String {
    let mut remainder = String::new();
    while let Some(character) = text.chars().next() {
        let negation = list_negations(language)
            .iter()
            .find(|negation| text.starts_with(*negation));
        let numeral = parse_numerals(text, language).pop();
        let byte_count = negation
            .map(|negation| negation.len())
            .or(numeral.map(|numeral| numeral.byte_count));
        if byte_count.is_none() {
            remainder.push(character);
        }
        text = &text[byte_count.unwrap_or(character.len_utf8())..];
    }
    remainder
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::Language::{Lo, Zh};

    fn split_words(text: &str) -> Vec<String> {
        text.split(' ').map(String::from).collect()
    }

    fn is_contrast(language: Language, text: &str, other_text: &str) -> bool {
        differ_only_by_negation_or_number(language, &split_words(text), &split_words(other_text))
    }

    fn contains_text(variants: &[Vec<String>], expected: &str) -> bool {
        variants.iter().any(|words| words.concat() == expected)
    }

    #[test]
    fn a_negation_is_a_contrast() {
        assert!(is_contrast(Zh, "我 过敏", "我 不 过敏"));
        assert!(is_contrast(Lo, "ຂ້ອຍ ເຈັບ", "ຂ້ອຍ ບໍ່ ເຈັບ"));
    }

    #[test]
    fn another_number_is_a_contrast() {
        assert!(is_contrast(Zh, "吃 两 片", "吃 十四 片"));
        assert!(is_contrast(Lo, "ສອງພັນ ກີບ", "ສາມສິບພັນ ກີບ"));
    }

    #[test]
    fn another_noun_is_not_a_contrast() {
        assert!(!is_contrast(Zh, "我 要 水", "我 不 要 茶"));
    }

    #[test]
    fn generates_the_text_with_a_negation_added() {
        assert!(contains_text(
            &list_negation_variants(Lo, &split_words("ຂ້ອຍ ເຈັບ")),
            "ຂ້ອຍບໍ່ເຈັບ"
        ));
    }

    #[test]
    fn generates_the_text_with_a_negation_removed() {
        assert!(contains_text(
            &list_negation_variants(Zh, &split_words("我 不要 辣")),
            "我要辣"
        ));
    }

    #[test]
    fn generates_the_text_with_another_digit() {
        assert!(contains_text(
            &list_number_variants(Zh, &split_words("吃 两 片")),
            "吃三片"
        ));
    }

    #[test]
    fn generates_thirty_for_the_irregular_twenty() {
        assert!(contains_text(
            &list_number_variants(Lo, &split_words("ຊາວ ພັນ")),
            "ສາມສິບພັນ"
        ));
    }
}
