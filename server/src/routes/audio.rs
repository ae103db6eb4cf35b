//! `POST /audio`

use axum::extract::State;
use axum::http::{HeaderName, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{ApiJson, validate_text};
use crate::audio::{SpeechRate, Utterance, VoiceSettings, encode_m4a};
use crate::error::{ApiError, ErrorCode};
use crate::language::Language;
use crate::state::AppState;

const VOICE_HEADER: HeaderName = HeaderName::from_static("x-voice");

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AudioRequest {
    language: Language,
    #[schema(max_length = 500)]
    text: String,
    /// Answer 204 instead of synthesising when the text has no human recording.
    #[serde(default)]
    recorded_only: bool,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_audio))
}

/// Speaks a text: its human recording if one is stored, and synthetic speech otherwise.
#[utoipa::path(post, path = "/audio", request_body = AudioRequest, responses(
    (status = OK, description = "AAC in an .m4a file", content_type = "audio/mp4",
        headers(("X-Voice" = String, description = "`recorded` or `synthetic`"))),
    (status = NO_CONTENT, description = "`recordedOnly` is set and the text has no recording"),
    (status = "default", description = "Error", body = ApiError),
))]
async fn create_audio(
    State(state): State<AppState>,
    ApiJson(request): ApiJson<AudioRequest>,
) -> Result<Response, ApiError> {
    let AudioRequest {
        language,
        text,
        recorded_only,
    } = request;
    validate_text(&text)?;
    if let Some(recording) = state.recordings.find_recording(language, &text).await? {
        return Ok(create_response(recording.m4a, "recorded"));
    }
    if recorded_only {
        return Ok(StatusCode::NO_CONTENT.into_response());
    }
    let m4a = synthesize_m4a(&state, language, &text).await?;
    Ok(create_response(m4a, "synthetic"))
}

async fn synthesize_m4a(
    state: &AppState,
    language: Language,
    text: &str,
) -> Result<Vec<u8>, ApiError> {
    let utterance = Utterance::new(&state.content().translator, language, text);
    if utterance.is_empty() {
        return Err(ApiError::new(
            ErrorCode::InvalidText,
            "text has nothing to pronounce",
        ));
    }
    let _permit = state.audio_queue.acquire().await?;
    let settings = VoiceSettings::for_playback(SpeechRate::Normal);
    let samples = state
        .synthesizer
        .synthesize_utterance(utterance, settings)
        .await?;
    Ok(encode_m4a(&samples).await?)
}

fn create_response(m4a: Vec<u8>, voice: &'static str) -> Response {
    (
        [(header::CONTENT_TYPE, "audio/mp4"), (VOICE_HEADER, voice)],
        m4a,
    )
        .into_response()
}
