//! Signal processing that needs no model. Every analysis has one frame for each 10 ms.

mod activity;
mod bands;
mod pitch;
mod spectrum;
#[cfg(test)]
pub mod test_signals;

pub use activity::Clip;
pub use bands::{BAND_COUNT, MIN_BAND_LEVEL, compute_band_levels};
pub use pitch::track_pitch;

/// The sample rate of all recognition, in hertz.
pub const SAMPLE_RATE: u32 = 16_000;
/// Samples from one frame to the next.
pub const HOP_LENGTH: usize = 160;
