//! Cuts a text box out of the photo as a level strip of fixed height.

use std::ops::Range;

use image::imageops::FilterType;
use image::{DynamicImage, RgbImage};

use super::geometry::{TextBox, Vec2, rotate_vector};

/// The height of a text box in its strip, and the input height of both recognisers.
pub const LINE_HEIGHT: u32 = 48;
/// The detector's boxes cut off stacked Lao marks, so a strip includes their surroundings.
const VERTICAL_MARGIN: u32 = 30;
pub const HORIZONTAL_MARGIN: u32 = 12;
pub const STRIP_HEIGHT: u32 = LINE_HEIGHT + 2 * VERTICAL_MARGIN;
pub const LINE_ROWS: Range<u32> = VERTICAL_MARGIN..VERTICAL_MARGIN + LINE_HEIGHT;
const MAX_LINE_WIDTH: u32 = 80 * LINE_HEIGHT;

/// `slant` is the shear to remove: the leftward shift of a stroke for each pixel downwards.
pub fn crop_strip(image: &RgbImage, text_box: &TextBox, slant: f32) -> RgbImage {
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
        let oversampled = sample_region(image, &region, slant, 2 * strip_width, 2 * STRIP_HEIGHT);
        return resize_image(oversampled, strip_width, STRIP_HEIGHT).into_rgb8();
    }
    sample_region(image, &region, slant, strip_width, STRIP_HEIGHT)
}

pub fn resize_image(image: impl Into<DynamicImage>, width: u32, height: u32) -> DynamicImage {
    image
        .into()
        .resize_exact(width, height, FilterType::Triangle)
}

fn sample_region(
    image: &RgbImage,
    region: &TextBox,
    slant: f32,
    width: u32,
    height: u32,
) -> RgbImage {
    let step_x = rotate_vector(
        Vec2::from_xy(region.width / width as f32, 0.0),
        region.angle,
    );
    let step_y = rotate_vector(
        Vec2::from_xy(-slant, 1.0) * (region.height / height as f32),
        region.angle,
    );
    let origin = region.center - step_x * (width as f32 / 2.0) - step_y * (height as f32 / 2.0);
    let mut values = Vec::with_capacity(3 * (width * height) as usize);
    for y in 0..height {
        let mut point = origin + step_y * y as f32;
        for _ in 0..width {
            values.extend_from_slice(&interpolate_pixel(image, point.x, point.y));
            point.x += step_x.x;
            point.y += step_x.y;
        }
    }
    RgbImage::from_vec(width, height, values).expect("there is a value for each channel")
}

/// Bilinear, in 256ths, with the edge pixels repeated. imageproc's warp takes several times as long.
fn interpolate_pixel(image: &RgbImage, x: f32, y: f32) -> [u8; 3] {
    let find_neighbors = |position: f32, size: u32| {
        let last = size as usize - 1;
        let fixed = ((position * 256.0) as usize).min(last * 256);
        (fixed / 256, last.min(fixed / 256 + 1), fixed % 256)
    };
    let (left, right, weight_x) = find_neighbors(x, image.width());
    let (top, bottom, weight_y) = find_neighbors(y, image.height());
    let (values, row_length) = (image.as_raw().as_slice(), 3 * image.width() as usize);
    let blend_columns = |offset: usize| {
        usize::from(values[offset + 3 * left]) * (256 - weight_x)
            + usize::from(values[offset + 3 * right]) * weight_x
    };
    let blend = |channel: usize| {
        let [upper, lower] = [
            blend_columns(top * row_length + channel),
            blend_columns(bottom * row_length + channel),
        ];
        ((upper * (256 - weight_y) + lower * weight_y) >> 16) as u8
    };
    [blend(0), blend(1), blend(2)]
}

#[cfg(test)]
mod tests {
    use std::f32::consts::PI;

    use image::Rgb;

    use super::*;
    use crate::ocr::geometry::create_level_box;

    #[test]
    fn scales_a_box_to_the_line_height() {
        let strip = crop_strip(
            &RgbImage::new(500, 200),
            &create_level_box(0.0, 0.0, 400.0, 100.0),
            0.0,
        );
        assert_eq!(
            strip.dimensions(),
            (4 * LINE_HEIGHT + 2 * HORIZONTAL_MARGIN, STRIP_HEIGHT)
        );
    }

    #[test]
    fn interpolates_inside_the_image_and_repeats_its_edge() {
        let image = RgbImage::from_fn(2, 1, |x, _| Rgb([100 * x as u8; 3]));
        assert_eq!(
            [-9.0, 0.25, 9.0].map(|x| interpolate_pixel(&image, x, 5.0)[0]),
            [0, 25, 100]
        );
    }

    #[test]
    fn turns_an_upside_down_box_upright() {
        let image = RgbImage::from_fn(200, 100, |x, _| Rgb([if x < 100 { 0 } else { 200 }; 3]));
        let text_box = create_level_box(50.0, 30.0, 100.0, 40.0).orient_towards(PI);
        assert!(crop_strip(&image, &text_box, 0.0)[(0, 0)][0] > 190);
    }
}
