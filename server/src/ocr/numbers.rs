//! Checks the numbers inside Lao text, because PP-OCR reads digits far better than Tesseract.

use itertools::Itertools;

use super::UNREADABLE_MARK;
use super::symbol::{Symbol, calculate_confidence, join_symbols};
use crate::text::script::is_lao;

const MIN_CONFIDENCE: f32 = 0.9;
/// Digits with a lower confidence are usually misread Lao letters.
const MIN_NUMBER_CONFIDENCE: f32 = 0.75;
/// Tesseract gives about 0.05 to a Lao letter that it reads as a digit, and seldom under 0.3 to a digit.
const MIN_SINGLE_DIGIT_PROBABILITY: f32 = 0.2;
/// In body heights. The gap after the digit 1 is about 0.5 within a number, and 0.8 with a space.
const MIN_SPACE_AFTER_ONE: f32 = 0.65;

pub fn is_number_character(character: char) -> bool {
    matches!(character, '0'..='9' | '.' | ',' | ':' | '，' | '：')
}

/// Returns the numbers that have several digits. A single one may be a misread letter.
pub fn find_numbers(text: &str) -> Vec<&str> {
    let runs = text.split(|character| !is_number_character(character));
    let numbers = runs.map(|run| run.trim_matches(|character: char| !character.is_ascii_digit()));
    numbers.filter(|number| number.len() >= 2).collect()
}

pub fn find_confident_numbers(symbols: &[Symbol]) -> Vec<String> {
    let runs = symbols.split(|symbol| !is_number_character(symbol.character));
    let text = runs
        .filter(|run| calculate_confidence(run) >= MIN_CONFIDENCE)
        .map(join_symbols)
        .join(" ");
    find_numbers(&text).into_iter().map(String::from).collect()
}

/// Whether a digit is uncertain, or a run of zeros may have lost one, as in 89,00.
pub fn has_doubtful_number(symbols: &[Symbol]) -> bool {
    let is_doubtful = |run: &[Symbol]| {
        let digits = run
            .iter()
            .filter(|symbol| symbol.character.is_ascii_digit())
            .collect_vec();
        let has_short_group = join_symbols(run)
            .split(['.', ',', '，'])
            .any(|group| group == "00");
        digits.len() >= 2
            && calculate_confidence(run) >= MIN_NUMBER_CONFIDENCE
            && (has_short_group
                || digits
                    .iter()
                    .any(|digit| digit.probability < MIN_CONFIDENCE))
    };
    symbols
        .split(|symbol| !is_number_character(symbol.character))
        .any(is_doubtful)
}

/// Whether the gap between `left` and `right` is only the side bearing of a 1 in a Lao line.
/// `gap_width` is in body heights.
pub fn is_gap_inside_number(left: &str, gap_width: f32, right: &str) -> bool {
    left.contains(is_lao)
        && left.ends_with('1')
        && right.starts_with(is_number_character)
        && gap_width < MIN_SPACE_AFTER_ONE
}

/// Replaces each improbable single digit of Tesseract's reading with `UNREADABLE_MARK`.
///
/// It is not deleted, because it may be a dose. PP-OCR checks the longer numbers.
pub fn mask_improbable_digits(symbols: &mut [Symbol]) {
    for run in symbols.split_mut(|symbol| !is_number_character(symbol.character)) {
        let digits = run
            .iter_mut()
            .filter(|symbol| symbol.character.is_ascii_digit());
        if let Ok(digit) = digits.exactly_one()
            && digit.probability < MIN_SINGLE_DIGIT_PROBABILITY
        {
            digit.character = UNREADABLE_MARK;
        }
    }
}

/// Replaces the numbers of `text` in order, but only if `numbers` has one for each.
pub fn replace_numbers(text: &str, numbers: &[String]) -> String {
    let originals = find_numbers(text);
    let mut output = String::new();
    let mut rest = text;
    if originals.len() == numbers.len() {
        for (original, number) in originals.into_iter().zip(numbers) {
            let (before, after) = rest
                .split_once(original)
                .expect("the number is a part of the text");
            output.extend([before, number]);
            rest = after;
        }
    }
    output + rest
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::symbol::create_symbols;

    fn check_numbers(pp_ocr_text: &str, probability: f32) -> String {
        let numbers = find_confident_numbers(&create_symbols(pp_ocr_text, probability));
        replace_numbers("ເປີດ 8:00 ຫາ 18:80.", &numbers)
    }

    fn mask_text(text: &str, probability: f32) -> String {
        let mut symbols = create_symbols(text, probability);
        mask_improbable_digits(&mut symbols);
        join_symbols(&symbols)
    }

    #[test]
    fn masks_an_improbable_single_digit() {
        assert_eq!(mask_text("ກິນ2ເມັດ", 0.05), "ກິນ…ເມັດ");
    }

    #[test]
    fn keeps_a_probable_single_digit_between_letters() {
        assert_eq!(mask_text("ກິນ2ເມັດ", 0.33), "ກິນ2ເມັດ");
    }

    #[test]
    fn masks_no_digit_of_a_longer_number() {
        assert_eq!(mask_text("1.5 ເມັດ 20 ມື້", 0.05), "1.5 ເມັດ 20 ມື້");
    }

    #[test]
    fn only_a_narrow_gap_after_a_one_is_inside_a_number() {
        assert!(is_gap_inside_number("ເບຍ 1", 0.52, "5.000"));
        assert!(!is_gap_inside_number("ຊຸດ 1", 0.8, "25.000"));
        assert!(!is_gap_inside_number("ຊຸດ 2", 0.52, "25.000"));
    }

    #[test]
    fn takes_the_numbers_that_pp_ocr_is_confident_of() {
        assert_eq!(
            check_numbers("6un 8:00 un 18:30", 0.99),
            "ເປີດ 8:00 ຫາ 18:30."
        );
    }

    #[test]
    fn ignores_doubtful_numbers() {
        assert_eq!(check_numbers("3:00 18:30", 0.7), "ເປີດ 8:00 ຫາ 18:80.");
    }

    #[test]
    fn doubts_a_thousands_group_of_two_zeros() {
        assert!(has_doubtful_number(&create_symbols("89,00", 1.0)));
        assert!(!has_doubtful_number(&create_symbols("89,000", 1.0)));
    }

    #[test]
    fn changes_nothing_when_the_numbers_cannot_be_paired() {
        assert_eq!(check_numbers("18:30", 0.99), "ເປີດ 8:00 ຫາ 18:80.");
    }
}
