//! Reads numbers in words, alone (三万五, ຊາວຫ້າພັນ) or with digits (3.5万, 25 ພັນ).

use super::digits::{MAX_DIGIT_COUNT, parse_digits};
use super::spelling::{LAO_FINAL_ONE, LAO_TWENTY, get_number_words};
use super::{Notation, Number, Numeral};
use crate::language::Language;
use crate::text::script::{is_han, is_lao};

/// Two digit words in a row are an estimate (两三天); more are a year or a telephone number.
const MIN_SEQUENCE_LENGTH: usize = 3;
const LAO_HALF: &str = "ເຄິ່ງ";
/// After a smaller multiplier, ເຄິ່ງ starts the quantity that the price is for.
const MIN_HALVED_MULTIPLIER: u64 = 1_000_000;
/// A smaller multiplier is part of the decimals: ສາມຈຸດຫ້າສິບ is 3.50.
const MIN_DECIMAL_MULTIPLIER: u64 = 1_000;
const DIGIT_VARIANTS: [(&str, u64); 4] = [("两", 2), ("〇", 0), ("幺", 1), ("ນຶ່ງ", 1)];
/// The characters that show 点 to be a decimal point, not an hour, when they follow the number.
const UNIT_INITIALS: &str = "万亿公毫厘克米升吨度倍元美片粒小";
/// The characters before which a final 一 is part of the amount. 五万一斤 is 50,000 for one 斤.
const AMOUNT_TERMINATORS: &str = "元块基美泰吧呢吗了";

#[derive(Clone, Copy)]
enum Lexeme {
    DigitWord(u64),
    Digits(Number),
    Multiplier(u64),
    Twenty,
    FinalOne,
    Half,
}

/// A part of a number, such as 五百 in 三千五百.
#[derive(Clone, Copy)]
struct Term {
    value: u64,
    multiplier: u64,
}

#[derive(Default)]
struct Accumulator {
    /// Ordered by descending multiplier.
    terms: Vec<Term>,
    coefficient: Option<Number>,
    /// Whether 零 or ເອັດ follows the last term, so that no multiplier is omitted: 三万零五.
    has_units_marker: bool,
}

/// Returns every prefix of `text` that is a number and has a number word, shortest first.
pub(super) fn parse_number_words(text: &str, language: Language) -> Vec<Numeral> {
    let mut numerals = parse_integers(text, language);
    if let Some(&integer) = numerals.last() {
        numerals.extend(
            parse_decimal(text, integer, language).or_else(|| parse_sequence(text, language)),
        );
    }
    numerals
}

fn parse_integers(text: &str, language: Language) -> Vec<Numeral> {
    let mut numerals = Vec::new();
    let mut accumulator = Accumulator::default();
    let mut notation = Notation::Words;
    let mut rest = text;
    while let Some((lexeme, remainder)) = read_lexeme(rest.trim_start_matches(' '), language)
        && accumulator.add(lexeme, language).is_some()
    {
        let is_digits = matches!(lexeme, Lexeme::Digits(_));
        // In "50 ພັນ 2 ອັນ" and "ຫ້າພັນ ສອງອັນ" the last digit starts another number, unless a
        // multiplier follows. A writer who spaces every word also puts a space after the digit.
        let starts_next_phrase = matches!(lexeme, Lexeme::DigitWord(_))
            && accumulator.find_omitted_multiplier(language).is_some()
            && rest.starts_with(' ')
            && remainder.starts_with(is_lao);
        let is_incomplete = starts_next_phrase
            || (is_digits && (accumulator.terms.is_empty() || rest.starts_with(' ')));
        if is_digits {
            notation = Notation::Mixed;
        }
        rest = remainder;
        let source = &text[..text.len() - rest.len()];
        if !is_incomplete && let Some(total) = accumulator.calculate_total(source, rest, language) {
            numerals.push(Numeral {
                value: Number::from_integer(total),
                notation,
                byte_count: source.len(),
            });
        }
    }
    numerals
}

