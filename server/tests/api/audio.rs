use reqwest::Response;
use serde_json::json;

use crate::support::media::probe_media;
use crate::support::server_process::ServerProcess;
use crate::support::{TestApp, assert_error};

pub async fn request_audio(app: &TestApp, language: &str, text: &str) -> Response {
    app.post_json("/audio", &json!({"language": language, "text": text}))
        .await
}

async fn measure_speech_seconds(app: &TestApp, language: &str, text: &str) -> f64 {
    let response = request_audio(app, language, text).await;
    assert_eq!(response.status(), 200);
    probe_media(&response.bytes().await.unwrap())
        .await
        .duration_seconds
}

#[tokio::test]
async fn audio_returns_synthetic_aac_in_an_m4a_file() {
    let app = TestApp::start().await;
    for (language, text) in [("lo", "ອັນນີ້ລາຄາເທົ່າໃດ?"), ("zh", "这个多少钱？")]
    {
        let response = request_audio(&app, language, text).await;

        assert_eq!(response.headers()["content-type"], "audio/mp4");
        assert_eq!(response.headers()["x-voice"], "synthetic");
        let media = probe_media(&response.bytes().await.unwrap()).await;
        assert_eq!(media.brand, "M4A");
        assert_eq!(media.codecs, ["aac"]);
        assert!((1.0..3.0).contains(&media.duration_seconds), "{media:?}");
    }
}

#[tokio::test]
async fn audio_reads_a_number_in_the_requested_language() {
    let app = TestApp::start().await;
    for (language, words) in [("lo", "ຊາວຫ້າ"), ("zh", "二十五")] {
        let actual = request_audio(&app, language, "25")
            .await
            .error_for_status()
            .unwrap();
        let expected = request_audio(&app, language, words).await;

        assert!(actual.bytes().await.unwrap() == expected.bytes().await.unwrap());
    }
}

#[tokio::test]
async fn audio_speaks_all_of_a_500_character_text() {
    let app = TestApp::start().await;
    for (language, sentence) in [("lo", "ສະບາຍດີບໍ?"), ("zh", "我明天想买两个芒果。")]
    {
        let sentence_seconds = measure_speech_seconds(&app, language, sentence).await;

        let text_seconds = measure_speech_seconds(&app, language, &sentence.repeat(50)).await;

        assert!(text_seconds >= 50.0 * sentence_seconds);
    }
}

#[tokio::test]
async fn audio_rejects_text_over_500_code_points() {
    let app = TestApp::start().await;
    assert_error(
        request_audio(&app, "zh", &"好".repeat(501)).await,
        422,
        "text_too_long",
    )
    .await;
}

#[tokio::test]
async fn audio_rejects_blank_text() {
    let app = TestApp::start().await;
    assert_error(
        request_audio(&app, "lo", " \u{200B}").await,
        422,
        "empty_text",
    )
    .await;
}

#[tokio::test]
async fn audio_rejects_text_with_nothing_to_pronounce() {
    let app = TestApp::start().await;
    assert_error(request_audio(&app, "lo", "🙂!").await, 422, "invalid_text").await;
}

#[tokio::test]
async fn audio_rejects_an_unsupported_language() {
    let app = TestApp::start().await;
    assert_error(
        request_audio(&app, "en", "hello").await,
        422,
        "invalid_field",
    )
    .await;
}

#[tokio::test]
async fn audio_with_recorded_only_has_no_content_without_a_recording() {
    let app = TestApp::start().await;
    let request = json!({"language": "lo", "text": "ສະບາຍດີ", "recordedOnly": true});
    assert_eq!(app.post_json("/audio", &request).await.status(), 204);
}

#[tokio::test]
async fn audio_is_unavailable_without_espeak() {
    let app = TestApp::start().await;
    let server =
        ServerProcess::start(app.environment.create_command("serve").env("PATH", "")).await;

    let request = json!({"language": "lo", "text": "ສະບາຍດີ"});
    let response = server.post("/audio").json(&request).send().await.unwrap();

    let message = assert_error(response, 503, "engine_unavailable").await;
    assert!(message.contains("espeak-ng"), "{message}");
}
