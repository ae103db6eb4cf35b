//! A part of a line that one recogniser reads.

use std::ops::Range;

use super::rectification::LINE_HEIGHT;
use super::symbol::{Symbol, calculate_confidence};
use crate::statistics::calculate_mean;
use crate::text::script::is_han;

/// How far from a symbol's position its glyph can extend, in strip pixels.
const WIDE_RADIUS: u32 = LINE_HEIGHT * 5 / 8;
const NARROW_RADIUS: u32 = LINE_HEIGHT * 3 / 8;
/// The share of a segment's ink that its symbols must account for.
const CERTAIN_COVERAGE: f32 = 0.93;
const CERTAIN_HAN_CONFIDENCE: f32 = 0.85;
const CERTAIN_NUMBER_CONFIDENCE: f32 = 0.9;
const CERTAIN_LATIN_CONFIDENCE: f32 = 0.975;
const MIN_CERTAIN_PROBABILITY: f32 = 0.6;
const MIN_CERTAIN_DIGIT_COUNT: usize = 2;
const MIN_CERTAIN_LATIN_COUNT: usize = 4;
const PLAUSIBLE_CONFIDENCE: f32 = 0.88;

#[derive(Debug, Clone)]
pub struct Segment {
    /// The columns of each glyph. Never empty.
    pub glyphs: Vec<Range<u32>>,
    /// PP-OCR's reading.
    pub symbols: Vec<Symbol>,
    pub follows_space: bool,
}

impl Segment {
    pub fn columns(&self) -> Range<u32> {
        self.glyphs[0].start..self.glyphs[self.glyphs.len() - 1].end
    }

    /// Returns the share of the ink columns that lie near a symbol.
    pub fn calculate_coverage(&self) -> f32 {
        let is_covered = |x: u32| {
            self.symbols
                .iter()
                .any(|symbol| symbol.x.abs_diff(x) < get_radius(symbol))
        };
        calculate_mean(
            self.glyphs
                .iter()
                .cloned()
                .flatten()
                .map(|x| f32::from(is_covered(x))),
        )
    }

    /// Whether `symbols` can be used without asking Tesseract.
    pub fn is_certain(&self) -> bool {
        is_certain_reading(&self.symbols) && self.calculate_coverage() >= CERTAIN_COVERAGE
    }

    /// Whether `symbols` are more likely right than a misreading of Lao.
    pub fn is_plausible(&self) -> bool {
        self.is_certain()
            || calculate_confidence(&self.symbols) >= PLAUSIBLE_CONFIDENCE
                && self.calculate_coverage() >= CERTAIN_COVERAGE
    }

    /// Returns `None` if `columns` hold no ink.
    pub fn slice(&self, columns: Range<u32>) -> Option<Self> {
        let clipped = self
            .glyphs
            .iter()
            .map(|glyph| glyph.start.max(columns.start)..glyph.end.min(columns.end));
        let slice = Self {
            glyphs: clipped.filter(|glyph| !glyph.is_empty()).collect(),
            symbols: self
                .symbols
                .iter()
                .copied()
                .filter(|symbol| columns.contains(&symbol.x))
                .collect(),
            follows_space: self.follows_space && columns.start <= self.columns().start,
        };
        (!slice.glyphs.is_empty()).then_some(slice)
    }

    pub fn append(mut self, next: Self) -> Self {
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

pub fn get_radius(symbol: &Symbol) -> u32 {
    match symbol.character {
        ' ' => 0,
        'A'..='Z' | 'm' | 'w' => WIDE_RADIUS,
        character if character.is_ascii() => NARROW_RADIUS,
        _ => WIDE_RADIUS,
    }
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
    let is_long_enough = !han.is_empty()
        || digits.len() >= MIN_CERTAIN_DIGIT_COUNT
        || latin.len() >= MIN_CERTAIN_LATIN_COUNT;
    is_long_enough
        && is_confident(&han, CERTAIN_HAN_CONFIDENCE)
        && is_confident(&digits, CERTAIN_NUMBER_CONFIDENCE)
        && is_confident(&latin, CERTAIN_LATIN_CONFIDENCE)
        && other
            .iter()
            .all(|symbol| symbol.probability >= MIN_CERTAIN_PROBABILITY)
}
