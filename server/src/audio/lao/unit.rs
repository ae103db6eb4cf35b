//! Splits a monotone syllable from espeak-ng into its voiceless onset and its glottal pulses.

use itertools::Itertools;

use super::phonemes::{has_carrier_vowel, is_voiced_onset};
use super::pulse::{Pulse, SOURCE_PERIOD, extract_pulse};
use crate::audio::waveform::{count_samples, measure_correlation, measure_rms, normalize_loudness};
use crate::phonology::{Coda, Consonant, LaoSyllable};

const CARRIER_VOWEL_LENGTH: usize = count_samples(32);
const MAX_NOISE_LENGTH: usize = count_samples(95);
/// 16 dB below the vowel
const MIN_NOISE_RMS: f32 = 0.02;
/// The correlation between consecutive periods above which they are voiced.
const VOICING_THRESHOLD: f32 = 0.7;
// The periods that espeak-ng gives a consonant. A glide includes its transition from the vowel.
const VOICED_STOP_PULSE_COUNT: usize = 6;
const SONORANT_PULSE_COUNT: usize = 8;
const FINAL_GLIDE_PULSE_COUNT: usize = 11;

pub struct SyllableUnit {
    /// The burst, friction or aspiration before voicing starts.
    pub onset_noise: Vec<f32>,
    pulses: Vec<Pulse>,
}

impl SyllableUnit {
    /// Ends at the silent closure of a final stop, which Lao does not release.
    pub fn from_monotone(phonemes: &str, mut samples: Vec<f32>) -> Self {
        if has_carrier_vowel(phonemes) {
            samples.drain(..CARRIER_VOWEL_LENGTH.min(samples.len()));
        }
        normalize_loudness(&mut samples);
        let period_pairs: Vec<(&[f32], &[f32])> = samples
            .chunks_exact(SOURCE_PERIOD)
            .tuple_windows()
            .collect();
        let voiced_start = period_pairs.iter().position(is_voiced).unwrap_or(0);
        Self {
            onset_noise: amplify_onset_noise(trim_onset_noise(
                &samples[..voiced_start * SOURCE_PERIOD],
            )),
            pulses: period_pairs[voiced_start..]
                .iter()
                .take_while(|(_, next_period)| measure_rms(next_period) > 0.0)
                .map(|(period, next_period)| extract_pulse(period, next_period))
                .collect(),
        }
    }

    /// Returns the pulses of the onset, the vowel and the coda. A voiceless consonant has none.
    pub fn split_pulses(&self, syllable: &LaoSyllable) -> [&[Pulse]; 3] {
        let onset_count = match syllable.onset.consonant {
            Consonant::B | Consonant::D => VOICED_STOP_PULSE_COUNT,
            consonant if is_voiced_onset(consonant) => SONORANT_PULSE_COUNT,
            _ => 0,
        };
        let coda_count = match syllable.coda {
            Some(Coda::M | Coda::N | Coda::Ng) => SONORANT_PULSE_COUNT,
            Some(Coda::Y | Coda::W) => FINAL_GLIDE_PULSE_COUNT,
            Some(Coda::P | Coda::T | Coda::K) | None => 0,
        };
        let (onset, rime) = self.pulses.split_at(onset_count.min(self.pulses.len()));
        let (vowel, coda) = rime.split_at(rime.len().saturating_sub(coda_count));
        [onset, vowel, coda]
    }
}

fn is_voiced(&(period, next_period): &(&[f32], &[f32])) -> bool {
    measure_correlation(period, next_period) > VOICING_THRESHOLD
}

/// Ends the noise at the silence that espeak-ng leaves after /k/ and /p/, which would sound like
/// aspiration.
fn trim_onset_noise(noise: &[f32]) -> &[f32] {
    const SILENCE: [f32; count_samples(5)] = [0.0; _];
    let length = noise
        .windows(SILENCE.len())
        .position(|window| window == SILENCE)
        .unwrap_or(noise.len());
    &noise[..length.min(MAX_NOISE_LENGTH)]
}

/// Removes the DC offset of espeak-ng's consonants and raises its faint aspiration, which
/// distinguishes words in Lao.
fn amplify_onset_noise(noise: &[f32]) -> Vec<f32> {
    let offset = noise.iter().sum::<f32>() / noise.len() as f32;
    let centered = noise.iter().map(|sample| sample - offset).collect_vec();
    let gain = MIN_NOISE_RMS / measure_rms(&centered).clamp(f32::EPSILON, MIN_NOISE_RMS);
    centered.iter().map(|sample| sample * gain).collect()
}
