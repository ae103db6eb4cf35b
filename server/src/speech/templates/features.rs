//! The feature vectors by which a clip and a template are compared.

use std::sync::LazyLock;

use anyhow::Result;
use ndarray::{Array2, Axis, concatenate};

use super::tone::{TONE_FEATURE_COUNT, compute_tone_features};
use crate::hashing::hash_bytes;
use crate::language::Language;
use crate::speech::acoustics::{EMBEDDING_STRIDE, INPUT_LENGTH, Network, NetworkShape};
use crate::speech::signal::track_pitch;

pub const PROJECTION_SHAPE: NetworkShape = NetworkShape {
    input_length: INPUT_LENGTH,
    hidden_length: 384,
    output_length: 62,
};
pub const FEATURE_LENGTH: usize = PROJECTION_SHAPE.output_length + TONE_FEATURE_COUNT;

/// Increment when a change alters the features, so that cached templates are rebuilt.
const FEATURE_VERSION: u32 = 3;
const PROJECTION_BYTES: &[u8] = include_bytes!("projection.bin");
/// The mean of a long clip is its speaker and microphone, but that of a short one is mostly its
/// word. The mean is therefore taken as if this many frames of zeros followed.
const MEAN_PRIOR_FRAMES: usize = 40;
const TONE_WEIGHT: f32 = 0.55;
/// Features have unit length, so one value rarely exceeds 127 / 200.
const QUANTIZATION_SCALE: f32 = 200.0;

/// Keeps what tells phones apart, and drops what tells a person in a room from a synthetic voice.
static PROJECTION: LazyLock<Network> =
    LazyLock::new(|| Network::from_bytes(PROJECTION_BYTES, PROJECTION_SHAPE));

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
/// `inputs` were computed from `samples` at that speed.
pub fn extract_features(
    inputs: &Array2<f32>,
    language: Language,
    samples: &[f32],
    speed: f32,
) -> Result<Array2<f32>> {
    let mut phonetic = PROJECTION.compute_outputs(inputs);
    let frame_count = phonetic.nrows();
    phonetic -= &(phonetic.sum_axis(Axis(0)) / (frame_count + MEAN_PRIOR_FRAMES) as f32);

    let pitch_frames =
        (0..frame_count).map(|index| ((index * EMBEDDING_STRIDE) as f32 * speed) as usize);
    let tonal = match language {
        Language::Zh => compute_tone_features(&track_pitch(samples), pitch_frames) * TONE_WEIGHT,
        // Lao tones differ by dialect and a template has only one, so the phone scorer judges them.
        Language::Lo => Array2::zeros((frame_count, TONE_FEATURE_COUNT)),
    };
    Ok(normalize_rows(concatenate(
        Axis(1),
        &[normalize_rows(phonetic).view(), tonal.view()],
    )?))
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
        let outputs = PROJECTION.compute_outputs(&Array2::ones((1, INPUT_LENGTH)));

        assert!(outputs.iter().all(|value| value.is_finite()));
    }
}
