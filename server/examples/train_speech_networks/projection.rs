//! Trains the projection by contrast.
//!
//! The same text is spoken by a person or a template voice, also through a simulated room and
//! microphone, and by a synthetic voice. Aligned frames then differ in everything except their
//! phones, and each must be nearer to its partner than to the rest of its batch.

use champa_server::speech::acoustics::Network;
use champa_server::speech::matching::dtw::Warping;
use champa_server::speech::templates::{PROJECTION_SHAPE, normalize_rows};
use fastrand::Rng;
use ndarray::{Array2, ArrayView1, Axis, concatenate, s};
use rayon::prelude::*;

use crate::corpus::{Corpus, Sample, keep_best_alignments};
use crate::trainer::{BATCH_SIZE, Objective, create_random_network, train_network};

/// Each round aligns the samples with the projection so far, then trains for this many steps.
const ROUND_STEP_COUNTS: [usize; 3] = [500, 500, 3000];
const TEMPERATURE: f32 = 0.06;

/// One sound, in a query and in a template.
struct FramePair<'a> {
    sample: &'a Sample,
    query_frame: usize,
    template: ArrayView1<'a, f32>,
}

struct AlignedCorpus<'a> {
    pairs: Vec<FramePair<'a>>,
    share: f32,
}

pub fn train_projection(corpora: &[Corpus]) -> Network {
    let mut random = Rng::with_seed(1);
    let mut network = create_random_network(PROJECTION_SHAPE, corpora, &mut random);
    for step_count in ROUND_STEP_COUNTS {
        let aligned: Vec<_> = corpora
            .iter()
            .map(|corpus| align_corpus(corpus, &network))
            .collect();
        let loss = train_network(&mut network, &aligned, step_count, &mut random);
        println!("projection loss after {step_count} steps: {loss:.2}");
    }
    network
}

fn align_corpus<'a>(corpus: &'a Corpus, network: &Network) -> AlignedCorpus<'a> {
    let alignments = corpus.samples.par_iter().flat_map_iter(|sample| {
        let templates = sample.templates.iter();
        templates.map(|template| align_template(sample, template, network))
    });
    AlignedCorpus {
        pairs: keep_best_alignments(alignments.collect()),
        share: corpus.shares.projection,
    }
}

/// Returns the distance between the clean query and `template`, and their aligned frames.
fn align_template<'a>(
    sample: &'a Sample,
    template: &'a Array2<f32>,
    network: &Network,
) -> (f32, Vec<FramePair<'a>>) {
    let [template_frames, query_frames] =
        [template, &sample.queries[0]].map(|inputs| center_frames(network.compute_outputs(inputs)));
    let warping = Warping::new(&template_frames, &query_frames);
    let create_pair = |(template_frame, query_frame)| FramePair {
        sample,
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

impl Objective for Vec<AlignedCorpus<'_>> {
    const DROPOUT_RATE: f32 = 0.2;
    type Labels = ();

    /// Query frames are followed by their template frames in the same order.
    fn sample_batch(&self, random: &mut Rng) -> (Vec<ArrayView1<'_, f32>>, ()) {
        let (mut queries, mut templates) = (Vec::new(), Vec::new());
        for corpus in self {
            for _ in 0..(BATCH_SIZE as f32 * corpus.share) as usize {
                let pair = &corpus.pairs[random.usize(..corpus.pairs.len())];
                queries.extend(pair.sample.choose_query_frames([pair.query_frame], random));
                templates.push(pair.template.view());
            }
        }
        ([queries, templates].concat(), ())
    }

    /// The symmetric InfoNCE loss.
    fn compute_loss(outputs: &Array2<f32>, (): &()) -> (f32, Array2<f32>) {
        let pair_count = outputs.nrows() / 2;
        let directions = normalize_rows(outputs.clone());
        let queries = directions.slice(s![..pair_count, ..]);
        let templates = directions.slice(s![pair_count.., ..]);
        let scores = (queries.dot(&templates.t()) / TEMPERATURE).exp();
        let [by_column, by_row] =
            [Axis(0), Axis(1)].map(|axis| &scores / &scores.sum_axis(axis).insert_axis(axis));
        let loss = -(by_column.diag().ln() + by_row.diag().ln()).sum() / outputs.nrows() as f32;

        let similarity_gradients = (by_column + by_row - 2.0 * Array2::<f32>::eye(pair_count))
            / (outputs.nrows() as f32 * TEMPERATURE);
        let direction_gradients = concatenate![
            Axis(0),
            similarity_gradients.dot(&templates),
            similarity_gradients.t().dot(&queries)
        ];
        // Normalisation removes the part of a gradient that lies along its output.
        let sum_rows = |matrix: Array2<f32>| matrix.sum_axis(Axis(1)).insert_axis(Axis(1));
        let radial_gradients = &directions * &sum_rows(&direction_gradients * &directions);
        let lengths = sum_rows(outputs * &directions);
        (loss, (direction_gradients - radial_gradients) / lengths)
    }
}
