//! Finds text lines with PP-OCR's DB (differentiable binarisation) detector.

use std::f32::consts::FRAC_PI_2;
use std::path::Path;

use anyhow::Result;
use image::{RgbImage, imageops};
use itertools::Itertools;
use rten_imageproc::{Point, RetrievalMode, find_contours, min_area_rect};
use rten_tensor::NdTensorView;
use rten_tensor::prelude::*;

use super::geometry::{TextBox, Vec2, rotate_vector};
use super::model::{ImageModel, Normalization};
use super::noise::remove_fragments;
use super::rectification::resize_image;
use crate::statistics::{calculate_mean, calculate_median};

pub const MODEL_FILE: &str = "ch_PP-OCRv4_det_infer.onnx";
const NORMALIZATION: Normalization = Normalization {
    mean: [0.485, 0.456, 0.406],
    deviation: [0.229, 0.224, 0.225],
};
/// The model needs sides that are multiples of this.
const SIDE_MULTIPLE: u32 = 32;
const INPUT_PIXEL_COUNT: f32 = 768.0 * 576.0;
const SMALL_PRINT_PIXEL_COUNT: f32 = 1408.0 * 1056.0;
const MAX_INPUT_SIDE: f32 = 2400.0;
const MAX_ENLARGEMENT: f32 = 2.0;
/// A lower median line height, in input pixels, repeats the detection at the higher resolution.
const SMALL_PRINT_HEIGHT: f32 = 12.0;
const TEXT_PIXEL_PROBABILITY: f32 = 0.3;
const MIN_MEAN_PROBABILITY: f32 = 0.5;
const MIN_KERNEL_SIDE: f32 = 2.0;
/// The model marks a shrunken kernel of each line. This is the margin, in area / perimeter.
const EXPANSION_RATIO: f32 = 1.6;

pub struct Detector(ImageModel);

impl Detector {
    pub fn load(model_directory: &Path) -> Result<Self> {
        ImageModel::load(&model_directory.join(MODEL_FILE), NORMALIZATION).map(Self)
    }

    /// Detects in a copy that is turned so that text in the direction `text_angle` is upright.
    pub fn detect_turned_lines(&self, image: &RgbImage, text_angle: f32) -> Result<Vec<TextBox>> {
        let (upright, angle) = if text_angle.sin() > 0.0 {
            (imageops::rotate270(image), FRAC_PI_2)
        } else {
            (imageops::rotate90(image), -FRAC_PI_2)
        };
        let get_center =
            |image: &RgbImage| Vec2::from_xy(image.width() as f32, image.height() as f32) * 0.5;
        let mut boxes = self.detect_lines(&upright)?;
        for text_box in &mut boxes {
            text_box.center =
                get_center(image) + rotate_vector(text_box.center - get_center(&upright), angle);
            text_box.angle += angle;
        }
        Ok(boxes)
    }

    /// The angle of each box is that of one of its sides, not yet the direction of its text.
    pub fn detect_lines(&self, image: &RgbImage) -> Result<Vec<TextBox>> {
        let scale = calculate_input_scale(image, INPUT_PIXEL_COUNT);
        let boxes = remove_fragments(&self.detect_at_scale(image, scale)?);
        let sides = boxes.iter().map(|line| line.height.min(line.width));
        let has_small_print =
            !boxes.is_empty() && calculate_median(sides) * scale < SMALL_PRINT_HEIGHT;
        let larger_scale = calculate_input_scale(image, SMALL_PRINT_PIXEL_COUNT);
        if has_small_print && larger_scale > scale {
            return Ok(remove_fragments(
                &self.detect_at_scale(image, larger_scale)?,
            ));
        }
        Ok(boxes)
    }

    fn detect_at_scale(&self, image: &RgbImage, scale: f32) -> Result<Vec<TextBox>> {
        let [width, height] = [image.width(), image.height()]
            .map(|side| ((side as f32 * scale).round() as u32).max(1));
        // Padding, unlike stretching, keeps the angles of the lines.
        let mut input = RgbImage::new(
            width.next_multiple_of(SIDE_MULTIPLE),
            height.next_multiple_of(SIDE_MULTIPLE),
        );
        let resized = resize_image(image.clone(), width, height).into_rgb8();
        imageops::replace(&mut input, &resized, 0, 0);
        let probabilities = self.0.run::<4>(&input)?;
        let boxes = extract_boxes(probabilities.slice((0, 0)));
        Ok(boxes
            .iter()
            .map(|text_box| text_box.scale(1.0 / scale))
            .collect())
    }
}

