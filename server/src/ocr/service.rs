//! The OCR engine as the server holds it: loaded, or unavailable with the reason.

use std::path::Path;
use std::sync::Arc;

use super::engine::{OcrEngine, find_missing_prerequisites};
use crate::engine_health::EngineHealth;
use crate::error::ApiError;

#[derive(Clone)]
pub struct OcrService {
    pub health: EngineHealth,
    engine: Option<Arc<OcrEngine>>,
}

impl OcrService {
    /// Never fails, because the other endpoints work without OCR.
    pub async fn load(model_directory: &Path) -> Self {
        let mut missing = find_missing_prerequisites(model_directory);
        let mut engine = None;
        if missing.is_empty() {
            match OcrEngine::load(model_directory).await {
                Ok(loaded) => engine = Some(Arc::new(loaded)),
                Err(error) => {
                    tracing::error!("{error:#}");
                    missing.push("valid OCR model files".into());
                }
            }
        }
        Self {
            health: EngineHealth::from_missing(missing),
            engine,
        }
    }

    pub fn get_engine(&self) -> Result<Arc<OcrEngine>, ApiError> {
        self.health.ensure_ready()?;
        Ok(self.engine.clone().expect("a ready service has an engine"))
    }
}
