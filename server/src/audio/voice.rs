//! How an utterance is spoken.

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Voice {
    Male,
    Female,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum SpeechRate {
    Normal,
    /// For lessons.
    Slow,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct VoiceSettings {
    pub voice: Voice,
    pub rate: SpeechRate,
}

impl VoiceSettings {
    /// The voice that users hear. It is male because the female recordings of gcin-voice are cut
    /// at a fixed length, which drops the end of long syllables.
    pub fn for_playback(rate: SpeechRate) -> Self {
        Self {
            voice: Voice::Male,
            rate,
        }
    }
}
