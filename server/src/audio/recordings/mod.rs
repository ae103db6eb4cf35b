//! Human recordings, which take precedence over synthesis.

mod command;
mod import;
mod script;
mod store;

pub use command::RecordingCommand;
pub use store::{Recording, RecordingId, RecordingStore};
