//! Rotated rectangles in image coordinates, where y points down.

use std::f32::consts::{FRAC_1_SQRT_2, FRAC_PI_2};
use std::ops::Range;

pub use rten_imageproc::Vec2;

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct TextBox {
    pub center: Vec2,
    /// The reading direction, in radians clockwise from the x axis.
    pub angle: f32,
    /// The extent along the reading direction.
    pub width: f32,
    pub height: f32,
}

impl TextBox {
    /// Returns the smallest box with the reading direction `angle` that contains `boxes`.
    pub fn enclose(boxes: impl IntoIterator<Item = Self>, angle: f32) -> Self {
        let corners = boxes.into_iter().flat_map(|text_box| text_box.corners());
        let points: Vec<_> = corners.map(|point| rotate_vector(point, -angle)).collect();
        let x = find_extent(points.iter().map(|point| point.x));
        let y = find_extent(points.iter().map(|point| point.y));
        let center = Vec2::from_xy(x.start.midpoint(x.end), y.start.midpoint(y.end));
        Self {
            center: rotate_vector(center, angle),
            angle,
            width: x.end - x.start,
            height: y.end - y.start,
        }
    }

    pub fn aspect_ratio(&self) -> f32 {
        self.width / self.height
    }

    /// Clockwise from the text's top left.
    pub fn corners(&self) -> [Vec2; 4] {
        [(-0.5, -0.5), (0.5, -0.5), (0.5, 0.5), (-0.5, 0.5)].map(|(x, y)| {
            let offset = Vec2::from_xy(x * self.width, y * self.height);
            self.center + rotate_vector(offset, self.angle)
        })
    }

    pub fn contains(&self, point: Vec2) -> bool {
        let offset = rotate_vector(point - self.center, -self.angle);
        offset.x.abs() <= self.width / 2.0 && offset.y.abs() <= self.height / 2.0
    }

    /// Whether the reading direction is within 45° of `angle`.
    pub fn is_aligned_with(&self, angle: f32) -> bool {
        (self.angle - angle).cos() > FRAC_1_SQRT_2
    }

    /// Returns the same rectangle, read along the side whose direction is closest to `angle`.
    pub fn orient_towards(&self, angle: f32) -> Self {
        let quarter_turns = ((angle - self.angle) / FRAC_PI_2).round();
        let mut oriented = *self;
        oriented.angle += quarter_turns * FRAC_PI_2;
        if quarter_turns as i32 % 2 != 0 {
            (oriented.width, oriented.height) = (self.height, self.width);
        }
        oriented
    }

    pub fn scale(&self, factor: f32) -> Self {
        Self {
            center: self.center * factor,
            angle: self.angle,
            width: self.width * factor,
            height: self.height * factor,
        }
    }
}

pub fn rotate_vector(vector: Vec2, angle: f32) -> Vec2 {
    let (sin, cos) = angle.sin_cos();
    Vec2::from_xy(
        vector.x * cos - vector.y * sin,
        vector.x * sin + vector.y * cos,
    )
}

/// Returns the range from the smallest to the largest of `values`.
pub fn find_extent(values: impl IntoIterator<Item = f32>) -> Range<f32> {
    values
        .into_iter()
        .fold(f32::MAX..f32::MIN, |extent, value| {
            extent.start.min(value)..extent.end.max(value)
        })
}

#[cfg(test)]
pub fn create_level_box(left: f32, top: f32, width: f32, height: f32) -> TextBox {
    let center = Vec2::from_xy(left + width / 2.0, top + height / 2.0);
    TextBox {
        center,
        angle: 0.0,
        width,
        height,
    }
}

#[cfg(test)]
mod tests {
    use std::f32::consts::PI;

    use super::*;

    fn round_corners(text_box: TextBox) -> [(f32, f32); 4] {
        text_box
            .corners()
            .map(|point| (point.x.round(), point.y.round()))
    }

    #[test]
    fn lists_corners_clockwise_from_the_top_left() {
        let corners = round_corners(create_level_box(10.0, 20.0, 100.0, 30.0));
        assert_eq!(
            corners,
            [(10.0, 20.0), (110.0, 20.0), (110.0, 50.0), (10.0, 50.0)]
        );
    }

    #[test]
    fn starts_upside_down_text_at_the_bottom_right() {
        let text_box = create_level_box(10.0, 20.0, 100.0, 30.0).orient_towards(PI);
        assert_eq!(round_corners(text_box)[0], (110.0, 50.0));
    }

    #[test]
    fn swaps_the_sides_on_a_quarter_turn() {
        let text_box = create_level_box(0.0, 0.0, 100.0, 30.0).orient_towards(-1.4);
        assert_eq!((text_box.width, text_box.height), (30.0, 100.0));
    }

    #[test]
    fn encloses_several_boxes() {
        let boxes = [
            create_level_box(0.0, 0.0, 40.0, 10.0),
            create_level_box(60.0, 20.0, 40.0, 10.0),
        ];
        assert_eq!(
            TextBox::enclose(boxes, 0.0),
            create_level_box(0.0, 0.0, 100.0, 30.0)
        );
    }
}
