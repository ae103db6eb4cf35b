//! A word of a segmented text.

use std::ops::Range;

use crate::content::{PartOfSpeech, SemanticClass};
use crate::text::script::LAO_REPETITION_MARK;
use crate::translation::tags::{Category, Feature, TagSet};
use crate::translation::vocabulary::Headword;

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
            WordKind::Known(headword) if self.text.ends_with(LAO_REPETITION_MARK) => {
                headword.senses[0].tags | Feature::Repeated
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

    pub fn is_one_character(&self) -> bool {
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
