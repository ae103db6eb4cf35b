//! Vietnamese spelling, which has one syllable in each word.

use champa_server::phonology::{Coda, Vowel, VowelQuality};
use champa_server::speech::phones::Phone::{self, *};
use unicode_normalization::UnicodeNormalization;

use super::{ForeignSyllable, get_value, strip_prefix};

const TONE_MARKS: [char; 5] = ['\u{300}', '\u{301}', '\u{303}', '\u{309}', '\u{323}'];
/// A spelling precedes its own prefixes.
const ONSETS: [(&str, &[Phone]); 28] = [
    ("ngh", &[Ng]),
    ("ng", &[Ng]),
    ("nh", &[Ny]),
    ("ch", &[J]),
    ("tr", &[J]),
    ("th", &[Th]),
    ("kh", &[Kh]),
    ("ph", &[F]),
    ("gh", &[G]),
    ("gi", &[Z]),
    ("qu", &[K, W]),
    ("b", &[B]),
    ("c", &[K]),
    ("k", &[K]),
    ("d", &[Z]),
    ("đ", &[D]),
    ("g", &[G]),
    ("h", &[H]),
    ("l", &[L]),
    ("m", &[M]),
    ("n", &[N]),
    ("p", &[P]),
    ("r", &[Z]),
    ("s", &[S]),
    ("x", &[S]),
    ("t", &[T]),
    ("v", &[V]),
    ("", &[]),
];
const SOUTHERN_ONSETS: [(&str, &[Phone]); 3] = [("gi", &[Y]), ("d", &[Y]), ("r", &[R])];
/// Their first letter is the glide /w/.
const LABIALIZED_VOWELS: [&str; 7] = ["oa", "oă", "oe", "uy", "uê", "uâ", "uơ"];
const VOWELS: [(&str, VowelQuality); 20] = [
    ("iê", VowelQuality::Ia),
    ("yê", VowelQuality::Ia),
    ("ia", VowelQuality::Ia),
    ("ya", VowelQuality::Ia),
    ("ươ", VowelQuality::Eua),
    ("ưa", VowelQuality::Eua),
    ("uô", VowelQuality::Ua),
    ("ua", VowelQuality::Ua),
    ("a", VowelQuality::A),
    ("ă", VowelQuality::A),
    ("â", VowelQuality::Oe),
    ("ơ", VowelQuality::Oe),
    ("e", VowelQuality::Ae),
    ("ê", VowelQuality::E),
    ("i", VowelQuality::I),
    ("y", VowelQuality::I),
    ("o", VowelQuality::Aw),
    ("ô", VowelQuality::O),
    ("u", VowelQuality::U),
    ("ư", VowelQuality::Eu),
];
const CODAS: [(&str, Option<Coda>); 13] = [
    ("", None),
    ("p", Some(Coda::P)),
    ("t", Some(Coda::T)),
    ("c", Some(Coda::K)),
    ("ch", Some(Coda::K)),
    ("m", Some(Coda::M)),
    ("n", Some(Coda::N)),
    ("ng", Some(Coda::Ng)),
    ("nh", Some(Coda::Ng)),
    ("i", Some(Coda::Y)),
    ("y", Some(Coda::Y)),
    ("o", Some(Coda::W)),
    ("u", Some(Coda::W)),
];
const SOUTHERN_CODAS: [(&str, Option<Coda>); 2] = [("t", Some(Coda::K)), ("n", Some(Coda::Ng))];

#[derive(Clone, Copy, PartialEq)]
pub enum VietnameseDialect {
    Northern,
    Southern,
}

/// `None` stands for a word that is not spelled as Vietnamese.
pub fn parse_vietnamese(text: &str, dialect: VietnameseDialect) -> Vec<Option<ForeignSyllable>> {
    let lowercase = text.to_lowercase();
    let letters = lowercase.nfd().filter(|mark| !TONE_MARKS.contains(mark));
    String::from_iter(letters.nfc())
        .split(|letter: char| !letter.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(|word| parse_word(word, dialect == VietnameseDialect::Southern))
        .collect()
}

fn parse_word(word: &str, is_southern: bool) -> Option<ForeignSyllable> {
    let (onset, mut rime) = strip_prefix(word, &SOUTHERN_ONSETS)
        .filter(|_| is_southern)
        .or(strip_prefix(word, &ONSETS))?;
    let mut onset = onset.to_vec();
    // The i of gi can also be the vowel.
    if word.starts_with("gi") && strip_prefix(rime, &VOWELS).is_none() {
        rime = &word[1..];
    }
    if LABIALIZED_VOWELS.iter().any(|key| rime.starts_with(key)) {
        onset.push(W);
        rime = &rime[1..];
    }
    let (quality, coda) = strip_prefix(rime, &VOWELS)?;
    let is_short = matches!(
        (rime.strip_suffix(coda)?, coda),
        ("ă" | "â", _) | ("a", "y" | "u") | (_, "nh" | "ch") | ("u" | "ô" | "o" | "ư", "ng" | "c")
    );
    let is_fronted = matches!(rime, "anh" | "ach");
    Some(ForeignSyllable {
        onset,
        vowel: Vowel {
            quality: if is_fronted {
                VowelQuality::Ae
            } else {
                quality
            },
            is_long: !is_short,
        },
        coda: get_value(coda, &SOUTHERN_CODAS)
            .filter(|_| is_southern)
            .or(get_value(coda, &CODAS))?,
    })
}

#[cfg(test)]
mod tests {
    use super::VietnameseDialect::{Northern, Southern};
    use super::*;

    fn transcribe_word(word: &str, dialect: VietnameseDialect) -> Vec<Phone> {
        let syllable = parse_vietnamese(word, dialect).remove(0);
        syllable.unwrap().list_phones()
    }

    #[test]
    fn ignores_case_and_tone() {
        assert_eq!(transcribe_word("Người", Northern), [Ng, Eu, A, FinalY]);
    }

    #[test]
    fn reads_o_before_a_as_a_glide() {
        assert_eq!(transcribe_word("hoạt", Northern), [H, W, A, FinalT]);
    }

    #[test]
    fn the_i_of_gi_is_the_vowel_when_no_other_follows() {
        assert_eq!(transcribe_word("gì", Northern), [Z, I]);
    }

    #[test]
    fn the_south_has_its_own_onsets_and_codas() {
        assert_eq!(transcribe_word("dân", Southern), [Y, Oe, Ng]);
    }

    #[test]
    fn a_foreign_name_is_unknown() {
        assert_eq!(parse_vietnamese("Paris", Northern), [None]);
    }
}
