//! The error response of every endpoint.

use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::process::ProcessError;

/// A stable identifier that the app translates.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    NotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    UnsupportedMediaType,
    RangeNotSatisfiable,
    InvalidField,
    EmptyText,
    InvalidText,
    TextTooLong,
    InvalidImage,
    ImageTooLarge,
    InvalidAudio,
    AudioTooLong,
    InternalError,
    DatabaseUnavailable,
    EngineUnavailable,
    EngineInitializing,
    ServerBusy,
    Timeout,
}

impl ErrorCode {
    fn status(self) -> StatusCode {
        match self {
            Self::InvalidRequest => StatusCode::BAD_REQUEST,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::RangeNotSatisfiable => StatusCode::RANGE_NOT_SATISFIABLE,
            Self::InvalidField
            | Self::EmptyText
            | Self::InvalidText
            | Self::TextTooLong
            | Self::InvalidImage
            | Self::ImageTooLarge
            | Self::InvalidAudio
            | Self::AudioTooLong => StatusCode::UNPROCESSABLE_ENTITY,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::DatabaseUnavailable
            | Self::EngineUnavailable
            | Self::EngineInitializing
            | Self::ServerBusy => StatusCode::SERVICE_UNAVAILABLE,
            Self::Timeout => StatusCode::GATEWAY_TIMEOUT,
        }
    }

    /// Returns the code for an error that axum or tower-http reports by its status alone.
    pub fn from_status(status: StatusCode) -> Self {
        match status {
            StatusCode::NOT_FOUND => Self::NotFound,
            StatusCode::METHOD_NOT_ALLOWED => Self::MethodNotAllowed,
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            StatusCode::UNSUPPORTED_MEDIA_TYPE => Self::UnsupportedMediaType,
            StatusCode::RANGE_NOT_SATISFIABLE => Self::RangeNotSatisfiable,
            StatusCode::UNPROCESSABLE_ENTITY => Self::InvalidField,
            StatusCode::GATEWAY_TIMEOUT => Self::Timeout,
            _ if status.is_client_error() => Self::InvalidRequest,
            _ => Self::InternalError,
        }
    }

    fn retry_after_seconds(self) -> Option<u16> {
        match self {
            Self::ServerBusy => Some(1),
            Self::DatabaseUnavailable | Self::EngineInitializing => Some(5),
            _ => None,
        }
    }
}

#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// For developers; not shown to users.
    pub message: String,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
        }
    }

    /// Logs `cause`, which must hold no user text, and keeps it out of the response.
    pub fn internal(cause: impl std::fmt::Display) -> Self {
        tracing::error!("request failed: {cause:#}");
        Self::new(ErrorCode::InternalError, "internal server error")
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .code
            .retry_after_seconds()
            .map(|seconds| [(header::RETRY_AFTER, HeaderValue::from(seconds))]);
        (self.code.status(), retry_after, Json(self)).into_response()
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        error
            .downcast::<ProcessError>()
            .map_or_else(Self::internal, Self::from)
    }
}

impl From<ProcessError> for ApiError {
    fn from(error: ProcessError) -> Self {
        match error {
            ProcessError::NotFound { .. } => {
                Self::new(ErrorCode::EngineUnavailable, error.to_string())
            }
            ProcessError::Timeout { .. } => Self::new(ErrorCode::Timeout, error.to_string()),
            // The program's standard error can quote user input, so it is not logged.
            ProcessError::Failed {
                program, status, ..
            } => Self::internal(format!("{program} failed with {status}")),
            ProcessError::Io { .. } => Self::internal(error),
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if crate::db::is_connection_error(&error) {
            Self::new(ErrorCode::DatabaseUnavailable, "PostgreSQL is unreachable")
        } else {
            Self::internal(error)
        }
    }
}
