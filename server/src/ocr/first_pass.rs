//! The first pass over a line, with PP-OCR.

use anyhow::Result;
use image::RgbImage;
use itertools::Itertools;

use super::geometry::TextBox;
use super::line_image::LineImage;
use super::numbers::{find_confident_numbers, find_numbers, has_doubtful_number, replace_numbers};
use super::recognition::Recognizer;
use super::rectification::LINE_HEIGHT;
use super::segment::Segment;
use super::splitting::{MIN_HAN_PROBABILITY, create_segments, split_phrases, split_words};
use super::symbol::{calculate_confidence, count_symbols};
use crate::text::script::is_han;

/// From this many ink columns on, PP-OCR reads a sample first, because it is wasted on Lao.
const LONG_LINE_WIDTH: usize = 5 * LINE_HEIGHT as usize;
const SAMPLE_WIDTH: u32 = 3 * LINE_HEIGHT;
const WORD_PADDING: u32 = LINE_HEIGHT / 6;
/// A wider image leaves a blank time step between equal digits, as in 116 or 8,000.
const WIDE_STRETCH: f32 = 1.25;
const SHORT_LINE_WIDTH: u32 = 3 * LINE_HEIGHT;
/// Time is proportional to width, and running text stays readable when it is narrowed.
const NARROW_STRETCH: f32 = 0.7;
const RUNNING_TEXT_WIDTH: u32 = 16 * LINE_HEIGHT;
const MIN_SAMPLE_CONFIDENCE: f32 = 0.85;
const MIN_SAMPLE_LETTER_COUNT: usize = 3;
const MIN_SAMPLE_HAN_COUNT: usize = 2;

pub struct SplitLine {
    /// See `LineImage::measure_clarity`.
    pub clarity: f32,
    pub image: LineImage,
    pub segments: Vec<Segment>,
    /// Whether PP-OCR skipped the line, so that the segments are its phrases, without symbols.
    pub is_presumed_lao: bool,
}

impl SplitLine {
    pub fn new(photo: &RgbImage, text_box: TextBox, recognizer: &Recognizer) -> Result<Self> {
        let image = LineImage::crop(photo, text_box);
        let glyphs = image.find_glyph_columns();
        let ink_columns: Vec<_> = glyphs.iter().cloned().flatten().collect();
        let is_presumed_lao = ink_columns.len() >= LONG_LINE_WIDTH
            && !is_sample_readable(&image, ink_columns[ink_columns.len() / 2], recognizer)?;
        let segments = if is_presumed_lao || glyphs.is_empty() {
            split_phrases(&glyphs, image.body_height())
        } else {
            create_segments(read_words(&image, recognizer)?)
        };
        Ok(Self {
            clarity: image.measure_clarity(),
            image,
            segments,
            is_presumed_lao,
        })
    }
}

/// Reads `segment` without the rest of its line, whose Lao makes PP-OCR skip characters.
pub fn read_isolated_segment(
    image: &LineImage,
    segment: &Segment,
    recognizer: &Recognizer,
) -> Result<Segment> {
    let columns = segment.columns();
    let padded = columns.start.saturating_sub(WORD_PADDING)..columns.end + WORD_PADDING;
    Ok(Segment {
        symbols: recognizer.recognize_columns(&image.strip, padded, WIDE_STRETCH)?,
        ..segment.clone()
    })
}

/// Returns `text`, which is Tesseract's reading of `segment`, with PP-OCR's reading of its numbers.
pub fn verify_numbers(
    text: &str,
    line: &SplitLine,
    segment: &Segment,
    recognizer: &Recognizer,
) -> Result<String> {
    let words = if line.is_presumed_lao {
        // Without symbols, the side bearing of the digit 1 would split its number.
        vec![segment.clone()]
    } else {
        split_words(&segment.glyphs, line.image.body_height(), &segment.symbols)
    };
    let mut numbers_by_word = vec![Vec::new(); words.len()];
    // Numbers are usually the narrowest words, so the wide Lao phrases seldom need to be read.
    for index in (0..words.len()).sorted_by_key(|&index| words[index].columns().len()) {
        let word = read_isolated_segment(&line.image, &words[index], recognizer)?;
        numbers_by_word[index] = find_confident_numbers(&word.symbols);
        if numbers_by_word.concat() == find_numbers(text) {
            break;
        }
    }
    Ok(replace_numbers(text, &numbers_by_word.concat()))
}

fn read_words(image: &LineImage, recognizer: &Recognizer) -> Result<Vec<Segment>> {
    let stretch = match image.strip.width() {
        ..SHORT_LINE_WIDTH => WIDE_STRETCH,
        RUNNING_TEXT_WIDTH.. => NARROW_STRETCH,
        _ => 1.0,
    };
    let symbols = recognizer.recognize_columns(&image.strip, 0..image.strip.width(), stretch)?;
    let mut words = split_words(&image.find_glyph_columns(), image.body_height(), &symbols);
    let has_several_words = words.len() > 1;
    let needs_rereading = |word: &Segment| {
        has_doubtful_number(&word.symbols) || has_several_words && has_doubtful_han(word)
    };
    for word in words.iter_mut().filter(|word| needs_rereading(word)) {
        let reread = read_isolated_segment(image, word, recognizer)?;
        let count_letters = |word: &Segment| count_symbols(&word.symbols, char::is_alphanumeric);
        if reread.is_plausible() && count_letters(&reread) >= count_letters(word) {
            *word = reread;
        }
    }
    Ok(words)
}

fn has_doubtful_han(word: &Segment) -> bool {
    !word.is_certain()
        && word
            .symbols
            .iter()
            .any(|symbol| is_han(symbol.character) && symbol.probability >= MIN_HAN_PROBABILITY)
}

fn is_sample_readable(image: &LineImage, start: u32, recognizer: &Recognizer) -> Result<bool> {
    let symbols =
        recognizer.recognize_columns(&image.strip, start..start + SAMPLE_WIDTH, NARROW_STRETCH)?;
    // The first and last glyph may be cut.
    let inner = symbols
        .get(1..symbols.len().saturating_sub(1))
        .unwrap_or_default();
    let has_letters = count_symbols(&symbols, char::is_alphabetic) >= MIN_SAMPLE_LETTER_COUNT;
    let han_count = symbols
        .iter()
        .filter(|symbol| is_han(symbol.character) && symbol.probability >= MIN_SAMPLE_CONFIDENCE)
        .count();
    Ok(han_count >= MIN_SAMPLE_HAN_COUNT
        || has_letters && calculate_confidence(inner) >= MIN_SAMPLE_CONFIDENCE)
}
