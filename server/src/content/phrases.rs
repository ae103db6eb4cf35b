//! Reads `phrases/TOPIC.tsv` and `examples/*.tsv`.

use std::path::Path;

use anyhow::{Result, ensure};

use super::fields::{UniqueKeys, parse_lao_text, parse_wordings};
use super::model::Phrase;
use super::table::{Columns, Row, list_files, read_table};

const COLUMNS: Columns = Columns {
    required: &["zh", "lao", "en"],
    optional: &[],
};

/// The topics for which the app has a title and an illustration.
const TOPICS: [&str; 15] = [
    "emergency",
    "basics",
    "social",
    "food",
    "shopping",
    "transport",
    "hotel",
    "border",
    "services",
    "medical",
    "safety",
    "work",
    "business",
    "daily",
    "signs",
];

/// The topic of a sentence outside the phrasebook.
pub const EXAMPLE_TOPIC: &str = "examples";

pub fn read_phrases(directory: &Path) -> Result<Vec<Phrase>> {
    let mut phrases = Vec::new();
    let mut keys = UniqueKeys::default();
    for path in list_files(directory, "tsv")? {
        let topic = parse_topic(&path)?;
        phrases.extend(read_table(&path, &COLUMNS, |row| {
            let phrase = parse_phrase(row, &topic)?;
            keys.insert(
                format!("phrase {} / {}", phrase.zh[0], phrase.lao[0]),
                row.location,
            )?;
            Ok(phrase)
        })?);
    }
    Ok(phrases)
}

/// Reads the sentences that only the app's dictionary uses. They are not imported.
pub fn read_examples(content_directory: &Path) -> Result<Vec<Phrase>> {
    let mut examples = Vec::new();
    for path in list_files(&content_directory.join("examples"), "tsv")? {
        examples.extend(read_table(&path, &COLUMNS, |row| {
            parse_phrase(row, EXAMPLE_TOPIC)
        })?);
    }
    Ok(examples)
}

fn parse_topic(path: &Path) -> Result<String> {
    let topic = path
        .file_stem()
        .unwrap_or_default()
        .to_string_lossy()
        .to_lowercase();
    ensure!(
        TOPICS.contains(&topic.as_str()),
        "{}: unknown topic `{topic}`; expected one of {}",
        path.display(),
        TOPICS.join(", ")
    );
    Ok(topic)
}

fn parse_phrase(row: &Row, topic: &str) -> Result<Phrase> {
    let zh = parse_wordings(row.get_required("zh")?)?;
    let lao = parse_wordings(&parse_lao_text(row.get_required("lao")?)?)?;
    let en = row.get_required("en")?.to_owned();
    Ok(Phrase::new(topic, zh, lao, en))
}
