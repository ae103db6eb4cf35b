//! Splits a line into the segments that PP-OCR read and those that may be Lao.
//!
//! PP-OCR has no Lao letters. It skips them, or reads them as Latin letters and digits.

use std::ops::Range;

use itertools::Itertools;

use super::cleanup::is_chinese_character;
use super::numbers::is_number_character;
use super::ranges::find_runs;
use super::segment::{Segment, get_radius};
use super::symbol::{Symbol, calculate_confidence, count_symbols};
use crate::statistics::{calculate_median, find_best};
use crate::text::script::is_han;

/// In body heights. Within this range, the line's letter spacing decides what is a space.
const WORD_GAP: Range<f32> = 0.3..0.6;
const MIN_PHRASE_GAP: f32 = 0.5;
/// In median gaps between the glyphs of the line.
const RELATIVE_WORD_GAP: f32 = 1.7;
/// In strip pixels. A symbol that is farther from all ink was read from erased clutter, unless it is
/// Chinese: 一 and 。 are as thin as a leader.
const MAX_SYMBOL_DISTANCE: u32 = 12;
const MIN_RUN_CONFIDENCE: f32 = 0.8;
/// Lao is misread as digits more often, and with more confidence, than as Han characters.
const MIN_DIGIT_PROBABILITY: f32 = 0.7;
pub const MIN_HAN_PROBABILITY: f32 = 0.5;
const CERTAIN_PROBABILITY: f32 = 0.95;

// Factors for the gap that separates words.
const GAP_FACTOR_AT_SPACE: f32 = 0.7;
const GAP_FACTOR_IN_CERTAIN_WORD: f32 = 1.3;
/// Han characters, the digit 1 and separators have side bearings as wide as a space.
const GAP_FACTOR_IN_NUMBER_OR_CHINESE: f32 = 3.0;

/// Turns the words of a line into the segments for each recogniser.
pub fn create_segments(words: Vec<Segment>) -> Vec<Segment> {
    // Tesseract reads better with context, so consecutive uncertain words stay together.
    let join_uncertain = |left: Segment, right: Segment| {
        if left.is_plausible() || right.is_plausible() {
            Err((left, right))
        } else {
            Ok(left.append(right))
        }
    };
    words
        .into_iter()
        .flat_map(separate_certain_run)
        .coalesce(join_uncertain)
        .collect()
}

/// Splits only at clear spaces, which separate phrases in Lao.
pub fn split_phrases(glyphs: &[Range<u32>], body_height: f32) -> Vec<Segment> {
    group_glyphs(glyphs, |gap| {
        gap.len() as f32 / body_height < MIN_PHRASE_GAP
    })
}

fn group_glyphs(glyphs: &[Range<u32>], should_join: impl Fn(Range<u32>) -> bool) -> Vec<Segment> {
    let groups = glyphs.chunk_by(|left, right| should_join(left.end..right.start));
    groups
        .map(|glyphs| Segment {
            glyphs: glyphs.to_vec(),
            symbols: Vec::new(),
            follows_space: true,
        })
        .collect()
}

/// `glyphs` are the columns of a line's ink, and `symbols` is PP-OCR's reading of it.
pub fn split_words(glyphs: &[Range<u32>], body_height: f32, symbols: &[Symbol]) -> Vec<Segment> {
    let gaps = glyphs
        .iter()
        .tuple_windows()
        .map(|(left, right)| (right.start - left.end) as f32 / body_height);
    let min_gap = (RELATIVE_WORD_GAP * calculate_median(gaps)).clamp(WORD_GAP.start, WORD_GAP.end);
    let is_inside_word =
        |gap: Range<u32>| gap.len() as f32 / body_height < min_gap * get_gap_factor(&gap, symbols);
    let mut words = group_glyphs(glyphs, is_inside_word);
    for symbol in symbols {
        let measure_distance = |word: &&mut Segment| {
            symbol
                .x
                .abs_diff(symbol.x.clamp(word.columns().start, word.columns().end))
        };
        let nearest = words.iter_mut().min_by_key(measure_distance);
        if let Some(word) = nearest.filter(|word| {
            is_chinese_character(symbol.character) || measure_distance(word) <= MAX_SYMBOL_DISTANCE
        }) {
            word.symbols.push(*symbol);
        }
    }
    words
}

/// Returns how much wider than usual `gap` must be to separate words, given the symbols around it.
fn get_gap_factor(gap: &Range<u32>, symbols: &[Symbol]) -> f32 {
    let center = gap.start.midpoint(gap.end);
    let Some((left, right)) = symbols
        .iter()
        .tuple_windows()
        .find(|(left, right)| (left.x..right.x).contains(&center))
    else {
        return 1.0;
    };
    let pair = [left.character, right.character];
    let are_adjacent =
        left.x + get_radius(left) >= gap.start && right.x <= gap.end + get_radius(right);
    let is_number = pair.iter().all(|&character| is_number_character(character))
        && pair
            .iter()
            .any(|character| !matches!(character, '0' | '2'..='9'));
    let is_chinese = pair.iter().all(|character| !character.is_ascii());
    if pair.contains(&' ') {
        GAP_FACTOR_AT_SPACE
    } else if are_adjacent && (is_number || is_chinese) {
        GAP_FACTOR_IN_NUMBER_OR_CHINESE
    } else if are_adjacent && left.probability.min(right.probability) > CERTAIN_PROBABILITY {
        GAP_FACTOR_IN_CERTAIN_WORD
    } else {
        1.0
    }
}

