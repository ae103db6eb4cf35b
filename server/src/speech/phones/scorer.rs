//! Aligns texts to one stretch of speech.

use std::borrow::Cow;
use std::cell::OnceCell;

use itertools::{Itertools, chain};
use ndarray::Array1;

use super::acoustic_model::{GaussianSelection, PhoneModel};
use super::transcription::transcribe_words;
use super::viterbi::align_states;
use crate::speech::signal::{STREAM_COUNT, compute_mfcc_streams};
use crate::statistics::calculate_mean;

const SILENCE_PHONE: &str = "SIL";
/// The cepstrum depends on the microphone more than its derivatives do.
const STREAM_WEIGHTS: [f32; STREAM_COUNT] = [0.6, 1.0, 1.0];
/// In nats for each frame.
const GAP_PENALTY: f32 = 1.0;

pub struct PhoneScorer<'a> {
    model: &'a PhoneModel,
    /// Stream by codebook by frame.
    selections: [Vec<Vec<GaussianSelection>>; STREAM_COUNT],
    /// The log likelihood of the best phone at each frame, which costs are relative to.
    reference_scores: Array1<f32>,
    /// A text needs few of the senones, so each is scored on first use.
    senone_costs: Vec<OnceCell<Vec<f32>>>,
}

pub struct PhoneAlignment {
    /// For each 10 ms, how much less likely the text's phone is than the best phone, in nats.
    pub frame_costs: Vec<f32>,
    /// The word at each frame; `None` in the surrounding silence.
    pub word_indices: Vec<Option<usize>>,
}

#[derive(Clone)]
struct State<'a> {
    costs: Cow<'a, [f32]>,
    word_index: Option<usize>,
}

impl State<'_> {
    /// Lets the last state of a word also cover a silence before the next word.
    fn allow_gap(&mut self, silence: &State) {
        for (cost, silence_cost) in self.costs.to_mut().iter_mut().zip(silence.costs.iter()) {
            *cost = cost.min(silence_cost + GAP_PENALTY);
        }
    }
}

impl PhoneAlignment {
    pub fn calculate_cost(&self) -> f32 {
        calculate_mean(self.frame_costs.iter().copied())
    }
}

impl<'a> PhoneScorer<'a> {
    pub fn new(model: &'a PhoneModel, samples: &[f32], warp_factor: f32) -> Self {
        let streams = compute_mfcc_streams(samples, warp_factor);
        let mut scorer = Self {
            model,
            selections: std::array::from_fn(|stream| {
                model.select_gaussians(stream, &streams[stream])
            }),
            reference_scores: Array1::from_elem(streams[0].nrows(), f32::MIN),
            senone_costs: vec![OnceCell::new(); model.definition.codebooks.len()],
        };
        for &senone in model.definition.monophones.as_flattened() {
            let scores = scorer.score_senone(usize::from(senone));
            scorer
                .reference_scores
                .zip_mut_with(&scores, |best, &score| *best = best.max(score));
        }
        scorer
    }

    /// Returns `None` when `words` have no phones, or more than the speech has time for.
    pub fn align_words(&self, words: &[String]) -> Option<PhoneAlignment> {
        let states = self.list_states(words);
        let costs = states
            .iter()
            .map(|state| state.costs.as_ref())
            .collect_vec();
        let path = align_states(&costs)?.into_iter().enumerate();
        let (frame_costs, word_indices) = path
            .map(|(frame, index)| (costs[index][frame], states[index].word_index))
            .unzip();
        Some(PhoneAlignment {
            frame_costs,
            word_indices,
        })
    }

    fn list_states(&self, words: &[String]) -> Vec<State<'_>> {
        let phones = transcribe_words(words);
        let names = chain!(
            [SILENCE_PHONE],
            phones.iter().map(|phone| phone.name),
            [SILENCE_PHONE]
        )
        .collect_vec();
        let mut states = Vec::new();
        for (phone, &context) in phones.iter().zip(names.array_windows()) {
            let senones = self.model.definition.find_triphone(context, phone.position);
            states.extend(senones.map(|senone| State {
                costs: self.get_senone_costs(senone).into(),
                word_index: Some(phone.word_index),
            }));
        }
        let silence = State {
            costs: self.calculate_silence_costs().into(),
            word_index: None,
        };
        for index in 1..states.len() {
            if states[index - 1].word_index != states[index].word_index {
                states[index - 1].allow_gap(&silence);
            }
        }
        chain!([silence.clone()], states, [silence]).collect()
    }

    fn calculate_silence_costs(&self) -> Vec<f32> {
        let senones = self.model.definition.get_monophone(SILENCE_PHONE);
        let [start, middle, end] = senones.map(|senone| self.get_senone_costs(senone));
        (0..start.len())
            .map(|frame| start[frame].min(middle[frame]).min(end[frame]))
            .collect()
    }

    fn get_senone_costs(&self, senone: u16) -> &[f32] {
        let senone = usize::from(senone);
        self.senone_costs[senone]
            .get_or_init(|| (&self.reference_scores - self.score_senone(senone)).to_vec())
    }

    fn score_senone(&self, senone: usize) -> Array1<f32> {
        let codebook = self.model.definition.codebooks[senone];
        let mut total = Array1::zeros(self.reference_scores.len());
        for (stream, weight) in STREAM_WEIGHTS.into_iter().enumerate() {
            let scores =
                self.model
                    .score_senone(stream, senone, &self.selections[stream][codebook]);
            total.scaled_add(weight, &Array1::from(scores));
        }
        total
    }
}
