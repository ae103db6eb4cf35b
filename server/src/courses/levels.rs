//! Derives a unit's levels from its words.

use super::manifest::QuestionType::{Handwrite, ListenPick, Match, Memory, Repeat, Spell};
use super::manifest::{Level, QuestionType};

/// Each of these levels introduces a third of the words, and moves from hearing towards writing.
const INTRODUCTION_TYPES: [&[QuestionType]; 3] = [
    &[ListenPick, Match, Repeat],
    &[ListenPick, Memory, Spell, Repeat],
    &[ListenPick, Match, Spell, Handwrite],
];
const REVIEW_TYPES: &[QuestionType] = &[Repeat, ListenPick, Match, Spell, Handwrite, Memory];
/// The smallest match or memory board.
const MIN_LEVEL_WORD_COUNT: usize = 3;
pub const MIN_UNIT_WORD_COUNT: usize = MIN_LEVEL_WORD_COUNT * INTRODUCTION_TYPES.len();

/// Returns three levels that introduce the words, and a fourth that reviews them all.
pub fn derive_levels(unit_id: &str, word_ids: &[String]) -> Vec<Level> {
    let get_boundary = |index: usize| index * word_ids.len() / INTRODUCTION_TYPES.len();
    INTRODUCTION_TYPES
        .into_iter()
        .enumerate()
        .map(|(index, types)| {
            (
                types,
                &word_ids[get_boundary(index)..get_boundary(index + 1)],
            )
        })
        .chain([(REVIEW_TYPES, word_ids)])
        .zip(1..)
        .map(|((question_types, word_ids), number)| Level {
            id: format!("{unit_id}-level-{number}"),
            unit_id: unit_id.to_owned(),
            question_types: question_types.to_vec(),
            word_ids: word_ids.to_vec(),
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use itertools::Itertools;

    use super::*;

    fn create_word_ids(count: usize) -> Vec<String> {
        (0..count).map(|index| index.to_string()).collect()
    }

    #[test]
    fn introduces_each_word_once_in_the_first_three_levels() {
        for word_ids in (MIN_UNIT_WORD_COUNT..=30).map(create_word_ids) {
            let levels = derive_levels("unit", &word_ids).into_iter().take(3);
            assert_eq!(
                levels.flat_map(|level| level.word_ids).collect_vec(),
                word_ids
            );
        }
    }

    #[test]
    fn uses_all_six_question_types_before_the_review() {
        let levels = derive_levels("unit", &create_word_ids(20))
            .into_iter()
            .take(3);
        assert_eq!(
            levels
                .flat_map(|level| level.question_types)
                .unique()
                .count(),
            6
        );
    }

    #[test]
    fn reviews_every_word_in_the_fourth_level() {
        let word_ids = create_word_ids(20);
        assert_eq!(derive_levels("unit", &word_ids)[3].word_ids, word_ids);
    }
}
