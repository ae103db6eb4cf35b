//! Finds text lines with PP-OCR's DB (differentiable binarisation) detector.

use std::path::Path;

use anyhow::Result;
use image::RgbImage;
use rten_imageproc::{Point, Polygon, RetrievalMode, find_contours, min_area_rect};
use rten_tensor::NdTensorView;
use rten_tensor::prelude::*;

use super::geometry::{TextBox, Vec2};
use super::model::{ImageModel, Normalization};
use super::rectification::resize_image;
use super::statistics::{calculate_mean, calculate_median};

pub const MODEL_FILE: &str = "ch_PP-OCRv4_det_infer.onnx";
const NORMALIZATION: Normalization = Normalization {
    mean: [0.485, 0.456, 0.406],
    deviation: [0.229, 0.224, 0.225],
};
/// The model needs sides that are multiples of this.
const SIDE_MULTIPLE: u32 = 32;
const INPUT_PIXEL_COUNT: f32 = 960.0 * 720.0;
const SMALL_PRINT_PIXEL_COUNT: f32 = 1408.0 * 1056.0;
const MAX_INPUT_SIDE: f32 = 2400.0;
const MAX_ENLARGEMENT: f32 = 2.0;
/// A lower median line height, in input pixels, repeats the detection at the higher resolution.
const SMALL_PRINT_HEIGHT: f32 = 14.0;
const TEXT_PIXEL_PROBABILITY: f32 = 0.3;
const MIN_SCORE: f32 = 0.5;
const MIN_KERNEL_SIDE: f32 = 2.0;
/// The model marks a shrunken kernel of each line. This is the margin, in area / perimeter.
const EXPANSION_RATIO: f32 = 1.6;

#[derive(Debug, Clone, Copy)]
pub struct Detection {
    /// Its angle is within 45° of horizontal, whatever the direction of the text.
    pub text_box: TextBox,
    /// The mean text probability of its pixels.
    pub score: f32,
}

pub struct Detector(ImageModel);

impl Detector {
    pub fn load(model_directory: &Path) -> Result<Self> {
        ImageModel::load(&model_directory.join(MODEL_FILE), NORMALIZATION).map(Self)
    }

    pub fn detect_lines(&self, image: &RgbImage) -> Result<Vec<Detection>> {
        let scale = calculate_input_scale(image, INPUT_PIXEL_COUNT);
        let detections = self.detect_at_scale(image, scale)?;
        let sides = detections
            .iter()
            .map(|line| line.text_box.height.min(line.text_box.width));
        let has_small_print =
            !detections.is_empty() && calculate_median(sides) * scale < SMALL_PRINT_HEIGHT;
        let larger_scale = calculate_input_scale(image, SMALL_PRINT_PIXEL_COUNT);
        if has_small_print && larger_scale > scale {
            return self.detect_at_scale(image, larger_scale);
        }
        Ok(detections)
    }

    fn detect_at_scale(&self, image: &RgbImage, scale: f32) -> Result<Vec<Detection>> {
        let [width, height] = [image.width(), image.height()]
            .map(|side| ((side as f32 * scale).round() as u32).max(1));
        // Padding, unlike stretching, keeps the angles of the lines.
        let mut input = RgbImage::new(
            width.next_multiple_of(SIDE_MULTIPLE),
            height.next_multiple_of(SIDE_MULTIPLE),
        );
        let resized = resize_image(image.clone(), width, height).into_rgb8();
        image::imageops::replace(&mut input, &resized, 0, 0);
        let probabilities = self.0.run::<4>(&input)?;
        let mut detections = extract_detections(probabilities.slice((0, 0)));
        for detection in &mut detections {
            detection.text_box = detection.text_box.scale(1.0 / scale);
        }
        Ok(detections)
    }
}

fn calculate_input_scale(image: &RgbImage, pixel_count: f32) -> f32 {
    let (width, height) = (image.width() as f32, image.height() as f32);
    let scale = (pixel_count / (width * height)).sqrt();
    scale
        .min(MAX_INPUT_SIDE / width.max(height))
        .min(MAX_ENLARGEMENT)
}

fn extract_detections(probabilities: NdTensorView<f32, 2>) -> Vec<Detection> {
    let mask = probabilities.map(|&probability| probability > TEXT_PIXEL_PROBABILITY);
    let create_detection = |contour: &[Point]| {
        let pixels = Polygon::new(contour).fill_iter();
        Some(Detection {
            text_box: expand_kernel(contour)?,
            score: calculate_mean(pixels.map(|pixel| probabilities[pixel.coord()])),
        })
    };
    find_contours(mask.view(), RetrievalMode::External)
        .iter()
        .filter_map(create_detection)
        .filter(|detection| detection.score >= MIN_SCORE)
        .collect()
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

    fn detect_kernel(height: usize, probability: f32) -> Vec<Detection> {
        let mut probabilities = NdTensor::zeros([64, 128]);
        probabilities
            .slice_mut((20..20 + height, 20..100))
            .fill(probability);
        extract_detections(probabilities.view())
    }

    #[test]
    fn expands_a_kernel_to_the_size_of_its_line() {
        let TextBox {
            center,
            width,
            height,
            ..
        } = detect_kernel(10, 0.9)[0].text_box;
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
    fn bounds_the_input_of_a_very_narrow_image() {
        assert_eq!(
            calculate_input_scale(&RgbImage::new(2400, 1), INPUT_PIXEL_COUNT),
            1.0
        );
    }
}
