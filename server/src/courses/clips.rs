//! The audio files of a course's words, examples and dialogue lines.

use anyhow::Result;

use super::manifest::CourseManifest;
use super::media::{MediaKind, MediaStore};
use super::narrator::{Narrator, SpeechRequest};
use super::word::Narration;
use crate::audio::encode_m4a_batch;

/// Bounds memory: a batch holds about 10 MB of samples.
const BATCH_SIZE: usize = 48;

/// Fills the audio fields of `manifest` and writes the clips that do not exist yet.
pub async fn attach_clips(
    manifest: &mut CourseManifest,
    narrator: &Narrator<'_>,
    media: &MediaStore,
) -> Result<()> {
    let mut urls = Vec::new();
    let mut requests = Vec::new();
    for (url, request) in assign_clip_urls(manifest, narrator) {
        if media.has_file(&url).await {
            continue;
        }
        if let Some(recording) = narrator.find_recording(&request) {
            media.write_file(&url, recording.m4a.clone()).await?;
        } else {
            urls.push(url);
            requests.push(request);
        }
    }
    for (urls, requests) in urls.chunks(BATCH_SIZE).zip(requests.chunks(BATCH_SIZE)) {
        let speech = narrator.render_speech(requests).await?;
        let clips: Vec<_> = requests.iter().map(|request| &speech[request]).collect();
        for (url, m4a) in urls.iter().zip(encode_m4a_batch(&clips).await?) {
            media.write_file(url, m4a).await?;
        }
    }
    Ok(())
}

/// Returns each assigned URL with the speech that its file holds.
fn assign_clip_urls(
    manifest: &mut CourseManifest,
    narrator: &Narrator,
) -> Vec<(String, SpeechRequest)> {
    let mut clips = Vec::new();
    let mut register_clip = |request: SpeechRequest| {
        let url = MediaKind::Clips.create_url(&narrator.hash_speech(&request), "m4a");
        let narration = Narration {
            audio_url: Some(url.clone()),
            voice: Some(narrator.get_voice_kind(&request)),
        };
        clips.push((url, request));
        narration
    };
    for word in &mut manifest.words {
        word.narration = register_clip(SpeechRequest::for_lao(&word.lao));
        let example = register_clip(SpeechRequest::for_lao(&word.example_lao));
        word.example_audio_url = example.audio_url;
        word.example_voice = example.voice;
    }
    for unit in &mut manifest.units {
        for (index, line) in unit.dialogue.iter_mut().enumerate() {
            line.narration =
                register_clip(SpeechRequest::for_dialogue_line(&line.sentence.lao, index));
        }
    }
    clips
}
