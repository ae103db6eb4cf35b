use champa_server::hashing::hash_bytes;
use reqwest::Method;
use reqwest::header::{ACCEPT_ENCODING, CONTENT_ENCODING, ETAG, IF_NONE_MATCH, RANGE};
use serde_json::{Value, json};

use crate::support::media::probe_media;
use crate::support::{TestApp, assert_error};

async fn start_with_unprepared_course() -> TestApp {
    TestApp::builder().with_unprepared_course().start().await
}

/// Collects every string of `value` that is a media URL.
fn list_media_urls(value: &Value) -> Vec<&str> {
    match value {
        Value::String(text) if text.starts_with("/media/") => vec![text],
        Value::Array(items) => items.iter().flat_map(list_media_urls).collect(),
        Value::Object(fields) => fields.values().flat_map(list_media_urls).collect(),
        _ => Vec::new(),
    }
}

#[tokio::test]
async fn the_catalogue_marks_a_course_without_media_as_preparing() {
    let course = start_with_unprepared_course()
        .await
        .get_catalogue_entry()
        .await;

    assert_eq!(course["status"], "preparing");
    assert_eq!(course["packageUrl"], Value::Null);
}

#[tokio::test]
async fn a_course_in_preparation_already_has_its_words_and_levels() {
    let manifest = start_with_unprepared_course().await.get_manifest().await;

    assert_eq!(manifest["words"].as_array().unwrap().len(), 9);
    assert_eq!(manifest["levels"].as_array().unwrap().len(), 4);
    assert_eq!(manifest["videos"], json!([]));
}

#[tokio::test]
async fn an_unknown_course_is_not_found() {
    let app = start_with_unprepared_course().await;

    for path in [
        "/courses/cooking",
        "/courses/travel%00",
        "/courses/travel'--",
    ] {
        assert_error(app.get(path).await, 404, "not_found").await;
    }
}

#[tokio::test]
async fn only_the_current_etag_gives_not_modified() {
    let app = start_with_unprepared_course().await;
    let first_response = app.get("/courses").await;
    let current_etag = first_response.headers()[ETAG].to_str().unwrap();

    for (etag, expected_status) in [(current_etag, 304), ("W/\"older\"", 200)] {
        let request = app
            .create_request(Method::GET, "/courses")
            .header(IF_NONE_MATCH, etag);
        assert_eq!(request.send().await.unwrap().status(), expected_status);
    }
}

#[tokio::test]
async fn a_manifest_is_compressed_on_request() {
    let app = start_with_unprepared_course().await;

    let request = app
        .create_request(Method::GET, "/courses/travel")
        .header(ACCEPT_ENCODING, "gzip");

    assert_eq!(
        request.send().await.unwrap().headers()[CONTENT_ENCODING],
        "gzip"
    );
}

#[tokio::test]
async fn the_catalogue_gives_the_size_and_checksum_of_the_package() {
    let app = TestApp::start_with_course().await;
    let course = app.get_catalogue_entry().await;

    let package = app.download_media(&course["packageUrl"]).await;

    assert_eq!(course["status"], "ready");
    assert_eq!(course["packageBytes"], package.len());
    assert_eq!(course["packageSha256"], hash_bytes(&package));
}

#[tokio::test]
async fn the_package_holds_the_manifest_and_every_file_that_it_names() {
    let app = TestApp::start_with_course().await;
    let manifest = app.get_manifest().await;

    let files = app.extract_package().await;

    assert_eq!(
        serde_json::from_slice::<Value>(&files["manifest.json"]).unwrap(),
        manifest
    );
    let urls = list_media_urls(&manifest);
    // 9 words, 9 examples, 2 dialogue lines, a video and its poster.
    assert_eq!(urls.len(), 22);
    for url in urls {
        assert!(
            files[&url[1..]] == app.download_media(&json!(url)).await,
            "{url}"
        );
    }
}

#[tokio::test]
async fn a_package_download_resumes_uncompressed_from_an_offset() {
    let app = TestApp::start_with_course().await;
    let url = &app.get_catalogue_entry().await["packageUrl"];
    let request = app.create_request(Method::GET, url.as_str().unwrap());

    let response = request
        .header(RANGE, "bytes=1000-")
        .header(ACCEPT_ENCODING, "gzip")
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), 206);
    assert!(response.bytes().await.unwrap() == app.download_media(url).await[1000..]);
}

#[tokio::test]
async fn a_word_without_a_recording_has_a_synthetic_aac_clip() {
    let app = TestApp::start_with_course().await;
    let word = &app.get_manifest().await["words"][0];

    let clip = probe_media(&app.download_media(&word["audioUrl"]).await).await;

    assert_eq!(word["voice"], "synthetic");
    assert_eq!(clip.codecs, ["aac"]);
}

#[tokio::test]
async fn a_narrated_lesson_is_h264_and_aac_of_the_stated_duration() {
    let app = TestApp::start_with_course().await;
    let video = &app.get_manifest().await["videos"][0];

    let file = probe_media(&app.download_media(&video["url"]).await).await;

    assert_eq!(video["kind"], "narrated");
    assert_eq!(file.codecs, ["h264", "aac"]);
    assert!((file.duration_seconds - video["durationSec"].as_f64().unwrap()).abs() < 1.0);
}

#[tokio::test]
async fn captions_follow_each_word_and_example_and_end_with_the_dialogue() {
    let manifest = TestApp::start_with_course().await.get_manifest().await;

    let captions = manifest["videos"][0]["captions"].as_array().unwrap();

    let texts: Vec<_> = captions.iter().map(|caption| &caption["lao"]).collect();
    assert_eq!(texts[..3], ["ໄກ່", "ຊື້ໄກ່", "ປາ"]);
    assert_eq!(texts[18..], ["ລາຄາເທົ່າໃດ?", "ສິບພັນ"]);
}
