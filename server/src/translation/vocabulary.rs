//! The lexicon as seen from one language: each headword with its senses and frequency.

use std::sync::{Arc, OnceLock};

use itertools::Itertools;
use rustc_hash::{FxHashMap, FxHashSet};

use super::segmentation::{fold_spelling, segment_text};
use super::tags::TagSet;
use crate::content::{LexiconEntry, PartOfSpeech};
use crate::language::{Direction, Language};

/// Added to every word, so that a compound wins against its parts unless they are very frequent.
const WORD_COST: f32 = 4.0;
/// The cost of a word of average frequency, which every word has until the corpus is counted.
const INITIAL_COST: f32 = 12.0;
const ROOT_NODE: usize = 0;
const SPLIT_COMPOUNDS: &str = include_str!("segmentation/split_compounds.txt");

pub struct Sense {
    pub entry: Arc<LexiconEntry>,
    pub tags: TagSet,
    target: Language,
}

impl Sense {
    pub fn translation(&self) -> &str {
        self.entry.headword(self.target)
    }

    pub fn target_classifier(&self) -> Option<&str> {
        let classifier = self.entry.classifier.as_ref()?;
        Some(match self.target {
            Language::Zh => &classifier.zh,
            Language::Lo => &classifier.lao,
        })
    }
}

pub struct Headword {
    pub text: String,
    /// Never empty; the preferred sense is first.
    pub senses: Vec<Sense>,
    /// How often the phrases and templates use the word.
    pub corpus_count: usize,
    /// The negative logarithm of the word's frequency, plus `WORD_COST`.
    pub cost: f32,
    /// Whether the headword is one word only when it is the whole text.
    pub is_split_compound: bool,
    /// Caches the romanisation of a Lao headword.
    pub reading: OnceLock<String>,
}

impl Headword {
    pub fn has_sense(&self, part_of_speech: PartOfSpeech) -> bool {
        self.senses
            .iter()
            .any(|sense| sense.tags.intersects(part_of_speech))
    }

    pub fn has_preferred_sense(&self, part_of_speech: PartOfSpeech) -> bool {
        self.senses[0].tags.intersects(part_of_speech)
    }
}

pub struct Vocabulary {
    pub language: Language,
    headwords: Vec<Headword>,
    /// A trie of the folded spellings: (node, character) to child node.
    transitions: FxHashMap<(usize, char), usize>,
    /// Trie node to the indices of the headwords that end there.
    terminals: FxHashMap<usize, Vec<usize>>,
}

impl Vocabulary {
    /// Indexes the `language` side of `entries`, with the word frequencies of `corpus`.
    pub fn new<'a>(
        language: Language,
        entries: &[Arc<LexiconEntry>],
        corpus: impl Iterator<Item = &'a String>,
    ) -> Self {
        let mut vocabulary = Self {
            language,
            headwords: Vec::new(),
            transitions: FxHashMap::default(),
            terminals: FxHashMap::default(),
        };
        for headword in group_senses(entries, Direction::from_source(language)) {
            vocabulary.insert(headword);
        }
        vocabulary.estimate_costs(corpus);
        vocabulary
    }

    pub fn headwords(&self) -> &[Headword] {
        &self.headwords
    }

    pub fn get_headword(&self, text: &str) -> Option<&Headword> {
        let mut characters = text.chars().filter_map(fold_spelling);
        let node = characters.try_fold(ROOT_NODE, |node, character| {
            self.transitions.get(&(node, character)).copied()
        })?;
        self.get_terminals(node)
            .find(|headword| headword.text == text)
    }

    /// Returns each way to write `text` as two headwords.
    pub fn find_splits(&self, text: &str) -> impl Iterator<Item = [&Headword; 2]> {
        text.char_indices().filter_map(|(offset, _)| {
            Some([
                self.get_headword(&text[..offset])?,
                self.get_headword(&text[offset..])?,
            ])
        })
    }

    /// Returns each prefix of `text` that folds to the same spelling as a headword.
    pub fn find_prefixes<'a>(&self, text: &'a str) -> impl Iterator<Item = (&'a str, &Headword)> {
        let nodes = text
            .char_indices()
            .scan(ROOT_NODE, |node, (offset, character)| {
                if let Some(folded) = fold_spelling(character) {
                    *node = *self.transitions.get(&(*node, folded))?;
                }
                Some((&text[..offset + character.len_utf8()], *node))
            });
        nodes.flat_map(|(prefix, node)| {
            self.get_terminals(node)
                .map(move |headword| (prefix, headword))
        })
    }

    fn get_terminals(&self, node: usize) -> impl Iterator<Item = &Headword> {
        let indices = self.terminals.get(&node).into_iter().flatten();
        indices.map(|&index| &self.headwords[index])
    }

    fn insert(&mut self, headword: Headword) {
        let mut node = ROOT_NODE;
        for character in headword.text.chars().filter_map(fold_spelling) {
            let new_node = self.transitions.len() + 1;
            node = *self
                .transitions
                .entry((node, character))
                .or_insert(new_node);
        }
        self.terminals
            .entry(node)
            .or_default()
            .push(self.headwords.len());
        self.headwords.push(headword);
    }

    /// Segments `corpus` with equal costs, and takes the new costs from the word counts.
    fn estimate_costs<'a>(&mut self, corpus: impl Iterator<Item = &'a String>) {
        let words = corpus.flat_map(|text| segment_text(self, text));
        let counts = words.counts_by(|word| word.lemma().to_owned());
        let smoothed_total = counts.values().sum::<usize>() + self.headwords.len();
        for headword in &mut self.headwords {
            headword.corpus_count = counts.get(&headword.text).copied().unwrap_or(0);
            let smoothed_count = headword.corpus_count + 1;
            headword.cost = WORD_COST + (smoothed_total as f32 / smoothed_count as f32).ln();
        }
    }
}

fn group_senses(entries: &[Arc<LexiconEntry>], direction: Direction) -> Vec<Headword> {
    let source = direction.source();
    let sorted = entries
        .iter()
        .sorted_by_key(|entry| (entry.headword(source), !entry.is_preferred(direction)));
    let create_sense = |entry: &Arc<LexiconEntry>| Sense {
        entry: Arc::clone(entry),
        tags: TagSet::from(entry.as_ref()),
        target: direction.target(),
    };
    let listed_lines = SPLIT_COMPOUNDS
        .lines()
        .filter(|line| !line.starts_with('#'));
    let split_compounds: FxHashSet<_> = listed_lines.flat_map(str::split_whitespace).collect();
    let groups = sorted.chunk_by(|entry| entry.headword(source));
    groups
        .into_iter()
        .map(|(text, group)| Headword {
            text: text.to_owned(),
            senses: group.map(create_sense).collect(),
            corpus_count: 0,
            reading: OnceLock::new(),
            cost: INITIAL_COST,
            is_split_compound: split_compounds.contains(text),
        })
        .collect()
}
