//! A word or phrase in the middle of its translation.

use std::hash::BuildHasher;

use rustc_hash::FxBuildHasher;

use super::segmentation::{Word, WordKind};
use super::tags::{Category, Feature, TagSet};
use super::vocabulary::Sense;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum PieceKind {
    Translated,
    /// Digits, a name or other text that needs no translation.
    Verbatim,
    Unknown,
    Symbol,
    Separator,
}

/// One word of the output.
#[derive(Clone, Copy)]
pub struct Piece<'a> {
    /// Empty for a word that a rule or stored phrase supplies.
    pub source: &'a str,
    pub target: &'a str,
    pub sense: Option<&'a Sense>,
    pub kind: PieceKind,
    pub follows_space: bool,
}

impl<'a> Piece<'a> {
    pub fn from_target(target: &'a str, kind: PieceKind) -> Self {
        Self {
            source: "",
            target,
            sense: None,
            kind,
            follows_space: false,
        }
    }

    /// Translates `word` with its preferred sense.
    pub fn from_word(word: &'a Word) -> Self {
        let (target, sense, kind) = match &word.kind {
            WordKind::Known(headword) => {
                let sense = &headword.senses[0];
                (sense.translation(), Some(sense), PieceKind::Translated)
            }
            WordKind::Number(translation) | WordKind::Measure(translation)
                if translation != word.text =>
            {
                (translation.as_str(), None, PieceKind::Translated)
            }
            WordKind::Number(_)
            | WordKind::Measure(_)
            | WordKind::ClockTime
            | WordKind::Foreign => (word.text, None, PieceKind::Verbatim),
            WordKind::Unknown => (word.text, None, PieceKind::Unknown),
            WordKind::Symbol => (word.text, None, PieceKind::Symbol),
            WordKind::Separator => (word.text, None, PieceKind::Separator),
        };
        Self {
            source: word.text,
            target,
            sense,
            kind,
            follows_space: word.follows_space,
        }
    }

    pub fn restore_source(&mut self, kind: PieceKind) {
        *self = Self {
            target: self.source,
            sense: None,
            kind,
            ..*self
        };
    }
}

/// The hash of a source word. Rules compare words thousands of times in a sentence.
#[derive(Clone, Copy, Default, PartialEq, Eq, Hash)]
pub struct WordKey(u64);

impl WordKey {
    pub fn new(word: &str) -> Self {
        Self(FxBuildHasher.hash_one(word))
    }
}

#[derive(Clone, Default)]
pub struct Chunk<'a> {
    /// The source word of the head.
    pub word: WordKey,
    pub tags: TagSet,
    /// Every sense of the head.
    pub senses: &'a [Sense],
    /// In target order.
    pub pieces: Vec<Piece<'a>>,
    head_index: usize,
}

impl<'a> Chunk<'a> {
    pub fn from_word(word: &'a Word) -> Self {
        let senses = match word.kind {
            WordKind::Known(headword) => headword.senses.as_slice(),
            _ => &[],
        };
        Self {
            word: WordKey::new(word.lemma()),
            tags: word.tags(),
            senses,
            pieces: vec![Piece::from_word(word)],
            head_index: 0,
        }
    }

    /// Creates a chunk for a target word that a rule inserts.
    pub fn from_literal(target: &'a str) -> Self {
        let kind = if target.is_ascii() {
            PieceKind::Symbol
        } else {
            PieceKind::Translated
        };
        Self {
            pieces: vec![Piece::from_target(target, kind)],
            ..Self::from_tags(Category::Closed)
        }
    }

    pub fn from_tags(tags: impl Into<TagSet>) -> Self {
        Self {
            tags: tags.into(),
            ..Self::default()
        }
    }

    /// Joins `chunks` into one that has the word and tags of `chunks[head_index]`.
    pub fn merge(chunks: &[Self], head_index: usize) -> Self {
        let head = &chunks[head_index];
        let mut tags = head.tags | Feature::Merged;
        if chunks
            .iter()
            .any(|chunk| chunk.tags.intersects(Feature::Interrogative))
        {
            tags.assign(Feature::Interrogative);
        }
        let preceding_piece_count: usize = chunks[..head_index]
            .iter()
            .map(|chunk| chunk.pieces.len())
            .sum();
        Self {
            tags,
            pieces: collect_pieces(chunks),
            head_index: preceding_piece_count + head.head_index,
            ..*head
        }
    }

    pub fn get_target_classifier(&self) -> Option<&'a str> {
        self.pieces[self.head_index].sense?.target_classifier()
    }

    /// Translates the head as `target`. A single word also gets the tags of that sense.
    pub fn set_translation(&mut self, target: &'a str) {
        match self
            .senses
            .iter()
            .find(|sense| sense.translation() == target)
        {
            Some(sense) if !self.tags.intersects(Feature::Merged) => self.select_sense(sense),
            sense => {
                let head = &mut self.pieces[self.head_index];
                (head.target, head.sense) = (target, sense);
            }
        }
    }

    /// Switches a single word to its first sense with one of `tags`, if it has one.
    pub fn prefer_sense(&mut self, tags: TagSet) {
        if !self.tags.intersects(tags | Feature::Merged)
            && let Some(sense) = self.senses.iter().find(|sense| sense.tags.intersects(tags))
        {
            self.select_sense(sense);
        }
    }

    /// The tag `unknown` also undoes the translation.
    pub fn add_tag(&mut self, tag: TagSet) {
        if tag == Category::Unknown.into() {
            self.pieces[self.head_index].restore_source(PieceKind::Unknown);
        }
        self.tags.assign(tag);
    }

    fn select_sense(&mut self, sense: &'a Sense) {
        let head = &mut self.pieces[self.head_index];
        (head.target, head.sense) = (sense.translation(), Some(sense));
        self.tags = sense.tags | self.tags.get_features();
    }
}

pub fn collect_pieces<'a>(chunks: &[Chunk<'a>]) -> Vec<Piece<'a>> {
    chunks
        .iter()
        .flat_map(|chunk| &chunk.pieces)
        .copied()
        .collect()
}
