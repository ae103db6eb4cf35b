//! Stores the templates of each text as one file in `MEDIA_DIRECTORY/speech`.
//!
//! A file is a sequence of templates, each a little-endian `u32` frame count and its frames.

use std::collections::HashSet;
use std::path::{Path, PathBuf};
use std::time::Duration;
use std::{fs, io};

use anyhow::Result;

use super::features::{FEATURE_LENGTH, Template};
use crate::files::{list_entries, write_atomically};

const DIRECTORY_NAME: &str = "speech";
/// A replica that still runs the previous release may use a recent file.
const GRACE_PERIOD: Duration = Duration::from_hours(7 * 24);

#[derive(Clone)]
pub struct TemplateCache {
    directory: PathBuf,
}

impl TemplateCache {
    pub fn new(media_directory: &Path) -> Self {
        Self {
            directory: media_directory.join(DIRECTORY_NAME),
        }
    }

    /// Returns `None` for a missing or damaged file.
    pub fn read_templates(&self, key: &str) -> Option<Vec<Template>> {
        let bytes = fs::read(self.directory.join(key)).ok()?;
        let mut remainder = bytes.as_slice();
        let mut templates = Vec::new();
        while templates.is_empty() || !remainder.is_empty() {
            let (frame_count, body) = remainder.split_first_chunk()?;
            let byte_count = u32::from_le_bytes(*frame_count) as usize * FEATURE_LENGTH;
            let (frames, rest) = body
                .split_at_checked(byte_count)
                .filter(|_| byte_count > 0)?;
            templates.push(Template {
                frames: frames.as_chunks().0.to_vec(),
            });
            remainder = rest;
        }
        Some(templates)
    }

    pub fn write_templates(&self, key: &str, templates: &[Template]) -> io::Result<()> {
        let mut bytes = Vec::new();
        for Template { frames } in templates {
            bytes.extend((frames.len() as u32).to_le_bytes());
            bytes.extend(frames.as_flattened());
        }
        fs::create_dir_all(&self.directory)?;
        write_atomically(&self.directory.join(key), &bytes)
    }

    pub fn delete_unused_files(&self, used_keys: impl Iterator<Item = String>) -> Result<()> {
        let used_paths: HashSet<_> = used_keys.map(|key| self.directory.join(key)).collect();
        let mut paths = list_entries(&self.directory)?;
        paths.retain(|path| !used_paths.contains(path));
        for path in paths {
            if path
                .metadata()?
                .modified()?
                .elapsed()
                .is_ok_and(|age| age > GRACE_PERIOD)
            {
                fs::remove_file(path)?;
            }
        }
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use std::fs::File;
    use std::time::SystemTime;

    use tempfile::TempDir;

    use super::*;

    const KEY: &str = "key";

    fn create_templates() -> Vec<Template> {
        vec![
            Template {
                frames: vec![[1; FEATURE_LENGTH]; 2],
            },
            Template {
                frames: vec![[200; FEATURE_LENGTH]; 3],
            },
        ]
    }

    /// Returns a cache with one entry, and that entry's file.
    fn create_cache(directory: &TempDir) -> (TemplateCache, File) {
        let cache = TemplateCache::new(directory.path());
        cache.write_templates(KEY, &create_templates()).unwrap();
        let file = File::options().write(true).open(cache.directory.join(KEY));
        (cache, file.unwrap())
    }

    #[test]
    fn reads_the_templates_that_were_written() {
        let directory = TempDir::new().unwrap();
        let (cache, _) = create_cache(&directory);

        assert_eq!(cache.read_templates(KEY), Some(create_templates()));
    }

    #[test]
    fn a_truncated_file_is_a_cache_miss() {
        let directory = TempDir::new().unwrap();
        let (cache, file) = create_cache(&directory);

        for byte_count in [200, 2, 0] {
            file.set_len(byte_count).unwrap();
            assert_eq!(cache.read_templates(KEY), None, "{byte_count} bytes");
        }
    }

    #[test]
    fn deletes_a_file_only_when_it_is_old_and_unused() {
        for (modification_time, used_key, is_kept) in [
            (SystemTime::now(), "other", true),
            (SystemTime::UNIX_EPOCH, KEY, true),
            (SystemTime::UNIX_EPOCH, "other", false),
        ] {
            let directory = TempDir::new().unwrap();
            let (cache, file) = create_cache(&directory);
            file.set_modified(modification_time).unwrap();

            cache
                .delete_unused_files([used_key.to_owned()].into_iter())
                .unwrap();

            assert_eq!(cache.read_templates(KEY).is_some(), is_kept);
        }
    }
}
