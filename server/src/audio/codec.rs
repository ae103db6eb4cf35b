//! Encodes and decodes with ffmpeg. An MP4 container needs a seekable file, so both directions
//! use a private temporary file that is deleted when the call ends or is cancelled.

use std::fs::Permissions;
use std::io::Write;
use std::os::unix::fs::PermissionsExt;
use std::path::Path;
use std::time::Duration;

use anyhow::{Context, Result};
use tokio::fs;
use tokio::process::Command;

use super::SAMPLE_RATE;
use super::waveform::parse_pcm_s16le;
use crate::error::{ApiError, ErrorCode};
use crate::process::{ProcessError, run_process};

pub const PROGRAM: &str = "ffmpeg";
const ENCODE_TIMEOUT: Duration = Duration::from_secs(120);
const DECODE_TIMEOUT: Duration = Duration::from_secs(20);
/// Each clip is an open file and an encoder in the ffmpeg process.
const MAX_CLIPS_PER_PROCESS: usize = 48;
const OWNER_ONLY_MODE: u32 = 0o700;

const AAC_OPTIONS: [[&str; 2]; 6] = [
    ["-codec:a", "aac"],
    ["-aac_coder", "fast"],
    ["-b:a", "48k"],
    ["-movflags", "+faststart"],
    // Without version strings, equal samples give equal bytes.
    ["-fflags", "+bitexact"],
    ["-flags:a", "+bitexact"],
];

/// What phones and browsers record, plus WAV and MP3. Playlist formats such as HLS and concat
/// are excluded because they make ffmpeg open other files.
const INPUT_RESTRICTIONS: [[&str; 2]; 3] = [
    ["-protocol_whitelist", "file"],
    ["-format_whitelist", "mov,matroska,ogg,aac,caf,amr,wav,mp3"],
    [
        "-codec_whitelist",
        "aac,alac,opus,vorbis,amrnb,amrwb,mp3float,pcm_u8,pcm_s16le,pcm_s24le,pcm_s32le,pcm_f32le",
    ],
];

#[derive(Debug, thiserror::Error)]
pub enum DecodeError {
    #[error("the file is not audio in a supported format")]
    InvalidAudio,
    #[error("the audio is longer than the maximum of {0:?}")]
    TooLong(Duration),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl From<DecodeError> for ApiError {
    fn from(error: DecodeError) -> Self {
        match error {
            DecodeError::InvalidAudio => Self::new(ErrorCode::InvalidAudio, error.to_string()),
            DecodeError::TooLong(_) => Self::new(ErrorCode::AudioTooLong, error.to_string()),
            DecodeError::Internal(cause) => cause.into(),
        }
    }
}

/// Encodes samples at [`SAMPLE_RATE`] as AAC in an `.m4a` file.
pub async fn encode_m4a(samples: &[f32]) -> Result<Vec<u8>> {
    Ok(run_encoder(&[samples]).await?.remove(0))
}

/// Gives the same bytes as [`encode_m4a`] for each clip, with far fewer process starts.
pub async fn encode_m4a_batch(clips: &[impl AsRef<[f32]>]) -> Result<Vec<Vec<u8>>> {
    let mut files = Vec::with_capacity(clips.len());
    for chunk in clips.chunks(MAX_CLIPS_PER_PROCESS) {
        files.extend(run_encoder(chunk).await?);
    }
    Ok(files)
}

/// Decodes an uploaded file to mono samples at `sample_rate`.
pub async fn decode_audio(
    bytes: &[u8],
    sample_rate: u32,
    max_duration: Duration,
) -> Result<Vec<f32>, DecodeError> {
    let mut file = tempfile::NamedTempFile::new().context("cannot create a temporary file")?;
    file.write_all(bytes)
        .context("cannot write the temporary file")?;
    decode_audio_file(file.path(), sample_rate, max_duration).await
}

pub async fn decode_audio_file(
    path: &Path,
    sample_rate: u32,
    max_duration: Duration,
) -> Result<Vec<f32>, DecodeError> {
    // ffmpeg would read a relative path with a colon as a protocol.
    let path = std::path::absolute(path).context("cannot resolve the audio path")?;
    let max_sample_count = (max_duration.as_secs_f64() * f64::from(sample_rate)) as usize;
    // The limit is on bytes because a time limit would trust the timestamps in the file.
    let output_byte_limit = (max_sample_count + 1) * size_of::<i16>();
    let mut command = create_ffmpeg_command();
    command
        .args(INPUT_RESTRICTIONS.as_flattened())
        .arg("-i")
        .arg(path)
        .args(["-fs", &output_byte_limit.to_string()])
        .args(["-map", "0:a:0", "-ac", "1", "-ar", &sample_rate.to_string()])
        .args(["-f", "s16le", "pipe:1"]);
    let samples = match run_process(&mut command, &[], DECODE_TIMEOUT).await {
        Ok(output) if !output.is_empty() => parse_pcm_s16le(&output),
        Ok(_) | Err(ProcessError::Failed { .. }) => return Err(DecodeError::InvalidAudio),
        Err(error) => return Err(DecodeError::Internal(error.into())),
    };
    if samples.len() > max_sample_count {
        return Err(DecodeError::TooLong(max_duration));
    }
    Ok(samples)
}

/// Pipes the clips as one stream, from which each output file takes its own range.
async fn run_encoder(clips: &[impl AsRef<[f32]>]) -> Result<Vec<Vec<u8>>> {
    let directory = tempfile::Builder::new()
        .permissions(Permissions::from_mode(OWNER_ONLY_MODE))
        .tempdir()?;
    let get_output_path = |index: usize| directory.path().join(format!("{index}.m4a"));
    let mut command = create_ffmpeg_command();
    command
        .args(["-f", "f32le", "-ac", "1", "-ar", &SAMPLE_RATE.to_string()])
        .args(["-i", "pipe:0"]);
    let mut input = Vec::new();
    for (index, clip) in clips.iter().enumerate() {
        let start = input.len();
        input.extend(clip.as_ref().iter().map(|sample| sample.to_le_bytes()));
        let end = input.len();
        command
            .arg("-filter:a")
            .arg(format!(
                "atrim=start_sample={start}:end_sample={end},asetpts=PTS-STARTPTS"
            ))
            .args(AAC_OPTIONS.as_flattened())
            .arg(get_output_path(index));
    }
    run_process(&mut command, input.as_flattened(), ENCODE_TIMEOUT).await?;

    let mut files = Vec::with_capacity(clips.len());
    for index in 0..clips.len() {
        files.push(fs::read(get_output_path(index)).await?);
    }
    Ok(files)
}

pub fn create_ffmpeg_command() -> Command {
    let mut command = Command::new(PROGRAM);
    command.args(["-nostdin", "-loglevel", "error"]);
    command
}
