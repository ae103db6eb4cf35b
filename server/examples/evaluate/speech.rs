//! Measures the built-in recogniser on human recordings. `docs/speech.md` defines the measures.

use std::sync::Arc;

use anyhow::Result;
use champa_server::config::Config;
use champa_server::content::read_content;
use champa_server::language::Language;
use champa_server::speech::matching::{Ranking, verify_expected_text};
use champa_server::speech::templates::Candidate;
use champa_server::speech::{Clip, Recognizer, VocabularyEntry, list_vocabulary};
use champa_server::text::create_match_key;
use champa_server::translation::Translator;
use fastrand::Rng;
use itertools::Itertools;
use rayon::prelude::*;
use rustc_hash::FxHashMap;

use crate::data_files::{ManifestRow, load_clip};
use crate::dataset::Dataset;

/// Directories of clips with a `manifest.tsv`. Those that are absent are skipped.
const CORPORA: [(&str, Language); 6] = [
    ("lao-phrases", Language::Lo),
    ("lao-southern", Language::Lo),
    ("lao-unseen", Language::Lo),
    ("lao-words", Language::Lo),
    ("mandarin", Language::Zh),
    ("mandarin-phrases", Language::Zh),
];
const SHORT_LIST_LENGTH: usize = 500;
const UNRELATED_TEXTS_PER_CLIP: usize = 10;
/// The app's pass mark for a Repeat question.
const PASSING_SIMILARITY: f64 = 0.6;

struct Trial {
    clip: Clip,
    target: Arc<Candidate>,
}

struct Corpus {
    trials: Vec<Trial>,
    /// The server's candidates in the corpus's language, and the texts of the trials.
    candidates: Vec<Arc<Candidate>>,
}

