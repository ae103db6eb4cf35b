//! The zip file from which the app plays a course offline.

use std::io::{Cursor, Write};

use anyhow::{Result, ensure};
use zip::write::SimpleFileOptions;
use zip::{CompressionMethod, DateTime, ZipWriter};

use super::manifest::CourseManifest;
use super::media::{MediaKind, MediaStore};
use crate::db::releases::Package;
use crate::hashing::hash_bytes;
use crate::priority::run_at_low_priority;

pub const MAX_PACKAGE_BYTES: usize = 25_000_000;
const MANIFEST_FILE_NAME: &str = "manifest.json";

/// The same manifest and media always give the same bytes.
pub async fn write_package(manifest: &CourseManifest, media: &MediaStore) -> Result<Package> {
    let mut entries = vec![(MANIFEST_FILE_NAME.to_owned(), serde_json::to_vec(manifest)?)];
    for url in manifest.list_media_urls() {
        entries.push((
            url.trim_start_matches('/').to_owned(),
            media.read_file(&url).await?,
        ));
    }
    let (sha256, archive) = run_at_low_priority(move || {
        create_archive(entries).map(|archive| (hash_bytes(&archive), archive))
    })
    .await?;
    let package = Package {
        url: MediaKind::Packages.create_url(&sha256, "zip"),
        byte_count: archive.len().try_into()?,
        sha256,
    };
    media.write_file(&package.url, archive).await?;
    Ok(package)
}

fn create_archive(entries: Vec<(String, Vec<u8>)>) -> Result<Vec<u8>> {
    // The media is already compressed, and a phone extracts stored entries fastest.
    let options = SimpleFileOptions::default()
        .compression_method(CompressionMethod::Stored)
        .last_modified_time(DateTime::DEFAULT);
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    for (name, bytes) in entries {
        writer.start_file(name, options)?;
        writer.write_all(&bytes)?;
    }
    let archive = writer.finish()?.into_inner();
    ensure!(
        archive.len() <= MAX_PACKAGE_BYTES,
        "the package has {} bytes; the maximum is {MAX_PACKAGE_BYTES}",
        archive.len()
    );
    Ok(archive)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_an_archive_over_25_megabytes() {
        let entries = vec![("video.mp4".to_owned(), vec![0; MAX_PACKAGE_BYTES])];

        let error = create_archive(entries).unwrap_err();

        assert!(error.to_string().ends_with("the maximum is 25000000"));
    }
}
