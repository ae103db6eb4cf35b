//! Acoustic measurements that know nothing of how a clip was made.

use std::time::Duration;

use itertools::Itertools;
use tokio::process::Command;

use crate::audio::SAMPLE_RATE;
use crate::audio::waveform::{count_samples, measure_correlation, measure_rms, trim_silence};
use crate::process::run_process;

const FRAME_STEP_MS: usize = 5;
const PITCH_WINDOW_LENGTH: usize = count_samples(15);
const MIN_PERIOD: usize = SAMPLE_RATE as usize / 450;
const MAX_PERIOD: usize = SAMPLE_RATE as usize / 75;
const VOICING_THRESHOLD: f32 = 0.6;
/// Multiples of the period correlate as well as the period, so longer lags are penalised.
const MAX_LAG_PENALTY: f32 = 0.15;
/// -50 dBFS
const SILENCE_LEVEL: f32 = 0.003;

/// Returns the pitch in hertz of each voiced frame.
pub fn track_pitch(samples: &[f32]) -> Vec<f32> {
    samples
        .windows(PITCH_WINDOW_LENGTH + MAX_PERIOD)
        .step_by(count_samples(FRAME_STEP_MS))
        .filter_map(estimate_pitch)
        .collect()
}

/// Returns the pitch near the start, in the middle and near the end, in semitones above 1 Hz.
pub fn measure_contour(samples: &[f32]) -> [f32; 3] {
    let pitches = track_pitch(samples);
    [10, 50, 90].map(|percentage| 12.0 * pitches[pitches.len() * percentage / 100].log2())
}

pub fn measure_voiced_duration_ms(samples: &[f32]) -> usize {
    track_pitch(samples).len() * FRAME_STEP_MS
}

pub fn measure_longest_gap_ms(samples: &[f32]) -> usize {
    let longest_run = trim_silence(samples, 0)
        .windows(2 * count_samples(FRAME_STEP_MS))
        .step_by(count_samples(FRAME_STEP_MS))
        .map(|frame| measure_rms(frame) < SILENCE_LEVEL)
        .dedup_with_count()
        .filter_map(|(frame_count, is_silent)| is_silent.then_some(frame_count))
        .max();
    longest_run.unwrap_or(0) * FRAME_STEP_MS
}

/// Returns the integrated loudness of EBU R 128, as ffmpeg measures it.
pub async fn measure_loudness_lufs(samples: &[f32]) -> f32 {
    let input = samples
        .iter()
        .flat_map(|sample| sample.to_le_bytes())
        .collect_vec();
    let mut command = Command::new("ffmpeg");
    command
        .args(["-f", "f32le", "-ar", &SAMPLE_RATE.to_string(), "-i", "-"])
        .args([
            "-af",
            "ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-",
        ])
        .args(["-f", "null", "-"]);
    let output = run_process(&mut command, &input, Duration::MAX)
        .await
        .unwrap();
    let output = String::from_utf8(output).unwrap();
    output.rsplit('=').next().unwrap().trim().parse().unwrap()
}

/// Finds the peak of the normalised autocorrelation.
fn estimate_pitch(frame: &[f32]) -> Option<f32> {
    let window = &frame[..PITCH_WINDOW_LENGTH];
    (MIN_PERIOD..=MAX_PERIOD)
        .map(|lag| {
            let weight = 1.0 - MAX_LAG_PENALTY * lag as f32 / MAX_PERIOD as f32;
            (
                lag,
                weight * measure_correlation(window, &frame[lag..][..PITCH_WINDOW_LENGTH]),
            )
        })
        .filter(|&(_, score)| score > VOICING_THRESHOLD)
        .max_by(|(_, score), (_, other_score)| score.total_cmp(other_score))
        .map(|(period, _)| SAMPLE_RATE as f32 / period as f32)
}
