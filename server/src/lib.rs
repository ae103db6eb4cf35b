//! Translation, photo, speech and course API of the Champa app.

pub mod audio;
pub mod cli;
pub mod config;
pub mod content;
pub mod courses;
pub mod db;
pub mod dictionary_export;
pub mod display_phrase;
pub mod engine_health;
pub mod error;
pub mod files;
pub mod hashing;
pub mod job_queue;
pub mod language;
pub mod ocr;
pub mod phonology;
pub mod priority;
pub mod process;
pub mod routes;
pub mod server;
pub mod snapshot;
pub mod speech;
pub mod state;
pub mod statistics;
#[cfg(test)]
mod test_support;
pub mod text;
pub mod translation;
