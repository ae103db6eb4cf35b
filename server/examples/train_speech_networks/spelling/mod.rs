//! Reads the transcripts of three languages whose syllables are built like those of Lao.

mod cantonese;
mod syllable;
mod thai;
mod vietnamese;

pub use cantonese::parse_jyutping;
pub use syllable::ForeignSyllable;
pub use thai::ThaiLexicon;
pub use vietnamese::{VietnameseDialect, parse_vietnamese};

/// Returns the value of the first key in `table` that `text` starts with, and the rest of `text`.
fn strip_prefix<'a, T: Copy>(text: &'a str, table: &[(&str, T)]) -> Option<(T, &'a str)> {
    table
        .iter()
        .find_map(|&(key, value)| Some((value, text.strip_prefix(key)?)))
}

fn get_value<T: Copy>(key: &str, table: &[(&str, T)]) -> Option<T> {
    let entry = table.iter().find(|(other_key, _)| *other_key == key);
    entry.map(|&(_, value)| value)
}
