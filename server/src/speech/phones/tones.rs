//! Compares the pitch of aligned speech with the tones of its Lao syllables. Tone is all that
//! separates ໃກ້ (near) from ໄກ (far).

use itertools::Itertools;
use strum::IntoEnumIterator;

use super::states::State;
use super::transcription::Syllable;
use crate::phonology::{LaoDialect, PitchContour};
use crate::statistics::{calculate_mean, calculate_median, find_best};

// The cost grows only logarithmically beyond these errors, because pitch tracking has outliers.
const HEIGHT_TOLERANCE_SEMITONES: f32 = 1.0;
const SHAPE_TOLERANCE_SEMITONES: f32 = 0.6;
const NATS_PER_UNIT: f32 = 1.2;

/// The semitones by which the pitch at a frame exceeds its syllable's contour.
type FrameError = (usize, f32);

/// Returns a cost for each frame, in nats, for the dialect that fits best. `states` and `pitches`
/// have one item for each frame.
pub fn calculate_tone_costs(
    syllables: &[Syllable],
    states: &[State],
    pitches: &[Option<f32>],
) -> Vec<f32> {
    let costs_by_dialect = LaoDialect::iter().map(|dialect| {
        convert_to_costs(
            &measure_errors(dialect, syllables, states, pitches),
            pitches,
        )
    });
    find_best(costs_by_dialect, |costs| -costs.iter().sum::<f32>()).expect("there is a dialect")
}

/// Returns the errors of each Lao syllable, over its voiced frames.
fn measure_errors(
    dialect: LaoDialect,
    syllables: &[Syllable],
    states: &[State],
    pitches: &[Option<f32>],
) -> Vec<Vec<FrameError>> {
    let measure_syllable = |(index, syllable): (usize, &Syllable)| {
        let is_final = index + 1 == syllables.len();
        let contour = PitchContour::new(dialect, syllable.lao.as_ref()?, index, is_final);
        let frames = states
            .iter()
            .positions(|state| state.syllable_index == Some(index) && state.is_voiced())
            .collect_vec();
        let errors = frames.iter().enumerate().filter_map(|(offset, &frame)| {
            let progress = (offset as f32 + 0.5) / frames.len() as f32;
            Some((frame, pitches[frame]? - contour.interpolate_pitch(progress)))
        });
        Some(errors.collect())
    };
    syllables
        .iter()
        .enumerate()
        .filter_map(measure_syllable)
        .collect()
}

/// Height counts relative to the whole speech, and shape relative to the syllable.
fn convert_to_costs(errors_by_syllable: &[Vec<FrameError>], pitches: &[Option<f32>]) -> Vec<f32> {
    let base_pitch = calculate_median(errors_by_syllable.iter().flatten().map(|&(_, error)| error));
    let mut costs = vec![None; pitches.len()];
    for errors in errors_by_syllable {
        let syllable_pitch = calculate_median(errors.iter().map(|&(_, error)| error));
        for &(frame, error) in errors {
            let height = (error - base_pitch) / HEIGHT_TOLERANCE_SEMITONES;
            let shape = (error - syllable_pitch) / SHAPE_TOLERANCE_SEMITONES;
            costs[frame] = Some(NATS_PER_UNIT * (height.powi(2).ln_1p() + shape.powi(2).ln_1p()));
        }
    }
    // Otherwise a text would gain by putting its voiceless phones on voiced frames.
    let mean_cost = calculate_mean(costs.iter().copied().flatten());
    let complete_cost = |(cost, pitch): (Option<f32>, &Option<f32>)| {
        cost.unwrap_or(if pitch.is_some() { mean_cost } else { 0.0 })
    };
    costs.into_iter().zip(pitches).map(complete_cost).collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::speech::phones::{list_states, transcribe_words};

    const RISING: [f32; 5] = [89.0, 87.0, 86.0, 88.0, 93.0];
    const FALLING: [f32; 5] = [92.0, 91.5, 90.0, 87.5, 84.5];

    /// The vowel of `word` lasts for all of `pitches`.
    fn measure_cost(word: &str, pitches: [f32; 5]) -> f32 {
        let syllables = transcribe_words(&[word.to_owned()]);
        let states = list_states(&[&syllables[0].phones]);
        let vowel = states.into_iter().rfind(State::is_voiced).unwrap();
        let costs = calculate_tone_costs(&syllables, &[vowel; 5], &pitches.map(Some));
        costs.iter().sum()
    }

    #[test]
    fn a_rising_pitch_favors_the_rising_tone() {
        assert!(measure_cost("ໄກ", RISING) < measure_cost("ໃກ້", RISING));
    }

    #[test]
    fn a_falling_pitch_favors_the_falling_tone() {
        assert!(measure_cost("ຂ້າ", FALLING) < measure_cost("ຂາ", FALLING));
    }

    #[test]
    fn a_higher_voice_has_the_same_cost() {
        let octave_higher = RISING.map(|pitch| pitch + 12.0);

        assert!((measure_cost("ຂາ", RISING) - measure_cost("ຂາ", octave_higher)).abs() < 0.01);
    }

    #[test]
    fn the_tone_that_rises_in_vientiane_may_fall_as_in_the_south() {
        let peaking = [92.0, 93.0, 93.0, 89.0, 86.5];

        assert!(measure_cost("ມາ", peaking) < measure_cost("ມ້າ", peaking));
    }

    #[test]
    fn mandarin_has_no_tone_cost() {
        assert_eq!(measure_cost("马", FALLING), 0.0);
    }
}
