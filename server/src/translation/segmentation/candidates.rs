//! The words that can start at one position of a text, with their costs.
//!
//! A cost is a negative log probability. Lexicon words cost between about 7 and 15.

use super::lao_spelling::{has_vowel, is_spelling_variant, is_word_boundary};
use super::verbatim::read_verbatim_word;
use super::{Word, WordKind};
use crate::content::PartOfSpeech;
use crate::language::Language;
use crate::text::numbers::{
    Notation, format_numeral, parse_clock_time, parse_numerals, spell_number,
};
use crate::text::script::{LAO_REPETITION_MARK, is_in_script};
use crate::translation::vocabulary::{Headword, Vocabulary};

const NUMBER_COST: f32 = 10.0;
/// High enough that two correctly spelled words win: ໄປ ຊື້ (go buy) is not ໄປຊື່ (go straight).
const SPELLING_VARIANT_COST: f32 = 11.0;
const CLASSIFIER_COST: f32 = 7.5;
/// A number is usually followed by a classifier: 三个人 is 三 个 人, not 三 个人.
const MISSING_CLASSIFIER_COST: f32 = 8.5;
const UNKNOWN_WORD_COST: f32 = 16.0;
const UNKNOWN_CHARACTER_COST: f32 = 5.5;
/// A stray consonant shows that the neighbouring syllable is part of the unknown word too.
const MISSING_VOWEL_COST: f32 = 20.0;
const MAX_LAO_SYLLABLE_LENGTH: usize = 7;

pub struct Candidate<'a> {
    pub text: &'a str,
    pub kind: WordKind<'a>,
    pub cost: f32,
}

/// Returns at least one word that starts the non-empty `text`.
pub fn find_candidates<'a>(
    vocabulary: &'a Vocabulary,
    text: &'a str,
    previous: Option<&Word>,
) -> Vec<Candidate<'a>> {
    let language = vocabulary.language;
    if let Some(time) = parse_clock_time(text) {
        return vec![Candidate {
            text: &text[..time.byte_count],
            kind: WordKind::ClockTime,
            cost: NUMBER_COST,
        }];
    }
    let follows_number = previous.is_some_and(|word| word.tags().intersects(PartOfSpeech::Numeral));
    let mut candidates: Vec<_> = vocabulary
        .find_prefixes(text)
        .filter(|&(prefix, headword)| {
            !headword.is_split_compound || (previous.is_none() && prefix == text)
        })
        .filter_map(|(prefix, headword)| create_known_word(text, prefix, headword))
        .collect();
    add_numbers(&mut candidates, text, language, follows_number);
    if text.starts_with(|character| is_in_script(character, language)) {
        add_unknown_words(&mut candidates, text, language);
    } else if !candidates
        .iter()
        .any(|candidate| matches!(candidate.kind, WordKind::Number(_)))
    {
        let (text, kind) = read_verbatim_word(text, language);
        candidates.push(Candidate {
            text,
            kind,
            cost: UNKNOWN_WORD_COST,
        });
    }
    if follows_number {
        candidates.iter_mut().for_each(favor_classifier);
    }
    candidates
}

fn create_known_word<'a>(
    text: &'a str,
    prefix: &str,
    headword: &'a Headword,
) -> Option<Candidate<'a>> {
    if !is_word_boundary(text, prefix.len()) {
        return None;
    }
    // The content has slots in place of most numbers, so its counts underrate them.
    let cost = match (
        prefix == headword.text,
        headword.has_sense(PartOfSpeech::Numeral),
    ) {
        (true, true) => headword.cost.min(NUMBER_COST),
        (true, false) => headword.cost,
        (false, false) if is_spelling_variant(prefix, &headword.text) => {
            headword.cost + SPELLING_VARIANT_COST
        }
        // A guess never makes a number: ຫາ (to) is not ຫ້າ (five).
        (false, _) => return None,
    };
    let rest = &text[prefix.len()..];
    let rest = rest
        .trim_start_matches(' ')
        .strip_prefix(LAO_REPETITION_MARK)
        .unwrap_or(rest);
    Some(Candidate {
        text: &text[..text.len() - rest.len()],
        kind: WordKind::Known(headword),
        cost,
    })
}

fn favor_classifier(candidate: &mut Candidate) {
    match candidate.kind {
        WordKind::Known(headword)
            if headword.has_sense(PartOfSpeech::Classifier) && candidate.text == headword.text =>
        {
            candidate.cost = CLASSIFIER_COST
        }
        _ => candidate.cost += MISSING_CLASSIFIER_COST,
    }
}

fn add_numbers<'a>(
    candidates: &mut Vec<Candidate<'a>>,
    text: &'a str,
    language: Language,
    follows_number: bool,
) {
    let target = language.opposite();
    for numeral in parse_numerals(text, language) {
        let number_text = &text[..numeral.byte_count];
        let is_headword = candidates
            .iter()
            .any(|candidate| candidate.text == number_text);
        if is_headword || !is_word_boundary(text, numeral.byte_count) {
            continue;
        }
        // In the estimate 三四百 the multiplier also belongs to the previous number.
        let translation = if follows_number && numeral.notation == Notation::Words {
            spell_number(numeral.value, target)
        } else {
            format_numeral(numeral, target)
        };
        candidates.push(Candidate {
            text: number_text,
            kind: WordKind::Number(translation),
            cost: NUMBER_COST,
        });
    }
}

/// Adds each prefix of `text` that can be a syllable.
fn add_unknown_words<'a>(candidates: &mut Vec<Candidate<'a>>, text: &'a str, language: Language) {
    let maximum_length = match language {
        Language::Zh => 1,
        Language::Lo => MAX_LAO_SYLLABLE_LENGTH,
    };
    let letters = text
        .char_indices()
        .take_while(|&(_, character)| is_in_script(character, language));
    for (index, (offset, character)) in letters.take(maximum_length).enumerate() {
        let prefix = &text[..offset + character.len_utf8()];
        let is_syllable =
            language == Language::Zh || (has_vowel(prefix) && is_word_boundary(text, prefix.len()));
        let cost = UNKNOWN_WORD_COST + (index + 1) as f32 * UNKNOWN_CHARACTER_COST;
        if is_syllable {
            candidates.push(Candidate {
                text: prefix,
                kind: WordKind::Unknown,
                cost,
            });
        } else if index == 0 {
            candidates.push(Candidate {
                text: prefix,
                kind: WordKind::Unknown,
                cost: cost + MISSING_VOWEL_COST,
            });
        }
    }
}
