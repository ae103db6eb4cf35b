//! Reads detected lines: PP-OCR first, then Tesseract for what PP-OCR is not certain of.

use anyhow::Result;
use image::{GrayImage, RgbImage};
use itertools::{Itertools, izip};

use super::arbitration::{ScoredText, choose_reading, may_be_thai, score_pp_ocr};
use super::cleanup::clean_text;
use super::detection::Detection;
use super::geometry::TextBox;
use super::ink::extract_ink;
use super::lao::{LaoLanguageModel, LaoReading, correct_readings};
use super::line_image::{LineImage, Rendering};
use super::model::map_in_parallel;
use super::recognition::Recognizer;
use super::rectification::{HORIZONTAL_MARGIN, crop_strip, estimate_skew, remove_margins};
use super::splitting::{Segment, split_line};
use super::symbol::Symbol;
use super::tesseract::{LAO_MODEL_FILE, THAI_MODEL_FILE, Tesseract};
use super::{TextBlock, UNREADABLE_MARK};

fn renderings() -> Vec<Rendering> {
    vec![
        Rendering {
            ascent: 1.2,
            descent: 1.1,
            horizontal_stretch: 1.0,
        },
        Rendering {
            ascent: 1.3,
            descent: 0.9,
            horizontal_stretch: 1.15,
        },
    ]
}
/// A line whose ends differ by more strip pixels than this is cut out again.
const MAX_SKEW_OFFSET: f32 = 2.0;
/// An unread segment counts as text if it has this many glyphs and this detection score.
const MIN_UNREADABLE_GLYPH_COUNT: usize = 4;
const MIN_UNREADABLE_DETECTION_SCORE: f32 = 0.85;

pub struct LineReading {
    /// Its text is empty if the detection was not text.
    pub line: TextBlock,
    /// The score of the segments, weighted by their widths, from 0 to 1.
    pub score: f32,
}

pub struct LineReader<'a> {
    pub image: &'a RgbImage,
    pub recognizer: &'a Recognizer,
    pub tesseract: &'a Tesseract,
    pub language_model: &'a LaoLanguageModel,
}

struct SplitLine {
    detection: Detection,
    image: LineImage,
    segments: Vec<Segment>,
}

type UncertainSegment<'a> = (&'a LineImage, &'a Segment);

impl LineReader<'_> {
    /// Reads each detection in the direction of its box.
    pub fn read_lines(&self, detections: &[Detection]) -> Result<Vec<LineReading>> {
        let lines: Vec<_> =
            map_in_parallel(detections, |detection| self.split_detection(detection))
                .into_iter()
                .try_collect()?;
        let uncertain = lines
            .iter()
            .flat_map(|line| line.segments.iter().map(|segment| (&line.image, segment)))
            .filter(|(_, segment)| !segment.is_certain)
            .collect_vec();
        let lao_readings = self.read_lao(&uncertain)?;
        let thai_readings = self.read_thai(&uncertain, &lao_readings)?;
        let mut choices = izip!(&uncertain, &lao_readings, &thai_readings)
            .map(|((_, segment), lao, thai)| choose_reading(segment, lao, thai));
        let mut read_segment = |segment: &Segment| {
            if segment.is_certain {
                Some(score_pp_ocr(segment))
            } else {
                choices.next().flatten()
            }
        };
        Ok(lines
            .iter()
            .map(|line| assemble_line(line, &mut read_segment))
            .collect())
    }

    fn split_detection(&self, detection: &Detection) -> Result<SplitLine> {
        let (text_box, strip, ink) = self.crop_level_strip(detection.text_box);
        let mut symbols = self.recognizer.recognize_line(&remove_margins(&strip))?;
        for symbol in &mut symbols {
            symbol.x += HORIZONTAL_MARGIN;
        }
        let image = LineImage::new(ink);
        Ok(SplitLine {
            detection: Detection {
                text_box,
                ..*detection
            },
            segments: split_line(&image, &symbols),
            image,
        })
    }

    fn crop_level_strip(&self, mut text_box: TextBox) -> (TextBox, RgbImage, GrayImage) {
        let mut strip = crop_strip(self.image, &text_box);
        let mut ink = extract_ink(&strip);
        let skew = estimate_skew(&ink);
        text_box.angle += skew;
        if skew.abs() * strip.width() as f32 > MAX_SKEW_OFFSET {
            strip = crop_strip(self.image, &text_box);
            ink = extract_ink(&strip);
        }
        (text_box, strip, ink)
    }

    fn read_lao(&self, segments: &[UncertainSegment]) -> Result<Vec<LaoReading>> {
        let render = |(image, segment): &UncertainSegment| {
            renderings()
                .into_iter()
                .map(|rendering| image.render_columns(&segment.columns(), rendering))
                .collect_vec()
        };
        let images = map_in_parallel(segments, render).concat();
        let readings = self.tesseract.recognize_lines(LAO_MODEL_FILE, &images)?;
        let groups = readings.chunks(renderings().len()).collect_vec();
        Ok(map_in_parallel(&groups, |group| {
            correct_readings(group, self.language_model)
        }))
    }

    /// Returns no symbols for the segments that are clearly not Thai.
    fn read_thai(
        &self,
        segments: &[UncertainSegment],
        lao_readings: &[LaoReading],
    ) -> Result<Vec<Vec<Symbol>>> {
        let indices = izip!(segments, lao_readings)
            .positions(|((_, segment), lao)| may_be_thai(segment, lao))
            .collect_vec();
        let render = |&index: &usize| {
            let (image, segment) = segments[index];
            image.render_columns(&segment.columns(), renderings()[0])
        };
        let readings = self
            .tesseract
            .recognize_lines(THAI_MODEL_FILE, &map_in_parallel(&indices, render))?;
        let mut output = vec![Vec::new(); segments.len()];
        for (index, reading) in indices.into_iter().zip(readings) {
            output[index] = reading;
        }
        Ok(output)
    }
}

fn assemble_line(
    line: &SplitLine,
    mut read_segment: impl FnMut(&Segment) -> Option<ScoredText>,
) -> LineReading {
    let is_clear = line.detection.score >= MIN_UNREADABLE_DETECTION_SCORE;
    let total_width: usize = line
        .segments
        .iter()
        .map(|segment| segment.columns().len())
        .sum();
    let mut text = String::new();
    let mut score = 0.0;
    for segment in &line.segments {
        if segment.follows_space {
            text.push(' ');
        }
        if let Some(reading) = read_segment(segment) {
            text.push_str(&reading.text);
            score += reading.score * segment.columns().len() as f32 / total_width as f32;
        } else if is_clear && segment.glyph_count() >= MIN_UNREADABLE_GLYPH_COUNT {
            text.push(UNREADABLE_MARK);
        }
    }
    LineReading {
        line: TextBlock {
            text_box: line.detection.text_box,
            text: clean_text(&text),
        },
        score,
    }
}
