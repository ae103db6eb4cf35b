//! Reads and validates the files of the content directory.

mod fields;
mod lexicon;
pub mod model;
mod phrases;
pub mod table;
mod templates;

use std::path::Path;

pub use model::*;

/// Reads `lexicon/`, `phrases/` and `templates/`. An error names the file and line.
pub fn read_language_content(directory: &Path) -> anyhow::Result<LanguageContent> {
    Ok(LanguageContent {
        lexicon: lexicon::read_lexicon(&directory.join("lexicon"))?,
        phrases: phrases::read_phrases(&directory.join("phrases"))?,
        templates: templates::read_templates(&directory.join("templates"))?,
    })
}
