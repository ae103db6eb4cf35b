//! The pitch and timing of each syllable of a Lao phrase. The durations are rounded from
//! recordings of two speakers.

use super::phonemes::is_voiced_onset;
use crate::audio::SpeechRate;
use crate::audio::waveform::count_samples;
use crate::phonology::{Coda, Consonant, LaoDialect, LaoSyllable, PitchContour};

const VOICED_ONSET_LENGTH: usize = count_samples(90);
const SLOW_RATE_SCALE: f32 = 1.35;

const CODA_CLOSURE_LENGTH: usize = count_samples(90);
const ONSET_CLOSURE_LENGTH: usize = count_samples(45);
const GLOTTAL_CLOSURE_LENGTH: usize = count_samples(20);

pub struct Prosody {
    /// Samples of silence before the syllable, while a stop blocks the airflow.
    pub closure_length: usize,
    /// Samples of voicing in the onset, the vowel and the coda.
    pub voiced_lengths: [usize; 3],
    pub contour: PitchContour,
}

impl Prosody {
    pub fn for_syllable(phrase: &[LaoSyllable], index: usize, rate: SpeechRate) -> Self {
        let syllable = &phrase[index];
        let is_phrase_final = index + 1 == phrase.len();
        Self {
            closure_length: phrase[..index]
                .last()
                .map_or(0, |previous| get_closure_length(previous, syllable)),
            voiced_lengths: calculate_voiced_lengths(syllable, is_phrase_final, rate),
            contour: PitchContour::new(LaoDialect::Vientiane, syllable, index, is_phrase_final),
        }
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
