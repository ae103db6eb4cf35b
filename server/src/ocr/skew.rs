//! Measures how a line is tilted and sheared, from the projections of its ink.

use image::GrayImage;
use itertools::Itertools;

use super::ink::{INK_THRESHOLD, MIDDLE_ROWS};
use crate::statistics::find_best;

const MAX_SKEW: f32 = 0.2;
/// The largest vertical offset between the two ends of a line, in strip pixels.
const MAX_SKEW_OFFSET: f32 = 24.0;
const SKEW_STEP_COUNT: i32 = 14;
const MAX_SLANT: f32 = 0.5;
const SLANT_STEP_COUNT: i32 = 8;
const MAX_SAMPLE_COUNT: usize = 6000;
/// The distance over which a projection's edge is measured. It spans the blur of an edge.
const EDGE_WIDTH: usize = 3;

/// An ink pixel, in coordinates along and across the direction of projection.
struct Sample {
    along: f32,
    across: f32,
    weight: f32,
}

/// Returns the angle, in radians, along which the rows of `ink` have the sharpest edges.
pub fn estimate_skew(ink: &GrayImage) -> f32 {
    let samples = list_ink_pixels(ink).map(|(x, y, weight)| Sample {
        along: x as f32,
        across: y as f32,
        weight,
    });
    let max_slope = MAX_SKEW.min(MAX_SKEW_OFFSET / ink.width() as f32);
    find_sharpest_slope(&samples.collect_vec(), max_slope, SKEW_STEP_COUNT).atan()
}

/// Returns how far the upright strokes lean to the right, as in italics or seen from the side.
pub fn estimate_slant(ink: &GrayImage) -> f32 {
    let pixels = list_ink_pixels(ink).filter(|(_, y, _)| MIDDLE_ROWS.contains(y));
    let samples = pixels.map(|(x, y, weight)| Sample {
        along: y as f32,
        across: x as f32,
        weight,
    });
    -find_sharpest_slope(&samples.collect_vec(), MAX_SLANT, SLANT_STEP_COUNT)
}

fn list_ink_pixels(ink: &GrayImage) -> impl Iterator<Item = (u32, u32, f32)> {
    let pixels = ink
        .enumerate_pixels()
        .filter(|(_, _, pixel)| pixel[0] >= INK_THRESHOLD / 2);
    pixels.map(|(x, y, pixel)| (x, y, f32::from(pixel[0])))
}

fn find_sharpest_slope(samples: &[Sample], max_slope: f32, step_count: i32) -> f32 {
    let extent = samples
        .iter()
        .map(|sample| sample.across + max_slope * sample.along)
        .fold(0.0, f32::max)
        .ceil();
    let stride = samples.len() / MAX_SAMPLE_COUNT + 1;
    let measure_sharpness = |slope: &f32| {
        let mut projection = vec![0.0; 2 * (extent as usize + EDGE_WIDTH)];
        for sample in samples.iter().step_by(stride) {
            let position = extent + sample.across - slope * sample.along;
            let index = position as usize;
            let fraction = position - index as f32;
            projection[index] += sample.weight * (1.0 - fraction);
            projection[index + 1] += sample.weight * fraction;
        }
        projection
            .iter()
            .zip(&projection[EDGE_WIDTH..])
            .map(|(a, b)| (a - b) * (a - b))
            .sum()
    };
    let steps = (-step_count..=step_count).sorted_by_key(|step| step.abs());
    find_best(
        steps.map(|step| max_slope * step as f32 / step_count as f32),
        measure_sharpness,
    )
    .unwrap_or(0.0)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::ink::draw_ink;

    #[test]
    fn measures_the_slope_of_a_line() {
        let ink = draw_ink((0..16).map(|step| (25 * step..25 * step + 25, 26 + step..46 + step)));
        assert!((estimate_skew(&ink) - 0.04).abs() < 0.005);
    }

    #[test]
    fn measures_the_lean_of_a_stroke() {
        let ink =
            draw_ink((0..10).map(|step| (100 - step..104 - step, 34 + 4 * step..38 + 4 * step)));
        assert_eq!(estimate_slant(&ink), 0.25);
    }

    #[test]
    fn finds_no_skew_without_ink() {
        assert_eq!(estimate_skew(&draw_ink([])), 0.0);
    }
}
