//! A character n-gram model of the Lao lexicon and phrases, with Witten-Bell smoothing.

use itertools::Itertools;
use rustc_hash::FxHashMap;
use unicode_normalization::UnicodeNormalization;

use crate::content::LanguageContent;
use crate::text::normalize_text;
use crate::text::script::is_lao;

/// Long enough to span two syllables.
const CONTEXT_LENGTH: u32 = 6;
const ALPHABET_SIZE: f32 = 60.0;
/// Above 1, because photos hold many names and other words that the lexicon lacks.
const SMOOTHING_WEIGHT: f32 = 2.0;
/// Stands for the end of a word, and for any character that is not Lao.
pub const WORD_BOUNDARY: char = ' ';

/// The characters since the last word boundary, one byte each, the latest in the lowest byte.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct Context(u64);

impl Context {
    pub const WORD_START: Self = Self(WORD_BOUNDARY as u64);

    pub fn advance(self, character: char) -> Self {
        if is_lao(character) {
            self.append(character).truncate(CONTEXT_LENGTH)
        } else {
            Self::WORD_START
        }
    }

    fn append(self, character: char) -> Self {
        let character = if is_lao(character) {
            character
        } else {
            WORD_BOUNDARY
        };
        Self(self.0 << u8::BITS | u64::from(character) & 0xFF)
    }

    fn truncate(self, length: u32) -> Self {
        Self(self.0 & ((1 << (u8::BITS * length)) - 1))
    }

    /// From the empty suffix to the whole context.
    fn list_suffixes(self) -> impl Iterator<Item = Self> {
        let length = (u64::BITS - self.0.leading_zeros()).div_ceil(u8::BITS);
        (0..length + 1).map(move |length| self.truncate(length))
    }
}

#[derive(Default)]
struct SuccessorCounts {
    total: u32,
    distinct: u32,
}

/// Its characters are those of Tesseract's model, in which ຳ, ໜ and ໝ are decomposed.
#[derive(Default)]
pub struct LaoLanguageModel {
    ngram_counts: FxHashMap<Context, u32>,
    successors: FxHashMap<Context, SuccessorCounts>,
}

impl LaoLanguageModel {
    pub fn new(content: &LanguageContent) -> Self {
        let words = content.lexicon.iter().map(|entry| &entry.lao);
        let phrases = content.phrases.iter().flat_map(|phrase| &phrase.lao);
        Self::from_texts(words.chain(phrases).map(String::as_str))
    }

    pub fn from_texts<'a>(texts: impl IntoIterator<Item = &'a str>) -> Self {
        let mut model = Self::default();
        let list_spellings = |text: String| [text.replace("ຫຼ", "ຫລ"), text];
        for text in texts
            .into_iter()
            .map(normalize_text)
            .flat_map(list_spellings)
            .unique()
        {
            for run in text
                .split(|character| !is_lao(character))
                .filter(|run| !run.is_empty())
            {
                model.count_ngrams(run);
            }
        }
        model
    }

    /// Returns the negative natural logarithm of the probability of `character` after `context`.
    pub fn calculate_cost(&self, context: Context, character: char) -> f32 {
        if context == Context::WORD_START && !is_lao(character) {
            return 0.0;
        }
        let mut probability = 1.0 / ALPHABET_SIZE;
        for suffix in context.list_suffixes() {
            let Some(successors) = self.successors.get(&suffix) else {
                break;
            };
            let count = self
                .ngram_counts
                .get(&suffix.append(character))
                .copied()
                .unwrap_or(0);
            let unseen_weight = successors.distinct as f32 * SMOOTHING_WEIGHT;
            probability = (count as f32 + unseen_weight * probability)
                / (successors.total as f32 + unseen_weight);
        }
        -probability.ln()
    }

    fn count_ngrams(&mut self, text: &str) {
        let mut context = Context::WORD_START;
        for character in text.nfkd().chain([WORD_BOUNDARY]) {
            for suffix in context.list_suffixes() {
                let count = self
                    .ngram_counts
                    .entry(suffix.append(character))
                    .or_default();
                *count += 1;
                let successors = self.successors.entry(suffix).or_default();
                successors.total += 1;
                successors.distinct += u32::from(*count == 1);
            }
            context = context.advance(character);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_expected(word: &str, prefix: &str, character: char) -> bool {
        let context = prefix.chars().fold(Context::WORD_START, Context::advance);
        LaoLanguageModel::from_texts([word]).calculate_cost(context, character) < 1.0
    }

    #[test]
    fn expects_the_spelling_of_a_known_word() {
        assert!(is_expected("ກີບ", "ກີ", 'ບ'));
        assert!(!is_expected("ກີບ", "ກີ", 'ນ'));
    }

    #[test]
    fn learns_ligatures_in_decomposed_form() {
        assert!(is_expected("ໝູ", "ຫ", 'ມ'));
    }

    #[test]
    fn learns_both_spellings_of_ho_lo() {
        assert!(is_expected("ຫຼາຍ", "ຫລ", 'າ'));
    }
}
