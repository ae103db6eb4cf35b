//! TOML files whose errors name the line.

use std::path::{Path, PathBuf};

use anyhow::{Result, anyhow, ensure};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use toml::Spanned;

use crate::content::fields::parse_text;
use crate::content::table::read_text_file;

pub struct TomlFile {
    path: PathBuf,
    text: String,
}

impl TomlFile {
    pub fn read(path: &Path) -> Result<Self> {
        Ok(Self {
            path: path.to_owned(),
            text: read_text_file(path)?,
        })
    }

    pub fn parse<T: DeserializeOwned>(&self) -> Result<T> {
        toml::from_str(&self.text).map_err(|error| {
            let byte_offset = error.span().map_or(0, |span| span.start);
            anyhow!("{}: {}", self.format_location(byte_offset), error.message())
        })
    }

    /// Returns `path:line`.
    pub fn locate_value<T>(&self, value: &Spanned<T>) -> String {
        self.format_location(value.span().start)
    }

    fn format_location(&self, byte_offset: usize) -> String {
        let newline_count = self
            .text
            .bytes()
            .take(byte_offset)
            .filter(|byte| *byte == b'\n')
            .count();
        format!("{}:{}", self.path.display(), newline_count + 1)
    }
}

/// A string that is not empty and holds no Thai characters.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct Text(pub String);

impl TryFrom<String> for Text {
    type Error = anyhow::Error;

    fn try_from(value: String) -> Result<Self> {
        ensure!(!value.trim().is_empty(), "the text is empty");
        parse_text(&value).map(Self)
    }
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct LocalizedText {
    pub zh: Text,
    pub en: Text,
    pub lo: Text,
}
