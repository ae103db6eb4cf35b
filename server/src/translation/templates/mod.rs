//! Matches a clause against the sentence templates.

mod slots;
mod wording;

use std::cmp::Reverse;
use std::collections::HashMap;

use itertools::{Itertools, iproduct};

use super::alignment::align_stored_text;
use super::chunk::Piece;
use super::clauses::create_clause_key;
use super::segmentation::{Word, segment_text};
use super::vocabulary::Vocabulary;
use crate::content::SentenceTemplate;
use crate::language::Direction;
use crate::text::normalize_text;
use wording::{Slot, Wording};

struct Template {
    /// Its fixed text is in the form of clause keys.
    source: Wording,
    target: Wording,
}

pub struct TemplateIndex {
    direction: Direction,
    /// The most specific template is first.
    templates: Vec<Template>,
    /// Template indices by the first and last character of their fixed text. `None` is a slot.
    by_outer_characters: HashMap<(Option<char>, Option<char>), Vec<usize>>,
}

impl TemplateIndex {
    /// `vocabulary` is that of the source language.
    pub fn new(templates: &[SentenceTemplate], vocabulary: &Vocabulary) -> Self {
        let direction = Direction::from_source(vocabulary.language);
        let create_key = |text: &str| {
            let text = normalize_text(text);
            let mut words = segment_text(vocabulary, &text);
            words.retain(|word| !word.is_separator());
            create_clause_key(&words)
        };
        let mut compiled = Vec::new();
        for template in templates {
            if template.direction.is_some_and(|only| only != direction) {
                continue;
            }
            let target_text = &template.wordings(direction.target())[0];
            for source_text in template.wordings(direction.source()) {
                if let Some(source) = Wording::parse(source_text, create_key)
                    && let Some(target) = Wording::parse(target_text, str::to_owned)
                {
                    compiled.push(Template { source, target });
                }
            }
        }
        compiled.sort_by_key(|Template { source, .. }| {
            let general_slot_count = source
                .slots
                .iter()
                .filter(|slot| slot.slot_type.is_general())
                .count();
            (Reverse(source.count_fixed_bytes()), general_slot_count)
        });
        let outer_characters = compiled
            .iter()
            .map(|template| template.source.get_outer_characters());
        Self {
            direction,
            by_outer_characters: outer_characters.zip(0..).into_group_map(),
            templates: compiled,
        }
    }

    /// Translates `words` with the first template that matches all of them.
    pub fn translate<'a>(
        &'a self,
        words: &'a [Word],
        target_vocabulary: &'a Vocabulary,
    ) -> Option<Vec<Piece<'a>>> {
        let key = create_clause_key(words);
        self.find_candidates(&key)
            .find_map(|Template { source, target }| {
                let mut values =
                    self.match_slots(&source.slots, strip_fixed_text(words, &source.prefix)?)?;
                let mut pieces = align_stored_text(target_vocabulary, &target.prefix, &key);
                for slot in &target.slots {
                    let (_, value) = values.iter_mut().find(|(name, _)| *name == slot.name)?;
                    pieces.append(value);
                    pieces.extend(align_stored_text(target_vocabulary, &slot.suffix, &key));
                }
                Some(pieces)
            })
    }

    /// Returns the templates whose fixed text occurs in the clause `key`, most specific first.
    fn find_candidates(&self, key: &str) -> impl Iterator<Item = &Template> + use<'_> {
        iproduct!([key.chars().next(), None], [key.chars().next_back(), None])
            .filter_map(|outer_characters| self.by_outer_characters.get(&outer_characters))
            .flatten()
            .filter(|&&index| self.templates[index].source.has_fixed_text_in(key))
            .sorted()
            .map(|&index| &self.templates[index])
    }

    /// Divides `words` among `slots`, and returns the name and translation of each.
    fn match_slots<'a>(
        &self,
        slots: &'a [Slot],
        words: &'a [Word],
    ) -> Option<Vec<(&'a str, Vec<Piece<'a>>)>> {
        let Some((slot, later_slots)) = slots.split_first() else {
            return words.is_empty().then(Vec::new);
        };
        (1..=words.len()).find_map(|word_count| {
            let rest = strip_fixed_text(&words[word_count..], &slot.suffix)?;
            let mut values = self.match_slots(later_slots, rest)?;
            values.push((
                &slot.name,
                slot.slot_type
                    .translate(&words[..word_count], self.direction)?,
            ));
            Some(values)
        })
    }
}

/// Removes the words at the start of `words` that spell `key`.
fn strip_fixed_text<'a, 'text>(
    mut words: &'a [Word<'text>],
    mut key: &str,
) -> Option<&'a [Word<'text>]> {
    while !key.is_empty() {
        let lemma = words.split_off_first()?.lemma();
        let (prefix, rest) = key.split_at_checked(lemma.len())?;
        key = prefix.eq_ignore_ascii_case(lemma).then_some(rest)?;
    }
    Some(words)
}

#[cfg(test)]
mod tests;
