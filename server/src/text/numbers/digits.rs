//! Numbers in ASCII digits. Lao writes 25.000 and 0,5 where Chinese writes 25,000 and 0.5.

use itertools::Itertools;

use super::{Notation, Number, Numeral};
use crate::language::Language;

pub(super) const GROUP_SIZE: usize = 3;
/// Longer digit strings are identifiers, and overflow `u64`.
pub(super) const MAX_DIGIT_COUNT: usize = 18;
const SEPARATORS: [char; 2] = ['.', ','];

/// A time of day that is written `H:MM`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct ClockTime {
    pub hour: u64,
    pub minute: u64,
    pub byte_count: usize,
}

/// Reads the time of day at the start of `text`.
pub fn parse_clock_time(text: &str) -> Option<ClockTime> {
    let hour_digits = take_digits(text);
    let minute_digits = take_digits(text[hour_digits.len()..].strip_prefix(':')?);
    let time = ClockTime {
        hour: hour_digits.parse().ok()?,
        minute: minute_digits.parse().ok()?,
        byte_count: hour_digits.len() + 1 + minute_digits.len(),
    };
    (time.hour <= 24 && time.minute < 60 && minute_digits.len() == 2).then_some(time)
}

/// Normalisation turns the Chinese comma into a thousands separator, which would join the two
/// numbers of 房号101，200元. In an amount that ends with 000 it is one.
pub fn separate_listed_numbers(text: &str) -> String {
    let mut separated = String::new();
    let mut rest = text;
    while let Some((section, remainder)) = rest.split_once('，') {
        let starts_new_number =
            remainder.starts_with(is_digit) && !continues_round_amount(remainder);
        separated += section;
        separated += if starts_new_number { ", " } else { "," };
        rest = remainder;
    }
    separated + rest
}

/// Whether groups of three digits, separated by Chinese commas, lead to 000.
fn continues_round_amount(text: &str) -> bool {
    let is_group =
        |section: &&str| section.chars().count() == GROUP_SIZE && section.chars().all(is_digit);
    let is_zero_group = |section: &str| section.starts_with("000") || section.starts_with("０００");
    text.split('，')
        .take_while_inclusive(is_group)
        .any(is_zero_group)
}

fn is_digit(character: char) -> bool {
    matches!(character, '0'..='9' | '０'..='９')
}

/// Reads the digits and separators at the start of `text`.
pub(super) fn parse_digits(text: &str, language: Language) -> Option<Numeral> {
    let run = take_digit_groups(text, &SEPARATORS);
    if run.is_empty() {
        return None;
    }
    interpret_run(run, language).or_else(|| {
        // The commas separate the items of a list.
        let (first_item, _) = run.split_once(',')?;
        interpret_run(first_item, language).filter(|_| language == Language::Zh)
    })
}

pub(super) fn format_digits(number: Number, language: Language) -> String {
    let (group_separator, decimal_separator) = match language {
        Language::Zh => (",", '.'),
        Language::Lo => (".", ','),
    };
    let integer = number.get_integer_part().to_string();
    let groups = integer.as_bytes().rchunks(GROUP_SIZE).rev();
    let grouped = groups.map(String::from_utf8_lossy).join(group_separator);
    match number.format_fraction() {
        Some(fraction) => format!("{grouped}{decimal_separator}{fraction}"),
        None => grouped,
    }
}

pub(super) fn take_digits(text: &str) -> &str {
    &text[..text.bytes().take_while(u8::is_ascii_digit).count()]
}

/// Returns the digits that start `text`, with the single ASCII `separators` between them.
pub(super) fn take_digit_groups<'a>(text: &'a str, separators: &[char]) -> &'a str {
    let mut end = take_digits(text).len();
    while end > 0
        && let Some(group) = text[end..].strip_prefix(separators).map(take_digits)
        && !group.is_empty()
    {
        end += 1 + group.len();
    }
    &text[..end]
}

fn interpret_run(run: &str, language: Language) -> Option<Numeral> {
    let digits = run.replace(SEPARATORS, "");
    let mantissa = digits.parse().ok()?;
    let digit_count = digits.len();
    let (notation, scale) = if digit_count == run.len() {
        (Notation::Sequence { digit_count }, 0)
    } else {
        (Notation::Separated, count_decimals(run, language)? as u32)
    };
    (digit_count <= MAX_DIGIT_COUNT).then_some(Numeral {
        value: Number { mantissa, scale },
        notation,
        byte_count: run.len(),
    })
}

/// Returns `None` when the separators of `run` form no number, as in the date 12.05.2024.
fn count_decimals(run: &str, language: Language) -> Option<usize> {
    let (integer, fraction) = run.rsplit_once(SEPARATORS)?;
    let last_separator = run[integer.len()..].chars().next()?;
    let has_one_separator = !integer.contains(SEPARATORS);
    let is_chinese_decimal = language == Language::Zh && has_one_separator && last_separator == '.';
    if is_grouped(run) && !is_chinese_decimal {
        return Some(0);
    }
    let is_decimal =
        has_one_separator || (is_grouped(integer) && !integer.contains(last_separator));
    is_decimal.then_some(fraction.len())
}

/// Whether one kind of separator divides `run` into thousands.
fn is_grouped(run: &str) -> bool {
    let mut groups = run.split(SEPARATORS);
    let first_group = groups.next().unwrap_or_default();
    run.matches(SEPARATORS).all_equal()
        && first_group.len() <= GROUP_SIZE
        && !first_group.starts_with('0')
        && groups.all(|group| group.len() == GROUP_SIZE)
}
