//! The pitch and timing of each syllable of a Lao phrase.

use crate::audio::SpeechRate;
use crate::audio::waveform::count_samples;
use crate::phonology::{Coda, Consonant, LaoSyllable, LaoTone};

// Factors on the duration that espeak-ng gives the voiced part of a syllable.
const SHORT_VOWEL_SCALE: f32 = 0.84;
const LONG_VOWEL_SCALE: f32 = 1.18;
const PHRASE_FINAL_SCALE: f32 = 1.35;
const SLOW_RATE_SCALE: f32 = 1.4;

const STOP_CLOSURE_LENGTH: usize = count_samples(45);
const GLOTTAL_CLOSURE_LENGTH: usize = count_samples(20);

/// Pitch drifts down through a phrase.
const DECLINATION_SEMITONES_PER_SYLLABLE: f32 = 0.15;
const MAX_DECLINATION_SEMITONES: f32 = 1.5;

pub struct Prosody {
    /// Samples of silence before the syllable, while a stop blocks the airflow.
    pub closure_length: usize,
    pub duration_scale: f32,
    /// Semitones from the voice's base pitch at the start, middle and end of voicing.
    contour: [f32; 3],
}

impl Prosody {
    pub fn for_syllable(phrase: &[LaoSyllable], index: usize, rate: SpeechRate) -> Self {
        let syllable = &phrase[index];
        let is_phrase_final = index + 1 == phrase.len();
        let declination =
            (index as f32 * DECLINATION_SEMITONES_PER_SYLLABLE).min(MAX_DECLINATION_SEMITONES);
        Self {
            closure_length: phrase[..index]
                .last()
                .map_or(0, |previous| get_closure_length(previous, syllable)),
            duration_scale: calculate_duration_scale(syllable, is_phrase_final, rate),
            contour: get_tone_contour(syllable.tone, is_phrase_final)
                .map(|semitones| semitones - declination),
        }
    }

    /// Evaluates the parabola through the contour's three points; `progress` is from 0 to 1.
    pub fn interpolate_pitch(&self, progress: f32) -> f32 {
        let [start, middle, end] = self.contour;
        let curvature = middle - start.midpoint(end);
        start + (end - start) * progress + 4.0 * curvature * progress * (1.0 - progress)
    }
}

fn get_tone_contour(tone: LaoTone, is_phrase_final: bool) -> [f32; 3] {
    match tone {
        LaoTone::LowRising if is_phrase_final => [-3.5, -4.5, 1.0],
        // Speakers complete this rise only before a pause.
        LaoTone::LowRising => [-3.0, -4.5, -4.0],
        LaoTone::HighRising => [-0.5, 0.8, 4.0],
        LaoTone::MidLevel => [0.2, 0.0, -0.3],
        LaoTone::HighFalling => [3.5, 3.0, -3.0],
        LaoTone::LowFalling => [-1.0, -3.0, -6.5],
    }
}

fn calculate_duration_scale(
    syllable: &LaoSyllable,
    is_phrase_final: bool,
    rate: SpeechRate,
) -> f32 {
    let mut scale = if syllable.vowel.is_long {
        LONG_VOWEL_SCALE
    } else {
        SHORT_VOWEL_SCALE
    };
    if is_phrase_final {
        scale *= PHRASE_FINAL_SCALE;
    }
    if rate == SpeechRate::Slow {
        scale *= SLOW_RATE_SCALE;
    }
    scale
}

fn get_closure_length(previous: &LaoSyllable, syllable: &LaoSyllable) -> usize {
    use Consonant::{GlottalStop, J, K, Kh, P, Ph, T, Th};
    let coda_closure = if previous.coda.is_some_and(Coda::is_stop) {
        STOP_CLOSURE_LENGTH
    } else {
        0
    };
    let onset_closure = match syllable.onset.consonant {
        K | Kh | J | T | Th | P | Ph => STOP_CLOSURE_LENGTH,
        GlottalStop => GLOTTAL_CLOSURE_LENGTH,
        _ => 0,
    };
    coda_closure + onset_closure
}
