//! Speech recognition. `docs/speech.md` explains its design.

pub mod acoustics;
mod dictation;
pub mod matching;
pub mod phones;
mod recognition;
mod recognizer;
mod service;
mod signal;
pub mod templates;
mod vocabulary;

pub use dictation::DictationServer;
pub use recognition::Recognition;
pub use recognizer::Recognizer;
pub use service::{SpeechService, run_template_builder};
pub use signal::{Clip, SAMPLE_RATE};
pub use vocabulary::{VocabularyEntry, list_vocabulary};
