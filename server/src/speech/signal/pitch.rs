//! Pitch tracking by autocorrelation.

use std::ops::Range;

use itertools::Itertools;
use ndarray::{Array1, Axis, s};
use realfft::RealFftPlanner;

use super::SAMPLE_RATE;
use super::spectrum::{compute_power_spectrogram, create_hann_window};
use crate::audio::SEMITONES_PER_OCTAVE;
use crate::statistics::{calculate_median, find_best};

const WINDOW_LENGTH: usize = 640;
const FFT_LENGTH: usize = 1024;
/// 62 to 1,500 Hz, where the harmonics of a voice are strong.
const HARMONIC_BINS: Range<usize> = 4..96;
/// Periods in samples, from 470 Hz down to 70 Hz.
const LAGS: Range<usize> = 34..230;
const VOICING_THRESHOLD: f32 = 0.45;
/// The correlation of a frame with this fraction of the highest energy is halved.
const QUIET_ENERGY_FRACTION: f32 = 0.001;
/// Every multiple of a period correlates as well as the period, so higher pitches get a bonus.
const BONUS_PER_SEMITONE: f32 = 0.005;
/// A pitch further than this from the speaker's median is likely an octave error.
const USUAL_RANGE_SEMITONES: f32 = 8.0;
const OUTLIER_PENALTY_PER_SEMITONE: f32 = 0.05;

/// Returns the pitch of each frame in semitones above 1 Hz, or `None` where it is unvoiced.
pub fn track_pitch(samples: &[f32]) -> Vec<Option<f32>> {
    let correlations = compute_autocorrelations(samples);
    let estimates = select_pitches(&correlations, |pitch| pitch * BONUS_PER_SEMITONE);
    let median = calculate_median(estimates.into_iter().flatten());
    select_pitches(&correlations, |pitch| {
        let excess = ((pitch - median).abs() - USUAL_RANGE_SEMITONES).max(0.0);
        pitch * BONUS_PER_SEMITONE - excess * OUTLIER_PENALTY_PER_SEMITONE
    })
}

fn convert_to_semitones(frequency_hz: f32) -> f32 {
    SEMITONES_PER_OCTAVE * frequency_hz.log2()
}

fn select_pitches(
    correlations: &[Vec<f32>],
    calculate_bonus: impl Fn(f32) -> f32,
) -> Vec<Option<f32>> {
    let pitches = LAGS
        .map(|lag| convert_to_semitones(SAMPLE_RATE as f32 / lag as f32))
        .collect_vec();
    let bonuses = pitches.iter().copied().map(calculate_bonus).collect_vec();
    let select_pitch = |frame: &Vec<f32>| {
        let index = find_best(0..LAGS.len(), |&index| frame[index] + bonuses[index])?;
        (frame[index] > VOICING_THRESHOLD).then_some(pitches[index])
    };
    correlations.iter().map(select_pitch).collect()
}

/// Returns the correlation of each frame at each of `LAGS`.
fn compute_autocorrelations(samples: &[f32]) -> Vec<Vec<f32>> {
    let window = create_hann_window(WINDOW_LENGTH);
    let spectrogram = compute_power_spectrogram(samples, &window, FFT_LENGTH);
    let band = spectrogram.slice(s![.., HARMONIC_BINS]);
    let energies = band.sum_axis(Axis(1));
    let quiet_energy =
        energies.iter().copied().fold(f32::EPSILON, f32::max) * QUIET_ENERGY_FRACTION;
    let window_correlations = correlate_window(Array1::from(window));

    let inverse_fft = RealFftPlanner::<f32>::new().plan_fft_inverse(FFT_LENGTH);
    let mut output = inverse_fft.make_output_vec();
    let mut correlations = Vec::new();
    for (powers, energy) in band.outer_iter().zip(energies) {
        // Magnitudes, unlike powers, keep a narrow band of noise from looking periodic.
        let mut spectrum = inverse_fft.make_input_vec();
        for (bin, power) in spectrum[HARMONIC_BINS].iter_mut().zip(powers) {
            bin.re = power.sqrt();
        }
        inverse_fft
            .process(&mut spectrum, &mut output)
            .expect("the spectrum is real");
        let scale = energy / (energy + quiet_energy) / output[0].max(f32::EPSILON);
        let values = output[LAGS].iter().zip(&window_correlations);
        correlations.push(
            values
                .map(|(value, attenuation)| scale * value / attenuation)
                .collect(),
        );
    }
    correlations
}

fn correlate_window(window: Array1<f32>) -> Vec<f32> {
    let correlate = |lag: usize| {
        window
            .slice(s![lag..])
            .dot(&window.slice(s![..WINDOW_LENGTH - lag]))
    };
    LAGS.map(|lag| correlate(lag) / correlate(0)).collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::speech::signal::test_signals::{create_noise, create_silence, create_vowel};

    #[test]
    fn finds_the_pitch_of_low_and_high_voices() {
        for pitch_hz in [85.0, 140.0, 230.0, 380.0] {
            let pitch = track_pitch(&create_vowel(0.3, pitch_hz))[15].unwrap();

            assert!(
                (pitch - convert_to_semitones(pitch_hz)).abs() < 0.3,
                "{pitch_hz} Hz"
            );
        }
    }

    #[test]
    fn the_end_of_a_rising_tone_is_not_an_octave_error() {
        let pitch = track_pitch(&[create_vowel(0.5, 200.0), create_vowel(0.1, 320.0)].concat())[55];

        assert!((pitch.unwrap() - convert_to_semitones(320.0)).abs() < 0.3);
    }

    #[test]
    fn noise_is_unvoiced() {
        assert!(
            track_pitch(&create_noise(1.0, 0.3))
                .iter()
                .all(Option::is_none)
        );
    }

    #[test]
    fn silence_is_unvoiced() {
        assert!(
            track_pitch(&create_silence(0.2))
                .iter()
                .all(Option::is_none)
        );
    }
}