impl Accumulator {
    /// Returns `None` when `lexeme` cannot continue the number.
    fn add(&mut self, lexeme: Lexeme, language: Language) -> Option<()> {
        match lexeme {
            Lexeme::Multiplier(multiplier) => return self.multiply(multiplier, language),
            _ if self.coefficient.is_some() => return None,
            Lexeme::Twenty => {
                self.coefficient = Some(Number::from_integer(2));
                return self.multiply(10, language);
            }
            Lexeme::Half => return self.add_half(),
            Lexeme::FinalOne if self.terms.is_empty() => return None,
            Lexeme::FinalOne => {
                self.has_units_marker = true;
                self.coefficient = Some(Number::from_integer(1));
            }
            Lexeme::DigitWord(0) if self.has_units_marker => return None,
            Lexeme::DigitWord(0) if !self.terms.is_empty() => self.has_units_marker = true,
            Lexeme::DigitWord(digit) => self.coefficient = Some(Number::from_integer(digit)),
            Lexeme::Digits(number) => self.coefficient = Some(number),
        }
        Some(())
    }

    /// Adds half of the last multiplier, which ends the number: ສອງລ້ານເຄິ່ງ is 2,500,000.
    fn add_half(&mut self) -> Option<()> {
        let multiplier = self.terms.last()?.multiplier;
        (multiplier >= MIN_HALVED_MULTIPLIER).then(|| {
            self.terms.push(Term {
                value: multiplier / 2,
                multiplier: 1,
            });
        })
    }

    /// Multiplies the coefficient and all smaller terms: the 万 of 三千五百万 applies to 3,500.
    fn multiply(&mut self, multiplier: u64, language: Language) -> Option<()> {
        let larger_count = self
            .terms
            .partition_point(|term| term.multiplier >= multiplier);
        let smaller_sum = sum_terms(&self.terms.split_off(larger_count))?;
        let implies_one = language == Language::Lo || multiplier == 10;
        let coefficient = match self.coefficient.take() {
            Some(coefficient) => coefficient,
            None if smaller_sum > 0 => Number::from_integer(0),
            None => implies_one.then_some(Number::from_integer(1))?,
        };
        let scaled = coefficient.mantissa.checked_mul(multiplier)?;
        let divisor = 10_u64.pow(coefficient.scale);
        let value = smaller_sum
            .checked_mul(multiplier)?
            .checked_add(scaled / divisor)?;
        let is_valid = scaled.is_multiple_of(divisor) && self.is_below_last_multiplier(value);
        self.terms.push(Term { value, multiplier });
        self.has_units_marker = false;
        is_valid.then_some(())
    }

    fn is_below_last_multiplier(&self, value: u64) -> bool {
        self.terms.last().is_none_or(|term| value < term.multiplier)
    }

    /// Returns the value of `source`, or `None` when a number cannot end before `rest`.
    fn calculate_total(&self, source: &str, rest: &str, language: Language) -> Option<u64> {
        let sum = sum_terms(&self.terms)?;
        let Some(Number { mantissa, scale }) = self.coefficient else {
            return (!self.has_units_marker).then_some(sum);
        };
        if scale > 0 || !self.is_below_last_multiplier(mantissa) {
            return None;
        }
        let omitted_multiplier = self
            .find_omitted_multiplier(language)
            .filter(|_| mantissa < 10);
        match (omitted_multiplier, mantissa, language) {
            (None, ..) => sum.checked_add(mantissa),
            (_, 1, Language::Zh) if starts_with_han_except(rest, AMOUNT_TERMINATORS) => None,
            // In ແສນໜຶ່ງ, "one" follows the multiplier that it counts.
            (_, 1, Language::Lo) if read_multiplier(source, language).is_some() => Some(sum),
            (Some(multiplier), ..) => sum.checked_add(mantissa * multiplier),
        }
    }

