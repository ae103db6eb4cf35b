//! `POST /speech`

use std::time::Duration;

use axum::Json;
use axum::body::Bytes;
use axum::extract::State;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{UploadForm, validate_text};
use crate::audio::decode_audio;
use crate::error::{ApiError, ErrorCode};
use crate::job_queue::JobPermit;
use crate::language::Language;
use crate::speech::{Clip, Recognition, SAMPLE_RATE, VocabularyEntry};
use crate::state::AppState;

const MAX_AUDIO_BYTES: usize = 2 * 1024 * 1024;
const MAX_AUDIO_DURATION: Duration = Duration::from_secs(35);
/// Bounds the time and memory that synthesising `expectedText` takes.
const MAX_EXPECTED_SYLLABLES: usize = 60;

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
struct SpeechRequest {
    /// At most 2 MiB and 35 s, as M4A, WebM, Ogg, CAF, AMR, WAV or MP3.
    #[schema(value_type = String, format = Binary)]
    audio: Bytes,
    language: Language,
    /// The text that the speaker was asked to repeat.
    #[schema(nullable = false)]
    expected_text: Option<String>,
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
    State(state): State<AppState>,
    form: UploadForm<MAX_AUDIO_BYTES>,
) -> Result<Json<Recognition>, ApiError> {
    let request = SpeechRequest::from_form(&form)?;
    let mut permit = state.job_queue.acquire().await?;
    let samples = decode_audio(&request.audio, SAMPLE_RATE, MAX_AUDIO_DURATION).await?;
    let clip = permit.run_blocking(|| Clip::new(samples)).await;
    if !clip.has_speech() {
        return Ok(Json(Recognition::NO_SPEECH));
    }
    if request.expected_text.is_none()
        && let Some(server) = state.config.get_dictation_server(request.language)
    {
        // Waiting for another server uses no core here.
        drop(permit);
        match server
            .transcribe_speech(request.language, &clip.samples)
            .await
        {
            Ok(text) => return Ok(Json(Recognition::from_text(text))),
            Err(error) => tracing::warn!("using the built-in recogniser: {error:#}"),
        }
        permit = state.job_queue.acquire().await?;
    }
    Ok(Json(
        match_known_phrases(&state, &permit, request, clip).await?,
    ))
}

async fn match_known_phrases(
    state: &AppState,
    permit: &JobPermit,
    request: SpeechRequest,
    clip: Clip,
) -> Result<Recognition, ApiError> {
    let recognizer = state.speech.get_recognizer()?;
    let language = request.language;
    let Some(expected_text) = request.expected_text else {
        return Ok(permit
            .run_blocking(move || recognizer.recognize_clip(language, &clip))
            .await?);
    };
    let entry = VocabularyEntry::new(&state.content().translator, language, &expected_text);
    validate_syllable_count(entry.utterance.count_syllables())?;
    let expected = recognizer.builder.build_temporary_candidate(entry).await?;
    Ok(permit
        .run_blocking(move || recognizer.verify_clip(&expected, &clip))
        .await?)
}

fn validate_syllable_count(syllable_count: usize) -> Result<(), ApiError> {
    if syllable_count > MAX_EXPECTED_SYLLABLES {
        let message = format!(
            "expectedText has {syllable_count} syllables; the maximum is {MAX_EXPECTED_SYLLABLES}"
        );
        return Err(ApiError::new(ErrorCode::TextTooLong, message));
    }
    Ok(())
}
