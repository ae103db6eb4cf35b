//! Compares the durations of aligned phones with their usual ones. This tells a long vowel from a
//! short one, and exposes a phone that the alignment squeezed in although it was not said.

use itertools::{Itertools, repeat_n};

use super::Phone;
use super::states::{Position, State};
use super::transcription::Syllable;
use crate::statistics::calculate_mean;

/// The cost of a phone is this multiple of the squared logarithm of its stretch.
const NATS_PER_UNIT: f32 = 25.0;

// Durations in 10 ms, rounded from the aligned Thai training speech. A pair is for a syllable inside
// a phrase, and at its end.
const ONSET_FRAMES: f32 = 11.0;
const GLIDE_FRAMES: f32 = 5.0;
const STOP_CODA_FRAMES: f32 = 6.0;
const VOICED_CODA_FRAMES: [f32; 2] = [6.5, 14.0];
const SHORT_VOWEL_FRAMES: [f32; 2] = [4.0, 5.0];
const SHORT_OPEN_VOWEL_FRAMES: [f32; 2] = [4.5, 12.0];
const LONG_VOWEL_FRAMES: [f32; 2] = [6.0, 13.0];
const LONG_OPEN_VOWEL_FRAMES: [f32; 2] = [8.0, 27.0];
/// Each half of a diphthong, relative to a long vowel.
const DIPHTHONG_SCALE: f32 = 0.65;

/// Returns a cost for each of `states`, in nats. The overall tempo costs nothing.
pub fn calculate_duration_costs(syllables: &[Syllable], states: &[State]) -> Vec<f32> {
    let mut usual_durations = syllables
        .iter()
        .enumerate()
        .flat_map(|(index, syllable)| list_usual_durations(syllable, index + 1 == syllables.len()));
    // The frame count of each run, and for a phone the logarithm of its stretch.
    let measure_run = |frames: &[State]| {
        let usual_duration = starts_phone(&frames[0]).then(|| usual_durations.next());
        let stretch = usual_duration
            .flatten()
            .map(|usual| (frames.len() as f32 / usual).ln());
        (frames.len(), stretch)
    };
    let runs = states
        .chunk_by(continues_run)
        .map(measure_run)
        .collect_vec();
    let tempo = calculate_mean(runs.iter().filter_map(|&(_, stretch)| stretch));
    let spread_cost = |(frame_count, stretch): (usize, Option<f32>)| {
        let cost = stretch.map_or(0.0, |stretch| NATS_PER_UNIT * (stretch - tempo).powi(2));
        repeat_n(cost / frame_count as f32, frame_count)
    };
    runs.into_iter().flat_map(spread_cost).collect()
}

fn starts_phone(state: &State) -> bool {
    matches!(state.part, Some((_, Position::Start { .. })))
}

/// A run is a phone, a silence or an unknown syllable.
fn continues_run(state: &State, next: &State) -> bool {
    state.syllable_index == next.syllable_index && (starts_phone(state) || !starts_phone(next))
}

/// Mandarin has no short vowels.
fn list_usual_durations(syllable: &Syllable, is_phrase_final: bool) -> Vec<f32> {
    let phones = &syllable.phones;
    let column = usize::from(is_phrase_final);
    let is_long = syllable.lao.as_ref().is_none_or(|lao| lao.vowel.is_long);
    let is_open = phones.last().is_some_and(|phone| phone.is_vowel());
    let is_diphthong = phones.iter().filter(|phone| phone.is_vowel()).count() > 1;
    let vowel_frames = match (is_long, is_open) {
        (false, false) => SHORT_VOWEL_FRAMES,
        (false, true) => SHORT_OPEN_VOWEL_FRAMES,
        (true, false) => LONG_VOWEL_FRAMES,
        (true, true) => LONG_OPEN_VOWEL_FRAMES,
    }[column];
    let get_duration = |(index, phone): (usize, &Phone)| match index {
        _ if phone.is_vowel() && is_diphthong => DIPHTHONG_SCALE * vowel_frames,
        _ if phone.is_vowel() => vowel_frames,
        0 => ONSET_FRAMES,
        _ if index + 1 < phones.len() => GLIDE_FRAMES,
        _ if phone.is_voiced() => VOICED_CODA_FRAMES[column],
        _ => STOP_CODA_FRAMES,
    };
    phones.iter().enumerate().map(get_duration).collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::speech::phones::{list_states, transcribe_words};

    /// Each of the three states of a phone lasts for that phone's item of `frames_per_state`.
    fn measure_cost(word: &str, frames_per_state: &[usize]) -> f32 {
        let syllables = transcribe_words(&[word.to_owned()]);
        let phones = syllables.iter().map(|syllable| &syllable.phones);
        let states = list_states(&phones.collect_vec())
            .into_iter()
            .filter(|state| !state.is_optional())
            .enumerate()
            .flat_map(|(index, state)| repeat_n(state, frames_per_state[index / 3]));
        calculate_duration_costs(&syllables, &states.collect_vec())
            .iter()
            .sum()
    }

    #[test]
    fn a_long_vowel_favors_the_word_that_has_one() {
        assert!(measure_cost("ຂາວ", &[4, 5, 4]) < measure_cost("ເຂົາ", &[4, 5, 4]));
    }

    #[test]
    fn a_short_vowel_favors_the_word_that_has_one() {
        assert!(measure_cost("ເຂົາ", &[4, 2, 5]) < measure_cost("ຂາວ", &[4, 2, 5]));
    }

    #[test]
    fn a_squeezed_phone_costs_more() {
        assert!(measure_cost("ຂາວ", &[1, 5, 4]) > measure_cost("ຂາວ", &[4, 5, 4]));
    }

    #[test]
    fn slower_speech_has_the_same_cost() {
        let difference = measure_cost("ຂາວ", &[1, 5, 4]) - measure_cost("ຂາວ", &[2, 10, 8]);

        assert!(difference.abs() < 0.01);
    }
}
