//! Splits text into the most probable sequence of words. Neither language writes spaces between them.

mod candidates;
mod conversions;
mod lao_spelling;
mod names;
mod unknown_words;
mod verb_objects;
mod verbatim;

use std::ops::Range;

use super::tags::{Category, Feature, TagSet};
use super::vocabulary::{Headword, Vocabulary};
use crate::content::{PartOfSpeech, SemanticClass};
use candidates::{Candidate, find_candidates};

pub use conversions::convert_chinese_measures;
pub use lao_spelling::fold_spelling;
pub use names::merge_name_syllables;
pub use unknown_words::{load_chinese_word_list, merge_unknown_chinese_words};
pub use verb_objects::regroup_verb_objects;

/// Includes the years of the Buddhist era, which is 543 years ahead.
const YEARS: Range<u32> = 1001..2700;

#[derive(Clone)]
pub enum WordKind<'a> {
    Known(&'a Headword),
    /// Holds the number as the other language writes it.
    Number(String),
    /// Holds a number and its unit as the other language writes them.
    Measure(String),
    ClockTime,
    Foreign,
    Symbol,
    Unknown,
    /// Punctuation, a line break or an emoji, which ends a clause.
    Separator,
}

#[derive(Clone)]
pub struct Word<'a> {
    pub text: &'a str,
    /// Byte offset of `text` in the segmented text.
    pub offset: usize,
    pub kind: WordKind<'a>,
    pub follows_space: bool,
}

impl<'a> Word<'a> {
    /// The lexicon's spelling of the word.
    pub fn lemma(&self) -> &'a str {
        match self.kind {
            WordKind::Known(headword) => &headword.text,
            _ => self.text,
        }
    }

    pub fn tags(&self) -> TagSet {
        match &self.kind {
            WordKind::Known(headword) if self.is_one_character() => {
                headword.senses[0].tags | Feature::Short
            }
            WordKind::Known(headword) => headword.senses[0].tags,
            WordKind::Number(translation) => create_number_tags(self.text, translation),
            WordKind::ClockTime => {
                TagSet::from(PartOfSpeech::Time) | Feature::Clock | Feature::Digits
            }
            WordKind::Measure(_) => TagSet::from(Category::Quantity) | SemanticClass::Unit,
            WordKind::Foreign => Category::Foreign.into(),
            WordKind::Symbol | WordKind::Separator => Category::Symbol.into(),
            WordKind::Unknown => Category::Unknown.into(),
        }
    }

    fn is_one_character(&self) -> bool {
        self.text.chars().count() == 1
    }

    pub fn is_unknown(&self) -> bool {
        matches!(self.kind, WordKind::Unknown)
    }

    pub fn is_separator(&self) -> bool {
        matches!(self.kind, WordKind::Separator)
    }

    pub fn end_offset(&self) -> usize {
        self.offset + self.text.len()
    }
}

fn create_number_tags(text: &str, translation: &str) -> TagSet {
    let mut tags = TagSet::from(PartOfSpeech::Numeral);
    if text.is_ascii() {
        tags.assign(Feature::Digits);
    }
    if translation
        .parse()
        .is_ok_and(|value| YEARS.contains(&value))
    {
        tags.assign(Feature::Year);
    }
    tags
}

/// The cheapest segmentation of a prefix of the text.
#[derive(Clone)]
struct Path<'a> {
    cost: f32,
    last_word: Option<Word<'a>>,
}

/// Segments normalised `text` with the Viterbi algorithm.
pub fn segment_text<'a>(vocabulary: &'a Vocabulary, text: &'a str) -> Vec<Word<'a>> {
    let mut paths: Vec<Option<Path>> = vec![None; text.len() + 1];
    paths[0] = Some(Path {
        cost: 0.0,
        last_word: None,
    });
    for (offset, character) in text.char_indices() {
        let Some(path) = paths[offset].clone() else {
            continue;
        };
        if character == ' ' {
            relax_path(&mut paths[offset + 1], path);
            continue;
        }
        for Candidate {
            text: word_text,
            kind,
            cost,
        } in find_candidates(vocabulary, &text[offset..], path.last_word.as_ref())
        {
            let word = Word {
                text: word_text,
                offset,
                kind,
                follows_space: text[..offset].ends_with(' '),
            };
            relax_path(
                &mut paths[word.end_offset()],
                Path {
                    cost: path.cost + cost,
                    last_word: Some(word),
                },
            );
        }
    }
    collect_words(paths, text)
}

/// Replaces `current` when `alternative` has a lower cost.
fn relax_path<'a>(current: &mut Option<Path<'a>>, alternative: Path<'a>) {
    if current
        .as_ref()
        .is_none_or(|path| alternative.cost < path.cost)
    {
        *current = Some(alternative);
    }
}

/// Follows the cheapest path back from the end of `text`, and joins adjacent unknown words.
fn collect_words<'a>(mut paths: Vec<Option<Path<'a>>>, text: &'a str) -> Vec<Word<'a>> {
    let mut words: Vec<Word> = Vec::new();
    let mut end = text.len();
    while let Some(mut word) = paths[end].take().and_then(|path| path.last_word) {
        end = word.offset;
        if word.is_unknown()
            && let Some(next) = words.pop_if(|next| next.is_unknown() && !next.follows_space)
        {
            word.text = &text[word.offset..next.end_offset()];
        }
        words.push(word);
    }
    words.reverse();
    words
}

#[cfg(test)]
mod tests;
