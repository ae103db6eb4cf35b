//! Generated signals for tests.

use std::f32::consts::TAU;

use super::SAMPLE_RATE;

const HARMONIC_COUNT: u8 = 10;

fn list_times(seconds: f32) -> impl Iterator<Item = f32> {
    let sample_count = (seconds * SAMPLE_RATE as f32) as usize;
    (0..sample_count).map(|index| index as f32 / SAMPLE_RATE as f32)
}

pub fn create_silence(seconds: f32) -> Vec<f32> {
    list_times(seconds).map(|_| 0.0).collect()
}

pub fn create_noise(seconds: f32, amplitude: f32) -> Vec<f32> {
    let mut random = fastrand::Rng::with_seed(1);
    list_times(seconds)
        .map(|_| amplitude * (2.0 * random.f32() - 1.0))
        .collect()
}

pub fn create_vowel(seconds: f32, pitch_hz: f32) -> Vec<f32> {
    let create_sample = |time: f32| {
        let harmonics = (1..=HARMONIC_COUNT).map(f32::from);
        harmonics
            .map(|harmonic| 0.2 * (TAU * pitch_hz * harmonic * time).sin() / harmonic)
            .sum()
    };
    list_times(seconds).map(create_sample).collect()
}
