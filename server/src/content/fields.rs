//! Parsing and validation shared by all content files.

use std::collections::HashMap;
use std::str::FromStr;

use anyhow::{Result, anyhow, bail, ensure};
use strum::VariantNames;

use crate::hashing::hash_bytes;
use crate::text::normalize_text;
use crate::text::script::{is_lao, is_thai};

const WORDING_SEPARATOR: char = '|';
const ID_DIGIT_COUNT: usize = 12;

/// Derives an ID from `parts` alone, so it survives reordering and moves between files.
pub fn create_id(prefix: char, parts: &[&str]) -> String {
    let hash = hash_bytes(parts.join("\t"));
    format!("{prefix}{}", &hash[..ID_DIGIT_COUNT])
}

/// Rejects Thai characters, which look like Lao ones but never match Lao input.
pub fn parse_text(value: &str) -> Result<String> {
    if let Some(character) = value.chars().find(|character| is_thai(*character)) {
        bail!(
            "`{value}` holds the Thai character U+{:04X}",
            u32::from(character)
        );
    }
    Ok(value.trim().to_owned())
}

/// Normalises typing variants, so that they change neither an ID nor a duplicate check.
pub fn parse_lao_text(value: &str) -> Result<String> {
    let text = parse_text(&normalize_text(value))?;
    ensure!(text.contains(is_lao), "`{text}` holds no Lao letter");
    Ok(text)
}

pub fn parse_wordings(value: &str) -> Result<Vec<String>> {
    let wordings: Vec<String> = value
        .split(WORDING_SEPARATOR)
        .map(parse_text)
        .collect::<Result<_>>()?;
    ensure!(
        !wordings.iter().any(String::is_empty),
        "`{value}` holds an empty wording"
    );
    Ok(wordings)
}

pub fn parse_variant<T: FromStr + VariantNames>(column: &str, value: &str) -> Result<T> {
    value.to_lowercase().parse().map_err(|_| {
        anyhow!(
            "`{column}` is `{value}`; expected one of {}",
            T::VARIANTS.join(", ")
        )
    })
}

/// Remembers where each key first appeared, so that a duplicate's error names both rows.
#[derive(Default)]
pub struct UniqueKeys {
    locations: HashMap<String, String>,
}

impl UniqueKeys {
    /// `key` also describes the value in the error message.
    pub fn insert(&mut self, key: String, location: &str) -> Result<()> {
        if let Some(first_location) = self.locations.get(&key) {
            bail!("duplicate {key}; the first is at {first_location}");
        }
        self.locations.insert(key, location.to_owned());
        Ok(())
    }
}
