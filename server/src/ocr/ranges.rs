//! Runs of rows, columns or symbols.

use std::ops::Range;

use itertools::Itertools;

/// Returns the maximal runs of `indices` that satisfy `predicate`.
pub fn find_runs(indices: Range<u32>, predicate: impl Fn(u32) -> bool) -> Vec<Range<u32>> {
    let join = |left: Range<u32>, right: Range<u32>| {
        if left.end == right.start {
            Ok(left.start..right.end)
        } else {
            Err((left, right))
        }
    };
    let matches = indices.filter(|&index| predicate(index));
    matches
        .map(|index| index..index + 1)
        .coalesce(join)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn finds_runs_at_both_ends() {
        assert_eq!(find_runs(0..6, |index| index != 2), [0..2, 3..6]);
    }
}
