//! Recognises the prices of a menu.

use crate::text::script::is_lao;

/// Currencies, and the portions that a price is quoted for.
const PRICE_WORDS: &str = "ກີບ ພັນກີບ ພັນ ບາດ ຢວນ ໂດລາ ຈານ ຖ້ວຍ ຈອກ ແກ້ວ ກິໂລ \
    元 元起 块 圆 万 基普 万基普 老币 份 斤 位 碗 杯 k kip lak baht thb usd rmb cny yuan kg";
/// More digits make a telephone number.
const MAX_DIGIT_COUNT: usize = 8;
/// A word this short after an amount in thousands is a currency, even if it was misread.
const MAX_CURRENCY_LENGTH: usize = 3;

/// Whether `text` holds only amounts, currencies and portions.
pub fn is_price(text: &str) -> bool {
    let amount = text
        .split_once('/')
        .map_or(text, |(amount, _portion)| amount)
        .to_lowercase();
    let follows_thousands = |word: &str| {
        amount
            .split_once("000")
            .is_some_and(|(_, rest)| rest.contains(word))
    };
    let is_price_word = |word: &str| {
        PRICE_WORDS.split(' ').any(|known| known == word)
            || follows_thousands(word) && word.chars().count() <= MAX_CURRENCY_LENGTH
    };
    let is_separator = |character: char| !character.is_alphabetic() && !is_lao(character);
    let first_number = amount
        .split(' ')
        .find(|word| word.contains(char::is_numeric));
    first_number.is_some_and(is_amount)
        && amount
            .split(is_separator)
            .filter(|word| !word.is_empty())
            .all(is_price_word)
}

/// Returns the text before a final price, and that price, which is empty if there is none.
pub fn split_price(text: &str) -> (&str, &str) {
    let mut offsets = text
        .match_indices(|character| matches!(character, '1'..='9'))
        .map(|(offset, _)| offset);
    text.split_at(
        offsets
            .find(|&offset| is_price(&text[offset..]))
            .unwrap_or(text.len()),
    )
}

pub fn ends_with_price(text: &str) -> bool {
    !split_price(text).1.is_empty()
}

fn is_amount(word: &str) -> bool {
    let digit_count = word.matches(char::is_numeric).count();
    let is_item_number = digit_count <= 2 && word.ends_with(['.', ')', '、']);
    let has_leading_zero = word.starts_with('0') && word[1..].starts_with(char::is_numeric);
    let max_digit_count = MAX_DIGIT_COUNT * word.split('-').count();
    digit_count <= max_digit_count && !is_item_number && !has_leading_zero
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_the_usual_ways_to_write_a_price() {
        for text in [
            "25.000 ກີບ",
            "25,000",
            "¥18",
            "18元/例",
            "35K",
            "$0.5",
            "15,000-20,000 Kip",
            "8.000 ກນ",
        ] {
            assert!(is_price(text), "{text}");
        }
    }

    #[test]
    fn rejects_other_text_with_digits() {
        for text in ["ກີບ", "3.", "020 5555 1234", "7up", "20 ນາທີ", "ເຝີ 25,000"]
        {
            assert!(!is_price(text), "{text}");
        }
    }

    #[test]
    fn finds_a_price_after_a_dish() {
        assert_eq!(split_price("2号烤鸡38元"), ("2号烤鸡", "38元"));
        assert!(!ends_with_price("3号出口"));
    }
}
