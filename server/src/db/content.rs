//! Replaces and loads the content as a whole.

use anyhow::{Context, Result};
use sqlx::{PgExecutor, PgPool};

use super::{courses, lexicon, phrases, templates};
use crate::content::{Content, LanguageContent};
use crate::hashing::hash_value;

#[derive(Debug, PartialEq, Eq)]
pub enum ImportOutcome {
    Replaced,
    Unchanged,
}

pub struct StoredContent {
    pub hash: String,
    pub content: Content,
}

/// Returns `None` before the first import.
pub async fn get_content_hash(executor: impl PgExecutor<'_>) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT content_hash FROM content_version")
        .fetch_optional(executor)
        .await
}

/// Replaces the content in one transaction. Readers see the old content until it commits.
pub async fn replace_content(pool: &PgPool, content: &Content) -> sqlx::Result<ImportOutcome> {
    let hash = hash_value(content);
    let mut transaction = pool.begin().await?;
    // Serialises concurrent imports without blocking readers.
    sqlx::query!("LOCK TABLE content_version IN EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await?;
    if get_content_hash(&mut *transaction).await?.as_ref() == Some(&hash) {
        return Ok(ImportOutcome::Unchanged);
    }
    lexicon::replace_lexicon(&mut transaction, &content.language.lexicon).await?;
    phrases::replace_phrases(&mut transaction, &content.language.phrases).await?;
    templates::replace_templates(&mut transaction, &content.language.templates).await?;
    courses::replace_courses(&mut transaction, &content.courses).await?;
    sqlx::query!(
        "INSERT INTO content_version (content_hash) VALUES ($1)
         ON CONFLICT (is_singleton) DO UPDATE SET content_hash = $1",
        hash
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(ImportOutcome::Replaced)
}

/// Reads every table from one snapshot, so that a concurrent import cannot mix two versions.
pub async fn load_content(pool: &PgPool) -> Result<StoredContent> {
    let mut transaction = pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let hash = get_content_hash(&mut *transaction)
        .await?
        .context("the database holds no content; run `champa-server import-content`")?;
    let language = LanguageContent {
        lexicon: lexicon::load_lexicon(&mut transaction).await?,
        phrases: phrases::load_phrases(&mut transaction).await?,
        templates: templates::load_templates(&mut transaction).await?,
    };
    let courses = courses::load_courses(&mut transaction).await?;
    transaction.commit().await?;
    Ok(StoredContent {
        hash,
        content: Content { language, courses },
    })
}
