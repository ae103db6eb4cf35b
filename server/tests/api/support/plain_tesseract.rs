//! The baseline of the photo benchmark and evaluation.

use std::path::Path;

use anyhow::{Context, Result, ensure};
use tokio::process::Command;

/// Needs Tesseract's `lao`, `chi_sim` and `eng` language packs.
pub async fn run_plain_tesseract(image_path: &Path, segmentation_mode: &str) -> Result<String> {
    let output = Command::new("tesseract")
        // OpenMP makes Tesseract slower on a few cores, which would flatter the comparison.
        .env("OMP_THREAD_LIMIT", "1")
        .arg(image_path)
        .args([
            "stdout",
            "-l",
            "lao+chi_sim+eng",
            "--psm",
            segmentation_mode,
        ])
        .output()
        .await
        .context("cannot run tesseract")?;
    let log = String::from_utf8_lossy(&output.stderr);
    ensure!(
        output.status.success() && !log.contains("Failed loading language"),
        "{log}"
    );
    Ok(String::from_utf8(output.stdout)?)
}
