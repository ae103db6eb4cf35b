//! Finds the stored phrase that a text, or a run of its clauses, is a wording of.

use rustc_hash::FxHashMap;

use super::clauses::{Clause, create_clause_key, split_clauses};
use super::segmentation::segment_text;
use super::vocabulary::Vocabulary;
use crate::content::Phrase;
use crate::text::{create_match_key, normalize_text};

const MAX_CLAUSE_COUNT: usize = 3;
const CLAUSE_KEY_SEPARATOR: &str = ",";

/// The values of both maps are phrase indices.
#[derive(Default)]
pub struct PhraseIndex {
    by_match_key: FxHashMap<String, usize>,
    by_clause_keys: FxHashMap<String, usize>,
}

impl PhraseIndex {
    pub fn new(phrases: &[Phrase], vocabulary: &Vocabulary) -> Self {
        let mut wordings = Vec::new();
        for (phrase_index, phrase) in phrases.iter().enumerate() {
            for (rank, wording) in phrase.wordings(vocabulary.language).iter().enumerate() {
                wordings.push((rank, phrase_index, wording));
            }
        }
        // A wording that two phrases share belongs to the one that lists it earlier.
        wordings.sort_unstable();
        let mut index = Self::default();
        for (_, phrase_index, wording) in wordings {
            index.insert(&normalize_text(wording), phrase_index, vocabulary);
        }
        index
    }

    pub fn find_text(&self, text: &str) -> Option<usize> {
        self.by_match_key.get(&create_match_key(text)).copied()
    }

    /// Returns the index of the longest phrase that `clauses` start with, and its clause count.
    pub fn find_prefix(&self, clauses: &[Clause]) -> Option<(usize, usize)> {
        let mut key = String::new();
        let mut longest = None;
        for (index, clause) in clauses.iter().take(MAX_CLAUSE_COUNT).enumerate() {
            key += &create_clause_key(clause.words);
            if let Some(&phrase_index) = self.by_clause_keys.get(&key) {
                longest = Some((phrase_index, index + 1));
            }
            key += CLAUSE_KEY_SEPARATOR;
        }
        longest
    }

    fn insert(&mut self, wording: &str, phrase_index: usize, vocabulary: &Vocabulary) {
        self.by_match_key
            .entry(create_match_key(wording))
            .or_insert(phrase_index);
        let words = segment_text(vocabulary, wording);
        let keys: Vec<_> = split_clauses(&words)
            .iter()
            .map(|clause| create_clause_key(clause.words))
            .collect();
        // People often leave out the punctuation inside a phrase.
        for key in [keys.join(CLAUSE_KEY_SEPARATOR), keys.concat()] {
            self.by_clause_keys.entry(key).or_insert(phrase_index);
        }
    }
}
