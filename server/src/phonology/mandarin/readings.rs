//! Chooses each character's reading. The pinyin crate knows one default per character;
//! content/pinyin.tsv overrides it for words with a polyphone or a neutral tone.

use std::sync::LazyLock;

use pinyin::ToPinyin;
use rustc_hash::FxHashMap;

use super::syllable::PinyinSyllable;

const READING_TABLE: &str = include_str!("../../../content/pinyin.tsv");
const MAX_ENTRY_LENGTH: usize = 5;

static READINGS: LazyLock<FxHashMap<Vec<char>, Vec<PinyinSyllable>>> =
    LazyLock::new(|| parse_reading_table().collect());

/// A sentence as characters, with its word boundaries.
pub struct Sentence {
    pub characters: Vec<char>,
    /// One flag per index up to and including `characters.len()`.
    pub is_word_boundary: Vec<bool>,
}

impl Sentence {
    pub fn from_words(words: &[impl AsRef<str>]) -> Self {
        let (characters, mut is_word_boundary): (Vec<_>, Vec<_>) = words
            .iter()
            .flat_map(|word| word.as_ref().char_indices())
            .map(|(byte_offset, character)| (character, byte_offset == 0))
            .unzip();
        is_word_boundary.push(true);
        Self {
            characters,
            is_word_boundary,
        }
    }

    /// Whether the range lies inside one word or consists of whole words.
    fn is_aligned_with_words(&self, start: usize, end: usize) -> bool {
        let is_inside_word = !self.is_word_boundary[start + 1..end].contains(&true);
        is_inside_word || (self.is_word_boundary[start] && self.is_word_boundary[end])
    }
}

/// Returns one reading per character, `None` where the character is not Chinese.
pub fn look_up_readings(sentence: &Sentence) -> Vec<Option<PinyinSyllable>> {
    let mut readings = Vec::with_capacity(sentence.characters.len());
    while readings.len() < sentence.characters.len() {
        let index = readings.len();
        match find_longest_entry(sentence, index) {
            Some(syllables) => readings.extend(syllables.iter().copied().map(Some)),
            None => readings.push(get_default_reading(sentence, index)),
        }
    }
    readings
}

fn find_longest_entry(sentence: &Sentence, start: usize) -> Option<&'static Vec<PinyinSyllable>> {
    let max_end = sentence.characters.len().min(start + MAX_ENTRY_LENGTH);
    (start + 1..=max_end)
        .rev()
        .filter(|&end| sentence.is_aligned_with_words(start, end))
        .find_map(|end| READINGS.get(&sentence.characters[start..end]))
}

fn get_default_reading(sentence: &Sentence, index: usize) -> Option<PinyinSyllable> {
    let character = sentence.characters[index];
    let is_suffix = index > 0 && sentence.is_word_boundary[index + 1];
    if character == '儿' && is_suffix {
        return Some(PinyinSyllable::RHOTIC_SUFFIX);
    }
    Some(PinyinSyllable::from_numbered(
        character.to_pinyin()?.with_tone_num_end(),
    ))
}

fn parse_reading_table() -> impl Iterator<Item = (Vec<char>, Vec<PinyinSyllable>)> {
    READING_TABLE.lines().skip(1).filter_map(|line| {
        let mut fields = line.split_whitespace();
        let word = fields.next()?.chars().collect();
        Some((word, fields.map(PinyinSyllable::from_numbered).collect()))
    })
}

#[cfg(test)]
mod tests {
    use itertools::Itertools;
    use pinyin::ToPinyinMulti;

    use super::*;

    #[test]
    fn every_table_entry_has_one_syllable_per_character() {
        for (word, syllables) in parse_reading_table() {
            assert_eq!(word.len(), syllables.len(), "{word:?}");
            assert!(word.len() <= MAX_ENTRY_LENGTH, "{word:?}");
        }
    }

    #[test]
    fn every_table_syllable_is_a_known_reading_of_its_character() {
        for (word, syllables) in parse_reading_table() {
            for (character, syllable) in word.iter().zip(syllables) {
                let is_known = character
                    .to_pinyin_multi()
                    .into_iter()
                    .flatten()
                    .any(|reading| reading.plain() == syllable.letters);
                assert!(
                    is_known || syllable == PinyinSyllable::RHOTIC_SUFFIX,
                    "{word:?}: {syllable}"
                );
            }
        }
    }

    #[test]
    fn the_table_has_no_duplicate_words() {
        let duplicates = parse_reading_table()
            .map(|(word, _)| word)
            .duplicates()
            .collect_vec();
        assert!(duplicates.is_empty(), "{duplicates:?}");
    }
}
