//! File operations shared by the content, the media and the caches.

use std::fs::{self, Permissions};
use std::io::{self, Write};
use std::os::unix::fs::PermissionsExt;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result};

/// Before the umask. A temporary file is otherwise readable only by its owner.
const DEFAULT_FILE_MODE: u32 = 0o666;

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
    // The name is unique because replicas can write the same path at the same time.
    let mut file = tempfile::Builder::new()
        .prefix("partial-")
        .permissions(Permissions::from_mode(DEFAULT_FILE_MODE))
        .tempfile_in(path.parent().unwrap_or(Path::new(".")))?;
    file.write_all(bytes)?;
    file.persist(path)?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use std::thread;

    use tempfile::TempDir;

    use super::*;

    #[test]
    fn concurrent_writers_of_one_path_leave_a_complete_file() {
        let directory = TempDir::new().unwrap();
        let path = directory.path().join("file");
        let bytes = [7; 1 << 16];
        let write_repeatedly = || {
            for _ in 0..200 {
                write_atomically(&path, &bytes).unwrap();
                assert_eq!(fs::read(&path).unwrap().len(), bytes.len());
            }
        };

        thread::scope(|scope| {
            scope.spawn(write_repeatedly);
            scope.spawn(write_repeatedly);
        });
    }

    #[test]
    fn an_atomic_write_gives_the_default_permissions() {
        let directory = TempDir::new().unwrap();
        let [atomic_path, plain_path] = ["atomic", "plain"].map(|name| directory.path().join(name));

        write_atomically(&atomic_path, b"").unwrap();
        fs::write(&plain_path, b"").unwrap();

        let read_permissions = |path| fs::metadata(path).unwrap().permissions();
        assert_eq!(read_permissions(atomic_path), read_permissions(plain_path));
    }
}
