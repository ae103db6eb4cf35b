//! Scores a text against a clip with the hidden Markov model of an English recogniser. Lao and
//! Mandarin syllables are spelled in its phones, so any text can be scored without audio.

mod acoustic_model;
mod definition;
mod model_file;
mod scorer;
mod transcription;
mod viterbi;

pub use acoustic_model::{MODEL_FILES, PhoneModel};
pub use scorer::{PhoneAlignment, PhoneScorer};
