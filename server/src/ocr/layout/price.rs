//! Recognises the prices of a menu.

/// Currencies, and the portions that a price is quoted for.
const PRICE_WORDS: [&str; 34] = [
    "ກີບ",
    "ພັນກີບ",
    "ພັນ",
    "ບາດ",
    "ຢວນ",
    "ໂດລາ",
    "ຈານ",
    "ຖ້ວຍ",
    "ຈອກ",
    "ແກ້ວ",
    "ກິໂລ",
    "元",
    "元起",
    "块",
    "圆",
    "万",
    "基普",
    "万基普",
    "老币",
    "份",
    "斤",
    "位",
    "碗",
    "杯",
    "k",
    "kip",
    "lak",
    "baht",
    "thb",
    "usd",
    "rmb",
    "cny",
    "yuan",
    "kg",
];
/// More digits make a telephone number.
const MAX_DIGIT_COUNT: usize = 8;
/// A word this short beside an amount in thousands is a currency, even if it was misread.
const MAX_CURRENCY_LENGTH: usize = 3;

/// Whether `text` holds only amounts, currencies and portions.
pub fn is_price(text: &str) -> bool {
    let amount = text
        .split_once('/')
        .map_or(text, |(amount, _portion)| amount)
        .to_lowercase();
    let is_price_word = |word: &str| {
        PRICE_WORDS.contains(&word)
            || amount.contains("000") && word.chars().count() <= MAX_CURRENCY_LENGTH
    };
    let is_separator =
        |character: char| !character.is_alphabetic() && !crate::text::script::is_lao(character);
    let first_number = amount
        .split(' ')
        .find(|word| word.contains(char::is_numeric));
    first_number.is_some_and(is_amount)
        && amount
            .split(is_separator)
            .filter(|word| !word.is_empty())
            .all(is_price_word)
}

pub fn ends_with_price(text: &str) -> bool {
    let number_starts = text.match_indices(|character| matches!(character, '1'..='9'));
    number_starts
        .into_iter()
        .any(|(offset, _)| is_price(&text[offset..]))
}

fn is_amount(word: &str) -> bool {
    let digit_count = word.matches(char::is_numeric).count();
    let is_item_number = digit_count <= 2 && word.ends_with(['.', ')', '、']);
    let has_leading_zero = word.starts_with('0') && word[1..].starts_with(char::is_numeric);
    digit_count <= MAX_DIGIT_COUNT + word.matches('-').count() * MAX_DIGIT_COUNT
        && !is_item_number
        && !has_leading_zero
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
        for text in ["ກີບ", "3.", "020 5555 1234", "7up", "20 ນາທີ", "ເຝີງົວ 25,000"]
        {
            assert!(!is_price(text), "{text}");
        }
    }

    #[test]
    fn finds_a_price_after_a_dish() {
        assert!(ends_with_price("烤鸡38元"));
        assert!(!ends_with_price("3号出口"));
    }
}
