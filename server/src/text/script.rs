//! Unicode ranges of the scripts that Champa reads.

use std::ops::RangeInclusive;

use crate::language::Language;

/// CJK Unified Ideographs Extension A and CJK Unified Ideographs.
pub(super) const HAN_RANGES: [RangeInclusive<char>; 2] =
    ['\u{3400}'..='\u{4DBF}', '\u{4E00}'..='\u{9FFF}'];

/// Repeats the word before it.
pub const LAO_REPETITION_MARK: char = 'ໆ';

pub fn is_han(character: char) -> bool {
    character == '〇' || HAN_RANGES.iter().any(|range| range.contains(&character))
}

pub fn is_lao(character: char) -> bool {
    matches!(character, '\u{0E80}'..='\u{0EFF}')
}

pub fn is_in_script(character: char, language: Language) -> bool {
    match language {
        Language::Zh => is_han(character),
        Language::Lo => is_lao(character),
    }
}

pub fn is_latin(character: char) -> bool {
    character.is_alphabetic() && matches!(character, 'A'..='\u{024F}' | '\u{1E00}'..='\u{1EFF}')
}

pub fn is_emoji(character: char) -> bool {
    matches!(character, '\u{2190}'..='\u{2BFF}' | '\u{1F000}'..='\u{1FAFF}')
}

pub fn is_thai(character: char) -> bool {
    matches!(character, '\u{0E00}'..='\u{0E7F}')
}

pub fn is_lao_tone_mark(character: char) -> bool {
    matches!(character, '\u{0EC8}'..='\u{0ECB}')
}

/// Whether `character` is a vowel that is written before its consonant.
pub fn is_lao_leading_vowel(character: char) -> bool {
    matches!(character, 'ເ'..='ໄ')
}
