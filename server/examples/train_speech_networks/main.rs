//! Trains the recogniser's two networks. `docs/speech.md` has the command and the data. No
//! evaluation recording is used.

mod classifier;
mod corpus;
#[path = "../support/data_files.rs"]
mod data_files;
mod degradation;
mod projection;
mod recordings;
mod spelling;
mod trainer;
mod vocabulary;

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result};
use champa_server::audio::Synthesizer;
use champa_server::config::Config;
use champa_server::content::read_content;
use champa_server::speech::acoustics::Embedder;
use champa_server::speech::templates::TemplateVoice;
use champa_server::translation::Translator;
use clap::Parser;
use fastrand::Rng;

use crate::classifier::train_classifier;
use crate::corpus::{BatchShares, Corpus};
use crate::projection::train_projection;
use crate::recordings::{Transcript, load_recordings};
use crate::spelling::VietnameseDialect::{self, Northern, Southern};
use crate::spelling::{ThaiLexicon, parse_jyutping, parse_vietnamese};
use crate::vocabulary::VocabularySpeech;

const PROJECTION_PATH: &str = "src/speech/templates/projection.bin";
const CLASSIFIER_PATH: &str = "src/speech/phones/classifier.bin";
const THAI_LEXICON_FILE: &str = "thai/lexicon.tsv";

/// Directories in the data directory.
const RECORDED_CORPORA: [(&str, Spelling, BatchShares); 6] = [
    ("thai", Spelling::Thai, BatchShares::new(0.32, 0.36)),
    (
        "vietnamese-north",
        Spelling::Vietnamese(Northern),
        BatchShares::new(0.12, 0.11),
    ),
    (
        "vietnamese-south",
        Spelling::Vietnamese(Southern),
        BatchShares::new(0.07, 0.06),
    ),
    (
        "cantonese",
        Spelling::Jyutping,
        BatchShares::new(0.08, 0.09),
    ),
    ("mandarin", Spelling::Chinese, BatchShares::new(0.2, 0.18)),
    (
        "mandarin-syllables",
        Spelling::Chinese,
        BatchShares::new(0.08, 0.05),
    ),
];
const SYLLABLE_SHARES: BatchShares = BatchShares::new(0.0, 0.03);
const CHINESE_SHARES: BatchShares = BatchShares::new(0.08, 0.03);
/// Lao has no human voice, so it only adds the sequences of sounds that the others lack.
const LAO_SHARES: BatchShares = BatchShares::new(0.05, 0.06);

enum Spelling {
    Thai,
    Vietnamese(VietnameseDialect),
    Jyutping,
    Chinese,
}

#[derive(Parser)]
struct Arguments {
    /// Holds a directory for each set of recordings
    data_directory: PathBuf,
    #[command(flatten)]
    config: Config,
}

#[tokio::main]
async fn main() -> Result<()> {
    let arguments = Arguments::parse();
    let corpora = load_corpora(&arguments.data_directory, &arguments.config).await?;
    let (projection, classifier) =
        rayon::join(|| train_projection(&corpora), || train_classifier(&corpora));
    for (path, network) in [(PROJECTION_PATH, projection), (CLASSIFIER_PATH, classifier)] {
        fs::write(path, network.to_bytes())?;
        println!("wrote {path}");
    }
    Ok(())
}

async fn load_corpora(data_directory: &Path, config: &Config) -> Result<Vec<Corpus>> {
    let embedder = Embedder::load(&config.speech_model_directory)?;
    let content = read_content(&config.content_directory)?;
    let translator = Translator::new(&content.language);
    let synthesizer = Synthesizer::new(&config.gcin_voice_directory);
    let voices = TemplateVoice::create_pair(synthesizer.clone());
    let lexicon_path = data_directory.join(THAI_LEXICON_FILE);
    let thai_lexicon = fs::read_to_string(&lexicon_path)
        .map(|table| ThaiLexicon::parse(&table))
        .with_context(|| format!("cannot read {}", lexicon_path.display()))?;

    let mut random = Rng::with_seed(1);
    let mut corpora = Vec::new();
    for (name, spelling, shares) in RECORDED_CORPORA {
        let transcribe_text = |text: &str| {
            let syllables = match spelling {
                Spelling::Thai => thai_lexicon.parse_text(text),
                Spelling::Vietnamese(dialect) => parse_vietnamese(text, dialect),
                Spelling::Jyutping => vec![parse_jyutping(text)],
                Spelling::Chinese => return Transcript::from_chinese(&translator, text),
            };
            Transcript::from_syllables(&syllables, &mut random)
        };
        let texts = load_recordings(&data_directory.join(name), &voices, transcribe_text).await?;
        corpora.push(Corpus::new(&embedder, &texts, shares)?);
    }
    let speech = VocabularySpeech::synthesize(&content, &translator, synthesizer).await?;
    for syllables in &speech.syllables_by_speaker {
        corpora.push(Corpus::new(&embedder, syllables, SYLLABLE_SHARES)?);
    }
    corpora.push(Corpus::new(&embedder, &speech.chinese, CHINESE_SHARES)?);
    corpora.push(Corpus::new(&embedder, &speech.lao, LAO_SHARES)?);
    Ok(corpora)
}
