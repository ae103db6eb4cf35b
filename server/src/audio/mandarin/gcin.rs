//! Reads the human-recorded syllables of the gcin-voice package.

use std::fs::File;
use std::io::BufReader;
use std::path::{Path, PathBuf};

use anyhow::Result;
use lewton::inside_ogg::OggStreamReader;

use super::zhuyin::convert_to_zhuyin;
use crate::audio::waveform::trim_silence;
use crate::audio::{SAMPLE_RATE, Voice, resample};
use crate::phonology::MandarinTone::{self, First, Fourth, Neutral, Second, Third};
use crate::phonology::PinyinSyllable;

/// A second tone starts about four semitones below a first tone and rises to it.
const RISING_TONE_INITIAL_SPEED: f32 = 0.79;
/// The part of a full syllable that a derived neutral tone keeps.
const NEUTRAL_TONE_FRACTION: f32 = 0.7;
/// Puts the corner of a one-pole high-pass filter at about 150 Hz.
const HIGH_PASS_COEFFICIENT: f32 = 0.96;

pub struct GcinSpeaker {
    pub directory: PathBuf,
    pub voice: Voice,
}

impl GcinSpeaker {
    /// The package records dictionary readings only. Neutral tones and the second tones of sandhi
    /// are derived from another tone, so that the speaker does not change inside a word.
    pub fn load_syllable(&self, syllable: PinyinSyllable) -> Option<Vec<f32>> {
        let load_tone = |tone| self.load_recording(syllable.letters, tone);
        match syllable.tone {
            Neutral => load_tone(Neutral).or_else(|| {
                [Third, Fourth, Second, First]
                    .into_iter()
                    .find_map(load_tone)
                    .map(shorten_to_neutral_tone)
            }),
            Second => load_tone(Second).or_else(|| Some(apply_rising_pitch(&load_tone(First)?))),
            tone => load_tone(tone),
        }
    }

    fn load_recording(&self, letters: &str, tone: MandarinTone) -> Option<Vec<f32>> {
        let tone_suffix = match tone {
            First => "",
            Second => "2",
            Third => "3",
            Fourth => "4",
            Neutral => "1",
        };
        let file_name = match self.voice {
            Voice::Male => "3.ogg",
            Voice::Female => "5.ogg",
        };
        let path = self
            .directory
            .join(convert_to_zhuyin(letters)? + tone_suffix)
            .join(file_name);
        if !path.is_file() {
            return None;
        }
        // The path is not logged because it would reveal a syllable of the user's text.
        decode_vorbis(&path)
            .inspect_err(|error| tracing::warn!("cannot decode a gcin-voice file: {error}"))
            .ok()
    }
}

/// Decodes in this process because starting ffmpeg would take longer than the rest of synthesis.
fn decode_vorbis(path: &Path) -> Result<Vec<f32>> {
    let mut reader = OggStreamReader::new(BufReader::new(File::open(path)?))?;
    let mut samples = Vec::new();
    while let Some(channels) = reader.read_dec_packet_generic::<Vec<Vec<f32>>>()? {
        samples.extend(&channels[0]);
    }
    let samples = resample(&samples, reader.ident_hdr.audio_sample_rate, SAMPLE_RATE);
    // Two passes suppress the mains hum of the recordings.
    let samples = apply_high_pass(&apply_high_pass(&samples));
    Ok(trim_silence(&samples, 0).to_vec())
}

fn apply_high_pass(samples: &[f32]) -> Vec<f32> {
    let mut output = 0.0;
    samples
        .array_windows()
        .map(|[previous, sample]| {
            output = HIGH_PASS_COEFFICIENT * (output + sample - previous);
            output
        })
        .collect()
}

fn shorten_to_neutral_tone(mut samples: Vec<f32>) -> Vec<f32> {
    samples.truncate((samples.len() as f32 * NEUTRAL_TONE_FRACTION) as usize);
    samples
}

/// Plays a level tone at a speed that increases to the original speed.
fn apply_rising_pitch(samples: &[f32]) -> Vec<f32> {
    let mut output = Vec::new();
    let mut position = 0.0_f32;
    while let Some(&[sample, next_sample, ..]) = samples.get(position as usize..) {
        output.push(sample + (next_sample - sample) * position.fract());
        let progress = position / samples.len() as f32;
        position +=
            RISING_TONE_INITIAL_SPEED + (1.0 - RISING_TONE_INITIAL_SPEED) * progress.powi(3);
    }
    output
}
