//! The feature vectors by which a clip and a template are compared.

use std::sync::LazyLock;

use anyhow::Result;
use ndarray::{Array2, Axis, concatenate};

use super::embedding::{EMBEDDING_LENGTH, EMBEDDING_STRIDE, Embedder};
use super::projection::{PROJECTED_LENGTH, Projection};
use super::tone::{TONE_FEATURE_COUNT, compute_tone_features};
use crate::hashing::hash_bytes;
use crate::speech::signal::{BAND_COUNT, MIN_BAND_LEVEL, compute_band_levels, track_pitch};

pub const FEATURE_LENGTH: usize = PROJECTED_LENGTH + TONE_FEATURE_COUNT;
pub const INPUT_LENGTH: usize = EMBEDDING_LENGTH + BAND_OFFSETS.len() * BAND_COUNT;

/// Increment when a change alters the features, so that cached templates are rebuilt.
const FEATURE_VERSION: u32 = 2;
/// Written by `examples/train_speech_projection`.
const PROJECTION_BYTES: &[u8] = include_bytes!("projection.bin");
/// The embedding ends at 3.8 kHz, so the band levels at these offsets, in 10 ms, accompany it.
const BAND_OFFSETS: [f32; 7] = [-6.0, -4.0, -2.0, 0.0, 2.0, 4.0, 6.0];
/// The mean of a long clip is its speaker and microphone, but that of a short one is mostly its
/// word. The mean is therefore taken as if this many frames of zeros followed.
const MEAN_PRIOR_FRAMES: usize = 40;
const TONE_WEIGHT: f32 = 0.55;
/// Features have unit length, so one value rarely exceeds 127 / 200.
const QUANTIZATION_SCALE: f32 = 200.0;

static PROJECTION: LazyLock<Projection> =
    LazyLock::new(|| Projection::from_bytes(PROJECTION_BYTES, INPUT_LENGTH));

/// Identifies the features, for cache keys.
pub static FEATURE_FINGERPRINT: LazyLock<String> =
    LazyLock::new(|| format!("{FEATURE_VERSION}-{}", hash_bytes(PROJECTION_BYTES)));

/// Features at one signed byte for each value.
#[derive(Debug, Clone, PartialEq)]
pub struct Template {
    pub frames: Vec<[u8; FEATURE_LENGTH]>,
}

impl Template {
    pub fn from_features(features: &Array2<f32>) -> Self {
        let quantize = |value: f32| ((value * QUANTIZATION_SCALE).round() as i8).cast_unsigned();
        let frames = features
            .outer_iter()
            .map(|row| std::array::from_fn(|index| quantize(row[index])));
        Self {
            frames: frames.collect(),
        }
    }

    /// Returns every `frame_step`-th frame.
    pub fn to_features(&self, frame_step: usize) -> Array2<f32> {
        let restore = |byte: u8| f32::from(byte.cast_signed()) * QUANTIZATION_SCALE.recip();
        let frames = self
            .frames
            .iter()
            .step_by(frame_step)
            .map(|frame| frame.map(restore));
        Array2::from(frames.collect::<Vec<_>>())
    }
}

/// Returns a unit vector for each 40 ms of `samples`, as if they were spoken `speed` times as fast.
pub fn extract_features(embedder: &Embedder, samples: &[f32], speed: f32) -> Result<Array2<f32>> {
    let mut phonetic = PROJECTION.project_frames(&compute_inputs(embedder, samples, speed)?);
    let frame_count = phonetic.nrows();
    phonetic -= &(phonetic.sum_axis(Axis(0)) / (frame_count + MEAN_PRIOR_FRAMES) as f32);

    let pitch_frames =
        (0..frame_count).map(|index| ((index * EMBEDDING_STRIDE) as f32 * speed) as usize);
    let tonal = compute_tone_features(&track_pitch(samples), pitch_frames) * TONE_WEIGHT;
    Ok(normalize_rows(concatenate(
        Axis(1),
        &[normalize_rows(phonetic).view(), tonal.view()],
    )?))
}

/// Returns the projection's input for each 40 ms of `samples`, at `speed` times their speed.
pub fn compute_inputs(embedder: &Embedder, samples: &[f32], speed: f32) -> Result<Array2<f32>> {
    let embeddings = embedder.embed_speech(samples, speed)?;
    let levels = compute_band_levels(samples);
    let shape = (embeddings.nrows(), BAND_OFFSETS.len() * BAND_COUNT);
    let context = Array2::from_shape_fn(shape, |(row, column)| {
        let frame = ((row * EMBEDDING_STRIDE) as f32 + BAND_OFFSETS[column / BAND_COUNT]) * speed;
        levels
            .get((frame as usize, column % BAND_COUNT))
            .filter(|_| frame >= 0.0)
            .map_or(MIN_BAND_LEVEL, |&level| level)
    });
    Ok(concatenate(Axis(1), &[embeddings.view(), context.view()])?)
}

pub fn normalize_rows(mut matrix: Array2<f32>) -> Array2<f32> {
    for mut row in matrix.outer_iter_mut() {
        let length = row.dot(&row).sqrt();
        row /= length.max(f32::EPSILON);
    }
    matrix
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn quantization_keeps_features_within_half_a_step() {
        let features = normalize_rows(Array2::from_shape_fn(
            (3, FEATURE_LENGTH),
            |(row, column)| ((row + column) as f32).sin(),
        ));

        let errors = Template::from_features(&features).to_features(1) - features;

        assert!(
            errors
                .iter()
                .all(|error| error.abs() <= 0.51 / QUANTIZATION_SCALE)
        );
    }

    #[test]
    fn the_projection_is_finite() {
        let outputs = PROJECTION.project_frames(&Array2::ones((1, INPUT_LENGTH)));

        assert!(outputs.iter().all(|value| value.is_finite()));
    }
}
