//! `GET /courses` and `GET /courses/{id}`

use axum::extract::{Path, State};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::courses::manifest::{CourseManifest, CourseSummary, is_valid_id};
use crate::db::courses::{CatalogueRow, find_manifest, load_catalogue};
use crate::error::{ApiError, ErrorCode};
use crate::hashing::hash_bytes;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct CoursesResponse {
    courses: Vec<Course>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Course {
    #[serde(flatten)]
    summary: CourseSummary,
    status: CourseStatus,
    /// Rises whenever the text or the media of the course changes.
    version: i32,
    #[schema(required)]
    package_url: Option<String>,
    package_bytes: i64,
    #[schema(required)]
    package_sha256: Option<String>,
}

/// While `preparing`, `version` and `packageBytes` are 0 and the other package fields are null.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum CourseStatus {
    Preparing,
    Ready,
}

impl From<CatalogueRow> for Course {
    fn from(row: CatalogueRow) -> Self {
        Self {
            summary: row.summary.0,
            status: row
                .version
                .map_or(CourseStatus::Preparing, |_| CourseStatus::Ready),
            version: row.version.unwrap_or(0),
            package_url: row.package_url,
            package_bytes: row.package_bytes.unwrap_or(0),
            package_sha256: row.package_sha256,
        }
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_courses))
        .routes(routes!(get_course))
}

/// Lists the courses, ordered by category.
#[utoipa::path(get, path = "/courses", responses(
    (status = OK, description = "The catalogue", body = CoursesResponse, headers(("ETag" = String))),
    (status = NOT_MODIFIED, description = "`If-None-Match` names the current ETag"),
    (status = "default", description = "Error", body = ApiError),
))]
async fn list_courses(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> Result<Response, ApiError> {
    let rows = load_catalogue(&state.pool).await?;
    let courses = rows.into_iter().map(Course::from).collect();
    create_conditional_response(&headers, &CoursesResponse { courses })
}

/// Returns the manifest that the course's package holds.
#[utoipa::path(get, path = "/courses/{id}", params(("id" = String, Path)), responses(
    (status = OK, description = "The manifest", body = CourseManifest, headers(("ETag" = String))),
    (status = NOT_MODIFIED, description = "`If-None-Match` names the current ETag"),
    (status = "default", description = "Error", body = ApiError),
))]
async fn get_course(
    State(state): State<AppState>,
    Path(id): Path<String>,
    headers: HeaderMap,
) -> Result<Response, ApiError> {
    // PostgreSQL rejects some strings, such as one with a NUL, instead of finding no row.
    if is_valid_id(&id)
        && let Some(manifest) = find_manifest(&state.pool, &id).await?
    {
        return create_conditional_response(&headers, &manifest);
    }
    Err(ApiError::new(ErrorCode::NotFound, "no course has this ID"))
}

fn create_conditional_response(
    request_headers: &HeaderMap,
    value: &impl Serialize,
) -> Result<Response, ApiError> {
    let body = serde_json::to_vec(value).map_err(ApiError::internal)?;
    let tag = format!("\"{}\"", hash_bytes(&body));
    let is_unchanged = request_headers
        .get(header::IF_NONE_MATCH)
        .and_then(|value| value.to_str().ok())
        .is_some_and(|value| value == "*" || value.contains(&tag));
    // The tag is weak because the compressed and the plain body share it.
    let cache_headers = [
        (header::ETAG, format!("W/{tag}")),
        (header::CACHE_CONTROL, "no-cache".to_owned()),
    ];
    Ok(if is_unchanged {
        (StatusCode::NOT_MODIFIED, cache_headers).into_response()
    } else {
        (
            cache_headers,
            [(header::CONTENT_TYPE, "application/json")],
            body,
        )
            .into_response()
    })
}
