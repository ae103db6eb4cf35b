//! Encodes H.264 and AAC video that every phone plays.

use std::path::Path;
use std::time::Duration;

use anyhow::Result;
use tokio::process::Command;

use super::manifest::{Caption, VideoFile};
use super::media::{MediaKind, MediaStore};
use crate::audio::create_ffmpeg_command;
use crate::process::run_process;

pub const AUDIO_BITS_PER_SECOND: u32 = 32_000;
const ENCODE_TIMEOUT: Duration = Duration::from_mins(15);

const OUTPUT_OPTIONS: [[&str; 2]; 11] = [
    ["-codec:v", "libx264"],
    ["-profile:v", "main"],
    ["-pix_fmt", "yuv420p"],
    ["-codec:a", "aac"],
    ["-aac_coder", "fast"],
    ["-ac", "1"],
    ["-movflags", "+faststart"],
    // These make the bytes independent of the core count and of the input's metadata.
    ["-threads", "1"],
    ["-map_metadata", "-1"],
    ["-fflags", "+bitexact"],
    ["-flags", "+bitexact"],
];

pub struct EncodedVideo {
    pub mp4: Vec<u8>,
    poster_jpeg: Vec<u8>,
}

impl EncodedVideo {
    /// Runs an ffmpeg `command` that already has its inputs, filters and rate control.
    pub async fn encode(mut command: Command) -> Result<Self> {
        let directory = tempfile::tempdir()?;
        let path = directory.path().join("video.mp4");
        command
            .args(OUTPUT_OPTIONS.as_flattened())
            .args(["-b:a", &AUDIO_BITS_PER_SECOND.to_string()])
            .arg(&path);
        run_process(&mut command, &[], ENCODE_TIMEOUT).await?;
        Ok(Self {
            poster_jpeg: extract_poster(&path).await?,
            mp4: tokio::fs::read(path).await?,
        })
    }

    pub async fn save(self, media: &MediaStore, file: &VideoFile) -> Result<()> {
        media.write_file(&file.poster_url, self.poster_jpeg).await?;
        media.write_file(&file.url, self.mp4).await
    }
}

impl VideoFile {
    pub(super) fn new(
        kind: MediaKind,
        hash: &str,
        duration: Duration,
        captions: Vec<Caption>,
    ) -> Self {
        Self {
            url: kind.create_url(hash, "mp4"),
            poster_url: kind.create_url(hash, "jpg"),
            duration_sec: duration.as_secs_f64().ceil() as u32,
            captions,
        }
    }
}

async fn extract_poster(video_path: &Path) -> Result<Vec<u8>> {
    let mut command = create_ffmpeg_command();
    command
        .arg("-i")
        .arg(video_path)
        // JPEG always uses the BT.601 matrix.
        .args([
            "-filter:v",
            "format=rgb24,scale=out_color_matrix=bt601,format=yuvj420p",
        ])
        .args(["-frames:v", "1", "-q:v", "6", "-f", "mjpeg", "pipe:1"]);
    Ok(run_process(&mut command, &[], ENCODE_TIMEOUT).await?)
}
