//! The dictionary and phrasebook that the app bundles.
//!
//! Every field comes from the translator, so the app's offline answers equal the server's.

mod examples;

use std::cmp::Reverse;

use itertools::Itertools;
use jieba_rs::Jieba;
use serde::Serialize;

use self::examples::ExampleIndex;
use crate::content::{Classifier, Content, EXAMPLE_TOPIC, LanguageContent, LexiconEntry, Phrase};
use crate::courses::manifest::CourseManifest;
use crate::courses::word::list_syllables;
use crate::display_phrase::DisplayPhrase;
use crate::language::{Direction, Language};
use crate::phonology::LaoTone;
use crate::text::{create_match_key, get_simplification_table};
use crate::translation::Translator;

const MAX_EXAMPLE_COUNT: usize = 3;
/// Jieba's corpus has about this many words for each word of the phrasebook, so both weigh the same.
const PHRASE_USE_WEIGHT: usize = 5000;
/// The assumed share of a Chinese word's uses that a sense other than the preferred one has.
const SECONDARY_SENSE_DIVISOR: usize = 100;

#[derive(Serialize)]
struct EntryRecord<'a> {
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

/// Chinese, Lao, entry ID.
type TokenRecord = (String, String, Option<String>);

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct PhraseRecord<'a> {
    #[serde(flatten)]
    phrase: DisplayPhrase,
    /// `None` for a course sentence or an example, which has no match keys.
    topic: Option<&'a str>,
    zh_keys: Vec<String>,
    lao_keys: Vec<String>,
    lao_tokens: Vec<TokenRecord>,
    zh_tokens: Vec<TokenRecord>,
    /// Phrase indexes.
    related: Vec<usize>,
}

/// Returns JSON with one record per line, so that a content change gives a readable diff.
pub fn export_dictionary(
    Content { language, courses }: &Content,
    examples: Vec<Phrase>,
) -> serde_json::Result<String> {
    let exporter = Exporter {
        content: language,
        translator: Translator::new(language),
    };
    let phrases = (0..language.phrases.len())
        .map(|index| exporter.create_phrase_record(index))
        .chain(exporter.create_sentence_records(courses, examples))
        .collect_vec();
    Ok(format!(
        "{{\n\"simplifiedCharacters\":{},\n\"entries\":{},\n\"phrases\":{}\n}}",
        serde_json::to_string(get_simplification_table())?,
        format_records(&exporter.create_entry_records(&phrases))?,
        format_records(&phrases)?,
    ))
}

fn format_records(records: &[impl Serialize]) -> serde_json::Result<String> {
    let lines: Vec<_> = records.iter().map(serde_json::to_string).try_collect()?;
    Ok(format!("[\n{}\n]", lines.join(",\n")))
}

struct Exporter<'a> {
    content: &'a LanguageContent,
    translator: Translator,
}

impl<'a> Exporter<'a> {
    fn create_phrase_record(&self, index: usize) -> PhraseRecord<'a> {
        let phrase = &self.content.phrases[index];
        PhraseRecord {
            topic: Some(&phrase.topic),
            zh_keys: self.list_match_keys(index, Language::Zh),
            lao_keys: self.list_match_keys(index, Language::Lo),
            ..self.create_result_record(phrase)
        }
    }

    /// Adds what the app shows with a translation: aligned words and related phrases.
    fn create_result_record(&self, phrase: &Phrase) -> PhraseRecord<'a> {
        let phrases = &self.content.phrases;
        let related = self
            .translator
            .find_related_phrases(Direction::ZhLo, &phrase.zh[0]);
        PhraseRecord {
            lao_tokens: self.list_tokens(phrase, Language::Lo),
            zh_tokens: self.list_tokens(phrase, Language::Zh),
            related: related
                .iter()
                .filter_map(|related| phrases.iter().position(|other| other.id == related.id))
                .collect(),
            ..self.create_example_record(phrase)
        }
    }

    fn create_example_record(&self, phrase: &Phrase) -> PhraseRecord<'a> {
        PhraseRecord {
            phrase: DisplayPhrase::new(phrase, &self.translator),
            topic: None,
            zh_keys: Vec::new(),
            lao_keys: Vec::new(),
            lao_tokens: Vec::new(),
            zh_tokens: Vec::new(),
            related: Vec::new(),
        }
    }

    /// A course sentence is also a translation result, once its course is downloaded.
    fn create_sentence_records(
        &self,
        courses: &[CourseManifest],
        examples: Vec<Phrase>,
    ) -> Vec<PhraseRecord<'a>> {
        let example_records = examples
            .into_iter()
            .map(|phrase| self.create_example_record(&phrase));
        courses
            .iter()
            .flat_map(CourseManifest::list_sentences)
            .map(|line| Phrase::new(EXAMPLE_TOPIC, vec![line.zh], vec![line.lao], line.en))
            .map(|phrase| self.create_result_record(&phrase))
            .chain(example_records)
            .filter(|record| {
                self.translator
                    .find_phrase_index(Language::Lo, &record.phrase.lao)
                    .is_none()
            })
            .unique_by(|record| create_match_key(&record.phrase.lao))
            .collect()
    }

    /// A wording that two phrases share is listed only for the one that it translates to.
    fn list_match_keys(&self, index: usize, language: Language) -> Vec<String> {
        self.content.phrases[index]
            .wordings(language)
            .iter()
            .filter(|wording| self.translator.find_phrase_index(language, wording) == Some(index))
            .map(|wording| create_match_key(wording))
            .unique()
            .collect()
    }

    fn list_tokens(&self, phrase: &Phrase, target: Language) -> Vec<TokenRecord> {
        let tokens = self.translator.translate_phrase(phrase, target).tokens;
        tokens
            .into_iter()
            .map(|token| match target {
                Language::Lo => (token.source, token.target, token.entry_id),
                Language::Zh => (token.target, token.source, token.entry_id),
            })
            .collect()
    }

    /// Returns the most frequent entries first.
    fn create_entry_records(&self, phrases: &[PhraseRecord]) -> Vec<EntryRecord<'a>> {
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
