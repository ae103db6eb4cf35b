//! Mel-frequency cepstral coefficients, with the parameters that the phone model was trained on.

use std::f32::consts::PI;

use ndarray::{Array1, Array2, Axis};

use super::SAMPLE_RATE;
use super::spectrum::{compute_power_spectrogram, create_hamming_window};

pub const CEPSTRUM_LENGTH: usize = 13;
/// The cepstrum, its velocity and its acceleration.
pub const STREAM_COUNT: usize = 3;

const PRE_EMPHASIS: f32 = 0.97;
const WINDOW_LENGTH: usize = 410;
const FFT_LENGTH: usize = 512;
const FILTER_COUNT: usize = 25;
const LOWEST_FREQUENCY_HZ: f32 = 130.0;
const HIGHEST_FREQUENCY_HZ: f32 = 6800.0;
const MEL_BREAK_FREQUENCY_HZ: f32 = 700.0;
const LIFTER_LENGTH: f32 = 22.0;
/// Relative to the highest energy. Keeps the logarithm of digital silence finite.
const ENERGY_FLOOR: f32 = 1e-8;

/// Returns a matrix of frames by coefficients for each stream.
///
/// A `warp_factor` above 1 moves the filters up, which compensates for a short vocal tract.
pub fn compute_mfcc_streams(samples: &[f32], warp_factor: f32) -> [Array2<f32>; STREAM_COUNT] {
    let emphasized: Vec<f32> = samples
        .array_windows()
        .map(|[previous, sample]| sample - PRE_EMPHASIS * previous)
        .collect();
    let spectrogram = compute_power_spectrogram(
        &emphasized,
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

/// Returns triangular filters of unit area, as a matrix of bins by filters.
fn create_mel_filters(warp_factor: f32) -> Array2<f32> {
    let convert_to_mel = |frequency: f32| (frequency / MEL_BREAK_FREQUENCY_HZ).ln_1p();
    let edges = Array1::linspace(
        convert_to_mel(LOWEST_FREQUENCY_HZ),
        convert_to_mel(HIGHEST_FREQUENCY_HZ),
        FILTER_COUNT + 2,
    )
    .mapv(|mel| mel.exp_m1() * MEL_BREAK_FREQUENCY_HZ * warp_factor);
    Array2::from_shape_fn((FFT_LENGTH / 2 + 1, FILTER_COUNT), |(bin, filter)| {
        let frequency = bin as f32 * SAMPLE_RATE as f32 / FFT_LENGTH as f32;
        let (low, center, high) = (edges[filter], edges[filter + 1], edges[filter + 2]);
        let height = f32::min(
            (frequency - low) / (center - low),
            (high - frequency) / (high - center),
        );
        height.max(0.0) * 2.0 / (high - low)
    })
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
