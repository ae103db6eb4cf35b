//! Finds the speech in a clip and splits it at pauses.
//!
//! Speech is anchored on vowels: voiced runs that are louder than the background. Hiss and clicks
//! are not voiced, and a hum is not louder than itself.

use std::ops::Range;

use itertools::Itertools;

use super::spectrum::apply_pre_emphasis;
use super::{HOP_LENGTH, track_pitch};
use crate::audio::measure_rms;
use crate::statistics::{calculate_median, calculate_quantile};

const SILENCE_LEVEL_DB: f32 = -100.0;
const MIN_VOWEL_LEVEL_DB: f32 = -60.0;
const MIN_VOWEL_FRAMES: usize = 4;
/// The quantile of the frame levels that a vowel must exceed by `MIN_PROMINENCE_DB`.
const BACKGROUND_QUANTILE: f32 = 0.05;
const MIN_PROMINENCE_DB: f32 = 5.0;
/// A vowel this far below the loudest one belongs to a bystander.
const VOWEL_RANGE_DB: f32 = 22.0;
/// A creaky or steeply falling vowel has no measurable pitch, and is found by this range instead.
const UNPITCHED_VOWEL_RANGE_DB: f32 = 10.0;
/// The range for a consonant before the first vowel.
const CONSONANT_RANGE_DB: f32 = 32.0;
/// The same range at high frequencies. Noise suppression leaves little of /s/ or an aspiration.
const FRICATIVE_RANGE_DB: f32 = 48.0;
const MIN_FRICATIVE_PROMINENCE_DB: f32 = 8.0;
/// The range at the end. Neither language has a final fricative, so what follows is reverberation.
const DECAY_RANGE_DB: f32 = 22.0;
const MAX_CONSONANT_FRAMES: usize = 22;
/// From the end of one vowel to the start of the next.
const MIN_PAUSE_FRAMES: usize = 50;
const MARGIN_FRAMES: usize = 2;

/// Samples at [`SAMPLE_RATE`](super::SAMPLE_RATE), and where they hold speech.
pub struct Clip {
    pub samples: Vec<f32>,
    segments: Vec<Range<usize>>,
}

impl Clip {
    pub fn new(samples: Vec<f32>) -> Self {
        let convert_to_samples = |frames: Range<usize>| {
            let start = frames.start.saturating_sub(MARGIN_FRAMES) * HOP_LENGTH;
            start..samples.len().min((frames.end + MARGIN_FRAMES) * HOP_LENGTH)
        };
        let segments = find_speech_frames(&samples)
            .into_iter()
            .map(convert_to_samples)
            .collect();
        Self { samples, segments }
    }

    pub fn has_speech(&self) -> bool {
        !self.segments.is_empty()
    }

    /// Returns the stretches of speech between pauses.
    pub fn list_segments(&self) -> Vec<&[f32]> {
        self.segments
            .iter()
            .map(|range| &self.samples[range.clone()])
            .collect()
    }
}

fn find_speech_frames(samples: &[f32]) -> Vec<Range<usize>> {
    let levels = measure_levels(samples);
    let pitches = track_pitch(samples);
    let background_level = calculate_quantile(levels.iter().copied(), BACKGROUND_QUANTILE);
    let min_level = MIN_VOWEL_LEVEL_DB.max(background_level + MIN_PROMINENCE_DB);
    let mut vowels = find_runs(
        (0..levels.len()).filter(|&frame| pitches[frame].is_some() && levels[frame] > min_level),
    );
    let measure_peak = |frames: &Range<usize>| {
        levels[frames.clone()]
            .iter()
            .copied()
            .fold(SILENCE_LEVEL_DB, f32::max)
    };
    let peak_level = vowels
        .iter()
        .map(measure_peak)
        .fold(SILENCE_LEVEL_DB, f32::max);
    vowels.retain(|vowel| measure_peak(vowel) > peak_level - VOWEL_RANGE_DB);

    let loud_level = min_level.max(peak_level - UNPITCHED_VOWEL_RANGE_DB);
    let loud_runs = find_runs(levels.iter().positions(|&level| level > loud_level));
    let mut regions = group_vowels([vowels.as_slice(), &loud_runs].concat(), levels.len());
    regions.retain(|region| vowels.iter().any(|vowel| region.contains(&vowel.start)));

    trim_regions(&regions, samples, &levels, peak_level)
}

/// Cuts each region to its first consonant and the decay of its last vowel.
fn trim_regions(
    regions: &[Range<usize>],
    samples: &[f32],
    levels: &[f32],
    peak_level: f32,
) -> Vec<Range<usize>> {
    let high_frequency_levels = measure_levels(&apply_pre_emphasis(samples));
    let fricative_level = (peak_level - FRICATIVE_RANGE_DB)
        .max(measure_noise_level(&high_frequency_levels, regions) + MIN_FRICATIVE_PROMINENCE_DB);
    let audible_level = measure_noise_level(levels, regions) + MIN_PROMINENCE_DB;
    let is_within_range =
        |frame: usize, range_db: f32| levels[frame] > audible_level.max(peak_level - range_db);
    let trim_region = |region: &Range<usize>| {
        let first = region.clone().find(|&frame| {
            is_within_range(frame, CONSONANT_RANGE_DB)
                || high_frequency_levels[frame] > fricative_level
        })?;
        let last = region
            .clone()
            .rfind(|&frame| is_within_range(frame, DECAY_RANGE_DB))?;
        Some(first..last + 1)
    };
    regions.iter().filter_map(trim_region).collect()
}

