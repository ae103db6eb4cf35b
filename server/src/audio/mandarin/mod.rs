//! Mandarin synthesis by concatenation of recorded syllables.

mod gcin;
mod sandhi;
mod zhuyin;

use std::path::Path;

use anyhow::Result;
use itertools::{Either, Itertools};
use rustc_hash::FxHashMap;

use self::gcin::GcinSpeaker;
pub use self::sandhi::apply_third_tone_sandhi;
use super::espeak::{EspeakLanguage, synthesize_items};
use super::waveform::{
    append_silence, append_with_crossfade, count_samples, fade_out, normalize_loudness,
};
use super::{SpeechRate, Voice};
use crate::phonology::{MandarinTone, PinyinSyllable};
use crate::priority::run_at_low_priority;

/// The `cmn` voice reads some characters as English, so this one gets numbered pinyin.
const NUMBERED_PINYIN: EspeakLanguage = EspeakLanguage {
    settings: "language cmn-latn-pinyin\nphonemes cmn\ndictionary cmn",
    male_pitch: [100, 190],
    female_pitch: [190, 350],
};
const CROSSFADE_LENGTH: usize = count_samples(25);
const SLOW_RATE_GAP_LENGTH: usize = count_samples(130);
const NEUTRAL_TONE_GAIN: f32 = 0.65;
const RHOTIC_SUFFIX_LENGTH: usize = count_samples(150);
/// The suffix 儿 replaces the end of the syllable before it.
const RHOTIC_CROSSFADE_LENGTH: usize = count_samples(100);

/// The syllables that a batch of utterances needs, in one voice.
pub struct MandarinInventory {
    /// Keyed by numbered pinyin.
    clips: FxHashMap<String, Vec<f32>>,
}

impl MandarinInventory {
    /// Uses espeak-ng for each syllable that `gcin_directory` lacks.
    pub async fn load(
        phrases: &[&[PinyinSyllable]],
        gcin_directory: &Path,
        voice: Voice,
    ) -> Result<Self> {
        let syllables = phrases
            .iter()
            .flat_map(|phrase| list_source_syllables(phrase))
            .unique()
            .collect_vec();
        let speaker = GcinSpeaker {
            directory: gcin_directory.to_owned(),
            voice,
        };
        let (mut clips, missing_syllables): (FxHashMap<_, _>, Vec<_>) =
            run_at_low_priority(move || {
                syllables.into_iter().partition_map(|syllable| {
                    match speaker.load_syllable(syllable) {
                        Some(samples) => Either::Left((format_numbered(syllable), samples)),
                        None => Either::Right(format_numbered(syllable)),
                    }
                })
            })
            .await;
        clips.extend(synthesize_items(&NUMBERED_PINYIN, voice, missing_syllables).await?);
        clips
            .values_mut()
            .for_each(|samples| normalize_loudness(samples));
        Ok(Self { clips })
    }

    pub fn render_phrase(&self, phrase: &[PinyinSyllable], rate: SpeechRate) -> Vec<f32> {
        // The first syllable fades in from this silence.
        let mut samples = vec![0.0; CROSSFADE_LENGTH];
        for (&syllable, source) in phrase.iter().zip(list_source_syllables(phrase)) {
            let clip = &self.clips[&format_numbered(source)];
            if syllable == PinyinSyllable::RHOTIC_SUFFIX {
                let suffix = &clip[clip.len().saturating_sub(RHOTIC_SUFFIX_LENGTH)..];
                append_with_crossfade(&mut samples, suffix, RHOTIC_CROSSFADE_LENGTH);
                continue;
            }
            if rate == SpeechRate::Slow {
                fade_out(&mut samples, CROSSFADE_LENGTH);
                append_silence(&mut samples, SLOW_RATE_GAP_LENGTH);
            }
            if syllable.tone == MandarinTone::Neutral {
                let unstressed = clip
                    .iter()
                    .map(|sample| sample * NEUTRAL_TONE_GAIN)
                    .collect_vec();
                append_with_crossfade(&mut samples, &unstressed, CROSSFADE_LENGTH);
            } else {
                append_with_crossfade(&mut samples, clip, CROSSFADE_LENGTH);
            }
        }
        fade_out(&mut samples, CROSSFADE_LENGTH);
        samples
    }
}

/// Returns the recording that each syllable is made from. For the suffix 儿, that is "er" in the
/// tone of the syllable before it.
fn list_source_syllables(phrase: &[PinyinSyllable]) -> Vec<PinyinSyllable> {
    let mut sources: Vec<PinyinSyllable> = Vec::with_capacity(phrase.len());
    for &syllable in phrase {
        sources.push(if syllable == PinyinSyllable::RHOTIC_SUFFIX {
            PinyinSyllable {
                letters: "er",
                ..*sources.last().unwrap_or(&syllable)
            }
        } else {
            syllable
        });
    }
    sources
}

fn format_numbered(syllable: PinyinSyllable) -> String {
    format!(
        "{}{}",
        syllable.letters.replace('ü', "v"),
        syllable.tone as u8
    )
}
