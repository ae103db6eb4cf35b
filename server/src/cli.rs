//! The subcommands of `champa-server`.

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result};
use clap::{Parser, Subcommand};

use crate::audio::recordings::RecordingCommand;
use crate::config::Config;
use crate::content::{Content, read_content, read_examples};
use crate::courses::teacher_video::VideoImport;
use crate::db::content::{ImportOutcome, replace_content};
use crate::server::{Server, listen_for_shutdown_signal};
use crate::{db, dictionary_export, routes};

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
    #[command(flatten)]
    config: Config,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the HTTP API
    Serve,
    /// Validate the content files; needs no database
    CheckContent,
    /// Validate the content files and store them, creating and migrating the database if needed
    ImportContent,
    /// Replace a unit's narrated lesson with a teacher's video
    ImportVideo(VideoImport),
    #[command(flatten)]
    Recordings(RecordingCommand),
    /// Write the OpenAPI document; needs no database
    ExportOpenapi { file: PathBuf },
    /// Write the dictionary and phrasebook, which the app bundles; needs no database
    ExportDictionary { file: PathBuf },
    /// Write the first unit, which the app bundles; needs no database
    ExportStarterUnit { file: PathBuf },
}

impl Cli {
    pub async fn run(self) -> Result<()> {
        let config = self.config;
        match self.command {
            Command::Serve => {
                Server::bind(config)
                    .await?
                    .run(listen_for_shutdown_signal()?)
                    .await
            }
            Command::CheckContent => check_content(&config),
            Command::ImportContent => import_content(&config).await,
            Command::ImportVideo(import) => import.run(&config).await,
            Command::Recordings(command) => command.run(&config).await,
            Command::ExportOpenapi { file } => export_openapi(&file),
            Command::ExportDictionary { file } => export_dictionary(&config, &file),
            Command::ExportStarterUnit { file } => export_starter_unit(&config, &file),
        }
    }
}

fn check_content(config: &Config) -> Result<()> {
    let content = read_content(&config.content_directory)?;
    let example_count = read_examples(&config.content_directory)?.len();
    println!(
        "Valid: {}, {example_count} examples",
        summarize_content(&content)
    );
    Ok(())
}

pub async fn import_content(config: &Config) -> Result<()> {
    let content = read_content(&config.content_directory)?;
    db::create_database_if_absent(&config.database_url).await?;
    let pool = db::connect_and_migrate(&config.database_url).await?;
    match replace_content(&pool, &content).await? {
        ImportOutcome::Replaced => println!("Imported: {}", summarize_content(&content)),
        ImportOutcome::Unchanged => println!("Unchanged: {}", summarize_content(&content)),
    }
    pool.close().await;
    Ok(())
}

fn summarize_content(content: &Content) -> String {
    format!(
        "{} lexicon entries, {} phrases, {} templates, {} courses",
        content.language.lexicon.len(),
        content.language.phrases.len(),
        content.language.templates.len(),
        content.courses.len(),
    )
}

fn export_openapi(path: &Path) -> Result<()> {
    write_export(path, &routes::create_openapi_document().to_pretty_json()?)
}

fn export_dictionary(config: &Config, path: &Path) -> Result<()> {
    let content = read_content(&config.content_directory)?;
    let examples = read_examples(&config.content_directory)?;
    write_export(
        path,
        &dictionary_export::export_dictionary(&content, examples)?,
    )
}

fn export_starter_unit(config: &Config, path: &Path) -> Result<()> {
    let courses = read_content(&config.content_directory)?.courses;
    let first_course = courses
        .into_iter()
        .next()
        .context("the content has no course")?;
    write_export(
        path,
        &serde_json::to_string_pretty(&first_course.into_first_unit())?,
    )
}

fn write_export(path: &Path, json: &str) -> Result<()> {
    path.parent()
        .map_or(Ok(()), fs::create_dir_all)
        .and_then(|()| fs::write(path, format!("{json}\n")))
        .with_context(|| format!("cannot write {}", path.display()))
}
