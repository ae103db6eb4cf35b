//! Translation accuracy: chrF and lexicon coverage of sentences, and exact matches of words.

use anyhow::Result;
use champa_server::config::Config;
use champa_server::content::read_language_content;
use champa_server::language::{Direction, Language};
use champa_server::text::create_match_key;
use champa_server::translation::Translator;
use itertools::Itertools;
use serde::Deserialize;

use crate::character_errors::list_characters;
use crate::dataset::Dataset;

const MAXIMUM_NGRAM_ORDER: usize = 6;
/// The weight of recall against precision.
const BETA: f64 = 2.0;

#[derive(Deserialize)]
struct Pair {
    zh: String,
    /// In `words.tsv`, the accepted answers separated by `|`.
    lo: String,
}

impl Pair {
    fn text(&self, language: Language) -> &str {
        match language {
            Language::Zh => &self.zh,
            Language::Lo => &self.lo,
        }
    }
}

pub fn run_evaluation(dataset: &Dataset, config: &Config) -> Result<()> {
    let translator = Translator::new(&read_language_content(&config.content_directory)?);
    for file_name in ["everyday.tsv", "news.tsv"] {
        let pairs = dataset.read_rows(file_name)?;
        for direction in [Direction::ZhLo, Direction::LoZh] {
            println!(
                "{file_name} {direction}: {}",
                score_sentences(&translator, direction, &pairs)
            );
        }
    }
    println!(
        "words.tsv zh-lo: {}",
        score_words(&translator, &dataset.read_rows("words.tsv")?)
    );
    Ok(())
}

fn score_sentences(translator: &Translator, direction: Direction, pairs: &[Pair]) -> String {
    let mut covered_count = 0;
    let mut outputs = Vec::new();
    for pair in pairs {
        let translation = translator.translate(direction, pair.text(direction.source()));
        covered_count += usize::from(translation.unknown_words.is_empty());
        outputs.push([&translation.target, pair.text(direction.target())].map(list_characters));
    }
    format!(
        "chrF {:.1}, no unknown word in {covered_count} of {} sentences",
        calculate_chrf(&outputs),
        pairs.len()
    )
}

fn score_words(translator: &Translator, pairs: &[Pair]) -> String {
    let correct_pairs = pairs.iter().filter(|pair| {
        let key = create_match_key(&translator.translate(Direction::ZhLo, &pair.zh).target);
        pair.lo.split('|').map(create_match_key).contains(&key)
    });
    format!(
        "a listed answer for {} of {} words",
        correct_pairs.count(),
        pairs.len()
    )
}

/// Returns the corpus-level chrF, from 0 to 100, of `[hypothesis, reference]` pairs.
fn calculate_chrf(outputs: &[[Vec<char>; 2]]) -> f64 {
    let (mut precision, mut recall) = (0.0, 0.0);
    for order in 1..=MAXIMUM_NGRAM_ORDER {
        let (mut match_count, mut hypothesis_count, mut reference_count) = (0, 0, 0);
        for [hypothesis, reference] in outputs {
            let reference_ngrams = reference.windows(order).counts();
            for (ngram, count) in hypothesis.windows(order).counts() {
                match_count += count.min(reference_ngrams.get(ngram).copied().unwrap_or(0));
                hypothesis_count += count;
            }
            reference_count += reference.windows(order).len();
        }
        precision += match_count as f64 / hypothesis_count as f64;
        recall += match_count as f64 / reference_count as f64;
    }
    let f_score = (1.0 + BETA.powi(2)) * precision * recall / (BETA.powi(2) * precision + recall);
    100.0 * f_score / MAXIMUM_NGRAM_ORDER as f64
}
