//! Turns vocabulary entries into candidates, from the cache where it can.

use std::slice;
use std::sync::Arc;

use anyhow::Result;
use futures_util::future::try_join_all;

use super::cache::TemplateCache;
use super::features::{FEATURE_FINGERPRINT, Template, extract_features};
use super::voices::{TemplateVoice, prepare_speech};
use crate::audio::recordings::{Recording, RecordingStore};
use crate::audio::{self, Synthesizer};
use crate::config::Config;
use crate::hashing::{hash_bytes, hash_value};
use crate::priority::run_at_low_priority;
use crate::speech::acoustics::{Embedder, compute_inputs};
use crate::speech::{SAMPLE_RATE, VocabularyEntry};

/// Bounds memory: the synthesised clips of a batch take about 100 MB.
const BATCH_SIZE: usize = 250;
// Syllables that were recorded alone are far slower than a spoken sentence, so a template is
// accelerated to at most this duration.
const MAX_BASE_SECONDS: f32 = 0.45;
const MAX_SECONDS_PER_SYLLABLE: f32 = 0.23;

/// A text that the recogniser can hear.
pub struct Candidate {
    pub entry: VocabularyEntry,
    /// One for each synthetic voice, and one for the human recording if there is one.
    pub templates: Vec<Template>,
}

#[derive(Clone)]
pub struct CandidateBuilder {
    embedder: Arc<Embedder>,
    voices: [TemplateVoice; 2],
    recordings: RecordingStore,
    cache: TemplateCache,
}

/// Everything that the templates of an entry are made from.
struct TemplateSource {
    entry: VocabularyEntry,
    recording: Option<Recording>,
    cache_key: String,
}

impl CandidateBuilder {
    pub fn new(config: &Config, embedder: Arc<Embedder>) -> Self {
        Self {
            embedder,
            voices: TemplateVoice::create_pair(Synthesizer::new(&config.gcin_voice_directory)),
            recordings: RecordingStore::new(&config.media_directory),
            cache: TemplateCache::new(&config.media_directory),
        }
    }

    /// Loads the cached candidates, then builds and caches the others in the order of `entries`.
    /// `report_progress` receives the candidates so far before each batch.
    pub async fn build_candidates(
        &self,
        entries: Vec<VocabularyEntry>,
        report_progress: impl Fn(&[Arc<Candidate>]),
    ) -> Result<Vec<Arc<Candidate>>> {
        let mut sources = Vec::new();
        for entry in entries {
            sources.push(self.find_source(entry).await?);
        }
        let cache = self.cache.clone();
        let (mut candidates, uncached) =
            run_at_low_priority(move || load_cached(&cache, sources)).await;
        for batch in uncached.chunks(BATCH_SIZE) {
            report_progress(&candidates);
            let built = self.build_batch(batch).await?;
            self.store_batch(batch, &built);
            candidates.extend(built.into_iter().map(Arc::new));
        }
        Ok(candidates)
    }

    /// Writes nothing to the cache, because `entry` is a user's text.
    pub async fn build_temporary_candidate(&self, entry: VocabularyEntry) -> Result<Candidate> {
        let source = self.find_source(entry).await?;
        Ok(match self.cache.read_templates(&source.cache_key) {
            Some(templates) => Candidate {
                entry: source.entry,
                templates,
            },
            None => self.build_batch(&[source]).await?.remove(0),
        })
    }

    async fn find_source(&self, entry: VocabularyEntry) -> Result<TemplateSource> {
        let recording = self
            .recordings
            .find_recording(entry.language, &entry.text)
            .await?;
        let cache_key = hash_value(&(
            FEATURE_FINGERPRINT.as_str(),
            entry.language,
            self.voices.each_ref().map(TemplateVoice::get_fingerprint),
            // The pronunciation, unlike the text, also follows a corrected reading.
            format!("{:?}", entry.utterance),
            recording
                .as_ref()
                .map(|recording| hash_bytes(&recording.m4a)),
        ));
        Ok(TemplateSource {
            entry,
            recording,
            cache_key,
        })
    }

    async fn build_batch(&self, sources: &[TemplateSource]) -> Result<Vec<Candidate>> {
        let entries: Vec<_> = sources.iter().map(|source| source.entry.clone()).collect();
        let syntheses = self
            .voices
            .each_ref()
            .map(|voice| self.synthesize_templates(voice, &entries));
        let templates_by_voice = try_join_all(syntheses).await?;
        let mut candidates = Vec::new();
        for (index, entry) in entries.into_iter().enumerate() {
            let mut templates: Vec<_> = templates_by_voice
                .iter()
                .map(|templates| templates[index].clone())
                .collect();
            if let Some(recording) = &sources[index].recording {
                let clip = recording.decode_samples(audio::SAMPLE_RATE).await?;
                templates.extend(
                    self.create_templates(slice::from_ref(&entry), vec![clip])
                        .await?,
                );
            }
            candidates.push(Candidate { entry, templates });
        }
        Ok(candidates)
    }

    async fn synthesize_templates(
        &self,
        voice: &TemplateVoice,
        entries: &[VocabularyEntry],
    ) -> Result<Vec<Template>> {
        self.create_templates(entries, voice.synthesize_entries(entries).await?)
            .await
    }

    async fn create_templates(
        &self,
        entries: &[VocabularyEntry],
        clips: Vec<Vec<f32>>,
    ) -> Result<Vec<Template>> {
        let entries = entries.to_vec();
        let embedder = Arc::clone(&self.embedder);
        run_at_low_priority(move || {
            let pairs = clips.into_iter().zip(&entries);
            pairs
                .map(|(clip, entry)| create_template(&embedder, entry, &clip))
                .collect()
        })
        .await
    }

    /// A failure costs only time at the next start, so it does not stop recognition.
    fn store_batch(&self, sources: &[TemplateSource], candidates: &[Candidate]) {
        let mut pairs = sources.iter().zip(candidates);
        let result = pairs.try_for_each(|(source, candidate)| {
            self.cache
                .write_templates(&source.cache_key, &candidate.templates)
        });
        if let Err(error) = result {
            tracing::warn!("cannot cache speech templates: {error}");
        }
    }
}

fn create_template(embedder: &Embedder, entry: &VocabularyEntry, clip: &[f32]) -> Result<Template> {
    let syllable_count = entry.utterance.count_syllables();
    let speech = prepare_speech(clip);
    let max_seconds = MAX_BASE_SECONDS + MAX_SECONDS_PER_SYLLABLE * syllable_count as f32;
    let speed = (speech.len() as f32 / SAMPLE_RATE as f32 / max_seconds).max(1.0);
    let inputs = compute_inputs(embedder, &speech, speed)?;
    Ok(Template::from_features(&extract_features(
        &inputs,
        entry.language,
        &speech,
        speed,
    )?))
}

/// Returns the candidates that are in `cache`, and the sources of those that are not.
fn load_cached(
    cache: &TemplateCache,
    sources: Vec<TemplateSource>,
) -> (Vec<Arc<Candidate>>, Vec<TemplateSource>) {
    let used_keys = sources.iter().map(|source| source.cache_key.clone());
    if let Err(error) = cache.delete_unused_files(used_keys) {
        tracing::warn!("cannot delete unused speech templates: {error:#}");
    }
    let mut candidates = Vec::new();
    let mut uncached = Vec::new();
    for source in sources {
        match cache.read_templates(&source.cache_key) {
            Some(templates) => candidates.push(Arc::new(Candidate {
                entry: source.entry,
                templates,
            })),
            None => uncached.push(source),
        }
    }
    (candidates, uncached)
}
