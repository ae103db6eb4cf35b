//! Page coordinates, in which rows are level although the photo is tilted or in perspective.

use super::region::Region;
use crate::ocr::TextBlock;
use crate::ocr::geometry::{TextBox, Vec2, rotate_vector};
use crate::statistics::calculate_median;

/// A line whose angle differs by this much from the fit, in radians, has half the weight.
const OUTLIER_ANGLE: f32 = 0.02;
const FIT_ITERATION_COUNT: usize = 4;
/// Keeps the fit stable when all lines are in one row. In squared line heights.
const MIN_VARIANCE: f32 = 0.5;
const MIN_PERSPECTIVE_SCALE: f32 = 0.3;

/// The rows meet in a vanishing point, so their slope grows linearly down the page.
pub struct PageFrame {
    origin: Vec2,
    /// The direction of the row through `origin`.
    angle: f32,
    /// The change of slope for each pixel below `origin`.
    convergence: f32,
}

impl PageFrame {
    /// Fits the angles of `lines`, which are near `page_angle`, by reweighted least squares.
    pub fn fit(lines: &[TextBlock], page_angle: f32) -> Self {
        let deviations = lines.iter().map(|line| line.text_box.angle - page_angle);
        let mut frame = Self {
            origin: Vec2::from_xy(0.0, 0.0),
            angle: page_angle + calculate_median(deviations),
            convergence: 0.0,
        };
        if !lines.is_empty() {
            for _ in 0..FIT_ITERATION_COUNT {
                frame = frame.refine(lines);
            }
        }
        frame
    }

    pub fn locate_blocks(&self, blocks: Vec<TextBlock>) -> Vec<Region> {
        let locate = |block: TextBlock| {
            let TextBox {
                center,
                width,
                height,
                ..
            } = block.text_box.orient_towards(self.angle);
            let Vec2 { x, y } = self.project(center);
            Region {
                x: x - width / 2.0..x + width / 2.0,
                y: y - height / 2.0..y + height / 2.0,
                line_height: height,
                block,
            }
        };
        blocks.into_iter().map(locate).collect()
    }

    fn project(&self, point: Vec2) -> Vec2 {
        let Vec2 { x, y } = rotate_vector(point - self.origin, -self.angle);
        Vec2::from_xy(
            x,
            y / (1.0 + self.convergence * x).max(MIN_PERSPECTIVE_SCALE),
        )
    }

    fn refine(&self, lines: &[TextBlock]) -> Self {
        let weights: Vec<_> = lines
            .iter()
            .map(|line| self.calculate_weight(&line.text_box))
            .collect();
        let average = |get_value: &dyn Fn(&TextBox) -> f32| {
            let terms = lines
                .iter()
                .zip(&weights)
                .map(|(line, weight)| weight * get_value(&line.text_box));
            terms.sum::<f32>() / weights.iter().sum::<f32>()
        };
        let origin = Vec2::from_xy(
            average(&|line| line.center.x),
            average(&|line| line.center.y),
        );
        let centered = Self {
            origin,
            angle: average(&|line| line.angle),
            convergence: self.convergence,
        };
        let get_y = |line: &TextBox| centered.project(line.center).y;
        let covariance = average(&|line| get_y(line) * (line.angle - centered.angle));
        let variance = average(&|line| get_y(line).powi(2) + MIN_VARIANCE * line.height.powi(2));
        Self {
            convergence: covariance / variance,
            ..centered
        }
    }

    /// The angle of a long line is more precise than that of a short one.
    fn calculate_weight(&self, line: &TextBox) -> f32 {
        let residual = line.angle - self.angle - self.convergence * self.project(line.center).y;
        line.aspect_ratio().powi(2) / (1.0 + (residual / OUTLIER_ANGLE).powi(2))
    }
}
