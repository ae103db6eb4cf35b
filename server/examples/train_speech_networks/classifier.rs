//! Trains the phone classifier. The phones of each text are first spread evenly over its frames.
//! Each round then trains a smaller classifier, which aligns them better for the next.

use champa_server::speech::acoustics::{
    DENSE_STRIDE, EMBEDDING_STRIDE, INPUT_LENGTH, Network, NetworkShape,
};
use champa_server::speech::phones::{
    CLASSIFIER_SHAPE, OUTPUT_GROUPS, OutputCosts, State, compute_log_softmax, list_context_rows,
};
use champa_server::statistics::calculate_mean;
use fastrand::Rng;
use itertools::{Itertools, chain, repeat_n};
use ndarray::{Array1, Array2, ArrayView1, Axis, s};
use rayon::prelude::*;

use crate::corpus::{Corpus, Sample, keep_best_alignments};
use crate::trainer::{BATCH_SIZE, Objective, create_random_network, train_network};

/// An aligner reads no context, with which the boundaries of the phones would drift.
const ALIGNER_SHAPE: NetworkShape = NetworkShape {
    input_length: INPUT_LENGTH,
    hidden_length: 256,
    ..CLASSIFIER_SHAPE
};
const ALIGNMENT_ROUND_COUNT: usize = 5;
/// An aligner that trains longer memorises the alignment that it should improve.
const ALIGNMENT_STEP_COUNT: usize = 400;
const FINAL_STEP_COUNT: usize = 5000;
/// The silence at each end of a clip.
const MARGIN_FRAMES: usize = 2;
/// The count of an output that a corpus lacks.
const MIN_OUTPUT_COUNT: f32 = 0.05;

struct LabelledFrame<'a> {
    sample: &'a Sample,
    frame: usize,
    outputs: Vec<usize>,
}

struct LabelledCorpus<'a> {
    frames: Vec<LabelledFrame<'a>>,
    /// Added to the logits in training. The classifier then need not learn how common a phone is in
    /// a language, and does not reject a phone because its speaker never used it.
    log_counts: Array1<f32>,
    share: f32,
}

/// Both are frames by outputs.
struct Labels {
    /// 1 for a correct output. A frame in the middle of a phone has none for its neighbours.
    targets: Array2<f32>,
    log_counts: Array2<f32>,
}

struct Classification<'a> {
    corpora: Vec<LabelledCorpus<'a>>,
    has_context: bool,
}

pub fn train_classifier(corpora: &[Corpus]) -> Network {
    let mut random = Rng::with_seed(1);
    let initial_aligner = create_random_network(ALIGNER_SHAPE, corpora, &mut random);
    let mut objective = Classification {
        corpora: label_corpora(corpora, create_flat_alignment),
        has_context: false,
    };
    for _ in 0..ALIGNMENT_ROUND_COUNT {
        let mut aligner = initial_aligner.clone();
        let loss = train_network(&mut aligner, &objective, ALIGNMENT_STEP_COUNT, &mut random);
        println!("aligner loss: {loss:.2}");
        objective.corpora = label_corpora(corpora, |sample| align_states(sample, &aligner));
    }
    objective.has_context = true;
    let mut classifier = create_random_network(CLASSIFIER_SHAPE, corpora, &mut random);
    let loss = train_network(&mut classifier, &objective, FINAL_STEP_COUNT, &mut random);
    println!("classifier loss: {loss:.2}");
    classifier
}

/// Returns a cost of 0, and a state for each 10 ms.
fn create_flat_alignment(sample: &Sample) -> Option<(f32, Vec<State>)> {
    let required = sample
        .states
        .iter()
        .filter(|state| !state.is_optional())
        .copied()
        .collect_vec();
    let frame_count =
        ((sample.dense_query.nrows() - 1) * DENSE_STRIDE + 1).saturating_sub(2 * MARGIN_FRAMES);
    let silence = repeat_n(sample.states[0], MARGIN_FRAMES);
    let states = chain!(
        silence.clone(),
        spread_states(&required, frame_count),
        silence
    );
    (!required.is_empty()).then(|| (0.0, states.collect()))
}

