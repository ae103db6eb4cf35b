//! The recogniser as the server holds it, and the task that keeps its candidates current.

use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use anyhow::Result;
use tokio::sync::watch;

use super::recognizer::find_missing_prerequisites;
use super::templates::Candidate;
use super::{Recognizer, list_vocabulary};
use crate::config::Config;
use crate::engine_health::{EngineHealth, EngineStatus};
use crate::error::ApiError;
use crate::priority::run_at_low_priority;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const RETRY_INTERVAL: Duration = Duration::from_secs(60);
/// Confidence is measured against rival candidates, so a much shorter list is not served.
const MIN_PARTIAL_CANDIDATE_COUNT: usize = 1000;

#[derive(Clone)]
pub struct SpeechService {
    /// The error is the engine's health while there is no recogniser.
    recognizer: watch::Sender<Result<Recognizer, EngineHealth>>,
    pending_text_count: Arc<AtomicUsize>,
}

impl SpeechService {
    pub fn new(config: &Config) -> Self {
        let missing = find_missing_prerequisites(config);
        let health = if missing.is_empty() {
            EngineHealth::INITIALIZING
        } else {
            EngineHealth::from_missing(missing)
        };
        Self {
            recognizer: watch::Sender::new(Err(health)),
            pending_text_count: Arc::default(),
        }
    }

    pub fn get_health(&self) -> EngineHealth {
        match &*self.recognizer.borrow() {
            Ok(_) => EngineHealth::from_missing(Vec::new()),
            Err(health) => health.clone(),
        }
    }

    pub fn get_pending_text_count(&self) -> usize {
        self.pending_text_count.load(Ordering::SeqCst)
    }

    pub fn get_recognizer(&self) -> Result<Recognizer, ApiError> {
        let recognizer = self.recognizer.borrow().clone();
        recognizer.map_err(|health| {
            health
                .ensure_ready()
                .expect_err("a ready engine has a recogniser")
        })
    }

    fn publish_recognizer(&self, recognizer: Recognizer) {
        self.recognizer
            .send_modify(|current| *current = Ok(recognizer));
    }

    /// A recogniser from an earlier build stays in use.
    fn report_failure(&self, error: &anyhow::Error) {
        tracing::error!("cannot build the speech recogniser: {error:#}");
        self.recognizer.send_modify(|current| {
            if let Err(health) = current {
                health.status = EngineStatus::Unavailable;
            }
        });
    }
}

/// Builds at start-up, and again after each import of content or recordings.
pub async fn run_template_builder(state: AppState) {
    if !state.speech.get_health().missing.is_empty() {
        return;
    }
    let mut built_inputs = None;
    loop {
        let inputs = Some((
            state.content().hash.clone(),
            state.recordings.get_modification_time(),
        ));
        if inputs == built_inputs {
            tokio::time::sleep(POLL_INTERVAL).await;
        } else if let Err(error) = build_recognizer(&state).await {
            state.speech.report_failure(&error);
            tokio::time::sleep(RETRY_INTERVAL).await;
        } else {
            built_inputs = inputs;
        }
    }
}

async fn build_recognizer(state: &AppState) -> Result<()> {
    let (config, content) = (Arc::clone(&state.config), state.content());
    let recognizer = run_at_low_priority(move || Recognizer::load(&config)).await?;
    let entries = run_at_low_priority(move || {
        list_vocabulary(
            &content.translator,
            &content.language.phrases,
            &content.courses,
        )
    })
    .await;
    let entry_count = entries.len();
    let report_progress = |candidates: &[Arc<Candidate>]| {
        tracing::info!(
            "speech templates are ready for {} of {entry_count} texts",
            candidates.len()
        );
        let pending_count = entry_count - candidates.len();
        state
            .speech
            .pending_text_count
            .store(pending_count, Ordering::SeqCst);
        if candidates.len() >= MIN_PARTIAL_CANDIDATE_COUNT.min(entry_count) {
            state
                .speech
                .publish_recognizer(recognizer.with_candidates(candidates));
        }
    };
    report_progress(
        &recognizer
            .builder
            .build_candidates(entries, report_progress)
            .await?,
    );
    Ok(())
}
