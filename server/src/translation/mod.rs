//! The Chinese–Lao translation engine. `docs/translation.md` explains its design.

mod alignment;
mod chunk;
mod clause_translation;
mod clauses;
mod english;
mod grammar;
mod output;
mod pauses;
mod phrase_index;
mod related;
mod romanization;
mod rules;
mod segmentation;
mod source_model;
mod tags;
mod templates;
mod vocabulary;

#[cfg(test)]
pub(crate) mod test_support;
#[cfg(test)]
mod tests;

use std::sync::Arc;

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use crate::content::{LanguageContent, Phrase};
use crate::language::{Direction, Language};
use crate::text::normalize_text;
use crate::text::numbers::separate_listed_numbers;
use alignment::align_stored_text;
use english::EnglishIndex;
use output::create_translation;
use segmentation::{WordKind, load_chinese_word_list};
use source_model::SourceModel;
use vocabulary::Vocabulary;

const MAX_RELATED_PHRASE_COUNT: usize = 3;

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Translation {
    /// Empty when no word could be translated.
    pub target: String,
    pub method: TranslationMethod,
    /// In target order.
    pub tokens: Vec<AlignedToken>,
    /// The source words that `target` keeps untranslated.
    pub unknown_words: Vec<String>,
}

/// Whether a result is made of stored phrases, is one dictionary word, or is assembled by rules.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum TranslationMethod {
    Phrasebook,
    Dictionary,
    Rules,
}

/// A word of the result and the source word that it translates.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlignedToken {
    pub source: String,
    pub target: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub entry_id: Option<String>,
}

pub struct Translator {
    chinese: SourceModel,
    lao: SourceModel,
    english: EnglishIndex,
    phrases: Vec<Phrase>,
}

impl Translator {
    pub fn new(content: &LanguageContent) -> Self {
        // Loading both now keeps their cost out of the first request.
        load_chinese_word_list();
        grammar::load_rules();
        let entries: Vec<_> = content.lexicon.iter().cloned().map(Arc::new).collect();
        let chinese = SourceModel::new(Language::Zh, content, &entries);
        Self {
            english: EnglishIndex::new(&chinese.vocabulary, &content.phrases),
            chinese,
            lao: SourceModel::new(Language::Lo, content, &entries),
            phrases: content.phrases.clone(),
        }
    }

    pub fn translate(&self, direction: Direction, text: &str) -> Translation {
        let text = normalize_text(&separate_listed_numbers(text));
        // A stored phrase would lose the line breaks.
        if !text.trim().contains('\n')
            && let Some(phrase_index) = self.find_phrase_index(direction.source(), &text)
        {
            return self.translate_phrase(&self.phrases[phrase_index], direction.target());
        }
        self.translate_clauses(direction, &text)
    }

    /// Returns the words and numbers of `text`, normalised and without punctuation.
    pub fn segment_words(&self, language: Language, text: &str) -> Vec<String> {
        let text = normalize_text(text);
        let mut words = self.get_source(language).split_words(&text);
        words.retain(|word| !matches!(word.kind, WordKind::Separator | WordKind::Symbol));
        words.iter().map(|word| word.text.to_owned()).collect()
    }

    /// Returns the romanisation or pinyin of `text`, with a space between words.
    pub fn romanize_text(&self, language: Language, text: &str) -> String {
        let text = normalize_text(text);
        romanization::romanize_words(&self.get_source(language).split_words(&text), language)
    }

    /// Returns the stored phrases on the subject of `text`, without the phrase that `text` is.
    pub fn find_related_phrases(&self, direction: Direction, text: &str) -> Vec<&Phrase> {
        let source = self.get_source(direction.source());
        let own_index = source.phrases.find_text(text);
        let ranking = source
            .related_phrases
            .rank_phrases(&source.vocabulary, &normalize_text(text));
        // The phrase that `text` is comes first, so that its duplicates are removed with it.
        own_index
            .into_iter()
            .chain(ranking)
            .map(|index| &self.phrases[index])
            .unique_by(|phrase| &phrase.lao[0])
            .skip(usize::from(own_index.is_some()))
            .take(MAX_RELATED_PHRASE_COUNT)
            .collect()
    }

    /// Returns the index of the stored phrase that `text` is a wording of.
    pub fn find_phrase_index(&self, language: Language, text: &str) -> Option<usize> {
        self.get_source(language).phrases.find_text(text)
    }

    pub fn translate_phrase(&self, phrase: &Phrase, target: Language) -> Translation {
        let target_text = &phrase.wordings(target)[0];
        let source_text = phrase.wordings(target.opposite()).concat();
        let vocabulary = self.get_vocabulary(target);
        let pieces = align_stored_text(vocabulary, target_text, &source_text);
        Translation {
            target: target_text.clone(),
            ..create_translation(&pieces, TranslationMethod::Phrasebook, vocabulary)
        }
    }

    fn get_source(&self, language: Language) -> &SourceModel {
        match language {
            Language::Zh => &self.chinese,
            Language::Lo => &self.lao,
        }
    }

    fn get_vocabulary(&self, language: Language) -> &Vocabulary {
        &self.get_source(language).vocabulary
    }
}
