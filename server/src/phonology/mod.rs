//! Pronunciation from spelling: Lao syllables with their romanisation, and Mandarin pinyin.

mod lao;
mod mandarin;

pub use lao::{
    Coda, Consonant, ConsonantClass, LaoDialect, LaoSyllable, LaoTone, Onset, PitchContour, Vowel,
    VowelQuality, get_consonant_class, is_lao_letter, parse_lao_syllables, romanize_lao_syllable,
    romanize_lao_word,
};
pub use mandarin::{
    MandarinTone, PinyinSyllable, convert_to_pinyin, convert_words_to_pinyin,
    transcribe_chinese_words,
};

const MACRON: char = '\u{0304}';
const ACUTE_ACCENT: char = '\u{0301}';
const CARON: char = '\u{030C}';
const GRAVE_ACCENT: char = '\u{0300}';
const CIRCUMFLEX: char = '\u{0302}';

/// Returns `letters` with the combining `diacritic` composed onto its first letter.
fn add_diacritic(letters: &str, diacritic: Option<char>) -> String {
    let mut characters = letters.chars();
    let first_letter = characters.next().map(|letter| {
        diacritic
            .and_then(|diacritic| unicode_normalization::char::compose(letter, diacritic))
            .unwrap_or(letter)
    });
    first_letter.into_iter().chain(characters).collect()
}
