//! The texts that the built-in recogniser knows.

use itertools::{Itertools, chain};

use crate::audio::Utterance;
use crate::content::Phrase;
use crate::courses::manifest::CourseManifest;
use crate::language::{Direction, Language};
use crate::text::numbers::{Number, spell_number, spell_out_numbers};
use crate::text::{create_match_key, normalize_text};
use crate::translation::Translator;

/// A phrase's next wording is about as common as the phrase this many rows further down.
const ROWS_PER_WORDING: usize = 25;
/// Phrases, numbers and course words are merged at this many phrases for each of the others.
const PHRASES_PER_WORD: usize = 4;

#[derive(Debug, Clone)]
pub struct VocabularyEntry {
    pub language: Language,
    pub text: String,
    /// As spoken: numbers are spelled out.
    pub words: Vec<String>,
    pub utterance: Utterance,
    /// Equal for texts with the same translation. Confusing those is harmless.
    pub meaning: String,
}

impl VocabularyEntry {
    pub fn new(translator: &Translator, language: Language, text: &str) -> Self {
        let translation = translator
            .translate(Direction::from_source(language), text)
            .target;
        Self {
            language,
            text: text.to_owned(),
            words: translator.segment_words(
                language,
                &spell_out_numbers(&normalize_text(text), language),
            ),
            utterance: Utterance::new(translator, language, text),
            meaning: create_match_key(if translation.is_empty() {
                text
            } else {
                &translation
            }),
        }
    }
}

/// Lists the phrases, course words, numbers and prices of both languages, most common first.
pub fn list_vocabulary(
    translator: &Translator,
    phrases: &[Phrase],
    courses: &[CourseManifest],
) -> Vec<VocabularyEntry> {
    let [chinese, lao] = [Language::Zh, Language::Lo].map(|language| {
        list_texts(language, phrases, courses)
            .into_iter()
            .map(move |text| VocabularyEntry::new(translator, language, &text))
    });
    chinese
        .interleave(lao)
        .filter(|entry| !entry.utterance.is_empty())
        .collect()
}

fn list_texts(language: Language, phrases: &[Phrase], courses: &[CourseManifest]) -> Vec<String> {
    let words = list_numbers(language)
        .into_iter()
        .interleave(list_course_words(language, courses));
    let ranked_words = (0..).step_by(PHRASES_PER_WORD).zip(words);
    list_wordings(language, phrases)
        .into_iter()
        .enumerate()
        .merge_by(ranked_words, |a, b| a.0 <= b.0)
        .map(|(_, text)| text)
        .unique_by(|text| create_match_key(text))
        .collect()
}

/// Each topic lists its most useful phrase first, so the topics take turns.
fn list_wordings(language: Language, phrases: &[Phrase]) -> Vec<String> {
    let mut wordings = Vec::new();
    for topic in phrases.chunk_by(|a, b| a.topic == b.topic) {
        for (row_index, phrase) in topic.iter().enumerate() {
            wordings.extend(
                (row_index..)
                    .step_by(ROWS_PER_WORDING)
                    .zip(phrase.wordings(language)),
            );
        }
    }
    wordings.sort_by_key(|&(rank, _)| rank);
    wordings.into_iter().map(|(_, text)| text.clone()).collect()
}

fn list_course_words(
    language: Language,
    courses: &[CourseManifest],
) -> impl Iterator<Item = String> {
    let words = courses.iter().flat_map(|course| &course.words);
    words.map(move |word| match language {
        Language::Zh => word.zh.clone(),
        Language::Lo => word.lao.clone(),
    })
}

fn list_numbers(language: Language) -> Vec<String> {
    let (kip, yuan) = match language {
        Language::Zh => ("基普", "块"),
        Language::Lo => ("ກີບ", "ຢວນ"),
    };
    let counts = chain!(0..100, (100..1_000).step_by(50));
    let kip_amounts = chain!(
        (1_000..20_000).step_by(1_000),
        (20_000..100_000).step_by(5_000),
        (100_000..200_000).step_by(10_000),
        (200_000..1_000_000).step_by(50_000),
        (1_000_000..=10_000_000).step_by(1_000_000),
    );
    let yuan_amounts = chain!(3..20, (20..100).step_by(5), (100..=1_000).step_by(100));
    let spell = |value| spell_number(Number::from_integer(value), language);
    let prices = kip_amounts.flat_map(|amount| [spell(amount), spell(amount) + kip]);
    let prices = prices.chain(yuan_amounts.map(|amount| spell(amount) + yuan));
    counts.map(spell).interleave(prices).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_phrase(topic: &str, wordings: &str) -> Phrase {
        Phrase {
            id: wordings.to_owned(),
            topic: topic.to_owned(),
            zh: wordings.split('|').map(String::from).collect(),
            lao: Vec::new(),
            en: String::new(),
        }
    }

    #[test]
    fn the_first_phrase_of_every_topic_precedes_later_rows_and_wordings() {
        let phrases = [
            create_phrase("basics", "你好|您好"),
            create_phrase("basics", "再见"),
            create_phrase("food", "好吃"),
        ];

        assert_eq!(
            list_wordings(Language::Zh, &phrases),
            ["你好", "好吃", "再见", "您好"]
        );
    }

    #[test]
    fn lists_prices_in_both_languages() {
        assert!(list_numbers(Language::Lo).contains(&"ຊາວຫ້າພັນກີບ".to_owned()));
        assert!(list_numbers(Language::Zh).contains(&"两万五千基普".to_owned()));
    }

    #[test]
    fn lists_an_exact_match_once() {
        let phrases = [
            create_phrase("basics", "你好"),
            create_phrase("social", "你好！"),
        ];

        let texts = list_texts(Language::Zh, &phrases, &[]);

        assert_eq!(
            texts.iter().filter(|text| text.starts_with("你好")).count(),
            1
        );
    }
}