/// Separates a number or Chinese text from Lao that adjoins it without a space, as in 25.000ກີບ.
fn separate_certain_run(word: Segment) -> Vec<Segment> {
    let Some(run) = find_certain_run(&word.symbols).filter(|_| !word.is_certain()) else {
        return vec![word];
    };
    let (first_x, last_x) = (run[0].x, run[run.len() - 1].x);
    let pitch = get_radius(&run[0]).max((last_x - first_x) / (run.len() as u32 - 1));
    let start = find_cut(
        &word,
        first_x.saturating_sub(pitch)..first_x.saturating_sub(pitch / 8),
    );
    let end = find_cut(&word, last_x + pitch / 8..last_x + pitch);
    let split_part = |columns| {
        word.slice(columns)
            .map(separate_certain_run)
            .unwrap_or_default()
    };
    [
        split_part(0..start),
        Vec::from_iter(word.slice(start..end)),
        split_part(end..u32::MAX),
    ]
    .concat()
}

/// Returns the middle of the widest gap within `columns`, or of `columns` if the glyphs touch.
fn find_cut(word: &Segment, columns: Range<u32>) -> u32 {
    let gaps = find_runs(columns.clone(), |x| {
        !word.glyphs.iter().any(|glyph| glyph.contains(&x))
    });
    let gap = gaps.into_iter().max_by_key(Range::len).unwrap_or(columns);
    gap.start.midpoint(gap.end)
}

/// Returns the longest run of digits or Han characters that Lao cannot have caused.
fn find_certain_run(symbols: &[Symbol]) -> Option<Vec<Symbol>> {
    let is_member = |symbol: &Symbol| match symbol.character {
        '0'..='9' => symbol.probability >= MIN_DIGIT_PROBABILITY,
        character => {
            is_number_character(character)
                || is_han(character) && symbol.probability >= MIN_HAN_PROBABILITY
        }
    };
    let is_certain = |run: &&[Symbol]| {
        let is_long_enough =
            count_symbols(run, is_han) >= 2 || count_symbols(run, char::is_numeric) >= 3;
        is_long_enough && calculate_confidence(run) >= MIN_RUN_CONFIDENCE
    };
    let visible = symbols
        .iter()
        .copied()
        .filter(|symbol| symbol.character != ' ')
        .collect_vec();
    let runs = visible.chunk_by(|left, right| is_member(left) && is_member(right));
    find_best(runs.filter(is_certain), |run| run.len() as f32).map(<[Symbol]>::to_vec)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::symbol::join_symbols;

    const PITCH: u32 = 20;

    /// Each character of `reading` is one glyph. PP-OCR skipped `?`, and doubts small letters.
    fn split_reading(reading: &str) -> Vec<(String, usize, bool)> {
        let cells = reading
            .chars()
            .zip((PITCH..).step_by(PITCH as usize))
            .filter(|&(character, _)| character != ' ');
        let glyphs = cells.clone().map(|(_, x)| x - 8..x + 8).collect_vec();
        let create_symbol = |(character, x): (char, u32)| Symbol {
            character,
            probability: if character.is_lowercase() { 0.7 } else { 1.0 },
            x,
        };
        let symbols = cells
            .filter(|&(character, _)| character != '?')
            .map(create_symbol)
            .collect_vec();
        let describe = |segment: &Segment| {
            (
                join_symbols(&segment.symbols),
                segment.glyphs.len(),
                segment.is_certain(),
            )
        };
        create_segments(split_words(&glyphs, 24.0, &symbols))
            .iter()
            .map(describe)
            .collect()
    }

    #[test]
    fn trusts_a_confident_reading_that_covers_the_ink() {
        assert_eq!(split_reading("安全出口"), [("安全出口".into(), 4, true)]);
    }

    #[test]
    fn keeps_consecutive_doubtful_words_together() {
        assert_eq!(
            split_reading("an uy 25"),
            [("an uy".into(), 4, false), ("25".into(), 2, true)]
        );
    }

    #[test]
    fn separates_a_price_from_an_adjoining_currency() {
        assert_eq!(
            split_reading("25.000??"),
            [("25.000".into(), 6, true), (String::new(), 2, false)]
        );
    }

    #[test]
    fn distrusts_a_single_digit_inside_a_word() {
        assert_eq!(split_reading("??9?"), [("9".into(), 4, false)]);
    }
}
