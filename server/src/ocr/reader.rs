//! Reads detected lines: PP-OCR first, then Tesseract for what PP-OCR is not certain of.

use anyhow::Result;
use image::{GrayImage, RgbImage};
use itertools::Itertools;

use super::arbitration::ScoredText;
use super::cleanup::clean_text;
use super::first_pass::{SplitLine, read_isolated_segment, verify_numbers};
use super::geometry::TextBox;
use super::lao::{LaoLanguageModel, correct_readings};
use super::line_image::Rendering;
use super::model::map_in_parallel;
use super::numbers::{find_numbers, is_gap_inside_number};
use super::recognition::Recognizer;
use super::segment::Segment;
use super::tesseract::{LAO_MODEL_FILE, THAI_MODEL_FILE, Tesseract};
use super::{TextBlock, UNREADABLE_MARK};
use crate::text::script::is_lao;

/// The most accurate first. A photo with much Lao gets only the first ones.
const RENDERINGS: [Rendering; 3] = [
    Rendering {
        body_margin: 1.1,
        ink_margin: 0.3,
        width_correction: 0.5,
    },
    Rendering {
        body_margin: 0.0,
        ink_margin: 0.3,
        width_correction: 0.0,
    },
    Rendering {
        body_margin: 0.0,
        ink_margin: 0.7,
        width_correction: 1.0,
    },
];
const THAI_RENDERING: Rendering = Rendering {
    body_margin: 0.0,
    ink_margin: 0.3,
    width_correction: 0.0,
};
/// The strip columns that Tesseract may read in one pass, over all renderings.
const RENDERING_BUDGET: f32 = 9000.0;
/// An unread segment with fewer strokes is taken for an icon or dirt.
const MIN_UNREADABLE_STROKE_COUNT: usize = 4;
/// In body heights.
const MIN_LAO_WIDTH: f32 = 0.5;
const MIN_THAI_WIDTH: f32 = 3.0;

pub struct LineReading {
    /// Its text is empty if the box was not text.
    pub line: TextBlock,
    /// The score of the segments, weighted by their widths, from 0 to 1.
    pub score: f32,
    /// See `LineImage::measure_clarity`.
    pub clarity: f32,
}

pub struct LineReader<'a> {
    pub image: &'a RgbImage,
    pub recognizer: &'a Recognizer,
    pub tesseract: &'a Tesseract,
    pub language_model: &'a LaoLanguageModel,
}

/// A segment with its best reading so far.
struct SegmentReading<'a> {
    line: &'a SplitLine,
    segment: &'a Segment,
    best: ScoredText,
}

impl SegmentReading<'_> {
    fn width(&self) -> f32 {
        self.segment.columns().len() as f32
    }

    fn render(&self, rendering: Rendering) -> GrayImage {
        self.line
            .image
            .render_columns(self.segment.columns(), rendering)
    }

    fn needs_tesseract(&self) -> bool {
        !self.segment.is_certain() && self.width() >= MIN_LAO_WIDTH * self.line.image.body_height()
    }

    fn is_certain_lao(&self) -> bool {
        self.best.is_certain() && self.best.text.contains(is_lao)
    }

    fn has_number_in_lao(&self) -> bool {
        self.best.is_text()
            && self.best.text.contains(is_lao)
            && !find_numbers(&self.best.text).is_empty()
    }

    fn may_be_thai(&self) -> bool {
        !self.segment.is_certain()
            && !self.best.is_certain()
            && self.width() >= MIN_THAI_WIDTH * self.line.image.body_height()
    }

    fn has_enough_strokes(&self) -> bool {
        self.line.image.count_strokes(self.segment.columns()) >= MIN_UNREADABLE_STROKE_COUNT
    }
}

