//! Turns text into the syllables and pauses to be spoken. Nothing else of the text is kept, so
//! no later stage can interpret it.

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

use super::mandarin::apply_third_tone_sandhi;
use super::symbols::spell_out_symbols;
use crate::language::Language;
use crate::phonology::{
    LaoSyllable, PinyinSyllable, is_lao_letter, parse_lao_syllables, transcribe_chinese_words,
};
use crate::text::normalize_text;
use crate::text::numbers::spell_out_numbers;
use crate::text::script::is_han;
use crate::translation::Translator;

/// espeak-ng splits a longer word and pauses inside it.
const MAX_LATIN_WORD_LENGTH: usize = 24;

/// Each script is read in its own language, so a Chinese name in a Lao sentence is heard too.
#[derive(Clone, Debug, PartialEq)]
pub struct Utterance {
    pub(super) segments: Vec<Segment>,
}

#[derive(Clone, Debug, PartialEq)]
pub(super) enum Segment {
    Lao(Vec<LaoSyllable>),
    Mandarin(Vec<PinyinSyllable>),
    /// ASCII letters only.
    LatinWord(String),
    Pause(Pause),
}

/// Ordered by length.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub(super) enum Pause {
    Space,
    Clause,
    Sentence,
}

#[derive(Clone, Copy, PartialEq)]
enum CharacterClass {
    Lao,
    Han,
    Latin,
    Separator(Pause),
}

impl Utterance {
    /// Numbers are read in `language`. `translator` finds the Chinese word boundaries, on which
    /// readings and tone sandhi depend.
    pub fn new(translator: &Translator, language: Language, text: &str) -> Self {
        let text = spell_out_symbols(&normalize_text(text), language);
        let text = spell_out_numbers(&remove_unspoken_spaces(&text), language);
        let mut segments = Vec::new();
        let runs = text
            .chars()
            .filter_map(classify_character)
            .chunk_by(|&(class, _)| class);
        for (class, characters) in &runs {
            let run: String = characters.map(|(_, character)| character).collect();
            match class {
                CharacterClass::Lao => segments.push(Segment::Lao(parse_lao_syllables(&run))),
                CharacterClass::Han => segments.push(transcribe_chinese(translator, &run)),
                CharacterClass::Latin => segments.extend(split_latin_word(&run)),
                CharacterClass::Separator(pause) => segments.push(Segment::Pause(pause)),
            }
        }
        Self {
            segments: merge_pauses(segments),
        }
    }

    /// One phrase, with no pause.
    pub fn from_lao_syllables(syllables: Vec<LaoSyllable>) -> Self {
        Self {
            segments: merge_pauses(vec![Segment::Lao(syllables)]),
        }
    }

    /// Whether the text had nothing to pronounce.
    pub fn is_empty(&self) -> bool {
        self.segments.is_empty()
    }

    /// A pause counts as one syllable, and a Latin word as one for every two letters.
    pub fn count_syllables(&self) -> usize {
        let counts = self.segments.iter().map(|segment| match segment {
            Segment::Lao(syllables) => syllables.len(),
            Segment::Mandarin(syllables) => syllables.len(),
            Segment::LatinWord(word) => word.len().div_ceil(2),
            Segment::Pause(_) => 1,
        });
        counts.sum()
    }
}

impl Segment {
    fn is_empty(&self) -> bool {
        match self {
            Self::Lao(syllables) => syllables.is_empty(),
            Self::Mandarin(syllables) => syllables.is_empty(),
            Self::LatinWord(_) | Self::Pause(_) => false,
        }
    }
}

/// A space is a phrase break in Lao, except between a word and a number, and before ໆ.
fn remove_unspoken_spaces(text: &str) -> String {
    let is_letter = |character| is_lao_letter(character) || is_han(character);
    let mut output = String::new();
    for word in text.split(' ') {
        let is_joined = word.starts_with('ໆ')
            || (output.ends_with(is_letter) && word.starts_with(char::is_numeric))
            || (output.ends_with(char::is_numeric) && word.starts_with(is_letter));
        if !is_joined {
            output.push(' ');
        }
        output.push_str(word);
    }
    output
}

/// Returns `None` for a character that is not spoken, such as an emoji or a quotation mark.
/// A Latin letter loses its diacritics.
fn classify_character(character: char) -> Option<(CharacterClass, char)> {
    let class = match character {
        '.' | '!' | '?' | '。' | '…' | '\n' => CharacterClass::Separator(Pause::Sentence),
        ',' | ';' | ':' | '、' | '(' | ')' | '—' => CharacterClass::Separator(Pause::Clause),
        ' ' | '\t' | '/' | '-' => CharacterClass::Separator(Pause::Space),
        _ if is_lao_letter(character) => CharacterClass::Lao,
        _ if is_han(character) => CharacterClass::Han,
        _ => {
            let base_letter = character.nfd().find(char::is_ascii_alphabetic)?;
            return Some((CharacterClass::Latin, base_letter));
        }
    };
    Some((class, character))
}

fn transcribe_chinese(translator: &Translator, text: &str) -> Segment {
    let words = transcribe_chinese_words(&translator.segment_words(Language::Zh, text))
        .into_iter()
        .map(|readings| readings.into_iter().flatten().collect())
        .collect();
    Segment::Mandarin(apply_third_tone_sandhi(words))
}

fn split_latin_word(word: &str) -> impl Iterator<Item = Segment> {
    word.as_bytes()
        .chunks(MAX_LATIN_WORD_LENGTH)
        .map(|letters| Segment::LatinWord(String::from_utf8_lossy(letters).into_owned()))
}

/// Keeps the longest of adjacent pauses, and none at either end.
fn merge_pauses(segments: Vec<Segment>) -> Vec<Segment> {
    let mut segments = segments
        .into_iter()
        .filter(|segment| !segment.is_empty())
        .skip_while(|segment| matches!(segment, Segment::Pause(_)))
        .coalesce(|segment, next| match (segment, next) {
            (Segment::Pause(pause), Segment::Pause(next)) => Ok(Segment::Pause(pause.max(next))),
            pair => Err(pair),
        })
        .collect_vec();
    segments.pop_if(|segment| matches!(segment, Segment::Pause(_)));
    segments
}
