//! What the request handlers and background tasks share.

use std::sync::Arc;

use anyhow::Result;
use sqlx::PgPool;
use tokio::sync::watch;

use crate::audio::Synthesizer;
use crate::audio::recordings::RecordingStore;
use crate::config::Config;
use crate::db;
use crate::engine_health::EngineHealth;
use crate::job_queue::JobQueue;
use crate::ocr::OcrService;
use crate::snapshot::ContentSnapshot;
use crate::speech::SpeechService;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    /// Subscribe to be notified of each import.
    pub content_channel: watch::Sender<Arc<ContentSnapshot>>,
    /// Written by the course builder.
    pub lesson_health: watch::Sender<EngineHealth>,
    pub job_queue: JobQueue,
    pub ocr: OcrService,
    /// Separate from `job_queue`, so that a short synthesis never waits behind photos.
    pub audio_queue: JobQueue,
    pub synthesizer: Synthesizer,
    pub recordings: RecordingStore,
    pub speech: SpeechService,
}

impl AppState {
    pub async fn new(config: Config) -> Result<Self> {
        let pool = db::connect_and_migrate(&config.database_url).await?;
        let snapshot = ContentSnapshot::load(&pool).await?;
        Ok(Self {
            content_channel: watch::Sender::new(Arc::new(snapshot)),
            lesson_health: watch::Sender::new(EngineHealth::INITIALIZING),
            job_queue: JobQueue::default(),
            ocr: OcrService::load(&config.ocr_model_directory).await,
            audio_queue: JobQueue::default(),
            synthesizer: Synthesizer::new(&config.gcin_voice_directory),
            recordings: RecordingStore::new(&config.media_directory),
            speech: SpeechService::new(&config),
            config: Arc::new(config),
            pool,
        })
    }

    pub fn content(&self) -> Arc<ContentSnapshot> {
        Arc::clone(&self.content_channel.borrow())
    }
}
