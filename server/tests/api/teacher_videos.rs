use std::fs;
use std::time::Duration;

use serde_json::json;
use tempfile::TempDir;
use tokio::process::Command;

use crate::course_releases::run_cleanup;
use crate::support::media::probe_media;
use crate::support::{TestApp, read_failure};

const CREDIT: &str = "Test teacher, CC0";
const CAPTION_HEADER: &str = "start\tend\tlao\tzh\ten";

/// Holds `lesson.avi`, a portrait video of two seconds, and `captions.tsv`.
async fn create_source_directory(caption_rows: &str) -> TempDir {
    let directory = TempDir::new().unwrap();
    let status = Command::new("ffmpeg")
        .args(["-nostdin", "-loglevel", "error"])
        .args(["-f", "lavfi", "-i", "testsrc=size=90x160:duration=2"])
        .args([
            "-f",
            "lavfi",
            "-i",
            "sine=duration=2",
            "-codec:a",
            "pcm_s16le",
        ])
        .arg(directory.path().join("lesson.avi"))
        .status()
        .await;
    assert!(status.unwrap().success());
    fs::write(
        directory.path().join("captions.tsv"),
        format!("{CAPTION_HEADER}\n{caption_rows}"),
    )
    .unwrap();
    directory
}

fn create_import_command(app: &TestApp, unit_id: &str, directory: &TempDir) -> Command {
    let mut command = app.environment.create_command("import-video");
    command.current_dir(directory).args([
        unit_id,
        "lesson.avi",
        "--credit",
        CREDIT,
        "--captions",
        "captions.tsv",
    ]);
    command
}

async fn start_with_teacher_video() -> TestApp {
    let app = TestApp::start_with_course().await;
    let directory = create_source_directory("0,5\t1.5\tສະບາຍດີ\t你好\tHello").await;
    let output = create_import_command(&app, "travel-market", &directory)
        .output()
        .await
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    app.wait_for_course_version(2).await;
    app
}

async fn read_import_failure(unit_id: &str, directory: &TempDir) -> String {
    let app = TestApp::builder().with_unprepared_course().start().await;
    read_failure(&mut create_import_command(&app, unit_id, directory)).await
}

#[tokio::test]
async fn a_teacher_video_replaces_the_narrated_lesson_with_its_credit_and_captions() {
    let manifest = start_with_teacher_video().await.get_manifest().await;

    let [video] = manifest["videos"].as_array().unwrap().as_slice() else {
        panic!("expected one video")
    };
    assert_eq!(video["kind"], "teacher");
    assert_eq!(video["captions"][0]["startSec"], 0.5);
    assert_eq!(manifest["credits"], json!([CREDIT]));
}

#[tokio::test]
async fn a_teacher_video_is_still_playable_after_a_cleanup() {
    let app = start_with_teacher_video().await;

    run_cleanup(&app, Duration::ZERO).await;

    let video = app
        .download_media(&app.get_manifest().await["videos"][0]["url"])
        .await;
    assert_eq!(probe_media(&video).await.codecs, ["h264", "aac"]);
}

#[tokio::test]
async fn the_import_rejects_an_unknown_unit() {
    let message = read_import_failure("travel-beach", &create_source_directory("").await).await;

    assert_eq!(message, "error: no unit has the ID travel-beach");
}

#[tokio::test]
async fn the_import_names_a_file_that_is_not_a_video() {
    let directory = create_source_directory("").await;
    fs::write(directory.path().join("lesson.avi"), "text").unwrap();

    let message = read_import_failure("travel-market", &directory).await;

    assert!(
        message.contains("lesson.avi is not a video with sound"),
        "{message}"
    );
}

#[tokio::test]
async fn the_import_rejects_a_caption_past_the_end_of_the_video() {
    let directory = create_source_directory("1\t9\tສະບາຍດີ\t你好\tHello").await;

    let message = read_import_failure("travel-market", &directory).await;

    assert!(
        message.contains("captions.tsv:2: 1 to 9 s is not a range within 0 to"),
        "{message}"
    );
}
