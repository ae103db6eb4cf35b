//! Mel-frequency cepstral coefficients, with the parameters that the phone model was trained on.

use std::f32::consts::PI;
use std::ops::Range;

use ndarray::{Array2, Axis};

use super::spectrum::{
    apply_pre_emphasis, compute_power_spectrogram, create_hamming_window,
    create_triangular_filters, list_mel_edges,
};

pub const CEPSTRUM_LENGTH: usize = 13;
/// The cepstrum, its velocity and its acceleration.
pub const STREAM_COUNT: usize = 3;

const WINDOW_LENGTH: usize = 410;
const FFT_LENGTH: usize = 512;
const FILTER_COUNT: usize = 25;
const FREQUENCY_RANGE_HZ: Range<f32> = 130.0..6800.0;
const LIFTER_LENGTH: f32 = 22.0;
/// Relative to the highest energy. Keeps the logarithm of digital silence finite.
const ENERGY_FLOOR: f32 = 1e-8;

/// Returns a matrix of frames by coefficients for each stream.
///
/// A `warp_factor` above 1 moves the filters up, which compensates for a short vocal tract.
pub fn compute_mfcc_streams(samples: &[f32], warp_factor: f32) -> [Array2<f32>; STREAM_COUNT] {
    let spectrogram = compute_power_spectrogram(
        &apply_pre_emphasis(samples),
        &create_hamming_window(WINDOW_LENGTH),
        FFT_LENGTH,
    );
    let energies = spectrogram.dot(&create_mel_filters(warp_factor));
    let floor = energies.iter().copied().fold(f32::EPSILON, f32::max) * ENERGY_FLOOR;
    let mut cepstra = energies
        .mapv(|energy| (energy + floor).ln())
        .dot(&create_cosine_transform());
    cepstra -= &cepstra
        .mean_axis(Axis(0))
        .expect("a spectrogram has at least one frame");

    let shift = |offset| shift_frames(&cepstra, offset);
    let velocity = shift(2) - shift(-2);
    let acceleration = (shift(3) - shift(-1)) - (shift(1) - shift(-3));
    [cepstra, velocity, acceleration]
}

fn create_mel_filters(warp_factor: f32) -> Array2<f32> {
    let edges_hz = list_mel_edges(FREQUENCY_RANGE_HZ, FILTER_COUNT) * warp_factor;
    create_triangular_filters(&edges_hz, FFT_LENGTH)
}

/// Returns the orthonormal DCT-II with sinusoidal liftering, as filters by coefficients.
fn create_cosine_transform() -> Array2<f32> {
    Array2::from_shape_fn((FILTER_COUNT, CEPSTRUM_LENGTH), |(filter, coefficient)| {
        let weight = if coefficient == 0 { 1.0 } else { 2.0 };
        let angle = PI * coefficient as f32;
        let lifter = 1.0 + LIFTER_LENGTH / 2.0 * (angle / LIFTER_LENGTH).sin();
        let basis = (angle * (filter as f32 + 0.5) / FILTER_COUNT as f32).cos();
        basis * (weight / FILTER_COUNT as f32).sqrt() * lifter
    })
}

/// Row `i` of the result is row `i + offset`; the first and last rows repeat.
fn shift_frames(frames: &Array2<f32>, offset: isize) -> Array2<f32> {
    let last_index = frames.nrows() - 1;
    let indices: Vec<_> = (0..=last_index)
        .map(|index| index.saturating_add_signed(offset).min(last_index))
        .collect();
    frames.select(Axis(0), &indices)
}

#[cfg(test)]
mod tests {
    use ndarray::array;

    use super::*;
    use crate::speech::signal::test_signals::create_noise;
    use crate::statistics::find_best;

    #[test]
    fn gain_does_not_change_the_cepstra() {
        let [loud, ..] = compute_mfcc_streams(&create_noise(0.2, 0.5), 1.0);
        let [quiet, ..] = compute_mfcc_streams(&create_noise(0.2, 0.01), 1.0);

        assert!(
            (loud - quiet)
                .iter()
                .all(|difference| difference.abs() < 0.01)
        );
    }

    #[test]
    fn rising_energy_has_a_positive_velocity() {
        let samples = [create_noise(0.1, 0.01), create_noise(0.1, 0.5)].concat();

        let [_, velocity, _] = compute_mfcc_streams(&samples, 1.0);

        assert!(velocity[[10, 0]] > 20.0);
    }

    #[test]
    fn warping_scales_the_filter_frequencies() {
        let find_last_center = |filters: Array2<f32>| {
            find_best(0..filters.nrows(), |&bin| filters[[bin, FILTER_COUNT - 1]]).unwrap() as f32
        };

        let ratio =
            find_last_center(create_mel_filters(1.1)) / find_last_center(create_mel_filters(1.0));

        assert!((ratio - 1.1).abs() < 0.01);
    }

    #[test]
    fn shifting_repeats_the_edge_frame() {
        assert_eq!(
            shift_frames(&array![[1.0], [2.0], [3.0]], -1),
            array![[1.0], [1.0], [2.0]]
        );
    }
}
