//! Reads and validates the files of the content directory.

mod courses;
mod fields;
mod lexicon;
mod model;
mod phrases;
pub mod table;
mod templates;

use std::path::Path;

use serde::Serialize;

use crate::courses::manifest::CourseManifest;
pub use model::*;
pub use phrases::{EXAMPLE_TOPIC, read_examples};

/// Everything that an import stores.
#[derive(Debug, PartialEq, Serialize)]
pub struct Content {
    pub language: LanguageContent,
    /// Without media, in catalogue order.
    pub courses: Vec<CourseManifest>,
}

pub fn read_content(directory: &Path) -> anyhow::Result<Content> {
    let language = read_language_content(directory)?;
    let courses = courses::read_courses(&directory.join("courses"), &language.lexicon)?;
    Ok(Content { language, courses })
}

/// Reads `lexicon/`, `phrases/` and `templates/`. An error names the file and line.
pub fn read_language_content(directory: &Path) -> anyhow::Result<LanguageContent> {
    Ok(LanguageContent {
        lexicon: lexicon::read_lexicon(&directory.join("lexicon"))?,
        phrases: phrases::read_phrases(&directory.join("phrases"))?,
        templates: templates::read_templates(&directory.join("templates"))?,
    })
}
