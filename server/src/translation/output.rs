//! Joins translated pieces into text, with the spacing and punctuation of the target language.

use itertools::Itertools;

use super::chunk::{Piece, PieceKind};
use super::vocabulary::{Sense, Vocabulary};
use super::{AlignedToken, Translation, TranslationMethod};
use crate::language::Language;
use crate::text::script::{LAO_REPETITION_MARK, is_han, is_lao};

/// Pairs of a mark in Lao or normalised text and the same mark in Chinese.
const PUNCTUATION: [(&str, &str); 9] = [
    (",", "，"),
    (",", "、"),
    (".", "。"),
    ("?", "？"),
    ("!", "！"),
    (";", "；"),
    (":", "："),
    ("(", "（"),
    (")", "）"),
];
const OPENING_MARKS: [char; 6] = ['(', '[', '“', '‘', '《', '【'];

/// `vocabulary` is that of the target language.
pub fn create_translation(
    pieces: &[Piece],
    method: TranslationMethod,
    vocabulary: &Vocabulary,
) -> Translation {
    let pieces: Vec<_> = pieces
        .iter()
        .filter(|piece| !piece.target.is_empty())
        .collect();
    let unknown_runs = pieces.chunk_by(|left, right| continues_unknown_word(left, right));
    let unknown_words = unknown_runs
        .filter(|run| run[0].kind == PieceKind::Unknown)
        .map(|run| run.iter().map(|piece| piece.target).collect::<String>())
        .unique()
        .collect();
    if pieces
        .iter()
        .all(|piece| piece.kind != PieceKind::Translated)
    {
        return Translation {
            target: String::new(),
            method,
            tokens: Vec::new(),
            unknown_words,
        };
    }
    let words = pieces
        .iter()
        .filter(|piece| !is_punctuation(piece) && !piece.target.starts_with(LAO_REPETITION_MARK));
    Translation {
        target: join_pieces(&pieces, vocabulary.language),
        method,
        tokens: words.map(|piece| create_token(piece, vocabulary)).collect(),
        unknown_words,
    }
}

/// A word without a source word gets its dictionary meaning as the source.
fn create_token(piece: &Piece, vocabulary: &Vocabulary) -> AlignedToken {
    let headword = vocabulary
        .get_headword(piece.target)
        .filter(|_| piece.kind == PieceKind::Translated);
    let default_sense = headword.map(|headword| &headword.senses[0]);
    let source = match piece.source {
        "" => default_sense.map_or(piece.target, Sense::translation),
        source => source,
    };
    AlignedToken {
        source: source.to_owned(),
        target: piece.target.to_owned(),
        entry_id: piece
            .sense
            .or(default_sense)
            .map(|sense| sense.entry.id.clone()),
    }
}

fn join_pieces(pieces: &[&Piece], language: Language) -> String {
    let mut text = String::new();
    for (index, piece) in pieces.iter().enumerate() {
        if index > 0 && needs_space(pieces[index - 1], piece, language) {
            text.push(' ');
        }
        text += convert_punctuation(piece.target, language);
    }
    text.trim().to_owned()
}

fn convert_punctuation(text: &str, language: Language) -> &str {
    let converted = PUNCTUATION
        .iter()
        .find_map(|&(lao, chinese)| match language {
            Language::Zh => (text == lao).then_some(chinese),
            Language::Lo => (text == chinese).then_some(lao),
        });
    converted.unwrap_or(text)
}

fn needs_space(left: &Piece, right: &Piece, language: Language) -> bool {
    let (Some(last), Some(first)) = (left.target.chars().next_back(), right.target.chars().next())
    else {
        return false;
    };
    let is_mark = |text| {
        PUNCTUATION
            .iter()
            .any(|&(lao, chinese)| text == lao || text == chinese)
    };
    if last.is_whitespace()
        || first.is_whitespace()
        || OPENING_MARKS.contains(&last)
        || continues_unknown_word(left, right)
    {
        return false;
    }
    let has_punctuation = is_punctuation(left) || is_punctuation(right);
    match language {
        Language::Zh
            if is_han(last) || is_han(first) || is_mark(left.target) || is_mark(right.target) =>
        {
            false
        }
        Language::Lo if OPENING_MARKS.contains(&first) => true,
        Language::Lo if is_mark(right.target) => false,
        Language::Lo if is_mark(left.target) || matches!(last, '%' | '”') => {
            !is_punctuation(right) || right.follows_space
        }
        Language::Lo if is_lao(last) && is_lao(first) => {
            is_spaced_conjunction(left) || is_spaced_conjunction(right)
        }
        _ => !has_punctuation || right.follows_space,
    }
}

fn is_spaced_conjunction(piece: &Piece) -> bool {
    matches!(piece.target, "ແລະ" | "ຫຼື")
}

fn continues_unknown_word(left: &Piece, right: &Piece) -> bool {
    left.kind == PieceKind::Unknown && right.kind == PieceKind::Unknown && !right.follows_space
}

fn is_punctuation(piece: &Piece) -> bool {
    matches!(piece.kind, PieceKind::Symbol | PieceKind::Separator)
}
