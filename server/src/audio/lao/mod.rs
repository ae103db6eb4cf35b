//! Lao synthesis. espeak-ng articulates each syllable on a monotone; its glottal pulses are then
//! laid out again as one train, which sets tone and vowel length and leaves no gaps.

mod phonemes;
mod prosody;
mod pulse;
mod unit;

use anyhow::Result;
use rustc_hash::FxHashMap;

use self::phonemes::format_phonemes;
use self::prosody::Prosody;
use self::pulse::{Pulse, SOURCE_PERIOD};
use self::unit::SyllableUnit;
use super::espeak::{EspeakLanguage, synthesize_items};
use super::waveform::{count_samples, fade_out};
use super::{SAMPLE_RATE, SEMITONES_PER_OCTAVE, SpeechRate, Voice};
use crate::phonology::LaoSyllable;
use crate::priority::run_at_low_priority;

/// espeak-ng subtracts 9 Hz from its `pitch` setting.
const MONOTONE_PITCH: [u32; 2] = [SAMPLE_RATE / SOURCE_PERIOD as u32 + 9; 2];
/// espeak-ng has no Lao voice, but its Shan phoneme table covers Lao.
const MONOTONE_SHAN: EspeakLanguage = EspeakLanguage {
    settings: "language shn\nphonemes shn",
    male_pitch: MONOTONE_PITCH,
    female_pitch: MONOTONE_PITCH,
};

const MALE_BASE_PITCH_HZ: f32 = 135.0;
const FEMALE_BASE_PITCH_HZ: f32 = 225.0;
/// The time constant with which pitch follows its target, so that tones glide into each other.
const PITCH_GLIDE_LENGTH: usize = count_samples(18);
const FINAL_FADE_LENGTH: usize = count_samples(25);

/// The syllables that a batch of utterances needs, in one voice.
pub struct LaoInventory {
    units: FxHashMap<String, SyllableUnit>,
    base_pitch_hz: f32,
}

impl LaoInventory {
    pub async fn load(syllables: &[&LaoSyllable], voice: Voice) -> Result<Self> {
        let base_pitch_hz = match voice {
            Voice::Male => MALE_BASE_PITCH_HZ,
            Voice::Female => FEMALE_BASE_PITCH_HZ,
        };
        let items = syllables.iter().copied().map(format_phonemes).collect();
        let clips = synthesize_items(&MONOTONE_SHAN, voice, items).await?;
        let units = run_at_low_priority(|| {
            clips
                .into_iter()
                .map(|(phonemes, samples)| {
                    let unit = SyllableUnit::from_monotone(&phonemes, samples);
                    (phonemes, unit)
                })
                .collect()
        })
        .await;
        Ok(Self {
            units,
            base_pitch_hz,
        })
    }

    pub fn render_phrase(&self, phrase: &[LaoSyllable], rate: SpeechRate) -> Vec<f32> {
        let mut track = Track::default();
        for (index, syllable) in phrase.iter().enumerate() {
            let unit = &self.units[&format_phonemes(syllable)];
            let prosody = Prosody::for_syllable(phrase, index, rate);
            track.write_voiceless(prosody.closure_length, &unit.onset_noise);
            track.write_voiced(unit.split_pulses(syllable), &prosody, self.base_pitch_hz);
        }
        fade_out(&mut track.samples, FINAL_FADE_LENGTH);
        track.samples
    }
}

#[derive(Default)]
struct Track {
    samples: Vec<f32>,
    /// Where the next sound starts. The last pulse may extend past it.
    cursor: usize,
    /// `None` after an interruption of voicing.
    pitch_semitones: Option<f32>,
}

impl Track {
    fn write_voiceless(&mut self, closure_length: usize, noise: &[f32]) {
        if closure_length + noise.len() > SOURCE_PERIOD {
            self.pitch_semitones = None;
        }
        self.cursor += closure_length;
        self.mix_at_cursor(noise, 1.0);
        self.cursor += noise.len();
    }

    /// Stretches the pulses of the onset, the vowel and the coda each to its own length.
    fn write_voiced(&mut self, parts: [&[Pulse]; 3], prosody: &Prosody, base_pitch_hz: f32) {
        let start = self.cursor;
        let total_length: usize = prosody.voiced_lengths.iter().sum();
        let mut part_start = start;
        for (pulses, length) in parts.into_iter().zip(prosody.voiced_lengths) {
            while !pulses.is_empty() && self.cursor < part_start + length {
                let pulse = &pulses[self.cursor.saturating_sub(part_start) * pulses.len() / length];
                let progress = (self.cursor - start) as f32 / total_length as f32;
                self.write_pulse(
                    pulse,
                    prosody.contour.interpolate_pitch(progress),
                    base_pitch_hz,
                );
            }
            part_start += length;
        }
    }

    fn write_pulse(&mut self, pulse: &Pulse, target_semitones: f32, base_pitch_hz: f32) {
        let semitones = self.pitch_semitones.get_or_insert(target_semitones);
        let pitch_hz = base_pitch_hz * (*semitones / SEMITONES_PER_OCTAVE).exp2();
        let period = (SAMPLE_RATE as f32 / pitch_hz).round();
        *semitones += (target_semitones - *semitones) * period / PITCH_GLIDE_LENGTH as f32;

        // The gain keeps power constant as the pulse rate changes.
        self.mix_at_cursor(pulse, (period / SOURCE_PERIOD as f32).sqrt());
        self.cursor += period as usize;
    }

    fn mix_at_cursor(&mut self, sound: &[f32], gain: f32) {
        let length = self.samples.len().max(self.cursor + sound.len());
        self.samples.resize(length, 0.0);
        for (sample, addend) in self.samples[self.cursor..].iter_mut().zip(sound) {
            *sample += addend * gain;
        }
    }
}
