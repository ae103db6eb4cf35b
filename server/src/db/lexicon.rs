//! The `lexicon_entries` table.

use anyhow::Result;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;

use crate::content::{Classifier, LexiconEntry};

#[derive(Serialize)]
struct LexiconRow {
    id: String,
    position: i32,
    zh: String,
    lao: String,
    en: String,
    part_of_speech: String,
    semantic_class: Option<String>,
    classifier_lao: Option<String>,
    classifier_zh: Option<String>,
    is_preferred_zh_lo: bool,
    is_preferred_lo_zh: bool,
}

impl LexiconRow {
    fn from_entry(entry: LexiconEntry, position: i32) -> Self {
        let (classifier_lao, classifier_zh) = entry
            .classifier
            .map(|classifier| (classifier.lao, classifier.zh))
            .unzip();
        Self {
            id: entry.id,
            position,
            zh: entry.zh,
            lao: entry.lao,
            en: entry.en,
            part_of_speech: entry.part_of_speech.to_string(),
            semantic_class: entry.semantic_class.map(|class| class.to_string()),
            classifier_lao,
            classifier_zh,
            is_preferred_zh_lo: entry.is_preferred_zh_lo,
            is_preferred_lo_zh: entry.is_preferred_lo_zh,
        }
    }

    fn into_entry(self) -> Result<LexiconEntry> {
        let classifier = self.classifier_lao.zip(self.classifier_zh);
        Ok(LexiconEntry {
            id: self.id,
            zh: self.zh,
            lao: self.lao,
            en: self.en,
            part_of_speech: self.part_of_speech.parse()?,
            semantic_class: self.semantic_class.map(|class| class.parse()).transpose()?,
            classifier: classifier.map(|(lao, zh)| Classifier { lao, zh }),
            is_preferred_zh_lo: self.is_preferred_zh_lo,
            is_preferred_lo_zh: self.is_preferred_lo_zh,
        })
    }
}

pub async fn replace_lexicon(
    connection: &mut PgConnection,
    entries: &[LexiconEntry],
) -> sqlx::Result<()> {
    let rows: Vec<_> = entries
        .iter()
        .zip(1..)
        .map(|(entry, position)| LexiconRow::from_entry(entry.clone(), position))
        .collect();
    sqlx::query!("DELETE FROM lexicon_entries")
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO lexicon_entries
         SELECT * FROM jsonb_populate_recordset(NULL::lexicon_entries, $1)",
        Json(rows) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_lexicon(connection: &mut PgConnection) -> Result<Vec<LexiconEntry>> {
    let rows = sqlx::query_as!(
        LexiconRow,
        "SELECT * FROM lexicon_entries ORDER BY position"
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter().map(LexiconRow::into_entry).collect()
}
