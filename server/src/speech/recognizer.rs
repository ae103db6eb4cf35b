//! The built-in recogniser: its models and the candidates that it can hear.

use std::sync::Arc;

use anyhow::Result;

use super::acoustics::{Embedder, MODEL_FILES};
use super::matching::{Query, Turn, verify_expected_text};
use super::templates::{Candidate, CandidateBuilder};
use super::{Clip, Recognition};
use crate::audio;
use crate::config::Config;
use crate::language::Language;
use crate::process::find_missing_programs;

#[derive(Clone)]
pub struct Recognizer {
    pub builder: CandidateBuilder,
    /// In both languages.
    pub candidates: Arc<[Arc<Candidate>]>,
    embedder: Arc<Embedder>,
}

/// Returns the programs and models that the recogniser needs and that are absent.
pub fn find_missing_prerequisites(config: &Config) -> Vec<String> {
    let mut missing = find_missing_programs(&audio::REQUIRED_PROGRAMS);
    let model_files = MODEL_FILES.into_iter().map(String::from);
    missing.extend(model_files.filter(|file| !config.speech_model_directory.join(file).is_file()));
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
        })
    }

    pub fn with_candidates(&self, candidates: &[Arc<Candidate>]) -> Self {
        Self {
            candidates: candidates.into(),
            ..self.clone()
        }
    }

    pub fn analyze_clip(&self, language: Language, clip: &Clip) -> Result<Turn> {
        Turn::new(clip, |samples| {
            Query::new(&self.embedder, language, samples)
        })
    }

    pub fn recognize_clip(&self, language: Language, clip: &Clip) -> Result<Recognition> {
        Ok(self
            .analyze_clip(language, clip)?
            .recognize_phrases(&self.candidates))
    }

    pub fn verify_clip(&self, expected: &Candidate, clip: &Clip) -> Result<Recognition> {
        let speech = clip.list_segments().concat();
        let query = Query::new(&self.embedder, expected.entry.language, &speech)?;
        let ranking = query.rank_candidates(&self.candidates);
        Ok(verify_expected_text(&ranking, expected))
    }
}
