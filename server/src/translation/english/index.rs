//! Looks up English terms in the `en` columns of the content.

use itertools::Itertools;
use rustc_hash::FxHashMap;

use crate::content::{LexiconEntry, PartOfSpeech, Phrase};
use crate::language::Language;
use crate::text::create_match_key;
use crate::translation::segmentation::{Word, WordKind};
use crate::translation::vocabulary::{Sense, Vocabulary};

const MAX_TERM_WORD_COUNT: usize = 5;
/// The sense that a word has on menus and signs, where the lexicon lacks it or prefers another.
const SIGN_TERMS: &str = include_str!("sign_terms.tsv");
/// An inflected ending and the ending of the base form.
const INFLECTIONS: [(&str, &str); 9] = [
    ("s", ""),
    ("es", ""),
    ("ies", "y"),
    ("ves", "f"),
    ("'s", ""),
    ("ed", "e"),
    ("ed", ""),
    ("ing", "e"),
    ("ing", ""),
];

pub struct Term {
    zh: String,
    lao: String,
    pub part_of_speech: PartOfSpeech,
}

impl Term {
    pub fn get_translation(&self, target: Language) -> &str {
        match target {
            Language::Zh => &self.zh,
            Language::Lo => &self.lao,
        }
    }
}

/// One English equivalent of a lexicon entry.
struct Gloss<'a> {
    text: &'a str,
    entry: &'a LexiconEntry,
    rank: (usize, bool, bool),
    cost: f32,
}

pub struct EnglishIndex {
    terms: FxHashMap<String, Term>,
    /// Match key to phrase index.
    phrases: FxHashMap<String, usize>,
}

impl EnglishIndex {
    pub fn new(vocabulary: &Vocabulary, phrases: &[Phrase]) -> Self {
        // In both maps a later pair replaces an earlier one, so the best comes last.
        let phrase_keys = phrases
            .iter()
            .enumerate()
            .rev()
            .map(|(index, phrase)| (create_match_key(&phrase.en), index));
        Self {
            terms: rank_lexicon_terms(vocabulary)
                .rev()
                .chain(SIGN_TERMS.lines().skip(1).map(parse_sign_term))
                .collect(),
            phrases: phrase_keys.collect(),
        }
    }

    pub fn find_phrase(&self, text: &str) -> Option<usize> {
        self.phrases.get(&create_match_key(text)).copied()
    }

    /// Returns the longest term that `words` start with, and its word count.
    pub fn find_longest_term(&self, words: &[Word]) -> Option<(&Term, usize)> {
        if let Some(term) = self.find_abbreviation(words) {
            return Some((term, 2));
        }
        let latin_words = words
            .iter()
            .take(MAX_TERM_WORD_COUNT)
            .take_while(|word| matches!(word.kind, WordKind::Foreign));
        (1..=latin_words.count()).rev().find_map(|word_count| {
            let key = create_term_key(&words[..word_count].iter().map(|word| word.text).join(" "));
            Some((self.find_inflected_term(&key)?, word_count))
        })
    }

    /// Finds a word and its full stop before a number: the "No." of "No. 5" is not a prohibition.
    fn find_abbreviation(&self, words: &[Word]) -> Option<&Term> {
        match words {
            [word, stop, number, ..]
                if stop.text == "." && matches!(number.kind, WordKind::Number(_)) =>
            {
                self.terms.get(&(create_term_key(word.text) + stop.text))
            }
            _ => None,
        }
    }

    fn find_inflected_term(&self, key: &str) -> Option<&Term> {
        self.terms.get(key).or_else(|| {
            INFLECTIONS.iter().find_map(|(ending, base_ending)| {
                self.terms
                    .get(&(key.strip_suffix(ending)?.to_owned() + base_ending))
            })
        })
    }
}

/// Returns every gloss of the lexicon. A row's first gloss, a preferred row and a frequent word rank first.
fn rank_lexicon_terms(vocabulary: &Vocabulary) -> impl DoubleEndedIterator<Item = (String, Term)> {
    let mut glosses = Vec::new();
    for headword in vocabulary.headwords() {
        for (sense_index, Sense { entry, .. }) in headword.senses.iter().enumerate() {
            for (gloss_index, text) in entry.en.split("; ").enumerate() {
                glosses.push(Gloss {
                    text,
                    entry,
                    rank: (gloss_index, sense_index > 0, !entry.is_preferred_lo_zh),
                    cost: headword.cost,
                });
            }
        }
    }
    glosses.sort_by(|left, right| {
        left.rank
            .cmp(&right.rank)
            .then(left.cost.total_cmp(&right.cost))
    });
    glosses.into_iter().map(|Gloss { text, entry, .. }| {
        let term = Term {
            zh: entry.zh.clone(),
            lao: entry.lao.clone(),
            part_of_speech: entry.part_of_speech,
        };
        (create_term_key(text), term)
    })
}

fn parse_sign_term(line: &str) -> (String, Term) {
    let (english, zh, lao, part_of_speech) = line
        .split('\t')
        .collect_tuple()
        .expect("sign_terms.tsv has four columns");
    let part_of_speech = part_of_speech
        .parse()
        .expect("sign_terms.tsv has valid parts of speech");
    (
        create_term_key(english),
        Term {
            zh: zh.to_owned(),
            lao: lao.to_owned(),
            part_of_speech,
        },
    )
}

fn create_term_key(term: &str) -> String {
    term.to_lowercase().replace('-', " ").replace('’', "'")
}
