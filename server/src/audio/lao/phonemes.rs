//! Spells a Lao syllable, without its tone, in the phoneme notation of espeak-ng.

use itertools::Itertools;

use crate::phonology::{Coda, Consonant, LaoSyllable, Vowel, VowelQuality};

/// espeak-ng voices the closure of /b/ and /d/ only after a vowel, so they follow this short
/// one, which is then cut off.
const CARRIER_VOWEL: &str = "@-";

pub fn format_phonemes(syllable: &LaoSyllable) -> String {
    let consonant = syllable.onset.consonant;
    let phonemes = [
        matches!(consonant, Consonant::B | Consonant::D).then_some(CARRIER_VOWEL),
        Some(format_consonant(consonant)),
        syllable.onset.is_labialized.then_some("w"),
        Some(format_vowel(syllable.vowel)),
        syllable.coda.map(format_coda),
    ];
    format!("[[{}]]", phonemes.into_iter().flatten().join("|"))
}

pub fn has_carrier_vowel(phonemes: &str) -> bool {
    phonemes.trim_start_matches('[').starts_with(CARRIER_VOWEL)
}

pub fn is_voiced_onset(consonant: Consonant) -> bool {
    use Consonant::{B, D, L, M, N, Ng, Ny, W, Y};
    matches!(consonant, B | D | L | M | N | Ng | Ny | W | Y)
}

fn format_consonant(consonant: Consonant) -> &'static str {
    match consonant {
        Consonant::K => "k",
        Consonant::Kh => "k|h",
        Consonant::Ng => "N",
        Consonant::J => "c",
        Consonant::S => "s",
        Consonant::Ny => "n^",
        Consonant::D => "d",
        Consonant::T => "t",
        Consonant::Th => "t|h",
        Consonant::N => "n",
        Consonant::B => "b",
        Consonant::P => "p",
        Consonant::Ph => "p_h",
        Consonant::F => "f",
        Consonant::M => "m",
        Consonant::Y => "j",
        Consonant::L => "l",
        Consonant::W => "w",
        Consonant::H => "h",
        Consonant::GlottalStop => "?",
    }
}

fn format_vowel(vowel: Vowel) -> &'static str {
    let (short_form, long_form) = match vowel.quality {
        VowelQuality::I => ("i", "i::"),
        VowelQuality::Eu => ("i.", "i.::"),
        VowelQuality::U => ("u", "u::"),
        VowelQuality::E => ("e", "e::"),
        VowelQuality::Oe => ("@", "@::"),
        VowelQuality::O => ("o", "o::"),
        VowelQuality::Ae => ("E", "E::"),
        VowelQuality::A => ("a", "a::"),
        VowelQuality::Aw => ("O", "O::"),
        VowelQuality::Ia => ("i|a", "i|a"),
        VowelQuality::Eua => ("i.|a", "i.|a"),
        VowelQuality::Ua => ("u|a", "u|a"),
    };
    if vowel.is_long { long_form } else { short_form }
}

fn format_coda(coda: Coda) -> &'static str {
    match coda {
        Coda::P => "p",
        Coda::T => "t",
        Coda::K => "k",
        Coda::M => "m",
        Coda::N => "n",
        Coda::Ng => "N",
        Coda::Y => "j",
        Coda::W => "w",
    }
}
