//! Compares speech with candidates and decides what was said.

mod confidence;
mod contrast;
pub mod dtw;
mod ranking;
mod turn;
mod verification;

pub use ranking::{Match, Query, Ranking};
pub use turn::Turn;
pub use verification::verify_expected_text;
