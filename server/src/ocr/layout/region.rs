//! A block with its extent in page coordinates.

use std::ops::Range;

use crate::ocr::TextBlock;
use crate::ocr::geometry::TextBox;

#[derive(Debug, Clone)]
pub struct Region {
    pub block: TextBlock,
    pub x: Range<f32>,
    pub y: Range<f32>,
    pub line_height: f32,
}

impl Region {
    pub fn text(&self) -> &str {
        &self.block.text
    }

    pub fn width(&self) -> f32 {
        self.x.end - self.x.start
    }

    pub fn center_y(&self) -> f32 {
        self.y.start.midpoint(self.y.end)
    }

    pub fn has_similar_height(&self, other: &Self, max_ratio: f32) -> bool {
        (max_ratio.recip()..max_ratio).contains(&(self.line_height / other.line_height))
    }

    pub fn append(&mut self, separator: &str, next: &Self) {
        let longer = if next.width() > self.width() {
            next
        } else {
            &*self
        };
        let boxes = [self.block.text_box, next.block.text_box];
        self.block.text_box = TextBox::enclose(boxes, longer.block.text_box.angle);
        self.block.text.extend([separator, next.text()]);
        self.x = unite_ranges(&self.x, &next.x);
        self.y = unite_ranges(&self.y, &next.y);
    }
}

/// Returns the length that both ranges cover, or the negated gap between them.
pub fn measure_overlap(a: &Range<f32>, b: &Range<f32>) -> f32 {
    a.end.min(b.end) - a.start.max(b.start)
}

fn unite_ranges(a: &Range<f32>, b: &Range<f32>) -> Range<f32> {
    a.start.min(b.start)..a.end.max(b.end)
}
