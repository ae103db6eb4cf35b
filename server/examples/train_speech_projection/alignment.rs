//! Finds the frames of a query and of its templates that are the same sound.

use std::ops::Range;

use anyhow::Result;
use champa_server::speech::matching::dtw::Warping;
use champa_server::speech::templates::{Embedder, Projection, compute_inputs, normalize_rows};
use champa_server::statistics::calculate_quantile;
use fastrand::Rng;
use ndarray::{Array2, ArrayView1, Axis};
use rayon::prelude::*;

use crate::degradation::{degrade_speech, sample_range};
use crate::prompts::ParallelSpeech;

const DEGRADED_COPY_COUNT: usize = 2;
/// How much faster than the query a template is.
const RELATIVE_SPEED: Range<f32> = 0.85..1.35;
const TEMPLATE_SPEED: Range<f32> = 0.8..1.4;
/// The texts that align worst are mostly transcribed or pronounced wrongly.
const KEPT_FRACTION: f32 = 0.9;

/// The projection's inputs for one text.
pub struct Sample {
    /// The clean query, then degraded copies with the same frames.
    pub queries: Vec<Array2<f32>>,
    pub templates: Vec<Array2<f32>>,
}

/// One sound, in each copy of a query and in a template.
pub struct FramePair<'a> {
    queries: &'a [Array2<f32>],
    query_frame: usize,
    pub template: ArrayView1<'a, f32>,
}

impl Sample {
    pub fn new(embedder: &Embedder, speech: &ParallelSpeech, random: &mut Rng) -> Result<Self> {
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
        Ok(Self { queries, templates })
    }
}

impl<'a> FramePair<'a> {
    pub fn choose_query(&self, random: &mut Rng) -> ArrayView1<'a, f32> {
        let query = &self.queries[random.usize(..self.queries.len())];
        // Rounding can leave a degraded copy one frame short.
        query.row(self.query_frame.min(query.nrows() - 1))
    }
}

pub fn align_samples<'a>(samples: &'a [Sample], projection: &Projection) -> Vec<FramePair<'a>> {
    let alignments: Vec<_> = samples
        .par_iter()
        .flat_map_iter(|sample| {
            let templates = sample.templates.iter();
            templates.map(|template| align_template(&sample.queries, template, projection))
        })
        .collect();
    let distances = alignments.iter().map(|(distance, _)| *distance);
    let max_distance = calculate_quantile(distances, KEPT_FRACTION);
    alignments
        .into_iter()
        .filter(|(distance, _)| *distance <= max_distance)
        .flat_map(|(_, pairs)| pairs)
        .collect()
}

/// Returns the distance between the clean query and `template`, and their aligned frames.
fn align_template<'a>(
    queries: &'a [Array2<f32>],
    template: &'a Array2<f32>,
    projection: &Projection,
) -> (f32, Vec<FramePair<'a>>) {
    let [template_frames, query_frames] =
        [template, &queries[0]].map(|inputs| center_frames(projection.project_frames(inputs)));
    let warping = Warping::new(&template_frames, &query_frames);
    let create_pair = |(template_frame, query_frame)| FramePair {
        queries,
        query_frame,
        template: template.row(template_frame),
    };
    let pairs = warping.trace_path().into_iter().map(create_pair);
    (warping.calculate_distance(), pairs.collect())
}

fn center_frames(frames: Array2<f32>) -> Array2<f32> {
    let mean = frames
        .mean_axis(Axis(0))
        .expect("a clip has at least one frame");
    normalize_rows(frames - mean)
}
