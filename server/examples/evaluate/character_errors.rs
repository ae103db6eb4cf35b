//! The character error rate (CER) of a page, whatever its whitespace and reading order.

use std::cmp::Reverse;
use std::ops::Range;

use champa_server::text::normalize_text;
use itertools::Itertools;

#[derive(Debug, Default, Clone, Copy)]
pub struct ErrorCount {
    error_count: usize,
    pub character_count: usize,
}

impl ErrorCount {
    /// Matches each expected text with a different part of `output`. Surplus output is an error.
    pub fn add_page(&mut self, expected_texts: &[String], output: &str) {
        let mut remaining = list_characters(output);
        let texts = expected_texts.iter().map(|text| list_characters(text));
        // The best matches go first, so that an unread text does not take the output of another.
        for text in texts
            .sorted_by_cached_key(|text| Reverse(text.len() - find_best_match(text, &remaining).0))
        {
            let (distance, range) = find_best_match(&text, &remaining);
            remaining.drain(range);
            self.error_count += distance;
            self.character_count += text.len();
        }
        self.error_count += remaining.len();
    }

    pub fn calculate_percentage(self) -> f64 {
        100.0 * self.error_count as f64 / self.character_count as f64
    }
}

/// Returns the normalised characters of `text`, without whitespace.
pub fn list_characters(text: &str) -> Vec<char> {
    normalize_text(text)
        .chars()
        .filter(|character| !character.is_whitespace())
        .collect()
}

/// Returns the least edit distance between `pattern` and a substring of `text`, and that substring.
fn find_best_match(pattern: &[char], text: &[char]) -> (usize, Range<usize>) {
    // For each end index, the distance and the start index.
    let mut row = (0..=text.len()).map(|end| (0, end)).collect_vec();
    for &expected in pattern {
        let mut next_row = vec![(row[0].0 + 1, 0)];
        for (index, &actual) in text.iter().enumerate() {
            let (distance, start) = next_row[index].min(row[index + 1]);
            let substitution = (row[index].0 + usize::from(actual != expected), row[index].1);
            next_row.push(substitution.min((distance + 1, start)));
        }
        row = next_row;
    }
    let matches = row
        .into_iter()
        .enumerate()
        .map(|(end, (distance, start))| (distance, start..end));
    matches
        .min_by_key(|(distance, range)| (*distance, Reverse(range.len())))
        .expect("the row is never empty")
}
