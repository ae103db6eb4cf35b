//! The `sentence_templates` table.

use anyhow::Result;
use sqlx::PgConnection;
use sqlx::types::Json;

use crate::content::SentenceTemplate;

pub async fn replace_templates(
    connection: &mut PgConnection,
    templates: &[SentenceTemplate],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sentence_templates")
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO sentence_templates (position, zh, lao, direction)
         SELECT ordinality, zh, lao, direction
         FROM jsonb_populate_recordset(NULL::sentence_templates, $1) WITH ORDINALITY",
        Json(templates) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_templates(connection: &mut PgConnection) -> Result<Vec<SentenceTemplate>> {
    let rows = sqlx::query!("SELECT zh, lao, direction FROM sentence_templates ORDER BY position")
        .fetch_all(connection)
        .await?;
    rows.into_iter()
        .map(|row| {
            Ok(SentenceTemplate {
                zh: row.zh,
                lao: row.lao,
                direction: row.direction.map(|value| value.parse()).transpose()?,
            })
        })
        .collect()
}
