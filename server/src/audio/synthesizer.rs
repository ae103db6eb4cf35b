//! Renders utterances as samples.

use std::path::{Path, PathBuf};

use anyhow::Result;
use rustc_hash::FxHashMap;

use super::espeak::{EspeakLanguage, synthesize_items};
use super::lao::LaoInventory;
use super::mandarin::MandarinInventory;
use super::utterance::{Pause, Segment, Utterance};
use super::waveform::{count_samples, finalize_clip, normalize_loudness};
use super::{SpeechRate, Voice, VoiceSettings};
use crate::priority::run_at_low_priority;

/// Increment when a change alters the sound, so that cached clips and templates are rebuilt.
const SYNTHESIS_VERSION: u32 = 3;
/// Reads names and abbreviations in Latin letters.
const ENGLISH: EspeakLanguage = EspeakLanguage {
    settings: "language en",
    male_pitch: [110, 160],
    female_pitch: [185, 265],
};

#[derive(Clone, Debug)]
pub struct Synthesizer {
    gcin_directory: PathBuf,
}

impl Synthesizer {
    /// Chinese comes from espeak-ng alone when `gcin_directory` does not exist.
    pub fn new(gcin_directory: &Path) -> Self {
        Self {
            gcin_directory: gcin_directory.to_owned(),
        }
    }

    pub fn without_gcin_voice() -> Self {
        Self::new(Path::new(""))
    }

    /// Identifies the voices, for the keys of caches that hold synthesised speech.
    pub fn get_fingerprint(&self) -> String {
        let chinese_source = if self.gcin_directory.is_dir() {
            "gcin"
        } else {
            "espeak"
        };
        format!("{SYNTHESIS_VERSION}-{chinese_source}")
    }

    /// Returns samples at [`SAMPLE_RATE`](super::SAMPLE_RATE), with a short silence at each end.
    pub async fn synthesize_utterance(
        &self,
        utterance: Utterance,
        settings: VoiceSettings,
    ) -> Result<Vec<f32>> {
        Ok(self
            .synthesize_batch(vec![utterance], settings)
            .await?
            .remove(0))
    }

    /// Returns one clip per utterance, and prepares each distinct syllable once. All clips are held
    /// in memory, at 88 kB a second, so pass a few hundred utterances at a time.
    pub async fn synthesize_batch(
        &self,
        utterances: Vec<Utterance>,
        settings: VoiceSettings,
    ) -> Result<Vec<Vec<f32>>> {
        let inventory = self.load_inventory(&utterances, settings.voice).await?;
        Ok(run_at_low_priority(move || {
            utterances
                .iter()
                .map(|utterance| inventory.render_utterance(utterance, settings.rate))
                .collect()
        })
        .await)
    }

    async fn load_inventory(&self, utterances: &[Utterance], voice: Voice) -> Result<Inventory> {
        let mut lao_syllables = Vec::new();
        let mut mandarin_phrases = Vec::new();
        let mut latin_words = Vec::new();
        for segment in utterances.iter().flat_map(|utterance| &utterance.segments) {
            match segment {
                Segment::Lao(syllables) => lao_syllables.extend(syllables),
                Segment::Mandarin(syllables) => mandarin_phrases.push(syllables.as_slice()),
                Segment::LatinWord(word) => latin_words.push(word.clone()),
                Segment::Pause(_) => {}
            }
        }
        let (lao, mandarin, latin_words) = tokio::try_join!(
            LaoInventory::load(&lao_syllables, voice),
            MandarinInventory::load(&mandarin_phrases, &self.gcin_directory, voice),
            synthesize_items(&ENGLISH, voice, latin_words),
        )?;
        Ok(Inventory {
            lao,
            mandarin,
            latin_words,
        })
    }
}

struct Inventory {
    lao: LaoInventory,
    mandarin: MandarinInventory,
    latin_words: FxHashMap<String, Vec<f32>>,
}

impl Inventory {
    fn render_utterance(&self, utterance: &Utterance, rate: SpeechRate) -> Vec<f32> {
        let mut speech = Vec::new();
        for segment in &utterance.segments {
            let mut samples = match segment {
                Segment::Lao(syllables) => self.lao.render_phrase(syllables, rate),
                Segment::Mandarin(syllables) => self.mandarin.render_phrase(syllables, rate),
                Segment::LatinWord(word) => self.latin_words[word].clone(),
                Segment::Pause(pause) => vec![0.0; count_samples(get_pause_duration_ms(*pause))],
            };
            normalize_loudness(&mut samples);
            speech.append(&mut samples);
        }
        finalize_clip(&speech)
    }
}

fn get_pause_duration_ms(pause: Pause) -> usize {
    match pause {
        Pause::Space => 120,
        Pause::Clause => 260,
        Pause::Sentence => 450,
    }
}