/// Returns the mean cost, and a state for each 10 ms. The states of a phone share it equally,
/// because over several rounds one of them would shrink to a single frame.
fn align_states(sample: &Sample, aligner: &Network) -> Option<(f32, Vec<State>)> {
    let costs = OutputCosts::from_dense_logits(&aligner.compute_outputs(&sample.dense_query));
    let (states, frame_costs) = costs.align_frames(&sample.states)?;
    let identify_phone = |state: &State| (state.syllable_index, state.part.map(|(phone, _)| phone));
    let equalized = states
        .chunk_by(|a, b| identify_phone(a) == identify_phone(b))
        .flat_map(|frames| {
            spread_states(&frames.iter().copied().dedup().collect_vec(), frames.len())
        });
    Some((calculate_mean(frame_costs), equalized.collect()))
}

fn spread_states(states: &[State], frame_count: usize) -> Vec<State> {
    let indices = (0..frame_count).map(|frame| frame * states.len() / frame_count);
    indices
        .filter_map(|index| states.get(index).copied())
        .collect()
}

fn label_corpora<'a>(
    corpora: &'a [Corpus],
    align_sample: impl Fn(&Sample) -> Option<(f32, Vec<State>)> + Sync,
) -> Vec<LabelledCorpus<'a>> {
    let label_sample = |sample: &'a Sample| {
        let (cost, states) = align_sample(sample)?;
        let states = states.iter().step_by(EMBEDDING_STRIDE).enumerate();
        let known_states = states.filter(|(_, state)| state.part.is_some());
        let frames = known_states.map(|(frame, state)| LabelledFrame {
            sample,
            frame,
            outputs: state.list_outputs(),
        });
        Some((cost, frames.collect()))
    };
    let label_corpus = |corpus: &'a Corpus| {
        let frames =
            keep_best_alignments(corpus.samples.par_iter().filter_map(label_sample).collect());
        let mut counts = Array1::from_elem(CLASSIFIER_SHAPE.output_length, MIN_OUTPUT_COUNT);
        for &output in frames.iter().flat_map(|frame| &frame.outputs) {
            counts[output] += 1.0;
        }
        LabelledCorpus {
            frames,
            log_counts: counts.ln(),
            share: corpus.shares.classifier,
        }
    };
    corpora.iter().map(label_corpus).collect()
}

impl Objective for Classification<'_> {
    const DROPOUT_RATE: f32 = 0.3;
    type Labels = Labels;

    fn sample_batch(&self, random: &mut Rng) -> (Vec<ArrayView1<'_, f32>>, Labels) {
        let corpora = self
            .corpora
            .iter()
            .flat_map(|corpus| repeat_n(corpus, (BATCH_SIZE as f32 * corpus.share) as usize))
            .collect_vec();
        let shape = (corpora.len(), CLASSIFIER_SHAPE.output_length);
        let mut labels = Labels {
            targets: Array2::zeros(shape),
            log_counts: Array2::zeros(shape),
        };
        let mut inputs = Vec::new();
        for (row, corpus) in corpora.into_iter().enumerate() {
            let labelled = &corpus.frames[random.usize(..corpus.frames.len())];
            let (sample, frame) = (labelled.sample, labelled.frame);
            if self.has_context {
                let frames = list_context_rows(frame, sample.queries[0].nrows(), EMBEDDING_STRIDE);
                inputs.extend(sample.choose_query_frames(frames, random));
            } else {
                inputs.extend(sample.choose_query_frames([frame], random));
            }
            labels.log_counts.row_mut(row).assign(&corpus.log_counts);
            for &output in &labelled.outputs {
                labels.targets[[row, output]] = 1.0;
            }
        }
        (inputs, labels)
    }

    /// The cross-entropy of each group of outputs in which a frame has a target.
    fn compute_loss(outputs: &Array2<f32>, labels: &Labels) -> (f32, Array2<f32>) {
        let logits = outputs + &labels.log_counts;
        let mut loss = 0.0;
        let mut gradients = Array2::zeros(outputs.dim());
        for group in OUTPUT_GROUPS {
            let columns = s![.., group];
            let targets = labels.targets.slice(columns);
            let log_probabilities = compute_log_softmax(logits.slice(columns));
            let has_target = targets.sum_axis(Axis(1)).insert_axis(Axis(1));
            loss -= (&log_probabilities * &targets).sum();
            gradients
                .slice_mut(columns)
                .assign(&(log_probabilities.exp() * has_target - targets));
        }
        let frame_count = outputs.nrows() as f32;
        (loss / frame_count, gradients / frame_count)
    }
}
