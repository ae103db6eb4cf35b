//! Keeps a foreign name whole when some of its syllables are also words.

use super::{Word, WordKind};
use crate::text::script::is_lao;

/// Words that Chinese also uses for their sound alone.
const TRANSLITERATION_CHARACTERS: &str = "马西克拉加布提皮顿米达卡塔根瓦沙雷金约托戴";
const MAX_LAO_NAME_SYLLABLE_LENGTH: usize = 4;

/// Extends each unknown word among `words`, the segments of `text`, over the syllables beside it.
pub fn merge_name_syllables<'a>(words: &[Word<'a>], text: &'a str) -> Vec<Word<'a>> {
    let mut merged = Vec::with_capacity(words.len());
    for run in words.chunk_by(|left, right| {
        is_name_syllable(left) && is_name_syllable(right) && !right.follows_space
    }) {
        if let [first, .., last] = run
            && run.iter().any(Word::is_unknown)
        {
            merged.push(Word {
                text: &text[first.offset..last.end_offset()],
                kind: WordKind::Unknown,
                ..*first
            });
        } else {
            merged.extend_from_slice(run);
        }
    }
    merged
}

fn is_name_syllable(word: &Word) -> bool {
    match word.kind {
        WordKind::Known(_) if word.is_one_character() => {
            TRANSLITERATION_CHARACTERS.contains(word.text)
        }
        WordKind::Known(headword) => {
            word.text.starts_with(is_lao)
                && headword.corpus_count == 0
                && word.text.chars().count() <= MAX_LAO_NAME_SYLLABLE_LENGTH
        }
        _ => word.is_unknown(),
    }
}
