//! The labels that grammar rules test and assign.

use std::ops::BitOr;
use std::str::FromStr;

use strum::{EnumString, ParseError, VariantNames};

use crate::content::{LexiconEntry, PartOfSpeech, SemanticClass};

/// A category that no lexicon entry has. Like a part of speech, it excludes all others.
#[derive(Clone, Copy, EnumString, VariantNames)]
#[strum(serialize_all = "snake_case")]
pub enum Category {
    /// The position before the first word of a clause.
    Start,
    /// The position after the last word of a clause.
    End,
    /// Latin text or text in the target language, which passes through.
    Foreign,
    Unknown,
    /// A quotation mark, dash or sign inside a clause.
    Symbol,
    /// A number with its classifier or unit.
    Quantity,
    /// A preposition with its object.
    #[strum(serialize = "pp")]
    PrepositionalPhrase,
    /// A finished part, or an inserted word, which ends the phrase before it.
    Closed,
}

#[derive(Clone, Copy, EnumString)]
#[strum(serialize_all = "snake_case")]
pub enum Feature {
    /// On `start`: an earlier clause of the same sentence exists.
    Continuation,
    /// On `end`: a question mark follows.
    Question,
    /// On `start` and `end`: the words are only part of a clause.
    Embedded,
    /// Made of several words.
    Merged,
    /// One Chinese character.
    Short,
    /// A Lao word with the repetition mark.
    Repeated,
    /// A number in digits.
    Digits,
    /// A number that can be a year.
    Year,
    /// A time of day.
    Clock,
    /// A noun phrase that has its demonstrative or quantity.
    Determined,
    /// A noun phrase that has its position word.
    Located,
    /// A question word, or a phrase that contains one.
    #[strum(serialize = "wh")]
    Interrogative,
    #[strum(serialize = "neg")]
    Negative,
    /// A verb whose 了 is yet to be placed.
    Perfective,
    /// "Can", which follows the Lao verb phrase.
    Ability,
    /// Waits for a later rule to move it.
    Movable,
}

const CATEGORY_OFFSET: usize = PartOfSpeech::VARIANTS.len();
const CLASS_OFFSET: usize = CATEGORY_OFFSET + Category::VARIANTS.len();
const FEATURE_OFFSET: usize = CLASS_OFFSET + SemanticClass::VARIANTS.len();
const CATEGORY_MASK: u128 = (1 << CLASS_OFFSET) - 1;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct TagSet(u128);

impl TagSet {
    pub fn intersects(self, tags: impl Into<Self>) -> bool {
        self.0 & tags.into().0 != 0
    }

    pub fn get_features(self) -> Self {
        Self(self.0 >> FEATURE_OFFSET << FEATURE_OFFSET)
    }

    /// Adds `tags`. A category among them replaces the current one.
    pub fn assign(&mut self, tags: impl Into<Self>) {
        let tags = tags.into();
        if tags.0 & CATEGORY_MASK != 0 {
            self.0 &= !CATEGORY_MASK;
        }
        self.0 |= tags.0;
    }
}

impl<T: Into<TagSet>> BitOr<T> for TagSet {
    type Output = Self;

    fn bitor(self, tags: T) -> Self {
        Self(self.0 | tags.into().0)
    }
}

impl From<PartOfSpeech> for TagSet {
    fn from(part_of_speech: PartOfSpeech) -> Self {
        Self(1 << part_of_speech as usize)
    }
}

impl From<Category> for TagSet {
    fn from(category: Category) -> Self {
        Self(1 << (CATEGORY_OFFSET + category as usize))
    }
}

impl From<SemanticClass> for TagSet {
    fn from(class: SemanticClass) -> Self {
        Self(1 << (CLASS_OFFSET + class as usize))
    }
}

impl From<Feature> for TagSet {
    fn from(feature: Feature) -> Self {
        Self(1 << (FEATURE_OFFSET + feature as usize))
    }
}

impl From<&LexiconEntry> for TagSet {
    fn from(entry: &LexiconEntry) -> Self {
        entry.semantic_class.map(Self::from).unwrap_or_default() | entry.part_of_speech
    }
}

impl FromStr for TagSet {
    type Err = ParseError;

    fn from_str(name: &str) -> Result<Self, ParseError> {
        name.parse::<PartOfSpeech>()
            .map(Self::from)
            .or_else(|_| name.parse::<Category>().map(Self::from))
            .or_else(|_| name.parse::<SemanticClass>().map(Self::from))
            .or_else(|_| name.parse::<Feature>().map(Self::from))
    }
}
