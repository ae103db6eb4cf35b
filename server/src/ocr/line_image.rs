//! One level line: its colours for PP-OCR, and its ink for Tesseract.

use std::ops::Range;

use image::{GrayImage, RgbImage, imageops};
use itertools::Itertools;

use super::clutter::erase_clutter;
use super::geometry::TextBox;
use super::ink::{MIDDLE_ROWS, extract_ink, is_ink};
use super::ranges::find_runs;
use super::rectification::{
    HORIZONTAL_MARGIN, LINE_HEIGHT, LINE_ROWS, STRIP_HEIGHT, crop_strip, resize_image,
};
use super::skew::{estimate_skew, estimate_slant};
use crate::statistics::{calculate_correlation, calculate_median, calculate_quantile};

/// A line whose ends differ by more strip pixels than this is cut out again.
const MAX_SKEW_OFFSET: f32 = 2.0;
const MIN_SLANT: f32 = 0.12;
/// In line heights. The diagonals of a few glyphs, such as 77, look like a slant.
const MIN_SLANTED_LENGTH: f32 = 2.0;
/// A row of the body has at least this share of the stroke edges of a typical row.
const BODY_ROW_DENSITY: f32 = 0.5;
const MIN_BODY_HEIGHT: usize = 12;
/// Marks overhang the first and the last letter by up to this many body heights.
const MARK_OVERHANG: f32 = 0.25;
/// The pixels over which a glyph fades out.
const GLYPH_EDGE_WIDTH: u32 = 2;
/// In body heights.
const NORMAL_STROKE_PITCH: f32 = 0.6;
const WIDTH_PRIOR: f32 = 4.0;
const MAX_WIDTH_CORRECTION: f32 = 1.5;

/// How text is drawn for Tesseract, whose errors differ between renderings.
#[derive(Debug, Clone, Copy)]
pub struct Rendering {
    /// The least space above and below the body, in body heights.
    pub body_margin: f32,
    /// The least space above and below the marks, in body heights.
    pub ink_margin: f32,
    /// How far the letters are brought to a normal width, from 0 to 1.
    pub width_correction: f32,
}

pub struct LineImage {
    pub text_box: TextBox,
    pub strip: RgbImage,
    ink: GrayImage,
    /// The rows from the top of the consonants or small letters to the baseline.
    body: Range<u32>,
}

impl LineImage {
    /// Also corrects the angle of `text_box`, which the detector gives only roughly.
    pub fn crop(image: &RgbImage, mut text_box: TextBox) -> Self {
        let mut strip = crop_strip(image, &text_box, 0.0);
        let mut ink = extract_ink(&strip);
        let skew = estimate_skew(&ink);
        text_box.angle += skew;
        let slant = Some(estimate_slant(&ink) - skew).filter(|slant| {
            slant.abs() >= MIN_SLANT && text_box.aspect_ratio() >= MIN_SLANTED_LENGTH
        });
        if slant.is_some() || skew.abs() * strip.width() as f32 > MAX_SKEW_OFFSET {
            strip = crop_strip(image, &text_box, slant.unwrap_or(0.0));
            ink = extract_ink(&strip);
        }
        let rough_body = find_body_rows(&ink);
        erase_clutter(&mut ink, &rough_body);
        Self {
            text_box,
            strip,
            body: find_body_rows(&ink),
            ink,
        }
    }

    pub fn body_height(&self) -> f32 {
        self.body.len() as f32
    }

    /// Returns the runs of columns that have ink between the top of the capitals and the baseline.
    pub fn find_glyph_columns(&self) -> Vec<Range<u32>> {
        let rows = self.body.start - self.body.len() as u32 / 3..self.body.end;
        find_runs(0..self.ink.width(), |x| {
            rows.clone().any(|y| is_ink(&self.ink, x, y))
        })
    }

    /// Counts the strokes that cross the middle of the body.
    pub fn count_strokes(&self, columns: Range<u32>) -> usize {
        let y = self.body.start.midpoint(self.body.end);
        find_runs(columns, |x| is_ink(&self.ink, x, y)).len()
    }

    /// Returns how well ink on a plain background explains the colours, from 0 to 1.
    pub fn measure_clarity(&self) -> f32 {
        let measure_window = |left: u32| {
            let pixels = (left..self.ink.width().min(left + LINE_HEIGHT))
                .cartesian_product(LINE_ROWS)
                .step_by(5);
            let correlate_channel = |channel: usize| {
                let pairs = pixels
                    .clone()
                    .map(|pixel| (self.ink[pixel][0].into(), self.strip[pixel][channel].into()));
                calculate_correlation(&pairs.collect_vec()).abs()
            };
            (0..3).map(correlate_channel).fold(0.0, f32::max)
        };
        // In short windows, a shadow is as good as uniform.
        let window_starts = (HORIZONTAL_MARGIN..self.ink.width() - 2 * HORIZONTAL_MARGIN)
            .step_by(LINE_HEIGHT as usize);
        calculate_median(window_starts.map(measure_window))
    }

