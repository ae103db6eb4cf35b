//! Measures accuracy: `cargo run --example evaluate -- DATA_DIRECTORY [SUBJECT]...`

mod character_errors;
#[path = "../support/data_files.rs"]
mod data_files;
mod dataset;
mod photo;
#[path = "../../tests/api/support/plain_tesseract.rs"]
mod plain_tesseract;
mod pronunciation;
mod speech;
mod translation;

use std::path::PathBuf;

use anyhow::Result;
use champa_server::config::Config;
use clap::{Parser, ValueEnum};

use crate::dataset::{Dataset, Split};

#[derive(Parser)]
struct Arguments {
    /// The directory that holds `evaluation/`
    data_directory: PathBuf,
    /// The default is every subject
    subjects: Vec<Subject>,
    /// Tune on `development` only; `test` is for reported figures
    #[arg(long, default_value = "test")]
    split: Split,
    #[command(flatten)]
    config: Config,
}

#[derive(Debug, Clone, Copy, ValueEnum)]
enum Subject {
    Photo,
    Pronunciation,
    Translation,
    Speech,
}

#[tokio::main]
async fn main() -> Result<()> {
    let Arguments {
        data_directory,
        mut subjects,
        split,
        config,
    } = Arguments::parse();
    let dataset = Dataset::open(&data_directory, split)?;
    if subjects.is_empty() {
        subjects.extend(Subject::value_variants());
    }
    for subject in subjects {
        println!("\n{subject:?} ({split:?} split)");
        match subject {
            Subject::Photo => photo::run_evaluation(&dataset, &config).await?,
            Subject::Pronunciation => pronunciation::run_evaluation(&dataset)?,
            Subject::Translation => translation::run_evaluation(&dataset, &config)?,
            Subject::Speech => speech::evaluate_speech(&dataset, &config).await?,
        }
    }
    Ok(())
}
