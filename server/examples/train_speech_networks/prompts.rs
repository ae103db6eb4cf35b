//! Reads the telephone prompts of Debian's `asterisk-core-sounds-*` packages, and has espeak-ng
//! speak and transcribe the same texts.

use std::fs;
use std::path::Path;
use std::time::Duration;

use anyhow::{Context, Result};
use champa_server::audio::{
    create_ffmpeg_command, parse_espeak_wav, parse_pcm_s16le, trim_silence,
};
use champa_server::process::run_process;
use champa_server::speech::SAMPLE_RATE;
use champa_server::speech::phones::Phone;
use champa_server::speech::templates::prepare_speech;
use futures_util::future::try_join_all;
use tokio::process::Command;

use crate::corpus::TranscribedSpeech;
use crate::ipa::{Accent, SEPARATOR, parse_ipa};

pub const SPEAKERS: [Speaker; 5] = [
    Speaker {
        language: "en",
        directory: "en_US_f_Allison",
        espeak_voice: "en-us",
        accent: Accent {
            replacements: &[],
            has_english_stops: true,
        },
    },
    Speaker {
        language: "es",
        directory: "es_MX_f_Allison",
        espeak_voice: "es-419",
        accent: Accent {
            replacements: &[("ð", "d"), ("β", "b"), ("tʃ", "dʒ")],
            has_english_stops: false,
        },
    },
    Speaker {
        language: "fr",
        directory: "fr_CA_f_June",
        espeak_voice: "fr",
        accent: Accent {
            replacements: &[("ɔ̃", "oŋ")],
            has_english_stops: false,
        },
    },
    Speaker {
        language: "it",
        directory: "it_IT_m_Carlo",
        espeak_voice: "it",
        accent: Accent {
            replacements: &[("ɪ", "i"), ("tʃ", "dʒ")],
            has_english_stops: false,
        },
    },
    Speaker {
        language: "ru",
        directory: "ru_RU_f_IvrvoiceRU",
        espeak_voice: "ru",
        accent: Accent {
            replacements: &[("y", "ɯ"), ("ʌ", "a"), ("ɪ", "i")],
            has_english_stops: false,
        },
    },
];
/// espeak-ng's male voice, and one of its female variants.
const VOICE_VARIANTS: [&str; 2] = ["", "+f3"];
const WORDS_PER_MINUTE: &str = "150";
const G722_SAMPLES_PER_BYTE: usize = 2;
/// 5 s. Short texts align more reliably.
const MAX_FILE_BYTES: usize = 40_000;
/// 30 ms, as around the speech of a clip.
const MARGIN_LENGTH: usize = SAMPLE_RATE as usize * 30 / 1000;
const TIMEOUT: Duration = Duration::from_secs(300);

pub struct Speaker {
    /// As in the name of the package.
    language: &'static str,
    directory: &'static str,
    espeak_voice: &'static str,
    accent: Accent,
}

pub async fn load_prompts(
    share_directory: &Path,
    speaker: &Speaker,
) -> Result<Vec<TranscribedSpeech>> {
    let language = speaker.language;
    let transcript = share_directory.join(format!(
        "doc/asterisk-core-sounds-{language}/core-sounds-{language}.txt.gz"
    ));
    let transcript = run_process(
        Command::new("gzip").arg("-dc").arg(transcript),
        &[],
        TIMEOUT,
    )
    .await
    .with_context(|| format!("cannot read asterisk-core-sounds-{language}"))?;
    let transcript = String::from_utf8_lossy(&transcript);
    let directory = share_directory
        .join("asterisk/sounds")
        .join(speaker.directory);
    let (texts, files): (Vec<_>, Vec<_>) = transcript
        .lines()
        .filter_map(|line| read_prompt(&directory, line))
        .unzip();
    let voices = VOICE_VARIANTS.map(|variant| format!("{}{variant}", speaker.espeak_voice));
    let mut prompts = Vec::new();
    for (text, query) in texts.into_iter().zip(decode_files(&files).await?) {
        let syntheses = try_join_all(voices.iter().map(|voice| synthesize_text(voice, text)));
        let (templates, phones) = tokio::try_join!(syntheses, transcribe_text(speaker, text))?;
        prompts.push(TranscribedSpeech {
            query,
            templates,
            phones,
        });
    }
    Ok(prompts)
}

/// Parses `NAME: TEXT`. Returns `None` for a long prompt, and for a tone or a note in brackets.
fn read_prompt<'a>(directory: &Path, line: &'a str) -> Option<(&'a str, Vec<u8>)> {
    let (name, text) = line.split_once(':')?;
    let file = fs::read(directory.join(format!("{name}.g722"))).ok()?;
    let is_speech = text.contains(char::is_alphanumeric) && !text.contains(['[', '(', '<']);
    (is_speech && file.len() <= MAX_FILE_BYTES).then_some((text, file))
}

/// G.722 has no header and a fixed rate, so one process decodes all `files` together.
async fn decode_files(files: &[Vec<u8>]) -> Result<Vec<Vec<f32>>> {
    let mut command = create_ffmpeg_command();
    command.args(["-f", "g722", "-i", "pipe:0", "-f", "s16le", "pipe:1"]);
    let samples = parse_pcm_s16le(&run_process(&mut command, &files.concat(), TIMEOUT).await?);
    let mut remainder = samples.as_slice();
    let mut clips = Vec::new();
    for file in files {
        let clip = remainder
            .split_off(..file.len() * G722_SAMPLES_PER_BYTE)
            .context("ffmpeg returned too few samples")?;
        clips.push(trim_silence(clip, MARGIN_LENGTH).to_vec());
    }
    Ok(clips)
}

async fn synthesize_text(voice: &str, text: &str) -> Result<Vec<f32>> {
    let wav = run_espeak(voice, &["-s", WORDS_PER_MINUTE, "--stdout"], text).await?;
    Ok(prepare_speech(&parse_espeak_wav(&wav)))
}

async fn transcribe_text(speaker: &Speaker, text: &str) -> Result<Vec<Vec<Phone>>> {
    let options = ["-q", "--ipa", &format!("--sep={SEPARATOR}")];
    let output = run_espeak(speaker.espeak_voice, &options, text).await?;
    Ok(parse_ipa(&String::from_utf8(output)?, &speaker.accent))
}

async fn run_espeak(voice: &str, options: &[&str], text: &str) -> Result<Vec<u8>> {
    let mut command = Command::new("espeak-ng");
    command.args(["-v", voice, "--stdin"]).args(options);
    Ok(run_process(&mut command, format!("{text}\n").as_bytes(), TIMEOUT).await?)
}
