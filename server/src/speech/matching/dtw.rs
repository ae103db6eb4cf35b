//! Dynamic time warping between two sequences of unit vectors, by cosine distance.

use ndarray::Array2;

/// Added to a step that advances only one of the sequences.
const STRETCH_PENALTY: f32 = 0.1;

pub struct Warping {
    /// Template frames by query frames.
    similarities: Array2<f32>,
    /// The cost of the cheapest path to each pair, after a border row and column.
    totals: Array2<f32>,
}

impl Warping {
    pub fn new(template: &Array2<f32>, query: &Array2<f32>) -> Self {
        let similarities = template.dot(&query.t());
        let width = query.nrows() + 1;
        let mut totals = vec![f32::INFINITY; (template.nrows() + 1) * width];
        totals[0] = 0.0;
        for (row_index, row) in similarities.outer_iter().enumerate() {
            let (above, current) = totals[row_index * width..].split_at_mut(width);
            for (column, similarity) in row.iter().enumerate() {
                let cost = 1.0 - similarity;
                // A diagonal step counts twice, so that every path has the same total weight.
                let stretch = above[column + 1].min(current[column]) + STRETCH_PENALTY;
                current[column + 1] = cost + stretch.min(above[column] + cost);
            }
        }
        let totals = Array2::from_shape_vec((template.nrows() + 1, width), totals);
        Self {
            similarities,
            totals: totals.expect("totals has rows times width values"),
        }
    }

    /// The mean cost along the cheapest path.
    pub fn calculate_distance(&self) -> f32 {
        let (row_count, column_count) = self.similarities.dim();
        self.totals[[row_count, column_count]] / (row_count + column_count) as f32
    }

    /// Returns the template and query frame of each step, from the end to the start.
    pub fn trace_path(&self) -> Vec<(usize, usize)> {
        let (mut row, mut column) = self.similarities.dim();
        let mut path = Vec::new();
        while row > 0 && column > 0 {
            let pair = (row - 1, column - 1);
            path.push(pair);
            let diagonal = self.totals[pair] + 1.0 - self.similarities[pair];
            let above = self.totals[[row - 1, column]];
            let left = self.totals[[row, column - 1]];
            if diagonal <= above.min(left) + STRETCH_PENALTY {
                (row, column) = pair;
            } else if above < left {
                row -= 1;
            } else {
                column -= 1;
            }
        }
        path
    }

    /// Returns the distance of each query frame to the furthest template frame aligned with it.
    pub fn list_query_distances(&self) -> Vec<f32> {
        let mut distances = vec![0.0_f32; self.similarities.ncols()];
        for pair @ (_, column) in self.trace_path() {
            distances[column] = distances[column].max(1.0 - self.similarities[pair]);
        }
        distances
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Each sound is one of three orthogonal vectors.
    fn warp_sequences(template: &[usize], query: &[usize]) -> Warping {
        let encode = |sounds: &[usize]| {
            Array2::from_shape_fn((sounds.len(), 3), |(frame, axis)| {
                f32::from(sounds[frame] == axis)
            })
        };
        Warping::new(&encode(template), &encode(query))
    }

    #[test]
    fn equal_sequences_have_no_distance() {
        assert_eq!(
            warp_sequences(&[0, 1, 2], &[0, 1, 2]).calculate_distance(),
            0.0
        );
    }

    #[test]
    fn a_slower_sequence_is_nearer_than_a_reordered_one() {
        let slower = warp_sequences(&[0, 1, 2], &[0, 0, 1, 1, 2, 2]);
        let reordered = warp_sequences(&[0, 1, 2], &[0, 2, 1]);

        assert!(slower.calculate_distance() < reordered.calculate_distance());
    }

    #[test]
    fn the_path_pairs_equal_sounds() {
        assert_eq!(
            warp_sequences(&[0, 0, 1], &[0, 1, 1]).trace_path(),
            [(2, 2), (2, 1), (1, 0), (0, 0)]
        );
    }

    #[test]
    fn a_substituted_sound_shows_at_its_frame() {
        assert_eq!(
            warp_sequences(&[0, 1, 0], &[0, 2, 0]).list_query_distances(),
            [0.0, 1.0, 0.0]
        );
    }
}
