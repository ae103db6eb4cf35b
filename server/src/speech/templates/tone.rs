//! Features of the pitch contour of Mandarin. The embedding barely represents tone, which is all that
//! separates 买 (buy) from 卖 (sell).

use ndarray::Array2;

use crate::statistics::{calculate_mean, calculate_median};

/// Height and slope.
pub const TONE_FEATURE_COUNT: usize = 2;

const SMOOTHING_RADIUS_FRAMES: usize = 2;
const SLOPE_RADIUS_FRAMES: usize = 3;
// The features saturate at about these values, so that a speaker's range matters little.
const HEIGHT_SCALE_SEMITONES: f32 = 3.0;
const SLOPE_SCALE_SEMITONES: f32 = 1.5;

/// Returns a row of values from -1 to 1 for each index in `frames`; zeros where it is unvoiced.
pub fn compute_tone_features(
    pitches: &[Option<f32>],
    frames: impl Iterator<Item = usize>,
) -> Array2<f32> {
    let contour = create_contour(pitches);
    let compute_row = |frame: usize| {
        let height = interpolate_contour(&contour, frame);
        let slope = interpolate_contour(&contour, frame + SLOPE_RADIUS_FRAMES)
            - interpolate_contour(&contour, frame.saturating_sub(SLOPE_RADIUS_FRAMES));
        let voicing =
            calculate_mean(list_neighbors(pitches, frame).map(|pitch| f32::from(pitch.is_some())));
        [
            height / HEIGHT_SCALE_SEMITONES,
            slope / SLOPE_SCALE_SEMITONES,
        ]
        .map(|value| value.tanh() * voicing)
    };
    Array2::from(
        frames
            .map(compute_row)
            .collect::<Vec<[f32; TONE_FEATURE_COUNT]>>(),
    )
}

/// Returns each voiced frame with its smoothed pitch, relative to the mean.
fn create_contour(pitches: &[Option<f32>]) -> Vec<(usize, f32)> {
    let mean = calculate_mean(pitches.iter().copied().flatten());
    (0..pitches.len())
        .filter(|&frame| pitches[frame].is_some())
        .map(|frame| {
            (
                frame,
                calculate_median(list_neighbors(pitches, frame).flatten()) - mean,
            )
        })
        .collect()
}

fn list_neighbors(pitches: &[Option<f32>], frame: usize) -> impl Iterator<Item = Option<f32>> {
    let frames = frame.saturating_sub(SMOOTHING_RADIUS_FRAMES)..=frame + SMOOTHING_RADIUS_FRAMES;
    frames.map(|index| *pitches.get(index)?)
}

fn interpolate_contour(contour: &[(usize, f32)], frame: usize) -> f32 {
    let (earlier, later) = contour.split_at(contour.partition_point(|&(index, _)| index < frame));
    match (earlier.last(), later.first()) {
        (Some(&(start, start_pitch)), Some(&(end, end_pitch))) => {
            start_pitch + (end_pitch - start_pitch) * (frame - start) as f32 / (end - start) as f32
        }
        (Some(&(_, pitch)), None) | (None, Some(&(_, pitch))) => pitch,
        (None, None) => 0.0,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_rising_tone(start_pitch: f32) -> Vec<Option<f32>> {
        (0..20_u8)
            .map(|frame| Some(start_pitch + f32::from(frame) / 4.0))
            .collect()
    }

    #[test]
    fn a_rising_tone_has_a_positive_slope() {
        assert!(compute_tone_features(&create_rising_tone(80.0), 10..11)[[0, 1]] > 0.5);
    }

    #[test]
    fn a_higher_voice_has_the_same_features() {
        assert_eq!(
            compute_tone_features(&create_rising_tone(80.0), 0..20),
            compute_tone_features(&create_rising_tone(92.0), 0..20)
        );
    }

    #[test]
    fn unvoiced_frames_have_zero_features() {
        assert_eq!(
            compute_tone_features(&[None; 5], 0..5),
            Array2::<f32>::zeros((5, 2))
        );
    }
}
