//! `POST /translate`

use axum::Json;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::{ApiJson, validate_text};
use crate::display_phrase::DisplayPhrase;
use crate::error::ApiError;
use crate::language::Direction;
use crate::state::AppState;
use crate::translation::{AlignedToken, TranslationMethod};

#[derive(Deserialize, ToSchema)]
struct TranslateRequest {
    direction: Direction,
    #[schema(min_length = 1, max_length = 500)]
    text: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TranslateResponse {
    /// Empty when no word could be translated.
    target: String,
    /// The romanisation or pinyin of `target`.
    roman: String,
    translation_method: TranslationMethod,
    /// In the order of `target`.
    tokens: Vec<AlignedToken>,
    /// The source words that `target` keeps untranslated.
    unknown_words: Vec<String>,
    /// Up to 3 related phrases, never the phrase that was translated.
    phrases: Vec<DisplayPhrase>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(translate_text))
}

/// Translates text between Chinese and Lao.
#[utoipa::path(post, path = "/translate", request_body = TranslateRequest, responses(
    (status = OK, description = "The translation", body = TranslateResponse),
    (status = "default", description = "Error", body = ApiError),
))]
async fn translate_text(
    State(state): State<AppState>,
    ApiJson(TranslateRequest { direction, text }): ApiJson<TranslateRequest>,
) -> Result<Json<TranslateResponse>, ApiError> {
    validate_text(&text)?;
    let content = state.content();
    let translator = &content.translator;
    let translation = translator.translate(direction, &text);
    let related_phrases = translator.find_related_phrases(direction, &text);
    Ok(Json(TranslateResponse {
        roman: translator.romanize_text(direction.target(), &translation.target),
        target: translation.target,
        translation_method: translation.method,
        tokens: translation.tokens,
        unknown_words: translation.unknown_words,
        phrases: related_phrases
            .iter()
            .map(|phrase| content.display_phrases[&phrase.id].clone())
            .collect(),
    }))
}
