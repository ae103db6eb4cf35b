//! Runs a PP-OCR model on an image.

use std::path::Path;

use anyhow::{Context, Result};
use image::RgbImage;
use rayon::prelude::*;
use rten::Model;
use rten_tensor::NdTensor;

use crate::job_queue::count_cores;

/// The statistics with which a model's input is standardised, in BGR order.
pub struct Normalization {
    pub mean: [f32; 3],
    pub deviation: [f32; 3],
}

pub struct ImageModel {
    model: Model,
    normalization: Normalization,
}

impl ImageModel {
    pub fn load(path: &Path, normalization: Normalization) -> Result<Self> {
        let model =
            Model::load_file(path).with_context(|| format!("cannot load {}", path.display()))?;
        Ok(Self {
            model,
            normalization,
        })
    }

    pub fn run<const RANK: usize>(&self, image: &RgbImage) -> Result<NdTensor<f32, RANK>> {
        let Normalization { mean, deviation } = self.normalization;
        let mut values = Vec::with_capacity(image.len());
        for channel in 0..3 {
            let samples = image.as_raw().iter().skip(2 - channel).step_by(3);
            values.extend(
                samples.map(|&sample| {
                    (f32::from(sample) / 255.0 - mean[channel]) / deviation[channel]
                }),
            );
        }
        let shape = [1, 3, image.height() as usize, image.width() as usize];
        let input = NdTensor::from_data(shape, values);
        Ok(self.model.run_one(input.into(), None)?.try_into()?)
    }
}

/// Maps `items` on the models' thread pool.
///
/// One chunk for each core bounds memory: with finer tasks, work stealing would start further
/// model runs inside unfinished ones.
pub fn map_in_parallel<T: Sync, U: Send>(items: &[T], map: impl Fn(&T) -> U + Sync) -> Vec<U> {
    let chunks = items.par_chunks(items.len().div_ceil(count_cores()).max(1));
    rten::thread_pool().run(|| {
        chunks
            .flat_map_iter(|chunk| chunk.iter().map(&map))
            .collect()
    })
}
