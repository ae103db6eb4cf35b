//! Aligns texts to one stretch of speech.

use itertools::{Itertools, izip};
use ndarray::Array2;

use super::classifier::{OutputCosts, classify_frames};
use super::durations::calculate_duration_costs;
use super::states::list_states;
use super::tones::calculate_tone_costs;
use super::transcription::transcribe_words;
use crate::speech::signal::track_pitch;
use crate::statistics::calculate_mean;

pub struct PhoneScorer {
    costs: OutputCosts,
    pitches: Vec<Option<f32>>,
}

pub struct PhoneAlignment {
    /// For each 10 ms, how unlikely the text's phone, its duration and its tone are, in nats.
    pub frame_costs: Vec<f32>,
    /// The word at each frame; `None` in a silence.
    pub word_indices: Vec<Option<usize>>,
}

impl PhoneAlignment {
    pub fn calculate_cost(&self) -> f32 {
        calculate_mean(self.frame_costs.iter().copied())
    }
}

impl PhoneScorer {
    /// `dense_inputs` were computed from `samples`.
    pub fn new(dense_inputs: &Array2<f32>, samples: &[f32]) -> Self {
        let costs = classify_frames(dense_inputs);
        let mut pitches = track_pitch(samples);
        pitches.resize(costs.count_frames(), None);
        Self { costs, pitches }
    }

    /// Returns `None` when `words` have no syllables, or more than the speech has time for.
    pub fn align_words(&self, words: &[String]) -> Option<PhoneAlignment> {
        let syllables = transcribe_words(words);
        let phones = syllables.iter().map(|syllable| &syllable.phones);
        let (states, phone_costs) = self
            .costs
            .align_frames(&list_states(&phones.collect_vec()))?;
        let tone_costs = calculate_tone_costs(&syllables, &states, &self.pitches);
        let duration_costs = calculate_duration_costs(&syllables, &states);
        let costs = izip!(phone_costs, tone_costs, duration_costs);
        Some(PhoneAlignment {
            frame_costs: costs
                .map(|(phone, tone, duration)| phone + tone + duration)
                .collect(),
            word_indices: states
                .iter()
                .map(|state| Some(syllables[state.syllable_index?].word_index))
                .collect(),
        })
    }
}
