//! The input of both networks: an embedding, and the band levels around it.

use anyhow::Result;
use itertools::Itertools;
use ndarray::{Array2, Axis, concatenate, stack};

use super::embedding::{EMBEDDING_LENGTH, EMBEDDING_STRIDE, Embedder};
use crate::speech::signal::{BAND_COUNT, HOP_LENGTH, MIN_BAND_LEVEL, compute_band_levels};

pub const INPUT_LENGTH: usize = EMBEDDING_LENGTH + BAND_OFFSETS.len() * BAND_COUNT;

/// The embedding ends at 3.8 kHz, so the band levels at these offsets, in 10 ms, accompany it.
const BAND_OFFSETS: [f32; 7] = [-6.0, -4.0, -2.0, 0.0, 2.0, 4.0, 6.0];
/// Frames of 10 ms from one row of dense inputs to the next.
pub const DENSE_STRIDE: usize = EMBEDDING_STRIDE / 2;

/// Returns a row for each 40 ms of `samples`, at `speed` times their speed.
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

/// Returns a row for each 20 ms, because a consonant can be shorter than the embedding's stride.
/// `first_pass` is the result of [`compute_inputs`] at speed 1, and gives every second row.
pub fn compute_dense_inputs(
    embedder: &Embedder,
    samples: &[f32],
    first_pass: &Array2<f32>,
) -> Result<Array2<f32>> {
    let offset = samples.len().min(DENSE_STRIDE * HOP_LENGTH);
    let second_pass = compute_inputs(embedder, &samples[offset..], 1.0)?;
    let rows = first_pass.outer_iter().interleave(second_pass.outer_iter());
    Ok(stack(Axis(0), &rows.collect_vec())?)
}
