//! Regularised linear discriminant analysis, in which each pair of frames is a class.

use champa_server::speech::templates::PROJECTED_LENGTH;
use itertools::Itertools;
use nalgebra::DMatrix;
use ndarray::{Array1, Array2, Axis, concatenate, s};

/// Added to each variance within pairs. Without it, the fit favours directions that separate only
/// the synthetic voices.
const REGULARIZATION: f32 = 1.0;
/// A few units of the network are constant.
const MIN_DEVIATION: f32 = 0.001;

/// Row `i` of `first` and of `second` are the same sound. Returns the weights, followed by a row
/// of biases, of the projection that keeps the pairs closest relative to all other frames.
pub fn fit_projection(first: &Array2<f32>, second: &Array2<f32>) -> Array2<f32> {
    let frames = concatenate![Axis(0), *first, *second];
    let mean = frames
        .mean_axis(Axis(0))
        .expect("there is at least one pair");
    let deviation = frames.std_axis(Axis(0), 0.0) + MIN_DEVIATION;
    let total = compute_second_moment(&((frames - &mean) / &deviation));
    let within = compute_second_moment(&((first - second) / &deviation)) / 2.0;

    let (variances, axes) = decompose_symmetric(&within);
    let whitening = axes / variances.mapv(|variance| (variance + REGULARIZATION).sqrt());
    let (_, directions) =
        decompose_symmetric(&whitening.t().dot(&(total - within)).dot(&whitening));
    let weights = whitening.dot(&directions.slice(s![.., ..PROJECTED_LENGTH]))
        / deviation.insert_axis(Axis(1));
    let biases = -mean.dot(&weights);
    concatenate![Axis(0), weights, biases.insert_axis(Axis(0))]
}

fn compute_second_moment(rows: &Array2<f32>) -> Array2<f32> {
    rows.t().dot(rows) / rows.nrows() as f32
}

/// Returns the eigenvalues in descending order, and their eigenvectors as columns.
fn decompose_symmetric(matrix: &Array2<f32>) -> (Array1<f32>, Array2<f32>) {
    let size = matrix.nrows();
    let eigen = DMatrix::from_fn(size, size, |row, column| f64::from(matrix[[row, column]]))
        .symmetric_eigen();
    let order = (0..size)
        .sorted_by(|&a, &b| eigen.eigenvalues[b].total_cmp(&eigen.eigenvalues[a]))
        .collect_vec();
    (
        order
            .iter()
            .map(|&index| eigen.eigenvalues[index] as f32)
            .collect(),
        Array2::from_shape_fn((size, size), |(row, rank)| {
            eigen.eigenvectors[(row, order[rank])] as f32
        }),
    )
}
