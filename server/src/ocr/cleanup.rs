//! Removes the recognisers' artefacts from the text of a line.

use itertools::Itertools;

use crate::text::script::is_han;

/// Rules, frames and leaders are read as these.
const DECORATIONS: [char; 9] = ['.', '·', '_', '|', '-', '—', ',', '"', '\''];
const KIP: &str = "ກີບ";

pub fn clean_text(text: &str) -> String {
    let characters = correct_currency(&remove_decorations(text))
        .chars()
        .collect_vec();
    let clean_character = |(index, &character): (usize, &char)| {
        let neighbors = [
            characters.get(index.wrapping_sub(1)),
            characters.get(index + 1),
        ];
        let is_between = |predicate: fn(char) -> bool| {
            neighbors
                .iter()
                .all(|neighbor| neighbor.is_some_and(|&other| predicate(other)))
        };
        match character {
            ' ' if is_between(is_chinese_character) => None,
            '：' if is_between(char::is_numeric) => Some(':'),
            '，' if is_between(char::is_numeric)
                && starts_with_digit_group(&characters[index + 1..]) =>
            {
                Some(',')
            }
            _ => Some(character),
        }
    };
    characters
        .iter()
        .enumerate()
        .filter_map(clean_character)
        .collect()
}

/// The kip's name is read apart from its amount, which is the only context that could correct it.
fn correct_currency(text: &str) -> String {
    let is_misread_kip = |word: &str| strsim::levenshtein(word, KIP) == 1;
    match text.rsplit_once("000") {
        Some((amount, word)) if is_misread_kip(word.trim()) => format!("{amount}000 {KIP}"),
        _ => text.to_owned(),
    }
}

pub fn is_chinese_character(character: char) -> bool {
    is_han(character) || "，。、：；！？（）《》".contains(character)
}

fn starts_with_digit_group(characters: &[char]) -> bool {
    characters
        .iter()
        .take_while(|character| character.is_ascii_digit())
        .count()
        == 3
}

/// Removes dot leaders, and punctuation that stands alone at either end.
fn remove_decorations(text: &str) -> String {
    let is_text = |word: &&str| !word.trim_matches(DECORATIONS).is_empty();
    let parts = text
        .split("..")
        .map(|part| part.trim_start().trim_start_matches('.'));
    let words = parts
        .flat_map(str::split_whitespace)
        .skip_while(|word| !is_text(word))
        .collect_vec();
    let word_count = words.iter().rposition(is_text).map_or(0, |index| index + 1);
    words[..word_count].join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn removes_spaces_between_han_characters_only() {
        assert_eq!(clean_text(" 出 口  Exit ທາງ ອອກ"), "出口 Exit ທາງ ອອກ");
    }

    #[test]
    fn replaces_a_dot_leader_by_a_space() {
        assert_eq!(clean_text("ເຝີ........25.000"), "ເຝີ 25.000");
    }

    #[test]
    fn removes_a_frame_that_was_read_as_punctuation() {
        assert_eq!(clean_text("| Keep at -18. _"), "Keep at -18.");
    }

    #[test]
    fn corrects_the_currency_after_an_amount_only() {
        assert_eq!(
            ["25.000ກົບ", "ປີ້ງກົບ", "1.000 ຄົນ"].map(clean_text),
            ["25.000 ກີບ", "ປີ້ງກົບ", "1.000 ຄົນ"]
        );
    }

    #[test]
    fn writes_the_separators_of_numbers_in_ascii() {
        assert_eq!(clean_text("18：30，25，000"), "18:30，25,000");
    }
}
