//! `import-video`: a teacher's own video, which replaces a unit's narrated lesson.

use std::path::{self, Path, PathBuf};
use std::time::Duration;

use anyhow::{Context, Result, ensure};
use clap::Args;
use clap::builder::NonEmptyStringValueParser;
use tokio::process::Command;

use super::manifest::{Caption, VideoFile};
use super::media::{MediaKind, MediaStore};
use super::package::MAX_PACKAGE_BYTES;
use super::video::{AUDIO_BITS_PER_SECOND, EncodedVideo};
use super::word::Sentence;
use crate::audio::{SAMPLE_RATE, create_ffmpeg_command};
use crate::config::Config;
use crate::content::table::{Columns, Row, read_table};
use crate::db;
use crate::db::content::load_content;
use crate::db::teacher_videos::{TeacherVideo, save_teacher_video};
use crate::hashing::hash_bytes;
use crate::process::run_process;
use crate::text::normalize_text;

const PROBE_TIMEOUT: Duration = Duration::from_secs(30);
/// The part of a package that is kept for clips, posters, the manifest and container overhead.
const RESERVED_PACKAGE_BYTES: usize = 6_000_000;
/// Below this a speaker's lips cannot be seen.
const MIN_VIDEO_BITS_PER_SECOND: u32 = 48_000;
const MAX_VIDEO_BITS_PER_SECOND: u32 = 800_000;
/// At most 640 pixels on the long side and 15 frames a second.
const VIDEO_FILTER: &str =
    "scale=640:640:force_original_aspect_ratio=decrease:force_divisible_by=2,fps=15";
const CAPTION_COLUMNS: Columns = Columns {
    required: &["start", "end", "lao", "zh", "en"],
    optional: &[],
};

#[derive(Args)]
pub struct VideoImport {
    /// For example travel-greetings
    unit_id: String,
    /// A video with sound, in any format that ffmpeg reads
    file: PathBuf,
    /// The teacher and the licence, as the app shows them
    #[arg(long, value_parser = NonEmptyStringValueParser::new())]
    credit: String,
    /// A tab-separated file with the columns start, end, lao, zh and en
    #[arg(long)]
    captions: Option<PathBuf>,
}

impl VideoImport {
    pub async fn run(self, config: &Config) -> Result<()> {
        let pool = db::connect_and_migrate(&config.database_url).await?;
        let courses = load_content(&pool).await?.content.courses;
        let manifest = courses
            .iter()
            .find(|manifest| manifest.course.unit_ids.contains(&self.unit_id));
        let unit_count = manifest
            .with_context(|| format!("no unit has the ID {}", self.unit_id))?
            .units
            .len();
        // ffmpeg would read a relative path with a colon as a protocol.
        let path = path::absolute(&self.file)?;
        let describe_failure = || format!("{} is not a video with sound", path.display());
        let duration = probe_duration(&path).await.with_context(describe_failure)?;
        let captions = self
            .captions
            .map(|path| read_captions(&path, duration))
            .transpose()?;
        let bit_rate = calculate_video_bit_rate(duration, unit_count)?;
        let video = transcode_video(&path, bit_rate)
            .await
            .with_context(describe_failure)?;
        let file = VideoFile::new(
            MediaKind::TeacherVideos,
            &hash_bytes(&video.mp4),
            duration,
            captions.unwrap_or_default(),
        );
        video
            .save(&MediaStore::new(&config.media_directory), &file)
            .await?;
        let video = TeacherVideo {
            unit_id: self.unit_id,
            credit: self.credit,
            file,
        };
        save_teacher_video(&pool, &video).await?;
        println!(
            "Imported the video of {} as {}",
            video.unit_id, video.file.url
        );
        Ok(())
    }
}

