//! The HTTP API: one module for each resource.

mod audio;
mod courses;
mod extract;
pub mod health;
mod media;
mod middleware;
mod photo;
mod speech;
mod translate;

use axum::Router;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(info(title = "Champa API"), components(schemas(ApiError)))]
struct ApiDocument;

pub fn create_router(state: AppState) -> Router {
    let router = Router::from(create_api_router())
        .merge(media::create_router())
        .with_state(state);
    middleware::apply_middleware(router)
}

pub fn create_openapi_document() -> utoipa::openapi::OpenApi {
    let mut document = create_api_router().into_openapi();
    // utoipa derives an empty licence from a manifest that names none.
    document.info.license = None;
    document
}

fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(audio::create_router())
        .merge(courses::create_router())
        .merge(health::create_router())
        .merge(photo::create_router())
        .merge(translate::create_router())
        .merge(speech::create_router())
}
