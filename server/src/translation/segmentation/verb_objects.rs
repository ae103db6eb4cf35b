//! Regroups verbs that the lexicon lists together with their object, such as "take medicine".

use super::{Word, WordKind};
use crate::content::PartOfSpeech::{Classifier, Noun, Numeral, Verb};
use crate::content::SemanticClass::{Colour, Country, Currency, Duration, Unit};
use crate::language::Language;
use crate::translation::tags::{Feature, TagSet};
use crate::translation::vocabulary::Vocabulary;

/// Lao words that modify the noun before them.
const NOUN_MODIFIERS: [&str; 6] = ["ນີ້", "ນັ້ນ", "ໃດ", "ຫຍັງ", "ຂອງ", "ອື່ນ"];
/// Lao classifiers that count an action instead of a noun.
const ACTION_CLASSIFIERS: [&str; 2] = ["ເທື່ອ", "ຄັ້ງ"];
/// Chinese words other than quantities that can separate a verb from its object.
const INFIXES: [&str; 5] = ["了", "过", "完", "一下", "一会儿"];
const MAX_INFIX_COUNT: usize = 4;

pub fn regroup_verb_objects<'a>(
    vocabulary: &'a Vocabulary,
    mut words: &[Word<'a>],
) -> Vec<Word<'a>> {
    let mut regrouped = Vec::with_capacity(words.len());
    while let Some(word) = words.split_off_first() {
        if let Some((verb, infixes)) = join_separated_verb(vocabulary, word, words) {
            regrouped.push(verb);
            regrouped.extend_from_slice(infixes);
            words = &words[infixes.len() + 1..];
        } else if let Some(verb_and_object) = split_modified_object(vocabulary, word, words) {
            regrouped.extend(verb_and_object);
        } else {
            regrouped.push(word.clone());
        }
    }
    regrouped
}

/// Finds 洗澡 in 洗 了 两 次 澡, and returns it with the words between its parts.
fn join_separated_verb<'a, 'words>(
    vocabulary: &'a Vocabulary,
    verb: &Word<'a>,
    following: &'words [Word<'a>],
) -> Option<(Word<'a>, &'words [Word<'a>])> {
    if !verb.tags().intersects(Feature::Short) {
        return None;
    }
    // Other quantities count the object, which then is a noun of its own: 吃两片药.
    let is_infix = |word: &&Word| {
        INFIXES.contains(&word.text)
            || matches!(word.text, "个" | "次")
            || word.tags().intersects(TagSet::from(Numeral) | Duration)
    };
    let infix_count = following
        .iter()
        .take(MAX_INFIX_COUNT)
        .take_while(is_infix)
        .count();
    let object = following.get(infix_count).filter(|_| infix_count > 0)?;
    // In 开一张发票, 张 is the classifier of the number, not a part of 开张.
    let follows_number = following[infix_count - 1].tags().intersects(Numeral);
    if follows_number && object.tags().intersects(Classifier) {
        return None;
    }
    let headword = vocabulary
        .get_headword(&[verb.text, object.text].concat())
        .filter(|headword| headword.has_preferred_sense(Verb))?;
    Some((
        Word {
            text: &headword.text,
            kind: WordKind::Known(headword),
            ..*verb
        },
        &following[..infix_count],
    ))
}

/// Splits ກິນຢາ before ນີ້, which modifies only the medicine.
fn split_modified_object<'a>(
    vocabulary: &'a Vocabulary,
    word: &Word<'a>,
    following: &[Word],
) -> Option<[Word<'a>; 2]> {
    if vocabulary.language != Language::Lo
        || !word.tags().intersects(Verb)
        || !starts_with_noun_modifier(following)
    {
        return None;
    }
    let [verb, object] = vocabulary.find_splits(word.text).find(|[verb, object]| {
        verb.has_preferred_sense(Verb) && object.has_preferred_sense(Noun)
    })?;
    Some([
        Word {
            text: &verb.text,
            kind: WordKind::Known(verb),
            ..*word
        },
        Word {
            text: &object.text,
            offset: word.offset + verb.text.len(),
            kind: WordKind::Known(object),
            follows_space: false,
        },
    ])
}

fn starts_with_noun_modifier(words: &[Word]) -> bool {
    match words {
        [number, unit, ..] if number.tags().intersects(Numeral) => {
            let is_measure = unit
                .tags()
                .intersects(TagSet::from(Duration) | Unit | Currency);
            unit.tags().intersects(TagSet::from(Classifier) | Noun)
                && !is_measure
                && !ACTION_CLASSIFIERS.contains(&unit.lemma())
        }
        [word, ..] => {
            NOUN_MODIFIERS.contains(&word.lemma())
                || word.tags().intersects(TagSet::from(Country) | Colour)
        }
        [] => false,
    }
}