fn calculate_input_scale(image: &RgbImage, pixel_count: f32) -> f32 {
    let (width, height) = (image.width() as f32, image.height() as f32);
    let scale = (pixel_count / (width * height)).sqrt();
    scale
        .min(MAX_INPUT_SIDE / width.max(height))
        .min(MAX_ENLARGEMENT)
}

fn extract_boxes(probabilities: NdTensorView<f32, 2>) -> Vec<TextBox> {
    let mask = probabilities.map(|&probability| probability > TEXT_PIXEL_PROBABILITY);
    let is_text = |contour: &&[Point]| {
        calculate_mean_probability(contour, probabilities) >= MIN_MEAN_PROBABILITY
    };
    let contours = find_contours(mask.view(), RetrievalMode::External);
    contours
        .iter()
        .filter(is_text)
        .filter_map(expand_kernel)
        .collect()
}

/// Fills each row between its outermost contour points.
///
/// `Polygon::fill_iter` is not used because it does not terminate on a contour of zero width.
fn calculate_mean_probability(contour: &[Point], probabilities: NdTensorView<f32, 2>) -> f32 {
    let points = contour
        .iter()
        .map(|point| (point.y as usize, point.x as usize));
    let rows = points.into_grouping_map().minmax();
    calculate_mean(rows.into_iter().flat_map(|(y, columns)| {
        let (left, right) = columns.into_option().expect("each row has a point");
        (left..=right).map(move |x| probabilities[[y, x]])
    }))
}

fn expand_kernel(contour: &[Point]) -> Option<TextBox> {
    let points: Vec<_> = contour.iter().map(|point| point.to_f32()).collect();
    let kernel = min_area_rect(&points)?;
    if kernel.width().min(kernel.height()) < MIN_KERNEL_SIDE {
        return None;
    }
    let expansion = EXPANSION_RATIO * kernel.area() / (kernel.width() + kernel.height());
    let direction = kernel.up_axis().perpendicular();
    let text_box = TextBox {
        // A contour point is the top left of its pixel.
        center: kernel.center().to_vec() + Vec2::from_xy(0.5, 0.5),
        angle: direction.y.atan2(direction.x),
        width: kernel.width() + expansion,
        height: kernel.height() + expansion,
    };
    Some(text_box.orient_towards(0.0))
}

#[cfg(test)]
mod tests {
    use rten_tensor::NdTensor;

    use super::*;

    fn detect_kernel(height: usize, probability: f32) -> Vec<TextBox> {
        let mut probabilities = NdTensor::zeros([64, 128]);
        probabilities
            .slice_mut((20..20 + height, 20..100))
            .fill(probability);
        extract_boxes(probabilities.view())
    }

    #[test]
    fn expands_a_kernel_to_the_size_of_its_line() {
        let TextBox {
            center,
            width,
            height,
            ..
        } = detect_kernel(10, 0.9)[0];
        assert_eq!(
            [center.x, center.y, width, height].map(f32::round),
            [60.0, 25.0, 92.0, 22.0]
        );
    }

    #[test]
    fn ignores_an_improbable_region() {
        assert!(detect_kernel(10, 0.4).is_empty());
    }

    #[test]
    fn ignores_a_region_too_thin_for_text() {
        assert!(detect_kernel(1, 0.9).is_empty());
    }

    #[test]
    fn ignores_a_region_that_is_one_pixel_wide() {
        let mut probabilities = NdTensor::zeros([64, 64]);
        probabilities.slice_mut((20..30, 20..21)).fill(0.9);
        assert!(extract_boxes(probabilities.view()).is_empty());
    }

    #[test]
    fn bounds_the_input_of_a_very_narrow_image() {
        assert_eq!(
            calculate_input_scale(&RgbImage::new(2400, 1), INPUT_PIXEL_COUNT),
            1.0
        );
    }
}
