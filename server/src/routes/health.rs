//! `GET /health`

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::audio;
use crate::db;
use crate::engine_health::{EngineHealth, EngineStatus};
use crate::language::Language;
use crate::process::find_missing_programs;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HealthResponse {
    status: ServerStatus,
    database: DatabaseStatus,
    engines: Engines,
    /// The languages in which `/speech` recognises free speech, beyond the stored phrases.
    dictation_languages: Vec<Language>,
    /// The texts that a `ready` speech engine cannot recognise yet, while their templates are built.
    pending_template_count: usize,
}

/// `degraded` means that the database or an engine is unavailable. Text translation still works.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum ServerStatus {
    Ok,
    Degraded,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum DatabaseStatus {
    Ready,
    Unavailable,
}

#[derive(Serialize, ToSchema)]
struct Engines {
    audio: EngineHealth,
    photo: EngineHealth,
    speech: EngineHealth,
    /// Builds the clips, videos and packages of the courses.
    lessons: EngineHealth,
}

impl Engines {
    fn from_state(state: &AppState) -> Self {
        Self {
            audio: EngineHealth::from_missing(find_missing_programs(&audio::REQUIRED_PROGRAMS)),
            photo: state.ocr.health.clone(),
            speech: state.speech.get_health(),
            lessons: state.lesson_health.borrow().clone(),
        }
    }

    fn list_unavailable(&self) -> Vec<(&'static str, &EngineHealth)> {
        let mut engines = vec![
            ("audio", &self.audio),
            ("photo", &self.photo),
            ("speech", &self.speech),
            ("lessons", &self.lessons),
        ];
        engines.retain(|(_, engine)| engine.status == EngineStatus::Unavailable);
        engines
    }
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

pub fn log_missing_prerequisites(state: &AppState) {
    for (name, engine) in Engines::from_state(state).list_unavailable() {
        tracing::warn!(
            "the {name} engine is unavailable; missing: {}",
            engine.missing.join(", ")
        );
    }
}

/// Reports the state of the database and of each engine.
#[utoipa::path(get, path = "/health", responses(
    (status = OK, description = "The database is reachable", body = HealthResponse),
    (status = SERVICE_UNAVAILABLE, description = "The database is unreachable", body = HealthResponse),
))]
async fn get_health(State(state): State<AppState>) -> (StatusCode, Json<HealthResponse>) {
    let (status_code, database) = if db::is_reachable(&state.pool).await {
        (StatusCode::OK, DatabaseStatus::Ready)
    } else {
        (StatusCode::SERVICE_UNAVAILABLE, DatabaseStatus::Unavailable)
    };
    let engines = Engines::from_state(&state);
    let status = if status_code.is_success() && engines.list_unavailable().is_empty() {
        ServerStatus::Ok
    } else {
        ServerStatus::Degraded
    };
    let response = HealthResponse {
        status,
        database,
        engines,
        pending_template_count: state.speech.get_pending_text_count(),
        dictation_languages: [Language::Zh, Language::Lo]
            .into_iter()
            .filter(|&language| state.config.get_dictation_server(language).is_some())
            .collect(),
    };
    (status_code, Json(response))
}
