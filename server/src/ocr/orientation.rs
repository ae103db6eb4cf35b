//! Finds which way up the text is, by reading a sample of it in each plausible direction.

use std::f32::consts::{FRAC_PI_2, FRAC_PI_4, PI};

use anyhow::Result;

use super::TextBlock;
use super::geometry::TextBox;
use super::noise::remove_noise;
use super::reader::LineReading;
use crate::text::script::is_han;

/// A box that is this many times taller than wide holds vertical text.
const MIN_ELONGATION: f32 = 1.5;
/// Lengths are in line heights. A menu or sign fits in the sample, so it is read only once.
const SAMPLE_LENGTH: f32 = 120.0;
/// Bounds the work for one photo. A dense page has about half of this.
const MAX_TOTAL_LENGTH: f32 = 3500.0;
/// A direction in which the sample has this score is accepted without trying the others.
const CONVINCING_SCORE: f32 = 0.4;
/// How much better a less likely direction must score.
const MIN_SCORE_GAIN: f32 = 0.2;

pub struct Page {
    pub lines: Vec<TextBlock>,
    /// The reading direction of horizontal text.
    pub angle: f32,
}

/// The steps of reading a page that need the models.
pub trait PageReader {
    /// Reads each box in its own direction.
    fn read_lines(&self, boxes: &[TextBox]) -> Result<Vec<LineReading>>;
    /// Detects the lines of a sideways page again, because the detector prefers upright text.
    fn detect_turned_lines(&self, page_angle: f32) -> Result<Vec<TextBox>>;
}

pub fn read_page(boxes: Vec<TextBox>, reader: &impl PageReader) -> Result<Page> {
    let boxes = select_largest(boxes, MAX_TOTAL_LENGTH);
    let sample = select_largest(boxes.clone(), SAMPLE_LENGTH);
    let (angle, mut readings) = find_page_angle(&sample, reader)?;
    let mut unread = boxes[sample.len()..].to_vec();
    if angle.sin().abs() > angle.cos().abs() {
        readings.clear();
        unread = select_largest(reader.detect_turned_lines(angle)?, MAX_TOTAL_LENGTH);
    }
    readings.extend(reader.read_lines(&orient_boxes(&unread, angle))?);
    Ok(Page {
        lines: remove_noise(readings),
        angle,
    })
}

/// Also returns the readings that decided it.
fn find_page_angle(
    sample: &[TextBox],
    reader: &impl PageReader,
) -> Result<(f32, Vec<LineReading>)> {
    let [likely_angle, opposite_angle] = list_page_angles(sample);
    let readings = reader.read_lines(&orient_boxes(sample, likely_angle))?;
    let score = calculate_mean_score(&readings);
    if score < CONVINCING_SCORE {
        let opposite_readings = reader.read_lines(&orient_boxes(sample, opposite_angle))?;
        if calculate_mean_score(&opposite_readings) > score + MIN_SCORE_GAIN {
            return Ok((opposite_angle, opposite_readings));
        }
    }
    let turn = if is_turned_clockwise(&readings, likely_angle) {
        FRAC_PI_2
    } else {
        0.0
    };
    Ok((likely_angle + turn, readings))
}

/// Only Chinese is written vertically, so other text that runs downwards is on a sideways page.
fn is_turned_clockwise(readings: &[LineReading], page_angle: f32) -> bool {
    let lines = readings.iter().map(|reading| &reading.line);
    let (horizontal, vertical): (Vec<_>, Vec<_>) =
        lines.partition(|line| line.text_box.is_aligned_with(page_angle));
    let sum_widths =
        |lines: &[&TextBlock]| lines.iter().map(|line| line.text_box.width).sum::<f32>();
    let is_other_script = |line: &&TextBlock| {
        line.text
            .matches(|character: char| character.is_alphanumeric() && !is_han(character))
            .count()
            >= 2
    };
    sum_widths(&vertical) > sum_widths(&horizontal) && vertical.iter().any(is_other_script)
}

/// Returns the likeliest direction first.
fn list_page_angles(boxes: &[TextBox]) -> [f32; 2] {
    let axis = calculate_dominant_axis(boxes);
    if axis.abs() <= FRAC_PI_4 {
        return [axis, axis + PI];
    }
    // The lines run downwards, as vertical Chinese does on an upright page, or upwards.
    let downwards = axis.rem_euclid(PI);
    [downwards - FRAC_PI_2, downwards - PI]
}

