//! Splits text into the most probable sequence of words. Neither language writes spaces between them.

mod candidates;
mod conversions;
mod lao_spelling;
mod names;
mod ranges;
mod unknown_words;
mod verb_objects;
mod verbatim;
mod word;

use super::vocabulary::Vocabulary;
use candidates::find_candidates;

pub use conversions::convert_chinese_measures;
pub use lao_spelling::fold_spelling;
pub use names::merge_name_syllables;
pub use ranges::complete_ranges;
pub use unknown_words::{load_chinese_word_list, merge_unknown_chinese_words};
pub use verb_objects::regroup_verb_objects;
pub use word::{Word, WordKind};

/// The cheapest segmentation of a prefix of the text.
#[derive(Clone)]
struct Path<'a> {
    cost: f32,
    last_word: Option<Word<'a>>,
}

/// Segments normalised `text` with the Viterbi algorithm.
pub fn segment_text<'a>(vocabulary: &'a Vocabulary, text: &'a str) -> Vec<Word<'a>> {
    let mut paths: Vec<Option<Path>> = vec![None; text.len() + 1];
    paths[0] = Some(Path {
        cost: 0.0,
        last_word: None,
    });
    for (offset, character) in text.char_indices() {
        let Some(path) = paths[offset].clone() else {
            continue;
        };
        if character == ' ' {
            relax_path(&mut paths[offset + 1], path);
            continue;
        }
        for candidate in find_candidates(vocabulary, &text[offset..], path.last_word.as_ref()) {
            let end_offset = offset + candidate.text.len();
            let word = Word {
                text: candidate.text,
                offset,
                kind: candidate.kind,
                follows_space: text[..offset].ends_with(' '),
            };
            let extended_path = Path {
                cost: path.cost + candidate.cost,
                last_word: Some(word),
            };
            relax_path(&mut paths[end_offset], extended_path);
        }
    }
    collect_words(paths, text)
}

/// Replaces `current` when `alternative` has a lower cost.
fn relax_path<'a>(current: &mut Option<Path<'a>>, alternative: Path<'a>) {
    if current
        .as_ref()
        .is_none_or(|path| alternative.cost < path.cost)
    {
        *current = Some(alternative);
    }
}

/// Follows the cheapest path back from the end of `text`, and joins adjacent unknown words.
fn collect_words<'a>(mut paths: Vec<Option<Path<'a>>>, text: &'a str) -> Vec<Word<'a>> {
    let mut words: Vec<Word> = Vec::new();
    let mut end = text.len();
    while let Some(mut word) = paths[end].take().and_then(|path| path.last_word) {
        end = word.offset;
        if word.is_unknown()
            && let Some(next) = words.pop_if(|next| next.is_unknown() && !next.follows_space)
        {
            word.text = &text[word.offset..next.end_offset()];
        }
        words.push(word);
    }
    words.reverse();
    words
}

#[cfg(test)]
mod tests;
