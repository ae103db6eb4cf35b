//! Joins the parts of a row, and each price with its dish.

use super::price::{ends_with_price, is_price};
use super::region::{Region, measure_overlap};
use crate::statistics::find_best;
use crate::text::script::is_han;

// Distances are in line heights.
const MAX_WORD_GAP: f32 = 0.7;
/// Signs space out a short Chinese word, as in 出　口.
const MAX_HAN_SPACING: f32 = 2.5;
const MAX_WORD_OFFSET: f32 = 0.4;
const MAX_PRICE_OFFSET: f32 = 0.8;
/// The gap between the prices of one dish, such as for a small and a large portion.
const MAX_PRICE_GAP: f32 = 4.0;
const MAX_GAP_ABOVE_PRICE: f32 = 1.2;
const MAX_HEIGHT_RATIO: f32 = 1.8;

pub fn join_rows(lines: Vec<Region>) -> Vec<Region> {
    let (prices, mut rows): (Vec<_>, Vec<_>) = join_words(lines)
        .into_iter()
        .partition(|line| is_price(line.text()));
    let mut unpaired = Vec::new();
    // The prices are in order from left to right, so a dish takes its own before a farther one.
    for price in prices {
        match find_dish_beside(&price, &rows).or_else(|| find_dish_above(&price, &rows)) {
            Some(index) => rows[index].append(" ", &price),
            None => unpaired.push(price),
        }
    }
    rows.extend(unpaired);
    rows
}

fn join_words(mut lines: Vec<Region>) -> Vec<Region> {
    lines.sort_by(|a, b| a.x.start.total_cmp(&b.x.start));
    let mut joined: Vec<Region> = Vec::new();
    for line in lines {
        match joined.iter_mut().rfind(|left| continues_row(left, &line)) {
            Some(left) if is_han_boundary(left, &line) => left.append("", &line),
            Some(left) => left.append(" ", &line),
            None => joined.push(line),
        }
    }
    joined
}

fn continues_row(left: &Region, right: &Region) -> bool {
    let height = left.line_height.max(right.line_height);
    let is_spaced_han = is_han_boundary(left, right) && right.text().chars().count() == 1;
    let max_gap = if is_spaced_han {
        MAX_HAN_SPACING
    } else {
        MAX_WORD_GAP
    };
    let gap = (right.x.start - left.x.end) / height;
    let starts_next_column = gap > MAX_WORD_GAP / 2.0
        && ends_with_price(left.text())
        && !ends_with_price(&[left.text(), right.text()].join(" "));
    gap <= max_gap
        && (left.center_y() - right.center_y()).abs() <= MAX_WORD_OFFSET * height
        && left.has_similar_height(right, MAX_HEIGHT_RATIO)
        && !starts_next_column
}

fn is_han_boundary(left: &Region, right: &Region) -> bool {
    left.text().ends_with(is_han) && right.text().starts_with(is_han)
}

/// Looks only in the nearest column on the left, so a price never crosses another dish.
fn find_dish_beside(price: &Region, rows: &[Region]) -> Option<usize> {
    let measure_offset = |row: &Region| {
        (row.center_y() - price.center_y()).abs() / row.line_height.max(price.line_height)
    };
    let candidates = rows.iter().enumerate().filter(|(_, row)| {
        row.x.end < price.x.start + price.line_height && measure_offset(row) <= MAX_PRICE_OFFSET
    });
    let (_, nearest) = find_best(candidates.clone(), |(_, row)| row.x.end)?;
    let column = candidates.filter(|(_, row)| measure_overlap(&row.x, &nearest.x) > 0.0);
    let (index, dish) = find_best(column, |(_, row)| -measure_offset(row))?;
    let is_near = price.x.start - dish.x.end <= MAX_PRICE_GAP * price.line_height;
    (is_near || !ends_with_price(dish.text())).then_some(index)
}

fn find_dish_above(price: &Region, rows: &[Region]) -> Option<usize> {
    let candidates = rows.iter().enumerate().filter(|(_, row)| {
        row.center_y() < price.y.start && measure_overlap(&row.x, &price.x) > 0.0
    });
    let (index, dish) = find_best(candidates, |(_, row)| row.y.end)?;
    let is_near = price.y.start - dish.y.end <= MAX_GAP_ABOVE_PRICE * price.line_height;
    (is_near && !ends_with_price(dish.text())).then_some(index)
}
