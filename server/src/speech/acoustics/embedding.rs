//! Runs Google's speech_embedding network.
//!
//! The file declares an input of 76 frames, but the network is convolutional in time. Feeding the
//! whole spectrogram to its first layer shares the work between overlapping windows. Two inner
//! layers are read because they resolve single phones better than the output does.

use std::path::Path;
use std::sync::Arc;

use anyhow::{Context, Result};
use ndarray::{Array2, Axis, concatenate, s};
use rten::{Model, ModelOptions, NodeId, RunOptions, ShapeInferenceMode, ThreadPool, Value};
use rten_tensor::NdTensor;
use rten_tensor::prelude::*;

const MEL_MODEL_FILE: &str = "melspectrogram.onnx";
const EMBEDDING_MODEL_FILE: &str = "embedding_model.onnx";
pub const MODEL_FILES: [&str; 2] = [MEL_MODEL_FILE, EMBEDDING_MODEL_FILE];

pub const EMBEDDING_LENGTH: usize = 480;
/// Spectrogram frames from one embedding to the next.
pub const EMBEDDING_STRIDE: usize = 4;

const INPUT_NODE: &str = "model/conv2d/Conv2D__6:0";
const NARROW_LAYER_NODE: &str = "model/max_pooling2d_2/MaxPool:0";
const WIDE_LAYER_NODE: &str = "model/tf.math.maximum_16/Maximum:0";
// The spectrogram frames that a layer sees on each side of its position.
const NARROW_CONTEXT_FRAMES: usize = 12;
const WIDE_CONTEXT_FRAMES: usize = 24;

const MEL_BAND_COUNT: usize = 32;
const MEL_WINDOW_LENGTH: usize = 512;
/// The network expects the scale of 16-bit samples.
const PEAK_AMPLITUDE: f32 = 12_000.0;
/// 55 dB below the peak. It makes digital silence and a quiet room look alike.
const POWER_FLOOR: f32 = 3.2e-6;
const LOG_POWER_OFFSET: f32 = 2.0;

pub struct Embedder {
    mel_model: Model,
    embedding_model: Model,
    input_node: NodeId,
    layer_nodes: [NodeId; 2],
}

impl Embedder {
    pub fn load(model_directory: &Path) -> Result<Self> {
        let embedding_model = load_model(&model_directory.join(EMBEDDING_MODEL_FILE))?;
        Ok(Self {
            mel_model: load_model(&model_directory.join(MEL_MODEL_FILE))?,
            input_node: embedding_model.node_id(INPUT_NODE)?,
            layer_nodes: [
                embedding_model.node_id(NARROW_LAYER_NODE)?,
                embedding_model.node_id(WIDE_LAYER_NODE)?,
            ],
            embedding_model,
        })
    }

    /// Returns a row of `EMBEDDING_LENGTH` values for each 40 ms of `samples`, as if they were
    /// spoken `speed` times as fast.
    pub fn embed_speech(&self, samples: &[f32], speed: f32) -> Result<Array2<f32>> {
        // The layers are too small to gain from threads.
        let options =
            RunOptions::default().with_thread_pool(Some(Arc::new(ThreadPool::with_num_threads(1))));
        let input = create_input(&self.compute_mel_powers(samples, options.clone())?, speed);
        let [narrow, wide] = self.embedding_model.run_n(
            vec![(self.input_node, input.into())],
            self.layer_nodes,
            Some(options),
        )?;
        let (narrow, wide) = (flatten_layer(narrow)?, flatten_layer(wide)?);
        let offset = (WIDE_CONTEXT_FRAMES - NARROW_CONTEXT_FRAMES) / EMBEDDING_STRIDE;
        Ok(concatenate(
            Axis(1),
            &[
                narrow.slice(s![offset..offset + wide.nrows(), ..]),
                wide.view(),
            ],
        )?)
    }

    fn compute_mel_powers(&self, samples: &[f32], options: RunOptions) -> Result<Array2<f32>> {
        let peak = samples
            .iter()
            .map(|sample| sample.abs())
            .fold(f32::EPSILON, f32::max);
        let scaled: Vec<f32> = samples
            .iter()
            .map(|sample| sample * PEAK_AMPLITUDE / peak)
            .collect();
        let padding = [0.0; MEL_WINDOW_LENGTH / 2];
        let padded = [&padding, scaled.as_slice(), &padding].concat();
        let input = NdTensor::from_data([1, padded.len()], padded);
        let decibels: NdTensor<f32, 4> = self
            .mel_model
            .run_one(input.into(), Some(options))?
            .try_into()?;
        let decibels =
            Array2::from_shape_vec((decibels.size(2), MEL_BAND_COUNT), decibels.to_vec())?;
        Ok(decibels.mapv(|level| 10_f32.powf(level / 10.0)))
    }
}

fn load_model(path: &Path) -> Result<Model> {
    ModelOptions::with_all_ops()
        // Inference would fix every layer to the declared input length.
        .shape_inference(ShapeInferenceMode::Off)
        .load_file(path)
        .with_context(|| format!("cannot load {}", path.display()))
}

fn create_input(mel_powers: &Array2<f32>, speed: f32) -> NdTensor<f32, 4> {
    let floor = mel_powers.iter().copied().fold(0.0, f32::max) * POWER_FLOOR;
    let compress = |power: f32| (power + floor).log10() + LOG_POWER_OFFSET;
    let silence = [compress(0.0); WIDE_CONTEXT_FRAMES * MEL_BAND_COUNT];
    let speech = change_speed(&mel_powers.mapv(compress), speed);
    let values: Vec<f32> = silence.into_iter().chain(speech).chain(silence).collect();
    NdTensor::from_data(
        [1, 1, values.len() / MEL_BAND_COUNT, MEL_BAND_COUNT],
        values,
    )
}

pub fn change_speed(frames: &Array2<f32>, speed: f32) -> Array2<f32> {
    let last_index = frames.nrows() - 1;
    let frame_count = (last_index as f32 / speed) as usize + 1;
    Array2::from_shape_fn((frame_count, frames.ncols()), |(frame, band)| {
        let position = frame as f32 * speed;
        let [before, after] =
            [0, 1].map(|offset| frames[[last_index.min(position as usize + offset), band]]);
        before + (after - before) * position.fract()
    })
}

/// Converts batch by channel by time by frequency to one row for each time.
fn flatten_layer(layer: Value) -> Result<Array2<f32>> {
    let layer: NdTensor<f32, 4> = layer.try_into()?;
    let [_, channel_count, frame_count, band_count] = layer.shape();
    Ok(Array2::from_shape_vec(
        (frame_count, channel_count * band_count),
        layer.permuted([0, 2, 1, 3]).to_vec(),
    )?)
}

#[cfg(test)]
mod tests {
    use ndarray::array;

    use super::*;

    #[test]
    fn a_higher_speed_interpolates_fewer_frames() {
        let frames = array![[0.0], [2.0], [4.0], [6.0]];

        assert_eq!(change_speed(&frames, 1.5), array![[0.0], [3.0], [6.0]]);
    }
}
