//! Photo translation. `docs/photo.md` describes the pipeline.

mod arbitration;
mod cleanup;
mod clutter;
mod decode;
mod detection;
mod engine;
mod first_pass;
mod geometry;
mod ink;
mod lao;
mod layout;
mod line_image;
mod model;
mod noise;
mod numbers;
mod orientation;
mod ranges;
mod reader;
mod recognition;
mod rectification;
mod script_runs;
mod segment;
mod service;
mod skew;
mod splitting;
mod symbol;
mod tesseract;
mod translation;

pub use decode::{DecodeError, validate_photo};
pub use engine::OcrEngine;
pub use geometry::TextBox;
pub use lao::LaoLanguageModel;
pub use service::OcrService;
pub use translation::{BlockTranslation, SourceLanguage, translate_block};

/// Stands for text that is visible but could not be read.
const UNREADABLE_MARK: char = '…';

/// A line, a dish with its price, or a paragraph.
#[derive(Debug, Clone)]
pub struct TextBlock {
    pub text_box: TextBox,
    pub text: String,
}

impl TextBlock {
    /// Returns the text, or nothing if no part of it could be read.
    pub fn get_readable_text(&self) -> &str {
        if self.text.contains(char::is_alphanumeric) {
            &self.text
        } else {
            ""
        }
    }
}
