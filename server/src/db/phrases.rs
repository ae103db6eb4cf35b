//! The `phrases` table.

use sqlx::PgConnection;
use sqlx::types::Json;

use crate::content::Phrase;

pub async fn replace_phrases(
    connection: &mut PgConnection,
    phrases: &[Phrase],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM phrases")
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO phrases (id, position, topic, zh, lao, en)
         SELECT id, ordinality, topic, zh, lao, en
         FROM jsonb_populate_recordset(NULL::phrases, $1) WITH ORDINALITY",
        Json(phrases) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_phrases(connection: &mut PgConnection) -> sqlx::Result<Vec<Phrase>> {
    sqlx::query_as!(
        Phrase,
        "SELECT id, topic, zh, lao, en FROM phrases ORDER BY position"
    )
    .fetch_all(connection)
    .await
}
