//! The left side of a rule: a regular expression over chunks.

use std::ops::{Range, RangeInclusive};

use crate::translation::chunk::Chunk;
use crate::translation::tags::TagSet;

/// A test of one chunk.
#[derive(Clone)]
pub enum Condition {
    /// The chunk has one of the tags.
    Tags(TagSet),
    /// The head is one of the source words.
    Words(Vec<&'static str>),
    /// The chunk, or another sense of its head, has one of the tags.
    PossibleTags(TagSet),
    /// The head is the same word as that of the pattern's first capture.
    Repetition,
    Not(Box<Condition>),
    All(Vec<Condition>),
    Any(Vec<Condition>),
}

impl Condition {
    fn accepts(&self, chunk: &Chunk, first_lemma: &str) -> bool {
        match self {
            Self::Tags(tags) => chunk.tags.intersects(*tags),
            Self::Words(words) => words.contains(&chunk.lemma),
            Self::PossibleTags(tags) => {
                chunk.tags.intersects(*tags)
                    || chunk
                        .senses
                        .iter()
                        .any(|sense| sense.tags.intersects(*tags))
            }
            Self::Repetition => chunk.lemma == first_lemma,
            Self::Not(condition) => !condition.accepts(chunk, first_lemma),
            Self::All(conditions) => conditions
                .iter()
                .all(|condition| condition.accepts(chunk, first_lemma)),
            Self::Any(conditions) => conditions
                .iter()
                .any(|condition| condition.accepts(chunk, first_lemma)),
        }
    }

    /// Returns the only words that the condition accepts, if it names them all.
    pub fn find_required_words(&self) -> Option<Vec<&'static str>> {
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
}

pub struct Element {
    pub condition: Condition,
    pub count: RangeInclusive<usize>,
}

pub struct Pattern {
    pub elements: Vec<Element>,
    /// The element indices of each part that the rule replaces. Other elements are context.
    pub captures: Vec<Range<usize>>,
}

pub struct Match {
    /// Index of the first chunk, including context.
    pub start: usize,
    /// The chunk indices of each capture. Never empty.
    pub captures: Vec<Range<usize>>,
}

impl Match {
    pub fn get_captured_range(&self) -> Range<usize> {
        self.captures[0].start..self.captures[self.captures.len() - 1].end
    }
}

impl Pattern {
    /// Returns words of which every match contains one, if such words exist.
    pub fn find_trigger_words(&self) -> Option<Vec<&'static str>> {
        let required = self
            .elements
            .iter()
            .filter(|element| *element.count.start() > 0);
        required
            .filter_map(|element| element.condition.find_required_words())
            .min_by_key(Vec::len)
    }

    /// Returns the first match that starts at or after `search_index`. Repetitions are greedy.
    pub fn find(&self, chunks: &[Chunk], search_index: usize) -> Option<Match> {
        (search_index..chunks.len()).find_map(|start| {
            let mut bounds = self.match_elements(0, chunks, start, "")?;
            bounds.reverse();
            let captures = self
                .captures
                .iter()
                .map(|elements| bounds[elements.start]..bounds[elements.end]);
            Some(Match {
                start,
                captures: captures.collect(),
            })
        })
    }

    /// Matches the elements from `element_index` on. Returns the end of the match, then the chunk
    /// index at which each element starts, last element first.
    fn match_elements(
        &self,
        element_index: usize,
        chunks: &[Chunk],
        start: usize,
        first_lemma: &str,
    ) -> Option<Vec<usize>> {
        let Some(element) = self.elements.get(element_index) else {
            return Some(vec![start]);
        };
        let first_lemma = match chunks.get(start) {
            Some(chunk) if element_index == self.captures[0].start => chunk.lemma,
            _ => first_lemma,
        };
        let candidates = chunks[start..].iter().take(*element.count.end());
        let accepted_count = candidates
            .take_while(|chunk| element.condition.accepts(chunk, first_lemma))
            .count();
        let mut counts = (*element.count.start()..accepted_count + 1).rev();
        let mut bounds = counts.find_map(|count| {
            self.match_elements(element_index + 1, chunks, start + count, first_lemma)
        })?;
        bounds.push(start);
        Some(bounds)
    }
}
