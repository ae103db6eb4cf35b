//! Renders a unit as a narrated video: still slides over a soundtrack.

mod artwork;
mod canvas;
mod script;
mod slides;
mod timeline;
mod word_slide;

use std::collections::HashMap;
use std::fmt::Write;
use std::fs::{self, File};
use std::path::Path;

use anyhow::Result;
use itertools::Itertools;

pub use self::artwork::Artwork;
use self::script::Script;
use self::slides::render_slide;
use self::timeline::{FRAMES_PER_SECOND, Timeline};
use super::manifest::{CourseManifest, Unit, VideoFile};
use super::media::{MediaKind, MediaStore};
use super::narrator::{Narrator, SpeechRequest};
use super::video::EncodedVideo;
use super::word::VoiceKind;
use crate::audio::{SAMPLE_RATE, create_ffmpeg_command};
use crate::hashing::hash_value;
use crate::language::Language;
use crate::priority::run_at_low_priority;

/// Increment when a change alters the picture or the timing, so that cached lessons are rebuilt.
const RENDER_VERSION: u32 = 1;
const KEYFRAME_INTERVAL_SECONDS: u32 = 10;
/// The matrix is named here and in the stream, because players guess differently without it.
const COLOR_FILTER: &str = "scale=out_color_matrix=bt709,format=yuv420p";
/// An ffconcat file that gives each slide's image and duration.
const PLAYLIST_FILE_NAME: &str = "slides.ffconcat";
const SOUNDTRACK_FILE_NAME: &str = "soundtrack.f32le";

pub struct Lesson<'a> {
    unit_id: &'a str,
    script: Script,
    narrator: &'a Narrator<'a>,
    artwork: &'a Artwork,
}

impl<'a> Lesson<'a> {
    pub fn new(
        manifest: &CourseManifest,
        unit: &'a Unit,
        narrator: &'a Narrator,
        artwork: &'a Artwork,
    ) -> Self {
        Self {
            unit_id: &unit.id,
            script: Script::new(manifest, unit),
            narrator,
            artwork,
        }
    }

    pub fn get_voice_kind(&self) -> VoiceKind {
        let requests = self.script.list_speech();
        let mut lao_requests = requests
            .iter()
            .filter(|request| request.language == Language::Lo);
        if lao_requests.all(|request| self.narrator.find_recording(request).is_some()) {
            VoiceKind::Recorded
        } else {
            VoiceKind::Synthetic
        }
    }

    pub async fn render_if_absent(self, media: &MediaStore) -> Result<VideoFile> {
        let hash = self.hash_inputs();
        let metadata_url = MediaKind::Lessons.create_url(&hash, "json");
        if let Some(file) = find_cached_lesson(media, &metadata_url).await {
            return Ok(file);
        }
        let speech = self
            .narrator
            .render_speech(&self.script.list_speech())
            .await?;
        let directory = tempfile::tempdir()?;
        let (script, artwork, directory_path) = (
            self.script,
            self.artwork.clone(),
            directory.path().to_owned(),
        );
        let timeline = run_at_low_priority(move || {
            write_encoder_inputs(&script, &speech, &artwork, &directory_path)
        })
        .await?;
        let file = VideoFile::new(
            MediaKind::Lessons,
            &hash,
            timeline.duration(),
            timeline.captions,
        );
        let video = encode_lesson(directory.path()).await?;
        video.save(media, &file).await?;
        media
            .write_file(&metadata_url, serde_json::to_vec(&file)?)
            .await?;
        tracing::info!(
            duration_sec = file.duration_sec,
            "rendered lesson {}",
            self.unit_id
        );
        Ok(file)
    }

    fn hash_inputs(&self) -> String {
        let speech = self.script.list_speech();
        let speech_hashes = speech
            .iter()
            .map(|request| self.narrator.hash_speech(request))
            .collect_vec();
        let artwork_hash = self
            .artwork
            .hash_with_illustrations(&slides::list_illustrations(&self.script));
        hash_value(&(RENDER_VERSION, &self.script, speech_hashes, artwork_hash))
    }
}

async fn find_cached_lesson(media: &MediaStore, metadata_url: &str) -> Option<VideoFile> {
    let metadata = media.read_file(metadata_url).await.ok()?;
    let file: VideoFile = serde_json::from_slice(&metadata).ok()?;
    (media.has_file(&file.url).await && media.has_file(&file.poster_url).await).then_some(file)
}

/// Writes the soundtrack, the slides and their playlist into `directory`.
fn write_encoder_inputs(
    script: &Script,
    speech: &HashMap<SpeechRequest, Vec<f32>>,
    artwork: &Artwork,
    directory: &Path,
) -> Result<Timeline> {
    let timeline = Timeline::new(&script.scenes, speech);
    let mut soundtrack = File::create(directory.join(SOUNDTRACK_FILE_NAME))?;
    timeline.write_soundtrack(&script.scenes, speech, &mut soundtrack)?;

    let mut playlist = String::new();
    for (index, duration) in timeline.scene_durations.iter().enumerate() {
        fs::write(
            directory.join(format!("{index}.png")),
            render_slide(script, index, artwork)?,
        )?;
        writeln!(
            playlist,
            "file {index}.png\nduration {}",
            duration.as_secs_f64()
        )?;
    }
    // ffmpeg ignores the duration of the last entry, so the last slide is listed again.
    writeln!(playlist, "file {}.png", script.scenes.len() - 1)?;
    fs::write(directory.join(PLAYLIST_FILE_NAME), playlist)?;
    Ok(timeline)
}

async fn encode_lesson(input_directory: &Path) -> Result<EncodedVideo> {
    let keyframe_interval = KEYFRAME_INTERVAL_SECONDS * FRAMES_PER_SECOND;
    let mut command = create_ffmpeg_command();
    command
        .args(["-f", "concat", "-i"])
        .arg(input_directory.join(PLAYLIST_FILE_NAME))
        .args(["-f", "f32le", "-ar", &SAMPLE_RATE.to_string(), "-i"])
        .arg(input_directory.join(SOUNDTRACK_FILE_NAME))
        .args([
            "-filter:v",
            &format!("{COLOR_FILTER},fps={FRAMES_PER_SECOND}"),
        ])
        .args(["-colorspace", "bt709", "-preset", "veryfast", "-crf", "28"])
        .args(["-bf", "0", "-g", &keyframe_interval.to_string()]);
    EncodedVideo::encode(command).await
}
