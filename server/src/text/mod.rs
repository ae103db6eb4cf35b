//! Text handling that needs no lexicon.

mod normalize;
pub mod numbers;
pub mod script;

pub use normalize::{create_match_key, get_simplification_table, normalize_text};
