//! Separates the text of a strip from its background, whatever their colours and the lighting.

use image::{GrayImage, RgbImage};
use itertools::Itertools;

use super::rectification::{LINE_HEIGHT, STRIP_HEIGHT, VERTICAL_MARGIN};
use super::statistics::{calculate_mean, calculate_median, calculate_quantile, find_best};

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
/// The share of the contrast that is cut off as background noise.
const NOISE_FLOOR: f32 = 0.2;

pub fn extract_ink(strip: &RgbImage) -> GrayImage {
    let gray = convert_to_gray(strip);
    let mut ink = estimate_background(&gray);
    for (output, &value) in ink.iter_mut().zip(gray.iter()) {
        *output = calculate_relative_contrast(value, *output);
    }
    stretch_contrast(&mut ink);
    ink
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

/// A shadow scales text and background alike, so their ratio does not depend on it.
fn calculate_relative_contrast(value: u8, background: u8) -> u8 {
    let reference = if value < background {
        background.max(64)
    } else {
        u8::MAX
    };
    (u16::from(value.abs_diff(background)) * 255 / u16::from(reference)) as u8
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
    let (top, bottom) = (VERTICAL_MARGIN, VERTICAL_MARGIN + LINE_HEIGHT);
    let differences = (0..gray.width()).step_by(3).map(|x| {
        let get_value = |y| f32::from(gray[(x, y)][0]);
        let edge_rows = (top..top + 5).chain(bottom - 5..bottom);
        let middle_rows = top + LINE_HEIGHT / 4..bottom - LINE_HEIGHT / 4;
        calculate_mean(middle_rows.map(get_value)) - calculate_median(edge_rows.map(get_value))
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
    let middle_rows = &ink.as_raw()[ink.len() * 3 / 8..ink.len() * 5 / 8];
    let samples = middle_rows.iter().step_by(3).map(|&value| f32::from(value));
    let contrast = calculate_quantile(samples, 0.97).max(MIN_CONTRAST);
    let floor = contrast * NOISE_FLOOR;
    let gain = 255.0 / (contrast * 0.9 - floor);
    for value in ink.iter_mut() {
        *value = ((f32::from(*value) - floor) * gain) as u8;
    }
}

#[cfg(test)]
mod tests {
    use image::Rgb;

    use super::*;

    fn is_stroke(x: u32, y: u32) -> bool {
        (30..58).contains(&y) && (8..12).contains(&(x % 20))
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
