//! Contrastive training: each frame must be nearer to its partner than to the rest of its batch.

use std::f32::consts::PI;

use champa_server::speech::templates::{
    HIDDEN_LENGTH, INPUT_LENGTH, PROJECTED_LENGTH, Projection, normalize_rows,
};
use fastrand::Rng;
use ndarray::{Array2, Axis, Zip, concatenate, s};

use crate::alignment::FramePair;
use crate::degradation::sample_range;

const BATCH_SIZE: usize = 512;
const TEMPERATURE: f32 = 0.06;
const DROPOUT_RATE: f32 = 0.2;
/// A few units of the embedding are constant.
const MIN_DEVIATION: f32 = 0.001;

// AdamW, with a linear warm-up and a cosine decay.
const PEAK_LEARNING_RATE: f32 = 0.002;
const WARMUP_STEP_COUNT: usize = 100;
const WEIGHT_DECAY: f32 = 0.05;
const MEAN_DECAY: f32 = 0.9;
const SQUARE_DECAY: f32 = 0.999;

/// The pairs from one corpus, and its share of each batch.
pub struct Source<'a> {
    pub pairs: Vec<FramePair<'a>>,
    pub fraction: f32,
}

struct Optimizer {
    mean_gradients: Array2<f32>,
    mean_squares: Array2<f32>,
}

/// `inputs` has a sample of frames, from which the means and deviations are taken.
pub fn create_random_projection(inputs: &Array2<f32>, random: &mut Rng) -> Projection {
    let mut create_weights = |shape: (usize, usize)| {
        let limit = (3.0 / shape.0 as f32).sqrt();
        Array2::from_shape_simple_fn(shape, || sample_range(random, -limit..limit))
    };
    Projection {
        input_means: inputs.mean_axis(Axis(0)).expect("inputs has a row"),
        input_deviations: inputs.std_axis(Axis(0), 0.0) + MIN_DEVIATION,
        hidden_weights: create_weights((INPUT_LENGTH, HIDDEN_LENGTH)),
        output_weights: create_weights((HIDDEN_LENGTH, PROJECTED_LENGTH)),
    }
}

/// Returns the loss of the last batch.
pub fn train_projection(
    projection: &mut Projection,
    sources: &[Source],
    step_count: usize,
    random: &mut Rng,
) -> f32 {
    let mut hidden_optimizer = Optimizer::new(&projection.hidden_weights);
    let mut output_optimizer = Optimizer::new(&projection.output_weights);
    let mut last_loss = f32::NAN;
    for step in 1..=step_count {
        let mut inputs = projection.standardize_inputs(&sample_batch(sources, random));
        inputs.mapv_inplace(|value| {
            value * f32::from(random.f32() >= DROPOUT_RATE) / (1.0 - DROPOUT_RATE)
        });
        let activations = projection.compute_activations(&inputs);
        let (loss, output_gradients) =
            compute_contrastive_loss(&activations.dot(&projection.output_weights));
        let hidden_gradients = output_gradients.dot(&projection.output_weights.t())
            * activations.mapv(|activation| f32::from(activation > 0.0));

        let rate = calculate_learning_rate(step, step_count);
        let gradients = inputs.t().dot(&hidden_gradients);
        hidden_optimizer.update_weights(&mut projection.hidden_weights, &gradients, rate, step);
        let gradients = activations.t().dot(&output_gradients);
        output_optimizer.update_weights(&mut projection.output_weights, &gradients, rate, step);
        last_loss = loss;
    }
    last_loss
}

/// Returns query frames, followed by their template frames in the same order.
fn sample_batch(sources: &[Source], random: &mut Rng) -> Array2<f32> {
    let (mut queries, mut templates) = (Vec::new(), Vec::new());
    for source in sources {
        for _ in 0..(BATCH_SIZE as f32 * source.fraction) as usize {
            let pair = &source.pairs[random.usize(..source.pairs.len())];
            queries.push(pair.choose_query(random));
            templates.push(pair.template);
        }
    }
    ndarray::stack(Axis(0), &[queries, templates].concat()).expect("all frames have one length")
}

/// Returns the symmetric InfoNCE loss of a batch's outputs, and its gradient for each output.
fn compute_contrastive_loss(outputs: &Array2<f32>) -> (f32, Array2<f32>) {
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

fn calculate_learning_rate(step: usize, step_count: usize) -> f32 {
    let warmup = (step as f32 / WARMUP_STEP_COUNT as f32).min(1.0);
    let decay = (PI * step as f32 / step_count as f32).cos().midpoint(1.0);
    PEAK_LEARNING_RATE * warmup * decay
}

impl Optimizer {
    fn new(weights: &Array2<f32>) -> Self {
        Self {
            mean_gradients: Array2::zeros(weights.dim()),
            mean_squares: Array2::zeros(weights.dim()),
        }
    }

    /// `step` counts from 1.
    fn update_weights(
        &mut self,
        weights: &mut Array2<f32>,
        gradients: &Array2<f32>,
        learning_rate: f32,
        step: usize,
    ) {
        let [mean_correction, square_correction] =
            [MEAN_DECAY, SQUARE_DECAY].map(|decay| 1.0 - decay.powi(step as i32));
        Zip::from(weights)
            .and(gradients)
            .and(&mut self.mean_gradients)
            .and(&mut self.mean_squares)
            .for_each(|weight, gradient, mean, square| {
                *mean += (1.0 - MEAN_DECAY) * (gradient - *mean);
                *square += (1.0 - SQUARE_DECAY) * (gradient * gradient - *square);
                let deviation = (*square / square_correction).sqrt() + f32::EPSILON;
                let direction = *mean / mean_correction / deviation;
                *weight -= learning_rate * (direction + WEIGHT_DECAY * *weight);
            });
    }
}
