//! The records of the lexicon entries.

use std::cmp::Reverse;

use itertools::Itertools;
use jieba_rs::Jieba;
use serde::Serialize;

use super::Exporter;
use super::examples::ExampleIndex;
use super::phrases::PhraseRecord;
use crate::content::{Classifier, LexiconEntry};
use crate::courses::word::list_syllables;
use crate::language::{Direction, Language};
use crate::phonology::LaoTone;
use crate::text::create_match_key;

const MAX_EXAMPLE_COUNT: usize = 3;
/// Jieba's corpus has about this many words for each word of the phrasebook, so both weigh the same.
const PHRASE_USE_WEIGHT: usize = 5000;
/// The assumed share of a Chinese word's uses that a sense other than the preferred one has.
const SECONDARY_SENSE_DIVISOR: usize = 100;

#[derive(Serialize)]
pub struct EntryRecord<'a> {
    id: &'a str,
    zh: &'a str,
    lao: &'a str,
    en: &'a str,
    pos: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    class: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    classifier: Option<&'a Classifier>,
    roman: String,
    pinyin: String,
    /// Lao, romanisation, tone.
    syllables: Vec<(String, String, LaoTone)>,
    preferred: Preference,
    /// Phrase indexes.
    examples: Vec<usize>,
}

#[derive(Serialize)]
#[serde(rename_all = "kebab-case")]
enum Preference {
    Both,
    ZhLo,
    LoZh,
    None,
}

impl<'a> Exporter<'a> {
    /// Returns the most frequent entries first.
    pub fn create_entry_records(&self, phrases: &[PhraseRecord]) -> Vec<EntryRecord<'a>> {
        let jieba = Jieba::new();
        let sentences = phrases.iter().map(|record| &record.phrase).collect();
        let example_index = ExampleIndex::new(sentences, &self.translator);
        let ranked_records = self.content.lexicon.iter().map(|entry| {
            let mut examples = example_index.find_examples(entry);
            // Examples are written for rare words, so only the phrasebook shows frequency.
            let use_count = examples
                .iter()
                .filter(|&&index| phrases[index].topic.is_some())
                .count();
            examples.truncate(MAX_EXAMPLE_COUNT);
            let record = self.create_entry_record(entry, examples);
            (estimate_frequency_band(&jieba, &record, use_count), record)
        });
        ranked_records
            .sorted_by_key(|(band, _)| Reverse(*band))
            .map(|(_, record)| record)
            .collect()
    }

    fn create_entry_record(
        &self,
        entry: &'a LexiconEntry,
        examples: Vec<usize>,
    ) -> EntryRecord<'a> {
        EntryRecord {
            id: &entry.id,
            zh: &entry.zh,
            lao: &entry.lao,
            en: &entry.en,
            pos: entry.part_of_speech.to_string(),
            class: entry.semantic_class.map(|class| class.to_string()),
            classifier: entry.classifier.as_ref(),
            roman: self.translator.romanize_text(Language::Lo, &entry.lao),
            pinyin: self.translator.romanize_text(Language::Zh, &entry.zh),
            syllables: list_syllables(&entry.lao)
                .into_iter()
                .map(|syllable| (syllable.lao, syllable.roman, syllable.tone))
                .collect(),
            preferred: self.resolve_preference(entry),
            examples,
        }
    }

    fn resolve_preference(&self, entry: &LexiconEntry) -> Preference {
        let is_result = |direction: Direction| {
            let translation = self
                .translator
                .translate(direction, entry.headword(direction.source()));
            create_match_key(&translation.target)
                == create_match_key(entry.headword(direction.target()))
        };
        match (is_result(Direction::ZhLo), is_result(Direction::LoZh)) {
            (true, true) => Preference::Both,
            (true, false) => Preference::ZhLo,
            (false, true) => Preference::LoZh,
            (false, false) => Preference::None,
        }
    }
}

/// Returns the binary logarithm of the frequency. Jieba computes its count in floating point, so
/// the exact value, and an order based on it, could differ between platforms.
fn estimate_frequency_band(jieba: &Jieba, record: &EntryRecord, phrase_use_count: usize) -> u32 {
    let word_count = jieba.suggest_freq(record.zh);
    let sense_count = match record.preferred {
        Preference::Both | Preference::ZhLo => word_count,
        Preference::LoZh | Preference::None => word_count.div_ceil(SECONDARY_SENSE_DIVISOR),
    };
    (sense_count + phrase_use_count * PHRASE_USE_WEIGHT).ilog2()
}
