//! Finds which way up the text is, by reading a sample of it in each plausible direction.

use std::f32::consts::{FRAC_PI_2, FRAC_PI_4, PI};

use anyhow::Result;
use itertools::Itertools;

use super::TextBlock;
use super::detection::Detection;
use super::geometry::TextBox;
use super::reader::LineReading;

/// A box that is this many times taller than wide holds vertical text.
const MIN_ELONGATION: f32 = 1.5;
/// Lengths are in line heights. A menu or sign fits in the sample, so it is read only once.
const SAMPLE_LENGTH: f32 = 120.0;
/// Bounds the work for one photo. A dense page has about half of this.
const MAX_TOTAL_LENGTH: f32 = 3500.0;
/// A direction in which the sample has this score is accepted without trying the others.
const CONVINCING_SCORE: f32 = 0.75;
/// How much better a less likely direction must score.
const MIN_SCORE_GAIN: f32 = 0.1;

pub struct Page {
    pub lines: Vec<TextBlock>,
    /// The reading direction of horizontal text.
    pub angle: f32,
}

pub fn read_page(
    mut detections: Vec<Detection>,
    read_lines: impl Fn(&[Detection]) -> Result<Vec<LineReading>>,
) -> Result<Page> {
    let get_area = |detection: &Detection| detection.text_box.width * detection.text_box.height;
    detections.sort_by(|a, b| get_area(b).total_cmp(&get_area(a)));
    detections.truncate(count_lines_within(&detections, MAX_TOTAL_LENGTH));
    let (sample, rest) = detections.split_at(count_lines_within(&detections, SAMPLE_LENGTH));

    let (mut best_score, mut best_angle, mut readings) = (f32::MIN, 0.0, Vec::new());
    for angle in list_page_angles(&detections) {
        let sample_readings = read_lines(&orient_detections(sample, angle))?;
        let score = calculate_mean_score(&sample_readings);
        if score > best_score + MIN_SCORE_GAIN {
            (best_score, best_angle, readings) = (score, angle, sample_readings);
        }
        if best_score >= CONVINCING_SCORE {
            break;
        }
    }
    readings.extend(read_lines(&orient_detections(rest, best_angle))?);
    let lines = readings.into_iter().map(|reading| reading.line);
    Ok(Page {
        lines: lines.filter(|line| !line.text.is_empty()).collect(),
        angle: best_angle,
    })
}

/// Returns the likeliest direction first.
fn list_page_angles(detections: &[Detection]) -> Vec<f32> {
    let axis = calculate_dominant_axis(detections);
    if axis.abs() <= FRAC_PI_4 {
        return vec![axis, axis + PI];
    }
    // Vertical Chinese on an upright photo, or horizontal text on a sideways one.
    let downwards = axis.rem_euclid(PI);
    vec![downwards - FRAC_PI_2, downwards - PI, downwards]
}

/// Averages the doubled angles of the long sides, so that opposite directions agree.
fn calculate_dominant_axis(detections: &[Detection]) -> f32 {
    let (mut sin, mut cos) = (0.0, 0.0);
    for Detection { text_box, .. } in detections {
        if measure_length(text_box) >= MIN_ELONGATION {
            // A negative weight turns the doubled angle of a tall box by half a turn.
            let weight = text_box.width - text_box.height;
            sin += weight * (2.0 * text_box.angle).sin();
            cos += weight * (2.0 * text_box.angle).cos();
        }
    }
    f32::atan2(sin, cos) / 2.0
}

/// PP-OCR reads a column of Han characters as a line whose direction is downwards.
fn orient_detections(detections: &[Detection], page_angle: f32) -> Vec<Detection> {
    let orient = |detection: &Detection| {
        let mut text_box = detection.text_box.orient_towards(page_angle);
        if text_box.height >= MIN_ELONGATION * text_box.width {
            text_box = text_box.orient_towards(page_angle + FRAC_PI_2);
        } else if text_box.aspect_ratio() < MIN_ELONGATION {
            // The angle of a nearly square box is arbitrary.
            text_box.angle = page_angle;
        }
        Detection {
            text_box,
            ..*detection
        }
    };
    detections.iter().map(orient).collect_vec()
}

fn calculate_mean_score(readings: &[LineReading]) -> f32 {
    let widths = readings.iter().map(|reading| reading.line.text_box.width);
    let weighted_scores = readings
        .iter()
        .zip(widths.clone())
        .map(|(reading, width)| reading.score * width);
    weighted_scores.sum::<f32>() / widths.sum::<f32>().max(1.0)
}

/// Counts the first detections whose lengths reach `total_length`.
fn count_lines_within(detections: &[Detection], total_length: f32) -> usize {
    let mut remaining_length = total_length;
    let fits = |detection: &&Detection| {
        let has_room = remaining_length > 0.0;
        remaining_length -= measure_length(&detection.text_box);
        has_room
    };
    detections.iter().take_while(fits).count()
}

fn measure_length(text_box: &TextBox) -> f32 {
    text_box.aspect_ratio().max(text_box.aspect_ratio().recip())
}

#[cfg(test)]
mod tests {
    use std::cell::Cell;

    use super::*;
    use crate::ocr::geometry::create_level_box;

    /// Returns the page angle in degrees, and how many lines were read to find and read the page.
    fn read_test_page(
        line_count: usize,
        (width, height): (f32, f32),
        text_angle: f32,
    ) -> (f32, usize) {
        let detection = Detection {
            text_box: create_level_box(0.0, 0.0, width, height),
            score: 1.0,
        };
        let read_count = Cell::new(0);
        let read_line = |&Detection { text_box, .. }: &Detection| {
            read_count.update(|count| count + 1);
            let score = (text_box.angle - text_angle).cos().max(0.0);
            LineReading {
                line: TextBlock {
                    text_box,
                    text: "text".into(),
                },
                score,
            }
        };
        let page = read_page(vec![detection; line_count], |lines| {
            Ok(lines.iter().map(read_line).collect())
        });
        (page.unwrap().angle.to_degrees().round(), read_count.get())
    }

    #[test]
    fn reads_an_upright_page_once() {
        assert_eq!(read_test_page(40, (600.0, 20.0), 0.0), (0.0, 40));
    }

    #[test]
    fn reads_only_the_sample_of_an_upside_down_page_twice() {
        assert_eq!(read_test_page(40, (600.0, 20.0), PI), (180.0, 44));
    }

    #[test]
    fn turns_a_page_whose_lines_run_upwards() {
        assert_eq!(read_test_page(3, (20.0, 200.0), -FRAC_PI_2).0, -90.0);
    }

    #[test]
    fn bounds_the_number_of_lines_read() {
        assert_eq!(read_test_page(5000, (700.0, 20.0), 0.0).1, 100);
    }
}
