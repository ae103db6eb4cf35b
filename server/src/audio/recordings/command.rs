//! The subcommands that manage recordings.

use std::io;
use std::path::PathBuf;

use anyhow::{Result, ensure};
use clap::Subcommand;

use super::RecordingStore;
use super::import::{ImportReport, import_recordings};
use super::script::write_recording_script;
use crate::config::Config;
use crate::content::read_content;
use crate::language::Language;

#[derive(Subcommand)]
pub enum RecordingCommand {
    /// Print the texts without a human recording, as a script for a speaker; needs no database
    ListMissingRecordings {
        /// lo or zh
        #[arg(default_value = "lo")]
        language: Language,
    },
    /// Trim, normalise, encode and store WAV, MP3 or M4A recordings; needs no database
    ImportRecordings {
        /// Each file is named by the script's file_name column or by its text
        directory: PathBuf,
        /// The speaker and the licence, which the app shows
        #[arg(long)]
        credit: String,
    },
}

impl RecordingCommand {
    pub async fn run(self, config: &Config) -> Result<()> {
        let content = read_content(&config.content_directory)?;
        let store = RecordingStore::new(&config.media_directory);
        match self {
            Self::ListMissingRecordings { language } => {
                let missing_count =
                    write_recording_script(&content, &store, language, io::stdout())?;
                eprintln!("Missing: {missing_count} recordings");
            }
            Self::ImportRecordings { directory, credit } => {
                ensure!(!credit.trim().is_empty(), "--credit is empty");
                let report = import_recordings(&content, &store, &directory, credit.trim()).await?;
                print_report(&report);
                ensure!(
                    report.imported_count > 0,
                    "{} has no usable recording",
                    directory.display()
                );
            }
        }
        Ok(())
    }
}

fn print_report(report: &ImportReport) {
    for (path, error) in &report.skipped_files {
        eprintln!("Skipped {}: {error}", path.display());
    }
    println!(
        "Imported: {}, skipped: {}",
        report.imported_count,
        report.skipped_files.len()
    );
}
