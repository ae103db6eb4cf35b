//! Tells text from the patterns in a scene that look like it.

use itertools::Itertools;

use super::geometry::TextBox;
use super::reader::LineReading;
use super::{TextBlock, UNREADABLE_MARK};
use crate::text::script::is_han;

/// A box that has less than this share of a neighbour's height is one of its marks.
const MAX_FRAGMENT_HEIGHT: f32 = 0.6;
/// As a share of the height of the text in the leader's row.
const MAX_LEADER_HEIGHT: f32 = 0.6;
/// The height of a line with its marks, in line heights.
const HEIGHT_WITH_MARKS: f32 = 1.6;

/// Print has at least this clarity. Foliage, windows and railings seldom do.
const CLEAR_LINE_CLARITY: f32 = 0.93;
/// Blurred Han characters come down to this.
const PLAUSIBLE_CLARITY: f32 = 0.85;
/// In pixels. Smaller print is not a clear line.
const MIN_UNREADABLE_HEIGHT: f32 = 16.0;
const MIN_UNREADABLE_ASPECT_RATIO: f32 = 1.2;
/// What an unreadable line needs when the photo has no readable one.
const CONVINCING_CLARITY: f32 = 0.985;
const CONVINCING_ASPECT_RATIO: f32 = 3.0;

/// The least score by the number of distinct characters: a window reads as 田, and a fence as 1111.
const PLAUSIBLE_SCORES: [f32; 3] = [0.7, 0.6, 0.0];
const CONVINCING_SCORES: [f32; 5] = [f32::INFINITY, 0.97, 0.55, 0.55, 0.0];
const MIN_UNCLEAR_LINE_SCORE: f32 = 0.75;

/// Removes Lao vowel and tone marks that were detected apart from their line.
pub fn remove_fragments(boxes: &[TextBox]) -> Vec<TextBox> {
    let is_fragment = |fragment: &TextBox| boxes.iter().any(|line| is_fragment_of(fragment, line));
    boxes
        .iter()
        .copied()
        .filter(|text_box| !is_fragment(text_box))
        .collect()
}

/// Returns the lines that are text. Doubtful ones count only if a convincing one is present.
pub fn remove_noise(mut readings: Vec<LineReading>) -> Vec<TextBlock> {
    readings.retain(is_plausible);
    if !readings.iter().any(is_convincing) {
        return Vec::new();
    }
    let readable = readings.iter().filter(|reading| is_readable(reading));
    let readable_boxes = readable.map(|reading| reading.line.text_box).collect_vec();
    let is_marks_or_leader = |text_box: &TextBox| {
        readable_boxes.iter().any(|line| {
            include_marks(*line).contains(text_box.center) || is_leader_of(text_box, line)
        })
    };
    readings.retain(|reading| is_readable(reading) || !is_marks_or_leader(&reading.line.text_box));
    readings.into_iter().map(|reading| reading.line).collect()
}

fn is_fragment_of(fragment: &TextBox, line: &TextBox) -> bool {
    let line_height = line.height.min(line.width);
    fragment.height.min(fragment.width) < MAX_FRAGMENT_HEIGHT * line_height
        && fragment.height.max(fragment.width) < line_height
        && include_marks(*line).contains(fragment.center)
}

/// A dot leader is a thin box in the row of a dish or price.
fn is_leader_of(leader: &TextBox, line: &TextBox) -> bool {
    let row = TextBox {
        width: f32::INFINITY,
        ..include_marks(*line)
    };
    leader.height < MAX_LEADER_HEIGHT * line.height && row.contains(leader.center)
}

fn include_marks(mut line: TextBox) -> TextBox {
    if line.width > line.height {
        line.height *= HEIGHT_WITH_MARKS;
    } else {
        line.width *= HEIGHT_WITH_MARKS;
    }
    line
}

