//! A network with one hidden layer. `examples/train_speech_networks` writes its weights.

use itertools::chain;
use ndarray::{Array1, Array2};

#[derive(Clone, Copy)]
pub struct NetworkShape {
    pub input_length: usize,
    pub hidden_length: usize,
    pub output_length: usize,
}

#[derive(Debug, Clone, PartialEq)]
pub struct Network {
    pub input_means: Array1<f32>,
    pub input_deviations: Array1<f32>,
    /// Inputs by hidden units.
    pub hidden_weights: Array2<f32>,
    /// Hidden units by outputs.
    pub output_weights: Array2<f32>,
}

impl Network {
    /// Reads the result of [`Self::to_bytes`]. Panics when `bytes` is too short for `shape`.
    pub fn from_bytes(bytes: &[u8], shape: NetworkShape) -> Self {
        let mut values = bytes.as_chunks().0.iter().copied().map(f32::from_le_bytes);
        let mut read_value = || values.next().expect("bytes holds every weight");
        Self {
            input_means: Array1::from_shape_simple_fn(shape.input_length, &mut read_value),
            input_deviations: Array1::from_shape_simple_fn(shape.input_length, &mut read_value),
            hidden_weights: Array2::from_shape_simple_fn(
                (shape.input_length, shape.hidden_length),
                &mut read_value,
            ),
            output_weights: Array2::from_shape_simple_fn(
                (shape.hidden_length, shape.output_length),
                &mut read_value,
            ),
        }
    }

    /// Returns the fields in order, as little-endian `f32` values.
    pub fn to_bytes(&self) -> Vec<u8> {
        let values = chain!(
            &self.input_means,
            &self.input_deviations,
            &self.hidden_weights,
            &self.output_weights
        );
        values.flat_map(|value| value.to_le_bytes()).collect()
    }

    /// Returns a row of outputs for each row of `inputs`.
    pub fn compute_outputs(&self, inputs: &Array2<f32>) -> Array2<f32> {
        self.compute_activations(&self.standardize_inputs(inputs))
            .dot(&self.output_weights)
    }

    pub fn standardize_inputs(&self, inputs: &Array2<f32>) -> Array2<f32> {
        (inputs - &self.input_means) / &self.input_deviations
    }

    pub fn compute_activations(&self, standardized_inputs: &Array2<f32>) -> Array2<f32> {
        standardized_inputs
            .dot(&self.hidden_weights)
            .mapv_into(|sum| sum.max(0.0))
    }
}

#[cfg(test)]
mod tests {
    use ndarray::array;

    use super::*;

    #[test]
    fn its_bytes_restore_a_network() {
        let create_weight = |(row, column): (usize, usize)| (row * 10 + column) as f32;
        let network = Network {
            input_means: array![1.0, 2.0],
            input_deviations: array![3.0, 4.0],
            hidden_weights: Array2::from_shape_fn((2, 3), create_weight),
            output_weights: Array2::from_shape_fn((3, 4), create_weight),
        };
        let shape = NetworkShape {
            input_length: 2,
            hidden_length: 3,
            output_length: 4,
        };

        assert_eq!(Network::from_bytes(&network.to_bytes(), shape), network);
    }

    #[test]
    fn a_hidden_unit_with_a_negative_sum_adds_nothing() {
        let network = Network {
            input_means: array![1.0],
            input_deviations: array![2.0],
            hidden_weights: array![[1.0, -1.0]],
            output_weights: array![[10.0], [100.0]],
        };

        assert_eq!(network.compute_outputs(&array![[5.0]]), array![[20.0]]);
    }
}
