//! A network that tells, for each 10 ms, which part of which phone is heard, and which phones
//! precede and follow it. The glide into a neighbour is often all that tells two stops apart.

use std::ops::Range;
use std::sync::LazyLock;

use itertools::Itertools;
use ndarray::{Array1, Array2, ArrayView2, Axis, s};
use strum::EnumCount;

use super::Phone;
use super::states::{Position, State};
use super::viterbi::{StateCosts, align_states};
use crate::speech::acoustics::{DENSE_STRIDE, INPUT_LENGTH, Network, NetworkShape, change_speed};

const POSITION_COUNT: usize = 3;
const PART_OUTPUTS: Range<usize> = 0..POSITION_COUNT * Phone::COUNT;
const PREVIOUS_OUTPUTS: Range<usize> = PART_OUTPUTS.end..PART_OUTPUTS.end + Phone::COUNT;
const NEXT_OUTPUTS: Range<usize> = PREVIOUS_OUTPUTS.end..PREVIOUS_OUTPUTS.end + Phone::COUNT;
/// The outputs of each group are the logits of one distribution.
pub const OUTPUT_GROUPS: [Range<usize>; 3] = [PART_OUTPUTS, PREVIOUS_OUTPUTS, NEXT_OUTPUTS];

/// The classifier also reads the inputs 80 ms before and after a frame.
const CONTEXT_FRAMES: usize = 8;
const CONTEXT_ROW_COUNT: usize = 3;

pub const CLASSIFIER_SHAPE: NetworkShape = NetworkShape {
    input_length: CONTEXT_ROW_COUNT * INPUT_LENGTH,
    hidden_length: 384,
    output_length: NEXT_OUTPUTS.end,
};

const NEIGHBOR_WEIGHT: f32 = 0.7;
/// The usual cost of the correct neighbour. It is subtracted, or an alignment would avoid the
/// states that have one.
const USUAL_NEIGHBOR_COST: f32 = 2.0;
/// Between the costs of a correct and of a wrong phone.
const ANY_SPEECH_COST: f32 = 3.0;

static CLASSIFIER: LazyLock<Network> =
    LazyLock::new(|| Network::from_bytes(include_bytes!("classifier.bin"), CLASSIFIER_SHAPE));

/// The negative log probability of each output at each frame, in nats.
pub struct OutputCosts {
    /// Outputs by frames.
    costs: Array2<f32>,
}

impl State {
    /// The classifier's outputs that stand for this state: its part, and its neighbour if any.
    pub fn list_outputs(&self) -> Vec<usize> {
        let Some((phone, position)) = self.part else {
            return Vec::new();
        };
        let start = POSITION_COUNT * phone as usize;
        match position {
            Position::Start { previous } => vec![start, PREVIOUS_OUTPUTS.start + previous as usize],
            Position::Middle => vec![start + 1],
            Position::End { next } => vec![start + 2, NEXT_OUTPUTS.start + next as usize],
        }
    }
}

impl OutputCosts {
    /// `logits` has the classifier's outputs for each row of dense inputs.
    pub fn from_dense_logits(logits: &Array2<f32>) -> Self {
        Self::from_logits(&change_speed(logits, (DENSE_STRIDE as f32).recip()))
    }

    pub fn count_frames(&self) -> usize {
        self.costs.ncols()
    }

    /// `logits` has the classifier's outputs for each frame.
    fn from_logits(logits: &Array2<f32>) -> Self {
        let mut costs = Array2::zeros((logits.ncols(), logits.nrows()));
        for group in OUTPUT_GROUPS {
            let log_probabilities = compute_log_softmax(logits.slice(s![.., group.clone()]));
            costs
                .slice_mut(s![group, ..])
                .assign(&-&log_probabilities.t());
        }
        costs
            .slice_mut(s![PART_OUTPUTS.end.., ..])
            .mapv_inplace(|cost| NEIGHBOR_WEIGHT * (cost - USUAL_NEIGHBOR_COST));
        Self { costs }
    }

