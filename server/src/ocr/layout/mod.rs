//! Groups lines into blocks, and puts the blocks in reading order.

mod frame;
mod order;
mod paragraphs;
mod price;
mod region;
mod rows;
#[cfg(test)]
mod tests;

use std::f32::consts::FRAC_PI_2;

use super::TextBlock;
use super::orientation::Page;
use frame::PageFrame;
pub use price::split_price;

pub fn arrange_blocks(page: Page) -> Vec<TextBlock> {
    let is_horizontal = |line: &TextBlock| line.text_box.is_aligned_with(page.angle);
    let (horizontal, vertical): (Vec<_>, Vec<_>) = page.lines.into_iter().partition(is_horizontal);
    let sum_widths =
        |lines: &[TextBlock]| lines.iter().map(|line| line.text_box.width).sum::<f32>();
    // Vertical Chinese has the layout of a horizontal page that is turned clockwise.
    let horizontal_frame = PageFrame::fit(&horizontal, page.angle);
    let vertical_frame = PageFrame::fit(&vertical, page.angle + FRAC_PI_2);
    let main_frame = if sum_widths(&vertical) > sum_widths(&horizontal) {
        &vertical_frame
    } else {
        &horizontal_frame
    };

    let mut blocks = group_lines(horizontal, &horizontal_frame);
    blocks.extend(group_lines(vertical, &vertical_frame));
    let ordered = order::sort_in_reading_order(main_frame.locate_blocks(blocks));
    ordered.into_iter().map(|region| region.block).collect()
}

fn group_lines(lines: Vec<TextBlock>, frame: &PageFrame) -> Vec<TextBlock> {
    let rows = rows::join_rows(frame.locate_blocks(lines));
    let paragraphs = paragraphs::join_paragraphs(rows);
    paragraphs.into_iter().map(|region| region.block).collect()
}
