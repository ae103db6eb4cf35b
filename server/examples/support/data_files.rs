//! Reads the tables and clips of a data directory, for evaluation and for training.

use std::path::Path;
use std::time::Duration;

use anyhow::{Context, Result};
use champa_server::audio::decode_audio_file;
use champa_server::speech::{Clip, SAMPLE_RATE};
use serde::Deserialize;
use serde::de::DeserializeOwned;

const MAX_CLIP_DURATION: Duration = Duration::from_secs(35);

/// A row of the `manifest.tsv` in a directory of clips.
#[derive(Deserialize)]
pub struct ManifestRow {
    pub file: String,
    pub text: String,
}

/// The fields of `Row` are column names. Quotation marks are part of a value.
pub fn read_tsv<Row: DeserializeOwned>(path: &Path) -> Result<Vec<Row>> {
    csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .quoting(false)
        .from_path(path)
        .and_then(|reader| reader.into_deserialize().collect())
        .with_context(|| format!("cannot read {}", path.display()))
}

pub async fn load_clip(directory: &Path, file: &str) -> Result<Clip> {
    let path = directory.join(file);
    let samples = decode_audio_file(&path, SAMPLE_RATE, MAX_CLIP_DURATION)
        .await
        .with_context(|| format!("cannot decode {}", path.display()))?;
    Ok(Clip::new(samples))
}
