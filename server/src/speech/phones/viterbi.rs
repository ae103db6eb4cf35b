//! Forced alignment of frames to a left-to-right chain of states.

/// Returns the state of each frame on the cheapest path through `costs`, which holds each state's
/// cost at every frame. The first and last states may be skipped; every other takes at least one
/// frame. Returns `None` when there are too few frames for that.
pub fn align_states(costs: &[&[f32]]) -> Option<Vec<usize>> {
    let (state_count, frame_count) = (costs.len(), costs.first()?.len());
    if state_count < 3 || frame_count < state_count - 2 {
        return None;
    }
    let totals = accumulate_costs(costs, frame_count);
    let mut state = state_count - 1;
    let mut states = vec![0; frame_count];
    for frame in (0..frame_count).rev() {
        if state > 0 && totals[state - 1][frame] < totals[state][frame] {
            state -= 1;
        }
        states[frame] = state;
    }
    Some(states)
}

/// Returns the cost of the cheapest path to each state at each frame.
fn accumulate_costs(costs: &[&[f32]], frame_count: usize) -> Vec<Vec<f32>> {
    let unreachable = vec![f32::INFINITY; frame_count];
    let mut totals: Vec<Vec<f32>> = Vec::with_capacity(costs.len());
    for (state, state_costs) in costs.iter().enumerate() {
        let previous_state = totals.last().unwrap_or(&unreachable);
        let mut entry_total = if state < 2 { 0.0 } else { f32::INFINITY };
        let accumulate = |(cost, &previous_total): (&f32, &f32)| {
            let total = entry_total + cost;
            entry_total = total.min(previous_total);
            total
        };
        totals.push(
            state_costs
                .iter()
                .zip(previous_state)
                .map(accumulate)
                .collect(),
        );
    }
    totals
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn assigns_each_frame_to_its_cheapest_state_in_order() {
        let silence = [0.0, 9.0, 9.0, 9.0, 0.0];

        let states = align_states(&[
            &silence,
            &[9.0, 0.0, 0.0, 9.0, 9.0],
            &[9.0, 9.0, 9.0, 0.0, 9.0],
            &silence,
        ]);

        assert_eq!(states.unwrap(), [0, 1, 1, 2, 3]);
    }

    #[test]
    fn skips_the_outer_states_when_they_do_not_fit() {
        assert_eq!(
            align_states(&[&[9.0; 2], &[0.0; 2], &[9.0; 2]]).unwrap(),
            [1, 1]
        );
    }

    #[test]
    fn passes_through_an_inner_state_that_does_not_fit() {
        assert_eq!(
            align_states(&[&[0.0; 3], &[9.0, 8.0, 9.0], &[0.0; 3]]).unwrap(),
            [0, 1, 2]
        );
    }

    #[test]
    fn fails_with_fewer_frames_than_inner_states() {
        assert_eq!(align_states(&[[0.0].as_slice(); 4]), None);
    }
}
