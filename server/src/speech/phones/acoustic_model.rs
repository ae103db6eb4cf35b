//! The Gaussian mixtures of the senones. All senones of a phone weight the same codebook.

use std::fs;
use std::path::Path;

use anyhow::{Context, Result};
use ndarray::{Array2, Array3, Array4, ArrayView3, Axis, concatenate};

use super::definition::ModelDefinition;
use super::model_file::{parse_gaussian_parameters, parse_mixture_weights};
use crate::speech::signal::{CEPSTRUM_LENGTH, STREAM_COUNT};

pub const MODEL_FILES: [&str; 4] = ["mdef", "means", "variances", "sendump"];

const CODEBOOK_SIZE: usize = 128;
/// The other Gaussians of a codebook add almost nothing to a frame's likelihood.
const SELECTED_GAUSSIAN_COUNT: usize = 4;
const VARIANCE_FLOOR: f32 = 1e-4;
/// Foreign phones lie further from the means than English ones do.
const VARIANCE_SCALE: f32 = 1.3;
/// A stored weight `w` stands for 1.0001 ^ (-1024 w).
const LOG_WEIGHT_STEP: f32 = -0.102_395;

pub struct PhoneModel {
    pub(super) definition: ModelDefinition,
    /// For each stream, the matrix that maps `[x², x, 1]` to the log density of every Gaussian.
    density_matrices: [Array2<f32>; STREAM_COUNT],
    /// Stream by Gaussian by senone.
    mixture_weights: Array3<u8>,
}

/// The Gaussians of one codebook that are nearest to one frame.
pub struct GaussianSelection {
    max_log_density: f32,
    indices: [u8; SELECTED_GAUSSIAN_COUNT],
    /// Relative to the highest density.
    densities: [f32; SELECTED_GAUSSIAN_COUNT],
}

impl PhoneModel {
    pub fn load(directory: &Path) -> Result<Self> {
        Self::read_files(directory)
            .with_context(|| format!("cannot load the phone model in {}", directory.display()))
    }

    fn read_files(directory: &Path) -> Result<Self> {
        let [definition, means, variances, weights] =
            MODEL_FILES.map(|name| fs::read(directory.join(name)));
        let definition = ModelDefinition::parse(&definition?)?;
        let shape = (
            definition.monophones.len(),
            STREAM_COUNT,
            CODEBOOK_SIZE,
            CEPSTRUM_LENGTH,
        );
        let means = Array4::from_shape_vec(shape, parse_gaussian_parameters(&means?)?)?;
        let variances = Array4::from_shape_vec(shape, parse_gaussian_parameters(&variances?)?)?;
        let weight_shape = (STREAM_COUNT, CODEBOOK_SIZE, definition.codebooks.len());
        Ok(Self {
            definition,
            density_matrices: std::array::from_fn(|stream| {
                create_density_matrix(
                    means.index_axis(Axis(1), stream),
                    variances.index_axis(Axis(1), stream),
                )
            }),
            mixture_weights: Array3::from_shape_vec(
                weight_shape,
                parse_mixture_weights(&weights?)?,
            )?,
        })
    }

    /// Returns, for each codebook, the selection at each frame of `features`.
    pub(super) fn select_gaussians(
        &self,
        stream: usize,
        features: &Array2<f32>,
    ) -> Vec<Vec<GaussianSelection>> {
        let terms = concatenate![
            Axis(1),
            features * features,
            *features,
            Array2::ones((features.nrows(), 1))
        ];
        let codebooks = self.density_matrices[stream].axis_chunks_iter(Axis(0), CODEBOOK_SIZE);
        codebooks
            .map(|codebook| {
                let log_densities = terms.dot(&codebook.t());
                log_densities
                    .outer_iter()
                    .map(|frame| GaussianSelection::new(frame.iter().copied()))
                    .collect()
            })
            .collect()
    }

    /// Returns the log likelihood of `senone` at each frame of its codebook's `selections`.
    pub(super) fn score_senone(
        &self,
        stream: usize,
        senone: usize,
        selections: &[GaussianSelection],
    ) -> Vec<f32> {
        let weights: [f32; CODEBOOK_SIZE] = std::array::from_fn(|gaussian| {
            (f32::from(self.mixture_weights[[stream, gaussian, senone]]) * LOG_WEIGHT_STEP).exp()
        });
        let score_frame = |selection: &GaussianSelection| {
            let gaussians = selection.indices.iter().zip(&selection.densities);
            let likelihood: f32 = gaussians
                .map(|(&index, density)| weights[usize::from(index)] * density)
                .sum();
            likelihood.ln() + selection.max_log_density
        };
        selections.iter().map(score_frame).collect()
    }
}

impl GaussianSelection {
    fn new(log_densities: impl Iterator<Item = f32>) -> Self {
        let mut nearest = [(0, f32::MIN); SELECTED_GAUSSIAN_COUNT];
        for (index, log_density) in log_densities.enumerate() {
            if log_density > nearest[SELECTED_GAUSSIAN_COUNT - 1].1 {
                let rank = nearest.partition_point(|&(_, other)| other >= log_density);
                nearest.copy_within(rank..SELECTED_GAUSSIAN_COUNT - 1, rank + 1);
                nearest[rank] = (index as u8, log_density);
            }
        }
        let (_, max_log_density) = nearest[0];
        Self {
            max_log_density,
            indices: nearest.map(|(index, _)| index),
            densities: nearest.map(|(_, log_density)| (log_density - max_log_density).exp()),
        }
    }
}

/// Expands each diagonal Gaussian into a row of the coefficients of x², x and 1.
fn create_density_matrix(means: ArrayView3<f32>, variances: ArrayView3<f32>) -> Array2<f32> {
    let mut rows = Vec::new();
    for (mean, variance) in means.rows().into_iter().zip(variances.rows()) {
        let mut row = [0.0; 2 * CEPSTRUM_LENGTH + 1];
        for index in 0..CEPSTRUM_LENGTH {
            let variance = variance[index].max(VARIANCE_FLOOR) * VARIANCE_SCALE;
            row[index] = -0.5 / variance;
            row[CEPSTRUM_LENGTH + index] = mean[index] / variance;
            row[2 * CEPSTRUM_LENGTH] -= 0.5 * (mean[index].powi(2) / variance + variance.ln());
        }
        rows.push(row);
    }
    Array2::from(rows)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn selects_the_highest_densities_in_order() {
        let selection = GaussianSelection::new([-5.0, -1.0, -9.0, -2.0, -7.0, -3.0].into_iter());

        assert_eq!(selection.indices, [1, 3, 5, 0]);
    }

    #[test]
    fn a_load_error_names_the_directory() {
        let error = PhoneModel::load(Path::new("absent")).err().unwrap();

        assert_eq!(error.to_string(), "cannot load the phone model in absent");
    }
}
