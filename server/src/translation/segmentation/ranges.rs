//! Ranges and estimates, whose lower bound omits the multiplier or unit of the upper one.

use super::{Word, WordKind};
use crate::language::Language;
use crate::text::numbers::{Notation, Number, format_number, parse_numerals};

const CONNECTORS: [&str; 6] = ["-", "~", "到", "至", "ຫາ", "ເຖິງ"];
const MAX_MULTIPLIER_EXPONENT: u32 = 9;

pub struct NumberRange {
    /// The index of the lower bound's word.
    pub start_index: usize,
    pub lower: Number,
    pub upper: Number,
}

/// Gives the lower bound of each range its multiplier: 3-5 ລ້ານ starts at three million.
pub fn complete_ranges(words: &mut [Word], language: Language) {
    for end_index in 0..words.len() {
        if let Some(range) = find_connected_range(&words[..=end_index], language)
            && Some(range.lower) != parse_word(&words[range.start_index], language)
        {
            let translation = format_number(range.lower, Notation::Mixed, language.opposite());
            words[range.start_index].kind = WordKind::Number(translation);
        }
    }
}

/// Returns the range (3-5万) or estimate (三四百) that `words` end with.
pub fn find_range(words: &[Word], language: Language) -> Option<NumberRange> {
    find_connected_range(words, language).or_else(|| find_estimate(words, language))
}

fn find_connected_range(words: &[Word], language: Language) -> Option<NumberRange> {
    let [.., first, connector, last] = words else {
        return None;
    };
    // On a menu, a dash with spaces separates an item from its price.
    let is_spaced_dash = connector.text == "-" && last.follows_space;
    if !CONNECTORS.contains(&connector.text) || is_spaced_dash {
        return None;
    }
    Some(NumberRange {
        start_index: words.len() - 3,
        // 一到二十 starts at one, so only a multiplier from 100 on is shared.
        lower: restore_multiplier(parse_word(first, language)?, last, 2, language)?,
        upper: parse_word(last, language)?,
    })
}

fn find_estimate(words: &[Word], language: Language) -> Option<NumberRange> {
    let [.., first, last] = words else {
        return None;
    };
    if first.text.is_ascii() || last.text.is_ascii() || last.follows_space {
        return None;
    }
    let (lower, upper) = (parse_word(first, language)?, parse_word(last, language)?);
    // The bounds of 十五六 share their tens.
    let (lower, upper) = if upper == Number::from_integer(lower.mantissa % 10 + 1) {
        (lower, Number::from_integer(lower.mantissa.checked_add(1)?))
    } else if first.is_one_character() {
        (restore_multiplier(lower, last, 1, language)?, upper)
    } else {
        return None;
    };
    Some(NumberRange {
        start_index: words.len() - 2,
        lower,
        upper,
    })
}

/// Multiplies `lower` by the power of ten that follows the first larger number in `upper_word`.
/// Returns `None` when `upper_word` is not larger than `lower`.
fn restore_multiplier(
    lower: Number,
    upper_word: &Word,
    min_exponent: u32,
    language: Language,
) -> Option<Number> {
    let upper = parse_word(upper_word, language)?;
    let coefficients = parse_numerals(upper_word.text, language)
        .into_iter()
        .map(|prefix| prefix.value)
        .filter(|coefficient| coefficient.to_f64() > lower.to_f64());
    for coefficient in coefficients {
        for exponent in min_exponent..=MAX_MULTIPLIER_EXPONENT {
            let multiplier = Number::from_integer(10_u64.pow(exponent));
            if coefficient.checked_mul(multiplier) == Some(upper) {
                return lower.checked_mul(multiplier);
            }
        }
    }
    (lower.to_f64() < upper.to_f64()).then_some(lower)
}

fn parse_word(word: &Word, language: Language) -> Option<Number> {
    let numeral = parse_numerals(word.text, language).pop()?;
    (numeral.byte_count == word.text.len()).then_some(numeral.value)
}

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_lao};

    #[test]
    fn gives_the_lower_bound_the_multiplier_of_the_upper() {
        assert_chinese("3-5 ລ້ານ", "300万-500万");
        assert_lao("1-1.5万", "10.000-15.000");
    }

    #[test]
    fn keeps_a_lower_bound_that_is_complete() {
        assert_lao("5000-1万", "5000-10.000");
    }

    #[test]
    fn reads_no_range_across_a_spaced_dash() {
        assert_chinese("1 - 25 ພັນ", "1 - 25,000");
    }
}
