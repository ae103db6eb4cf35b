//! The state of an engine that depends on external programs or models.

use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ErrorCode};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum EngineStatus {
    Ready,
    Initializing,
    Unavailable,
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
pub struct EngineHealth {
    pub status: EngineStatus,
    /// The programs, models and fonts that the engine needs and did not find.
    pub missing: Vec<String>,
}

impl EngineHealth {
    pub const INITIALIZING: Self = Self {
        status: EngineStatus::Initializing,
        missing: Vec::new(),
    };

    pub fn from_missing(missing: Vec<String>) -> Self {
        let status = if missing.is_empty() {
            EngineStatus::Ready
        } else {
            EngineStatus::Unavailable
        };
        Self { status, missing }
    }

    pub fn ensure_ready(&self) -> Result<(), ApiError> {
        match self.status {
            EngineStatus::Ready => Ok(()),
            EngineStatus::Initializing => Err(ApiError::new(
                ErrorCode::EngineInitializing,
                "the engine is initializing",
            )),
            EngineStatus::Unavailable => Err(ApiError::new(
                ErrorCode::EngineUnavailable,
                format!("the server lacks {}", self.missing.join(", ")),
            )),
        }
    }
}
