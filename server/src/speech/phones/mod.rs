//! Scores a text against a clip by its phones, their durations and, in Lao, its tones. It needs no
//! template, so any text can be scored at once.

mod classifier;
mod durations;
mod phone;
mod scorer;
mod states;
mod tones;
mod transcription;
mod viterbi;

pub use classifier::{
    CLASSIFIER_SHAPE, OUTPUT_GROUPS, OutputCosts, compute_log_softmax, list_context_rows,
};
pub use phone::Phone;
pub use scorer::{PhoneAlignment, PhoneScorer};
pub use states::{State, list_states};
pub use transcription::{transcribe_lao_rime, transcribe_words};
