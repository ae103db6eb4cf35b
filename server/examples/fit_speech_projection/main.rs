//! Fits `src/speech/templates/projection.bin`: `cargo run --example fit_speech_projection`
//!
//! Each text is spoken by both template voices, one of them through a simulated room and
//! microphone. Aligned frames then differ in everything except their phones. No evaluation
//! recording is used.

mod degradation;
mod discriminant;

use std::fs;

use anyhow::Result;
use champa_server::audio::Synthesizer;
use champa_server::config::Config;
use champa_server::content::read_content;
use champa_server::speech::matching::dtw::Warping;
use champa_server::speech::templates::{
    EMBEDDING_LENGTH, Embedder, TemplateVoice, normalize_rows, prepare_speech,
};
use champa_server::speech::{VocabularyEntry, list_vocabulary};
use champa_server::translation::Translator;
use clap::Parser;
use fastrand::Rng;
use ndarray::{Array2, Axis};

use crate::degradation::degrade_speech;
use crate::discriminant::fit_projection;

const OUTPUT_PATH: &str = "src/speech/templates/projection.bin";
const TEXT_COUNT: usize = 800;
/// Short texts align more reliably.
const MAX_SYLLABLE_COUNT: usize = 4;

#[derive(Parser)]
struct Arguments {
    #[command(flatten)]
    config: Config,
}

/// The embeddings of one clip. Both have the same frames.
struct Rendition {
    clean: Array2<f32>,
    degraded: Array2<f32>,
}

#[tokio::main]
async fn main() -> Result<()> {
    let Arguments { config } = Arguments::parse();
    let mut random = Rng::with_seed(1);
    let entries = select_entries(&config, &mut random)?;
    let embedder = Embedder::load(&config.speech_model_directory)?;
    let [male_voice, female_voice] =
        TemplateVoice::create_pair(Synthesizer::new(&config.gcin_voice_directory));
    let male_clips = male_voice.synthesize_entries(&entries).await?;
    let female_clips = female_voice.synthesize_entries(&entries).await?;

    let mut clean_frames = Array2::zeros((0, EMBEDDING_LENGTH));
    let mut degraded_frames = clean_frames.clone();
    for (male_clip, female_clip) in male_clips.iter().zip(&female_clips) {
        let male = embed_clip(&embedder, male_clip, &mut random)?;
        let female = embed_clip(&embedder, female_clip, &mut random)?;
        let warping = Warping::new(&center_frames(&male.clean), &center_frames(&female.clean));
        for (male_frame, female_frame) in warping.trace_path() {
            clean_frames.push_row(male.clean.row(male_frame))?;
            degraded_frames.push_row(female.degraded.row(female_frame))?;
            clean_frames.push_row(female.clean.row(female_frame))?;
            degraded_frames.push_row(male.degraded.row(male_frame))?;
        }
    }
    let projection = fit_projection(&clean_frames, &degraded_frames);
    fs::write(
        OUTPUT_PATH,
        Vec::from_iter(projection.iter().flat_map(|value| value.to_le_bytes())),
    )?;
    println!(
        "wrote {OUTPUT_PATH} from {} pairs of frames",
        clean_frames.nrows()
    );
    Ok(())
}

fn select_entries(config: &Config, random: &mut Rng) -> Result<Vec<VocabularyEntry>> {
    let content = read_content(&config.content_directory)?;
    let translator = Translator::new(&content.language);
    let mut entries = list_vocabulary(&translator, &content.language.phrases, &content.courses);
    entries.retain(|entry| entry.utterance.count_syllables() <= MAX_SYLLABLE_COUNT);
    Ok(random.choose_multiple(entries, TEXT_COUNT))
}

fn embed_clip(embedder: &Embedder, clip: &[f32], random: &mut Rng) -> Result<Rendition> {
    let speech = prepare_speech(clip);
    let degraded_speech = degrade_speech(&speech, random);
    let clean = embedder.embed_speech(&speech, 1.0)?;
    let degraded = embedder.embed_speech(
        &degraded_speech,
        degraded_speech.len() as f32 / speech.len() as f32,
    )?;
    // Rounding can leave the degraded clip one frame short.
    let frames: Vec<_> = (0..clean.nrows())
        .map(|frame| frame.min(degraded.nrows() - 1))
        .collect();
    Ok(Rendition {
        degraded: degraded.select(Axis(0), &frames),
        clean,
    })
}

fn center_frames(embeddings: &Array2<f32>) -> Array2<f32> {
    normalize_rows(
        embeddings
            - embeddings
                .mean_axis(Axis(0))
                .expect("a clip has at least one frame"),
    )
}