impl LineReader<'_> {
    /// Reads each box in its own direction.
    pub fn read_lines(&self, boxes: &[TextBox]) -> Result<Vec<LineReading>> {
        let results = map_in_parallel(boxes, |&text_box| {
            SplitLine::new(self.image, text_box, self.recognizer)
        });
        let lines: Vec<_> = results.into_iter().try_collect()?;
        let mut readings = lines.iter().map(list_segment_readings).collect_vec();
        self.read_as_lao(select_segments(
            &mut readings,
            SegmentReading::needs_tesseract,
        ))?;
        self.read_with_pp_ocr(select_segments(&mut readings, |reading| {
            reading.line.is_presumed_lao && !reading.best.is_certain()
        }))?;
        self.check_numbers(select_segments(
            &mut readings,
            SegmentReading::has_number_in_lao,
        ))?;
        let without_lao = readings
            .iter_mut()
            .filter(|line| !line.iter().any(SegmentReading::is_certain_lao));
        self.read_as_thai(select_segments(without_lao, SegmentReading::may_be_thai))?;
        Ok(lines
            .iter()
            .zip(readings)
            .map(|(line, segments)| assemble_line(line, &segments))
            .collect())
    }

    fn read_as_lao(&self, segments: Vec<&mut SegmentReading>) -> Result<()> {
        let total_width: f32 = segments.iter().map(|segment| segment.width()).sum();
        let rendering_count =
            ((RENDERING_BUDGET / total_width) as usize).clamp(1, RENDERINGS.len());
        let images = map_in_parallel(&segments, |segment| {
            RENDERINGS[..rendering_count]
                .iter()
                .map(|&rendering| segment.render(rendering))
                .collect_vec()
        });
        let readings = self
            .tesseract
            .recognize_lines(LAO_MODEL_FILE, &images.concat())?;
        let texts = map_in_parallel(&readings.chunks(rendering_count).collect_vec(), |group| {
            ScoredText::from_lao(correct_readings(group, self.language_model))
        });
        update_best_readings(segments, texts);
        Ok(())
    }

    fn read_with_pp_ocr(&self, segments: Vec<&mut SegmentReading>) -> Result<()> {
        let results = map_in_parallel(&segments, |SegmentReading { line, segment, .. }| {
            read_isolated_segment(&line.image, segment, self.recognizer)
                .map(|word| ScoredText::from_pp_ocr(&word))
        });
        update_best_readings(segments, results.into_iter().try_collect()?);
        Ok(())
    }

    fn check_numbers(&self, segments: Vec<&mut SegmentReading>) -> Result<()> {
        let results = map_in_parallel(&segments, |reading| {
            let SegmentReading { line, segment, .. } = reading;
            verify_numbers(&reading.best.text, line, segment, self.recognizer)
        });
        for (segment, text) in segments.into_iter().zip(results) {
            segment.best.text = text?;
        }
        Ok(())
    }

    fn read_as_thai(&self, segments: Vec<&mut SegmentReading>) -> Result<()> {
        let images = map_in_parallel(&segments, |segment| segment.render(THAI_RENDERING));
        let readings = self.tesseract.recognize_lines(THAI_MODEL_FILE, &images)?;
        update_best_readings(
            segments,
            readings
                .iter()
                .map(|symbols| ScoredText::from_thai(symbols))
                .collect(),
        );
        Ok(())
    }
}

fn list_segment_readings(line: &SplitLine) -> Vec<SegmentReading<'_>> {
    let create_reading = |segment| SegmentReading {
        line,
        segment,
        best: ScoredText::from_pp_ocr(segment),
    };
    line.segments.iter().map(create_reading).collect()
}

fn select_segments<'a, 'line>(
    lines: impl IntoIterator<Item = &'a mut Vec<SegmentReading<'line>>>,
    predicate: impl Fn(&SegmentReading<'line>) -> bool,
) -> Vec<&'a mut SegmentReading<'line>> {
    lines
        .into_iter()
        .flatten()
        .filter(|segment| predicate(segment))
        .collect()
}

fn update_best_readings(segments: Vec<&mut SegmentReading>, texts: Vec<ScoredText>) {
    for (segment, text) in segments.into_iter().zip(texts) {
        segment.best.replace_if_better(text);
    }
}

fn assemble_line(line: &SplitLine, segments: &[SegmentReading]) -> LineReading {
    let total_width: f32 = segments.iter().map(SegmentReading::width).sum();
    let mut text = String::new();
    let mut score = 0.0;
    let mut previous_end = 0;
    for reading in segments {
        let columns = reading.segment.columns();
        let gap_width = (previous_end..columns.start).len() as f32 / line.image.body_height();
        previous_end = columns.end;
        // A line that PP-OCR skipped was split by its gaps alone.
        let continues_number =
            line.is_presumed_lao && is_gap_inside_number(&text, gap_width, &reading.best.text);
        if reading.segment.follows_space && !continues_number {
            text.push(' ');
        }
        if reading.best.is_text() {
            text.push_str(&reading.best.text);
            score += reading.best.score * reading.width() / total_width;
        } else if reading.has_enough_strokes() {
            text.push(UNREADABLE_MARK);
        }
    }
    LineReading {
        line: TextBlock {
            text_box: line.image.text_box,
            text: clean_text(&text),
        },
        score,
        clarity: line.clarity,
    }
}
