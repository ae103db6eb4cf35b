//! The left side of a rule: a regular expression over chunks.

use std::ops::{Range, RangeInclusive};

use super::condition::Condition;
use crate::translation::chunk::{Chunk, WordKey};
use crate::translation::tags::TagSet;

pub struct Element {
    pub condition: Condition,
    pub count: RangeInclusive<usize>,
    /// Tags that rule a chunk out, whatever the condition says.
    pub excluded_tags: TagSet,
}

impl Element {
    pub fn is_required(&self) -> bool {
        *self.count.start() > 0
    }
}

pub struct Pattern {
    pub elements: Vec<Element>,
    /// The element indices of each part that the rule replaces. Other elements are context.
    pub captures: Vec<Range<usize>>,
    /// A clause that matches has a tag of each set.
    required_tags: Vec<TagSet>,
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
    pub fn new(elements: Vec<Element>, captures: Vec<Range<usize>>) -> Self {
        let required_tags = get_required_conditions(&elements)
            .filter_map(Condition::find_required_tags)
            .collect();
        Self {
            elements,
            captures,
            required_tags,
        }
    }

    /// Returns words of which every match contains one, if such words exist.
    pub fn find_trigger_words(&self) -> Option<Vec<WordKey>> {
        get_required_conditions(&self.elements)
            .filter_map(Condition::find_required_words)
            .min_by_key(Vec::len)
    }

    /// A quick test that is true of every clause that matches.
    pub fn has_required_tags_in(&self, clause_tags: TagSet) -> bool {
        self.required_tags
            .iter()
            .all(|&tags| clause_tags.intersects(tags))
    }

    /// Returns the first match that starts at or after `search_index`. Repetitions are greedy.
    pub fn find(&self, chunks: &[Chunk], search_index: usize) -> Option<Match> {
        let mut bounds = Vec::new();
        let start = (search_index..chunks.len()).find(|&start| {
            self.match_elements(0, chunks, start, WordKey::default(), &mut bounds)
        })?;
        bounds.reverse();
        let captures = self
            .captures
            .iter()
            .map(|elements| bounds[elements.start]..bounds[elements.end]);
        Some(Match {
            start,
            captures: captures.collect(),
        })
    }

    /// Matches the elements from `element_index` on. On success `bounds` gets the end of the
    /// match, then the chunk index at which each element starts, last element first.
    fn match_elements(
        &self,
        element_index: usize,
        chunks: &[Chunk],
        start: usize,
        first_word: WordKey,
        bounds: &mut Vec<usize>,
    ) -> bool {
        let is_match = self.elements.get(element_index).is_none_or(|element| {
            let first_word = match chunks.get(start) {
                Some(chunk) if element_index == self.captures[0].start => chunk.word,
                _ => first_word,
            };
            let is_accepted = |chunk: &&Chunk| {
                !chunk.tags.intersects(element.excluded_tags)
                    && element.condition.accepts(chunk, first_word)
            };
            let accepted_count = chunks[start..]
                .iter()
                .take(*element.count.end())
                .take_while(is_accepted)
                .count();
            let mut counts = (*element.count.start()..accepted_count + 1).rev();
            counts.any(|count| {
                self.match_elements(element_index + 1, chunks, start + count, first_word, bounds)
            })
        });
        if is_match {
            bounds.push(start);
        }
        is_match
    }
}

fn get_required_conditions(elements: &[Element]) -> impl Iterator<Item = &Condition> {
    elements
        .iter()
        .filter(|element| element.is_required())
        .map(|element| &element.condition)
}
