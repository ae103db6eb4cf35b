//! Operations on samples at [`SAMPLE_RATE`].

use super::SAMPLE_RATE;

const LEVEL_FRAME_LENGTH: usize = count_samples(10);
/// Frames below this fraction of the loudest frame's RMS are pauses, which loudness ignores.
const ACTIVITY_THRESHOLD: f32 = 0.1;
/// Frames below this fraction of the loudest frame's RMS are trimmed from both ends.
const SILENCE_THRESHOLD: f32 = 0.02;
/// -18 dBFS
const TARGET_RMS: f32 = 0.126;
const LIMITER_THRESHOLD: f32 = 0.6;
/// Leaves headroom for the overshoot of the AAC encoder.
const LIMITER_CEILING: f32 = 0.9;
/// Phones and Bluetooth speakers drop the start of a clip while their output wakes up.
const CLIP_PADDING: [f32; count_samples(120)] = [0.0; _];

pub const fn count_samples(duration_ms: usize) -> usize {
    SAMPLE_RATE as usize * duration_ms / 1000
}

pub fn parse_pcm_s16le(bytes: &[u8]) -> Vec<f32> {
    let (samples, _) = bytes.as_chunks();
    samples
        .iter()
        .map(|&sample| f32::from(i16::from_le_bytes(sample)) / -f32::from(i16::MIN))
        .collect()
}

pub fn measure_rms(samples: &[f32]) -> f32 {
    let energy: f32 = samples.iter().map(|sample| sample * sample).sum();
    (energy / samples.len().max(1) as f32).sqrt()
}

/// Returns the normalised correlation of two signals of equal length; 0 if either is silent.
pub fn measure_correlation(first: &[f32], second: &[f32]) -> f32 {
    let product: f32 = first
        .iter()
        .zip(second)
        .map(|(left, right)| left * right)
        .sum();
    product / (first.len() as f32 * measure_rms(first) * measure_rms(second)).max(f32::EPSILON)
}

/// Returns the RMS of the speech in `samples`, without its pauses.
pub fn measure_speech_level(samples: &[f32]) -> f32 {
    let (mut levels, max_level) = measure_frame_levels(samples);
    levels.retain(|&level| level > max_level * ACTIVITY_THRESHOLD);
    measure_rms(&levels)
}

pub fn normalize_loudness(samples: &mut [f32]) {
    let gain = TARGET_RMS / measure_speech_level(samples).max(f32::EPSILON);
    for sample in samples {
        *sample = limit_peak(*sample * gain);
    }
}

/// Returns the sound in `samples` with up to `margin` samples on each side.
pub fn trim_silence(samples: &[f32], margin: usize) -> &[f32] {
    let (levels, max_level) = measure_frame_levels(samples);
    let is_audible = |&level: &f32| level > max_level * SILENCE_THRESHOLD;
    let start = levels.iter().position(is_audible).unwrap_or(0) * LEVEL_FRAME_LENGTH;
    let end = levels
        .iter()
        .rposition(is_audible)
        .map_or(0, |index| index + 1)
        * LEVEL_FRAME_LENGTH;
    &samples[start.saturating_sub(margin)..samples.len().min(end + margin)]
}

/// Gives speech the loudness and the surrounding silence that all clips share.
pub fn finalize_clip(speech: &[f32]) -> Vec<f32> {
    let mut clip = [&CLIP_PADDING, speech, &CLIP_PADDING].concat();
    normalize_loudness(&mut clip);
    clip
}

pub fn append_silence(samples: &mut Vec<f32>, sample_count: usize) {
    samples.resize(samples.len() + sample_count, 0.0);
}

pub fn append_with_crossfade(samples: &mut Vec<f32>, next: &[f32], max_overlap: usize) {
    let overlap = max_overlap.min(samples.len()).min(next.len());
    let start = samples.len() - overlap;
    for (index, (sample, next_sample)) in samples[start..].iter_mut().zip(next).enumerate() {
        // Equal power, because the two signals are uncorrelated.
        let progress = index as f32 / overlap as f32;
        *sample = *sample * (1.0 - progress).sqrt() + next_sample * progress.sqrt();
    }
    samples.extend(&next[overlap..]);
}

pub fn fade_out(samples: &mut [f32], fade_length: usize) {
    for (index, sample) in samples.iter_mut().rev().take(fade_length).enumerate() {
        *sample *= index as f32 / fade_length as f32;
    }
}

/// Returns the RMS of each frame, and the greatest of them.
fn measure_frame_levels(samples: &[f32]) -> (Vec<f32>, f32) {
    let levels: Vec<f32> = samples
        .chunks(LEVEL_FRAME_LENGTH)
        .map(measure_rms)
        .collect();
    let max_level = levels.iter().copied().fold(0.0, f32::max);
    (levels, max_level)
}

fn limit_peak(sample: f32) -> f32 {
    let excess = sample.abs() - LIMITER_THRESHOLD;
    if excess <= 0.0 {
        return sample;
    }
    let range = LIMITER_CEILING - LIMITER_THRESHOLD;
    (LIMITER_THRESHOLD + range * (excess / range).tanh()).copysign(sample)
}

#[cfg(test)]
mod tests {
    use super::*;

    const SECTION_LENGTH: usize = 10 * LEVEL_FRAME_LENGTH;

    fn surround_with_silence(amplitude: f32) -> Vec<f32> {
        [0.0, amplitude, 0.0]
            .map(|level| [level; SECTION_LENGTH])
            .concat()
    }

    #[test]
    fn loudness_ignores_pauses() {
        let mut samples = surround_with_silence(0.01);
        normalize_loudness(&mut samples);
        assert!((samples[SECTION_LENGTH] - TARGET_RMS).abs() < 1e-3);
    }

    #[test]
    fn normalization_does_not_clip_a_peak() {
        let mut samples = surround_with_silence(0.01);
        samples[SECTION_LENGTH] = 0.2;
        normalize_loudness(&mut samples);
        assert!(samples[SECTION_LENGTH] <= LIMITER_CEILING);
    }

    #[test]
    fn normalization_keeps_silence_silent() {
        let mut samples = surround_with_silence(0.0);
        normalize_loudness(&mut samples);
        assert_eq!(samples, surround_with_silence(0.0));
    }

    #[test]
    fn trimming_keeps_the_margin() {
        assert_eq!(
            trim_silence(&surround_with_silence(0.5), 7).len(),
            SECTION_LENGTH + 14
        );
    }
}
