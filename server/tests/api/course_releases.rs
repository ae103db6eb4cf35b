use std::fs;
use std::time::{Duration, SystemTime};

use champa_server::audio::recordings::RecordingId;
use champa_server::courses::cleanup::delete_superseded_media;
use champa_server::db::releases::MediaLock;
use champa_server::engine_health::EngineStatus;
use champa_server::language::Language;
use champa_server::server::Server;
use serde_json::{Value, json};

use crate::recordings::{CREDIT, import_file};
use crate::support::courses::{COURSE_TEXT, UNIT_PATH, UNIT_TEXT, wait_for_course_builder};
use crate::support::{TestApp, wait_until};

/// Starts a second server on the same database and media, and waits for its builder.
async fn run_second_builder(app: &TestApp) {
    let server = Server::bind(app.environment.config.clone()).await.unwrap();
    let state = server.state.clone();
    tokio::spawn(server.run(std::future::pending()));
    assert_eq!(wait_for_course_builder(&state).await, EngineStatus::Ready);
}

fn list_modification_times(app: &TestApp) -> Vec<SystemTime> {
    ["clips", "lessons", "packages"]
        .iter()
        .flat_map(|name| fs::read_dir(app.state.config.media_directory.join(name)).unwrap())
        .map(|entry| entry.unwrap().metadata().unwrap().modified().unwrap())
        .collect()
}

/// Publishes version 2, which differs in text only, and returns the package URL of version 1.
async fn supersede_first_version(app: &TestApp) -> String {
    let course = app.get_catalogue_entry().await;
    let text = COURSE_TEXT.replace("a trip", "a journey");
    app.environment
        .write_content_file("courses/travel/course.toml", &text);
    app.import_content().await;
    app.wait_for_course_version(2).await;
    course["packageUrl"].as_str().unwrap().to_owned()
}

pub async fn run_cleanup(app: &TestApp, grace_period: Duration) -> usize {
    delete_superseded_media(
        &app.state.pool,
        &app.state.config.media_directory,
        grace_period,
    )
    .await
    .unwrap()
}

#[tokio::test]
async fn a_second_start_rebuilds_nothing() {
    let app = TestApp::start_with_course().await;
    let expected = (
        list_modification_times(&app),
        app.get_catalogue_entry().await,
    );

    run_second_builder(&app).await;

    assert_eq!(
        (
            list_modification_times(&app),
            app.get_catalogue_entry().await
        ),
        expected
    );
}

#[tokio::test]
async fn lost_media_is_rebuilt_with_the_same_version_and_bytes() {
    let app = TestApp::start_with_course().await;
    let expected = (app.get_catalogue_entry().await, app.extract_package().await);
    fs::remove_dir_all(&app.state.config.media_directory).unwrap();

    run_second_builder(&app).await;

    assert!((app.get_catalogue_entry().await, app.extract_package().await) == expected);
}

#[tokio::test]
async fn replicas_that_start_together_publish_one_version() {
    let app = TestApp::builder().with_course().start().await;

    tokio::join!(
        run_second_builder(&app),
        wait_for_course_builder(&app.state)
    );

    assert_eq!(app.get_catalogue_entry().await["version"], 1);
}

#[tokio::test]
async fn the_media_lock_has_one_holder_at_a_time() {
    let app = TestApp::start().await;
    let first_lock = MediaLock::acquire(&app.state.pool).await.unwrap();
    let mut second_lock = Box::pin(MediaLock::acquire(&app.state.pool));
    assert!(
        tokio::time::timeout(Duration::from_secs(1), &mut second_lock)
            .await
            .is_err()
    );

    drop(first_lock);

    assert!(second_lock.await.is_ok());
}

