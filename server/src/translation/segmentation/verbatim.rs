//! Reads the parts of a text that are not in the source language.

use super::WordKind;
use crate::language::Language;
use crate::text::script::{is_emoji, is_han, is_in_script, is_lao, is_latin, is_thai};

const CLAUSE_PUNCTUATION: &str = ".,?!;:()[]|\n。…【】";
/// Joins the parts of a name, address or code when a letter or digit follows it.
const CONNECTORS: &str = ".-_@'’&";
/// The zero-width joiner and the variation selector.
const EMOJI_MODIFIERS: [char; 2] = ['\u{200D}', '\u{FE0F}'];

/// Returns the first word of the non-empty `text`, which does not start with a `source` letter.
pub fn read_verbatim_word(text: &str, source: Language) -> (&str, WordKind<'static>) {
    let target = source.opposite();
    let first = text.chars().next().unwrap_or_default();
    if text.starts_with("http://") || text.starts_with("https://") {
        (
            take_while(text, |character| character.is_ascii_graphic()),
            WordKind::Foreign,
        )
    } else if is_latin_or_digit(first) {
        (take_latin_word(text), WordKind::Foreign)
    } else if is_in_script(first, target) {
        (
            take_while(text, |character| is_in_script(character, target)),
            WordKind::Foreign,
        )
    } else if CLAUSE_PUNCTUATION.contains(first) {
        (
            take_while(text, |character| character == first),
            WordKind::Separator,
        )
    } else if is_emoji(first) {
        (
            take_while(text, |character| {
                is_emoji(character) || EMOJI_MODIFIERS.contains(&character)
            }),
            WordKind::Separator,
        )
    } else if is_unsupported_letter(first) {
        (take_while(text, is_unsupported_letter), WordKind::Unknown)
    } else {
        (&text[..first.len_utf8()], WordKind::Symbol)
    }
}

fn take_while(text: &str, predicate: impl Fn(char) -> bool) -> &str {
    &text[..text.len() - text.trim_start_matches(predicate).len()]
}

fn take_latin_word(text: &str) -> &str {
    let mut end = take_while(text, is_latin_or_digit).len();
    while let Some(rest) = text[end..].strip_prefix(|character| CONNECTORS.contains(character))
        && rest.starts_with(is_latin_or_digit)
    {
        end = text.len() - rest.len() + take_while(rest, is_latin_or_digit).len();
    }
    &text[..end]
}

fn is_latin_or_digit(character: char) -> bool {
    is_latin(character) || character.is_ascii_digit()
}

fn is_unsupported_letter(character: char) -> bool {
    let is_supported = is_latin(character) || is_han(character) || is_lao(character);
    is_thai(character) || (character.is_alphabetic() && !is_supported)
}
