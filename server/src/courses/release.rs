//! Builds and publishes one course. Every step reuses the files that already exist.

use anyhow::{Context, Result};
use futures_util::{StreamExt, TryStreamExt, stream};
use itertools::Itertools;

use super::clips::attach_clips;
use super::lesson::{Artwork, Lesson};
use super::manifest::{CourseManifest, Unit, Video, VideoKind};
use super::media::MediaStore;
use super::narrator::Narrator;
use super::package::write_package;
use super::word::VoiceKind;
use crate::db::releases::MediaLock;
use crate::db::teacher_videos::TeacherVideo;
use crate::hashing::hash_value;
use crate::job_queue::count_cores;

pub struct ReleaseBuilder<'a> {
    /// The imported manifest, which has no media.
    pub source: &'a CourseManifest,
    pub narrator: Narrator<'a>,
    pub artwork: &'a Artwork,
    pub teacher_videos: &'a [TeacherVideo],
    pub media: MediaStore,
}

impl ReleaseBuilder<'_> {
    pub async fn publish_if_changed(&self, lock: &mut MediaLock) -> Result<()> {
        let mut manifest = self.build_manifest().await?;
        // Media URLs are hashes of their inputs, so this also covers voices, fonts and recordings.
        let source_hash = hash_value(&manifest);
        manifest.version = match lock.find_latest_release(&manifest.course.id).await? {
            None => 1,
            Some(latest) if latest.source_hash != source_hash => latest.version + 1,
            Some(latest) if latest.is_current && self.media.has_file(&latest.package_url).await => {
                return Ok(());
            }
            Some(latest) => latest.version,
        };
        let package = write_package(&manifest, &self.media).await?;
        lock.publish_release(&manifest, &source_hash, &package)
            .await?;
        tracing::info!(
            version = manifest.version,
            package_bytes = package.byte_count,
            "published course {}",
            manifest.course.id
        );
        Ok(())
    }

    async fn build_manifest(&self) -> Result<CourseManifest> {
        let mut manifest = self.source.clone();
        let video_builds = self
            .source
            .units
            .iter()
            .map(|unit| self.build_video(unit))
            .collect_vec();
        let (videos, ()): (Vec<Video>, _) = tokio::try_join!(
            stream::iter(video_builds)
                .buffered(count_cores())
                .try_collect(),
            attach_clips(&mut manifest, &self.narrator, &self.media),
        )?;
        for (unit, video) in manifest.units.iter_mut().zip(&videos) {
            unit.video_ids.push(video.id.clone());
        }
        let teachers = videos.iter().filter_map(|video| video.credit.as_ref());
        manifest.credits = teachers
            .chain(self.narrator.list_credits())
            .cloned()
            .sorted()
            .dedup()
            .collect();
        manifest.videos = videos;
        Ok(manifest)
    }

    async fn build_video(&self, unit: &Unit) -> Result<Video> {
        let id = format!("{}-video", unit.id);
        let unit_id = unit.id.clone();
        let title = unit.title_zh.clone();
        if let Some(video) = self
            .teacher_videos
            .iter()
            .find(|video| video.unit_id == unit.id)
        {
            return Ok(Video {
                id,
                unit_id,
                title,
                kind: VideoKind::Teacher,
                voice: VoiceKind::Recorded,
                credit: Some(video.credit.clone()),
                file: video.file.clone(),
            });
        }
        let lesson = Lesson::new(self.source, unit, &self.narrator, self.artwork);
        let voice = lesson.get_voice_kind();
        let file = lesson
            .render_if_absent(&self.media)
            .await
            .with_context(|| format!("lesson {unit_id}"))?;
        Ok(Video {
            id,
            unit_id,
            title,
            kind: VideoKind::Narrated,
            voice,
            credit: None,
            file,
        })
    }
}
