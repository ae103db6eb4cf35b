//! gcin-voice is optional, so these tests use a directory of sine waves in its layout. The pitch
//! of the output shows which file was used.

use std::fs;

use tempfile::TempDir;

use super::measurement::{measure_contour, measure_longest_gap_ms, track_pitch};
use super::{MALE, synthesize_with_gcin_directory, write_sine_file};
use crate::language::Language::Zh;

fn create_gcin_directory(syllables: &[(&str, f32)]) -> TempDir {
    let directory = TempDir::new().unwrap();
    for &(name, frequency_hz) in syllables {
        let syllable_directory = directory.path().join(name);
        fs::create_dir(&syllable_directory).unwrap();
        write_sine_file(&syllable_directory.join("3.ogg"), frequency_hz);
    }
    directory
}

async fn synthesize_text(directory: &TempDir, text: &str) -> Vec<f32> {
    synthesize_with_gcin_directory(directory.path(), Zh, &[text], MALE)
        .await
        .remove(0)
}

fn contains_pitch(clip: &[f32], frequency_hz: f32) -> bool {
    const MIN_FRAME_COUNT: usize = 10;
    track_pitch(clip)
        .iter()
        .filter(|&pitch| (pitch - frequency_hz).abs() < 5.0)
        .count()
        >= MIN_FRAME_COUNT
}

#[tokio::test]
async fn a_third_tone_before_another_uses_the_second_tone_recording() {
    let directory = create_gcin_directory(&[("ㄋㄧ2", 250.0), ("ㄋㄧ3", 300.0)]);
    assert!(contains_pitch(
        &synthesize_text(&directory, "你").await,
        300.0
    ));
    assert!(contains_pitch(
        &synthesize_text(&directory, "你好").await,
        250.0
    ));
}

#[tokio::test]
async fn recorded_and_espeak_syllables_are_joined_without_a_gap() {
    let directory = create_gcin_directory(&[("ㄋㄧ3", 300.0)]);
    let clip = synthesize_text(&directory, "你来").await;
    assert!(clip.len() > synthesize_text(&directory, "你").await.len());
    assert_eq!(measure_longest_gap_ms(&clip), 0);
}

#[tokio::test]
async fn a_missing_neutral_tone_is_a_shortened_recording() {
    let directory = create_gcin_directory(&[("ㄇㄚ3", 300.0)]);
    let clip = synthesize_text(&directory, "吗").await;
    assert!(contains_pitch(&clip, 300.0));
    assert!(clip.len() < synthesize_text(&directory, "马").await.len());
}

#[tokio::test]
async fn a_missing_second_tone_rises_to_the_first_tone_recording() {
    let directory = create_gcin_directory(&[("ㄇㄚ", 300.0)]);
    let [start, _, end] = measure_contour(&synthesize_text(&directory, "麻").await);
    let [_, first_tone, _] = measure_contour(&synthesize_text(&directory, "妈").await);
    assert!(end - start > 2.0);
    assert!((first_tone - end).abs() < 2.0);
}

#[tokio::test]
async fn the_rhotic_suffix_takes_the_tone_of_its_syllable() {
    let directory = create_gcin_directory(&[("ㄦ3", 300.0)]);
    assert!(contains_pitch(
        &synthesize_text(&directory, "哪儿").await,
        300.0
    ));
}

#[tokio::test]
async fn espeak_speaks_tones_when_the_package_is_missing() {
    let directory = create_gcin_directory(&[]);
    let [_, middle, end] = measure_contour(&synthesize_text(&directory, "茶").await);
    assert!(end - middle > 1.0);
    let [_, middle, end] = measure_contour(&synthesize_text(&directory, "大").await);
    assert!(end - middle < -1.0);
}

#[tokio::test]
async fn espeak_replaces_a_corrupt_recording() {
    let directory = create_gcin_directory(&[("ㄇㄚ3", 300.0)]);
    fs::write(directory.path().join("ㄇㄚ3/3.ogg"), "corrupt").unwrap();
    assert!(!track_pitch(&synthesize_text(&directory, "马").await).is_empty());
}
