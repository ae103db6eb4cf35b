//! Simulates another vocal tract, microphone and room.

use std::ops::Range;

use champa_server::audio::{measure_rms, resample};
use champa_server::speech::SAMPLE_RATE;
use fastrand::Rng;

/// Resampling to one of these rates moves every formant by up to 11%.
const WARPED_SAMPLE_RATES: [u32; 5] = [14_400, 15_000, 16_000, 16_800, 18_000];
const SPECTRAL_TILT: Range<f32> = -0.9..0.9;
const ECHO_COUNT: usize = 24;
/// In samples.
const ECHO_DELAY: Range<usize> = 5..2000;
const ECHO_GAIN: Range<f32> = 0.0..0.4;
const SIGNAL_TO_NOISE_DB: Range<f32> = 12.0..50.0;
/// From white noise to a low rumble.
const NOISE_FEEDBACK: Range<f32> = 0.0..0.98;
/// The share of clips that pass a noise suppressor, which attenuates whatever is quiet.
const SUPPRESSION_PROBABILITY: f32 = 0.5;
const SUPPRESSION_FRAME_LENGTH: usize = 160;
/// Relative to the loudest frame.
const SUPPRESSION_THRESHOLD: Range<f32> = 0.06..0.3;
const SUPPRESSION_EXPONENT: Range<f32> = 0.2..0.9;
/// The share of clips that a headset or the AMR codec limits to `NARROWBAND_SAMPLE_RATE`.
const NARROWBAND_PROBABILITY: f32 = 0.1;
const NARROWBAND_SAMPLE_RATE: u32 = 8000;

pub fn degrade_speech(speech: &[f32], random: &mut Rng) -> Vec<f32> {
    let warped_rate = WARPED_SAMPLE_RATES[random.usize(..WARPED_SAMPLE_RATES.len())];
    let mut samples = resample(speech, SAMPLE_RATE, warped_rate);
    if random.f32() < SUPPRESSION_PROBABILITY {
        suppress_quiet_frames(&mut samples, random);
    }
    let tilt = sample_range(random, SPECTRAL_TILT);
    if tilt > 0.0 {
        apply_low_pass(&mut samples, tilt);
    } else {
        samples = add_echoes(&samples, &[(1, tilt)]);
    }
    let samples = add_echoes(&samples, &create_room_echoes(random));
    let samples = add_noise(&samples, random);
    if random.f32() < NARROWBAND_PROBABILITY {
        let narrowband = resample(&samples, SAMPLE_RATE, NARROWBAND_SAMPLE_RATE);
        return resample(&narrowband, NARROWBAND_SAMPLE_RATE, SAMPLE_RATE);
    }
    samples
}

fn suppress_quiet_frames(samples: &mut [f32], random: &mut Rng) {
    let levels = samples.chunks(SUPPRESSION_FRAME_LENGTH).map(measure_rms);
    let threshold = levels.fold(0.0, f32::max) * sample_range(random, SUPPRESSION_THRESHOLD);
    let exponent = sample_range(random, SUPPRESSION_EXPONENT);
    for frame in samples.chunks_mut(SUPPRESSION_FRAME_LENGTH) {
        let gain = (measure_rms(frame) / threshold).min(1.0).powf(exponent);
        frame.iter_mut().for_each(|sample| *sample *= gain);
    }
}

pub fn sample_range(random: &mut Rng, range: Range<f32>) -> f32 {
    range.start + (range.end - range.start) * random.f32()
}

fn apply_low_pass(samples: &mut [f32], feedback: f32) {
    for index in 1..samples.len() {
        samples[index] += feedback * samples[index - 1];
    }
}

/// Returns pairs of delay and gain.
fn create_room_echoes(random: &mut Rng) -> [(usize, f32); ECHO_COUNT] {
    let max_gain = sample_range(random, ECHO_GAIN);
    std::array::from_fn(|_| {
        let delay = random.usize(ECHO_DELAY);
        let decay = 1.0 - delay as f32 / ECHO_DELAY.end as f32;
        (delay, decay * sample_range(random, -max_gain..max_gain))
    })
}

fn add_echoes(samples: &[f32], echoes: &[(usize, f32)]) -> Vec<f32> {
    let mut output = samples.to_vec();
    for &(delay, gain) in echoes {
        for (sum, sample) in output.iter_mut().skip(delay).zip(samples) {
            *sum += gain * sample;
        }
    }
    output
}

fn add_noise(samples: &[f32], random: &mut Rng) -> Vec<f32> {
    let mut noise: Vec<_> = samples
        .iter()
        .map(|_| sample_range(random, -1.0..1.0))
        .collect();
    apply_low_pass(&mut noise, sample_range(random, NOISE_FEEDBACK));
    let amplitude_ratio = 10_f32.powf(-sample_range(random, SIGNAL_TO_NOISE_DB) / 20.0);
    let gain = amplitude_ratio * measure_rms(samples) / measure_rms(&noise);
    samples
        .iter()
        .zip(noise)
        .map(|(sample, noise)| sample + gain * noise)
        .collect()
}