#[tokio::test]
async fn a_changed_example_raises_the_version_and_keeps_ids_and_other_clips() {
    let app = TestApp::start_with_course().await;
    let first = app.get_manifest().await;

    app.environment
        .write_content_file(UNIT_PATH, &UNIT_TEXT.replace("ຊື້ ໄກ່", "ຂ້ອຍ ຊື້ ໄກ່"));
    app.import_content().await;
    app.wait_for_course_version(2).await;

    let second = app.get_manifest().await;
    let is_unchanged =
        |pointer| first.pointer(pointer).unwrap() == second.pointer(pointer).unwrap();
    assert!(
        ["/levels", "/videos/0/id", "/words/0/audioUrl"]
            .into_iter()
            .all(is_unchanged)
    );
    assert!(
        !["/videos/0/url", "/words/0/exampleAudioUrl"]
            .into_iter()
            .any(is_unchanged)
    );
}

#[tokio::test]
async fn a_failed_build_keeps_the_published_version() {
    let app = TestApp::start_with_course().await;
    let expected = app.get_manifest().await;

    app.environment.write_content_file(
        UNIT_PATH,
        &UNIT_TEXT.replace("shopping-bags", "no-such-icon"),
    );
    app.import_content().await;
    wait_until("the build fails", async || {
        app.state.lesson_health.borrow().status == EngineStatus::Unavailable
    })
    .await;

    assert_eq!(app.get_manifest().await, expected);
}

#[tokio::test]
async fn an_unreadable_recording_does_not_stop_a_later_course() {
    let unshared_example = "ຂ້ອຍ ຊື້ ໄກ່";
    let environment = TestApp::builder()
        .with_course()
        .with_content_file("courses/first/course.toml", COURSE_TEXT)
        .with_content_file(
            "courses/first/1-market.toml",
            &UNIT_TEXT.replace("ຊື້ ໄກ່", unshared_example),
        );
    // The file with the recording's credit is absent.
    let directory = environment.config.media_directory.join("recordings");
    let id = RecordingId::new(Language::Lo, unshared_example);
    fs::create_dir_all(&directory).unwrap();
    fs::write(directory.join(format!("{id}.m4a")), "audio").unwrap();

    let app = environment.start().await;

    let status = wait_for_course_builder(&app.state).await;
    assert_eq!(status, EngineStatus::Unavailable);
    assert_eq!(app.get_manifest().await["version"], 1);
}

#[tokio::test]
async fn an_imported_recording_is_packaged_marked_and_credited() {
    let app = TestApp::start_with_course().await;

    import_file(&app, "ໄກ່.wav", 0.5).await;
    app.wait_for_course_version(2).await;

    let files = app.extract_package().await;
    let manifest: Value = serde_json::from_slice(&files["manifest.json"]).unwrap();
    let recording = app
        .post_json("/audio", &json!({"language": "lo", "text": "ໄກ່"}))
        .await;
    let word = &manifest["words"][0];
    assert!(files[&word["audioUrl"].as_str().unwrap()[1..]] == recording.bytes().await.unwrap());
    assert_eq!(word["voice"], "recorded");
    assert_eq!(manifest["credits"], json!([CREDIT]));
}

#[tokio::test]
async fn cleanup_keeps_an_old_package_that_was_superseded_within_the_grace_period() {
    let app = TestApp::start_with_course().await;
    let first_url = supersede_first_version(&app).await;
    let path = app
        .state
        .config
        .media_directory
        .join(first_url.trim_start_matches("/media/"));
    fs::File::open(path)
        .unwrap()
        .set_modified(SystemTime::UNIX_EPOCH)
        .unwrap();

    run_cleanup(&app, Duration::from_hours(1)).await;

    assert_eq!(app.get(&first_url).await.status(), 200);
}

#[tokio::test]
async fn cleanup_deletes_only_the_superseded_package_after_the_grace_period() {
    let app = TestApp::start_with_course().await;
    let first_url = supersede_first_version(&app).await;

    let deleted_file_count = run_cleanup(&app, Duration::ZERO).await;

    assert_eq!(deleted_file_count, 1);
    assert_eq!(app.get(&first_url).await.status(), 404);
}