    /// Speakers omit the multiplier of the last digit: 三万五 is 三万五千.
    fn find_omitted_multiplier(&self, language: Language) -> Option<u64> {
        let minimum_multiplier = match language {
            Language::Zh => 100,
            Language::Lo => 1_000,
        };
        let multiplier = self.terms.last()?.multiplier;
        (!self.has_units_marker && multiplier >= minimum_multiplier).then_some(multiplier / 10)
    }
}

fn sum_terms(terms: &[Term]) -> Option<u64> {
    terms
        .iter()
        .try_fold(0_u64, |sum, term| sum.checked_add(term.value))
}

/// Extends `integer`, which starts `text`, with a decimal point, digit words and a multiplier.
fn parse_decimal(text: &str, integer: Numeral, language: Language) -> Option<Numeral> {
    let fraction = text[integer.byte_count..].strip_prefix(get_number_words(language).point)?;
    let (digits, rest) = read_digit_words(fraction, language);
    if digits.is_empty() || starts_with_han_except(rest, UNIT_INITIALS) {
        return None;
    }
    let decimal = Number {
        mantissa: format!("{}{digits}", integer.value.mantissa).parse().ok()?,
        scale: digits.len() as u32,
    };
    let (value, rest) = match read_multiplier(rest, language) {
        Some((multiplier, rest)) if multiplier >= MIN_DECIMAL_MULTIPLIER => {
            (decimal.checked_mul(Number::from_integer(multiplier))?, rest)
        }
        _ => (decimal, rest),
    };
    Some(Numeral {
        value,
        notation: Notation::Words,
        byte_count: text.len() - rest.len(),
    })
}

fn parse_sequence(text: &str, language: Language) -> Option<Numeral> {
    let (digits, rest) = read_digit_words(text, language);
    let digit_count = digits.len();
    let is_discount = digit_count == 2 && rest.starts_with('折');
    (digit_count >= MIN_SEQUENCE_LENGTH || is_discount).then_some(Numeral {
        value: Number::from_integer(digits.parse().ok()?),
        notation: Notation::Sequence { digit_count },
        byte_count: text.len() - rest.len(),
    })
}

/// Returns the digit words at the start of `text` as ASCII digits, and the remaining text.
fn read_digit_words(mut text: &str, language: Language) -> (String, &str) {
    let mut digits = String::new();
    while digits.len() < MAX_DIGIT_COUNT
        && let Some((digit, rest)) = read_digit_word(text, language)
    {
        digits += &digit.to_string();
        text = rest;
    }
    (digits, text)
}

fn read_lexeme(text: &str, language: Language) -> Option<(Lexeme, &str)> {
    if let Some((digit, rest)) = read_digit_word(text, language) {
        Some((Lexeme::DigitWord(digit), rest))
    } else if let Some((multiplier, rest)) = read_multiplier(text, language) {
        Some((Lexeme::Multiplier(multiplier), rest))
    } else if let Some(numeral) = parse_digits(text, language) {
        Some((Lexeme::Digits(numeral.value), &text[numeral.byte_count..]))
    } else {
        let irregular_words = [
            (LAO_TWENTY, Lexeme::Twenty),
            (LAO_FINAL_ONE, Lexeme::FinalOne),
            (LAO_HALF, Lexeme::Half),
        ];
        read_word(text, irregular_words).filter(|_| language == Language::Lo)
    }
}

fn read_digit_word(text: &str, language: Language) -> Option<(u64, &str)> {
    let digits = get_number_words(language).digits.iter().copied().zip(0..);
    read_word(text, digits.chain(DIGIT_VARIANTS))
}

fn read_multiplier(text: &str, language: Language) -> Option<(u64, &str)> {
    read_word(text, get_number_words(language).multipliers.iter().copied())
}

fn read_word<T>(
    text: &str,
    words: impl IntoIterator<Item = (&'static str, T)>,
) -> Option<(T, &str)> {
    words
        .into_iter()
        .find_map(|(word, value)| Some((value, text.strip_prefix(word)?)))
}

fn starts_with_han_except(text: &str, exceptions: &str) -> bool {
    text.starts_with(|character| is_han(character) && !exceptions.contains(character))
}
