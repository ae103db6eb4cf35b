//! Erases what is not a line's own text from its ink: rules, frames, leaders and adjacent lines.

use std::ops::Range;

use image::{GrayImage, Luma};
use imageproc::contrast::{ThresholdType, threshold};
use imageproc::region_labelling::{Connectivity, connected_components};
use itertools::Itertools;

use super::ink::is_ink;
use super::ranges::find_runs;
use super::rectification::{HORIZONTAL_MARGIN, LINE_HEIGHT, LINE_ROWS, STRIP_HEIGHT};
use crate::statistics::calculate_mean;

/// Includes the blurred edge of a glyph in its connected component.
const COMPONENT_THRESHOLD: u8 = 80;
const MIN_DOT_COLUMN_SHARE: f32 = 0.9;

// In body heights.
const MAX_MARK_ASCENT: f32 = 1.1;
const MAX_MARK_DESCENT: f32 = 0.6;
const MIN_RULE_LENGTH: f32 = 3.0;
const MAX_FRAME_THICKNESS: f32 = 0.5;
const MIN_FRAME_OVERHANG: f32 = 0.2;
const MIN_OUTSIDE_OVERHANG: f32 = 0.5;

// In strip pixels.
const MAX_LEADER_THICKNESS: u32 = LINE_HEIGHT / 6;
const MIN_LEADER_LENGTH: usize = LINE_HEIGHT as usize;
const MAX_DOT_DIAMETER: usize = LINE_HEIGHT as usize * 2 / 5;
const MIN_DOT_ROW_WIDTH: u32 = 3 * LINE_HEIGHT;
const MAX_SERIF_LENGTH: usize = LINE_HEIGHT as usize / 3;
const SIDE_WIDTH: u32 = HORIZONTAL_MARGIN * 3 / 4;

/// The bounding box of connected pixels.
#[derive(Clone)]
struct Component {
    columns: Range<u32>,
    rows: Range<u32>,
}

/// `body` is the rows from the top of the small letters to the baseline.
pub fn erase_clutter(ink: &mut GrayImage, body: &Range<u32>) {
    erase_rules(ink, body);
    *ink = keep_own_components(ink, body);
    if is_row_of_dots(ink) {
        ink.fill(0);
    }
    erase_leaders(ink);
}

/// A leader that was detected alone is enlarged, but each of its columns is still one short run.
fn is_row_of_dots(ink: &GrayImage) -> bool {
    let list_runs = |x| find_runs(LINE_ROWS, |y| is_ink(ink, x, y));
    let columns = (0..ink.width())
        .map(list_runs)
        .filter(|runs| !runs.is_empty());
    let is_dot =
        |runs: Vec<Range<u32>>| f32::from(runs.len() == 1 && runs[0].len() <= MAX_DOT_DIAMETER);
    ink.width() >= MIN_DOT_ROW_WIDTH && calculate_mean(columns.map(is_dot)) >= MIN_DOT_COLUMN_SHARE
}

fn erase_rules(ink: &mut GrayImage, body: &Range<u32>) {
    for y in (0..STRIP_HEIGHT).filter(|y| !(body.start - 3..body.end + 3).contains(y)) {
        let mut rules = find_runs(0..ink.width(), |x| ink[(x, y)][0] > COMPONENT_THRESHOLD / 2);
        rules.retain(|columns| columns.len() as f32 >= MIN_RULE_LENGTH * body.len() as f32);
        for x in rules.into_iter().flatten() {
            ink[(x, y)] = Luma([0]);
        }
    }
}

fn keep_own_components(ink: &GrayImage, body: &Range<u32>) -> GrayImage {
    let mask = threshold(ink, COMPONENT_THRESHOLD, ThresholdType::Binary);
    let labels = connected_components(&mask, Connectivity::Four, Luma([0]));
    let pixels = labels
        .enumerate_pixels()
        .filter(|(_, _, label)| label[0] != 0)
        .map(|(x, y, label)| (x, y, label[0]))
        .collect_vec();
    let mut components = rustc_hash::FxHashMap::default();
    for &(x, y, label) in &pixels {
        let Component { columns, rows } = components.entry(label).or_insert(Component {
            columns: x..x,
            rows: y..y,
        });
        *columns = columns.start.min(x)..columns.end.max(x + 1);
        rows.end = y + 1;
    }
    components.retain(|_, component| is_own_component(component, body, ink.width()));

    let mut output = GrayImage::new(ink.width(), ink.height());
    for &(x, y, _) in pixels
        .iter()
        .filter(|(_, _, label)| components.contains_key(label))
    {
        // The four neighbours hold the faint edge of the glyph.
        for (dx, dy) in [(0, 0), (-1, 0), (1, 0), (0, -1), (0, 1)] {
            let (x, y) = (x.wrapping_add_signed(dx), y.wrapping_add_signed(dy));
            if let Some(&pixel) = ink.get_pixel_checked(x, y) {
                output[(x, y)] = pixel;
            }
        }
    }
    output
}

