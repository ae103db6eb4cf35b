//! Finds the sentences that show a lexicon entry in use.

use std::collections::HashMap;

use itertools::Itertools;

use crate::content::LexiconEntry;
use crate::display_phrase::DisplayPhrase;
use crate::language::Language;
use crate::translation::Translator;

pub struct ExampleIndex<'a> {
    sentences: Vec<&'a DisplayPhrase>,
    /// The keys are Lao and Chinese words.
    sentence_indexes_by_word: HashMap<String, Vec<usize>>,
    lao_word_counts: Vec<usize>,
}

impl<'a> ExampleIndex<'a> {
    pub fn new(sentences: Vec<&'a DisplayPhrase>, translator: &Translator) -> Self {
        let mut sentence_indexes_by_word: HashMap<_, Vec<_>> = HashMap::new();
        let mut lao_word_counts = Vec::new();
        for (index, sentence) in sentences.iter().enumerate() {
            let mut words = translator.segment_words(Language::Lo, &sentence.lao);
            lao_word_counts.push(words.len());
            words.extend(translator.segment_words(Language::Zh, &sentence.zh));
            for word in words {
                sentence_indexes_by_word
                    .entry(word)
                    .or_default()
                    .push(index);
            }
        }
        Self {
            sentences,
            sentence_indexes_by_word,
            lao_word_counts,
        }
    }

    /// Returns the indexes of the sentences that use `entry` among other words, shortest first.
    ///
    /// One headword must be a whole word, and the other must occur too, which confirms the sense.
    pub fn find_examples(&self, entry: &LexiconEntry) -> Vec<usize> {
        [&entry.lao, &entry.zh]
            .into_iter()
            .filter_map(|headword| self.sentence_indexes_by_word.get(headword))
            .flatten()
            .copied()
            .filter(|&index| {
                let DisplayPhrase { zh, lao, .. } = self.sentences[index];
                self.lao_word_counts[index] > 1
                    && zh.contains(&entry.zh)
                    && lao.contains(&entry.lao)
            })
            .sorted_by_key(|&index| (self.lao_word_counts[index], index))
            .dedup()
            .collect()
    }
}
