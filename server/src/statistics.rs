//! Summaries of floating-point values.

/// Returns 0 when there are no values.
pub fn calculate_mean(values: impl IntoIterator<Item = f32>) -> f32 {
    let (sum, count) = values
        .into_iter()
        .fold((0.0, 0_usize), |(sum, count), value| {
            (sum + value, count + 1)
        });
    sum / count.max(1) as f32
}

/// Returns the value below which `fraction` of `values` lie, or 0 when there are none.
pub fn calculate_quantile(values: impl IntoIterator<Item = f32>, fraction: f32) -> f32 {
    let mut values: Vec<_> = values.into_iter().collect();
    let Some(last_index) = values.len().checked_sub(1) else {
        return 0.0;
    };
    let index = (last_index as f32 * fraction).round() as usize;
    *values.select_nth_unstable_by(index, f32::total_cmp).1
}

pub fn calculate_median(values: impl IntoIterator<Item = f32>) -> f32 {
    calculate_quantile(values, 0.5)
}

/// Returns Pearson's coefficient, or 0 when either variable is constant.
pub fn calculate_correlation(pairs: &[(f32, f32)]) -> f32 {
    let mean_x = calculate_mean(pairs.iter().map(|pair| pair.0));
    let mean_y = calculate_mean(pairs.iter().map(|pair| pair.1));
    let calculate_moment = |term: fn(f32, f32) -> f32| {
        calculate_mean(pairs.iter().map(|(x, y)| term(x - mean_x, y - mean_y)))
    };
    let deviation_product =
        (calculate_moment(|x, _| x * x) * calculate_moment(|_, y| y * y)).sqrt();
    calculate_moment(|x, y| x * y) / deviation_product.max(f32::EPSILON)
}

/// Returns the first of the items with the highest score.
pub fn find_best<T>(
    items: impl IntoIterator<Item = T>,
    calculate_score: impl Fn(&T) -> f32,
) -> Option<T> {
    let scored = items.into_iter().map(|item| (calculate_score(&item), item));
    scored
        .min_by(|a, b| b.0.total_cmp(&a.0))
        .map(|(_, item)| item)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn summarizes_no_values_as_zero() {
        assert_eq!((calculate_mean([]), calculate_median([])), (0.0, 0.0));
    }

    #[test]
    fn median_ignores_an_outlier() {
        assert_eq!(calculate_median([900.0, 1.0, 2.0]), 2.0);
    }

    #[test]
    fn correlates_a_decreasing_line_perfectly() {
        assert_eq!(calculate_correlation(&[(0.0, 9.0), (2.0, 5.0)]), -1.0);
    }

    #[test]
    fn prefers_the_first_item_on_a_tie() {
        assert_eq!(
            find_best(["a", "bb", "cc"], |text| text.len() as f32),
            Some("bb")
        );
    }
}
