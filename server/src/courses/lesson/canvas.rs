//! Draws one video frame. Coordinates are layout units from the top left.

use anyhow::{Context, Result};
use image::codecs::png::{CompressionType, FilterType, PngEncoder};
use image::{ExtendedColorType, ImageEncoder};
use resvg::tiny_skia::{Pixmap, Transform};
use resvg::usvg::Tree;

use super::artwork::{Artwork, CHINESE_FAMILIES};

pub const FRAME: Area = Area::new(0.0, 0.0, 1280.0, 720.0);
/// Gives 960 by 540 pixels, which is sharp on a phone and half the encoding time of 720p.
const PIXELS_PER_UNIT: f32 = 0.75;
const CARD_RADIUS: f32 = 44.0;
const CARD_BORDER_WIDTH: f32 = 4.0;
const CARD_SHADOW_OFFSET: f32 = 8.0;
const ILLUSTRATION_VIEW_BOX: &str = "0 0 32 32";

/// The day colours of the app's jade theme.
pub mod color {
    pub const BACKGROUND: &str = "#FBF8E8";
    pub const SURFACE: &str = "#FFFFFF";
    pub const BORDER: &str = "#E2DEC6";
    pub const TEXT: &str = "#1B1D14";
    pub const TEXT_MUTED: &str = "#55625D";
    pub const PRIMARY: &str = "#006B5F";
    pub const PRIMARY_SHADOW: &str = "#00473F";
    pub const PRIMARY_SOFT: &str = "#D5F4EE";
    pub const ON_PRIMARY: &str = "#FFFFFF";
    pub const ACCENT: &str = "#FFD84D";
    pub const ACCENT_SHADOW: &str = "#D2A514";
    pub const ACCENT_SOFT: &str = "#FFF1BD";
    pub const ON_ACCENT: &str = "#3D3000";
}

#[derive(Clone, Copy)]
pub struct Area {
    pub x: f32,
    pub y: f32,
    pub width: f32,
    pub height: f32,
}

impl Area {
    pub const fn new(x: f32, y: f32, width: f32, height: f32) -> Self {
        Self {
            x,
            y,
            width,
            height,
        }
    }

    pub const fn inset(self, horizontal: f32, vertical: f32) -> Self {
        Self::new(
            self.x + horizontal,
            self.y + vertical,
            self.width - 2.0 * horizontal,
            self.height - 2.0 * vertical,
        )
    }

    /// Returns the full-width strip that starts `offset` below the top.
    pub const fn row(self, offset: f32, height: f32) -> Self {
        Self::new(self.x, self.y + offset, self.width, height)
    }

    /// Returns the full-height strip that starts `offset` after the left edge.
    pub const fn column(self, offset: f32, width: f32) -> Self {
        Self::new(self.x + offset, self.y, width, self.height)
    }

    fn format_attributes(self) -> String {
        let Self {
            x,
            y,
            width,
            height,
        } = self;
        format!(r#"x="{x}" y="{y}" width="{width}" height="{height}""#)
    }
}

#[derive(Clone, Copy)]
pub enum Font {
    Lao,
    Chinese,
    Romanization,
    English,
}

#[derive(Clone, Copy)]
pub struct TextStyle {
    font: Font,
    size: f32,
    color: &'static str,
    is_centered: bool,
}

impl TextStyle {
    pub const fn new(font: Font, size: f32, color: &'static str) -> Self {
        Self {
            font,
            size,
            color,
            is_centered: false,
        }
    }

    pub const fn centered(self) -> Self {
        Self {
            is_centered: true,
            ..self
        }
    }

    fn format_attributes(self) -> String {
        let family = match self.font {
            Font::Lao => "Noto Sans Lao Looped",
            Font::Chinese => &CHINESE_FAMILIES.join(","),
            Font::Romanization => "Noto Sans",
            Font::English => "Lexend",
        };
        format!(
            r#"font-family="{family}" font-size="{}" fill="{}""#,
            self.size, self.color
        )
    }

    /// Returns the distance from the visual centre of a line down to its baseline.
    fn get_baseline_offset(self) -> f32 {
        let em_fraction = match self.font {
            Font::Lao | Font::Romanization => 0.3,
            Font::Chinese | Font::English => 0.37,
        };
        self.size * em_fraction
    }
}

pub struct Canvas<'a> {
    artwork: &'a Artwork,
    pixmap: Pixmap,
}

impl<'a> Canvas<'a> {
    pub fn new(artwork: &'a Artwork) -> Result<Self> {
        let [width, height] = [FRAME.width, FRAME.height].map(|size| size * PIXELS_PER_UNIT);
        let pixmap = Pixmap::new(width as u32, height as u32).context("the frame is empty")?;
        let mut canvas = Self { artwork, pixmap };
        canvas.draw_rectangle(FRAME, 0.0, color::BACKGROUND)?;
        Ok(canvas)
    }

