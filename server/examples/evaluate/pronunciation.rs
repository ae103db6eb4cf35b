//! The Lao syllable parser against the IPA transcriptions of `pronunciation.tsv`.

use anyhow::Result;
use champa_server::phonology::{
    Coda, Consonant, LaoSyllable, LaoTone, Vowel, VowelQuality, parse_lao_syllables,
};
use serde::Deserialize;

use crate::dataset::{Dataset, Split};

const TONE_LETTERS: [char; 5] = ['˥', '˦', '˧', '˨', '˩'];
/// The space, and the marks for an unreleased stop, a non-syllabic vowel and an affricate.
const IGNORED_CHARACTERS: [char; 4] = [' ', '\u{031A}', '\u{032F}', '\u{0361}'];

#[derive(Deserialize)]
struct Row {
    lo: String,
    /// Accepted variants, separated by `|`.
    ipa: String,
}

pub fn run_evaluation(dataset: &Dataset) -> Result<()> {
    let rows: Vec<Row> = dataset.read_rows("pronunciation.tsv")?;
    let mut phoneme_match_count = 0;
    let mut full_match_count = 0;
    for row in &rows {
        let actual: String = parse_lao_syllables(&row.lo)
            .iter()
            .map(transcribe_syllable)
            .collect();
        let expected = row.ipa.replace(IGNORED_CHARACTERS, "");
        if has_variant(
            &expected.replace(TONE_LETTERS, ""),
            &actual.replace(TONE_LETTERS, ""),
        ) {
            phoneme_match_count += 1;
        }
        if has_variant(&expected, &actual) {
            full_match_count += 1;
        } else if dataset.split == Split::Development {
            println!("  {}: {actual}, expected {expected}", row.lo);
        }
    }
    for (label, count) in [
        ("every phoneme", phoneme_match_count),
        ("every phoneme and tone", full_match_count),
    ] {
        let percentage = 100.0 * f64::from(count) / rows.len() as f64;
        println!(
            "  words with {label} correct: {percentage:.1}% ({count} of {})",
            rows.len()
        );
    }
    Ok(())
}

fn has_variant(variants: &str, transcription: &str) -> bool {
    variants.split('|').any(|variant| variant == transcription)
}

/// Follows the reference's conventions: /ʷaː/ is written /uːə/, and a short vowel without a coda
/// ends in a glottal stop.
fn transcribe_syllable(syllable: &LaoSyllable) -> String {
    let default_coda = if syllable.vowel.is_long { "" } else { "ʔ" };
    [
        transcribe_consonant(syllable.onset.consonant),
        if syllable.onset.is_labialized {
            "ʷ"
        } else {
            ""
        },
        &transcribe_vowel(syllable.vowel),
        syllable.coda.map_or(default_coda, transcribe_coda),
        transcribe_tone(syllable.tone),
    ]
    .concat()
    .replace("ʷaː", "uːə")
}

fn transcribe_consonant(consonant: Consonant) -> &'static str {
    match consonant {
        Consonant::K => "k",
        Consonant::Kh => "kʰ",
        Consonant::Ng => "ŋ",
        Consonant::J => "tɕ",
        Consonant::S => "s",
        Consonant::Ny => "ɲ",
        Consonant::D => "d",
        Consonant::T => "t",
        Consonant::Th => "tʰ",
        Consonant::N => "n",
        Consonant::B => "b",
        Consonant::P => "p",
        Consonant::Ph => "pʰ",
        Consonant::F => "f",
        Consonant::M => "m",
        Consonant::Y => "j",
        Consonant::L => "l",
        Consonant::W => "ʋ",
        Consonant::H => "h",
        Consonant::GlottalStop => "ʔ",
    }
}

fn transcribe_vowel(vowel: Vowel) -> String {
    let (nucleus, offglide) = match vowel.quality {
        VowelQuality::I => ("i", ""),
        VowelQuality::Eu => ("ɯ", ""),
        VowelQuality::U => ("u", ""),
        VowelQuality::E => ("e", ""),
        VowelQuality::Oe => ("ɤ", ""),
        VowelQuality::O => ("o", ""),
        VowelQuality::Ae => ("ɛ", ""),
        VowelQuality::A => ("a", ""),
        VowelQuality::Aw => ("ɔ", ""),
        VowelQuality::Ia => ("i", "ə"),
        VowelQuality::Eua => ("ɯ", "ə"),
        VowelQuality::Ua => ("u", "ə"),
    };
    [nucleus, if vowel.is_long { "ː" } else { "" }, offglide].concat()
}

fn transcribe_coda(coda: Coda) -> &'static str {
    match coda {
        Coda::P => "p",
        Coda::T => "t",
        Coda::K => "k",
        Coda::M => "m",
        Coda::N => "n",
        Coda::Ng => "ŋ",
        Coda::Y => "j",
        Coda::W => "w",
    }
}

fn transcribe_tone(tone: LaoTone) -> &'static str {
    match tone {
        LaoTone::LowRising => "˩˧",
        LaoTone::HighRising => "˧˥",
        LaoTone::MidLevel => "˧",
        LaoTone::HighFalling => "˥˨",
        LaoTone::LowFalling => "˧˩",
    }
}
