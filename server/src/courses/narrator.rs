//! Speaks the texts of one course: from a human recording where there is one, else by synthesis.

use std::collections::HashMap;

use anyhow::Result;
use itertools::Itertools;

use super::manifest::CourseManifest;
use super::word::VoiceKind;
use crate::audio::recordings::{Recording, RecordingId};
use crate::audio::{SAMPLE_RATE, SpeechRate, Synthesizer, Utterance, Voice, VoiceSettings};
use crate::hashing::hash_bytes;
use crate::language::Language;
use crate::state::AppState;
use crate::translation::Translator;

const DIALOGUE_VOICES: [Voice; 2] = [Voice::Female, Voice::Male];

#[derive(Debug, Clone, PartialEq, Eq, Hash)]
pub struct SpeechRequest {
    pub language: Language,
    text: String,
    settings: VoiceSettings,
}

impl SpeechRequest {
    pub fn new(language: Language, text: &str, rate: SpeechRate) -> Self {
        Self {
            language,
            text: text.to_owned(),
            settings: VoiceSettings::for_playback(rate),
        }
    }

    pub fn for_lao(text: &str) -> Self {
        Self::new(Language::Lo, text, SpeechRate::Normal)
    }

    pub fn for_dialogue_line(text: &str, line_index: usize) -> Self {
        let mut request = Self::for_lao(text);
        request.settings.voice = DIALOGUE_VOICES[line_index % DIALOGUE_VOICES.len()];
        request
    }
}

pub struct Narrator<'a> {
    translator: &'a Translator,
    synthesizer: &'a Synthesizer,
    /// Read once, so that an import during the build cannot mix two sets of recordings.
    recordings: HashMap<RecordingId, Recording>,
}

impl<'a> Narrator<'a> {
    pub async fn load(
        state: &'a AppState,
        translator: &'a Translator,
        manifest: &CourseManifest,
    ) -> Result<Self> {
        let mut recordings = HashMap::new();
        for sentence in manifest.list_spoken_texts() {
            for (language, text) in [(Language::Lo, &sentence.lao), (Language::Zh, &sentence.zh)] {
                if let Some(recording) = state.recordings.find_recording(language, text).await? {
                    recordings.insert(RecordingId::new(language, text), recording);
                }
            }
        }
        Ok(Self {
            translator,
            synthesizer: &state.synthesizer,
            recordings,
        })
    }

    pub fn find_recording(&self, request: &SpeechRequest) -> Option<&Recording> {
        self.recordings
            .get(&RecordingId::new(request.language, &request.text))
    }

    pub fn get_voice_kind(&self, request: &SpeechRequest) -> VoiceKind {
        self.find_recording(request)
            .map_or(VoiceKind::Synthetic, |_| VoiceKind::Recorded)
    }

    pub fn list_credits(&self) -> impl Iterator<Item = &String> {
        self.recordings.values().map(|recording| &recording.credit)
    }

    /// Returns a hash that changes whenever the sound of `request` would.
    pub fn hash_speech(&self, request: &SpeechRequest) -> String {
        if let Some(recording) = self.find_recording(request) {
            return hash_bytes(&recording.m4a);
        }
        let inputs = (
            self.synthesizer.get_fingerprint(),
            request.settings,
            self.create_utterance(request),
        );
        hash_bytes(format!("{inputs:?}"))
    }

    /// Returns the samples of each request.
    pub async fn render_speech(
        &self,
        requests: &[SpeechRequest],
    ) -> Result<HashMap<SpeechRequest, Vec<f32>>> {
        let mut clips = HashMap::new();
        let mut batches: HashMap<_, Vec<_>> = HashMap::new();
        for request in requests.iter().unique() {
            if let Some(recording) = self.find_recording(request) {
                clips.insert(
                    request.clone(),
                    recording.decode_samples(SAMPLE_RATE).await?,
                );
            } else {
                batches
                    .entry(request.settings)
                    .or_default()
                    .push(request.clone());
            }
        }
        for (settings, batch) in batches {
            let utterances = batch
                .iter()
                .map(|request| self.create_utterance(request))
                .collect();
            let samples = self
                .synthesizer
                .synthesize_batch(utterances, settings)
                .await?;
            clips.extend(batch.into_iter().zip(samples));
        }
        Ok(clips)
    }

    fn create_utterance(&self, request: &SpeechRequest) -> Utterance {
        Utterance::new(self.translator, request.language, &request.text)
    }
}
