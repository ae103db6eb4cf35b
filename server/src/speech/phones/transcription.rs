//! Spells Lao and Mandarin syllables in phones.

use itertools::Itertools;

use super::Phone::{self, *};
use crate::phonology::{
    Coda, Consonant, LaoSyllable, PinyinSyllable, VowelQuality, parse_lao_syllables,
    transcribe_chinese_words,
};

/// Two-letter initials precede the one-letter initials that they start with.
const PINYIN_INITIALS: [(&str, Phone); 23] = [
    ("zh", J),
    ("ch", Ch),
    ("sh", Sh),
    ("b", P),
    ("p", Ph),
    ("m", M),
    ("f", F),
    ("d", T),
    ("t", Th),
    ("n", N),
    ("l", L),
    ("g", K),
    ("k", Kh),
    ("h", H),
    ("j", J),
    ("q", Ch),
    ("x", Sh),
    ("r", Z),
    ("z", Ts),
    ("c", Tsh),
    ("s", S),
    ("y", Y),
    ("w", W),
];

pub struct Syllable {
    /// Empty when the pronunciation is unknown, as for Latin letters.
    pub phones: Vec<Phone>,
    pub word_index: usize,
    pub(super) lao: Option<LaoSyllable>,
}

pub fn transcribe_words(words: &[String]) -> Vec<Syllable> {
    let mut syllables = Vec::new();
    for (word_index, (word, readings)) in words
        .iter()
        .zip(transcribe_chinese_words(words))
        .enumerate()
    {
        let create_syllable = |phones, lao| Syllable {
            phones,
            word_index,
            lao,
        };
        for syllable in parse_lao_syllables(word) {
            syllables.push(create_syllable(transcribe_lao(&syllable), Some(syllable)));
        }
        for (character, reading) in word.chars().zip(readings) {
            if let Some(syllable) = reading {
                syllables.push(create_syllable(transcribe_pinyin(syllable), None));
            } else if character.is_ascii_alphabetic() {
                syllables.push(create_syllable(Vec::new(), None));
            }
        }
    }
    syllables
}

fn transcribe_lao(syllable: &LaoSyllable) -> Vec<Phone> {
    let mut phones = Vec::from_iter(transcribe_lao_onset(syllable.onset.consonant));
    phones.extend(syllable.onset.is_labialized.then_some(W));
    phones.extend(transcribe_lao_rime(syllable.vowel.quality, syllable.coda));
    phones
}

pub fn transcribe_lao_rime(quality: VowelQuality, coda: Option<Coda>) -> Vec<Phone> {
    let mut phones = transcribe_lao_vowel(quality).to_vec();
    phones.extend(coda.map(transcribe_lao_coda));
    phones
}

fn transcribe_lao_onset(consonant: Consonant) -> Option<Phone> {
    Some(match consonant {
        Consonant::P => P,
        Consonant::T => T,
        Consonant::K => K,
        Consonant::Ph => Ph,
        Consonant::Th => Th,
        Consonant::Kh => Kh,
        Consonant::B => B,
        Consonant::D => D,
        Consonant::J => J,
        Consonant::F => F,
        Consonant::S => S,
        Consonant::H => H,
        Consonant::M => M,
        Consonant::N => N,
        Consonant::Ny => Ny,
        Consonant::Ng => Ng,
        Consonant::L => L,
        Consonant::W => W,
        Consonant::Y => Y,
        Consonant::GlottalStop => return None,
    })
}

fn transcribe_lao_vowel(quality: VowelQuality) -> &'static [Phone] {
    match quality {
        VowelQuality::I => &[I],
        VowelQuality::Eu => &[Eu],
        VowelQuality::U => &[U],
        VowelQuality::E => &[E],
        VowelQuality::Oe => &[Oe],
        VowelQuality::O => &[O],
        VowelQuality::Ae => &[Ae],
        VowelQuality::A => &[A],
        VowelQuality::Aw => &[Aw],
        VowelQuality::Ia => &[I, A],
        VowelQuality::Eua => &[Eu, A],
        VowelQuality::Ua => &[U, A],
    }
}

fn transcribe_lao_coda(coda: Coda) -> Phone {
    match coda {
        Coda::P => FinalP,
        Coda::T => FinalT,
        Coda::K => FinalK,
        Coda::M => FinalM,
        Coda::N => FinalN,
        Coda::Ng => Ng,
        Coda::Y => FinalY,
        Coda::W => FinalW,
    }
}

