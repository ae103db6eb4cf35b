//! The ink of one line, without its neighbours, frames and dot leaders.

use std::ops::Range;

use image::{GrayImage, Luma, imageops};
use imageproc::contrast::{ThresholdType, threshold};
use imageproc::region_labelling::{Connectivity, connected_components};
use itertools::Itertools;

use super::ink::INK_THRESHOLD;
use super::rectification::{LINE_HEIGHT, STRIP_HEIGHT, VERTICAL_MARGIN, resize_image};
use super::statistics::calculate_quantile;

/// A row of the body has at least this share of the ink of a typical row.
const BODY_ROW_DENSITY: f32 = 0.5;
const MIN_BODY_HEIGHT: u32 = 12;
/// Includes the blurred edge of a glyph in its connected component.
const COMPONENT_THRESHOLD: u8 = 80;

// In body heights.
const MAX_ASCENT: f32 = 1.1;
const MAX_DESCENT: f32 = 0.55;
const MAX_LEADER_THICKNESS: f32 = 0.35;
const MIN_LEADER_LENGTH: f32 = 2.0;

/// How a part of a line is drawn for Tesseract, whose errors differ between renderings.
#[derive(Debug, Clone, Copy)]
pub struct Rendering {
    /// The space above and below the body, in body heights.
    pub ascent: f32,
    pub descent: f32,
    pub horizontal_stretch: f32,
}

pub struct LineImage {
    ink: GrayImage,
    /// The rows from the top of the consonants or small letters to the baseline.
    body: Range<u32>,
}

impl LineImage {
    pub fn new(ink: GrayImage) -> Self {
        let body = find_body_rows(&ink);
        let mut line = Self { ink, body };
        line.erase_foreign_components();
        line.erase_leaders();
        line.body = find_body_rows(&line.ink);
        line
    }

    pub fn body_height(&self) -> f32 {
        self.body.len() as f32
    }

    /// Returns the runs of columns that have ink in the body.
    pub fn find_glyph_columns(&self) -> Vec<Range<u32>> {
        find_runs(0..self.ink.width(), |x| {
            self.body.clone().any(|y| self.is_ink(x, y))
        })
    }

    /// Draws `columns` as black text on white, at the input height of the recogniser.
    pub fn render_columns(&self, columns: &Range<u32>, rendering: Rendering) -> GrayImage {
        let to_pixels = |length: f32| (length * self.body_height()).round() as u32;
        // Marks overhang the first and last letter.
        let left = columns.start.saturating_sub(to_pixels(0.25));
        let width = columns.end + to_pixels(0.25) - left;
        let text = imageops::crop_imm(&self.ink, left, 0, width, STRIP_HEIGHT).to_image();

        let padding = to_pixels(0.2);
        let height = to_pixels(rendering.ascent + 1.0 + rendering.descent);
        let mut canvas = GrayImage::new(width + 2 * padding, height);
        let top = i64::from(to_pixels(rendering.ascent)) - i64::from(self.body.start);
        imageops::replace(&mut canvas, &text, padding.into(), top);
        imageops::invert(&mut canvas);

        let scale = rendering.horizontal_stretch * LINE_HEIGHT as f32 / height as f32;
        let output_width = (canvas.width() as f32 * scale).ceil() as u32;
        resize_image(canvas, output_width, LINE_HEIGHT).into_luma8()
    }

    fn is_ink(&self, x: u32, y: u32) -> bool {
        self.ink[(x, y)][0] >= INK_THRESHOLD
    }

    fn erase_foreign_components(&mut self) {
        let mask = threshold(&self.ink, COMPONENT_THRESHOLD, ThresholdType::Binary);
        let labels = connected_components(&mask, Connectivity::Four, Luma([0]));
        let components = labels
            .enumerate_pixels()
            .filter(|(_, _, label)| label[0] != 0)
            .map(|(x, y, label)| (label[0], (x, y)))
            .into_group_map();
        let mut cleaned = GrayImage::new(self.ink.width(), self.ink.height());
        let own_components = components
            .values()
            .filter(|pixels| self.is_own_component(pixels));
        for &(x, y) in own_components.flatten() {
            // The four neighbours hold the faint edge of the glyph.
            for (x, y) in [
                (x, y),
                (x.wrapping_sub(1), y),
                (x + 1, y),
                (x, y.wrapping_sub(1)),
                (x, y + 1),
            ] {
                if let Some(&pixel) = self.ink.get_pixel_checked(x, y) {
                    cleaned[(x, y)] = pixel;
                }
            }
        }
        self.ink = cleaned;
    }

    /// `pixels` are in row order.
    fn is_own_component(&self, pixels: &[(u32, u32)]) -> bool {
        let (top, bottom) = (pixels[0].1, pixels[pixels.len() - 1].1 + 1);
        if top < self.body.end && bottom > self.body.start {
            let is_near_side = |&(x, _): &(u32, u32)| x.min(self.ink.width() - 1 - x) < 9;
            let is_frame =
                top == 0 && bottom == STRIP_HEIGHT && pixels.len() < 12 * STRIP_HEIGHT as usize;
            return !is_frame && !pixels.iter().all(is_near_side);
        }
        if top >= self.body.end {
            let center = (top + bottom) as f32 / 2.0;
            return bottom < STRIP_HEIGHT
                && center - self.body.end as f32 <= MAX_DESCENT * self.body_height();
        }
        let center = (top + bottom) as f32 / 2.0;
        top > 0 && self.body.start as f32 - center <= MAX_ASCENT * self.body_height()
    }

