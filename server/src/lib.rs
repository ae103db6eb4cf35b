pub mod content;
pub mod language;
pub mod phonology;
pub mod text;
