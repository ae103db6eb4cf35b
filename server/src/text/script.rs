//! Unicode ranges of the scripts that Champa reads.

use std::ops::RangeInclusive;

/// CJK Unified Ideographs Extension A and CJK Unified Ideographs.
pub(super) const HAN_RANGES: [RangeInclusive<char>; 2] =
    ['\u{3400}'..='\u{4DBF}', '\u{4E00}'..='\u{9FFF}'];

pub fn is_han(character: char) -> bool {
    character == '〇' || HAN_RANGES.iter().any(|range| range.contains(&character))
}

pub fn is_lao(character: char) -> bool {
    matches!(character, '\u{0E80}'..='\u{0EFF}')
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
