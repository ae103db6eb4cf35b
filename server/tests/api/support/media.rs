//! Inspects media files with ffprobe.

use serde_json::Value;
use tempfile::NamedTempFile;
use tokio::process::Command;

#[derive(Debug)]
pub struct MediaInfo {
    pub brand: String,
    pub codecs: Vec<String>,
    pub duration_seconds: f64,
}

pub async fn probe_media(bytes: &[u8]) -> MediaInfo {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, bytes).unwrap();
    let output = Command::new("ffprobe")
        .args(["-of", "json", "-show_format", "-show_streams"])
        .arg(file.path())
        .output()
        .await
        .unwrap();
    assert!(output.status.success(), "{output:?}");

    let report: Value = serde_json::from_slice(&output.stdout).unwrap();
    let read_text = |value: &Value| value.as_str().unwrap().trim().to_owned();
    let streams = report["streams"].as_array().unwrap();
    MediaInfo {
        brand: read_text(&report["format"]["tags"]["major_brand"]),
        codecs: streams
            .iter()
            .map(|stream| read_text(&stream["codec_name"]))
            .collect(),
        duration_seconds: read_text(&report["format"]["duration"]).parse().unwrap(),
    }
}