    pub fn draw_rectangle(&mut self, area: Area, radius: f32, fill: &str) -> Result<()> {
        self.draw_elements(&format!(
            r#"<rect {} rx="{radius}" fill="{fill}"/>"#,
            area.format_attributes()
        ))
    }

    pub fn draw_pill(&mut self, area: Area, fill: &str) -> Result<()> {
        self.draw_rectangle(area, area.height / 2.0, fill)
    }

    /// Draws a rounded card whose border and solid shadow have the colour `edge`.
    pub fn draw_card(&mut self, area: Area, fill: &str, edge: &str) -> Result<()> {
        self.draw_rectangle(
            area.row(0.0, area.height + CARD_SHADOW_OFFSET),
            CARD_RADIUS,
            edge,
        )?;
        self.draw_rectangle(
            area.inset(CARD_BORDER_WIDTH, CARD_BORDER_WIDTH),
            CARD_RADIUS - CARD_BORDER_WIDTH,
            fill,
        )
    }

    pub fn draw_illustration(&mut self, area: Area, name: &str) -> Result<()> {
        self.draw_graphic(
            area,
            ILLUSTRATION_VIEW_BOX,
            self.artwork.get_illustration(name)?,
        )
    }

    pub fn draw_logo(&mut self, area: Area) -> Result<()> {
        self.draw_graphic(area, ILLUSTRATION_VIEW_BOX, &self.artwork.logo)
    }

    /// Scales the SVG `elements` from `view_box` to fit the centre of `area`.
    pub fn draw_graphic(&mut self, area: Area, view_box: &str, elements: &str) -> Result<()> {
        let position = area.format_attributes();
        self.draw_elements(&format!(
            r#"<svg {position} viewBox="{view_box}" overflow="visible">{elements}</svg>"#
        ))
    }

    /// Draws one line, centred vertically, and shrinks it if it is wider than `area`.
    /// Returns the drawn width.
    pub fn draw_text(&mut self, area: Area, text: &str, style: TextStyle) -> Result<f32> {
        let escaped_text = text
            .replace('&', "&amp;")
            .replace('<', "&lt;")
            .replace('>', "&gt;");
        let tree = self.parse_elements(&format!(
            "<text {}>{escaped_text}</text>",
            style.format_attributes()
        ))?;
        let natural_width = tree
            .root()
            .bounding_box()
            .map_or(0.0, |bounds| bounds.width());
        let scale = (area.width / natural_width).min(1.0);
        let width = natural_width * scale;
        let margin = if style.is_centered {
            (area.width - width) / 2.0
        } else {
            0.0
        };
        let baseline = area.y + area.height / 2.0 + style.get_baseline_offset() * scale;
        let transform =
            Transform::from_scale(scale, scale).post_translate(area.x + margin, baseline);
        self.render_tree(&tree, transform);
        Ok(width)
    }

    pub fn encode_png(self) -> Result<Vec<u8>> {
        let mut png = Vec::new();
        // The background is opaque, so the premultiplied pixels equal plain RGBA.
        PngEncoder::new_with_quality(&mut png, CompressionType::Fast, FilterType::Up).write_image(
            self.pixmap.data(),
            self.pixmap.width(),
            self.pixmap.height(),
            ExtendedColorType::Rgba8,
        )?;
        Ok(png)
    }

    fn draw_elements(&mut self, elements: &str) -> Result<()> {
        let tree = self.parse_elements(elements)?;
        self.render_tree(&tree, Transform::identity());
        Ok(())
    }

    fn render_tree(&mut self, tree: &Tree, transform: Transform) {
        let transform = transform.post_scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
        resvg::render(tree, transform, &mut self.pixmap.as_mut());
    }

    fn parse_elements(&self, elements: &str) -> Result<Tree> {
        let size = FRAME.format_attributes();
        self.artwork.parse_svg(&format!(
            r#"<svg xmlns="http://www.w3.org/2000/svg" {size}>{elements}</svg>"#
        ))
    }
}

#[cfg(test)]
mod tests {
    use std::path::Path;

    use super::*;

    const STYLE: TextStyle = TextStyle::new(Font::English, 40.0, color::TEXT);

    fn measure_drawn_width(area: Area, text: &str) -> f32 {
        let artwork = Artwork::load(Path::new("../assets")).unwrap();
        let mut canvas = Canvas::new(&artwork).unwrap();
        canvas.draw_text(area, text, STYLE).unwrap()
    }

    #[test]
    fn shrinks_a_long_line_to_its_area() {
        let width = measure_drawn_width(FRAME.column(0.0, 200.0), "a line that is far too long");
        assert_eq!(width.round(), 200.0);
    }

    #[test]
    fn draws_markup_characters_as_text() {
        assert!(
            measure_drawn_width(FRAME, "R&D <tspan/>") > 2.0 * measure_drawn_width(FRAME, "R&D")
        );
    }
}
