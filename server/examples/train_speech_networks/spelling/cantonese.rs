//! Jyutping, the romanisation of Cantonese.

use champa_server::phonology::{Coda, Vowel, VowelQuality};
use champa_server::speech::phones::Phone::{self, *};

use super::{ForeignSyllable, get_value, strip_prefix};

/// A spelling precedes its own prefixes.
const ONSETS: [(&str, &[Phone]); 20] = [
    ("ng", &[Ng]),
    ("gw", &[K, W]),
    ("kw", &[Kh, W]),
    ("b", &[P]),
    ("p", &[Ph]),
    ("m", &[M]),
    ("f", &[F]),
    ("d", &[T]),
    ("t", &[Th]),
    ("n", &[N]),
    ("l", &[L]),
    ("g", &[K]),
    ("k", &[Kh]),
    ("h", &[H]),
    ("w", &[W]),
    ("z", &[Ts]),
    ("c", &[Tsh]),
    ("s", &[S]),
    ("j", &[Y]),
    ("", &[]),
];
const CODAS: [(&str, Option<Coda>); 9] = [
    ("", None),
    ("p", Some(Coda::P)),
    ("t", Some(Coda::T)),
    ("k", Some(Coda::K)),
    ("m", Some(Coda::M)),
    ("n", Some(Coda::N)),
    ("ng", Some(Coda::Ng)),
    ("i", Some(Coda::Y)),
    ("u", Some(Coda::W)),
];
const VOWELS: [&str; 8] = ["aa", "oe", "eo", "a", "e", "i", "o", "u"];

/// Returns `None` for a syllable with no vowel, or with /y/, which Lao lacks.
pub fn parse_jyutping(syllable: &str) -> Option<ForeignSyllable> {
    let (onset, rime) = strip_prefix(syllable.trim_end_matches(char::is_numeric), &ONSETS)?;
    let vowel = VOWELS.into_iter().find(|vowel| rime.starts_with(vowel))?;
    let coda = &rime[vowel.len()..];
    let (quality, is_long) = match (vowel, coda) {
        ("i", "ng" | "k") | ("e", "i") => (VowelQuality::E, false),
        ("u", "ng" | "k") | ("o", "u") => (VowelQuality::O, false),
        ("aa" | "a", _) => (VowelQuality::A, vowel == "aa"),
        ("oe" | "eo", _) => (VowelQuality::Oe, vowel == "oe"),
        ("e", _) => (VowelQuality::Ae, true),
        ("i", _) => (VowelQuality::I, true),
        ("o", _) => (VowelQuality::Aw, true),
        _ => (VowelQuality::U, true),
    };
    Some(ForeignSyllable {
        onset: onset.to_vec(),
        vowel: Vowel { quality, is_long },
        coda: get_value(coda, &CODAS)?,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_a_labialized_onset_and_a_final_stop() {
        assert_eq!(
            parse_jyutping("gwok3").unwrap().list_phones(),
            [K, W, Aw, FinalK]
        );
    }

    #[test]
    fn i_is_lowered_before_a_velar() {
        assert_eq!(parse_jyutping("sing1").unwrap().list_phones(), [S, E, Ng]);
    }

    #[test]
    fn a_vowel_that_lao_lacks_is_unknown() {
        assert_eq!(parse_jyutping("syut3"), None);
    }
}
