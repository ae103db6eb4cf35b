//! Converts the Chinese measures that a literal translation would falsify.

use super::{Word, WordKind};
use crate::language::Language;
use crate::text::numbers::{Notation, Number, Numeral, format_numeral, parse_numerals};

/// Replaces each number and the 斤 or 折 after it with one word that has the Lao amount.
pub fn convert_chinese_measures<'a>(words: Vec<Word<'a>>, text: &'a str) -> Vec<Word<'a>> {
    let mut converted: Vec<Word> = Vec::with_capacity(words.len());
    for word in words {
        if let Some(number) = converted.last_mut()
            && let Some(amount) = convert_measure(number, word.text, text)
        {
            number.text = &text[number.offset..word.end_offset()];
            number.kind = WordKind::Measure(amount);
        } else {
            converted.push(word);
        }
    }
    converted
}

fn convert_measure(number: &Word, unit: &str, text: &str) -> Option<String> {
    let parse_number = || {
        let mut numerals = parse_numerals(&text[number.offset..], Language::Zh).into_iter();
        numerals.find(|numeral| numeral.byte_count == number.text.trim_end_matches('斤').len())
    };
    match unit {
        // One 斤 stays a word of its own, because it is also a rate: 多少钱一斤.
        "斤" if !matches!(number.text, "一" | "1") => {
            let Number { mantissa, scale } = parse_number()?.value;
            Some(format!(
                "{} ກິໂລ",
                format_decimal(mantissa.checked_mul(5)?, scale + 1)
            ))
        }
        // The half of 两斤半 is half a 斤, not half a kilogram.
        "半" if number.text.ends_with('斤') => {
            let jin_count = parse_number()?.value.mantissa;
            let grams = jin_count.checked_mul(500)?.checked_add(250)?;
            Some(format!("{} ກິໂລ", format_decimal(grams, 3)))
        }
        // 八折 and 85折 name the tenths or hundredths that are paid; Lao names the discount.
        "折" => {
            let digits = parse_number()?.value.mantissa;
            let paid_percentage = if digits < 10 { digits * 10 } else { digits };
            Some(format!("ຫຼຸດ {}%", 100_u64.checked_sub(paid_percentage)?))
        }
        _ => None,
    }
}

fn format_decimal(mantissa: u64, scale: u32) -> String {
    if scale > 0 && mantissa.is_multiple_of(10) {
        return format_decimal(mantissa / 10, scale - 1);
    }
    let numeral = Numeral {
        value: Number { mantissa, scale },
        notation: Notation::Separated,
        byte_count: 0,
    };
    format_numeral(numeral, Language::Lo)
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
}
