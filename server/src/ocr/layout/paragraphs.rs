//! Joins the wrapped lines of a paragraph, and keeps the lines of a list or sign apart.

use super::price::ends_with_price;
use super::region::{Region, measure_overlap};
use crate::ocr::cleanup::is_chinese_character;
use crate::ocr::geometry::find_extent;
use crate::ocr::script_runs::find_main_script;
use crate::ocr::statistics::calculate_median;
use crate::text::script::is_lao;

// Distances are in line heights.
const MAX_LINE_GAP: f32 = 1.2;
const MAX_INDENT: f32 = 3.0;
const ALIGNMENT_TOLERANCE: f32 = 1.0;
/// How far before the right margin a wrapped line can end, because the next word did not fit.
const MAX_WORD_WIDTH: f32 = 4.0;
const MAX_WORD_SHARE: f32 = 0.15;
const MIN_COLUMN_WIDTH: f32 = 9.0;
/// A narrower column is running text only if most of its lines reach the margin.
const WIDE_COLUMN_WIDTH: f32 = 18.0;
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

fn join_wrapped_lines(stack: &[Region]) -> Vec<Region> {
    let column = find_extent(stack.iter().flat_map(|line| [line.x.start, line.x.end]));
    let width = column.end - column.start;
    let line_height = calculate_median(stack.iter().map(|line| line.line_height));
    let tolerance = (MAX_WORD_WIDTH * line_height).min(MAX_WORD_SHARE * width);
    let is_full = |line: &Region| {
        column.end - line.x.end <= tolerance
            && line.x.start - column.start <= MAX_INDENT * line_height
    };

    let full_count = stack[..stack.len() - 1]
        .iter()
        .filter(|line| is_full(line))
        .count();
    let is_mostly_full = full_count >= 2 && 4 * full_count >= 3 * (stack.len() - 1);
    let is_menu = 2 * stack
        .iter()
        .filter(|line| ends_with_price(line.text()))
        .count()
        >= stack.len();
    let min_width = if is_mostly_full {
        MIN_COLUMN_WIDTH
    } else {
        WIDE_COLUMN_WIDTH
    };
    let is_running_text = width >= min_width * line_height;

    let is_wrapped = |above: &Region, below: &Region| {
        !is_menu
            && !starts_paragraph(above, below)
            && (is_running_text && is_full(above) || continues_sentence(above.text(), below.text()))
    };
    stack.chunk_by(is_wrapped).map(join_lines).collect()
}

fn starts_paragraph(above: &Region, below: &Region) -> bool {
    let is_indented = below.x.start - above.x.start > ALIGNMENT_TOLERANCE * above.line_height
        && below.x.end > above.x.end - ALIGNMENT_TOLERANCE * above.line_height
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
    above.ends_with([',', '，', '、'])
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