async fn probe_duration(path: &Path) -> Result<Duration> {
    let mut command = Command::new("ffprobe");
    command
        .args(["-loglevel", "error", "-show_entries", "format=duration"])
        .args(["-of", "csv=p=0"])
        .arg(path);
    let output = run_process(&mut command, &[], PROBE_TIMEOUT).await?;
    let seconds = str::from_utf8(&output)?.trim().parse()?;
    Ok(Duration::try_from_secs_f64(seconds)?)
}

/// Gives each unit an equal share of the package, so that it fits when all have a teacher's video.
fn calculate_video_bit_rate(duration: Duration, unit_count: usize) -> Result<u32> {
    let budget_bytes = (MAX_PACKAGE_BYTES - RESERVED_PACKAGE_BYTES) / unit_count;
    let budget_bits = budget_bytes as f64 * f64::from(u8::BITS);
    let seconds = duration.as_secs_f64();
    let max_seconds = budget_bits / f64::from(MIN_VIDEO_BITS_PER_SECOND + AUDIO_BITS_PER_SECOND);
    ensure!(
        seconds <= max_seconds,
        "the video lasts {seconds:.0} s; the maximum for {unit_count} units is {max_seconds:.0} s"
    );
    let total_bit_rate = (budget_bits / seconds) as u32;
    Ok((total_bit_rate - AUDIO_BITS_PER_SECOND).min(MAX_VIDEO_BITS_PER_SECOND))
}

async fn transcode_video(path: &Path, bit_rate: u32) -> Result<EncodedVideo> {
    let mut command = create_ffmpeg_command();
    command
        .arg("-i")
        .arg(path)
        .args(["-map", "0:V:0", "-map", "0:a:0", "-filter:v", VIDEO_FILTER])
        .args([
            "-filter:a",
            "loudnorm=I=-18",
            "-ar",
            &SAMPLE_RATE.to_string(),
        ])
        .args(["-crf", "24", "-maxrate", &bit_rate.to_string()])
        .args(["-bufsize", &(2 * bit_rate).to_string()]);
    EncodedVideo::encode(command).await
}

fn read_captions(path: &Path, duration: Duration) -> Result<Vec<Caption>> {
    let duration_sec = duration.as_secs_f64().ceil();
    let mut previous_end_sec = 0.0;
    read_table(path, &CAPTION_COLUMNS, |row| {
        let start_sec = parse_seconds(row, "start")?;
        let end_sec = parse_seconds(row, "end")?;
        ensure!(
            previous_end_sec <= start_sec && start_sec < end_sec && end_sec <= duration_sec,
            "{start_sec} to {end_sec} s is not a range within {previous_end_sec} to {duration_sec} s"
        );
        previous_end_sec = end_sec;
        let sentence = Sentence::from_spaced_lao(
            &normalize_text(row.get_required("lao")?),
            row.get_required("zh")?.to_owned(),
            row.get_required("en")?.to_owned(),
        );
        Ok(Caption {
            start_sec,
            end_sec,
            sentence,
        })
    })
}

/// Accepts the decimal comma, which a spreadsheet in a Lao locale writes.
fn parse_seconds(row: &Row, column: &str) -> Result<f64> {
    let value = row.get_required(column)?;
    value
        .replace(',', ".")
        .parse()
        .with_context(|| format!("`{column}` is `{value}`; expected seconds, such as 12.5"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn fits_six_five_minute_videos_in_one_package() {
        let bit_rate = calculate_video_bit_rate(Duration::from_secs(300), 6).unwrap();

        let byte_count = 6 * 300 * (bit_rate + AUDIO_BITS_PER_SECOND) as usize / 8;
        assert!(byte_count + RESERVED_PACKAGE_BYTES <= MAX_PACKAGE_BYTES);
    }

    #[test]
    fn rejects_a_video_too_long_for_its_share_of_the_package() {
        let error = calculate_video_bit_rate(Duration::from_secs(600), 6).unwrap_err();

        assert_eq!(
            error.to_string(),
            "the video lasts 600 s; the maximum for 6 units is 317 s"
        );
    }
}
