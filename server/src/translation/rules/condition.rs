//! A test of one chunk.

use crate::translation::chunk::{Chunk, WordKey};
use crate::translation::tags::TagSet;

#[derive(Clone)]
pub enum Condition {
    /// The chunk has one of the tags.
    Tags(TagSet),
    /// The head is one of the source words.
    Words(Vec<WordKey>),
    /// The chunk, or another sense of its head, has one of the tags.
    PossibleTags(TagSet),
    /// The head is the same word as that of the pattern's first capture.
    Repetition,
    Not(Box<Condition>),
    All(Vec<Condition>),
    Any(Vec<Condition>),
}

impl Condition {
    /// Pools the tags and the words of `alternatives`, so that each kind is one test.
    pub fn from_alternatives(mut alternatives: Vec<Self>) -> Self {
        let (mut tags, mut words, mut others) = (None, Vec::new(), Vec::new());
        while let Some(alternative) = alternatives.pop() {
            match alternative {
                Self::Tags(more_tags) => tags = Some(more_tags | tags.unwrap_or_default()),
                Self::Words(more_words) => words.extend(more_words),
                Self::Any(nested) => alternatives.extend(nested),
                other => others.push(other),
            }
        }
        let mut combined = Vec::from_iter(tags.map(Self::Tags));
        combined.extend((!words.is_empty()).then_some(Self::Words(words)));
        combined.extend(others);
        if combined.len() == 1 {
            combined.remove(0)
        } else {
            Self::Any(combined)
        }
    }

    pub fn accepts(&self, chunk: &Chunk, first_word: WordKey) -> bool {
        let accepts = |condition: &Self| condition.accepts(chunk, first_word);
        match self {
            Self::Tags(tags) => chunk.tags.intersects(*tags),
            Self::Words(words) => words.contains(&chunk.word),
            Self::PossibleTags(tags) => {
                chunk.tags.intersects(*tags)
                    || chunk
                        .senses
                        .iter()
                        .any(|sense| sense.tags.intersects(*tags))
            }
            Self::Repetition => chunk.word == first_word,
            Self::Not(condition) => !accepts(condition),
            Self::All(conditions) => conditions.iter().all(accepts),
            Self::Any(conditions) => conditions.iter().any(accepts),
        }
    }

    /// Returns the only words that the condition accepts, if it names them all.
    pub fn find_required_words(&self) -> Option<Vec<WordKey>> {
        match self {
            Self::Words(words) => Some(words.clone()),
            Self::All(conditions) => conditions.iter().find_map(Self::find_required_words),
            Self::Any(conditions) => {
                let lists: Option<Vec<_>> =
                    conditions.iter().map(Self::find_required_words).collect();
                Some(lists?.concat())
            }
            _ => None,
        }
    }

    /// Returns tags of which every accepted chunk has one, if such tags exist.
    pub fn find_required_tags(&self) -> Option<TagSet> {
        match self {
            Self::Tags(tags) => Some(*tags),
            Self::All(conditions) => conditions.iter().find_map(Self::find_required_tags),
            Self::Any(conditions) => conditions
                .iter()
                .try_fold(TagSet::default(), |tags, condition| {
                    Some(tags | condition.find_required_tags()?)
                }),
            _ => None,
        }
    }
}