fn is_plausible(reading: &LineReading) -> bool {
    let TextBlock { text, text_box } = &reading.line;
    if is_readable(reading) {
        return has_sufficient_score(reading, &PLAUSIBLE_SCORES, PLAUSIBLE_CLARITY);
    }
    text.contains(UNREADABLE_MARK)
        && reading.clarity >= CLEAR_LINE_CLARITY
        && text_box.height >= MIN_UNREADABLE_HEIGHT
        && text_box.aspect_ratio() >= MIN_UNREADABLE_ASPECT_RATIO
}

fn is_convincing(reading: &LineReading) -> bool {
    if is_readable(reading) {
        return has_sufficient_score(reading, &CONVINCING_SCORES, CLEAR_LINE_CLARITY);
    }
    reading.clarity >= CONVINCING_CLARITY
        && reading.line.text_box.aspect_ratio() >= CONVINCING_ASPECT_RATIO
}

fn is_readable(reading: &LineReading) -> bool {
    !reading.line.get_readable_text().is_empty()
}

/// `min_scores` is for 1, 2, ... distinct letters and digits. A Han character counts twice.
fn has_sufficient_score(reading: &LineReading, min_scores: &[f32], min_clarity: f32) -> bool {
    let characters = reading
        .line
        .text
        .chars()
        .filter(|character| character.is_alphanumeric())
        .unique();
    let count: usize = characters
        .map(|character| 1 + usize::from(is_han(character)))
        .sum();
    reading.score >= min_scores[count.min(min_scores.len()) - 1]
        && (reading.clarity >= min_clarity || reading.score >= MIN_UNCLEAR_LINE_SCORE)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::geometry::create_level_box;

    const EXIT_SIGN: (&str, f32, f32) = ("安全出口", 0.99, 0.98);

    /// Each line is its text, score and clarity.
    fn count_kept_lines(lines: &[(&str, f32, f32)]) -> usize {
        let boxes = (0..).map(|row| create_level_box(0.0, 100.0 * row as f32, 200.0, 40.0));
        let readings = lines
            .iter()
            .zip(boxes)
            .map(|(&(text, score, clarity), text_box)| LineReading {
                line: TextBlock {
                    text_box,
                    text: text.into(),
                },
                score,
                clarity,
            });
        remove_noise(readings.collect()).len()
    }

    #[test]
    fn removes_a_mark_that_was_detected_below_its_line() {
        let line = create_level_box(0.0, 0.0, 300.0, 100.0);
        assert_eq!(
            remove_fragments(&[line, create_level_box(50.0, 100.0, 20.0, 30.0)]),
            [line]
        );
    }

    #[test]
    fn keeps_a_small_line_below_a_heading() {
        let boxes = [
            create_level_box(0.0, 0.0, 300.0, 100.0),
            create_level_box(0.0, 100.0, 200.0, 30.0),
        ];
        assert_eq!(remove_fragments(&boxes), boxes);
    }

    #[test]
    fn identifies_a_leader_by_its_row_and_height() {
        let dish = create_level_box(0.0, 0.0, 200.0, 40.0);
        let is_leader =
            |top, height| is_leader_of(&create_level_box(300.0, top, 200.0, height), &dish);
        assert!(is_leader(20.0, 18.0));
        assert!(!is_leader(70.0, 18.0));
        assert!(!is_leader(0.0, 40.0));
    }

    #[test]
    fn finds_no_text_in_a_fence_and_a_window() {
        assert_eq!(
            count_kept_lines(&[("1111", 0.99, 0.98), ("田", 0.9, 0.98)]),
            0
        );
    }

    #[test]
    fn keeps_a_single_digit_beside_other_text() {
        assert_eq!(count_kept_lines(&[EXIT_SIGN, ("3", 0.99, 0.98)]), 2);
    }

    #[test]
    fn keeps_an_unreadable_line_only_if_it_is_clear() {
        assert_eq!(count_kept_lines(&[EXIT_SIGN, ("…", 0.0, 0.98)]), 2);
        assert_eq!(count_kept_lines(&[EXIT_SIGN, ("…", 0.0, 0.7)]), 1);
    }
}
