//! File operations that concurrent readers can rely on.

use std::path::Path;
use std::{fs, io};

/// Readers see the old file or the complete new one, even if the process is killed.
pub fn write_atomically(path: &Path, bytes: &[u8]) -> io::Result<()> {
    let partial_path = path.with_extension("partial");
    fs::write(&partial_path, bytes)?;
    fs::rename(partial_path, path)
}
