//! Runs a PP-OCR model on an image.

use std::path::Path;
use std::sync::{Arc, LazyLock};

use anyhow::{Context, Result};
use image::RgbImage;
use rayon::prelude::*;
use rten::{Model, RunOptions, ThreadPool};
use rten_tensor::NdTensor;

use crate::job_queue::count_cores;

/// rten's default pool has a thread for each physical core, ignoring CPU affinity and quotas.
static THREAD_POOL: LazyLock<Arc<ThreadPool>> =
    LazyLock::new(|| Arc::new(ThreadPool::with_num_threads(count_cores())));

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
        let options = RunOptions::default().with_thread_pool(Some(THREAD_POOL.clone()));
        Ok(self
            .model
            .run_one(input.into(), Some(options))?
            .try_into()?)
    }
}

/// Maps `items` on the models' thread pool.
///
/// `par_bridge` gives each thread one item at a time, which bounds memory. With `par_iter`, work
/// stealing would start further model runs inside unfinished ones.
pub fn map_in_parallel<T: Sync, U: Send>(items: &[T], map: impl Fn(&T) -> U + Sync) -> Vec<U> {
    let tasks = items.iter().enumerate().par_bridge();
    let mut results: Vec<_> =
        THREAD_POOL.run(|| tasks.map(|(index, item)| (index, map(item))).collect());
    results.sort_by_key(|&(index, _)| index);
    results.into_iter().map(|(_, result)| result).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn returns_results_in_the_order_of_the_items() {
        let items: Vec<u32> = (0..10_000).collect();
        assert_eq!(map_in_parallel(&items, |&item| item), items);
    }
}
