//! The romanisation shown to learners. docs/pronunciation.md has the table.

use itertools::Itertools;

use super::letters::is_lao_letter;
use super::parser::parse_lao_syllables;
use super::syllable::{Coda, Consonant, LaoSyllable, LaoTone, VowelQuality};
use crate::phonology::{ACUTE_ACCENT, CARON, CIRCUMFLEX, GRAVE_ACCENT, add_diacritic};

/// Romanises `word` with hyphens between syllables. Characters of other scripts are kept.
pub fn romanize_lao_word(word: &str) -> String {
    word.replace(" ໆ", "ໆ")
        .chars()
        .chunk_by(|&character| is_lao_letter(character))
        .into_iter()
        .map(|(is_lao, characters)| {
            let text: String = characters.collect();
            if is_lao {
                parse_lao_syllables(&text)
                    .iter()
                    .map(romanize_lao_syllable)
                    .join("-")
            } else {
                text
            }
        })
        .collect()
}

pub fn romanize_lao_syllable(syllable: &LaoSyllable) -> String {
    let glide = if syllable.onset.is_labialized {
        "u"
    } else {
        ""
    };
    let vowel = add_diacritic(romanize_vowel(syllable), get_tone_diacritic(syllable.tone));
    [
        romanize_consonant(syllable.onset.consonant),
        glide,
        &vowel,
        romanize_coda(syllable),
    ]
    .concat()
}

fn romanize_consonant(consonant: Consonant) -> &'static str {
    match consonant {
        Consonant::K => "k",
        Consonant::Kh => "kh",
        Consonant::Ng => "ng",
        Consonant::J => "j",
        Consonant::S => "s",
        Consonant::Ny => "ny",
        Consonant::D => "d",
        Consonant::T => "t",
        Consonant::Th => "th",
        Consonant::N => "n",
        Consonant::B => "b",
        Consonant::P => "p",
        Consonant::Ph => "ph",
        Consonant::F => "f",
        Consonant::M => "m",
        Consonant::Y => "y",
        Consonant::L => "l",
        Consonant::W => "w",
        Consonant::H => "h",
        Consonant::GlottalStop => "",
    }
}

fn romanize_vowel(syllable: &LaoSyllable) -> &'static str {
    let is_open = syllable.coda.is_none();
    let (short_form, long_form) = match syllable.vowel.quality {
        VowelQuality::I => ("i", "ii"),
        VowelQuality::Eu => ("eu", "euu"),
        VowelQuality::U => ("u", "uu"),
        VowelQuality::E => ("e", "ee"),
        VowelQuality::O => ("o", "oo"),
        VowelQuality::A => ("a", "aa"),
        VowelQuality::Oe => (if is_open { "oeh" } else { "oe" }, "oe"),
        VowelQuality::Ae => (if is_open { "aeh" } else { "ae" }, "ae"),
        VowelQuality::Aw => (if is_open { "awh" } else { "aw" }, "aw"),
        VowelQuality::Ia => ("ia", "ia"),
        VowelQuality::Eua => ("eua", "eua"),
        VowelQuality::Ua => ("ua", "ua"),
    };
    if syllable.vowel.is_long {
        long_form
    } else {
        short_form
    }
}

fn romanize_coda(syllable: &LaoSyllable) -> &'static str {
    match syllable.coda {
        None => "",
        Some(Coda::P) => "p",
        Some(Coda::T) => "t",
        Some(Coda::K) => "k",
        Some(Coda::M) => "m",
        Some(Coda::N) => "n",
        Some(Coda::Ng) => "ng",
        Some(Coda::Y) => "i",
        Some(Coda::W) if syllable.vowel.quality == VowelQuality::I => "u",
        Some(Coda::W) => "o",
    }
}

fn get_tone_diacritic(tone: LaoTone) -> Option<char> {
    match tone {
        LaoTone::LowRising => Some(CARON),
        LaoTone::HighRising => Some(ACUTE_ACCENT),
        LaoTone::MidLevel => None,
        LaoTone::HighFalling => Some(CIRCUMFLEX),
        LaoTone::LowFalling => Some(GRAVE_ACCENT),
    }
}