    /// Returns the factor that gives condensed, wide or foreshortened letters a normal width.
    fn calculate_width_correction(&self, columns: Range<u32>) -> f32 {
        let normal_width =
            self.count_strokes(columns.clone()) as f32 * NORMAL_STROKE_PITCH * self.body_height();
        // The prior keeps a short word, whose pitch depends on its letters, near its own width.
        let prior = WIDTH_PRIOR * self.body_height();
        ((normal_width + prior) / (columns.len() as f32 + prior))
            .clamp(MAX_WIDTH_CORRECTION.recip(), MAX_WIDTH_CORRECTION)
    }

    /// Draws `columns` as black text on white, at the input height of the recogniser.
    pub fn render_columns(&self, columns: Range<u32>, rendering: Rendering) -> GrayImage {
        let overhang = (MARK_OVERHANG * self.body_height()) as u32;
        let text = self.isolate_columns(&columns, overhang);
        let rows = choose_rendered_rows(&text, rendering);
        let mut canvas = GrayImage::new(text.width() + overhang, rows.len() as u32);
        imageops::replace(
            &mut canvas,
            &text,
            (overhang / 2).into(),
            (-rows.start).into(),
        );
        imageops::invert(&mut canvas);

        let stretch = self
            .calculate_width_correction(columns)
            .powf(rendering.width_correction);
        let scale = stretch * LINE_HEIGHT as f32 / canvas.height() as f32;
        let width = (canvas.width() as f32 * scale).ceil() as u32;
        resize_image(canvas, width, LINE_HEIGHT).into_luma8()
    }

    /// Crops the ink with a margin that keeps overhanging marks, but no part of adjacent letters.
    fn isolate_columns(&self, columns: &Range<u32>, margin: u32) -> GrayImage {
        let widen = |distance| columns.start.saturating_sub(distance)..columns.end + distance;
        let (cropped, own) = (widen(margin), widen(GLYPH_EDGE_WIDTH));
        let mut text = imageops::crop_imm(
            &self.ink,
            cropped.start,
            0,
            cropped.len() as u32,
            STRIP_HEIGHT,
        )
        .to_image();
        let foreign_columns = (0..text.width()).filter(|x| !own.contains(&(cropped.start + x)));
        for pixel in foreign_columns.cartesian_product(self.body.clone()) {
            text[pixel][0] = 0;
        }
        text
    }
}

/// Lao beside digits or Han characters is smaller than they are, so its own body is measured.
fn choose_rendered_rows(text: &GrayImage, rendering: Rendering) -> Range<i32> {
    let body = find_body_rows(text);
    let ink_rows = (0..STRIP_HEIGHT).filter(|&y| (0..text.width()).any(|x| is_ink(text, x, y)));
    let (ink_top, ink_bottom) = ink_rows
        .minmax()
        .into_option()
        .unwrap_or((body.start, body.end));
    let offset_row = |row: u32, body_heights: f32| {
        (row as f32 + body_heights * body.len() as f32).round() as i32
    };
    let top = offset_row(body.start, -rendering.body_margin)
        .min(offset_row(ink_top, -rendering.ink_margin));
    let bottom = offset_row(body.end, rendering.body_margin)
        .max(offset_row(ink_bottom + 1, rendering.ink_margin));
    top..bottom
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
    let typical = calculate_quantile(LINE_ROWS.map(|y| profile[y as usize]), 0.75);
    let runs = find_runs(LINE_ROWS, |y| {
        profile[y as usize] > BODY_ROW_DENSITY * typical
    });
    let longest = runs.into_iter().max_by_key(Range::len);
    longest
        .filter(|rows| rows.len() >= MIN_BODY_HEIGHT)
        .unwrap_or(MIDDLE_ROWS)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::geometry::create_level_box;
    use crate::ocr::ink::draw_ink;

    const RENDERING: Rendering = Rendering {
        body_margin: 0.5,
        ink_margin: 0.2,
        width_correction: 0.0,
    };

    fn draw_word_with_mark() -> GrayImage {
        let letters = [20, 40, 60, 80].map(|x| (x..x + 14, 44..64));
        draw_ink(letters.into_iter().chain([(20..34, 30..40)]))
    }

    #[test]
    fn excludes_marks_from_the_body() {
        assert_eq!(find_body_rows(&draw_word_with_mark()), 44..64);
    }

    #[test]
    fn renders_a_margin_around_both_the_marks_and_the_body() {
        assert_eq!(
            choose_rendered_rows(&draw_word_with_mark(), RENDERING),
            26..74
        );
    }

    #[test]
    fn finds_no_glyph_on_a_blank_surface() {
        let line = LineImage::crop(
            &RgbImage::new(50, 50),
            create_level_box(-20.0, 0.0, 200.0, 30.0),
        );
        assert!(line.find_glyph_columns().is_empty());
    }
}
