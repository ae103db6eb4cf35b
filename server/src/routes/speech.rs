//! `POST /speech`

use axum::Json;
use axum::body::Bytes;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{UploadForm, validate_text};
use crate::error::{ApiError, ErrorCode};
use crate::language::Language;
use crate::speech::Recognition;
use crate::state::AppState;

const MAX_AUDIO_BYTES: usize = 2 * 1024 * 1024;

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct SpeechRequest {
    /// At most 2 MiB and 35 s, as M4A, WebM, Ogg, CAF, AMR, WAV or MP3.
    #[schema(value_type = String, format = Binary)]
    pub audio: Bytes,
    pub language: Language,
    /// The text that the speaker was asked to repeat.
    #[schema(nullable = false)]
    pub expected_text: Option<String>,
}

impl SpeechRequest {
    fn from_form(form: &UploadForm<MAX_AUDIO_BYTES>) -> Result<Self, ApiError> {
        let expected_text = form.get_optional_text("expectedText")?;
        expected_text.map(validate_text).transpose()?;
        Ok(Self {
            audio: form.get_bytes("audio")?,
            language: form.parse_variant("language")?,
            expected_text: expected_text.map(str::to_owned),
        })
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(recognize_speech))
}

/// Recognises the speech in a clip.
#[utoipa::path(
    post,
    path = "/speech",
    request_body(content = SpeechRequest, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The recognition result", body = Recognition),
        (status = "default", description = "Error", body = ApiError),
    )
)]
async fn recognize_speech(
    form: UploadForm<MAX_AUDIO_BYTES>,
) -> Result<Json<Recognition>, ApiError> {
    SpeechRequest::from_form(&form)?;
    Err(ApiError::new(
        ErrorCode::EngineUnavailable,
        "the server has no recogniser",
    ))
}