/// Averages the doubled angles of the long sides, so that opposite directions agree.
fn calculate_dominant_axis(boxes: &[TextBox]) -> f32 {
    let (mut sin, mut cos) = (0.0, 0.0);
    for text_box in boxes {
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
fn orient_boxes(boxes: &[TextBox], page_angle: f32) -> Vec<TextBox> {
    let orient = |detected: &TextBox| {
        let mut text_box = detected.orient_towards(page_angle);
        if text_box.height >= MIN_ELONGATION * text_box.width {
            text_box = text_box.orient_towards(page_angle + FRAC_PI_2);
        } else if text_box.aspect_ratio() < MIN_ELONGATION {
            // The angle of a nearly square box is arbitrary.
            text_box.angle = page_angle;
        }
        text_box
    };
    boxes.iter().map(orient).collect()
}

/// Weighs each line by its length. Leaders and blank boxes say nothing about the direction.
fn calculate_mean_score(readings: &[LineReading]) -> f32 {
    let lines = readings
        .iter()
        .filter(|reading| !reading.line.text.is_empty());
    let get_length = |reading: &LineReading| reading.line.text_box.aspect_ratio();
    let weighted_scores = lines
        .clone()
        .map(|reading| reading.score * get_length(reading));
    weighted_scores.sum::<f32>() / (lines.map(get_length).sum::<f32>() + 1.0)
}

/// Returns the largest boxes, until their lengths reach `total_length`.
fn select_largest(mut boxes: Vec<TextBox>, total_length: f32) -> Vec<TextBox> {
    let get_area = |text_box: &TextBox| text_box.width * text_box.height;
    boxes.sort_by(|a, b| get_area(b).total_cmp(&get_area(a)));
    let mut remaining_length = total_length;
    boxes.retain(|text_box| {
        let is_selected = remaining_length > 0.0;
        remaining_length -= measure_length(text_box);
        is_selected
    });
    boxes
}

fn measure_length(text_box: &TextBox) -> f32 {
    text_box.aspect_ratio().max(text_box.aspect_ratio().recip())
}

#[cfg(test)]
mod tests {
    use std::cell::Cell;

    use super::*;
    use crate::ocr::geometry::create_level_box;

    /// Reads a line well only in the direction `text_angle`.
    struct FakeReader {
        boxes: Vec<TextBox>,
        text: &'static str,
        text_angle: f32,
        read_count: Cell<usize>,
    }

    impl PageReader for FakeReader {
        fn read_lines(&self, boxes: &[TextBox]) -> Result<Vec<LineReading>> {
            self.read_count.update(|count| count + boxes.len());
            let read_line = |&text_box: &TextBox| LineReading {
                line: TextBlock {
                    text_box,
                    text: self.text.into(),
                },
                clarity: 1.0,
                score: f32::from(text_box.is_aligned_with(self.text_angle)),
            };
            Ok(boxes.iter().map(read_line).collect())
        }

        fn detect_turned_lines(&self, _page_angle: f32) -> Result<Vec<TextBox>> {
            Ok(self.boxes.clone())
        }
    }

    /// Returns the page angle in degrees, and the number of lines that were read.
    fn read_test_page(text: &'static str, line_count: usize, text_angle: f32) -> (f32, usize) {
        let line = TextBox {
            angle: text_angle,
            ..create_level_box(0.0, 0.0, 700.0, 20.0)
        };
        let boxes = vec![line.orient_towards(0.0); line_count];
        let reader = FakeReader {
            boxes: boxes.clone(),
            text,
            text_angle,
            read_count: Cell::new(0),
        };
        let page = read_page(boxes, &reader).unwrap();
        (page.angle.to_degrees().round(), reader.read_count.get())
    }

    #[test]
    fn reads_an_upright_page_once() {
        assert_eq!(read_test_page("Closed", 40, 0.0), (0.0, 40));
    }

    #[test]
    fn reads_only_the_sample_of_an_upside_down_page_twice() {
        assert_eq!(read_test_page("Closed", 40, PI), (180.0, 44));
    }

    #[test]
    fn turns_a_page_whose_lines_run_upwards() {
        assert_eq!(read_test_page("Closed", 3, -FRAC_PI_2).0, -90.0);
    }

    #[test]
    fn turns_a_page_whose_english_runs_downwards() {
        assert_eq!(read_test_page("Closed", 3, FRAC_PI_2).0, 90.0);
    }

    #[test]
    fn keeps_a_page_of_vertical_chinese_upright() {
        assert_eq!(read_test_page("欢迎光临", 3, FRAC_PI_2).0, 0.0);
    }

    #[test]
    fn bounds_the_number_of_lines_read() {
        assert_eq!(read_test_page("Closed", 5000, 0.0).1, 100);
    }
}