    /// Erases the dots or the rule between a dish and its price.
    fn erase_leaders(&mut self) {
        let body_height = self.body_height().max(LINE_HEIGHT as f32 / 2.5);
        let is_thin = |x| {
            let rows =
                (VERTICAL_MARGIN..VERTICAL_MARGIN + LINE_HEIGHT).filter(|&y| self.is_ink(x, y));
            let thickness = rows
                .minmax()
                .into_option()
                .map_or(0, |(top, bottom)| bottom - top);
            thickness as f32 <= MAX_LEADER_THICKNESS * body_height
        };
        let mut leaders = find_runs(0..self.ink.width(), is_thin);
        leaders.retain(|columns| columns.len() as f32 >= MIN_LEADER_LENGTH * body_height);
        for columns in leaders {
            // The thin ends of the adjacent glyphs are kept, up to the first blank column.
            let is_blank = |x: &u32| !(0..STRIP_HEIGHT).any(|y| self.is_ink(*x, y));
            let start = columns
                .clone()
                .take(LINE_HEIGHT as usize / 3)
                .find(is_blank)
                .unwrap_or(columns.start);
            let end = columns
                .clone()
                .rev()
                .take(LINE_HEIGHT as usize / 3)
                .find(is_blank)
                .unwrap_or(columns.end);
            for (x, y) in (start..end).cartesian_product(0..STRIP_HEIGHT) {
                self.ink[(x, y)] = Luma([0]);
            }
        }
    }
}

/// Returns the maximal runs of `indices` that satisfy `predicate`.
pub fn find_runs(indices: Range<u32>, predicate: impl Fn(u32) -> bool) -> Vec<Range<u32>> {
    let matches = indices.filter(|&index| predicate(index));
    join_ranges(matches.map(|index| index..index + 1), 1.0)
}

/// Joins consecutive `ranges` that are less than `min_gap` apart.
pub fn join_ranges(ranges: impl IntoIterator<Item = Range<u32>>, min_gap: f32) -> Vec<Range<u32>> {
    let join = |left: Range<u32>, right: Range<u32>| {
        if ((right.start - left.end) as f32) < min_gap {
            Ok(left.start..right.end)
        } else {
            Err((left, right))
        }
    };
    ranges.into_iter().coalesce(join).collect()
}

/// Counts stroke edges rather than ink, so that horizontal strokes and rules do not dominate.
fn find_body_rows(ink: &GrayImage) -> Range<u32> {
    let sum_edges = |row: &[u8]| {
        row.windows(2)
            .map(|pair| u32::from(pair[0].abs_diff(pair[1])))
            .sum::<u32>() as f32
    };
    let profile = ink
        .chunks(ink.width() as usize)
        .map(sum_edges)
        .collect_vec();
    let line_rows = VERTICAL_MARGIN..VERTICAL_MARGIN + LINE_HEIGHT;
    let typical = calculate_quantile(line_rows.clone().map(|y| profile[y as usize]), 0.75);
    let runs = find_runs(line_rows, |y| {
        profile[y as usize] > BODY_ROW_DENSITY * typical
    });
    let longest = runs.into_iter().max_by_key(Range::len);
    let default_rows = VERTICAL_MARGIN + LINE_HEIGHT / 4..VERTICAL_MARGIN + LINE_HEIGHT * 3 / 4;
    longest
        .filter(|rows| rows.end - rows.start >= MIN_BODY_HEIGHT)
        .unwrap_or(default_rows)
}

/// Returns a line with solid rectangles, each given as columns and rows.
#[cfg(test)]
pub fn draw_line(rectangles: impl IntoIterator<Item = (Range<u32>, Range<u32>)>) -> LineImage {
    let mut ink = GrayImage::new(480, STRIP_HEIGHT);
    for (columns, rows) in rectangles {
        for pixel in columns.cartesian_product(rows) {
            ink[pixel] = Luma([255]);
        }
    }
    LineImage::new(ink)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn draw_letters_with(extras: impl IntoIterator<Item = (Range<u32>, Range<u32>)>) -> LineImage {
        let letters = [20, 40, 60, 80, 400, 420].map(|x| (x..x + 14, 34..54));
        draw_line(letters.into_iter().chain(extras))
    }

    #[test]
    fn excludes_marks_from_the_body() {
        assert_eq!(draw_letters_with([(20..34, 22..30)]).body, 34..54);
    }

    #[test]
    fn keeps_a_tone_mark_above_a_vowel() {
        assert!(draw_letters_with([(20..34, 24..31), (26..29, 14..21)]).is_ink(27, 16));
    }

    #[test]
    fn erases_the_letters_of_the_next_line() {
        assert!(!draw_letters_with([(20..34, 70..88)]).is_ink(25, 75));
    }

    #[test]
    fn erases_the_frame_of_a_sign() {
        assert!(!draw_letters_with([(450..454, 0..STRIP_HEIGHT)]).is_ink(451, 40));
    }

    #[test]
    fn erases_dot_leaders() {
        let dots = (100..390).step_by(10).map(|x| (x..x + 4, 50..54));
        assert_eq!(draw_letters_with(dots).find_glyph_columns().len(), 6);
    }

    #[test]
    fn keeps_a_decimal_point() {
        assert!(draw_letters_with([(415..419, 50..54)]).is_ink(416, 52));
    }
}
