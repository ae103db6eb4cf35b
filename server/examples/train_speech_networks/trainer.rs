//! Gradient descent on a network, whatever its loss.

use std::f32::consts::PI;

use champa_server::speech::acoustics::{Network, NetworkShape};
use fastrand::Rng;
use itertools::Itertools;
use ndarray::{Array1, Array2, ArrayView1, Axis, Zip, concatenate};

use crate::corpus::Corpus;
use crate::degradation::sample_range;

pub const BATCH_SIZE: usize = 512;
/// A few units of the embedding are constant.
const MIN_DEVIATION: f32 = 0.001;

// AdamW, with a linear warm-up and a cosine decay.
const PEAK_LEARNING_RATE: f32 = 0.002;
const WARMUP_STEP_COUNT: usize = 100;
const WEIGHT_DECAY: f32 = 0.05;
const MEAN_DECAY: f32 = 0.9;
const SQUARE_DECAY: f32 = 0.999;

/// What a network is trained to do.
pub trait Objective {
    /// The fraction of the inputs that is hidden at each step.
    const DROPOUT_RATE: f32;
    type Labels;

    /// An input of the network is one or more consecutive rows of the result.
    fn sample_batch(&self, random: &mut Rng) -> (Vec<ArrayView1<'_, f32>>, Self::Labels);

    /// Returns the loss, and its gradient for each output.
    fn compute_loss(outputs: &Array2<f32>, labels: &Self::Labels) -> (f32, Array2<f32>);
}

struct Optimizer {
    mean_gradients: Array2<f32>,
    mean_squares: Array2<f32>,
}

/// The means and deviations of the inputs are taken from `corpora`.
pub fn create_random_network(shape: NetworkShape, corpora: &[Corpus], random: &mut Rng) -> Network {
    let samples = corpora.iter().flat_map(|corpus| &corpus.samples);
    let clips = samples.flat_map(|sample| {
        sample
            .queries
            .last()
            .into_iter()
            .chain(sample.templates.first())
    });
    let inputs = concatenate(Axis(0), &clips.map(|clip| clip.view()).collect_vec())
        .expect("all frames have one length");
    let mut create_weights = |shape: (usize, usize)| {
        let limit = (3.0 / shape.0 as f32).sqrt();
        Array2::from_shape_simple_fn(shape, || sample_range(random, -limit..limit))
    };
    let repeat_for_context = |values: Array1<f32>| {
        Array1::from_shape_fn(shape.input_length, |index| values[index % values.len()])
    };
    Network {
        input_means: repeat_for_context(inputs.mean_axis(Axis(0)).expect("inputs has a row")),
        input_deviations: repeat_for_context(inputs.std_axis(Axis(0), 0.0) + MIN_DEVIATION),
        hidden_weights: create_weights((shape.input_length, shape.hidden_length)),
        output_weights: create_weights((shape.hidden_length, shape.output_length)),
    }
}

/// Returns the loss of the last batch.
pub fn train_network<O: Objective>(
    network: &mut Network,
    objective: &O,
    step_count: usize,
    random: &mut Rng,
) -> f32 {
    let mut hidden_optimizer = Optimizer::new(&network.hidden_weights);
    let mut output_optimizer = Optimizer::new(&network.output_weights);
    let mut last_loss = f32::NAN;
    for step in 1..=step_count {
        let (frames, labels) = objective.sample_batch(random);
        let values = concatenate(Axis(0), &frames).expect("a batch has a frame");
        let input_length = network.input_means.len();
        let shape = (values.len() / input_length, input_length);
        let frames = values
            .into_shape_with_order(shape)
            .expect("a batch has whole inputs");
        let mut inputs = network.standardize_inputs(&frames);
        inputs.mapv_inplace(|value| {
            value * f32::from(random.f32() >= O::DROPOUT_RATE) / (1.0 - O::DROPOUT_RATE)
        });
        let activations = network.compute_activations(&inputs);
        let (loss, output_gradients) =
            O::compute_loss(&activations.dot(&network.output_weights), &labels);
        let hidden_gradients = output_gradients.dot(&network.output_weights.t())
            * activations.mapv(|activation| f32::from(activation > 0.0));

        let rate = calculate_learning_rate(step, step_count);
        let gradients = inputs.t().dot(&hidden_gradients);
        hidden_optimizer.update_weights(&mut network.hidden_weights, &gradients, rate, step);
        let gradients = activations.t().dot(&output_gradients);
        output_optimizer.update_weights(&mut network.output_weights, &gradients, rate, step);
        last_loss = loss;
    }
    last_loss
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
