//! The output unit of both recognisers.

use crate::statistics::calculate_mean;

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Symbol {
    pub character: char,
    pub probability: f32,
    /// The approximate horizontal centre in the input image. Tesseract's is unreliable, so it is 0.
    pub x: u32,
}

pub fn join_symbols(symbols: &[Symbol]) -> String {
    symbols.iter().map(|symbol| symbol.character).collect()
}

/// Returns the mean probability of the symbols other than spaces, or 0 if there are none.
pub fn calculate_confidence(symbols: &[Symbol]) -> f32 {
    let visible = symbols.iter().filter(|symbol| symbol.character != ' ');
    calculate_mean(visible.map(|symbol| symbol.probability))
}

pub fn count_symbols(symbols: &[Symbol], predicate: impl Fn(char) -> bool) -> usize {
    symbols
        .iter()
        .filter(|symbol| predicate(symbol.character))
        .count()
}

#[cfg(test)]
pub fn create_symbols(text: &str, probability: f32) -> Vec<Symbol> {
    text.chars()
        .map(|character| Symbol {
            character,
            probability,
            x: 0,
        })
        .collect()
}
