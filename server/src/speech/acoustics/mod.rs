//! What both scorers share: a description of the sound at each moment, and the small network
//! through which each reads it.

mod embedding;
mod inputs;
mod network;

pub use embedding::{EMBEDDING_STRIDE, Embedder, MODEL_FILES, change_speed};
pub use inputs::{DENSE_STRIDE, INPUT_LENGTH, compute_dense_inputs, compute_inputs};
pub use network::{Network, NetworkShape};
