//! `POST /photo`

use axum::Json;
use axum::body::Bytes;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::UploadForm;
use crate::error::{ApiError, ErrorCode};
use crate::language::{Direction, Language};
use crate::ocr::{
    BlockTranslation, DecodeError, OcrEngine, SourceLanguage, TextBlock, TextBox, translate_block,
    validate_photo,
};
use crate::snapshot::ContentSnapshot;
use crate::state::AppState;

const MAX_IMAGE_BYTES: usize = 8 * 1024 * 1024;

#[derive(ToSchema)]
struct PhotoRequest {
    /// A JPEG or PNG file of at most 8 MiB and 25 megapixels.
    #[schema(value_type = String, format = Binary)]
    image: Bytes,
    /// English is translated into the direction's source language.
    direction: Direction,
}

#[derive(Serialize, ToSchema)]
struct PhotoResponse {
    /// In reading order. Empty when the photo has no text.
    blocks: Vec<PhotoBlock>,
}

/// A line, a dish with its price, or a paragraph. Coordinates are pixels of the upright image.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PhotoBlock {
    /// Starts at 0.
    index: usize,
    #[serde(rename = "box")]
    bounding_box: BoundingBox,
    /// Clockwise from the text's top left.
    corners: [PhotoPoint; 4],
    /// Empty when the text could not be read. `…` stands for an unreadable part.
    source_text: String,
    /// Empty when no word could be translated.
    target_text: String,
    source_language: SourceLanguage,
    target_language: Language,
    /// The source words that `targetText` keeps untranslated.
    unknown_words: Vec<String>,
}

#[derive(Serialize, ToSchema)]
struct BoundingBox {
    x: u32,
    y: u32,
    w: u32,
    h: u32,
}

#[derive(Serialize, ToSchema)]
struct PhotoPoint {
    x: u32,
    y: u32,
}

impl PhotoBlock {
    fn new(
        index: usize,
        block: &TextBlock,
        translation: BlockTranslation,
        image_size: (u32, u32),
    ) -> Self {
        let [top_left, _, bottom_right, _] =
            clamp_corners(TextBox::enclose([block.text_box], 0.0), image_size);
        Self {
            index,
            bounding_box: BoundingBox {
                x: top_left.x,
                y: top_left.y,
                w: bottom_right.x - top_left.x,
                h: bottom_right.y - top_left.y,
            },
            corners: clamp_corners(block.text_box, image_size),
            source_text: block.get_readable_text().to_owned(),
            target_text: translation.target_text,
            source_language: translation.source_language,
            target_language: translation.target_language,
            unknown_words: translation.unknown_words,
        }
    }
}

impl From<DecodeError> for ApiError {
    fn from(error: DecodeError) -> Self {
        let code = match error {
            DecodeError::Invalid(_) | DecodeError::Truncated => ErrorCode::InvalidImage,
            DecodeError::TooManyPixels(_) => ErrorCode::ImageTooLarge,
        };
        Self::new(code, error.to_string())
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(translate_photo))
}

/// Finds, reads and translates the text of a photo. Nothing of the photo is stored.
#[utoipa::path(post, path = "/photo",
    request_body(content = PhotoRequest, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The blocks of text", body = PhotoResponse),
        (status = "default", description = "Error", body = ApiError),
    ),
)]
async fn translate_photo(
    State(state): State<AppState>,
    form: UploadForm<MAX_IMAGE_BYTES>,
) -> Result<Json<PhotoResponse>, ApiError> {
    let request = PhotoRequest {
        image: form.get_bytes("image")?,
        direction: form.parse_variant("direction")?,
    };
    // Before the queue, so that a bad upload is refused at once.
    validate_photo(&request.image)?;
    let engine = state.ocr.get_engine()?;
    let content = state.content();
    let permit = state.job_queue.acquire().await?;
    let result = permit
        .run_blocking(move || read_and_translate(&request, &engine, &content))
        .await;
    let blocks = result.map_err(|error| {
        error
            .downcast::<DecodeError>()
            .map_or_else(ApiError::from, ApiError::from)
    })?;
    Ok(Json(PhotoResponse { blocks }))
}

fn read_and_translate(
    request: &PhotoRequest,
    engine: &OcrEngine,
    content: &ContentSnapshot,
) -> anyhow::Result<Vec<PhotoBlock>> {
    let photo = engine.read_photo(&request.image, content.get_lao_language_model())?;
    let create_block = |(index, block): (usize, &TextBlock)| {
        let translation =
            translate_block(&content.translator, &block.text, request.direction.source());
        PhotoBlock::new(index, block, translation, photo.image_size)
    };
    Ok(photo.blocks.iter().enumerate().map(create_block).collect())
}

fn clamp_corners(text_box: TextBox, (width, height): (u32, u32)) -> [PhotoPoint; 4] {
    // The casts saturate at 0.
    text_box.corners().map(|point| PhotoPoint {
        x: width.min(point.x.round() as u32),
        y: height.min(point.y.round() as u32),
    })
}
