//! Splits a line into the segments that PP-OCR read and those that may be Lao.
//!
//! PP-OCR has no Lao letters. It skips them, or reads them as Latin letters and digits.

use std::ops::Range;

use itertools::Itertools;

use super::line_image::{LineImage, join_ranges};
use super::rectification::LINE_HEIGHT;
use super::statistics::{calculate_mean, calculate_median, find_best};
use super::symbol::{Symbol, calculate_confidence, count_symbols};
use crate::text::script::is_han;

/// In body heights.
const MIN_WORD_GAP: f32 = 0.3;
/// In median gaps between the glyphs of the line.
const MIN_RELATIVE_WORD_GAP: f32 = 1.7;
/// How far from a symbol's position its glyph can extend, in strip pixels.
const HAN_RADIUS: u32 = LINE_HEIGHT * 5 / 8;
const LATIN_RADIUS: u32 = LINE_HEIGHT * 3 / 8;
/// The share of a segment's ink that its symbols must account for.
const MIN_CERTAIN_COVERAGE: f32 = 0.93;
const CERTAIN_HAN_CONFIDENCE: f32 = 0.9;
const CERTAIN_NUMBER_CONFIDENCE: f32 = 0.9;
const CERTAIN_LATIN_CONFIDENCE: f32 = 0.975;
const MIN_CERTAIN_LATIN_LENGTH: usize = 4;

#[derive(Debug, Clone)]
pub struct Segment {
    /// The columns of each glyph. Never empty.
    glyphs: Vec<Range<u32>>,
    /// PP-OCR's reading.
    pub symbols: Vec<Symbol>,
    /// Whether `symbols` can be used without asking Tesseract.
    pub is_certain: bool,
    pub follows_space: bool,
}

impl Segment {
    fn new(glyphs: &[Range<u32>], symbols: &[Symbol], follows_space: bool) -> Self {
        let mut segment = Self {
            glyphs: glyphs.to_vec(),
            symbols: symbols.to_vec(),
            is_certain: false,
            follows_space,
        };
        segment.is_certain =
            is_certain_reading(symbols) && segment.calculate_coverage() >= MIN_CERTAIN_COVERAGE;
        segment
    }

    pub fn columns(&self) -> Range<u32> {
        self.glyphs[0].start..self.glyphs[self.glyphs.len() - 1].end
    }

    pub fn glyph_count(&self) -> usize {
        self.glyphs.len()
    }

    /// Returns the share of the ink columns that lie near a symbol.
    pub fn calculate_coverage(&self) -> f32 {
        let is_covered = |x: u32| {
            self.symbols
                .iter()
                .any(|symbol| symbol.x.abs_diff(x) <= get_radius(symbol))
        };
        calculate_mean(
            self.glyphs
                .iter()
                .cloned()
                .flatten()
                .map(|x| f32::from(is_covered(x))),
        )
    }

    fn append(mut self, next: Self) -> Self {
        if next.follows_space {
            self.symbols.push(Symbol {
                character: ' ',
                probability: 1.0,
                x: next.columns().start,
            });
        }
        self.symbols.extend(next.symbols);
        self.glyphs.extend(next.glyphs);
        self
    }
}

/// `symbols` are PP-OCR's reading of `line`, in its coordinates.
pub fn split_line(line: &LineImage, symbols: &[Symbol]) -> Vec<Segment> {
    split_words(line, symbols)
        .into_iter()
        .flat_map(separate_certain_run)
        .coalesce(|left, right| {
            if left.is_certain == right.is_certain {
                Ok(left.append(right))
            } else {
                Err((left, right))
            }
        })
        .collect()
}

fn split_words(line: &LineImage, symbols: &[Symbol]) -> Vec<Segment> {
    let glyphs = line.find_glyph_columns();
    let gaps = glyphs
        .iter()
        .tuple_windows()
        .map(|(left, right)| (right.start - left.end) as f32);
    let min_gap = (MIN_RELATIVE_WORD_GAP * calculate_median(gaps))
        .clamp(MIN_WORD_GAP * line.body_height(), line.body_height());
    let words = join_ranges(glyphs.clone(), min_gap)
        .into_iter()
        .coalesce(|left, right| {
            let is_narrow = ((right.start - left.end) as f32) < line.body_height();
            if is_narrow && is_inside_token(&(left.end..right.start), symbols) {
                Ok(left.start..right.end)
            } else {
                Err((left, right))
            }
        })
        .collect_vec();
    let mut word_symbols = vec![Vec::new(); words.len()];
    for symbol in symbols {
        let distances = words
            .iter()
            .map(|word| symbol.x.abs_diff(symbol.x.clamp(word.start, word.end)));
        if let Some((index, distance)) = distances.enumerate().min_by_key(|&(_, distance)| distance)
            && distance <= LATIN_RADIUS / 2
        {
            word_symbols[index].push(*symbol);
        }
    }
    let create_word = |(columns, symbols): (&Range<u32>, Vec<Symbol>)| {
        let word_glyphs = glyphs.iter().filter(|glyph| columns.contains(&glyph.start));
        Segment::new(&word_glyphs.cloned().collect_vec(), &symbols, true)
    };
    words.iter().zip(word_symbols).map(create_word).collect()
}

