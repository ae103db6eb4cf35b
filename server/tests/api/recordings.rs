use std::fs;
use std::path::Path;
use std::process::Output;
use std::time::Duration;

use champa_server::audio::SAMPLE_RATE;
use champa_server::audio::recordings::Recording;
use champa_server::courses::cleanup::delete_superseded_media;
use champa_server::language::Language;
use serde_json::json;
use tempfile::TempDir;
use tokio::process::Command;

use crate::audio::request_audio;
use crate::support::TestApp;
use crate::support::media::probe_media;

pub const CREDIT: &str = "Test speaker, CC0";
const GREETING: &str = "ສະບາຍດີ";

/// Writes three seconds of stereo audio with a tone in the middle second.
async fn write_audio_file(path: &Path, amplitude: f32) {
    let source = format!("aevalsrc='{amplitude}*sin(2*PI*300*t)*between(t,1,2)':duration=3");
    let status = Command::new("ffmpeg")
        .args(["-nostdin", "-loglevel", "error"])
        .args(["-f", "lavfi", "-i", &source, "-ac", "2"])
        .arg(path)
        .status()
        .await;
    assert!(status.unwrap().success());
}

async fn run_import(app: &TestApp, directory: &Path) -> Output {
    let mut command = app.environment.create_command("import-recordings");
    command.arg(directory).args(["--credit", CREDIT]);
    command.output().await.unwrap()
}

pub async fn import_file(app: &TestApp, file_name: &str, amplitude: f32) {
    let directory = TempDir::new().unwrap();
    write_audio_file(&directory.path().join(file_name), amplitude).await;
    let output = run_import(app, directory.path()).await;
    assert!(output.status.success(), "{output:?}");
}

async fn import_greeting(app: &TestApp, amplitude: f32) -> Recording {
    import_file(app, &format!("{GREETING}.wav"), amplitude).await;
    let recording = app.state.recordings.find_recording(Language::Lo, GREETING);
    recording.await.unwrap().unwrap()
}

/// Returns the columns of the script's rows for `text`.
async fn find_script_rows(app: &TestApp, text: &str) -> Vec<Vec<String>> {
    let mut command = app.environment.create_command("list-missing-recordings");
    let output = command.output().await.unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout)
        .unwrap()
        .lines()
        .map(|line| line.split('\t').map(String::from).collect::<Vec<_>>())
        .filter(|row| row[1] == text)
        .collect()
}

async fn is_recorded(app: &TestApp, language: &str, text: &str) -> bool {
    let request = json!({"language": language, "text": text, "recordedOnly": true});
    app.post_json("/audio", &request).await.status() == 200
}

#[tokio::test]
async fn the_script_lists_a_text_once_with_pronunciation_and_translation() {
    let app = TestApp::start().await;

    let rows = find_script_rows(&app, GREETING).await;

    assert_eq!(rows.len(), 1);
    assert_eq!(rows[0][2..], ["sá-bǎai-dǐi", "你好！", "phrase"]);
}

#[tokio::test]
async fn a_file_named_as_in_the_script_removes_its_row() {
    let app = TestApp::start().await;
    let rows = find_script_rows(&app, GREETING).await;

    import_file(&app, &format!("{}.wav", rows[0][0]), 0.5).await;

    assert!(find_script_rows(&app, GREETING).await.is_empty());
}

#[tokio::test]
async fn a_recording_is_served_instead_of_synthetic_speech() {
    let app = TestApp::start().await;
    let recording = import_greeting(&app, 0.5).await;

    let response = request_audio(&app, "lo", GREETING).await;

    assert_eq!(response.headers()["x-voice"], "recorded");
    assert!(response.bytes().await.unwrap() == recording.m4a);
}

#[tokio::test]
async fn a_recording_matches_typing_variants_of_its_text() {
    let app = TestApp::start().await;
    import_file(&app, "ຂອບໃຈຫລາຍໆ.MP3", 0.5).await;
    import_file(&app, "谢谢.m4a", 0.5).await;

    assert!(is_recorded(&app, "lo", " ຂອບໃຈຫຼາຍໆ!").await);
    assert!(is_recorded(&app, "zh", "謝謝。").await);
}

#[tokio::test]
async fn a_recording_survives_a_content_import_and_media_cleanup() {
    const LEXICON_FILE: &str = "lexicon/extra.tsv";
    let create_lexicon = |row| format!("zh\tlao\ten\tpos\tclass\tclassifier\tpreferred\n{row}\n");
    let app = TestApp::builder()
        .with_content_file(LEXICON_FILE, &create_lexicon("跑\tແລ່ນ\trun\tv"))
        .start()
        .await;
    import_file(&app, "ແລ່ນ.wav", 0.5).await;

    app.environment
        .write_content_file(LEXICON_FILE, &create_lexicon("坐\tນັ່ງ\tsit\tv"));
    app.import_content().await;
    let media_directory = &app.state.config.media_directory;
    delete_superseded_media(&app.state.pool, media_directory, Duration::ZERO)
        .await
        .unwrap();

    assert!(is_recorded(&app, "lo", "ແລ່ນ").await);
}

#[tokio::test]
async fn the_import_stores_the_credit() {
    let app = TestApp::start().await;
    assert_eq!(import_greeting(&app, 0.5).await.credit, CREDIT);
}

#[tokio::test]
async fn the_import_trims_silence() {
    let app = TestApp::start().await;
    let media = probe_media(&import_greeting(&app, 0.5).await.m4a).await;
    assert!((1.0..1.5).contains(&media.duration_seconds), "{media:?}");
}

#[tokio::test]
async fn the_import_gives_quiet_and_loud_files_the_same_level() {
    let app = TestApp::start().await;
    let measure_energy = async |amplitude| {
        let recording = import_greeting(&app, amplitude).await;
        let samples = recording.decode_samples(SAMPLE_RATE).await.unwrap();
        samples.iter().map(|sample| sample * sample).sum::<f32>()
    };

    let ratio = measure_energy(0.02).await / measure_energy(0.9).await;

    assert!((0.9..1.1).contains(&ratio), "{ratio}");
}

#[tokio::test]
async fn the_import_names_and_skips_each_bad_file() {
    let app = TestApp::start().await;
    let directory = TempDir::new().unwrap();
    write_audio_file(&directory.path().join("ສະບາຍດີ.wav"), 0.5).await;
    write_audio_file(&directory.path().join("take 1.wav"), 0.5).await;
    write_audio_file(&directory.path().join("ເຈົ້າ.wav"), 0.0).await;
    fs::write(directory.path().join("ຂ້ອຍ.mp3"), "not audio").unwrap();

    let output = run_import(&app, directory.path()).await;

    assert_eq!(
        String::from_utf8_lossy(&output.stdout),
        "Imported: 1, skipped: 3\n"
    );
    let messages = String::from_utf8_lossy(&output.stderr);
    for expected in [
        "take 1.wav: the name is neither",
        "ເຈົ້າ.wav: the audio is silent",
        "ຂ້ອຍ.mp3: the file is not audio",
    ] {
        assert!(messages.contains(expected), "{messages}");
    }
}

#[tokio::test]
async fn the_import_fails_when_no_file_is_usable() {
    let app = TestApp::start().await;
    let output = run_import(&app, TempDir::new().unwrap().path()).await;
    assert!(!output.status.success());
}
