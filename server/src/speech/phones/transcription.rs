//! Spells Lao and Mandarin syllables in the nearest English phones (ARPAbet).
//!
//! English /b d g/ are voiceless at the start of a word, so they stand for unaspirated /p t k/.

use itertools::Itertools;

use super::definition::Position;
use crate::phonology::{
    Coda, Consonant, LaoSyllable, PinyinSyllable, VowelQuality, parse_lao_syllables,
    transcribe_chinese_words,
};

/// The model's phone for any unintelligible speech. It stands for each Latin letter.
const UNKNOWN_PHONE: &str = "+SPN+";

/// Two-letter initials precede the one-letter initials that they start with.
const PINYIN_INITIALS: [(&str, &str); 23] = [
    ("zh", "JH"),
    ("ch", "CH"),
    ("sh", "SH"),
    ("b", "B"),
    ("p", "P"),
    ("m", "M"),
    ("f", "F"),
    ("d", "D"),
    ("t", "T"),
    ("n", "N"),
    ("l", "L"),
    ("g", "G"),
    ("k", "K"),
    ("h", "HH"),
    ("j", "JH"),
    ("q", "CH"),
    ("x", "SH"),
    ("r", "R"),
    ("z", "D Z"),
    ("c", "T S"),
    ("s", "S"),
    ("y", "Y"),
    ("w", "W"),
];

pub struct Phone {
    pub name: &'static str,
    /// Each syllable counts as a word of the English model.
    pub position: Position,
    pub word_index: usize,
}

pub fn transcribe_words(words: &[String]) -> Vec<Phone> {
    let mut phones = Vec::new();
    for (word_index, (word, readings)) in words
        .iter()
        .zip(transcribe_chinese_words(words))
        .enumerate()
    {
        let lao = parse_lao_syllables(word).into_iter().map(transcribe_lao);
        let characters = word
            .chars()
            .zip(readings)
            .map(|(character, reading)| match reading {
                Some(syllable) => transcribe_pinyin(syllable),
                None if character.is_ascii_alphabetic() => vec![UNKNOWN_PHONE],
                None => Vec::new(),
            });
        for names in lao.chain(characters) {
            phones.extend(names.iter().enumerate().map(|(index, &name)| Phone {
                name,
                position: get_position(index, names.len()),
                word_index,
            }));
        }
    }
    phones
}

fn get_position(index: usize, phone_count: usize) -> Position {
    match (index == 0, index + 1 == phone_count) {
        (true, true) => Position::Single,
        (true, false) => Position::Initial,
        (false, true) => Position::Final,
        (false, false) => Position::Internal,
    }
}

fn split_phones(parts: &[&'static str]) -> Vec<&'static str> {
    parts
        .iter()
        .flat_map(|part| part.split_whitespace())
        .dedup()
        .collect()
}

fn transcribe_lao(syllable: LaoSyllable) -> Vec<&'static str> {
    let glide = if syllable.onset.is_labialized {
        "W"
    } else {
        ""
    };
    let (vowel, coda) = match (syllable.vowel.quality, syllable.coda) {
        (VowelQuality::A, Some(Coda::Y)) => ("AY", ""),
        (VowelQuality::A, Some(Coda::W)) => ("AW", ""),
        (VowelQuality::Aw | VowelQuality::O, Some(Coda::Y)) => ("OY", ""),
        (VowelQuality::Ae, Some(Coda::W)) => ("AE", "OW"),
        (quality, coda) => (
            transcribe_lao_vowel(quality),
            coda.map_or("", transcribe_lao_coda),
        ),
    };
    split_phones(&[
        transcribe_lao_onset(syllable.onset.consonant),
        glide,
        vowel,
        coda,
    ])
}

fn transcribe_lao_onset(consonant: Consonant) -> &'static str {
    match consonant {
        Consonant::B | Consonant::P => "B",
        Consonant::D | Consonant::T => "D",
        Consonant::K => "G",
        Consonant::Ph => "P",
        Consonant::Th => "T",
        Consonant::Kh => "K",
        Consonant::J => "JH",
        Consonant::F => "F",
        Consonant::S => "S",
        Consonant::H => "HH",
        Consonant::M => "M",
        // English has no syllable that starts with /ŋ/.
        Consonant::N | Consonant::Ng => "N",
        Consonant::Ny | Consonant::Y => "Y",
        Consonant::L => "L",
        Consonant::W => "W",
        Consonant::GlottalStop => "",
    }
}

