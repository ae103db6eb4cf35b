//! The phonemes and tones of Vientiane Lao.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct LaoSyllable {
    /// The syllable as it is spelled in the input.
    pub text: String,
    pub onset: Onset,
    pub vowel: Vowel,
    pub coda: Option<Coda>,
    pub tone: LaoTone,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Onset {
    pub consonant: Consonant,
    /// Whether a /w/ glide follows the consonant, as in ຄວາຍ.
    pub is_labialized: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Consonant {
    K,
    Kh,
    Ng,
    J,
    S,
    Ny,
    D,
    T,
    Th,
    N,
    B,
    P,
    Ph,
    F,
    M,
    Y,
    L,
    W,
    H,
    GlottalStop,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Vowel {
    pub quality: VowelQuality,
    pub is_long: bool,
}

/// Named by romanisation.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum VowelQuality {
    I,
    /// /ɯ/
    Eu,
    U,
    E,
    /// /ɤ/
    Oe,
    O,
    /// /ɛ/
    Ae,
    A,
    /// /ɔ/
    Aw,
    Ia,
    Eua,
    Ua,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Coda {
    P,
    T,
    K,
    M,
    N,
    Ng,
    Y,
    W,
}

/// Whether a rime ends in a stop, which after a short open vowel is the glottal stop.
pub(super) fn is_checked_rime(vowel: Vowel, coda: Option<Coda>) -> bool {
    coda.map_or(!vowel.is_long, Coda::is_stop)
}

impl Coda {
    pub fn is_stop(self) -> bool {
        matches!(self, Self::P | Self::T | Self::K)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LaoTone {
    LowRising,
    HighRising,
    MidLevel,
    HighFalling,
    LowFalling,
}
