//! Replaces digits with the words that a speaker says.

use super::Number;
use super::digits::{ClockTime, parse_clock_time, parse_digits, take_digit_groups, take_digits};
use super::spelling::{spell_digits, spell_integer, spell_number};
use crate::language::Language;
use crate::text::script::is_han;

const MIN_TELEPHONE_DIGIT_COUNT: usize = 7;
const YEAR_DIGIT_COUNT: usize = 4;
/// The characters before which 2 is an ordinal, and is read 二 instead of 两.
const ORDINAL_SUFFIXES: &str = "月号日楼层路级";

/// Replaces the amounts, times and telephone numbers of normalised `text` with words.
pub fn spell_out_numbers(text: &str, language: Language) -> String {
    let mut output = String::new();
    let mut rest = text;
    while let Some(offset) = rest.find(|character: char| character.is_ascii_digit()) {
        let (prefix, number_text) = rest.split_at(offset);
        let is_range = !output.is_empty() && matches!(prefix, "-" | "~");
        output += match language {
            Language::Zh if is_range => "到",
            Language::Lo if is_range => "ຫາ",
            _ => prefix,
        };
        let (words, remainder) = spell_first_number(&output, number_text, language);
        output += &words;
        rest = remainder;
    }
    output + rest
}

/// Returns the number at the start of `text` in words, and the text after it.
fn spell_first_number<'a>(preceding: &str, text: &'a str, language: Language) -> (String, &'a str) {
    if let Some(time) = parse_clock_time(text) {
        let rest = &text[time.byte_count..];
        let rest = rest.trim_start().strip_prefix("ໂມງ").unwrap_or(rest);
        return (spell_clock_time(time, language), rest);
    }
    let code = find_code(preceding, text, language);
    match parse_digits(text, language).filter(|_| code.is_none()) {
        Some(numeral) => spell_amount(
            preceding,
            numeral.value,
            &text[numeral.byte_count..],
            language,
        ),
        None => {
            let digits = code.unwrap_or(take_digits(text));
            (spell_digits(digits, language), &text[digits.len()..])
        }
    }
}

/// Returns the telephone number, hyphenated date or Chinese year that starts `text`. Each is read
/// digit by digit.
fn find_code<'a>(preceding: &str, text: &'a str, language: Language) -> Option<&'a str> {
    let digits = take_digits(text);
    if preceding.ends_with('+') || (digits.starts_with('0') && digits.len() > 2) {
        return Some(take_digit_groups(text, &[' ', '-']));
    }
    // One hyphen makes a range.
    let hyphenated = take_digit_groups(text, &['-']);
    if hyphenated.matches('-').count() > 1 {
        return Some(hyphenated);
    }
    let end = digits.len();
    let is_long = end >= MIN_TELEPHONE_DIGIT_COUNT && !digits.ends_with("000");
    let is_year =
        language == Language::Zh && end == YEAR_DIGIT_COUNT && text[end..].starts_with('年');
    (is_long || is_year).then_some(digits)
}

fn spell_amount<'a>(
    preceding: &str,
    value: Number,
    rest: &'a str,
    language: Language,
) -> (String, &'a str) {
    let words = spell_number(value, language);
    let is_count = !preceding.ends_with('第')
        && rest.starts_with(|next| is_han(next) && !ORDINAL_SUFFIXES.contains(next));
    match (language, rest.strip_prefix('%')) {
        (Language::Zh, Some(rest)) => (format!("百分之{words}"), rest),
        (Language::Lo, Some(rest)) => (format!("{words}ເປີເຊັນ"), rest),
        (Language::Zh, None) if is_count && words == "二" => ("两".to_owned(), rest),
        _ => (words, rest),
    }
}

fn spell_clock_time(time: ClockTime, language: Language) -> String {
    let hour = match (language, time.hour) {
        (Language::Zh, 2) => "两".to_owned(),
        _ => spell_integer(time.hour, language),
    };
    let minute = spell_integer(time.minute, language);
    match (language, time.minute) {
        (Language::Zh, 0) => format!("{hour}点"),
        (Language::Zh, 1..10) => format!("{hour}点零{minute}分"),
        (Language::Zh, _) => format!("{hour}点{minute}分"),
        (Language::Lo, 0) => format!("{hour}ໂມງ"),
        (Language::Lo, _) => format!("{hour}ໂມງ{minute}ນາທີ"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::Language::{Lo, Zh};

    #[test]
    fn spells_a_price() {
        assert_eq!(spell_out_numbers("25.000 ກີບ", Lo), "ຊາວຫ້າພັນ ກີບ");
        assert_eq!(spell_out_numbers("25,000基普", Zh), "两万五千基普");
    }

    #[test]
    fn spells_a_decimal() {
        assert_eq!(spell_out_numbers("0,5 ລິດ", Lo), "ສູນຈຸດຫ້າ ລິດ");
    }

    #[test]
    fn spells_a_time_of_day() {
        assert_eq!(spell_out_numbers("02:05出发", Zh), "两点零五分出发");
        assert_eq!(spell_out_numbers("7:30 ໂມງ", Lo), "ເຈັດໂມງສາມສິບນາທີ");
    }

    #[test]
    fn spells_a_telephone_number_digit_by_digit() {
        assert_eq!(spell_out_numbers("020 55 12", Lo), "ສູນສອງສູນຫ້າຫ້າໜຶ່ງສອງ");
        assert_eq!(spell_out_numbers("13812345", Zh), "一三八一二三四五");
    }

    #[test]
    fn reads_no_range_in_a_hyphenated_telephone_number() {
        assert_eq!(spell_out_numbers("138-12-34", Zh), "一三八一二三四");
    }

    #[test]
    fn spells_a_chinese_date() {
        assert_eq!(
            spell_out_numbers("2026年2月12日", Zh),
            "二零二六年二月十二日"
        );
    }

    #[test]
    fn reads_two_as_liang_before_a_measure_word() {
        assert_eq!(spell_out_numbers("第2天买2个", Zh), "第二天买两个");
    }

    #[test]
    fn spells_a_range() {
        assert_eq!(spell_out_numbers("3-5 ມື້", Lo), "ສາມຫາຫ້າ ມື້");
    }

    #[test]
    fn spells_a_percentage() {
        assert_eq!(spell_out_numbers("15%", Zh), "百分之十五");
    }
}
