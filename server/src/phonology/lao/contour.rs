//! The pitch of each tone. The values are rounded from recordings: of two speakers for Vientiane,
//! and of one for the south.

use strum::EnumIter;

use super::syllable::is_checked_rime;
use super::{LaoSyllable, LaoTone};

const POINT_COUNT: usize = 5;
/// Pitch drifts down through a phrase.
const DECLINATION_SEMITONES_PER_SYLLABLE: f32 = 0.15;
const MAX_DECLINATION_SEMITONES: f32 = 1.5;

/// Semitones from the voice's base pitch, evenly spaced from the start to the end of voicing.
type Points = [f32; POINT_COUNT];

#[derive(Clone, Copy, EnumIter)]
pub enum LaoDialect {
    /// [`LaoTone`] is named after its tones.
    Vientiane,
    Southern,
}

pub struct PitchContour {
    points: Points,
}

impl PitchContour {
    /// `index` is that of `syllable` in its phrase.
    pub fn new(
        dialect: LaoDialect,
        syllable: &LaoSyllable,
        index: usize,
        is_phrase_final: bool,
    ) -> Self {
        // Speakers complete the last rise or fall of a tone only before a pause.
        let (medial_points, final_points) = match dialect {
            LaoDialect::Vientiane => get_vientiane_points(syllable.tone),
            LaoDialect::Southern => get_southern_points(syllable),
        };
        let points = if is_phrase_final {
            final_points
        } else {
            medial_points
        };
        let declination =
            (index as f32 * DECLINATION_SEMITONES_PER_SYLLABLE).min(MAX_DECLINATION_SEMITONES);
        Self {
            points: points.map(|semitones| semitones - declination),
        }
    }

    /// `progress` is at least 0 and less than 1.
    pub fn interpolate_pitch(&self, progress: f32) -> f32 {
        let position = progress * (POINT_COUNT - 1) as f32;
        let [before, after] = [0, 1].map(|offset| self.points[position as usize + offset]);
        before + (after - before) * position.fract()
    }
}

fn get_vientiane_points(tone: LaoTone) -> (Points, Points) {
    match tone {
        LaoTone::LowRising => (
            [-0.5, -1.8, -2.9, -3.6, -3.7],
            [-1.2, -3.3, -4.2, -2.0, 3.0],
        ),
        LaoTone::HighRising => ([0.5, 0.2, 0.4, 0.7, 1.4], [0.6, 0.4, 0.6, 1.3, 4.2]),
        LaoTone::MidLevel => ([1.0, 1.0, 0.8, 0.7, 0.5], [0.6, 0.4, 0.2, 0.0, -0.2]),
        LaoTone::HighFalling => ([1.2, 2.2, 3.2, 3.5, 2.8], [1.4, 2.6, 3.8, 2.0, -4.0]),
        LaoTone::LowFalling => ([2.6, 2.0, 0.8, -0.9, -2.0], [2.0, 1.4, -0.3, -2.6, -5.5]),
    }
}

fn get_southern_points(syllable: &LaoSyllable) -> (Points, Points) {
    let is_checked = is_checked_rime(syllable.vowel, syllable.coda);
    match syllable.tone {
        LaoTone::LowRising => ([-0.9, -1.4, -1.0, 0.0, 1.0], [-1.1, -2.2, -1.9, -1.1, 1.5]),
        LaoTone::HighRising if is_checked => {
            ([-0.2, -0.5, -0.1, 0.8, 1.4], [-0.5, -0.7, -0.5, 0.5, 2.0])
        }
        LaoTone::HighRising => ([0.8, 2.1, 2.8, 1.2, -0.7], [1.3, 2.8, 3.2, -1.9, -4.5]),
        LaoTone::MidLevel => ([0.3, 0.3, 0.6, 0.5, 0.4], [-0.2, 0.9, 0.8, 0.7, 0.7]),
        LaoTone::HighFalling => ([0.5, 0.4, 0.2, -1.3, -2.1], [0.6, 0.9, 1.1, -1.1, -5.1]),
        LaoTone::LowFalling => (
            [-0.8, -1.5, -1.8, -2.0, -2.0],
            [-0.7, -1.9, -2.2, -2.4, -2.6],
        ),
    }
}
