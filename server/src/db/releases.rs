//! The `course_releases` table, which only the holder of the media lock writes.

use std::time::Duration;

use sqlx::types::Json;
use sqlx::{Connection, PgConnection, PgPool};

use crate::courses::manifest::CourseManifest;

/// An arbitrary key for `pg_try_advisory_lock`.
const MEDIA_LOCK_KEY: i64 = i64::from_be_bytes(*b"champa-m");
const LOCK_RETRY_INTERVAL: Duration = Duration::from_millis(500);

pub struct Package {
    pub url: String,
    pub byte_count: i64,
    pub sha256: String,
}

pub struct StoredRelease {
    pub version: i32,
    pub source_hash: String,
    pub package_url: String,
    pub is_current: bool,
}

/// The right to write generated media, which one replica holds at a time.
///
/// It is a session lock, so dropping it or losing the connection releases it. Releases are
/// written through the same connection, so a replica that has lost the lock cannot publish.
pub struct MediaLock {
    connection: PgConnection,
}

impl MediaLock {
    pub async fn acquire(pool: &PgPool) -> sqlx::Result<Self> {
        let mut connection = pool.acquire().await?.detach();
        loop {
            let query = sqlx::query_scalar!("SELECT pg_try_advisory_lock($1)", MEDIA_LOCK_KEY);
            if query.fetch_one(&mut connection).await? == Some(true) {
                return Ok(Self { connection });
            }
            tokio::time::sleep(LOCK_RETRY_INTERVAL).await;
        }
    }

    pub async fn find_latest_release(
        &mut self,
        course_id: &str,
    ) -> sqlx::Result<Option<StoredRelease>> {
        sqlx::query_as!(
            StoredRelease,
            r#"SELECT version, source_hash, package_url, superseded_at IS NULL AS "is_current!"
               FROM course_releases WHERE course_id = $1 ORDER BY version DESC LIMIT 1"#,
            course_id
        )
        .fetch_optional(&mut self.connection)
        .await
    }

    /// Makes `manifest.version` the course's current release.
    pub async fn publish_release(
        &mut self,
        manifest: &CourseManifest,
        source_hash: &str,
        package: &Package,
    ) -> sqlx::Result<()> {
        let mut media_urls = manifest.list_media_urls();
        media_urls.push(package.url.clone());
        let mut transaction = self.connection.begin().await?;
        sqlx::query!(
            "UPDATE course_releases SET superseded_at = now()
             WHERE course_id = $1 AND superseded_at IS NULL",
            manifest.course.id
        )
        .execute(&mut *transaction)
        .await?;
        sqlx::query!(
            "INSERT INTO course_releases (course_id, version, source_hash, summary, manifest,
                 package_url, package_bytes, package_sha256, media_urls)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
             ON CONFLICT (course_id, version) DO UPDATE SET superseded_at = NULL,
                 package_url = $6, package_bytes = $7, package_sha256 = $8, media_urls = $9",
            manifest.course.id,
            manifest.version,
            source_hash,
            Json(&manifest.course) as _,
            Json(manifest) as _,
            package.url,
            package.byte_count,
            package.sha256,
            &media_urls
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await
    }

    /// Starts the grace period of the courses that an import has removed.
    pub async fn supersede_removed_courses(&mut self) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE course_releases SET superseded_at = now()
             WHERE superseded_at IS NULL AND course_id NOT IN (SELECT id FROM courses)"
        )
        .execute(&mut self.connection)
        .await?;
        Ok(())
    }

    /// Lists the files of the releases that are current or were superseded within `grace_period`.
    pub async fn list_retained_media_urls(
        &mut self,
        grace_period: Duration,
    ) -> sqlx::Result<Vec<String>> {
        sqlx::query_scalar!(
            r#"SELECT DISTINCT unnest(media_urls) AS "url!" FROM course_releases
               WHERE superseded_at IS NULL OR superseded_at > now() - make_interval(secs => $1)"#,
            grace_period.as_secs_f64()
        )
        .fetch_all(&mut self.connection)
        .await
    }
}
