use std::fs;
use std::time::Duration;

use tempfile::TempDir;

use super::measurement::track_pitch;
use super::{MALE, synthesize_texts, write_sine_file};
use crate::audio::waveform::measure_rms;
use crate::audio::{DecodeError, SAMPLE_RATE, decode_audio, encode_m4a, encode_m4a_batch};
use crate::language::Language::Lo;

const MAX_DURATION: Duration = Duration::from_secs(5);
const SINE_FREQUENCY_HZ: f32 = 300.0;

fn encode_sine(extension: &str) -> Vec<u8> {
    let directory = TempDir::new().unwrap();
    let path = directory.path().join("sine").with_extension(extension);
    write_sine_file(&path, SINE_FREQUENCY_HZ);
    fs::read(path).unwrap()
}

async fn decode_bytes(bytes: &[u8]) -> Result<Vec<f32>, DecodeError> {
    decode_audio(bytes, SAMPLE_RATE, MAX_DURATION).await
}

#[tokio::test]
async fn an_encoded_clip_decodes_to_its_samples() {
    let clip = synthesize_texts(Lo, &["ສະບາຍດີ"], MALE).await.remove(0);
    let decoded = decode_bytes(&encode_m4a(&clip).await.unwrap())
        .await
        .unwrap();
    let errors: Vec<f32> = (0..clip.len())
        .map(|index| clip[index] - decoded[index])
        .collect();
    assert!(measure_rms(&errors) < 0.2 * measure_rms(&clip));
}

#[tokio::test]
async fn a_clip_has_the_same_bytes_alone_and_in_a_batch() {
    let clips = synthesize_texts(Lo, &["ສະບາຍດີ", "ນ້ຳ", "ຂອບໃຈ"], MALE).await;
    let files = encode_m4a_batch(&clips).await.unwrap();
    for (clip, file) in itertools::zip_eq(clips, files) {
        assert!(encode_m4a(&clip).await.unwrap() == file);
    }
}

#[tokio::test]
async fn decodes_the_formats_of_phones_browsers_and_recorders() {
    // Like a phone, ffmpeg writes the index of an m4a file at its end.
    for extension in ["m4a", "aac", "webm", "ogg", "wav", "mp3"] {
        let pitches = track_pitch(&decode_bytes(&encode_sine(extension)).await.unwrap());
        assert!(
            (pitches[pitches.len() / 2] - SINE_FREQUENCY_HZ).abs() < 5.0,
            "{extension}"
        );
    }
}

#[tokio::test]
async fn rejects_empty_truncated_and_unsupported_files() {
    for bytes in [
        &[],
        b"not audio".as_slice(),
        &encode_sine("m4a")[..1000],
        &encode_sine("aiff"),
    ] {
        assert!(matches!(
            decode_bytes(bytes).await,
            Err(DecodeError::InvalidAudio)
        ));
    }
}

#[tokio::test]
async fn rejects_a_playlist_that_names_another_file() {
    let directory = tempfile::Builder::new()
        .prefix("playlist")
        .tempdir()
        .unwrap();
    write_sine_file(&directory.path().join("sine.wav"), SINE_FREQUENCY_HZ);
    let directory_name = directory.path().file_name().unwrap().display();
    let playlist = format!("ffconcat version 1.0\nfile {directory_name}/sine.wav\n");
    assert!(matches!(
        decode_bytes(playlist.as_bytes()).await,
        Err(DecodeError::InvalidAudio)
    ));
}

#[tokio::test]
async fn rejects_audio_only_above_the_maximum_duration() {
    let wav = encode_sine("wav");
    let decode_with_limit = |limit_ms| decode_audio(&wav, 16_000, Duration::from_millis(limit_ms));
    assert_eq!(decode_with_limit(500).await.unwrap().len(), 8000);
    assert!(matches!(
        decode_with_limit(490).await,
        Err(DecodeError::TooLong(_))
    ));
}
