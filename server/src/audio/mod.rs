//! Speech synthesis, human recordings and their encoding. Audio is mono `f32` in -1 to 1.

mod codec;
mod espeak;
mod lao;
mod mandarin;
pub mod recordings;
mod resampling;
mod symbols;
mod synthesizer;
#[cfg(test)]
mod tests;
mod utterance;
mod voice;
mod waveform;

pub use codec::{
    DecodeError, create_ffmpeg_command, decode_audio, decode_audio_file, encode_m4a,
    encode_m4a_batch,
};
pub use resampling::resample;
pub use synthesizer::Synthesizer;
pub use utterance::Utterance;
pub use voice::{SpeechRate, Voice, VoiceSettings};
pub use waveform::{measure_rms, trim_silence};

/// The sample rate of synthesised speech and of every encoded clip, in hertz.
pub const SAMPLE_RATE: u32 = 22_050;

pub const SEMITONES_PER_OCTAVE: f32 = 12.0;

pub const REQUIRED_PROGRAMS: [&str; 2] = [codec::PROGRAM, espeak::PROGRAM];

/// Where Debian's gcin-voice package installs its syllables.
pub const DEFAULT_GCIN_VOICE_DIRECTORY: &str = "/usr/share/gcin-voice/ogg";
