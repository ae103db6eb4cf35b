//! The short-time Fourier transform, and the filters before and after it.

use std::f32::consts::TAU;
use std::iter;
use std::ops::Range;

use ndarray::{Array1, Array2};
use realfft::RealFftPlanner;

use super::{HOP_LENGTH, SAMPLE_RATE};

const PRE_EMPHASIS: f32 = 0.97;
const MEL_BREAK_FREQUENCY_HZ: f32 = 700.0;

/// Attenuates low frequencies by about 6 dB an octave.
pub fn apply_pre_emphasis(samples: &[f32]) -> Vec<f32> {
    let previous_samples = iter::once(&0.0).chain(samples);
    iter::zip(samples, previous_samples)
        .map(|(sample, previous)| sample - PRE_EMPHASIS * previous)
        .collect()
}

/// Returns the `filter_count + 2` frequencies that divide `range_hz` evenly on the mel scale.
pub fn list_mel_edges(range_hz: Range<f32>, filter_count: usize) -> Array1<f32> {
    let convert_to_mel = |frequency: f32| (frequency / MEL_BREAK_FREQUENCY_HZ).ln_1p();
    Array1::linspace(
        convert_to_mel(range_hz.start),
        convert_to_mel(range_hz.end),
        filter_count + 2,
    )
    .mapv(|mel| mel.exp_m1() * MEL_BREAK_FREQUENCY_HZ)
}

/// Returns a filter of unit area for each three consecutive `edges_hz`, as bins by filters.
pub fn create_triangular_filters(edges_hz: &Array1<f32>, fft_length: usize) -> Array2<f32> {
    Array2::from_shape_fn((fft_length / 2 + 1, edges_hz.len() - 2), |(bin, filter)| {
        let frequency = bin as f32 * SAMPLE_RATE as f32 / fft_length as f32;
        let [low, center, high] = [0, 1, 2].map(|offset| edges_hz[filter + offset]);
        let height = f32::min(
            (frequency - low) / (center - low),
            (high - frequency) / (high - center),
        );
        height.max(0.0) * 2.0 / (high - low)
    })
}

pub fn create_hann_window(length: usize) -> Vec<f32> {
    let angles = (0..length).map(|index| TAU * index as f32 / (length - 1) as f32);
    angles.map(|angle| (1.0 - angle.cos()) / 2.0).collect()
}

/// Returns one row of `fft_length / 2 + 1` bins for each frame. Frame `i` is centred on sample
/// `i * HOP_LENGTH`.
pub fn compute_power_spectrogram(
    samples: &[f32],
    window: &[f32],
    fft_length: usize,
) -> Array2<f32> {
    let padding = vec![0.0; window.len() / 2];
    let padded = [&padding, samples, &padding].concat();
    let fft = RealFftPlanner::new().plan_fft_forward(fft_length);
    let mut spectrum = fft.make_output_vec();
    let mut powers = Vec::new();
    for frame in padded.windows(window.len()).step_by(HOP_LENGTH) {
        let mut input: Vec<f32> = frame
            .iter()
            .zip(window)
            .map(|(sample, weight)| sample * weight)
            .collect();
        input.resize(fft_length, 0.0);
        fft.process(&mut input, &mut spectrum)
            .expect("the buffers have the planned lengths");
        powers.extend(spectrum.iter().map(|bin| bin.norm_sqr()));
    }
    Array2::from_shape_vec((powers.len() / spectrum.len(), spectrum.len()), powers)
        .expect("every frame has the same number of bins")
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::speech::signal::test_signals::create_vowel;
    use crate::statistics::find_best;

    #[test]
    fn the_strongest_bin_is_at_the_fundamental() {
        let spectrogram =
            compute_power_spectrogram(&create_vowel(0.1, 500.0), &create_hann_window(512), 512);

        assert_eq!(find_best(0..257, |&bin| spectrogram[[5, bin]]), Some(16));
    }
}
