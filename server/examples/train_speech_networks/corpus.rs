//! Converts speech to the inputs that both networks are trained on.

use std::ops::Range;

use anyhow::Result;
use champa_server::speech::acoustics::{Embedder, compute_dense_inputs, compute_inputs};
use champa_server::speech::phones::{Phone, State, list_states};
use champa_server::statistics::calculate_quantile;
use fastrand::Rng;
use ndarray::{Array2, ArrayView1};
use rayon::prelude::*;

use crate::degradation::{degrade_speech, sample_range};

const DEGRADED_COPY_COUNT: usize = 4;
/// How much faster than the query a template is.
const RELATIVE_SPEED: Range<f32> = 0.85..1.35;
const TEMPLATE_SPEED: Range<f32> = 0.8..1.4;
const TEXTS_PER_JOB: usize = 50;
/// The texts that align worst are mostly transcribed or pronounced wrongly.
const KEPT_FRACTION: f32 = 0.9;

/// One text, at the recogniser's sample rate.
pub struct TranscribedSpeech {
    /// Stands for the user.
    pub query: Vec<f32>,
    /// The same text in synthetic voices.
    pub templates: Vec<Vec<f32>>,
    /// Grouped by syllable. An unknown syllable has none.
    pub phones: Vec<Vec<Phone>>,
}

/// The texts of one language and source.
pub struct Corpus {
    pub samples: Vec<Sample>,
    pub shares: BatchShares,
}

/// The fraction of each network's batches that a corpus fills.
#[derive(Clone, Copy)]
pub struct BatchShares {
    pub projection: f32,
    pub classifier: f32,
}

/// The inputs for one text.
pub struct Sample {
    /// The clean query, then degraded copies with the same frames.
    pub queries: Vec<Array2<f32>>,
    pub dense_query: Array2<f32>,
    pub templates: Vec<Array2<f32>>,
    pub states: Vec<State>,
}

impl BatchShares {
    pub const fn new(projection: f32, classifier: f32) -> Self {
        Self {
            projection,
            classifier,
        }
    }
}

impl Corpus {
    pub fn new(
        embedder: &Embedder,
        texts: &[TranscribedSpeech],
        shares: BatchShares,
    ) -> Result<Self> {
        println!("embedding {} texts", texts.len());
        // A worker that waits for the embedder's pool starts another job on the same stack, so the
        // jobs must be few.
        let indexed_texts = texts.par_iter().enumerate().with_min_len(TEXTS_PER_JOB);
        let samples = indexed_texts
            .map(|(index, speech)| Sample::new(embedder, speech, &mut Rng::with_seed(index as u64)))
            .collect::<Result<_>>()?;
        Ok(Self { samples, shares })
    }
}

impl Sample {
    fn new(embedder: &Embedder, speech: &TranscribedSpeech, random: &mut Rng) -> Result<Self> {
        let measure_ratio = |clip: &[f32]| clip.len() as f32 / speech.query.len() as f32;
        let mut queries = vec![compute_inputs(embedder, &speech.query, 1.0)?];
        for _ in 0..DEGRADED_COPY_COUNT {
            let degraded = degrade_speech(&speech.query, random);
            queries.push(compute_inputs(
                embedder,
                &degraded,
                measure_ratio(&degraded),
            )?);
        }
        let mut templates = Vec::new();
        for template in &speech.templates {
            let speed = (measure_ratio(template) * sample_range(random, RELATIVE_SPEED))
                .clamp(TEMPLATE_SPEED.start, TEMPLATE_SPEED.end);
            templates.push(compute_inputs(embedder, template, speed)?);
        }
        Ok(Self {
            dense_query: compute_dense_inputs(embedder, &speech.query, &queries[0])?,
            queries,
            templates,
            states: list_states(&speech.phones),
        })
    }

    /// Returns the rows at `frames` of a random copy of the query.
    pub fn choose_query_frames<const N: usize>(
        &self,
        frames: [usize; N],
        random: &mut Rng,
    ) -> [ArrayView1<'_, f32>; N] {
        let query = &self.queries[random.usize(..self.queries.len())];
        // Rounding can leave a degraded copy one frame short.
        frames.map(|frame| query.row(frame.min(query.nrows() - 1)))
    }
}

/// Each alignment is a cost and its frames. Returns the frames of all but the costliest.
pub fn keep_best_alignments<Frame>(alignments: Vec<(f32, Vec<Frame>)>) -> Vec<Frame> {
    let max_cost = calculate_quantile(alignments.iter().map(|(cost, _)| *cost), KEPT_FRACTION);
    alignments
        .into_iter()
        .filter(|(cost, _)| *cost <= max_cost)
        .flat_map(|(_, frames)| frames)
        .collect()
}
