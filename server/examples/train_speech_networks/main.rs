//! Trains the recogniser's two networks. `docs/speech.md` has the command. No evaluation recording
//! is used.

mod classifier;
mod corpus;
mod degradation;
mod ipa;
mod projection;
mod prompts;
mod trainer;
mod vocabulary;

use std::fs;
use std::path::PathBuf;

use anyhow::Result;
use champa_server::config::Config;
use champa_server::speech::acoustics::Embedder;
use clap::Parser;

use crate::classifier::train_classifier;
use crate::corpus::{BatchShares, Corpus};
use crate::projection::train_projection;
use crate::prompts::{SPEAKERS, load_prompts};
use crate::vocabulary::VocabularySpeech;

const PROJECTION_PATH: &str = "src/speech/templates/projection.bin";
const CLASSIFIER_PATH: &str = "src/speech/phones/classifier.bin";

const PROMPT_SHARES: BatchShares = BatchShares {
    projection: 0.132,
    classifier: 0.11,
};
const CHINESE_SHARES: BatchShares = BatchShares {
    projection: 0.24,
    classifier: 0.05,
};
const SYLLABLE_SHARES: BatchShares = BatchShares {
    projection: 0.0,
    classifier: 0.11,
};
/// Lao has no human voice, so it only adds the sounds and sequences that the others lack.
const LAO_SHARES: BatchShares = BatchShares {
    projection: 0.1,
    classifier: 0.18,
};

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
    let embedder = Embedder::load(&config.speech_model_directory)?;
    let mut corpora = Vec::new();
    for speaker in &SPEAKERS {
        let prompts = load_prompts(&share_directory, speaker).await?;
        corpora.push(Corpus::new(&embedder, &prompts, PROMPT_SHARES)?);
    }
    let speech = VocabularySpeech::synthesize(&config).await?;
    for syllables in &speech.syllables_by_speaker {
        corpora.push(Corpus::new(&embedder, syllables, SYLLABLE_SHARES)?);
    }
    corpora.push(Corpus::new(&embedder, &speech.chinese, CHINESE_SHARES)?);
    corpora.push(Corpus::new(&embedder, &speech.lao, LAO_SHARES)?);

    let (projection, classifier) =
        rayon::join(|| train_projection(&corpora), || train_classifier(&corpora));
    for (path, network) in [(PROJECTION_PATH, projection), (CLASSIFIER_PATH, classifier)] {
        fs::write(path, network.to_bytes())?;
        println!("wrote {path}");
    }
    Ok(())
}
