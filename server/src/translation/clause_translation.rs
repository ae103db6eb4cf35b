//! Translates each clause by the most reliable means: phrase, then template, then grammar.

use super::alignment::align_stored_text;
use super::chunk::{Chunk, Piece, PieceKind, collect_pieces};
use super::clauses::{Clause, create_clause_key, split_clauses};
use super::grammar::get_rules;
use super::output::create_translation;
use super::rules::Boundaries;
use super::segmentation::WordKind;
use super::tags::Feature;
use super::{Translation, TranslationMethod, Translator};
use crate::language::{Direction, Language};
use crate::text::numbers::spell_out_numbers;

impl Translator {
    /// `text` is normalised.
    pub(super) fn translate_clauses(&self, direction: Direction, text: &str) -> Translation {
        let vocabulary = self.get_vocabulary(direction.target());
        let mut words = self
            .get_source(direction.source())
            .split_translation_units(text);
        // A text of only a number would otherwise have no translated word.
        if let [word] = words.as_mut_slice()
            && let WordKind::Number(digits) = &mut word.kind
            && digits == word.text
        {
            *digits = spell_out_numbers(digits, direction.target());
        }
        let clauses = split_clauses(&words);
        if let [Clause { words: [word], .. }] = clauses.as_slice()
            && matches!(word.kind, WordKind::Known(_))
        {
            let pieces: Vec<_> = words.iter().map(Piece::from_word).collect();
            return create_translation(&pieces, TranslationMethod::Dictionary, vocabulary);
        }
        let mut pieces = Vec::new();
        let mut method = TranslationMethod::Phrasebook;
        let mut index = 0;
        while let Some(clause) = clauses.get(index) {
            let phrase = self.translate_as_phrase(direction, &clauses[index..]);
            if phrase.is_none() && !clause.words.is_empty() {
                method = TranslationMethod::Rules;
            }
            let is_continuation = index > 0 && !clauses[index - 1].ends_sentence();
            let (clause_pieces, clause_count) = phrase
                .unwrap_or_else(|| (self.assemble_clause(direction, clause, is_continuation), 1));
            index += clause_count;
            pieces.extend(add_punctuation(
                clause_pieces,
                &clauses[index - 1],
                direction.target(),
            ));
        }
        create_translation(&pieces, method, vocabulary)
    }

    /// Returns the stored phrase that `clauses` start with, and the number of clauses it covers.
    fn translate_as_phrase(
        &self,
        direction: Direction,
        clauses: &[Clause],
    ) -> Option<(Vec<Piece<'_>>, usize)> {
        let (phrase_index, clause_count) = self
            .get_source(direction.source())
            .phrases
            .find_prefix(clauses)?;
        let target_text = &self.phrases[phrase_index].wordings(direction.target())[0];
        let source_text: String = clauses[..clause_count]
            .iter()
            .map(|clause| create_clause_key(clause.words))
            .collect();
        let vocabulary = self.get_vocabulary(direction.target());
        Some((
            align_stored_text(vocabulary, target_text, &source_text),
            clause_count,
        ))
    }

    fn assemble_clause<'a>(
        &'a self,
        direction: Direction,
        clause: &Clause<'a>,
        is_continuation: bool,
    ) -> Vec<Piece<'a>> {
        let templates = &self.get_source(direction.source()).templates;
        let vocabulary = self.get_vocabulary(direction.target());
        if let Some(pieces) = templates.translate(clause.words, vocabulary) {
            return pieces;
        }
        let mut boundaries = Boundaries::default();
        if is_continuation {
            boundaries.start.assign(Feature::Continuation);
        }
        if clause.is_question() {
            boundaries.end.assign(Feature::Question);
        }
        let chunks = clause.words.iter().map(Chunk::from_word).collect();
        collect_pieces(&get_rules(direction).apply(chunks, boundaries))
    }
}

/// Ends `pieces` with the punctuation of `clause`, which replaces that of a stored translation.
fn add_punctuation<'a>(
    mut pieces: Vec<Piece<'a>>,
    clause: &Clause<'a>,
    target: Language,
) -> Vec<Piece<'a>> {
    let stored_mark = pieces.pop_if(|piece| piece.kind == PieceKind::Separator);
    let pause = match target {
        Language::Zh => "，",
        Language::Lo => " ",
    };
    if clause.separators.is_empty() {
        let pause = clause
            .ends_with_pause
            .then(|| Piece::from_target(pause, PieceKind::Separator));
        pieces.extend(stored_mark.or(pause));
    }
    pieces.extend(clause.separators.iter().map(Piece::from_word));
    pieces
}
