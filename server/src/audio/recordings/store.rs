//! Recordings are source files in `MEDIA_DIRECTORY/recordings`: `ID.m4a` and its credit in
//! `ID.txt`. They are not in the database, so no content import can lose them.

use std::fmt;
use std::fs;
use std::io::ErrorKind;
use std::path::{Path, PathBuf};
use std::time::{Duration, SystemTime};

use anyhow::{Context, Result};

use crate::audio::decode_audio;
use crate::files::write_atomically;
use crate::hashing::hash_bytes;
use crate::language::Language;
use crate::text::create_match_key;

const DIRECTORY_NAME: &str = "recordings";
const AUDIO_EXTENSION: &str = "m4a";
const CREDIT_EXTENSION: &str = "txt";
const ID_HASH_LENGTH: usize = 12;
/// Bounds memory only; the import enforces a lower limit.
const MAX_STORED_DURATION: Duration = Duration::from_secs(120);

/// Names the recording of a text, as in `lo-3fa9c1d2e4b5`. Texts that are an exact match after
/// normalisation have the same ID.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct RecordingId(pub(super) String);

impl RecordingId {
    pub fn new(language: Language, text: &str) -> Self {
        let hash = hash_bytes(create_match_key(text));
        Self(format!("{language}-{}", &hash[..ID_HASH_LENGTH]))
    }
}

impl fmt::Display for RecordingId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Recording {
    pub m4a: Vec<u8>,
    /// The speaker and the licence.
    pub credit: String,
}

impl Recording {
    pub async fn decode_samples(&self, sample_rate: u32) -> Result<Vec<f32>> {
        Ok(decode_audio(&self.m4a, sample_rate, MAX_STORED_DURATION).await?)
    }
}

#[derive(Clone, Debug)]
pub struct RecordingStore {
    directory: PathBuf,
}

impl RecordingStore {
    pub fn new(media_directory: &Path) -> Self {
        Self {
            directory: media_directory.join(DIRECTORY_NAME),
        }
    }

    pub fn has_recording(&self, id: &RecordingId) -> bool {
        self.get_path(id, AUDIO_EXTENSION).is_file()
    }

    pub async fn find_recording(
        &self,
        language: Language,
        text: &str,
    ) -> Result<Option<Recording>> {
        let id = RecordingId::new(language, text);
        let m4a = match tokio::fs::read(self.get_path(&id, AUDIO_EXTENSION)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => return Ok(None),
            result => result.context("cannot read a recording")?,
        };
        let credit = tokio::fs::read_to_string(self.get_path(&id, CREDIT_EXTENSION))
            .await
            .with_context(|| format!("cannot read the credit of recording {id}"))?;
        Ok(Some(Recording { m4a, credit }))
    }

    /// Changes whenever a recording is added, replaced or deleted; `None` before the first import.
    pub fn get_modification_time(&self) -> Option<SystemTime> {
        fs::metadata(&self.directory)
            .and_then(|metadata| metadata.modified())
            .ok()
    }

    /// Replaces any earlier recording with this ID.
    pub fn save_recording(&self, id: &RecordingId, recording: &Recording) -> Result<()> {
        fs::create_dir_all(&self.directory)
            // The audio file makes the recording visible, so it comes last.
            .and_then(|()| {
                write_atomically(
                    &self.get_path(id, CREDIT_EXTENSION),
                    recording.credit.as_bytes(),
                )
            })
            .and_then(|()| write_atomically(&self.get_path(id, AUDIO_EXTENSION), &recording.m4a))
            .with_context(|| format!("cannot write to {}", self.directory.display()))
    }

    fn get_path(&self, id: &RecordingId, extension: &str) -> PathBuf {
        self.directory.join(format!("{id}.{extension}"))
    }
}
