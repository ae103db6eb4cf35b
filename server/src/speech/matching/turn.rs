//! Recognises a turn of a conversation, which can hold several phrases.

use std::sync::Arc;

use anyhow::Result;
use itertools::Itertools;

use super::Query;
use super::confidence::decide_recognition;
use crate::language::Language;
use crate::speech::templates::Candidate;
use crate::speech::{Clip, Recognition};

pub struct Turn {
    /// All the speech, without its pauses.
    pub whole: Query,
    /// The stretches between pauses; empty when there is no pause.
    parts: Vec<Query>,
}

impl Turn {
    pub fn new(clip: &Clip, create_query: impl Fn(&[f32]) -> Result<Query>) -> Result<Self> {
        let mut segments = clip.list_segments();
        let whole = create_query(&segments.concat())?;
        if segments.len() == 1 {
            segments.clear();
        }
        Ok(Self {
            whole,
            parts: segments.into_iter().map(create_query).try_collect()?,
        })
    }

    /// A pause either separates two phrases or is a hesitation inside one, so both are tried.
    pub fn recognize_phrases(&self, candidates: &[Arc<Candidate>]) -> Recognition {
        let recognize = |query: &Query| decide_recognition(&query.rank_candidates(candidates));
        let joined = join_parts(
            self.whole.language,
            &self.parts.iter().map(recognize).collect_vec(),
        );
        if joined.is_recognized() {
            return joined;
        }
        let whole = recognize(&self.whole);
        if whole.is_recognized() {
            return whole;
        }
        Recognition::from_alternatives(
            joined
                .alternatives
                .into_iter()
                .interleave(whole.alternatives),
        )
    }
}

/// One uncertain part makes the result uncertain, because leaving it out could change the meaning.
fn join_parts(language: Language, parts: &[Recognition]) -> Recognition {
    let join_rank = |rank: usize| {
        let texts = parts.iter().map(|part| {
            part.alternatives
                .get(rank)
                .or(part.alternatives.first())
                .unwrap_or(&part.text)
        });
        join_sentences(language, texts.filter(|text| !text.is_empty()))
    };
    if !parts.is_empty() && parts.iter().all(Recognition::is_recognized) {
        return Recognition::from_text(join_rank(0));
    }
    let rank_count = parts
        .iter()
        .map(|part| part.alternatives.len())
        .fold(1, usize::max);
    Recognition::from_alternatives(
        (0..rank_count)
            .map(join_rank)
            .filter(|text| !text.is_empty()),
    )
}

fn join_sentences<'a>(language: Language, sentences: impl Iterator<Item = &'a String>) -> String {
    let (full_stop, space) = match language {
        Language::Zh => ("。", ""),
        Language::Lo => (".", " "),
    };
    let append = |text: String, sentence: String| {
        let is_terminated = text.ends_with(['.', '?', '!', '。', '？', '！']);
        [
            text.as_str(),
            if is_terminated { "" } else { full_stop },
            space,
            &sentence,
        ]
        .concat()
    };
    sentences.cloned().reduce(append).unwrap_or_default()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_recognized(text: &str) -> Recognition {
        Recognition::from_text(text.to_owned())
    }

    fn create_uncertain(alternatives: &[&str]) -> Recognition {
        Recognition::from_alternatives(alternatives.iter().copied().map(String::from))
    }

    #[test]
    fn joins_recognized_parts_as_sentences() {
        let parts = ["你好", "多少钱？", "谢谢"].map(create_recognized);

        assert_eq!(
            join_parts(Language::Zh, &parts),
            create_recognized("你好。多少钱？谢谢")
        );
    }

    #[test]
    fn separates_lao_sentences_with_a_space() {
        let parts = ["ສະບາຍດີ", "ຂອບໃຈ"].map(create_recognized);

        assert_eq!(join_parts(Language::Lo, &parts).text, "ສະບາຍດີ. ຂອບໃຈ");
    }

    #[test]
    fn offers_each_alternative_of_an_uncertain_part() {
        let parts = [create_recognized("你好"), create_uncertain(&["四", "十"])];

        assert_eq!(
            join_parts(Language::Zh, &parts),
            create_uncertain(&["你好。四", "你好。十"])
        );
    }

    #[test]
    fn asks_before_omitting_an_unknown_part() {
        let parts = [create_uncertain(&[]), create_recognized("谢谢")];

        assert_eq!(
            join_parts(Language::Zh, &parts),
            create_uncertain(&["谢谢"])
        );
    }
}
