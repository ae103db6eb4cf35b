//! Ranks stored phrases by the cosine similarity of their content words to those of a text.

use itertools::Itertools;
use rustc_hash::FxHashMap;

use super::segmentation::{WordKind, segment_text};
use super::tags::TagSet;
use super::vocabulary::{Headword, Vocabulary};
use crate::content::PartOfSpeech::{Adjective, Interjection, Name, Noun, Numeral, Time, Verb};
use crate::content::Phrase;
use crate::language::Language;
use crate::text::numbers::parse_numerals;

const MIN_SIMILARITY: f32 = 0.3;
/// Nouns name the subject of a text, so they count more than other words of the same frequency.
const NOUN_WEIGHT: f32 = 1.5;

#[derive(Default)]
struct Term {
    weight: f32,
    phrase_indices: Vec<usize>,
}

pub struct RelatedPhraseIndex {
    terms: FxHashMap<String, Term>,
    /// The Euclidean norm of each phrase's term weights.
    norms: Vec<f32>,
}

impl RelatedPhraseIndex {
    pub fn new(phrases: &[Phrase], vocabulary: &Vocabulary) -> Self {
        let mut terms: FxHashMap<String, Term> = FxHashMap::default();
        for (phrase_index, phrase) in phrases.iter().enumerate() {
            for (key, weight) in extract_terms(vocabulary, &phrase.wordings(vocabulary.language)[0])
            {
                let term = terms.entry(key.to_owned()).or_default();
                term.weight = weight;
                term.phrase_indices.push(phrase_index);
            }
        }
        let mut squared_norms = vec![0.0; phrases.len()];
        for term in terms.values_mut() {
            term.weight *=
                calculate_inverse_document_frequency(term.phrase_indices.len(), phrases.len());
            for &index in &term.phrase_indices {
                squared_norms[index] += term.weight.powi(2);
            }
        }
        Self {
            terms,
            norms: squared_norms.into_iter().map(f32::sqrt).collect(),
        }
    }

    /// Returns the indices of the phrases that are similar to `text`, most similar first.
    pub fn rank_phrases(&self, vocabulary: &Vocabulary, text: &str) -> Vec<usize> {
        let mut squared_text_norm = 0.0;
        let mut products: FxHashMap<usize, f32> = FxHashMap::default();
        for (key, class_weight) in extract_terms(vocabulary, text) {
            // A word that no phrase has lowers every similarity.
            let term = self.terms.get(key);
            let weight = term.map_or(
                class_weight * calculate_inverse_document_frequency(1, self.norms.len()),
                |term| term.weight,
            );
            squared_text_norm += weight.powi(2);
            for &index in term.iter().flat_map(|term| &term.phrase_indices) {
                *products.entry(index).or_default() += weight.powi(2);
            }
        }
        let text_norm = f32::sqrt(squared_text_norm);
        products
            .into_iter()
            .map(|(index, product)| (index, product / (text_norm * self.norms[index])))
            .filter(|&(_, similarity)| similarity >= MIN_SIMILARITY)
            .sorted_by(|left, right| right.1.total_cmp(&left.1).then(left.0.cmp(&right.0)))
            .map(|(index, _)| index)
            .collect()
    }
}

/// `count` is the number of phrases that contain the term.
fn calculate_inverse_document_frequency(count: usize, phrase_count: usize) -> f32 {
    (1.0 + phrase_count as f32 / count as f32).ln()
}

/// Returns the key and weight of each content word and compound part. The key is the word's
/// translation, so that synonyms such as 厕所 and 洗手间 are one term.
fn extract_terms<'a>(vocabulary: &'a Vocabulary, text: &'a str) -> Vec<(&'a str, f32)> {
    let mut headwords = Vec::new();
    for word in segment_text(vocabulary, text) {
        if let WordKind::Known(headword) = word.kind
            && !is_number(headword, vocabulary)
        {
            headwords.extend(
                find_compound_parts(vocabulary, headword)
                    .into_iter()
                    .flatten(),
            );
            headwords.push(headword);
        }
    }
    headwords
        .into_iter()
        .map(|headword| &headword.senses[0])
        .filter_map(|sense| Some((sense.translation(), get_class_weight(sense.tags)?)))
        .unique_by(|&(key, _)| key)
        .collect()
}

/// Returns `None` for a function word.
fn get_class_weight(tags: TagSet) -> Option<f32> {
    if tags.intersects(TagSet::from(Noun) | Name) {
        Some(NOUN_WEIGHT)
    } else if tags.intersects(TagSet::from(Verb) | Adjective | Time | Numeral | Interjection) {
        Some(1.0)
    } else {
        None
    }
}

fn is_number(headword: &Headword, vocabulary: &Vocabulary) -> bool {
    headword.has_preferred_sense(Numeral)
        && !parse_numerals(&headword.text, vocabulary.language).is_empty()
}

/// Splits 肚子疼 into 肚子 and 疼. The parts of a shorter word rarely keep their own meaning.
fn find_compound_parts<'a>(
    vocabulary: &'a Vocabulary,
    headword: &Headword,
) -> Option<[&'a Headword; 2]> {
    let minimum_length = match vocabulary.language {
        Language::Zh => 3,
        Language::Lo => 7,
    };
    if headword.text.chars().count() < minimum_length {
        return None;
    }
    vocabulary.find_splits(&headword.text).next()
}

#[cfg(test)]
mod tests {
    use crate::language::Direction;
    use crate::translation::test_support::get_translator;

    fn find_related(direction: Direction, text: &str) -> Vec<String> {
        let phrases = get_translator().find_related_phrases(direction, text);
        phrases
            .iter()
            .map(|phrase| phrase.wordings(direction.source())[0].clone())
            .collect()
    }

    #[test]
    fn suggests_three_phrases_about_prices_for_a_price_question() {
        let phrases = find_related(Direction::ZhLo, "多少钱");
        assert_eq!(phrases.len(), 3);
        assert!(
            phrases.iter().all(|phrase| phrase.contains("多少钱")),
            "{phrases:?}"
        );
    }

    #[test]
    fn never_suggests_the_input_itself() {
        assert!(!find_related(Direction::ZhLo, "多少钱").contains(&"多少钱？".to_owned()));
    }

    #[test]
    fn matches_lao_input_by_its_noun() {
        let phrases = find_related(Direction::LoZh, "ລາວລືມໜັງສືຜ່ານແດນ");
        assert!(phrases[0].contains("ໜັງສືຜ່ານແດນ"), "{phrases:?}");
    }

    #[test]
    fn suggests_nothing_for_function_words() {
        assert!(find_related(Direction::ZhLo, "他们的呢").is_empty());
    }
}