/// Han characters, the digit 1 and separators have side bearings as wide as a space.
fn is_inside_token(gap: &Range<u32>, symbols: &[Symbol]) -> bool {
    let center = gap.start.midpoint(gap.end);
    let Some((left, right)) = symbols
        .iter()
        .tuple_windows()
        .find(|(left, right)| (left.x..right.x).contains(&center))
    else {
        return false;
    };
    let are_adjacent =
        left.x + get_radius(left) >= gap.start && right.x <= gap.end + get_radius(right);
    let pair = [left.character, right.character];
    let is_number = pair.iter().all(|&character| is_number_character(character))
        && pair
            .iter()
            .any(|character| !matches!(character, '0' | '2'..='9'));
    let is_chinese = pair.iter().all(|character| !character.is_ascii());
    are_adjacent && left.probability.min(right.probability) > 0.5 && (is_number || is_chinese)
}

/// Separates a number or Chinese text from Lao that adjoins it without a space, as in 25.000ກີບ.
fn separate_certain_run(word: Segment) -> Vec<Segment> {
    let Some(run) = find_certain_run(&word.symbols).filter(|_| !word.is_certain) else {
        return vec![word];
    };
    let (first, last) = (&word.symbols[run.start], &word.symbols[run.end - 1]);
    let half_pitch = (last.x - first.x) / (run.len() as u32 - 1) * 5 / 8;
    let count_glyphs_before = |x: u32| {
        word.glyphs
            .partition_point(|glyph| glyph.start.midpoint(glyph.end) < x)
    };
    let start = count_glyphs_before(first.x.saturating_sub(half_pitch));
    let end = count_glyphs_before(last.x + half_pitch);
    if start == end || end - start == word.glyphs.len() {
        return vec![word];
    }
    let mut segments = Vec::new();
    if start > 0 {
        segments.extend(separate_certain_run(Segment::new(
            &word.glyphs[..start],
            &word.symbols[..run.start],
            false,
        )));
    }
    segments.push(Segment::new(
        &word.glyphs[start..end],
        &word.symbols[run.clone()],
        false,
    ));
    if end < word.glyphs.len() {
        segments.extend(separate_certain_run(Segment::new(
            &word.glyphs[end..],
            &word.symbols[run.end..],
            false,
        )));
    }
    segments[0].follows_space = word.follows_space;
    segments
}

/// Returns the indices of the longest run of digits or Han characters that Lao cannot have caused.
fn find_certain_run(symbols: &[Symbol]) -> Option<Range<usize>> {
    let is_certain = |index: u32| {
        let Symbol {
            character,
            probability,
            ..
        } = symbols[index as usize];
        let is_separator = is_number_character(character) && !character.is_ascii_digit();
        is_separator || (is_han(character) || character.is_ascii_digit()) && probability >= 0.85
    };
    let runs = super::line_image::find_runs(0..symbols.len() as u32, is_certain);
    let candidates = runs
        .into_iter()
        .map(|run| run.start as usize..run.end as usize)
        .filter(|run| {
            let symbols = &symbols[run.clone()];
            count_symbols(symbols, is_han) >= 2 || count_symbols(symbols, char::is_numeric) >= 3
        });
    find_best(candidates, |run| run.len() as f32)
}

fn is_certain_reading(symbols: &[Symbol]) -> bool {
    let letters = symbols
        .iter()
        .filter(|symbol| symbol.character.is_alphanumeric());
    let (han, other): (Vec<Symbol>, Vec<Symbol>) =
        letters.partition(|symbol| is_han(symbol.character));
    let (digits, latin): (Vec<Symbol>, Vec<Symbol>) = other
        .iter()
        .partition(|symbol| symbol.character.is_numeric());
    let is_confident = |symbols: &[Symbol], minimum| {
        symbols.is_empty() || calculate_confidence(symbols) >= minimum
    };
    let is_long_enough =
        !han.is_empty() || digits.len() >= 2 || latin.len() >= MIN_CERTAIN_LATIN_LENGTH;
    is_long_enough
        && is_confident(&han, CERTAIN_HAN_CONFIDENCE)
        && is_confident(&digits, CERTAIN_NUMBER_CONFIDENCE)
        && is_confident(&latin, CERTAIN_LATIN_CONFIDENCE)
        && other.iter().all(|symbol| symbol.probability > 0.6)
}

fn is_number_character(character: char) -> bool {
    matches!(character, '0'..='9' | '.' | ',' | ':' | '，' | '：')
}

fn get_radius(symbol: &Symbol) -> u32 {
    match symbol.character {
        ' ' => 0,
        'A'..='Z' | 'm' | 'w' => HAN_RADIUS,
        character if character.is_ascii() => LATIN_RADIUS,
        _ => HAN_RADIUS,
    }
}
