//! The built-in recogniser: its models and the candidates that it can hear.

use std::path::Path;
use std::sync::Arc;

use anyhow::Result;

use super::matching::{Query, Turn, verify_expected_text};
use super::phones::{self, PhoneModel};
use super::templates::{self, Candidate, CandidateBuilder, Embedder};
use super::{Clip, Recognition};
use crate::audio;
use crate::config::Config;
use crate::language::Language;
use crate::process::find_missing_programs;

const PHONE_MODEL_PACKAGE: &str = "pocketsphinx-en-us";

#[derive(Clone)]
pub struct Recognizer {
    pub builder: CandidateBuilder,
    /// In both languages.
    pub candidates: Arc<[Arc<Candidate>]>,
    embedder: Arc<Embedder>,
    phone_model: Arc<PhoneModel>,
}

/// Returns the programs and models that the recogniser needs and that are absent.
pub fn find_missing_prerequisites(config: &Config) -> Vec<String> {
    let is_missing = |directory: &Path, file: &str| !directory.join(file).is_file();
    let mut missing = find_missing_programs(&audio::REQUIRED_PROGRAMS);
    let embedding_files = templates::MODEL_FILES.into_iter().map(String::from);
    missing.extend(embedding_files.filter(|file| is_missing(&config.speech_model_directory, file)));
    if phones::MODEL_FILES
        .iter()
        .any(|file| is_missing(&config.phone_model_directory, file))
    {
        missing.push(PHONE_MODEL_PACKAGE.to_owned());
    }
    missing
}

impl Recognizer {
    /// Loads the models. The result has no candidates yet.
    pub fn load(config: &Config) -> Result<Self> {
        let embedder = Arc::new(Embedder::load(&config.speech_model_directory)?);
        Ok(Self {
            builder: CandidateBuilder::new(config, Arc::clone(&embedder)),
            candidates: Arc::default(),
            embedder,
            phone_model: Arc::new(PhoneModel::load(&config.phone_model_directory)?),
        })
    }

    pub fn with_candidates(&self, candidates: &[Arc<Candidate>]) -> Self {
        Self {
            candidates: candidates.into(),
            ..self.clone()
        }
    }

    pub fn analyze_clip(&self, clip: &Clip) -> Result<Turn<'_>> {
        Turn::new(clip, |samples| {
            Query::new(&self.embedder, &self.phone_model, samples)
        })
    }

    pub fn recognize_clip(&self, language: Language, clip: &Clip) -> Result<Recognition> {
        Ok(self
            .analyze_clip(clip)?
            .recognize_phrases(language, &self.candidates))
    }

    pub fn verify_clip(&self, expected: &Candidate, clip: &Clip) -> Result<Recognition> {
        let speech = clip.list_segments().concat();
        let query = Query::new(&self.embedder, &self.phone_model, &speech)?;
        let ranking = query.rank_candidates(expected.entry.language, &self.candidates);
        Ok(verify_expected_text(&ranking, expected))
    }
}
