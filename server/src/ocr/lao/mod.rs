//! Corrects Tesseract's Lao against the lexicon.

mod confusions;
mod correction;
mod language_model;
mod voting;

pub use correction::{LaoReading, correct_readings};
pub use language_model::LaoLanguageModel;
