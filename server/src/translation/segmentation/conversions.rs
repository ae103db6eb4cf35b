//! Converts the Chinese measures that a literal translation would falsify.

use itertools::Itertools;

use super::ranges::find_range;
use super::{Word, WordKind};
use crate::language::Language;
use crate::text::numbers::{Notation, Number, format_number, parse_numerals};

const KILOGRAMS_PER_JIN: Number = Number {
    mantissa: 5,
    scale: 1,
};

/// Replaces each amount and the 斤 or 折 after it with one word that has the Lao amount.
pub fn convert_chinese_measures<'a>(words: Vec<Word<'a>>, text: &'a str) -> Vec<Word<'a>> {
    let mut converted: Vec<Word> = Vec::with_capacity(words.len());
    for word in words {
        if let Some((start_index, measure)) = convert_measure(&converted, word.text, text) {
            converted.truncate(start_index + 1);
            let first = &mut converted[start_index];
            first.text = &text[first.offset..word.end_offset()];
            first.kind = WordKind::Measure(measure);
        } else {
            converted.push(word);
        }
    }
    converted
}

/// Returns the index at which the amount before `unit` starts, and the Lao measure.
fn convert_measure(preceding: &[Word], unit: &str, text: &str) -> Option<(usize, String)> {
    let last = preceding.last()?;
    match unit {
        "斤" => {
            let (start_index, jin_counts) = read_amount(preceding, text)?;
            // One 斤 stays a word of its own, because it is also a rate: 多少钱一斤.
            if jin_counts == [Number::from_integer(1)] {
                return None;
            }
            Some((start_index, format_weight(&jin_counts)?))
        }
        // The half of 两斤半 is half a 斤, not half a kilogram.
        "半" => {
            let digits = last.text.strip_suffix('斤')?;
            let whole =
                parse_number(text, last.offset, digits.len()).filter(|whole| whole.scale == 0)?;
            let mantissa = whole.mantissa.checked_mul(10)?.checked_add(5)?;
            Some((
                preceding.len() - 1,
                format_weight(&[Number { mantissa, scale: 1 }])?,
            ))
        }
        "折" => {
            let (start_index, paid_shares) = read_amount(preceding, text)?;
            let discounts: Option<Vec<_>> = paid_shares
                .into_iter()
                .rev()
                .map(calculate_discount)
                .collect();
            Some((start_index, format!("ຫຼຸດ {}%", format_amount(&discounts?))))
        }
        _ => None,
    }
}

/// Returns the start index and the value, or both bounds, of the amount that `words` end with.
fn read_amount(words: &[Word], text: &str) -> Option<(usize, Vec<Number>)> {
    if let Some(range) = find_range(words, Language::Zh) {
        return Some((range.start_index, vec![range.lower, range.upper]));
    }
    let last = words.last()?;
    Some((
        words.len() - 1,
        vec![parse_number(text, last.offset, last.text.len())?],
    ))
}

/// Takes the whole `text`, because 八五 is a number only before 折.
fn parse_number(text: &str, offset: usize, byte_count: usize) -> Option<Number> {
    parse_numerals(&text[offset..], Language::Zh)
        .into_iter()
        .find(|numeral| numeral.byte_count == byte_count)
        .map(|numeral| numeral.value)
}

/// 八折 and 85折 name the tenths or hundredths that are paid; Lao names the percentage taken off.
fn calculate_discount(paid_share: Number) -> Option<Number> {
    let factor = if paid_share.to_f64() <= 10.0 { 10 } else { 1 };
    let Number { mantissa, scale } = paid_share.checked_mul(Number::from_integer(factor))?;
    let full_price = 10_u64.checked_pow(scale + 2)?;
    Some(Number {
        mantissa: full_price.checked_sub(mantissa)?,
        scale,
    })
}

fn format_weight(jin_counts: &[Number]) -> Option<String> {
    let kilograms: Option<Vec<_>> = jin_counts
        .iter()
        .map(|count| count.checked_mul(KILOGRAMS_PER_JIN))
        .collect();
    Some(format!("{} ກິໂລ", format_amount(&kilograms?)))
}

fn format_amount(values: &[Number]) -> String {
    values
        .iter()
        .map(|&value| format_number(value, Notation::Separated, Language::Lo))
        .join("-")
}

#[cfg(test)]
mod tests {
    use crate::translation::test_support::assert_lao;

    #[test]
    fn converts_jin_to_kilograms() {
        assert_lao("他买三斤鱼", "ລາວຊື້ປາ 1,5 ກິໂລ");
        assert_lao("他买120斤鱼", "ລາວຊື້ປາ 60 ກິໂລ");
    }

    #[test]
    fn converts_a_trailing_half_jin() {
        assert_lao("他买两斤半鱼", "ລາວຊື້ປາ 1,25 ກິໂລ");
    }

    #[test]
    fn converts_the_share_paid_to_a_discount() {
        assert_lao("鱼打八折", "ປາຫຼຸດ 20%");
        assert_lao("鱼打八五折", "ປາຫຼຸດ 15%");
        assert_lao("鱼8.5折", "ປາຫຼຸດ 15%");
    }

    #[test]
    fn reads_ten_or_less_as_tenths_of_the_price() {
        assert_lao("鱼10折", "ປາຫຼຸດ 0%");
        assert_lao("鱼0.5折", "ປາຫຼຸດ 95%");
    }

    #[test]
    fn converts_both_bounds_of_a_range() {
        assert_lao("他买3-5斤鱼", "ລາວຊື້ປາ 1,5-2,5 ກິໂລ");
        assert_lao("鱼打五到七折", "ປາຫຼຸດ 30-50%");
    }

    #[test]
    fn converts_both_bounds_of_an_estimate() {
        assert_lao("他买两三斤鱼", "ລາວຊື້ປາ 1-1,5 ກິໂລ");
        assert_lao("他买三四百斤鱼", "ລາວຊື້ປາ 150-200 ກິໂລ");
        assert_lao("他买十五六斤鱼", "ລາວຊື້ປາ 7,5-8 ກິໂລ");
    }
}
