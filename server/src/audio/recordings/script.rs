//! The texts that a speaker can record.

use std::io::Write;

use anyhow::Result;
use itertools::Itertools;

use super::{RecordingId, RecordingStore};
use crate::content::Content;
use crate::courses::manifest::CourseManifest;
use crate::language::Language;
use crate::translation::Translator;

pub struct ScriptLine {
    pub id: RecordingId,
    /// `course`, `phrase` or `word`
    source: &'static str,
    text: String,
    translation: String,
}

/// Lists each distinct text of the content, those that users hear most often first.
pub fn list_script_lines(content: &Content, language: Language) -> Vec<ScriptLine> {
    let sentences = content
        .courses
        .iter()
        .flat_map(CourseManifest::list_spoken_texts)
        .collect_vec();
    let course_texts = sentences
        .iter()
        .map(|sentence| ("course", &sentence.lao, &sentence.zh));
    let phrases = content
        .language
        .phrases
        .iter()
        .map(|phrase| ("phrase", &phrase.lao[0], &phrase.zh[0]));
    let words = content
        .language
        .lexicon
        .iter()
        .map(|entry| ("word", &entry.lao, &entry.zh));
    course_texts
        .chain(phrases)
        .chain(words)
        .map(|(source, lao, zh)| {
            let (text, translation) = match language {
                Language::Lo => (lao.clone(), zh.clone()),
                Language::Zh => (zh.clone(), lao.clone()),
            };
            ScriptLine {
                id: RecordingId::new(language, &text),
                source,
                text,
                translation,
            }
        })
        .unique_by(|line| line.id.clone())
        .collect()
}

/// Writes the texts that have no recording as tab-separated values, and returns their count.
pub fn write_recording_script(
    content: &Content,
    store: &RecordingStore,
    language: Language,
    output: impl Write,
) -> Result<usize> {
    let translator = Translator::new(&content.language);
    let mut lines = list_script_lines(content, language);
    lines.retain(|line| !store.has_recording(&line.id));

    let mut writer = csv::WriterBuilder::new()
        .delimiter(b'\t')
        .from_writer(output);
    writer.write_record([
        "file_name",
        "text",
        "pronunciation",
        "translation",
        "source",
    ])?;
    for line in &lines {
        let pronunciation = translator.romanize_text(language, &line.text);
        writer.write_record([
            &line.id.to_string(),
            &line.text,
            &pronunciation,
            &line.translation,
            line.source,
        ])?;
    }
    writer.flush()?;
    Ok(lines.len())
}
