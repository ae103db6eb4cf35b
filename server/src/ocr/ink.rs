//! Separates the text of a strip from its background, whatever their colours and the lighting.

use std::ops::Range;

use image::{GrayImage, RgbImage};
use itertools::Itertools;

use super::rectification::{LINE_HEIGHT, LINE_ROWS, STRIP_HEIGHT};
use crate::statistics::{calculate_mean, calculate_median, calculate_quantile, find_best};

/// In an ink image, 0 is background and 255 is text. A pixel from this value on belongs to a glyph.
pub const INK_THRESHOLD: u8 = 128;
/// RGB weights in 256ths, each with its preference. JPEG stores luma at the highest resolution.
const CHANNELS: [([u16; 3], f32); 4] = [
    ([77, 150, 29], 2.0),
    ([256, 0, 0], 1.0),
    ([0, 256, 0], 1.0),
    ([0, 0, 256], 1.0),
];
/// The filter window grows to 19 pixels, which is wider than a bold stroke.
const FILTER_OFFSETS: [usize; 3] = [1, 3, 5];
/// In grey levels. It keeps sensor noise on a blank strip from being stretched into ink.
const MIN_CONTRAST: f32 = 20.0;
/// The least contrast of shaded text, relative to that of its line.
const MIN_SHADOW_CONTRAST: f32 = 0.4;
const CONTRAST_RADIUS: usize = LINE_HEIGHT as usize * 2 / 3;
/// The shares of the contrast that become 0 and 255.
const BACKGROUND_LEVEL: f32 = 0.18;
const TEXT_LEVEL: f32 = 0.8;
pub const MIDDLE_ROWS: Range<u32> =
    LINE_ROWS.start + LINE_HEIGHT / 4..LINE_ROWS.end - LINE_HEIGHT / 4;

pub fn extract_ink(strip: &RgbImage) -> GrayImage {
    let gray = convert_to_gray(strip);
    let mut ink = estimate_background(&gray);
    for (output, &value) in ink.iter_mut().zip(gray.iter()) {
        *output = value.abs_diff(*output);
    }
    stretch_contrast(&mut ink);
    ink
}

pub fn is_ink(ink: &GrayImage, x: u32, y: u32) -> bool {
    ink[(x, y)][0] >= INK_THRESHOLD
}

/// Erases the strokes with a morphological opening or closing.
fn estimate_background(gray: &GrayImage) -> GrayImage {
    let mut background = gray.clone();
    if is_light_on_dark(gray) {
        apply_rank_filter(&mut background, u8::min);
        apply_rank_filter(&mut background, u8::max);
    } else {
        apply_rank_filter(&mut background, u8::max);
        apply_rank_filter(&mut background, u8::min);
    }
    background
}

/// Uses the channel with the most contrast, since red on green can have none in luma.
fn convert_to_gray(strip: &RgbImage) -> GrayImage {
    let mix = |[red, green, blue]: [u8; 3], weights: [u16; 3]| {
        ((u16::from(red) * weights[0]
            + u16::from(green) * weights[1]
            + u16::from(blue) * weights[2])
            >> 8) as u8
    };
    let measure_contrast = |&(weights, preference): &([u16; 3], f32)| {
        let middle_row = (0..strip.width())
            .step_by(2)
            .map(|x| mix(strip[(x, STRIP_HEIGHT / 2)].0, weights));
        preference
            * calculate_mean(
                middle_row
                    .tuple_windows()
                    .map(|(a, b)| f32::from(a.abs_diff(b))),
            )
    };
    let (weights, _) = find_best(CHANNELS, measure_contrast).expect("CHANNELS is not empty");
    let values = strip.pixels().map(|pixel| mix(pixel.0, weights)).collect();
    GrayImage::from_vec(strip.width(), strip.height(), values)
        .expect("there is a value for each pixel")
}

/// Compares the middle of each column with the top and bottom of the text box, which are background.
fn is_light_on_dark(gray: &GrayImage) -> bool {
    let (top, bottom) = (LINE_ROWS.start, LINE_ROWS.end);
    let differences = (0..gray.width()).step_by(3).map(|x| {
        let get_value = |y| f32::from(gray[(x, y)][0]);
        let edge_rows = (top..top + 5).chain(bottom - 5..bottom);
        calculate_mean(MIDDLE_ROWS.map(get_value)) - calculate_median(edge_rows.map(get_value))
    });
    differences.sum::<f32>() > 0.0
}

