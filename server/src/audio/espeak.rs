//! Synthesises many short items in one espeak-ng process.

use std::time::Duration;

use anyhow::{Result, ensure};
use itertools::Itertools;
use rustc_hash::FxHashMap;
use tokio::process::Command;

use super::Voice;
use super::waveform::{count_samples, parse_pcm_s16le};
use crate::process::run_process;

pub const PROGRAM: &str = "espeak-ng";
const TIMEOUT: Duration = Duration::from_secs(60);
const WORDS_PER_MINUTE: &str = "140";
const VOICE_FILE_NAME: &str = "voice";
const WAV_HEADER_BYTES: usize = 44;
/// Longer than any silence inside an item, and shorter than the pause after a comma.
const MIN_SEPARATOR_LENGTH: usize = count_samples(200);

/// A shorter vocal tract: each formant's frequency, strength and width, in percent.
const FEMALE_FORMANTS: &str = "\
formant 0 105 80 150
formant 1 118 80 150
formant 2 118 80 150
formant 3 115 80 150
formant 4 115 80 150
formant 5 115 80 150
";

pub struct EspeakLanguage {
    /// The lines of a voice file that both voices share.
    pub settings: &'static str,
    /// The two arguments of the `pitch` setting: the bottom and the top of the range.
    pub male_pitch: [u32; 2],
    pub female_pitch: [u32; 2],
}

impl EspeakLanguage {
    fn format_voice_file(&self, voice: Voice) -> String {
        let ([bottom, top], formants) = match voice {
            Voice::Male => (self.male_pitch, ""),
            Voice::Female => (self.female_pitch, FEMALE_FORMANTS),
        };
        format!(
            "name champa\n{}\npitch {bottom} {top}\nflutter 0\nroughness 0\n{formants}",
            self.settings
        )
    }
}

/// Returns the samples of each distinct item, without surrounding silence.
///
/// espeak-ng interprets `[[`, control characters and more, so an item must be built from fixed
/// phoneme tables or consist of ASCII letters.
pub async fn synthesize_items(
    language: &EspeakLanguage,
    voice: Voice,
    items: Vec<String>,
) -> Result<FxHashMap<String, Vec<f32>>> {
    let items = items.into_iter().unique().collect_vec();
    if items.is_empty() {
        return Ok(FxHashMap::default());
    }
    let wav = run_espeak(&language.format_voice_file(voice), &items.join(",\n")).await?;
    let samples = parse_pcm_s16le(wav.get(WAV_HEADER_BYTES..).unwrap_or_default());
    let clips = split_at_separators(&samples);
    ensure!(
        clips.len() == items.len(),
        "{PROGRAM} returned {} clips for {} items",
        clips.len(),
        items.len()
    );
    Ok(items.into_iter().zip(clips).collect())
}

async fn run_espeak(voice_file: &str, input: &str) -> Result<Vec<u8>> {
    let directory = tempfile::tempdir()?;
    std::fs::write(directory.path().join(VOICE_FILE_NAME), voice_file)?;
    let mut command = Command::new(PROGRAM);
    command
        // The voice path is relative because espeak-ng lowercases it.
        .current_dir(&directory)
        .args(["--load", "-v", VOICE_FILE_NAME])
        .args(["--stdin", "--stdout", "-s", WORDS_PER_MINUTE]);
    Ok(run_process(&mut command, format!("{input}\n").as_bytes(), TIMEOUT).await?)
}

fn split_at_separators(samples: &[f32]) -> Vec<Vec<f32>> {
    samples
        .iter()
        .positions(|&sample| sample != 0.0)
        .map(|index| index..index + 1)
        .coalesce(|range, next| {
            if next.start - range.end < MIN_SEPARATOR_LENGTH {
                Ok(range.start..next.end)
            } else {
                Err((range, next))
            }
        })
        .map(|range| samples[range].to_vec())
        .collect()
}
