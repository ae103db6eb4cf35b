//! The `courses` table, and the catalogue that joins it with the current releases.

use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};

use crate::courses::manifest::{CourseManifest, CourseSummary};

/// The package columns are `None` until the course's first release.
pub struct CatalogueRow {
    pub summary: Json<CourseSummary>,
    pub version: Option<i32>,
    pub package_url: Option<String>,
    pub package_bytes: Option<i64>,
    pub package_sha256: Option<String>,
}

pub async fn replace_courses(
    connection: &mut PgConnection,
    manifests: &[CourseManifest],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM courses")
        .execute(&mut *connection)
        .await?;
    for (manifest, position) in manifests.iter().zip(1..) {
        sqlx::query!(
            "INSERT INTO courses (id, position, summary, manifest) VALUES ($1, $2, $3, $4)",
            manifest.course.id,
            position,
            Json(&manifest.course) as _,
            Json(manifest) as _
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Returns the imported manifests, which have no media.
pub async fn load_courses(connection: &mut PgConnection) -> sqlx::Result<Vec<CourseManifest>> {
    sqlx::query!(
        r#"SELECT manifest AS "manifest: Json<CourseManifest>" FROM courses ORDER BY position"#
    )
    .map(|row| row.manifest.0)
    .fetch_all(connection)
    .await
}

pub async fn load_catalogue(pool: &PgPool) -> sqlx::Result<Vec<CatalogueRow>> {
    sqlx::query_as!(
        CatalogueRow,
        r#"SELECT coalesce(releases.summary, courses.summary) AS "summary!: Json<CourseSummary>",
                  version AS "version?", package_url AS "package_url?",
                  package_bytes AS "package_bytes?", package_sha256 AS "package_sha256?"
           FROM courses
           LEFT JOIN course_releases AS releases ON course_id = id AND superseded_at IS NULL
           ORDER BY position"#
    )
    .fetch_all(pool)
    .await
}

/// Returns the manifest of the current release, or the imported one before the first release.
pub async fn find_manifest(pool: &PgPool, course_id: &str) -> sqlx::Result<Option<CourseManifest>> {
    sqlx::query!(
        r#"SELECT coalesce(releases.manifest, courses.manifest) AS "manifest!: Json<CourseManifest>"
           FROM courses
           LEFT JOIN course_releases AS releases ON course_id = id AND superseded_at IS NULL
           WHERE id = $1"#,
        course_id
    )
    .map(|row| row.manifest.0)
    .fetch_optional(pool)
    .await
}
