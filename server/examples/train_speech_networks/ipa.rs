//! Converts espeak-ng's phonetic transcription to the nearest phones of the classifier.

use champa_server::speech::phones::Phone::{self, *};
use itertools::Itertools;

/// Between the phonemes of a word.
pub const SEPARATOR: char = '_';

/// What the same symbols mean in one language.
pub struct Accent {
    /// Applied to the transcription in order.
    pub replacements: &'static [(&'static str, &'static str)],
    /// Whether /p t k/ are aspirated at the start of a syllable and unreleased at its end.
    pub has_english_stops: bool,
}

/// Returns the phones of each word.
pub fn parse_ipa(transcription: &str, accent: &Accent) -> Vec<Vec<Phone>> {
    let transcription = accent
        .replacements
        .iter()
        .fold(transcription.to_owned(), |text, (from, to)| {
            text.replace(from, to)
        });
    let parse_word = |word: &str| {
        // A change of language is marked as "(en)".
        let phonemes = word
            .split(SEPARATOR)
            .filter(|phoneme| !phoneme.starts_with('('));
        let phones = phonemes.flat_map(parse_phoneme).collect_vec();
        (0..phones.len())
            .map(|index| select_allophone(&phones, index, accent))
            .collect()
    };
    transcription.split_whitespace().map(parse_word).collect()
}

fn parse_phoneme(phoneme: &str) -> Vec<Phone> {
    match phoneme.trim_matches(['ˈ', 'ˌ', 'ː']) {
        "tʃ" | "tʃʲ" => vec![Ch],
        "dʒ" | "tʲ" | "dʲ" => vec![J],
        "ts" => vec![Ts],
        "dz" => vec![Z],
        "nʲ" => vec![Ny],
        "ʎ" => vec![L, Y],
        "ɚ" => vec![Oe, R],
        "aɪ" => vec![A, FinalY],
        "aɪə" => vec![A, FinalY, Oe],
        "eɪ" => vec![E, FinalY],
        "ɔɪ" | "oɪ" => vec![Aw, FinalY],
        "aʊ" => vec![A, FinalW],
        "oʊ" | "əʊ" => vec![O, FinalW],
        symbols => symbols.chars().filter_map(parse_symbol).dedup().collect(),
    }
}

/// Returns `None` for a mark, such as of length or palatalisation.
fn parse_symbol(symbol: char) -> Option<Phone> {
    Some(match symbol {
        'p' => P,
        't' | 'ʔ' => T,
        'k' => K,
        'b' => B,
        'd' => D,
        'ɡ' | 'ɣ' => G,
        'f' | 'θ' => F,
        's' => S,
        'ʃ' | 'ɕ' => Sh,
        'h' | 'x' => H,
        'v' | 'ð' => V,
        'z' | 'ʒ' | 'ʑ' => Z,
        'm' => M,
        'n' => N,
        'ɲ' => Ny,
        // The tilde of a nasal vowel.
        'ŋ' | '\u{303}' => Ng,
        'l' | 'ɭ' => L,
        'r' | 'ɾ' => Rr,
        'ɹ' | 'ʁ' | 'ɜ' => R,
        'w' => W,
        'j' | 'ʝ' => Y,
        'i' => I,
        'ɪ' | 'ᵻ' => Ih,
        'y' => Ue,
        'ɯ' => Eu,
        'u' | 'ʊ' => U,
        'e' => E,
        'ə' | 'ʌ' | 'ɐ' | 'œ' | 'ø' => Oe,
        'o' | 'ɵ' => O,
        'ɛ' | 'æ' => Ae,
        'a' | 'ɑ' => A,
        'ɔ' | 'ɒ' => Aw,
        _ => return None,
    })
}

/// `phones` is a word.
fn select_allophone(phones: &[Phone], index: usize, accent: &Accent) -> Phone {
    let is_onset = phones
        .get(index + 1)
        .is_some_and(|next| next.is_vowel() || matches!(next, Y | W | R | L));
    let is_coda = !is_onset && index > 0;
    let has_final_stop = accent.has_english_stops && is_coda;
    let is_aspirated = accent.has_english_stops && is_onset && phones[..index].last() != Some(&S);
    match phones[index] {
        M if is_coda => FinalM,
        N if is_coda => FinalN,
        P if has_final_stop => FinalP,
        T if has_final_stop => FinalT,
        K if has_final_stop => FinalK,
        P if is_aspirated => Ph,
        T if is_aspirated => Th,
        K if is_aspirated => Kh,
        phone => phone,
    }
}
