//! Writes numbers in words.

use super::Number;
use crate::language::Language;

pub(super) const LAO_TWENTY: &str = "ຊາວ";
/// "One" after a multiple of ten.
pub(super) const LAO_FINAL_ONE: &str = "ເອັດ";

pub(super) struct NumberWords {
    pub digits: [&'static str; 10],
    /// Ordered by descending value.
    pub multipliers: &'static [(&'static str, u64)],
    pub point: &'static str,
}

static CHINESE_WORDS: NumberWords = NumberWords {
    digits: ["零", "一", "二", "三", "四", "五", "六", "七", "八", "九"],
    multipliers: &[
        ("亿", 100_000_000),
        ("万", 10_000),
        ("千", 1_000),
        ("百", 100),
        ("十", 10),
    ],
    point: "点",
};

static LAO_WORDS: NumberWords = NumberWords {
    digits: [
        "ສູນ",
        "ໜຶ່ງ",
        "ສອງ",
        "ສາມ",
        "ສີ່",
        "ຫ້າ",
        "ຫົກ",
        "ເຈັດ",
        "ແປດ",
        "ເກົ້າ",
    ],
    multipliers: &[
        ("ຕື້", 1_000_000_000),
        ("ລ້ານ", 1_000_000),
        ("ແສນ", 100_000),
        ("ໝື່ນ", 10_000),
        ("ພັນ", 1_000),
        ("ຮ້ອຍ", 100),
        ("ສິບ", 10),
    ],
    point: "ຈຸດ",
};

pub(super) fn get_number_words(language: Language) -> &'static NumberWords {
    match language {
        Language::Zh => &CHINESE_WORDS,
        Language::Lo => &LAO_WORDS,
    }
}

pub fn spell_number(number: Number, language: Language) -> String {
    let integer = spell_integer(number.get_integer_part(), language);
    match number.format_fraction() {
        Some(fraction) => {
            integer + get_number_words(language).point + &spell_digits(&fraction, language)
        }
        None => integer,
    }
}

/// Spells each ASCII digit of `digits` separately.
pub(super) fn spell_digits(digits: &str, language: Language) -> String {
    let values = digits.chars().filter_map(|digit| digit.to_digit(10));
    values
        .map(|value| get_number_words(language).digits[value as usize])
        .collect()
}

pub(super) fn spell_integer(value: u64, language: Language) -> String {
    let words = get_number_words(language);
    // Laos counts tens of thousands in thousands (ຫ້າສິບພັນ); ໝື່ນ is only read.
    let is_spoken = |multiplier| language == Language::Zh || multiplier != 10_000;
    let mut multipliers = words.multipliers.iter();
    let Some(&(word, multiplier)) =
        multipliers.find(|&&(_, divisor)| divisor <= value && is_spoken(divisor))
    else {
        return words.digits[value as usize].to_owned();
    };
    let term = match (language, value / multiplier, multiplier) {
        (_, 1, 10) => word.to_owned(),
        (Language::Lo, 2, 10) => LAO_TWENTY.to_owned(),
        (Language::Zh, 2, 100..) => format!("两{word}"),
        (_, coefficient, _) => spell_integer(coefficient, language) + word,
    };
    term + &spell_remainder(value % multiplier, multiplier, language)
}

/// Spells the part of a number that follows the term with `multiplier`.
fn spell_remainder(remainder: u64, multiplier: u64, language: Language) -> String {
    let zero = get_number_words(language).digits[0];
    let prefix = match (language, remainder) {
        (_, 0) => return String::new(),
        (Language::Lo, 1) => return LAO_FINAL_ONE.to_owned(),
        // Without the zero, ພັນຫ້າ is 1,500.
        (Language::Lo, 2..10) if multiplier >= 1_000 => zero,
        (Language::Lo, _) => "",
        (Language::Zh, 10..20) if multiplier == 100 => "一",
        (Language::Zh, 10..20) => "零一",
        (Language::Zh, _) if remainder < multiplier / 10 => zero,
        (Language::Zh, _) => "",
    };
    prefix.to_owned() + &spell_integer(remainder, language)
}