fn transcribe_pinyin(PinyinSyllable { letters, .. }: PinyinSyllable) -> Vec<Phone> {
    let onset = PINYIN_INITIALS
        .into_iter()
        .find(|(initial, _)| letters.starts_with(initial));
    let initial = onset.map_or("", |(initial, _)| initial);
    let rime = match (initial, &letters[initial.len()..]) {
        // The suffix 儿.
        ("r", "") => return vec![R],
        ("z" | "c" | "s" | "zh" | "ch" | "sh" | "r", "i") => &[Eu],
        ("j" | "q" | "x" | "y", rime) if rime.starts_with('u') => {
            transcribe_pinyin_final(&rime.replacen('u', "ü", 1))
        }
        ("y", rime @ ("e" | "an")) => transcribe_pinyin_final(&format!("i{rime}")),
        (_, rime) => transcribe_pinyin_final(rime),
    };
    let phones = onset.iter().map(|(_, phone)| phone).chain(rime);
    phones.copied().dedup().collect()
}

fn transcribe_pinyin_final(letters: &str) -> &'static [Phone] {
    match letters {
        "a" => &[A],
        "o" | "uo" => &[W, Aw],
        "e" => &[Oe],
        "ai" => &[A, FinalY],
        "ei" => &[E, FinalY],
        "ao" => &[A, FinalW],
        "ou" => &[O, FinalW],
        "an" => &[A, FinalN],
        "en" => &[Oe, FinalN],
        "ang" => &[A, Ng],
        "eng" => &[Oe, Ng],
        "ong" => &[O, Ng],
        "er" => &[Oe, R],
        "i" => &[I],
        "ia" => &[Y, A],
        "ie" => &[Y, Ae],
        "iao" => &[Y, A, FinalW],
        "iu" => &[Y, O, FinalW],
        "ian" => &[Y, Ae, FinalN],
        "in" => &[I, FinalN],
        "iang" => &[Y, A, Ng],
        "ing" => &[I, Ng],
        "iong" => &[Y, O, Ng],
        "u" => &[U],
        "ua" => &[W, A],
        "uai" => &[W, A, FinalY],
        "ui" => &[W, E, FinalY],
        "uan" => &[W, A, FinalN],
        "un" => &[W, Oe, FinalN],
        "uang" => &[W, A, Ng],
        "ü" => &[Ue],
        "üe" => &[Ue, Ae],
        "üan" => &[Ue, Ae, FinalN],
        "ün" => &[Ue, FinalN],
        // Interjections such as 嗯 have no vowel.
        _ => &[],
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn transcribe_text(word: &str) -> Vec<Vec<Phone>> {
        let syllables = transcribe_words(&[word.to_owned()]).into_iter();
        syllables.map(|syllable| syllable.phones).collect()
    }

    #[test]
    fn aspiration_separates_lao_stops() {
        assert_eq!(transcribe_text("ປາພາ"), [[P, A], [Ph, A]]);
    }

    #[test]
    fn a_lao_glide_differs_before_and_after_its_vowel() {
        assert_eq!(transcribe_text("ຄວາຍ"), [[Kh, W, A, FinalY]]);
    }

    #[test]
    fn pinyin_u_is_fronted_after_a_palatal() {
        assert_eq!(transcribe_text("去出"), [[Ch, Ue], [Ch, U]]);
    }

    #[test]
    fn a_pinyin_glide_is_not_doubled() {
        assert_eq!(transcribe_text("盐我"), [vec![Y, Ae, FinalN], vec![W, Aw]]);
    }

    #[test]
    fn the_suffix_er_is_one_phone() {
        assert_eq!(transcribe_text("哪儿"), [vec![N, A], vec![R]]);
    }

    #[test]
    fn a_latin_letter_has_no_phones() {
        assert_eq!(transcribe_text("X光"), [vec![], vec![K, W, A, Ng]]);
    }

    #[test]
    fn each_syllable_has_the_index_of_its_word() {
        let syllables = transcribe_words(&["你好".to_owned(), "吗".to_owned()]);

        assert_eq!(
            syllables
                .iter()
                .map(|syllable| syllable.word_index)
                .collect_vec(),
            [0, 0, 1]
        );
    }
}
