//! The `teacher_videos` table.

use sqlx::PgPool;
use sqlx::types::Json;

use crate::courses::manifest::VideoFile;

#[derive(Clone, PartialEq)]
pub struct TeacherVideo {
    pub unit_id: String,
    pub credit: String,
    pub file: VideoFile,
}

/// Replaces the unit's earlier video, if it has one.
pub async fn save_teacher_video(pool: &PgPool, video: &TeacherVideo) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO teacher_videos (unit_id, credit, file) VALUES ($1, $2, $3)
         ON CONFLICT (unit_id) DO UPDATE SET credit = $2, file = $3",
        video.unit_id,
        video.credit,
        Json(&video.file) as _
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_teacher_videos(pool: &PgPool) -> sqlx::Result<Vec<TeacherVideo>> {
    sqlx::query!(
        r#"SELECT unit_id, credit, file AS "file: Json<VideoFile>"
           FROM teacher_videos ORDER BY unit_id"#
    )
    .map(|row| TeacherVideo {
        unit_id: row.unit_id,
        credit: row.credit,
        file: row.file.0,
    })
    .fetch_all(pool)
    .await
}
