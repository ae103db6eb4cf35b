//! Cuts a text box out of the photo as a level strip of fixed height.

use image::imageops::FilterType;
use image::{DynamicImage, GrayImage, RgbImage};
use imageproc::geometric_transformations::{Border, Interpolation, warp_into_with};
use itertools::Itertools;

use super::geometry::{TextBox, Vec2, rotate_vector};
use super::ink::INK_THRESHOLD;
use super::statistics::find_best;

/// The height of a text box in its strip, and the input height of both recognisers.
pub const LINE_HEIGHT: u32 = 48;
/// The detector's boxes cut off stacked Lao marks, so a strip includes their surroundings.
pub const VERTICAL_MARGIN: u32 = 20;
pub const HORIZONTAL_MARGIN: u32 = 12;
pub const STRIP_HEIGHT: u32 = LINE_HEIGHT + 2 * VERTICAL_MARGIN;
const MAX_LINE_WIDTH: u32 = 80 * LINE_HEIGHT;

const SKEW_STEP_COUNT: i32 = 14;
const MAX_SKEW: f32 = 0.2;
/// The largest vertical offset between the two ends of a line, in strip pixels.
const MAX_SKEW_OFFSET: f32 = 24.0;

pub fn crop_strip(image: &RgbImage, text_box: &TextBox) -> RgbImage {
    let line_width = ((text_box.aspect_ratio() * LINE_HEIGHT as f32) as u32)
        .clamp(LINE_HEIGHT / 3, MAX_LINE_WIDTH);
    let strip_width = line_width + 2 * HORIZONTAL_MARGIN;
    let region = TextBox {
        width: text_box.width * strip_width as f32 / line_width as f32,
        height: text_box.height * STRIP_HEIGHT as f32 / LINE_HEIGHT as f32,
        ..*text_box
    };
    // Large text is sampled at twice the size and then averaged, to avoid aliasing.
    if region.height > 1.5 * STRIP_HEIGHT as f32 {
        let oversampled = sample_region(image, &region, 2 * strip_width, 2 * STRIP_HEIGHT);
        return resize_image(oversampled, strip_width, STRIP_HEIGHT).into_rgb8();
    }
    sample_region(image, &region, strip_width, STRIP_HEIGHT)
}

/// Returns the part of `strip` that the text box covers.
pub fn remove_margins(strip: &RgbImage) -> RgbImage {
    let width = strip.width() - 2 * HORIZONTAL_MARGIN;
    image::imageops::crop_imm(
        strip,
        HORIZONTAL_MARGIN,
        VERTICAL_MARGIN,
        width,
        LINE_HEIGHT,
    )
    .to_image()
}

pub fn resize_image(image: impl Into<DynamicImage>, width: u32, height: u32) -> DynamicImage {
    image
        .into()
        .resize_exact(width, height, FilterType::Triangle)
}

/// Returns the angle, in radians, along which the rows of `ink` have the sharpest edges.
pub fn estimate_skew(ink: &GrayImage) -> f32 {
    let center_x = ink.width() as f32 / 2.0;
    let pixels = ink
        .enumerate_pixels()
        .filter(|(_, _, pixel)| pixel[0] >= INK_THRESHOLD / 2);
    let samples = pixels
        .map(|(x, y, pixel)| (x as f32 - center_x, y as f32, f32::from(pixel[0])))
        .collect_vec();
    let measure_sharpness = |slope: &f32| {
        let mut profile = vec![0.0; ink.height() as usize + 2 * MAX_SKEW_OFFSET as usize];
        for &(x, y, weight) in &samples {
            let row = y - x * slope + MAX_SKEW_OFFSET;
            let index = row as usize;
            let fraction = row - index as f32;
            profile[index] += weight * (1.0 - fraction);
            profile[index + 1] += weight * fraction;
        }
        profile
            .windows(4)
            .map(|rows| (rows[3] - rows[0]).powi(2))
            .sum()
    };
    let step = (MAX_SKEW_OFFSET / ink.width() as f32).min(MAX_SKEW) / SKEW_STEP_COUNT as f32;
    let indices = (-SKEW_STEP_COUNT..=SKEW_STEP_COUNT).sorted_by_key(|index| index.abs());
    find_best(indices.map(|index| index as f32 * step), measure_sharpness).map_or(0.0, f32::atan)
}

fn sample_region(image: &RgbImage, region: &TextBox, width: u32, height: u32) -> RgbImage {
    let step_x = rotate_vector(
        Vec2::from_xy(region.width / width as f32, 0.0),
        region.angle,
    );
    let step_y = rotate_vector(
        Vec2::from_xy(0.0, region.height / height as f32),
        region.angle,
    );
    let origin = region.corners()[0];
    let map_to_source = |x, y| {
        (
            origin.x + step_x.x * x + step_y.x * y,
            origin.y + step_x.y * x + step_y.y * y,
        )
    };
    let mut output = RgbImage::new(width, height);
    warp_into_with(
        image,
        map_to_source,
        Interpolation::Bilinear,
        Border::Replicate,
        &mut output,
    );
    output
}

#[cfg(test)]
mod tests {
    use std::f32::consts::PI;

    use image::{Luma, Rgb};

    use super::*;
    use crate::ocr::geometry::create_level_box;

    #[test]
    fn scales_a_box_to_the_line_height() {
        let strip = crop_strip(
            &RgbImage::new(500, 200),
            &create_level_box(0.0, 0.0, 400.0, 100.0),
        );
        assert_eq!(remove_margins(&strip).dimensions(), (192, 48));
    }

    #[test]
    fn turns_an_upside_down_box_upright() {
        let image = RgbImage::from_fn(200, 100, |x, _| Rgb([if x < 100 { 0 } else { 200 }; 3]));
        let text_box = create_level_box(50.0, 30.0, 100.0, 40.0).orient_towards(PI);
        assert!(crop_strip(&image, &text_box)[(0, 0)][0] > 190);
    }

    #[test]
    fn measures_the_slope_of_a_line() {
        let ink = GrayImage::from_fn(200, STRIP_HEIGHT, |x, y| {
            Luma([u8::from((30..50).contains(&y.wrapping_sub(x / 20))) * 255])
        });
        assert!((estimate_skew(&ink) - 0.05).abs() < 0.01);
    }

    #[test]
    fn finds_no_skew_without_ink() {
        assert_eq!(estimate_skew(&GrayImage::new(200, STRIP_HEIGHT)), 0.0);
    }
}
