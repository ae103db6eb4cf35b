//! Templates: the acoustic features of each known text, as a voice speaks it.

mod builder;
mod cache;
mod embedding;
mod features;
mod projection;
mod tone;
mod voices;

pub use builder::{Candidate, CandidateBuilder};
pub use embedding::{EMBEDDING_STRIDE, Embedder, MODEL_FILES};
pub use features::{INPUT_LENGTH, Template, compute_inputs, extract_features, normalize_rows};
pub use projection::{HIDDEN_LENGTH, PROJECTED_LENGTH, Projection};
pub use voices::{TemplateVoice, prepare_speech};
