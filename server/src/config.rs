//! Settings from the command line or the environment.

use std::net::SocketAddr;
use std::path::PathBuf;

use clap::Args;

use crate::audio::DEFAULT_GCIN_VOICE_DIRECTORY;
use crate::language::Language;
use crate::speech::DictationServer;

// The default directories are relative to `server/` as the working directory.
#[derive(Clone, Args)]
#[command(next_help_heading = "Settings")]
pub struct Config {
    /// PostgreSQL address, such as postgres:///champa; required except to check or export content
    #[arg(
        long,
        env,
        global = true,
        hide_env_values = true,
        default_value = "",
        hide_default_value = true
    )]
    pub database_url: String,

    /// IP address and port to listen on
    #[arg(long, env, global = true, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Lexicon, phrase, template and course files
    #[arg(long, env, global = true, default_value = "content")]
    pub content_directory: PathBuf,

    /// Imported and generated clips, videos and packages; replicas share it
    #[arg(long, env, global = true, default_value = "media")]
    pub media_directory: PathBuf,

    /// Fonts and illustrations of the narrated lessons
    #[arg(long, env, global = true, default_value = "../assets")]
    pub asset_directory: PathBuf,

    /// Recorded Mandarin syllables; espeak-ng is used where they are missing
    #[arg(long, env, global = true, default_value = DEFAULT_GCIN_VOICE_DIRECTORY)]
    pub gcin_voice_directory: PathBuf,

    /// Text detection and recognition models
    #[arg(long, env, global = true, default_value = "models/ocr")]
    pub ocr_model_directory: PathBuf,

    /// Speech embedding models
    #[arg(long, env, global = true, default_value = "models/speech")]
    pub speech_model_directory: PathBuf,

    /// A sherpa-onnx server for free Chinese speech, such as ws://127.0.0.1:6006
    #[arg(long, env, global = true)]
    pub dictation_url_zh: Option<DictationServer>,

    /// A sherpa-onnx server for free Lao speech
    #[arg(long, env, global = true)]
    pub dictation_url_lo: Option<DictationServer>,
}

impl Config {
    pub fn get_dictation_server(&self, language: Language) -> Option<&DictationServer> {
        match language {
            Language::Zh => self.dictation_url_zh.as_ref(),
            Language::Lo => self.dictation_url_lo.as_ref(),
        }
    }
}
