//! The records of the phrases, course sentences and examples.

use itertools::Itertools;
use serde::Serialize;

use super::Exporter;
use crate::content::{EXAMPLE_TOPIC, Phrase};
use crate::courses::manifest::CourseManifest;
use crate::display_phrase::DisplayPhrase;
use crate::language::{Direction, Language};
use crate::text::create_match_key;

/// Chinese, Lao, entry ID.
type TokenRecord = (String, String, Option<String>);

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PhraseRecord<'a> {
    #[serde(flatten)]
    pub phrase: DisplayPhrase,
    /// `None` for a course sentence or an example, which has no match keys.
    pub topic: Option<&'a str>,
    zh_keys: Vec<String>,
    lao_keys: Vec<String>,
    lao_tokens: Vec<TokenRecord>,
    zh_tokens: Vec<TokenRecord>,
    /// Phrase indexes.
    related: Vec<usize>,
}

impl<'a> Exporter<'a> {
    /// The phrasebook comes first, so a phrase has the same index in the content and the export.
    pub fn create_phrase_records(
        &self,
        courses: &[CourseManifest],
        examples: Vec<Phrase>,
    ) -> Vec<PhraseRecord<'a>> {
        (0..self.content.phrases.len())
            .map(|index| self.create_phrase_record(index))
            .chain(self.create_sentence_records(courses, examples))
            .collect()
    }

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
}
