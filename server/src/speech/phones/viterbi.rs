//! Forced alignment of frames to a left-to-right chain of states.

pub struct StateCosts {
    /// One for each frame.
    pub costs: Vec<f32>,
    /// Any other state takes at least one frame.
    pub is_optional: bool,
}

/// Returns the state of each frame on the cheapest path through `states`, or `None` when there are
/// too few frames for the required states. Optional states must not be adjacent.
pub fn align_states(states: &[StateCosts]) -> Option<Vec<usize>> {
    let frame_count = states.first()?.costs.len();
    let required_count = states.iter().filter(|state| !state.is_optional).count();
    if required_count == 0 || required_count > frame_count {
        return None;
    }
    let totals = accumulate_costs(states, frame_count);
    let mut path = vec![0; frame_count];
    let mut index = states.len();
    for frame in (0..frame_count).rev() {
        let follows_optional = index > 0 && states[index - 1].is_optional;
        let earliest = index.saturating_sub(1 + usize::from(follows_optional));
        index = (earliest..=index.min(states.len() - 1))
            .min_by(|&a, &b| totals[a][frame].total_cmp(&totals[b][frame]))?;
        path[frame] = index;
    }
    Some(path)
}

/// Returns the cost of the cheapest path to each state at each frame.
fn accumulate_costs(states: &[StateCosts], frame_count: usize) -> Vec<Vec<f32>> {
    // The cost of reaching the next state just before each frame.
    let mut entry_totals = vec![f32::INFINITY; frame_count + 1];
    entry_totals[0] = 0.0;
    let mut totals = Vec::with_capacity(states.len());
    for state in states {
        let mut total = f32::INFINITY;
        let accumulate = |(cost, &entry_total): (&f32, &f32)| {
            total = total.min(entry_total) + cost;
            total
        };
        let state_totals: Vec<f32> = state
            .costs
            .iter()
            .zip(&entry_totals)
            .map(accumulate)
            .collect();
        if !state.is_optional {
            entry_totals.fill(f32::INFINITY);
        }
        for (entry_total, &total) in entry_totals[1..].iter_mut().zip(&state_totals) {
            *entry_total = entry_total.min(total);
        }
        totals.push(state_totals);
    }
    totals
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_required_state(costs: &[f32]) -> StateCosts {
        StateCosts {
            costs: costs.to_vec(),
            is_optional: false,
        }
    }

    fn create_optional_state(costs: &[f32]) -> StateCosts {
        StateCosts {
            is_optional: true,
            ..create_required_state(costs)
        }
    }

    #[test]
    fn assigns_each_frame_to_its_cheapest_state_in_order() {
        let silence = [0.0, 9.0, 9.0, 9.0, 0.0];

        let path = align_states(&[
            create_optional_state(&silence),
            create_required_state(&[9.0, 0.0, 0.0, 9.0, 9.0]),
            create_required_state(&[9.0, 9.0, 9.0, 0.0, 9.0]),
            create_optional_state(&silence),
        ]);

        assert_eq!(path.unwrap(), [0, 1, 1, 2, 3]);
    }

    #[test]
    fn skips_the_optional_states_that_do_not_fit() {
        let path = align_states(&[
            create_optional_state(&[9.0; 3]),
            create_required_state(&[0.0, 0.0, 9.0]),
            create_optional_state(&[9.0; 3]),
            create_required_state(&[9.0, 9.0, 0.0]),
            create_optional_state(&[9.0; 3]),
        ]);

        assert_eq!(path.unwrap(), [1, 1, 3]);
    }

    #[test]
    fn passes_through_a_required_state_that_does_not_fit() {
        let path = align_states(&[
            create_optional_state(&[0.0; 3]),
            create_required_state(&[9.0, 8.0, 9.0]),
            create_optional_state(&[0.0; 3]),
        ]);

        assert_eq!(path.unwrap(), [0, 1, 2]);
    }

    #[test]
    fn fails_with_fewer_frames_than_required_states() {
        assert_eq!(
            align_states(&[create_required_state(&[0.0]), create_required_state(&[0.0])]),
            None
        );
    }
}
