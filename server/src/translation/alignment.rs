//! Splits stored target text into words, and pairs them with the words of the source.

use super::chunk::{Piece, PieceKind};
use super::segmentation::{Word, WordKind, segment_text};
use super::vocabulary::Vocabulary;

/// Returns the pieces of `target`, a stored translation of `source` into `vocabulary`'s language.
pub fn align_stored_text<'a>(
    vocabulary: &'a Vocabulary,
    target: &'a str,
    source: &str,
) -> Vec<Piece<'a>> {
    let mut pieces = Vec::new();
    for word in segment_text(vocabulary, target) {
        if word.follows_space {
            pieces.push(Piece::from_target(" ", PieceKind::Symbol));
        }
        pieces.push(align_word(&word, source));
    }
    pieces
}

fn align_word<'a>(word: &Word<'a>, source: &str) -> Piece<'a> {
    match word.kind {
        WordKind::Known(headword) => {
            let senses = headword
                .senses
                .iter()
                .filter(|sense| source.contains(sense.translation()));
            let sense = senses.max_by_key(|sense| sense.translation().len());
            Piece {
                source: sense.map_or("", |sense| sense.translation()),
                sense,
                ..Piece::from_target(word.text, PieceKind::Translated)
            }
        }
        WordKind::Separator | WordKind::Symbol => {
            Piece::from_target(word.text, PieceKind::Separator)
        }
        _ => Piece::from_target(word.text, PieceKind::Translated),
    }
}