    /// Returns the state of each frame and its cost there, or `None` when frames are too few.
    pub fn align_frames(&self, states: &[State]) -> Option<(Vec<State>, Vec<f32>)> {
        let chain = states
            .iter()
            .map(|state| StateCosts {
                costs: self.calculate_state_costs(state).to_vec(),
                is_optional: state.is_optional(),
            })
            .collect_vec();
        let path = align_states(&chain)?.into_iter().enumerate();
        Some(
            path.map(|(frame, index)| (states[index], chain[index].costs[frame]))
                .unzip(),
        )
    }

    fn calculate_state_costs(&self, state: &State) -> Array1<f32> {
        let rows = state.list_outputs().into_iter();
        rows.map(|output| self.costs.row(output).to_owned())
            .reduce(|sum, row| sum + row)
            .unwrap_or_else(|| Array1::from_elem(self.count_frames(), ANY_SPEECH_COST))
    }
}

pub fn classify_frames(dense_inputs: &Array2<f32>) -> OutputCosts {
    let row_count = dense_inputs.nrows();
    let rows = (0..row_count).flat_map(|row| list_context_rows(row, row_count, DENSE_STRIDE));
    let inputs = dense_inputs
        .select(Axis(0), &rows.collect_vec())
        .into_shape_clone((row_count, CLASSIFIER_SHAPE.input_length))
        .expect("each row has CONTEXT_ROW_COUNT inputs");
    OutputCosts::from_dense_logits(&CLASSIFIER.compute_outputs(&inputs))
}

/// Returns the rows that make up the classifier's input at `row`. Rows are `stride` frames apart.
pub fn list_context_rows(
    row: usize,
    row_count: usize,
    stride: usize,
) -> [usize; CONTEXT_ROW_COUNT] {
    let offset = CONTEXT_FRAMES / stride;
    [row.saturating_sub(offset), row, row + offset].map(|row| row.min(row_count - 1))
}

/// Converts each row of `logits` to log probabilities.
pub fn compute_log_softmax(logits: ArrayView2<f32>) -> Array2<f32> {
    let maxima = logits.fold_axis(Axis(1), f32::MIN, |maximum, &logit| maximum.max(logit));
    let shifted = &logits - &maxima.insert_axis(Axis(1));
    let log_sums = shifted.exp().sum_axis(Axis(1)).ln();
    shifted - log_sums.insert_axis(Axis(1))
}

#[cfg(test)]
mod tests {
    use ndarray::array;

    use super::*;
    use crate::speech::phones::list_states;
    use Phone::{A, FinalK, FinalP, I};

    /// Each state of `phones` is heard for one frame.
    fn measure_cost(spoken_phones: &[Phone], phones: &[Phone]) -> f32 {
        let spoken_states = list_states(&[spoken_phones]);
        let shape = (spoken_states.len(), CLASSIFIER_SHAPE.output_length);
        let logits = Array2::from_shape_fn(shape, |(frame, output)| {
            10.0 * f32::from(spoken_states[frame].list_outputs().contains(&output))
        });
        let alignment = OutputCosts::from_logits(&logits).align_frames(&list_states(&[phones]));
        alignment.unwrap().1.iter().sum()
    }

    #[test]
    fn the_spoken_phones_cost_less_than_others() {
        assert!(
            measure_cost(&[A, FinalK], &[A, FinalK]) < measure_cost(&[A, FinalK], &[A, FinalP])
        );
    }

    #[test]
    fn any_speech_costs_between_the_correct_phone_and_a_wrong_one() {
        let costs = [&[A][..], &[], &[I]].map(|phones| measure_cost(&[A], phones));

        assert!(costs.is_sorted(), "{costs:?}");
    }

    #[test]
    fn the_context_stops_at_the_ends_of_a_clip() {
        assert_eq!(list_context_rows(1, 3, DENSE_STRIDE), [0, 1, 2]);
    }

    #[test]
    fn large_logits_do_not_overflow() {
        let probabilities = compute_log_softmax(array![[1000.0, 1000.0]].view()).exp();

        assert_eq!(probabilities, array![[0.5, 0.5]]);
    }

    #[test]
    fn the_weights_have_the_shape_of_the_classifier() {
        assert_eq!(CLASSIFIER.to_bytes(), include_bytes!("classifier.bin"));
    }
}