/// A measure, and whether one attempt counts towards it.
type Outcome = (&'static str, bool);

pub async fn evaluate_speech(dataset: &Dataset, config: &Config) -> Result<()> {
    let content = read_content(&config.content_directory)?;
    let translator = Translator::new(&content.language);
    let recognizer = Recognizer::load(config)?;
    let vocabulary = list_vocabulary(&translator, &content.language.phrases, &content.courses);
    for (name, language) in CORPORA {
        if !dataset.directory.join(name).is_dir() {
            println!("  {name}: not in the data directory");
            continue;
        }
        let rows: Vec<ManifestRow> = dataset.read_rows(&format!("{name}/manifest.tsv"))?;
        let spoken_entries = rows
            .iter()
            .map(|row| VocabularyEntry::new(&translator, language, &row.text));
        let entries = vocabulary
            .iter()
            .cloned()
            .chain(spoken_entries)
            .unique_by(|entry| (entry.language, create_match_key(&entry.text)));
        let report_progress =
            |built: &[_]| eprintln!("  building templates: {} texts", built.len());
        let mut candidates = recognizer
            .builder
            .build_candidates(entries.collect(), report_progress)
            .await?;
        candidates.retain(|candidate| candidate.entry.language == language);
        // The build order depends on what was cached.
        candidates.sort_by(|a, b| a.entry.text.cmp(&b.entry.text));
        let trials = load_trials(dataset, name, &rows, &candidates).await?;
        println!(
            "  {name}: {} clips, {} texts in the full list",
            trials.len(),
            candidates.len()
        );
        print_rates(&Corpus { trials, candidates }.run_trials(&recognizer)?);
    }
    Ok(())
}

async fn load_trials(
    dataset: &Dataset,
    name: &str,
    rows: &[ManifestRow],
    candidates: &[Arc<Candidate>],
) -> Result<Vec<Trial>> {
    let candidates_by_key: FxHashMap<_, _> = candidates
        .iter()
        .map(|candidate| (create_match_key(&candidate.entry.text), candidate))
        .collect();
    let mut trials = Vec::new();
    for row in rows {
        trials.push(Trial {
            clip: load_clip(&dataset.directory.join(name), &row.file).await?,
            target: Arc::clone(candidates_by_key[&create_match_key(&row.text)]),
        });
    }
    Ok(trials)
}

impl Corpus {
    fn run_trials(&self, recognizer: &Recognizer) -> Result<Vec<Outcome>> {
        let trials = self.trials.par_iter().enumerate();
        let outcomes = trials.map(|(index, trial)| {
            self.run_trial(recognizer, trial, &mut Rng::with_seed(index as u64))
        });
        Ok(outcomes.collect::<Result<Vec<_>>>()?.concat())
    }

    fn run_trial(
        &self,
        recognizer: &Recognizer,
        Trial { clip, target }: &Trial,
        random: &mut Rng,
    ) -> Result<Vec<Outcome>> {
        let language = target.entry.language;
        let (equivalents, others): (Vec<_>, Vec<_>) = self
            .candidates
            .iter()
            .cloned()
            .partition(|candidate| candidate.entry.meaning == target.entry.meaning);
        let is_correct = |text: &String| {
            equivalents
                .iter()
                .any(|candidate| candidate.entry.text == *text)
        };
        let mut short_list = random.choose_multiple(others.iter().cloned(), SHORT_LIST_LENGTH - 1);
        short_list.push(Arc::clone(target));

        let turn = recognizer.analyze_clip(language, clip)?;
        let short_ranking = turn.whole.rank_candidates(&short_list);
        let ranking = turn.whole.rank_candidates(&self.candidates);
        let listed = turn.recognize_phrases(&self.candidates);
        let mut outcomes = vec![
            ("top-1 among 500", is_within_top(&short_ranking, target, 1)),
            ("top-3 among 500", is_within_top(&short_ranking, target, 3)),
            ("top-1 in the full list", is_within_top(&ranking, target, 1)),
            ("top-3 in the full list", is_within_top(&ranking, target, 3)),
            (
                "in the list: confident and correct",
                is_correct(&listed.text),
            ),
            (
                "in the list: confident and wrong",
                listed.is_recognized() && !is_correct(&listed.text),
            ),
            (
                "in the list: offered as a choice",
                listed.alternatives.iter().any(is_correct),
            ),
            (
                "outside the list: confident",
                turn.recognize_phrases(&others).is_recognized(),
            ),
            (
                "expectedText: correct speech passes",
                is_passing(&ranking, target),
            ),
        ];
        let unrelated_trials = self
            .trials
            .iter()
            .filter(|trial| !is_correct(&trial.target.entry.text));
        for trial in random.choose_multiple(unrelated_trials, UNRELATED_TEXTS_PER_CLIP) {
            outcomes.push((
                "expectedText: unrelated speech passes",
                is_passing(&ranking, &trial.target),
            ));
        }
        Ok(outcomes)
    }
}

fn is_within_top(ranking: &Ranking, target: &Candidate, rank_count: usize) -> bool {
    let meanings = ranking.matches.iter().map(|matched| &matched.entry.meaning);
    meanings
        .unique()
        .take(rank_count)
        .any(|meaning| *meaning == target.entry.meaning)
}

fn is_passing(ranking: &Ranking, expected: &Candidate) -> bool {
    let heard_text = verify_expected_text(ranking, expected).text;
    strsim::normalized_levenshtein(
        &create_match_key(&heard_text),
        &create_match_key(&expected.entry.text),
    ) >= PASSING_SIMILARITY
}

fn print_rates(outcomes: &[Outcome]) {
    let counts = outcomes.iter().copied().counts();
    for measure in outcomes.iter().map(|&(measure, _)| measure).unique() {
        let [hit_count, miss_count] =
            [true, false].map(|is_hit| counts.get(&(measure, is_hit)).copied().unwrap_or(0));
        let attempt_count = hit_count + miss_count;
        let percentage = 100.0 * hit_count as f64 / attempt_count as f64;
        println!("    {measure:<40} {percentage:>5.1}%  ({hit_count} of {attempt_count})");
    }
}
