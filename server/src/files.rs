//! File operations shared by the content, the media and the caches.

use std::path::{Path, PathBuf};
use std::{fs, io};

use anyhow::{Context, Result};

/// Returns the entries of `directory`, sorted by name. A missing directory is empty.
pub fn list_entries(directory: &Path) -> Result<Vec<PathBuf>> {
    if !directory.exists() {
        return Ok(Vec::new());
    }
    let mut paths = Vec::new();
    for entry in fs::read_dir(directory).with_context(|| directory.display().to_string())? {
        let entry = entry?;
        // Editors and macOS leave lock and metadata files beside the real ones.
        if !entry.file_name().to_string_lossy().starts_with(['.', '~']) {
            paths.push(entry.path());
        }
    }
    paths.sort();
    Ok(paths)
}

/// Readers see the old file or the complete new one, even if the process is killed.
pub fn write_atomically(path: &Path, bytes: &[u8]) -> io::Result<()> {
    let partial_path = path.with_extension("partial");
    fs::write(&partial_path, bytes)?;
    fs::rename(partial_path, path)
}
