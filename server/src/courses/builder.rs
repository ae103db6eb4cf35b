//! The background task that keeps each course's release in step with its inputs.

use std::time::{Duration, SystemTime};

use anyhow::{Result, ensure};

use super::lesson::Artwork;
use super::media::MediaStore;
use super::narrator::Narrator;
use super::release::ReleaseBuilder;
use crate::audio::REQUIRED_PROGRAMS;
use crate::db::content::get_content_hash;
use crate::db::is_connection_error;
use crate::db::releases::MediaLock;
use crate::db::teacher_videos::{TeacherVideo, list_teacher_videos};
use crate::engine_health::{EngineHealth, EngineStatus};
use crate::priority::run_at_low_priority;
use crate::process::find_missing_programs;
use crate::snapshot::ContentSnapshot;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const RETRY_INTERVAL: Duration = Duration::from_secs(60);

#[derive(Debug, thiserror::Error)]
#[error("the lessons engine is unavailable; missing: {}", .0.join(", "))]
pub struct MissingPrerequisites(pub Vec<String>);

#[derive(PartialEq)]
struct BuildInputs {
    content_hash: String,
    recording_import_time: Option<SystemTime>,
    teacher_videos: Vec<TeacherVideo>,
}

/// Builds at start-up, and again after each import of content, recordings or videos.
pub async fn run_course_builder(state: AppState) {
    let mut built_inputs = None;
    loop {
        let delay = match build_if_changed(&state, &mut built_inputs).await {
            Ok(()) => POLL_INTERVAL,
            // The content poll logs the outage.
            Err(error) if error.downcast_ref().is_some_and(is_connection_error) => POLL_INTERVAL,
            Err(error) => {
                report_failure(&state, error);
                RETRY_INTERVAL
            }
        };
        tokio::time::sleep(delay).await;
    }
}

fn report_failure(state: &AppState, error: anyhow::Error) {
    tracing::warn!("cannot build the courses: {error:#}");
    let missing = error.downcast().map(|MissingPrerequisites(names)| names);
    state.lesson_health.send_replace(EngineHealth {
        status: EngineStatus::Unavailable,
        missing: missing.unwrap_or_default(),
    });
}

async fn build_if_changed(state: &AppState, built_inputs: &mut Option<BuildInputs>) -> Result<()> {
    if built_inputs.as_ref() == Some(&read_build_inputs(state).await?) {
        return Ok(());
    }
    let mut lock = MediaLock::acquire(&state.pool).await?;
    // Inputs read before the lock could be older than what another replica has just published.
    let inputs = read_build_inputs(state).await?;
    let content = state.content();
    if content.hash != inputs.content_hash {
        return Ok(());
    }
    lock.supersede_removed_courses().await?;
    if !content.courses.is_empty() {
        build_courses(state, &content, &inputs.teacher_videos, &mut lock).await?;
    }
    *built_inputs = Some(inputs);
    state
        .lesson_health
        .send_replace(EngineHealth::from_missing(Vec::new()));
    Ok(())
}

async fn read_build_inputs(state: &AppState) -> sqlx::Result<BuildInputs> {
    Ok(BuildInputs {
        content_hash: get_content_hash(&state.pool).await?.unwrap_or_default(),
        recording_import_time: state.recordings.get_modification_time(),
        teacher_videos: list_teacher_videos(&state.pool).await?,
    })
}

/// Builds in catalogue order. A course that fails keeps its last release and stops no other.
async fn build_courses(
    state: &AppState,
    content: &ContentSnapshot,
    teacher_videos: &[TeacherVideo],
    lock: &mut MediaLock,
) -> Result<()> {
    let artwork = load_prerequisites(state).await?;
    let mut failures = Vec::new();
    for source in &content.courses {
        let build = async {
            let builder = ReleaseBuilder {
                source,
                narrator: Narrator::load(state, &content.translator, source).await?,
                artwork: &artwork,
                teacher_videos,
                media: MediaStore::new(&state.config.media_directory),
            };
            builder.publish_if_changed(lock).await
        };
        if let Err(error) = build.await {
            failures.push(format!("{}: {error:#}", source.course.id));
        }
    }
    ensure!(failures.is_empty(), "{}", failures.join("; "));
    Ok(())
}

async fn load_prerequisites(state: &AppState) -> Result<Artwork> {
    let missing_programs = find_missing_programs(&REQUIRED_PROGRAMS);
    ensure!(
        missing_programs.is_empty(),
        MissingPrerequisites(missing_programs)
    );
    let asset_directory = state.config.asset_directory.clone();
    run_at_low_priority(move || Artwork::load(&asset_directory)).await
}
