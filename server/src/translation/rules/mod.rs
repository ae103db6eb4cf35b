//! The interpreter of rewrite rules. `docs/translation.md` describes their notation.

mod condition;
mod parser;
mod pattern;

use std::mem;

use rustc_hash::FxHashMap;

use super::chunk::{Chunk, WordKey};
use super::tags::{Category, Feature, TagSet};
use pattern::{Match, Pattern};

pub use parser::RuleParser;

pub struct Rule {
    pattern: Pattern,
    output: Vec<OutputItem>,
    /// Index of the output item that heads the merged result. `None` leaves the items separate.
    head_index: Option<usize>,
}

struct OutputItem {
    source: ItemSource,
    translation: Option<&'static str>,
    /// Index of the capture whose noun, if it has a classifier, supplies the translation.
    classifier_capture: Option<usize>,
    tags: Vec<TagSet>,
}

#[derive(Clone, Copy, PartialEq)]
enum ItemSource {
    Capture(usize),
    Literal(&'static str),
}

/// Rules in the order of their application.
pub struct RuleSet {
    rules: Vec<Rule>,
    /// Source word to the indices of the rules that it can trigger.
    lexical_rules: FxHashMap<WordKey, Vec<usize>>,
    /// Indices of the rules that require no particular word.
    general_rules: Vec<usize>,
}

/// The features of the `start` and `end` of a clause.
#[derive(Clone, Copy, Default)]
pub struct Boundaries {
    pub start: TagSet,
    pub end: TagSet,
}

impl Boundaries {
    pub fn for_embedded_words() -> Self {
        Self {
            start: Feature::Embedded.into(),
            end: Feature::Embedded.into(),
        }
    }
}

impl RuleSet {
    pub fn new(rules: Vec<Rule>) -> Self {
        let mut lexical_rules: FxHashMap<_, Vec<_>> = FxHashMap::default();
        let mut general_rules = Vec::new();
        for (index, rule) in rules.iter().enumerate() {
            match rule.pattern.find_trigger_words() {
                Some(words) => words
                    .into_iter()
                    .for_each(|word| lexical_rules.entry(word).or_default().push(index)),
                None => general_rules.push(index),
            }
        }
        Self {
            rules,
            lexical_rules,
            general_rules,
        }
    }

    pub fn apply<'a>(&self, chunks: Vec<Chunk<'a>>, boundaries: Boundaries) -> Vec<Chunk<'a>> {
        let mut indices = self.general_rules.clone();
        indices.extend(
            chunks
                .iter()
                .filter_map(|chunk| self.lexical_rules.get(&chunk.word))
                .flatten(),
        );
        indices.sort_unstable();
        indices.dedup();
        let rules: Vec<_> = indices
            .into_iter()
            .map(|index| &self.rules[index])
            .collect();
        apply_rules(&rules, chunks, boundaries)
    }
}

fn apply_rules<'a>(
    rules: &[&Rule],
    mut chunks: Vec<Chunk<'a>>,
    boundaries: Boundaries,
) -> Vec<Chunk<'a>> {
    chunks.insert(0, Chunk::from_tags(boundaries.start | Category::Start));
    chunks.push(Chunk::from_tags(boundaries.end | Category::End));
    let mut clause_tags = combine_tags(&chunks);
    for (rule_index, rule) in rules.iter().enumerate() {
        if !rule.pattern.has_required_tags_in(clause_tags) {
            continue;
        }
        let mut search_index = 0;
        while let Some(rule_match) = rule.pattern.find(&chunks, search_index) {
            let range = rule_match.get_captured_range();
            // A rule that captures the whole clause at once would recurse without end.
            let clause_range = 1..chunks.len() - 1;
            let skipped_count = usize::from(rule_match.captures.contains(&clause_range));
            let remaining_rules = &rules[rule_index + skipped_count..];
            let output = rule.create_output(&mut chunks, &rule_match, remaining_rules);
            // A merged chunk can start the next match, as in a chain of nouns.
            let has_merged = rule.head_index.is_some() && range.len() > 1;
            search_index = if has_merged {
                rule_match.start
            } else {
                range.start + output.len()
            };
            chunks.splice(range, output);
            clause_tags = combine_tags(&chunks);
        }
    }
    chunks.pop();
    chunks.remove(0);
    chunks
}

fn combine_tags(chunks: &[Chunk]) -> TagSet {
    chunks
        .iter()
        .fold(TagSet::default(), |tags, chunk| tags | chunk.tags)
}

impl Rule {
    /// Moves the captures of `rule_match` out of `chunks`. Before several chunks of one capture
    /// disappear in a merge, `remaining_rules` translate them as a clause of their own.
    fn create_output<'a>(
        &self,
        chunks: &mut [Chunk<'a>],
        rule_match: &Match,
        remaining_rules: &[&Rule],
    ) -> Vec<Chunk<'a>> {
        let classifiers: Vec<_> = rule_match
            .captures
            .iter()
            .map(|range| {
                chunks[range.clone()]
                    .first()
                    .and_then(Chunk::get_target_classifier)
            })
            .collect();
        let mut output = Vec::new();
        let mut head_position = None;
        for (item_index, item) in self.output.iter().enumerate() {
            let mut item_chunks: Vec<_> = match item.source {
                ItemSource::Capture(index) => chunks[rule_match.captures[index].clone()]
                    .iter_mut()
                    .map(mem::take)
                    .collect(),
                ItemSource::Literal(word) => vec![Chunk::from_literal(word)],
            };
            if self.head_index.is_some() && item_chunks.len() > 1 {
                item_chunks = apply_rules(
                    remaining_rules,
                    item_chunks,
                    Boundaries::for_embedded_words(),
                );
            }
            if self.head_index == Some(item_index) {
                head_position = Some(output.len());
            }
            let classifier = item.classifier_capture.and_then(|index| classifiers[index]);
            output.extend(
                item_chunks
                    .into_iter()
                    .map(|chunk| item.modify(chunk, classifier)),
            );
        }
        match head_position {
            Some(position) => vec![Chunk::merge(&output, position)],
            None => output,
        }
    }
}

impl OutputItem {
    fn modify<'a>(&self, mut chunk: Chunk<'a>, classifier: Option<&'a str>) -> Chunk<'a> {
        if let Some(translation) = classifier.or(self.translation) {
            chunk.set_translation(translation);
        } else if let Some(&first_tag) = self.tags.first() {
            chunk.prefer_sense(first_tag);
        }
        self.tags.iter().for_each(|&tag| chunk.add_tag(tag));
        chunk
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn merges_a_capture_that_is_the_whole_clause() {
        let rule = RuleParser::default()
            .parse_rule("[closed closed] => @1")
            .unwrap();
        let words = vec![Chunk::from_literal("ປາ"); 2];

        let chunks = RuleSet::new(vec![rule]).apply(words, Boundaries::default());

        assert_eq!(chunks.len(), 1);
    }
}
