//! Translates the English of menus and signs by phrase and word.

mod index;

use super::chunk::{Piece, PieceKind};
use super::output::create_translation;
use super::segmentation::{Word, WordKind};
use super::{Translation, TranslationMethod, Translator};
use crate::content::PartOfSpeech;
use crate::language::Language;
use crate::text::normalize_text;
use crate::text::numbers::{format_numeral, parse_numerals};
use crate::text::script::is_latin;

pub use index::EnglishIndex;
use index::Term;

/// A translated word with the part of speech that decides its position.
struct Item<'a> {
    piece: Piece<'a>,
    part_of_speech: Option<PartOfSpeech>,
}

impl Translator {
    pub fn translate_english(&self, text: &str, target: Language) -> Translation {
        let text = normalize_text(text);
        if let Some(phrase_index) = self.english.find_phrase(&text) {
            return self.translate_phrase(&self.phrases[phrase_index], target);
        }
        let words = self.split_english_words(&text, target);
        let mut items = Vec::new();
        let mut rest = words.as_slice();
        while let Some(word) = rest.first() {
            let term = self.english.find_longest_term(rest);
            let (item, word_count) =
                match term.filter(|_| !starts_with_label(rest, items.is_empty())) {
                    Some((term, count)) => {
                        (Item::from_term(term, &rest[..count], &text, target), count)
                    }
                    None => (Item::from_word(word), 1),
                };
            items.push(item);
            rest = &rest[word_count..];
        }
        match target {
            Language::Zh => move_day_parts_before_hours(&mut items),
            Language::Lo => move_modifiers_after_nouns(&mut items),
        }
        let method = if items.len() == 1 {
            TranslationMethod::Dictionary
        } else {
            TranslationMethod::Rules
        };
        let pieces: Vec<_> = items.iter().map(|item| item.piece).collect();
        create_translation(&pieces, method, self.get_vocabulary(target))
    }

    /// Signs in Laos write numbers in both styles, as Lao text does, so the Lao reader applies.
    fn split_english_words<'a>(&'a self, text: &'a str, target: Language) -> Vec<Word<'a>> {
        let mut words = self.lao.split_words(text);
        for word in &mut words {
            if let (WordKind::Number(translation), Some(&numeral)) = (
                &mut word.kind,
                parse_numerals(word.text, Language::Lo).last(),
            ) {
                *translation = format_numeral(numeral, target);
            } else if matches!(word.kind, WordKind::Known(_)) && target == Language::Lo {
                word.kind = WordKind::Foreign;
            }
        }
        words
    }
}

impl<'a> Item<'a> {
    /// `words` spell `term` in `text`.
    fn from_term(term: &'a Term, words: &[Word], text: &'a str, target: Language) -> Self {
        let (first, last) = (&words[0], &words[words.len() - 1]);
        let piece = Piece {
            source: &text[first.offset..last.end_offset()],
            follows_space: first.follows_space,
            ..Piece::from_target(term.get_translation(target), PieceKind::Translated)
        };
        Self {
            piece,
            part_of_speech: Some(term.part_of_speech),
        }
    }

    /// `word` starts no term. One Latin letter is a label, and a longer Latin word is unknown.
    fn from_word(word: &'a Word) -> Self {
        let mut piece = Piece::from_word(word);
        if word.text.len() > 1 && word.text.chars().all(is_latin) {
            piece.kind = PieceKind::Unknown;
            piece.follows_space = true;
        }
        Self {
            piece,
            part_of_speech: None,
        }
    }
}

/// Whether `words` start with the A of "Gate A" or "Vitamin A tablets", which is not an article.
fn starts_with_label(words: &[Word], starts_text: bool) -> bool {
    let next_initial = words.get(1).and_then(|word| word.text.chars().next());
    let is_article = next_initial
        .is_some_and(|initial| is_latin(initial) && (starts_text || initial.is_uppercase()));
    words[0].text == "A" && !is_article
}

fn move_day_parts_before_hours(items: &mut [Item]) {
    for index in 1..items.len() {
        let is_day_part = ["am", "pm"].contains(&items[index].piece.source.to_lowercase().as_str());
        if is_day_part && items[index - 1].part_of_speech.is_none() {
            items.swap(index - 1, index);
        }
    }
}

/// Reverses each noun phrase: "spicy chicken soup" is "soup chicken spicy" in Lao.
fn move_modifiers_after_nouns(items: &mut [Item]) {
    use PartOfSpeech::{Adjective, Name, Noun};
    for run in items.split_mut(|item| !matches!(item.part_of_speech, Some(Adjective | Name | Noun)))
    {
        if let Some(head_index) = run
            .iter()
            .rposition(|item| item.part_of_speech != Some(Adjective))
        {
            run[..=head_index].reverse();
        }
    }
}

#[cfg(test)]
mod tests;
