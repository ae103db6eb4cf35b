//! Speech recognition. `docs/speech.md` explains its design.

mod recognition;

pub use recognition::{Recognition, RecognitionStatus};
