//! Numbers in digits and words: reading them, and writing them for the other language.

mod digits;
mod speech;
mod spelling;
mod words;

use crate::language::Language;

pub use digits::{parse_clock_time, separate_listed_numbers};
pub use speech::spell_out_numbers;
pub use spelling::spell_number;

/// From this value on, a number in words is translated to digits, which both speakers can check.
const MIN_VALUE_IN_DIGITS: u64 = 100;
/// Smaller values include years, which have no thousands separator.
const MIN_GROUPED_VALUE: u64 = 10_000;

/// The exact value `mantissa / 10^scale`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Number {
    pub mantissa: u64,
    pub scale: u32,
}

impl Number {
    pub fn from_integer(mantissa: u64) -> Self {
        Self { mantissa, scale: 0 }
    }

    /// Returns the product without trailing decimal zeros, or `None` on overflow.
    pub fn checked_mul(self, factor: Self) -> Option<Self> {
        let mut mantissa = self.mantissa.checked_mul(factor.mantissa)?;
        let mut scale = self.scale + factor.scale;
        while scale > 0 && mantissa.is_multiple_of(10) {
            mantissa /= 10;
            scale -= 1;
        }
        10_u64.checked_pow(scale).map(|_| Self { mantissa, scale })
    }

    pub fn to_f64(self) -> f64 {
        self.mantissa as f64 / 10_u64.pow(self.scale) as f64
    }

    fn get_integer_part(self) -> u64 {
        self.mantissa / 10_u64.pow(self.scale)
    }

    fn format_fraction(self) -> Option<String> {
        let width = self.scale as usize;
        (width > 0).then(|| format!("{:0width$}", self.mantissa % 10_u64.pow(self.scale)))
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Notation {
    /// Digit by digit, without separators: 2024, 020, 二零二四.
    Sequence { digit_count: usize },
    /// Digits with thousands or decimal separators: 25.000, 0,5.
    Separated,
    /// Words only: 三万五.
    Words,
    /// Digits with multiplier words: 3.5万, 25 ພັນ.
    Mixed,
}

/// A number as it is written at the start of a text.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Numeral {
    pub value: Number,
    pub notation: Notation,
    pub byte_count: usize,
}

/// Returns every prefix of `text` that is a number, shortest first.
///
/// The longest is not always right: ສິບສາມາດ is "ten can", not thirteen.
pub fn parse_numerals(text: &str, language: Language) -> Vec<Numeral> {
    let mut numerals = Vec::from_iter(digits::parse_digits(text, language));
    numerals.extend(words::parse_number_words(text, language));
    numerals
}

/// Writes `numeral` so that a reader of `target` gets the same value.
pub fn format_numeral(numeral: Numeral, target: Language) -> String {
    format_number(numeral.value, numeral.notation, target)
}

/// `notation` is that of the source text.
pub fn format_number(value: Number, notation: Notation, target: Language) -> String {
    match notation {
        Notation::Sequence { digit_count } => format!("{:0digit_count$}", value.mantissa),
        // A Lao reader takes three digits after a comma for thousands.
        _ if target == Language::Lo && value.scale as usize == digits::GROUP_SIZE => {
            spell_number(value, target)
        }
        Notation::Separated => digits::format_digits(value, target),
        _ if value.scale > 0 => digits::format_digits(value, target),
        Notation::Words if value.mantissa < MIN_VALUE_IN_DIGITS => spell_number(value, target),
        Notation::Words | Notation::Mixed => format_regrouped(value.mantissa, target),
    }
}

/// Writes a round `value` with the large multipliers of `target`: 300万 is 3 ລ້ານ.
fn format_regrouped(value: u64, target: Language) -> String {
    let multipliers = match target {
        Language::Zh => [(100_000_000, "亿"), (10_000, "万")],
        Language::Lo => [(1_000_000_000, " ຕື້"), (1_000_000, " ລ້ານ")],
    };
    if value < MIN_GROUPED_VALUE {
        return value.to_string();
    }
    match multipliers
        .iter()
        .find(|(divisor, _)| value.is_multiple_of(*divisor))
    {
        Some((divisor, word)) => format!("{}{word}", value / divisor),
        None => digits::format_digits(Number::from_integer(value), target),
    }
}

#[cfg(test)]
mod tests;
