//! The dictionary and phrasebook that the app bundles.
//!
//! Every field comes from the translator, so the app's offline answers equal the server's.

mod entries;
mod examples;
mod phrases;

use itertools::Itertools;
use serde::Serialize;

use crate::content::{Content, LanguageContent, Phrase};
use crate::text::get_simplification_table;
use crate::translation::Translator;

/// Returns JSON with one record per line, so that a content change gives a readable diff.
pub fn export_dictionary(
    Content { language, courses }: &Content,
    examples: Vec<Phrase>,
) -> serde_json::Result<String> {
    let exporter = Exporter {
        content: language,
        translator: Translator::new(language),
    };
    let phrases = exporter.create_phrase_records(courses, examples);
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
