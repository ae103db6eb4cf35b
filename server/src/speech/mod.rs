//! Speech recognition. `docs/speech.md` explains its design.

mod dictation;
pub mod matching;
mod phones;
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

/// Where Debian's pocketsphinx-en-us package installs its acoustic model.
pub const DEFAULT_PHONE_MODEL_DIRECTORY: &str = "/usr/share/pocketsphinx/model/en-us/en-us";
