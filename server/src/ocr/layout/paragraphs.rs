//! Joins the wrapped lines of a paragraph, and keeps the lines of a list or sign apart.

use std::ops::Range;

use super::price::ends_with_price;
use super::region::{Region, measure_overlap};
use crate::ocr::cleanup::is_chinese_character;
use crate::ocr::geometry::find_extent;
use crate::ocr::script_runs::find_main_script;
use crate::statistics::{calculate_mean, calculate_median};
use crate::text::script::{is_han, is_lao};

// Distances are in line heights.
const MAX_LINE_GAP: f32 = 1.2;
const MAX_INDENT: f32 = 3.0;
const ALIGNMENT_TOLERANCE: f32 = 1.0;
/// How far before the right margin a wrapped line can end, because the next word did not fit.
const MAX_WORD_WIDTH: f32 = 4.0;
const MIN_COLUMN_WIDTH: f32 = 9.0;
/// A narrower column is running text only if most of its lines reach the margin.
const WIDE_COLUMN_WIDTH: f32 = 18.0;

const MIN_FULL_LINE_SHARE: f32 = 0.75;
/// The most of a narrow column's width that a word can take.
const MAX_WORD_SHARE: f32 = 0.15;
const MAX_HEIGHT_RATIO: f32 = 1.5;
const SENTENCE_ENDS: [char; 10] = ['.', '!', '?', ':', ';', '。', '！', '？', '：', '；'];

pub fn join_paragraphs(rows: Vec<Region>) -> Vec<Region> {
    group_stacks(rows)
        .iter()
        .flat_map(|stack| join_wrapped_lines(stack))
        .collect()
}

/// Groups lines of one script and size that follow each other closely.
fn group_stacks(mut rows: Vec<Region>) -> Vec<Vec<Region>> {
    rows.sort_by(|a, b| a.center_y().total_cmp(&b.center_y()));
    let mut stacks: Vec<Vec<Region>> = Vec::new();
    for row in rows {
        let is_above = |stack: &Vec<Region>| {
            stack
                .last()
                .is_some_and(|last| measure_overlap(&last.x, &row.x) > 0.0)
        };
        let index = stacks.iter().rposition(is_above).filter(|&index| {
            stacks[index]
                .last()
                .is_some_and(|last| is_next_line(last, &row))
        });
        // The stack that grew last moves to the end, so the search finds the nearest line above.
        let mut stack = index.map(|index| stacks.remove(index)).unwrap_or_default();
        stack.push(row);
        stacks.push(stack);
    }
    stacks
}

fn is_next_line(above: &Region, below: &Region) -> bool {
    below.y.start - above.y.end <= MAX_LINE_GAP * above.line_height
        && above.has_similar_height(below, MAX_HEIGHT_RATIO)
        && find_main_script(above.text()) == find_main_script(below.text())
}

/// The margins of a stack of lines.
struct Column {
    x: Range<f32>,
    line_height: f32,
}

impl Column {
    fn measure(stack: &[Region]) -> Self {
        Self {
            x: find_extent(stack.iter().flat_map(|line| [line.x.start, line.x.end])),
            line_height: calculate_median(stack.iter().map(|line| line.line_height)),
        }
    }

    fn width(&self) -> f32 {
        self.x.end - self.x.start
    }

    fn is_filled_by(&self, line: &Region) -> bool {
        let word_width = (MAX_WORD_WIDTH * self.line_height).min(MAX_WORD_SHARE * self.width());
        self.x.end - line.x.end <= word_width
            && line.x.start - self.x.start <= MAX_INDENT * self.line_height
    }

    fn holds_running_text(&self, stack: &[Region]) -> bool {
        let wrapped_lines = &stack[..stack.len() - 1];
        let full_share = calculate_mean(
            wrapped_lines
                .iter()
                .map(|line| f32::from(self.is_filled_by(line))),
        );
        let is_mostly_full = wrapped_lines.len() >= 2 && full_share >= MIN_FULL_LINE_SHARE;
        let min_width = if is_mostly_full {
            MIN_COLUMN_WIDTH
        } else {
            WIDE_COLUMN_WIDTH
        };
        self.width() >= min_width * self.line_height
    }
}

fn join_wrapped_lines(stack: &[Region]) -> Vec<Region> {
    let price_count = stack
        .iter()
        .filter(|line| ends_with_price(line.text()))
        .count();
    let is_menu = 2 * price_count >= stack.len();
    if is_menu {
        return stack.to_vec();
    }
    let column = Column::measure(stack);
    let is_running_text = column.holds_running_text(stack);
    let is_wrapped = |above: &Region, below: &Region| {
        let reaches_margin = is_running_text && column.is_filled_by(above);
        !starts_paragraph(above, below)
            && (reaches_margin || continues_sentence(above.text(), below.text()))
    };
    stack.chunk_by(is_wrapped).map(join_lines).collect()
}

fn starts_paragraph(above: &Region, below: &Region) -> bool {
    let tolerance = ALIGNMENT_TOLERANCE * above.line_height;
    // A centred line is shorter at both ends, and the lines of a list item hang under its number.
    let is_indented = below.x.start > above.x.start + tolerance
        && below.x.end > above.x.end - tolerance
        && !starts_list_item(above.text());
    above.text().ends_with(SENTENCE_ENDS) || starts_list_item(below.text()) || is_indented
}

fn starts_list_item(text: &str) -> bool {
    let after_number = text
        .trim_start_matches(['(', '（'])
        .trim_start_matches(char::is_numeric);
    let after_marker = after_number.strip_prefix(['.', ')', '）', '、', '-', '•', '·', '*']);
    after_marker.is_some_and(|rest| !rest.starts_with(char::is_numeric))
}

fn continues_sentence(above: &str, below: &str) -> bool {
    // Widely spaced vertical Chinese is detected one character at a time.
    let is_one_han = |text: &str| text.parse().is_ok_and(is_han);
    is_one_han(above) && is_one_han(below)
        || above.ends_with([',', '，', '、'])
        || below.starts_with(|character: char| character.is_ascii_lowercase())
}

fn join_lines(lines: &[Region]) -> Region {
    let is_unspaced = |character| is_lao(character) || is_chinese_character(character);
    let mut paragraph = lines[0].clone();
    for line in &lines[1..] {
        let is_continuous =
            paragraph.text().ends_with(is_unspaced) && line.text().starts_with(is_unspaced);
        paragraph.append(if is_continuous { "" } else { " " }, line);
    }
    paragraph
}
