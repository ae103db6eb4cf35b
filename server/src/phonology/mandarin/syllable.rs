use std::fmt;

use crate::phonology::{ACUTE_ACCENT, CARON, GRAVE_ACCENT, MACRON, add_diacritic};

/// The discriminant is the tone's digit in numbered pinyin.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum MandarinTone {
    First = 1,
    Second,
    Third,
    Fourth,
    Neutral,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct PinyinSyllable {
    /// Lowercase pinyin without a tone, such as "lü". The suffix 儿 is "r".
    pub letters: &'static str,
    pub tone: MandarinTone,
}

impl PinyinSyllable {
    pub const RHOTIC_SUFFIX: Self = Self {
        letters: "r",
        tone: MandarinTone::Neutral,
    };

    /// Parses numbered pinyin such as "hang2". No digit, or 5, is the neutral tone.
    pub fn from_numbered(numbered: &'static str) -> Self {
        let letters = numbered.trim_end_matches(|character: char| character.is_ascii_digit());
        let tone = match &numbered[letters.len()..] {
            "1" => MandarinTone::First,
            "2" => MandarinTone::Second,
            "3" => MandarinTone::Third,
            "4" => MandarinTone::Fourth,
            _ => MandarinTone::Neutral,
        };
        Self { letters, tone }
    }
}

/// Writes the syllable with its tone mark.
impl fmt::Display for PinyinSyllable {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let diacritic = match self.tone {
            MandarinTone::First => Some(MACRON),
            MandarinTone::Second => Some(ACUTE_ACCENT),
            MandarinTone::Third => Some(CARON),
            MandarinTone::Fourth => Some(GRAVE_ACCENT),
            MandarinTone::Neutral => None,
        };
        let mark_offset = self
            .letters
            .find(['a', 'e', 'o'])
            .or_else(|| self.letters.rfind(['i', 'u', 'ü']))
            .unwrap_or(0);
        let (head, tail) = self.letters.split_at(mark_offset);
        write!(formatter, "{head}{}", add_diacritic(tail, diacritic))
    }
}
