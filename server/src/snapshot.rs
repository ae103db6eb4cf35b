//! The in-memory copy of the database content, which follows each import.

use std::collections::HashMap;
use std::sync::{Arc, OnceLock};
use std::time::Duration;

use anyhow::Result;
use sqlx::PgPool;
use tokio::sync::watch;

use crate::content::LanguageContent;
use crate::courses::manifest::CourseManifest;
use crate::db::content::{StoredContent, get_content_hash, load_content};
use crate::display_phrase::DisplayPhrase;
use crate::ocr::LaoLanguageModel;
use crate::translation::Translator;

/// Polling, unlike `LISTEN`, misses no import during a database outage.
const POLL_INTERVAL: Duration = Duration::from_secs(1);

pub struct ContentSnapshot {
    pub hash: String,
    pub language: LanguageContent,
    /// Without media, in catalogue order.
    pub courses: Vec<CourseManifest>,
    pub translator: Translator,
    /// By phrase ID.
    pub display_phrases: HashMap<String, DisplayPhrase>,
    lao_language_model: OnceLock<LaoLanguageModel>,
}

impl ContentSnapshot {
    pub async fn load(pool: &PgPool) -> Result<Self> {
        let stored = load_content(pool).await?;
        let snapshot = tokio::task::spawn_blocking(|| Self::new(stored)).await?;
        tracing::info!(
            entry_count = snapshot.language.lexicon.len(),
            phrase_count = snapshot.language.phrases.len(),
            "loaded the content"
        );
        Ok(snapshot)
    }

    /// Built on first use, so that it does not delay the first text translation.
    pub fn get_lao_language_model(&self) -> &LaoLanguageModel {
        self.lao_language_model
            .get_or_init(|| LaoLanguageModel::new(&self.language))
    }

    fn new(StoredContent { hash, content }: StoredContent) -> Self {
        let translator = Translator::new(&content.language);
        let phrases = content.language.phrases.iter();
        Self {
            hash,
            display_phrases: phrases
                .map(|phrase| (phrase.id.clone(), DisplayPhrase::new(phrase, &translator)))
                .collect(),
            translator,
            language: content.language,
            courses: content.courses,
            lao_language_model: OnceLock::new(),
        }
    }
}

/// Publishes a new snapshot after each import. The last one stays in use while the database is down.
pub async fn poll_content(pool: PgPool, sender: watch::Sender<Arc<ContentSnapshot>>) {
    let mut was_failing = false;
    loop {
        tokio::time::sleep(POLL_INTERVAL).await;
        let result = refresh_snapshot(&pool, &sender).await;
        match &result {
            Err(error) if !was_failing => tracing::warn!("cannot poll the content: {error}"),
            Ok(()) if was_failing => tracing::info!("polling the content again"),
            _ => {}
        }
        was_failing = result.is_err();
    }
}

async fn refresh_snapshot(
    pool: &PgPool,
    sender: &watch::Sender<Arc<ContentSnapshot>>,
) -> Result<()> {
    let stored_hash = get_content_hash(pool).await?;
    if stored_hash.is_some_and(|hash| hash != sender.borrow().hash) {
        sender.send_replace(Arc::new(ContentSnapshot::load(pool).await?));
    }
    Ok(())
}
