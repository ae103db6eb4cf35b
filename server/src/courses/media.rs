//! The files under `MEDIA_DIRECTORY`, addressed by their URLs.

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result};
use strum::{Display, VariantArray};

use crate::files::write_atomically;

const URL_PREFIX: &str = "/media/";
const FILE_NAME_DIGIT_COUNT: usize = 20;

/// A subdirectory. Each file in it is named by a hash, so its content never changes.
#[derive(Clone, Copy, Display, VariantArray)]
#[strum(serialize_all = "kebab-case")]
pub enum MediaKind {
    Clips,
    Lessons,
    Packages,
    TeacherVideos,
}

impl MediaKind {
    /// The kinds that the builder can recreate, and so the only ones that the clean-up deletes.
    pub const GENERATED: [Self; 3] = [Self::Clips, Self::Lessons, Self::Packages];

    pub fn get_base_url(self) -> String {
        format!("{URL_PREFIX}{self}")
    }

    pub fn create_url(self, hash: &str, extension: &str) -> String {
        let stem = &hash[..FILE_NAME_DIGIT_COUNT];
        format!("{}/{stem}.{extension}", self.get_base_url())
    }
}

#[derive(Clone)]
pub struct MediaStore {
    directory: PathBuf,
}

impl MediaStore {
    pub fn new(directory: &Path) -> Self {
        Self {
            directory: directory.to_owned(),
        }
    }

    pub fn get_directory(&self, kind: MediaKind) -> PathBuf {
        self.directory.join(kind.to_string())
    }

    pub fn get_path(&self, url: &str) -> PathBuf {
        self.directory.join(url.trim_start_matches(URL_PREFIX))
    }

    /// An empty file, which a power failure can leave, counts as missing.
    pub async fn has_file(&self, url: &str) -> bool {
        tokio::fs::metadata(self.get_path(url))
            .await
            .is_ok_and(|metadata| metadata.len() > 0)
    }

    pub async fn read_file(&self, url: &str) -> Result<Vec<u8>> {
        let path = self.get_path(url);
        tokio::fs::read(&path)
            .await
            .with_context(|| format!("cannot read {}", path.display()))
    }

    pub async fn write_file(&self, url: &str, bytes: Vec<u8>) -> Result<()> {
        let path = self.get_path(url);
        tokio::task::spawn_blocking(move || {
            path.parent()
                .map_or(Ok(()), fs::create_dir_all)
                .and_then(|()| write_atomically(&path, &bytes))
                .with_context(|| format!("cannot write {}", path.display()))
        })
        .await?
    }
}