/// Replaces each pixel by the minimum or maximum of a square window.
///
/// imageproc's grayscale morphology visits the whole window for each pixel, which is 30 times the work.
fn apply_rank_filter(image: &mut GrayImage, select: impl Fn(u8, u8) -> u8) {
    let widen_window = |values: &mut [u8], offset: usize| {
        let source = values.to_vec();
        for (value, &neighbor) in values.iter_mut().zip(&source[offset..]) {
            *value = select(*value, neighbor);
        }
        for (value, &neighbor) in values[offset..].iter_mut().zip(&source) {
            *value = select(*value, neighbor);
        }
    };
    let width = image.width() as usize;
    for offset in FILTER_OFFSETS {
        widen_window(image, offset * width);
        for row in image.chunks_mut(width) {
            widen_window(row, offset);
        }
    }
}

fn stretch_contrast(ink: &mut GrayImage) {
    let contrasts = measure_column_contrasts(ink);
    for row in ink.chunks_mut(contrasts.len()) {
        for (value, contrast) in row.iter_mut().zip(&contrasts) {
            let level =
                (f32::from(*value) / contrast - BACKGROUND_LEVEL) / (TEXT_LEVEL - BACKGROUND_LEVEL);
            *value = (255.0 * level) as u8;
        }
    }
}

/// Measures the contrast of the strokes near each column, because a shadow lowers it.
fn measure_column_contrasts(ink: &GrayImage) -> Vec<f32> {
    let find_peak = |x| {
        MIDDLE_ROWS
            .map(|y| ink[(x, y)][0])
            .max()
            .map_or(0.0, f32::from)
    };
    let peaks = (0..ink.width()).map(find_peak).collect_vec();
    let line_contrast = calculate_quantile(peaks.iter().copied(), 0.9);
    let minimum = MIN_CONTRAST.max(MIN_SHADOW_CONTRAST * line_contrast);
    // A closing bridges the gaps between strokes, and keeps the edge of a shadow where it is.
    let apply_window = |values: &[f32], select: fn(f32, f32) -> f32| {
        let get_window = |x: usize| {
            &values[x.saturating_sub(CONTRAST_RADIUS)..values.len().min(x + CONTRAST_RADIUS + 1)]
        };
        (0..values.len())
            .map(|x| {
                get_window(x)
                    .iter()
                    .copied()
                    .fold(values[x], select)
                    .max(minimum)
            })
            .collect_vec()
    };
    apply_window(&apply_window(&peaks, f32::max), f32::min)
}

/// Returns ink with solid rectangles, each given as columns and rows.
#[cfg(test)]
pub fn draw_ink(rectangles: impl IntoIterator<Item = (Range<u32>, Range<u32>)>) -> GrayImage {
    let mut ink = GrayImage::new(480, STRIP_HEIGHT);
    for (columns, rows) in rectangles {
        for pixel in columns.cartesian_product(rows) {
            ink[pixel][0] = u8::MAX;
        }
    }
    ink
}

#[cfg(test)]
mod tests {
    use image::Rgb;

    use super::*;

    fn is_stroke(x: u32, y: u32) -> bool {
        (40..68).contains(&y) && (8..12).contains(&(x % 20))
    }

    fn assert_strokes_extracted(get_color: impl Fn(u32, bool) -> [u8; 3]) {
        let strip = RgbImage::from_fn(200, STRIP_HEIGHT, |x, y| Rgb(get_color(x, is_stroke(x, y))));
        for (x, y, pixel) in extract_ink(&strip).enumerate_pixels() {
            assert_eq!(pixel[0] >= INK_THRESHOLD, is_stroke(x, y), "at {x}, {y}");
        }
    }

    #[test]
    fn extracts_dark_text_on_light() {
        assert_strokes_extracted(|_, is_text| if is_text { [40; 3] } else { [220; 3] });
    }

    #[test]
    fn extracts_light_text_on_dark() {
        assert_strokes_extracted(|_, is_text| if is_text { [220; 3] } else { [40; 3] });
    }

    #[test]
    fn extracts_red_text_on_green_of_equal_luma() {
        assert_strokes_extracted(|_, is_text| if is_text { [234, 0, 0] } else { [0, 120, 0] });
    }

    #[test]
    fn ignores_the_edge_of_a_shadow() {
        assert_strokes_extracted(|x, is_text| {
            let reflectance = if is_text { 20 } else { 80 };
            [if x < 100 {
                reflectance
            } else {
                3 * reflectance
            }; 3]
        });
    }
}
