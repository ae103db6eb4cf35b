//! Ranks candidates by their distance from a stretch of speech.

use std::sync::Arc;

use anyhow::Result;
use itertools::Itertools;
use ndarray::{Array2, s};

use super::dtw::Warping;
use crate::language::Language;
use crate::speech::VocabularyEntry;
use crate::speech::acoustics::{EMBEDDING_STRIDE, Embedder, compute_dense_inputs, compute_inputs};
use crate::speech::phones::{PhoneAlignment, PhoneScorer};
use crate::speech::templates::{Candidate, Template, extract_features};
use crate::statistics::calculate_mean;

/// The first pass, over the whole list, compares every second frame.
const COARSE_FRAME_STEP: usize = 2;
const SHORTLIST_LENGTH: usize = 64;
/// A template is compared only if its length is within these multiples of the query's.
const MIN_LENGTH_RATIO: f32 = 0.33;
const MAX_LENGTH_RATIO: f32 = 1.9;
/// Template distance for each nat of phone cost.
const PHONE_COST_WEIGHT: f32 = 0.06;

/// A stretch of speech, analysed for both scorers.
pub struct Query {
    pub(super) language: Language,
    features: Array2<f32>,
    phone_scorer: PhoneScorer,
}

pub struct Ranking<'a> {
    /// Best first.
    pub matches: Vec<Match<'a>>,
    /// The length of the list that `matches` were selected from.
    pub(super) candidate_count: usize,
    features: &'a Array2<f32>,
    pub(super) phone_scorer: &'a PhoneScorer,
}

pub struct Match<'a> {
    pub entry: &'a VocabularyEntry,
    /// Both scorers combined.
    pub distance: f32,
    /// The distance at each 10 ms of the speech.
    pub(super) frame_distances: Vec<f32>,
    pub(super) alignment: PhoneAlignment,
}

impl Query {
    pub fn new(embedder: &Embedder, language: Language, samples: &[f32]) -> Result<Self> {
        let inputs = compute_inputs(embedder, samples, 1.0)?;
        let dense_inputs = compute_dense_inputs(embedder, samples, &inputs)?;
        Ok(Self {
            language,
            features: extract_features(&inputs, language, samples, 1.0)?,
            phone_scorer: PhoneScorer::new(&dense_inputs, samples),
        })
    }

    pub fn rank_candidates<'a>(&'a self, candidates: &'a [Arc<Candidate>]) -> Ranking<'a> {
        let candidates = candidates
            .iter()
            .map(Arc::as_ref)
            .filter(|candidate| candidate.entry.language == self.language)
            .collect_vec();
        let shortlist = self.select_shortlist(&candidates);
        let mut ranking = Ranking {
            matches: Vec::new(),
            candidate_count: candidates.len(),
            features: &self.features,
            phone_scorer: &self.phone_scorer,
        };
        ranking.matches = shortlist
            .into_iter()
            .filter_map(|candidate| ranking.score_candidate(candidate))
            .sorted_by(|a, b| a.distance.total_cmp(&b.distance))
            .collect();
        ranking
    }

    fn select_shortlist<'a>(&self, candidates: &[&'a Candidate]) -> Vec<&'a Candidate> {
        let coarse_features = self.features.slice(s![..;COARSE_FRAME_STEP, ..]).to_owned();
        let measure_distance = |template: &Template| {
            Warping::new(&template.to_features(COARSE_FRAME_STEP), &coarse_features)
                .calculate_distance()
        };
        let has_similar_length = |template: &Template| {
            (MIN_LENGTH_RATIO..MAX_LENGTH_RATIO)
                .contains(&(template.frames.len() as f32 / self.features.nrows() as f32))
        };
        candidates
            .iter()
            .filter(|candidate| candidate.templates.iter().any(has_similar_length))
            .map(|candidate| {
                let distances = candidate
                    .templates
                    .iter()
                    .map(measure_distance)
                    .collect_vec();
                (combine_voices(&distances), *candidate)
            })
            .sorted_by(|a, b| a.0.total_cmp(&b.0))
            .take(SHORTLIST_LENGTH)
            .map(|(_, candidate)| candidate)
            .collect()
    }
}

impl<'a> Ranking<'a> {
    /// Returns `None` when the speech is too short to be `candidate`.
    pub(super) fn score_candidate(&self, candidate: &'a Candidate) -> Option<Match<'a>> {
        let alignment = self.phone_scorer.align_words(&candidate.entry.words)?;
        let warpings = candidate
            .templates
            .iter()
            .map(|template| Warping::new(&template.to_features(1), self.features))
            .collect_vec();
        let distances = warpings
            .iter()
            .map(Warping::calculate_distance)
            .collect_vec();
        Some(Match {
            entry: &candidate.entry,
            distance: combine_voices(&distances) + PHONE_COST_WEIGHT * alignment.calculate_cost(),
            frame_distances: combine_frame_distances(&warpings, &alignment),
            alignment,
        })
    }

    /// Returns, for each 10 ms, how much worse `subject` fits than the match that fits best there.
    pub(super) fn list_frame_deficits(&self, subject: &Match) -> Vec<f32> {
        let measure_deficit = |(frame, distance): (usize, &f32)| {
            self.matches
                .iter()
                .map(|other| distance - other.frame_distances[frame])
                .fold(0.0, f32::max)
        };
        subject
            .frame_distances
            .iter()
            .enumerate()
            .map(measure_deficit)
            .collect()
    }
}

impl Match<'_> {
    /// `frame_values` has one value for each 10 ms. Returns those of each word.
    pub(super) fn group_by_word(&self, frame_values: &[f32]) -> Vec<Vec<f32>> {
        let select_values = |word_index: usize| {
            let word_indices = self.alignment.word_indices.iter();
            let frames = word_indices.positions(|&index| index == Some(word_index));
            frames.map(|frame| frame_values[frame]).collect()
        };
        (0..self.entry.words.len()).map(select_values).collect()
    }
}

fn combine_frame_distances(warpings: &[Warping], alignment: &PhoneAlignment) -> Vec<f32> {
    let distances_by_voice = warpings
        .iter()
        .map(Warping::list_query_distances)
        .collect_vec();
    let combine = |(frame, phone_cost): (usize, &f32)| {
        let nearest_index = (frame + EMBEDDING_STRIDE / 2) / EMBEDDING_STRIDE;
        let distances = distances_by_voice
            .iter()
            .map(|distances| distances[nearest_index.min(distances.len() - 1)]);
        calculate_mean(distances) + PHONE_COST_WEIGHT * phone_cost
    };
    alignment
        .frame_costs
        .iter()
        .enumerate()
        .map(combine)
        .collect()
}

/// The voice nearest to the speaker counts most, and the others average out its quirks.
fn combine_voices(distances: &[f32]) -> f32 {
    let minimum = distances.iter().copied().fold(f32::INFINITY, f32::min);
    minimum.midpoint(calculate_mean(distances.iter().copied()))
}
