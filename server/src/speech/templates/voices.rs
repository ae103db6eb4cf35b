//! The synthetic voices that speak the templates.

use anyhow::Result;

use crate::audio::{
    self, SpeechRate, Synthesizer, Utterance, Voice, VoiceSettings, resample, trim_silence,
};
use crate::speech::{SAMPLE_RATE, VocabularyEntry};

/// 30 ms, as around the speech of a clip.
const MARGIN_LENGTH: usize = audio::SAMPLE_RATE as usize * 30 / 1000;

#[derive(Clone)]
pub struct TemplateVoice {
    synthesizer: Synthesizer,
    voice: Voice,
}

impl TemplateVoice {
    pub fn new(synthesizer: Synthesizer, voice: Voice) -> Self {
        Self { synthesizer, voice }
    }

    /// Returns a male and a female voice. The female recordings of gcin-voice are cut short, so
    /// espeak-ng matches real speech far better than they do.
    pub fn create_pair(synthesizer: Synthesizer) -> [Self; 2] {
        [
            Self::new(synthesizer, Voice::Male),
            Self::new(Synthesizer::without_gcin_voice(), Voice::Female),
        ]
    }

    pub fn get_fingerprint(&self) -> String {
        self.synthesizer.get_fingerprint()
    }

    /// Returns a clip at [`audio::SAMPLE_RATE`] for each entry.
    pub async fn synthesize_entries(&self, entries: &[VocabularyEntry]) -> Result<Vec<Vec<f32>>> {
        let utterances = entries.iter().map(|entry| entry.utterance.clone());
        self.synthesize_utterances(utterances.collect()).await
    }

    pub async fn synthesize_utterances(&self, utterances: Vec<Utterance>) -> Result<Vec<Vec<f32>>> {
        let settings = VoiceSettings {
            voice: self.voice,
            rate: SpeechRate::Normal,
        };
        self.synthesizer
            .synthesize_batch(utterances, settings)
            .await
    }
}

/// Trims a synthesised or imported clip and converts it to the recogniser's sample rate.
pub fn prepare_speech(clip: &[f32]) -> Vec<f32> {
    resample(
        trim_silence(clip, MARGIN_LENGTH),
        audio::SAMPLE_RATE,
        SAMPLE_RATE,
    )
}
