//! The tone changes of 一 and 不, which pinyin for learners writes out.

use super::readings::Sentence;
use super::syllable::{MandarinTone, PinyinSyllable};

const DIGITS: &str = "零〇一二三四五六七八九十";
/// After these characters 一 is an ordinal.
const ORDINAL_PREFIXES: &str = "第初";
/// Before these characters 一 is an ordinal.
const ORDINAL_SUFFIXES: &str = "月号楼";

pub fn apply_yi_bu_sandhi(sentence: &Sentence, readings: &mut [Option<PinyinSyllable>]) {
    for index in 0..readings.len() {
        let [Some(syllable), Some(next_syllable), ..] = &mut readings[index..] else {
            continue;
        };
        let is_variable = match (sentence.characters[index], syllable.tone) {
            ('不', MandarinTone::Fourth) => true,
            ('一', MandarinTone::First) => !keeps_first_tone(sentence, index),
            _ => false,
        };
        if is_variable {
            syllable.tone = match next_syllable.tone {
                MandarinTone::Fourth => MandarinTone::Second,
                _ => MandarinTone::Fourth,
            };
        }
    }
}

/// Whether the 一 at `index`, which is not the last character, is a digit, an ordinal or the end
/// of a longer word.
fn keeps_first_tone(sentence: &Sentence, index: usize) -> bool {
    let next_character = sentence.characters[index + 1];
    let ends_longer_word =
        !sentence.is_word_boundary[index] && sentence.is_word_boundary[index + 1];
    ends_longer_word
        || DIGITS.contains(next_character)
        || ORDINAL_SUFFIXES.contains(next_character)
        || sentence.characters[..index]
            .last()
            .is_some_and(|&previous| {
                DIGITS.contains(previous) || ORDINAL_PREFIXES.contains(previous)
            })
}
