//! Templates: the acoustic features of each known text, as a voice speaks it.

mod builder;
mod cache;
mod embedding;
mod features;
mod tone;
mod voices;

pub use builder::{Candidate, CandidateBuilder};
pub use embedding::{EMBEDDING_LENGTH, EMBEDDING_STRIDE, Embedder, MODEL_FILES};
pub use features::{PROJECTED_LENGTH, Template, extract_features, normalize_rows};
pub use voices::{TemplateVoice, prepare_speech};
