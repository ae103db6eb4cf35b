//! Finds the extent of Chinese words that the lexicon lacks.
//!
//! Their characters are often words too. Without this step 汤姆 (Tom) would become "soup 姆".

use std::sync::LazyLock;

use jieba_rs::Jieba;

use super::{Word, WordKind};
use crate::content::PartOfSpeech;
use crate::translation::tags::{Category, TagSet};

// Jieba's part-of-speech tags.
const PLACE_NAME_TAG: &str = "ns";
const IDIOM_TAG: &str = "i";

static WORD_LIST: LazyLock<Jieba> = LazyLock::new(Jieba::new);

pub fn load_chinese_word_list() {
    LazyLock::force(&WORD_LIST);
}

/// Joins the single characters among `words`, the segments of `text`, that form an unknown word.
pub fn merge_unknown_chinese_words<'a>(words: &[Word<'a>], text: &'a str) -> Vec<Word<'a>> {
    let mut merged = Vec::with_capacity(words.len());
    for run in words
        .chunk_by(|left, right| is_fragment(left) && is_fragment(right) && !right.follows_space)
    {
        let content_word_count = run.iter().filter(|word| is_content_word(word)).count();
        if content_word_count > 1 || (run.len() > 1 && run.iter().any(Word::is_unknown)) {
            merge_run(&mut merged, run, text);
        } else {
            merged.extend_from_slice(run);
        }
    }
    merged
}

fn merge_run<'a>(merged: &mut Vec<Word<'a>>, mut run: &[Word<'a>], text: &'a str) {
    let run_offset = run[0].offset;
    let run_text = &text[run_offset..run[run.len() - 1].end_offset()];
    for listed_word in WORD_LIST.tag(run_text, false) {
        let end_offset = run_offset + listed_word.byte_end;
        let Some(last_index) = run.iter().position(|word| word.end_offset() == end_offset) else {
            continue;
        };
        let (parts, rest) = run.split_at(last_index + 1);
        run = rest;
        if is_compositional(listed_word.tag, parts) {
            merged.extend_from_slice(parts);
            continue;
        }
        let previous =
            merged.pop_if(|word| word.is_unknown() && word.end_offset() == parts[0].offset);
        let first = previous.as_ref().unwrap_or(&parts[0]);
        merged.push(Word {
            text: &text[first.offset..end_offset],
            kind: WordKind::Unknown,
            ..*first
        });
    }
}

fn is_compositional(tag: &str, parts: &[Word]) -> bool {
    // Jieba also tags verb phrases such as 坐船去 as names.
    let is_name = tag == PLACE_NAME_TAG
        && !parts
            .iter()
            .any(|part| part.tags().intersects(PartOfSpeech::Verb));
    let is_opaque =
        parts.len() > 1 && (is_name || tag == IDIOM_TAG) && parts.iter().all(is_content_word);
    !is_opaque && !parts.iter().any(Word::is_unknown)
}

fn is_fragment(word: &Word) -> bool {
    word.is_unknown() || (matches!(word.kind, WordKind::Known(_)) && word.is_one_character())
}

fn is_content_word(word: &Word) -> bool {
    let content_tags = TagSet::from(PartOfSpeech::Noun)
        | PartOfSpeech::Verb
        | PartOfSpeech::Adjective
        | Category::Unknown;
    word.tags().intersects(content_tags)
}
