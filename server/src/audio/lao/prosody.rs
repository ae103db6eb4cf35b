//! The pitch and timing of each syllable of a Lao phrase. The values are rounded from recordings
//! of two speakers.

use super::phonemes::is_voiced_onset;
use crate::audio::SpeechRate;
use crate::audio::waveform::count_samples;
use crate::phonology::{Coda, Consonant, LaoSyllable, LaoTone};

const VOICED_ONSET_LENGTH: usize = count_samples(90);
const SLOW_RATE_SCALE: f32 = 1.35;

const CODA_CLOSURE_LENGTH: usize = count_samples(90);
const ONSET_CLOSURE_LENGTH: usize = count_samples(45);
const GLOTTAL_CLOSURE_LENGTH: usize = count_samples(20);

const CONTOUR_POINT_COUNT: usize = 5;
/// Pitch drifts down through a phrase.
const DECLINATION_SEMITONES_PER_SYLLABLE: f32 = 0.15;
const MAX_DECLINATION_SEMITONES: f32 = 1.5;

pub struct Prosody {
    /// Samples of silence before the syllable, while a stop blocks the airflow.
    pub closure_length: usize,
    /// Samples of voicing in the onset, the vowel and the coda.
    pub voiced_lengths: [usize; 3],
    /// Semitones from the voice's base pitch, evenly spaced from the start to the end of voicing.
    contour: [f32; CONTOUR_POINT_COUNT],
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
            voiced_lengths: calculate_voiced_lengths(syllable, is_phrase_final, rate),
            contour: get_tone_contour(syllable.tone, is_phrase_final)
                .map(|semitones| semitones - declination),
        }
    }

    /// `progress` is at least 0 and less than 1.
    pub fn interpolate_pitch(&self, progress: f32) -> f32 {
        let position = progress * (CONTOUR_POINT_COUNT - 1) as f32;
        let [before, after] = [0, 1].map(|offset| self.contour[position as usize + offset]);
        before + (after - before) * position.fract()
    }
}

/// Speakers complete the last rise or fall of a tone only before a pause.
fn get_tone_contour(tone: LaoTone, is_phrase_final: bool) -> [f32; CONTOUR_POINT_COUNT] {
    let (medial_contour, final_contour) = match tone {
        LaoTone::LowRising => (
            [-0.5, -1.8, -2.9, -3.6, -3.7],
            [-1.2, -3.3, -4.2, -2.0, 3.0],
        ),
        LaoTone::HighRising => ([0.5, 0.2, 0.4, 0.7, 1.4], [0.6, 0.4, 0.6, 1.3, 4.2]),
        LaoTone::MidLevel => ([1.0, 1.0, 0.8, 0.7, 0.5], [0.6, 0.4, 0.2, 0.0, -0.2]),
        LaoTone::HighFalling => ([1.2, 2.2, 3.2, 3.5, 2.8], [1.4, 2.6, 3.8, 2.0, -4.0]),
        LaoTone::LowFalling => ([2.6, 2.0, 0.8, -0.9, -2.0], [2.0, 1.4, -0.3, -2.6, -5.5]),
    };
    if is_phrase_final {
        final_contour
    } else {
        medial_contour
    }
}

fn calculate_voiced_lengths(
    syllable: &LaoSyllable,
    is_phrase_final: bool,
    rate: SpeechRate,
) -> [usize; 3] {
    let onset_length = if is_voiced_onset(syllable.onset.consonant) {
        VOICED_ONSET_LENGTH
    } else {
        0
    };
    let scale = match rate {
        SpeechRate::Normal => 1.0,
        SpeechRate::Slow => SLOW_RATE_SCALE,
    };
    let [vowel_length, coda_length] = get_rime_durations_ms(syllable, is_phrase_final)
        .map(|duration_ms| (count_samples(duration_ms) as f32 * scale) as usize);
    [onset_length, vowel_length, coda_length]
}

/// Returns the durations of the vowel and of a voiced coda, which is longer after a short vowel.
fn get_rime_durations_ms(syllable: &LaoSyllable, is_phrase_final: bool) -> [usize; 2] {
    use Coda::{K, M, N, Ng, P, T, W, Y};
    let (medial_durations, final_durations) = match (syllable.vowel.is_long, syllable.coda) {
        (false, None | Some(P | T | K)) => ([115, 0], [170, 0]),
        (false, Some(M | N | Ng)) => ([110, 105], [200, 200]),
        (false, Some(Y | W)) => ([70, 145], [130, 270]),
        (true, None) => ([210, 0], [440, 0]),
        (true, Some(P | T | K)) => ([190, 0], [370, 0]),
        (true, Some(M | N | Ng)) => ([150, 100], [295, 195]),
        (true, Some(Y | W)) => ([140, 110], [270, 220]),
    };
    if is_phrase_final {
        final_durations
    } else {
        medial_durations
    }
}

fn get_closure_length(previous: &LaoSyllable, syllable: &LaoSyllable) -> usize {
    use Consonant::{GlottalStop, J, K, Kh, P, Ph, T, Th};
    let coda_closure = if previous.coda.is_some_and(Coda::is_stop) {
        CODA_CLOSURE_LENGTH
    } else {
        0
    };
    let onset_closure = match syllable.onset.consonant {
        K | Kh | J | T | Th | P | Ph => ONSET_CLOSURE_LENGTH,
        GlottalStop => GLOTTAL_CLOSURE_LENGTH,
        _ => 0,
    };
    coda_closure + onset_closure
}