fn is_own_component(
    Component { columns, rows }: &Component,
    body: &Range<u32>,
    strip_width: u32,
) -> bool {
    let measure = |from: u32, to: u32| (to as f32 - from as f32) / body.len() as f32;
    let center = rows.start.midpoint(rows.end);
    let [ascent, descent] = [measure(rows.start, body.start), measure(body.end, rows.end)];
    let leaves_strip = columns.start == 0 || columns.end == strip_width;
    if leaves_strip
        && ascent.max(descent) >= MIN_OUTSIDE_OVERHANG
        && columns.len() <= 2 * LINE_HEIGHT as usize
    {
        return false;
    }
    if rows.end <= body.start {
        return rows.start > 0 && measure(center, body.start) <= MAX_MARK_ASCENT;
    }
    if rows.start >= body.end {
        return rows.end < STRIP_HEIGHT && measure(body.end, center) <= MAX_MARK_DESCENT;
    }
    let side_distance = columns.end.min(strip_width - columns.start);
    let is_frame = side_distance <= 2 * HORIZONTAL_MARGIN
        && ascent.min(descent) >= MIN_FRAME_OVERHANG
        && rows.len() >= LINE_HEIGHT as usize * 7 / 8
        && measure(columns.start, columns.end) <= MAX_FRAME_THICKNESS;
    side_distance > SIDE_WIDTH && !is_frame
}

/// Erases the dots or dashes between a dish and its price.
fn erase_leaders(ink: &mut GrayImage) {
    let is_thin = |x| {
        let rows = LINE_ROWS.filter(|&y| is_ink(ink, x, y)).minmax();
        rows.into_option()
            .is_none_or(|(top, bottom)| bottom - top <= MAX_LEADER_THICKNESS)
    };
    let mut leaders = find_runs(0..ink.width(), is_thin);
    leaders.retain(|columns| columns.len() >= MIN_LEADER_LENGTH);
    for columns in leaders {
        // The thin ends of the adjacent glyphs are kept, up to the first blank column.
        let is_blank = |&x: &u32| !(0..STRIP_HEIGHT).any(|y| is_ink(ink, x, y));
        let start = columns.clone().take(MAX_SERIF_LENGTH).find(is_blank);
        let end = columns.clone().rev().take(MAX_SERIF_LENGTH).find(is_blank);
        let erased = start.unwrap_or(columns.start)..end.unwrap_or(columns.end);
        for pixel in erased.cartesian_product(0..STRIP_HEIGHT) {
            ink[pixel] = Luma([0]);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::ink::draw_ink;

    const BODY: Range<u32> = 44..64;

    /// Adds `shapes` to two words, and tells whether erasing the clutter leaves only the words.
    fn is_erased(shapes: impl IntoIterator<Item = (Range<u32>, Range<u32>)>) -> bool {
        let letters = [20, 40, 60, 80, 400, 422].map(|x| (x..x + 14, BODY));
        let mut ink = draw_ink(letters.iter().cloned().chain(shapes));
        erase_clutter(&mut ink, &BODY);
        ink == draw_ink(letters)
    }

    #[test]
    fn keeps_a_tone_mark() {
        assert!(!is_erased([(26..29, 24..31)]));
    }

    #[test]
    fn keeps_a_decimal_point() {
        assert!(!is_erased([(416..420, 60..64)]));
    }

    #[test]
    fn erases_the_letters_of_the_next_line() {
        assert!(is_erased([(20..34, 80..STRIP_HEIGHT)]));
    }

    #[test]
    fn erases_the_frame_of_a_sign() {
        assert!(is_erased([
            (460..464, 28..80),
            (0..464, 24..28),
            (0..464, 80..84)
        ]));
    }

    #[test]
    fn erases_dot_leaders() {
        assert!(is_erased(
            (100..390).step_by(10).map(|x| (x..x + 4, 60..64))
        ));
    }
}
