//! `GET /media/...`

use std::io::ErrorKind;

use axum::Router;
use axum::extract::{Request, State};
use axum::http::header;
use axum::response::{IntoResponse, Response};
use strum::VariantArray;
use tower_http::services::ServeDir;

use crate::courses::media::{MediaKind, MediaStore};
use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

/// A file's name is a hash, so it can be cached for a year.
const CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

/// Serves only the course media; `MEDIA_DIRECTORY` also holds private files, such as caches.
pub fn create_router() -> Router<AppState> {
    let mut router = Router::new();
    for &kind in MediaKind::VARIANTS {
        let files = Router::new().fallback(move |state, request| serve_file(kind, state, request));
        router = router.nest(&kind.get_base_url(), files);
    }
    router
}

async fn serve_file(
    kind: MediaKind,
    State(state): State<AppState>,
    request: Request,
) -> Result<Response, ApiError> {
    let directory = MediaStore::new(&state.config.media_directory).get_directory(kind);
    let mut service = ServeDir::new(directory).append_index_html_on_directories(false);
    let response = service
        .try_call(request)
        .await
        .map_err(|error| match error.kind() {
            ErrorKind::NotFound | ErrorKind::NotADirectory | ErrorKind::InvalidFilename => {
                ApiError::new(ErrorCode::NotFound, "no media file has this name")
            }
            _ => ApiError::internal(error),
        })?;
    let cache_header = response
        .status()
        .is_success()
        .then_some([(header::CACHE_CONTROL, CACHE_CONTROL)]);
    Ok((cache_header, response).into_response())
}
