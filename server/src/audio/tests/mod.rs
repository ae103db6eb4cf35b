//! Tests that run espeak-ng and ffmpeg and measure their output.

mod codec;
mod lao;
mod mandarin;
mod measurement;
mod synthesis;
mod utterance;

use std::path::Path;

use super::{
    DEFAULT_GCIN_VOICE_DIRECTORY, SpeechRate, Synthesizer, Utterance, Voice, VoiceSettings,
};
use crate::language::Language;
use crate::translation::test_support::get_translator;

const MALE: VoiceSettings = VoiceSettings {
    voice: Voice::Male,
    rate: SpeechRate::Normal,
};
const FEMALE: VoiceSettings = VoiceSettings {
    voice: Voice::Female,
    ..MALE
};
const SLOW: VoiceSettings = VoiceSettings {
    rate: SpeechRate::Slow,
    ..MALE
};

fn create_utterance(language: Language, text: &str) -> Utterance {
    Utterance::new(get_translator(), language, text)
}

async fn synthesize_texts(
    language: Language,
    texts: &[&str],
    settings: VoiceSettings,
) -> Vec<Vec<f32>> {
    synthesize_with_gcin_directory(
        DEFAULT_GCIN_VOICE_DIRECTORY.as_ref(),
        language,
        texts,
        settings,
    )
    .await
}

async fn synthesize_with_gcin_directory(
    directory: &Path,
    language: Language,
    texts: &[&str],
    settings: VoiceSettings,
) -> Vec<Vec<f32>> {
    let utterances = texts
        .iter()
        .map(|text| create_utterance(language, text))
        .collect();
    Synthesizer::new(directory)
        .synthesize_batch(utterances, settings)
        .await
        .unwrap()
}

/// Writes a half-second sine wave in the format that the extension of `path` names.
fn write_sine_file(path: &Path, frequency_hz: f32) {
    let source = format!("sine=frequency={frequency_hz}:duration=0.5");
    let status = std::process::Command::new("ffmpeg")
        .args([
            "-nostdin",
            "-loglevel",
            "error",
            "-f",
            "lavfi",
            "-i",
            &source,
        ])
        .arg(path)
        .status();
    assert!(status.unwrap().success());
}