fn transcribe_lao_vowel(quality: VowelQuality) -> &'static str {
    match quality {
        VowelQuality::I => "IY",
        VowelQuality::Eu | VowelQuality::U => "UW",
        VowelQuality::E => "EY",
        VowelQuality::Oe => "UH",
        VowelQuality::O => "OW",
        VowelQuality::Ae => "AE",
        VowelQuality::A => "AA",
        VowelQuality::Aw => "AO",
        VowelQuality::Ia => "IY AH",
        VowelQuality::Eua | VowelQuality::Ua => "UW AH",
    }
}

fn transcribe_lao_coda(coda: Coda) -> &'static str {
    match coda {
        Coda::P => "B",
        Coda::T => "D",
        Coda::K => "G",
        Coda::M => "M",
        Coda::N => "N",
        Coda::Ng => "NG",
        Coda::Y => "IY",
        Coda::W => "UW",
    }
}

fn transcribe_pinyin(PinyinSyllable { letters, .. }: PinyinSyllable) -> Vec<&'static str> {
    let (initial, onset) = PINYIN_INITIALS
        .into_iter()
        .find(|(initial, _)| letters.starts_with(initial))
        .unwrap_or_default();
    let rime = match (initial, &letters[initial.len()..]) {
        ("z" | "c" | "s", "i") => "AH",
        ("zh" | "ch" | "sh" | "r", "i") => "IH",
        ("j" | "q" | "x" | "y", rime) if rime.starts_with('u') => {
            transcribe_pinyin_final(&rime.replacen('u', "ü", 1))
        }
        ("y", rime @ ("e" | "an")) => transcribe_pinyin_final(&format!("i{rime}")),
        (_, rime) => transcribe_pinyin_final(rime),
    };
    split_phones(&[onset, rime])
}

fn transcribe_pinyin_final(letters: &str) -> &'static str {
    match letters {
        "a" => "AA",
        "o" | "uo" => "W AO",
        "e" => "AH",
        "ai" => "AY",
        "ei" => "EY",
        "ao" => "AW",
        "ou" => "OW",
        "an" => "AE N",
        "en" => "AH N",
        "ang" => "AA NG",
        "eng" => "AH NG",
        "ong" => "OW NG",
        "er" => "AA R",
        "i" => "IY",
        "ia" => "Y AA",
        "ie" => "Y EH",
        "iao" => "Y AW",
        "iu" => "Y OW",
        "ian" => "Y EH N",
        "in" => "IY N",
        "iang" => "Y AA NG",
        "ing" => "IY NG",
        "iong" => "Y OW NG",
        "u" => "UW",
        "ua" => "W AA",
        "uai" => "W AY",
        "ui" => "W EY",
        "uan" => "W AA N",
        "un" => "W AH N",
        "uang" => "W AA NG",
        "ü" => "Y UW",
        "üe" => "Y UW EH",
        "üan" => "Y UW EH N",
        "ün" => "Y UW N",
        // The suffix 儿 and interjections such as 嗯 have no vowel.
        _ => "",
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn transcribe_text(word: &str) -> String {
        transcribe_words(&[word.to_owned()])
            .iter()
            .map(|phone| phone.name)
            .join(" ")
    }

    #[test]
    fn aspiration_separates_lao_stops() {
        assert_eq!(
            [transcribe_text("ປາ"), transcribe_text("ພາ")],
            ["B AA", "P AA"]
        );
    }

    #[test]
    fn a_lao_vowel_and_glide_become_a_diphthong() {
        assert_eq!(transcribe_text("ຄວາຍ"), "K W AY");
    }

    #[test]
    fn pinyin_u_is_fronted_after_a_palatal() {
        assert_eq!(
            [transcribe_text("去"), transcribe_text("出")],
            ["CH Y UW", "CH UW"]
        );
    }

    #[test]
    fn a_pinyin_glide_is_not_doubled() {
        assert_eq!(
            [transcribe_text("盐"), transcribe_text("我")],
            ["Y EH N", "W AO"]
        );
    }

    #[test]
    fn latin_letters_match_any_speech() {
        assert_eq!(transcribe_text("X光"), "+SPN+ G W AA NG");
    }

    #[test]
    fn each_phone_has_the_index_of_its_word() {
        let phones = transcribe_words(&["你".to_owned(), "好".to_owned()]);

        assert_eq!(
            phones.iter().map(|phone| phone.word_index).collect_vec(),
            [0, 0, 1, 1]
        );
    }
}
