//! Deletes generated media that no recent release needs.

use std::collections::HashSet;
use std::fs;
use std::path::{Path, PathBuf};
use std::time::Duration;

use anyhow::Result;
use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};

use super::media::{MediaKind, MediaStore};
use crate::db::releases::MediaLock;
use crate::files::list_entries;
use crate::state::AppState;

/// Daily at 20:00 UTC, which is 03:00 in Laos.
const SCHEDULE: &str = "0 0 20 * * *";
/// Lets an interrupted download resume, and a cached manifest keep playing, after an update.
const GRACE_PERIOD: Duration = Duration::from_hours(7 * 24);

pub async fn start_cleanup_schedule(state: AppState) -> Result<JobScheduler> {
    let job = Job::new_async(SCHEDULE, move |_, _| Box::pin(run_cleanup(state.clone())))?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

async fn run_cleanup(state: AppState) {
    match delete_superseded_media(&state.pool, &state.config.media_directory, GRACE_PERIOD).await {
        Ok(file_count) => tracing::info!(file_count, "deleted superseded media"),
        Err(error) => tracing::warn!("cannot delete superseded media: {error:#}"),
    }
}

/// Returns the number of deleted files. Recordings and teacher videos are never deleted.
pub async fn delete_superseded_media(
    pool: &PgPool,
    media_directory: &Path,
    grace_period: Duration,
) -> Result<usize> {
    let media = MediaStore::new(media_directory);
    let mut lock = MediaLock::acquire(pool).await?;
    let urls = lock.list_retained_media_urls(grace_period).await?;
    // The extension is ignored, so that a video also retains its caption file.
    let retained_stems = urls
        .iter()
        .map(|url| media.get_path(url).with_extension(""))
        .collect();
    tokio::task::spawn_blocking(move || delete_files(&media, &retained_stems, grace_period)).await?
}

fn delete_files(
    media: &MediaStore,
    retained_stems: &HashSet<PathBuf>,
    grace_period: Duration,
) -> Result<usize> {
    let mut file_count = 0;
    for kind in MediaKind::GENERATED {
        for path in list_entries(&media.get_directory(kind))? {
            // A recent file can belong to a build that was interrupted and will resume.
            let age = path.metadata()?.modified()?.elapsed().unwrap_or_default();
            if age >= grace_period && !retained_stems.contains(&path.with_extension("")) {
                fs::remove_file(path)?;
                file_count += 1;
            }
        }
    }
    Ok(file_count)
}
