//! Everything that is indexed by the source language of a translation.

use std::sync::Arc;

use super::phrase_index::PhraseIndex;
use super::related::RelatedPhraseIndex;
use super::segmentation::{
    Word, complete_ranges, convert_chinese_measures, merge_name_syllables,
    merge_unknown_chinese_words, regroup_verb_objects, segment_text,
};
use super::templates::TemplateIndex;
use super::vocabulary::Vocabulary;
use crate::content::{LanguageContent, LexiconEntry};
use crate::language::Language;

pub struct SourceModel {
    pub vocabulary: Vocabulary,
    pub phrases: PhraseIndex,
    pub related_phrases: RelatedPhraseIndex,
    pub templates: TemplateIndex,
}

impl SourceModel {
    pub fn new(
        language: Language,
        content: &LanguageContent,
        entries: &[Arc<LexiconEntry>],
    ) -> Self {
        let phrase_wordings = content
            .phrases
            .iter()
            .flat_map(|phrase| phrase.wordings(language));
        let template_wordings = content
            .templates
            .iter()
            .flat_map(|template| template.wordings(language));
        let vocabulary =
            Vocabulary::new(language, entries, phrase_wordings.chain(template_wordings));
        Self {
            phrases: PhraseIndex::new(&content.phrases, &vocabulary),
            related_phrases: RelatedPhraseIndex::new(&content.phrases, &vocabulary),
            templates: TemplateIndex::new(&content.templates, &vocabulary),
            vocabulary,
        }
    }

    /// `text` is normalised.
    pub fn split_words<'a>(&'a self, text: &'a str) -> Vec<Word<'a>> {
        let words = segment_text(&self.vocabulary, text);
        let words = match self.vocabulary.language {
            Language::Zh => merge_unknown_chinese_words(&words, text),
            Language::Lo => words,
        };
        merge_name_syllables(&words, text)
    }

    /// Like `split_words`, but regroups the words that are translated together or apart.
    pub fn split_translation_units<'a>(&'a self, text: &'a str) -> Vec<Word<'a>> {
        let mut words = convert_chinese_measures(self.split_words(text), text);
        complete_ranges(&mut words, self.vocabulary.language);
        regroup_verb_objects(&self.vocabulary, &words)
    }
}
