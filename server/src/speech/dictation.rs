//! A client of sherpa-onnx's offline WebSocket server, which transcribes free speech.

use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, Result, ensure};
use axum::http::Uri;
use futures_util::{SinkExt, TryStreamExt};
use serde::Deserialize;
use tokio::time::timeout;
use tokio_tungstenite::connect_async;
use tokio_tungstenite::tungstenite::Message;

use super::SAMPLE_RATE;
use crate::language::Language;
use crate::text::normalize_text;
use crate::text::script::{is_in_script, is_latin};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(1);
/// Leaves time for the built-in recogniser within the app's 10 s timeout.
const TRANSCRIPTION_TIMEOUT: Duration = Duration::from_secs(7);
const END_OF_SESSION: &str = "Done";

#[derive(Debug, Clone)]
pub struct DictationServer {
    url: Uri,
}

#[derive(Deserialize)]
struct Transcript {
    text: String,
}

impl FromStr for DictationServer {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        let url: Uri = text.parse()?;
        ensure!(
            url.scheme_str() == Some("ws"),
            "the URL must start with ws://"
        );
        Ok(Self { url })
    }
}

impl DictationServer {
    /// Fails unless the server answers in time, in the script of `language`. No error quotes the
    /// transcript, so errors can be logged.
    pub async fn transcribe_speech(&self, language: Language, samples: &[f32]) -> Result<String> {
        let reply = timeout(TRANSCRIPTION_TIMEOUT, self.exchange_messages(samples))
            .await
            .with_context(|| format!("{} did not answer in {TRANSCRIPTION_TIMEOUT:?}", self.url))?
            .with_context(|| format!("the request to {} failed", self.url))?;
        parse_transcript(language, &reply)
    }

    async fn exchange_messages(&self, samples: &[f32]) -> Result<String> {
        let (mut socket, _) = timeout(CONNECT_TIMEOUT, connect_async(&self.url)).await??;
        socket
            .send(Message::binary(encode_request(samples)))
            .await?;
        loop {
            let message = socket
                .try_next()
                .await?
                .context("the connection closed without a transcript")?;
            if let Message::Text(reply) = message {
                // The transcript is valid even if the server has already closed the connection.
                socket.send(Message::text(END_OF_SESSION)).await.ok();
                return Ok(reply.to_string());
            }
        }
    }
}

/// The sample rate, the byte count of the samples, and the samples, all little-endian.
fn encode_request(samples: &[f32]) -> Vec<u8> {
    let header = [SAMPLE_RATE, size_of_val(samples) as u32].map(u32::to_le_bytes);
    let body = samples.iter().map(|sample| sample.to_le_bytes());
    header.into_iter().chain(body).flatten().collect()
}

/// A multilingual model takes no language hint, and can write Lao speech in Thai.
fn parse_transcript(language: Language, reply: &str) -> Result<String> {
    let transcript: Transcript = serde_json::from_str(reply)
        .ok()
        .context("the reply is not JSON with a `text` field")?;
    let text = normalize_text(transcript.text.trim());
    // Latin letters are names and loanwords such as WiFi.
    let letters = text
        .chars()
        .filter(|&character| character.is_alphabetic() && !is_latin(character));
    let (native, foreign): (Vec<_>, Vec<_>) =
        letters.partition(|&letter| is_in_script(letter, language));
    ensure!(
        !native.is_empty() && foreign.is_empty(),
        "the transcript is not in the script of language {language}"
    );
    Ok(text)
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn parse_text(language: Language, text: &str) -> Option<String> {
        parse_transcript(language, &json!({"text": text, "tokens": []}).to_string()).ok()
    }

    #[test]
    fn accepts_a_latin_word_inside_the_expected_script() {
        assert_eq!(parse_text(Language::Zh, " 有WiFi吗 ").unwrap(), "有WiFi吗");
    }

    #[test]
    fn rejects_a_transcript_outside_the_expected_script() {
        for text in ["สบายดี", "ສະບາຍดี", "sabaidee", "你好", ""] {
            assert_eq!(parse_text(Language::Lo, text), None, "{text}");
        }
    }

    #[test]
    fn the_error_for_a_malformed_reply_does_not_quote_it() {
        let error = parse_transcript(Language::Zh, "\"你好\"").unwrap_err();

        assert_eq!(
            format!("{error:#}"),
            "the reply is not JSON with a `text` field"
        );
    }

    #[test]
    fn rejects_an_address_that_is_not_a_websocket_url() {
        assert!("http://127.0.0.1:6006".parse::<DictationServer>().is_err());
    }
}
