//! The canonical form of typed text.
//!
//! The app implements the same functions; `tests/fixtures/normalization.json` tests both.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use ferrous_opencc::OpenCC;
use ferrous_opencc::config::BuiltinConfig;
use unicode_normalization::UnicodeNormalization;

use super::script::{HAN_RANGES, is_emoji, is_han};

const ZERO_WIDTH_JOINER: char = '\u{200D}';
const FULL_WIDTH_OFFSET: u32 = '！' as u32 - '!' as u32;
const SEMIVOWEL_LO: char = '\u{0EBC}';
const NIGGAHITA: char = '\u{0ECD}';
const VOWEL_AM: char = '\u{0EB3}';
const FINAL_PUNCTUATION: [char; 10] = ['.', ',', '?', '!', ';', ':', '~', '。', '、', '…'];

static SIMPLIFICATION_TABLE: LazyLock<BTreeMap<char, char>> = LazyLock::new(|| {
    let converter =
        OpenCC::from_config(BuiltinConfig::T2s).expect("the t2s dictionary is compiled in");
    let find_simplified = |traditional: char| {
        // A few results are Traditional characters themselves (薴, 苧, 苎).
        let converted = converter.convert(&converter.convert(&traditional.to_string()));
        let simplified = converted.chars().next()?;
        (simplified != traditional && is_han(simplified)).then_some((traditional, simplified))
    };
    let characters = HAN_RANGES.into_iter().flatten();
    characters.filter_map(find_simplified).collect()
});

/// Returns the simplified form of every Traditional character.
pub fn get_simplification_table() -> &'static BTreeMap<char, char> {
    &SIMPLIFICATION_TABLE
}

/// Maps the different ways to type the same text to one string.
pub fn normalize_text(text: &str) -> String {
    let mut output = Vec::new();
    for character in remove_invisible_characters(text).nfc() {
        append_character(&mut output, map_character(character));
    }
    output.into_iter().collect()
}

/// Returns a key that is equal for texts that count as an exact match.
pub fn create_match_key(text: &str) -> String {
    let mut key = normalize_text(text).to_lowercase();
    key.retain(|character| !character.is_whitespace());
    key.truncate(key.trim_end_matches(FINAL_PUNCTUATION).len());
    // The final question particle is written with or without its tone mark.
    if key.ends_with("ບໍ") {
        key.push('\u{0EC8}');
    }
    key
}

fn remove_invisible_characters(text: &str) -> String {
    text.char_indices()
        .filter(|&(offset, character)| match character {
            ZERO_WIDTH_JOINER => text[offset + character.len_utf8()..].starts_with(is_emoji),
            '\r' | '\u{00AD}' | '\u{200B}'..='\u{200F}' | '\u{2060}' | '\u{FEFF}' => false,
            _ => true,
        })
        .map(|(_, character)| character)
        .collect()
}

fn map_character(character: char) -> char {
    let mapped = match character {
        '\t' | '\u{00A0}' | '\u{3000}' => Some(' '),
        '！'..='～' => char::from_u32(u32::from(character) - FULL_WIDTH_OFFSET),
        '໐'..='໙' => char::from_digit(u32::from(character) - u32::from('໐'), 10),
        _ if is_han(character) => SIMPLIFICATION_TABLE.get(&character).copied(),
        _ => None,
    };
    mapped.unwrap_or(character)
}

/// Appends `character`, and composes it with the Lao characters at the end of `output`.
fn append_character(output: &mut Vec<char>, character: char) {
    match (output.last_mut(), character) {
        (Some(last @ 'ເ'), 'ເ') => *last = 'ແ',
        (Some(last @ 'ຫ'), 'ນ') => *last = 'ໜ',
        (Some(last @ 'ຫ'), 'ມ') => *last = 'ໝ',
        (Some('ຫ'), 'ລ') => output.push(SEMIVOWEL_LO),
        _ if character == 'າ' || get_mark_rank(character).is_some() => {
            append_to_marks(output, character);
        }
        _ => output.push(character),
    }
}

/// Appends a mark or າ, and leaves the marks of the last consonant sorted and distinct.
fn append_to_marks(output: &mut Vec<char>, character: char) {
    let base_index = output
        .iter()
        .rposition(|&previous| get_mark_rank(previous).is_none());
    let mut marks = output.split_off(base_index.map_or(0, |index| index + 1));
    let is_split_am = character == 'າ' && marks.contains(&NIGGAHITA);
    let character = if is_split_am { VOWEL_AM } else { character };
    if !marks.contains(&character) {
        marks.push(character);
    }
    if marks.contains(&VOWEL_AM) {
        marks.retain(|&mark| mark != NIGGAHITA);
    }
    marks.sort_by_key(|&mark| get_mark_rank(mark).unwrap_or(u8::MAX));
    output.append(&mut marks);
}

/// Returns the sort order of a Lao mark: semivowel, vowel, tone, ຳ.
fn get_mark_rank(character: char) -> Option<u8> {
    match character {
        SEMIVOWEL_LO => Some(0),
        '\u{0EB1}' | '\u{0EB4}'..='\u{0EBB}' | NIGGAHITA => Some(1),
        '\u{0EC8}'..='\u{0ECB}' => Some(2),
        VOWEL_AM => Some(3),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct Fixture {
        name: String,
        input: String,
        normalized: String,
        match_key: String,
    }

    fn read_fixtures() -> Vec<Fixture> {
        serde_json::from_str(include_str!("../../tests/fixtures/normalization.json")).unwrap()
    }

    #[test]
    fn normalizes_every_fixture() {
        for fixture in read_fixtures() {
            let normalized = normalize_text(&fixture.input);
            assert_eq!(normalized, fixture.normalized, "{}", fixture.name);
        }
    }

    #[test]
    fn creates_the_match_key_of_every_fixture() {
        for fixture in read_fixtures() {
            let match_key = create_match_key(&fixture.input);
            assert_eq!(match_key, fixture.match_key, "{}", fixture.name);
        }
    }
}
