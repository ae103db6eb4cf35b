//! Imports a directory of human recordings.

use std::collections::HashSet;
use std::fs;
use std::path::{Path, PathBuf};
use std::time::Duration;

use anyhow::{Context, Result};
use futures_util::{StreamExt, stream};
use itertools::Itertools;

use super::script::list_script_lines;
use super::{Recording, RecordingId, RecordingStore};
use crate::audio::waveform::{count_samples, finalize_clip, measure_speech_level, trim_silence};
use crate::audio::{DecodeError, SAMPLE_RATE, decode_audio_file, encode_m4a};
use crate::content::Content;
use crate::job_queue::count_cores;
use crate::language::Language;

const LANGUAGES: [Language; 2] = [Language::Lo, Language::Zh];
const MAX_DURATION: Duration = Duration::from_secs(30);
/// -50 dBFS
const MIN_SPEECH_LEVEL: f32 = 0.003;
/// Keeps a quiet consonant at either end.
const TRIM_MARGIN: usize = count_samples(60);

#[derive(Debug, thiserror::Error)]
pub enum ImportError {
    #[error("the name is neither a file_name of the script nor a text of the content")]
    UnknownText,
    #[error("the audio is silent")]
    Silent,
    #[error(transparent)]
    Codec(#[from] DecodeError),
}

#[derive(Debug, Default)]
pub struct ImportReport {
    pub imported_count: usize,
    pub skipped_files: Vec<(PathBuf, ImportError)>,
}

/// Skips each file that is unusable. Only a fault of the machine, such as a missing ffmpeg or a
/// full disk, ends the import.
pub async fn import_recordings(
    content: &Content,
    store: &RecordingStore,
    directory: &Path,
    credit: &str,
) -> Result<ImportReport> {
    let known_ids: HashSet<RecordingId> = LANGUAGES
        .into_iter()
        .flat_map(|language| list_script_lines(content, language))
        .map(|line| line.id)
        .collect();
    let paths = list_visible_files(directory)
        .with_context(|| format!("cannot read {}", directory.display()))?;
    let mut conversions = stream::iter(paths)
        .map(async |path| (convert_file(&path, &known_ids).await, path))
        .buffered(count_cores());

    let mut report = ImportReport::default();
    while let Some((result, path)) = conversions.next().await {
        match result {
            Ok((id, m4a)) => {
                let credit = credit.to_owned();
                store.save_recording(&id, &Recording { m4a, credit })?;
                report.imported_count += 1;
            }
            Err(ImportError::Codec(DecodeError::Internal(error))) => {
                return Err(error.context(format!("cannot convert {}", path.display())));
            }
            Err(error) => report.skipped_files.push((path, error)),
        }
    }
    Ok(report)
}

/// Omits the hidden files that macOS adds to directories and archives.
fn list_visible_files(directory: &Path) -> std::io::Result<Vec<PathBuf>> {
    fs::read_dir(directory)?.process_results(|entries| {
        entries
            .filter(|entry| !entry.file_name().to_string_lossy().starts_with('.'))
            .map(|entry| entry.path())
            .sorted()
            .collect()
    })
}

async fn convert_file(
    path: &Path,
    known_ids: &HashSet<RecordingId>,
) -> Result<(RecordingId, Vec<u8>), ImportError> {
    let id = identify_file(path, known_ids).ok_or(ImportError::UnknownText)?;
    let samples = decode_audio_file(path, SAMPLE_RATE, MAX_DURATION).await?;
    if measure_speech_level(&samples) < MIN_SPEECH_LEVEL {
        return Err(ImportError::Silent);
    }
    let clip = finalize_clip(trim_silence(&samples, TRIM_MARGIN));
    Ok((id, encode_m4a(&clip).await.map_err(DecodeError::Internal)?))
}

fn identify_file(path: &Path, known_ids: &HashSet<RecordingId>) -> Option<RecordingId> {
    let name = path.file_stem()?.to_str()?.trim();
    LANGUAGES
        .into_iter()
        .map(|language| RecordingId::new(language, name))
        .chain([RecordingId(name.to_lowercase())])
        .find(|id| known_ids.contains(id))
}
