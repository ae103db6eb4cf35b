//! Templates: the acoustic features of each known text, as a voice speaks it.

mod builder;
mod cache;
mod features;
mod tone;
mod voices;

pub use builder::{Candidate, CandidateBuilder};
pub use features::{PROJECTION_SHAPE, Template, extract_features, normalize_rows};
pub use voices::{TemplateVoice, prepare_speech};