/// Returns the level of the 20 ms around each frame, in dBFS.
fn measure_levels(samples: &[f32]) -> Vec<f32> {
    let measure_level = |center: usize| {
        let frame =
            &samples[center.saturating_sub(HOP_LENGTH)..samples.len().min(center + HOP_LENGTH)];
        (20.0 * measure_rms(frame).log10()).max(SILENCE_LEVEL_DB)
    };
    (0..samples.len())
        .step_by(HOP_LENGTH)
        .map(measure_level)
        .collect()
}

/// Returns the runs of consecutive `frames` that are long enough for a vowel.
fn find_runs(frames: impl Iterator<Item = usize>) -> Vec<Range<usize>> {
    merge_ranges(frames.map(|frame| frame..frame + 1), 1)
        .filter(|run| run.len() >= MIN_VOWEL_FRAMES)
        .collect()
}

/// Returns the frames between pauses, with room for a consonant on each side.
fn group_vowels(vowels: Vec<Range<usize>>, frame_count: usize) -> Vec<Range<usize>> {
    let ordered_vowels = vowels.into_iter().sorted_by_key(|vowel| vowel.start);
    merge_ranges(ordered_vowels, MIN_PAUSE_FRAMES)
        .map(|group| {
            group.start.saturating_sub(MAX_CONSONANT_FRAMES)
                ..frame_count.min(group.end + MAX_CONSONANT_FRAMES)
        })
        .collect()
}

fn merge_ranges(
    ranges: impl Iterator<Item = Range<usize>>,
    min_gap: usize,
) -> impl Iterator<Item = Range<usize>> {
    ranges.coalesce(move |left, right| {
        let is_close = right.start < left.end + min_gap;
        is_close
            .then_some(left.start..left.end.max(right.end))
            .ok_or((left, right))
    })
}

fn measure_noise_level(levels: &[f32], speech_regions: &[Range<usize>]) -> f32 {
    let noise_levels = (0..levels.len())
        .filter(|frame| !speech_regions.iter().any(|region| region.contains(frame)))
        .map(|frame| levels[frame])
        .collect_vec();
    // A shorter remainder can be the creaky end of a low tone.
    if noise_levels.len() < MAX_CONSONANT_FRAMES {
        SILENCE_LEVEL_DB
    } else {
        calculate_median(noise_levels)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::speech::SAMPLE_RATE;
    use crate::speech::signal::test_signals::{create_noise, create_silence, create_vowel};

    /// Returns the duration of each segment in tenths of a second.
    fn measure_segments(parts: &[Vec<f32>]) -> Vec<usize> {
        let clip = Clip::new(parts.concat());
        clip.list_segments()
            .iter()
            .map(|segment| segment.len() * 10 / SAMPLE_RATE as usize)
            .collect()
    }

    fn create_syllable() -> Vec<f32> {
        create_vowel(0.3, 150.0)
    }

    #[test]
    fn an_empty_clip_has_no_speech() {
        assert!(!Clip::new(Vec::new()).has_speech());
    }

    #[test]
    fn a_burst_of_noise_has_no_speech() {
        assert!(
            measure_segments(&[
                create_silence(0.5),
                create_noise(0.5, 0.5),
                create_silence(0.5)
            ])
            .is_empty()
        );
    }

    #[test]
    fn a_steady_hum_has_no_speech() {
        assert!(!Clip::new(create_vowel(2.0, 100.0)).has_speech());
    }

    #[test]
    fn trims_the_noise_around_speech() {
        let noise = create_noise(1.0, 0.03);

        assert_eq!(
            measure_segments(&[noise.clone(), create_syllable(), noise]),
            [3]
        );
    }

    #[test]
    fn keeps_a_voiceless_consonant_before_a_vowel() {
        assert_eq!(
            measure_segments(&[
                create_silence(1.0),
                create_noise(0.1, 0.03),
                create_syllable()
            ]),
            [4]
        );
    }

    #[test]
    fn keeps_a_faint_fricative_before_a_vowel() {
        assert_eq!(
            measure_segments(&[
                create_silence(1.0),
                create_noise(0.1, 0.002),
                create_syllable()
            ]),
            [4]
        );
    }

    #[test]
    fn trims_the_reverberation_after_a_vowel() {
        assert_eq!(
            measure_segments(&[
                create_syllable(),
                create_noise(0.2, 0.015),
                create_silence(1.0)
            ]),
            [3]
        );
    }

    #[test]
    fn keeps_a_loud_syllable_that_has_no_pitch() {
        assert_eq!(
            measure_segments(&[
                create_noise(0.3, 0.3),
                create_silence(0.2),
                create_syllable()
            ]),
            [8]
        );
    }

    #[test]
    fn ignores_a_loud_noise_after_a_pause() {
        assert_eq!(
            measure_segments(&[
                create_syllable(),
                create_silence(0.7),
                create_noise(0.1, 0.3)
            ]),
            [3]
        );
    }

    #[test]
    fn splits_at_a_pause() {
        assert_eq!(
            measure_segments(&[create_syllable(), create_silence(0.7), create_syllable()]),
            [3, 3]
        );
    }

    #[test]
    fn does_not_split_between_words() {
        assert_eq!(
            measure_segments(&[create_syllable(), create_silence(0.2), create_syllable()]),
            [8]
        );
    }

    #[test]
    fn ignores_a_distant_voice() {
        let distant_syllable = create_syllable()
            .iter()
            .map(|sample| sample * 0.06)
            .collect();

        assert_eq!(
            measure_segments(&[create_syllable(), create_silence(0.7), distant_syllable]),
            [3]
        );
    }
}
