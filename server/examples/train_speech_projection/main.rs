//! Trains `src/speech/templates/projection.bin`. `docs/speech.md` has the command.
//!
//! The same text is spoken by a person or a template voice, also through a simulated room and
//! microphone, and by a synthetic voice. Aligned frames then differ in everything except their
//! phones. No evaluation recording is used.

mod alignment;
mod degradation;
mod prompts;
mod training;

use std::fs;
use std::path::PathBuf;

use anyhow::Result;
use champa_server::audio::Synthesizer;
use champa_server::config::Config;
use champa_server::content::read_content;
use champa_server::language::Language;
use champa_server::speech::templates::{Embedder, TemplateVoice, prepare_speech};
use champa_server::speech::{VocabularyEntry, list_vocabulary};
use champa_server::translation::Translator;
use clap::Parser;
use fastrand::Rng;
use itertools::Itertools;
use ndarray::{Axis, concatenate};
use rayon::prelude::*;

use crate::alignment::{Sample, align_samples};
use crate::prompts::{ParallelSpeech, load_prompts};
use crate::training::{Source, create_random_projection, train_projection};

const OUTPUT_PATH: &str = "src/speech/templates/projection.bin";
const TEXTS_PER_LANGUAGE: usize = 1000;
const TEXTS_PER_JOB: usize = 100;
/// Short texts align more reliably.
const MAX_SYLLABLE_COUNT: usize = 4;
// The share of each batch. Lao has no human voice, so it only adds sounds that the others lack.
const PROMPT_FRACTION: f32 = 0.66;
const CHINESE_FRACTION: f32 = 0.24;
const LAO_FRACTION: f32 = 0.1;
/// Each round aligns the samples with the projection so far, then trains for this many steps.
const ROUND_STEP_COUNTS: [usize; 3] = [500, 500, 3000];

#[derive(Parser)]
struct Arguments {
    /// Holds `asterisk/sounds` and `doc` of the asterisk-core-sounds packages
    #[arg(long, default_value = "/usr/share")]
    share_directory: PathBuf,
    #[command(flatten)]
    config: Config,
}

#[tokio::main]
async fn main() -> Result<()> {
    let Arguments {
        share_directory,
        config,
    } = Arguments::parse();
    let mut random = Rng::with_seed(1);
    let embedder = Embedder::load(&config.speech_model_directory)?;
    let mut corpora = vec![(
        create_samples(&embedder, &load_prompts(&share_directory).await?)?,
        PROMPT_FRACTION,
    )];
    for (language, fraction) in [
        (Language::Zh, CHINESE_FRACTION),
        (Language::Lo, LAO_FRACTION),
    ] {
        let entries = select_entries(&config, language, &mut random)?;
        let speech = synthesize_entries(&config, &entries).await?;
        corpora.push((create_samples(&embedder, &speech)?, fraction));
    }

    let inputs = corpora
        .iter()
        .flat_map(|(samples, _)| samples)
        .flat_map(|sample| [sample.queries[1].view(), sample.templates[0].view()])
        .collect_vec();
    let mut projection = create_random_projection(&concatenate(Axis(0), &inputs)?, &mut random);
    for step_count in ROUND_STEP_COUNTS {
        let sources = corpora
            .iter()
            .map(|(samples, fraction)| Source {
                pairs: align_samples(samples, &projection),
                fraction: *fraction,
            })
            .collect_vec();
        let loss = train_projection(&mut projection, &sources, step_count, &mut random);
        println!("loss after {step_count} steps: {loss:.2}");
    }
    fs::write(OUTPUT_PATH, projection.to_bytes())?;
    println!("wrote {OUTPUT_PATH}");
    Ok(())
}

fn select_entries(
    config: &Config,
    language: Language,
    random: &mut Rng,
) -> Result<Vec<VocabularyEntry>> {
    let content = read_content(&config.content_directory)?;
    let translator = Translator::new(&content.language);
    let mut entries = list_vocabulary(&translator, &content.language.phrases, &content.courses);
    entries.retain(|entry| {
        entry.language == language && entry.utterance.count_syllables() <= MAX_SYLLABLE_COUNT
    });
    Ok(random.choose_multiple(entries, TEXTS_PER_LANGUAGE))
}

/// The male voice is the query, because its Chinese is a person's.
async fn synthesize_entries(
    config: &Config,
    entries: &[VocabularyEntry],
) -> Result<Vec<ParallelSpeech>> {
    let [male_voice, female_voice] =
        TemplateVoice::create_pair(Synthesizer::new(&config.gcin_voice_directory));
    let male_clips = male_voice.synthesize_entries(entries).await?;
    let female_clips = female_voice.synthesize_entries(entries).await?;
    let create_speech = |(male_clip, female_clip): (&Vec<f32>, &Vec<f32>)| ParallelSpeech {
        query: prepare_speech(male_clip),
        templates: vec![prepare_speech(female_clip)],
    };
    Ok(male_clips
        .iter()
        .zip(&female_clips)
        .map(create_speech)
        .collect())
}

fn create_samples(embedder: &Embedder, corpus: &[ParallelSpeech]) -> Result<Vec<Sample>> {
    println!("embedding {} texts", corpus.len());
    // A worker that waits for the embedder's pool starts another job on the same stack, so the
    // jobs must be few.
    let indexed_speech = corpus.par_iter().enumerate().with_min_len(TEXTS_PER_JOB);
    indexed_speech
        .map(|(index, speech)| Sample::new(embedder, speech, &mut Rng::with_seed(index as u64)))
        .collect()
}
