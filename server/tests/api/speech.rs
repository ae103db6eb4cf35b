use std::fs;

use champa_server::audio::{SAMPLE_RATE, create_ffmpeg_command, encode_m4a};
use champa_server::language::Language::{Lo, Zh};
use serde_json::{Value, json};
use tempfile::{NamedTempFile, TempDir};

use crate::support::speech::{
    LAO_PHRASE, UNLISTED_SENTENCE, create_speech_form, create_spoken_form, post_speech,
    recognize_text, start_speech_app, synthesize_speech,
};
use crate::support::{TestApp, assert_error};

const CHINESE_PHRASE: &str = "厕所在哪里？";

/// `options` are separated by spaces, and the extension of `file_name` selects the container.
pub async fn run_ffmpeg(input: &[&str], options: &str, file_name: &str) -> Vec<u8> {
    let directory = TempDir::new().unwrap();
    let path = directory.path().join(file_name);
    let output = create_ffmpeg_command()
        .args(input)
        .args(options.split(' '))
        .arg(&path)
        .output()
        .await
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    fs::read(path).unwrap()
}

async fn generate_audio(source: &str, seconds: u32) -> Vec<u8> {
    run_ffmpeg(
        &["-f", "lavfi", "-i", source],
        &format!("-t {seconds} -ar 16000"),
        "clip.m4a",
    )
    .await
}

async fn repeat_text(app: &TestApp, spoken_text: &str, expected_text: &'static str) -> Value {
    let form = create_spoken_form(app, Lo, spoken_text).await;
    post_speech(app, form.text("expectedText", expected_text)).await
}

#[tokio::test]
async fn recognizes_a_stored_phrase_in_each_language() {
    let app = start_speech_app().await;

    for (language, text) in [(Lo, LAO_PHRASE), (Zh, CHINESE_PHRASE)] {
        assert_eq!(
            recognize_text(&app, language, text).await,
            json!({"text": text, "status": "recognized", "alternatives": []})
        );
    }
}

#[tokio::test]
async fn hears_a_price_that_is_in_no_phrase() {
    let app = start_speech_app().await;

    let body = recognize_text(&app, Lo, "25.000 ກີບ").await;

    assert_eq!(
        body["alternatives"].get(0).unwrap_or(&body["text"]),
        "ຊາວຫ້າພັນກີບ"
    );
}

#[tokio::test]
async fn speech_outside_the_list_is_uncertain() {
    let app = start_speech_app().await;

    let body = recognize_text(&app, Lo, UNLISTED_SENTENCE).await;

    assert_eq!([&body["status"], &body["text"]], ["uncertain", ""]);
}

#[tokio::test]
async fn a_stored_phrase_with_a_negation_added_is_uncertain() {
    let app = start_speech_app().await;

    assert_eq!(
        recognize_text(&app, Zh, "厕所不在哪里").await["status"],
        "uncertain"
    );
}

#[tokio::test]
async fn a_stored_phrase_with_another_number_is_uncertain() {
    let app = start_speech_app().await;

    assert_eq!(
        recognize_text(&app, Zh, "三公斤多少钱").await["status"],
        "uncertain"
    );
}

#[tokio::test]
async fn splits_a_turn_at_a_pause() {
    let app = start_speech_app().await;
    let greeting = synthesize_speech(&app, Lo, "ສະບາຍດີ").await;
    let question = synthesize_speech(&app, Lo, LAO_PHRASE).await;
    let samples = [greeting, vec![0.0; SAMPLE_RATE as usize], question].concat();

    let body = post_speech(
        &app,
        create_speech_form(Lo, encode_m4a(&samples).await.unwrap()),
    )
    .await;

    assert_eq!(body["text"], format!("ສະບາຍດີ. {LAO_PHRASE}"));
}

#[tokio::test]
async fn decodes_the_formats_of_phones_and_browsers() {
    let app = start_speech_app().await;
    let source = NamedTempFile::new().unwrap();
    let samples = synthesize_speech(&app, Lo, LAO_PHRASE).await;
    fs::write(&source, encode_m4a(&samples).await.unwrap()).unwrap();

    for (options, file_name) in [
        ("-ar 44100 -ac 2", "clip.m4a"),
        ("-ar 48000 -codec:a libopus", "clip.webm"),
        ("-ar 8000", "clip.wav"),
    ] {
        let file = run_ffmpeg(&["-i", source.path().to_str().unwrap()], options, file_name).await;

        assert_eq!(
            post_speech(&app, create_speech_form(Lo, file)).await["text"],
            LAO_PHRASE,
            "{file_name}"
        );
    }
}

#[tokio::test]
async fn silence_and_noise_are_no_speech() {
    let app = TestApp::start().await;

    for source in [
        "anullsrc",
        "anoisesrc=color=white:seed=1",
        "anoisesrc=color=pink:seed=1",
        "anoisesrc=color=brown:seed=1",
        "sine=frequency=220",
    ] {
        let form = create_speech_form(Lo, generate_audio(source, 3).await);

        assert_eq!(
            post_speech(&app, form).await,
            json!({"text": "", "status": "no_speech", "alternatives": []}),
            "{source}"
        );
    }
}

#[tokio::test]
async fn rejects_a_file_that_is_not_audio() {
    let app = TestApp::start().await;

    let response = app
        .post_multipart("/speech", create_speech_form(Lo, b"text".to_vec()))
        .await;

    assert_error(response, 422, "invalid_audio").await;
}

#[tokio::test]
async fn rejects_a_clip_over_35_seconds() {
    let app = TestApp::start().await;
    let form = create_speech_form(Lo, generate_audio("anullsrc", 36).await);

    assert_error(
        app.post_multipart("/speech", form).await,
        422,
        "audio_too_long",
    )
    .await;
}

#[tokio::test]
async fn rejects_a_file_over_2_mebibytes() {
    let app = TestApp::start().await;
    let form = create_speech_form(Lo, vec![0; 2 * 1024 * 1024 + 1]);

    assert_error(
        app.post_multipart("/speech", form).await,
        413,
        "payload_too_large",
    )
    .await;
}

#[tokio::test]
async fn rejects_an_expected_text_over_500_code_points() {
    let app = TestApp::start().await;
    let form = create_speech_form(Zh, Vec::new()).text("expectedText", "好".repeat(501));

    assert_error(
        app.post_multipart("/speech", form).await,
        422,
        "text_too_long",
    )
    .await;
}

#[tokio::test]
async fn rejects_an_expected_text_over_60_syllables() {
    let app = start_speech_app().await;
    let form = create_spoken_form(&app, Zh, CHINESE_PHRASE).await;

    let response = app
        .post_multipart("/speech", form.text("expectedText", "好".repeat(61)))
        .await;

    assert_error(response, 422, "text_too_long").await;
}

#[tokio::test]
async fn recognizes_a_phrase_of_falling_tones() {
    let app = start_speech_app().await;

    assert_eq!(recognize_text(&app, Zh, "太贵了").await["text"], "太贵了！");
}

#[tokio::test]
async fn names_a_missing_model() {
    let app = TestApp::start().await;
    let form = create_spoken_form(&app, Lo, LAO_PHRASE).await;

    let message = assert_error(
        app.post_multipart("/speech", form).await,
        503,
        "engine_unavailable",
    )
    .await;

    assert!(message.contains("embedding_model.onnx"), "{message}");
}

#[tokio::test]
async fn hears_an_expected_text_that_is_not_in_the_list() {
    let app = start_speech_app().await;

    assert_eq!(
        repeat_text(&app, UNLISTED_SENTENCE, UNLISTED_SENTENCE).await["text"],
        UNLISTED_SENTENCE
    );
}

#[tokio::test]
async fn returns_the_phrase_that_was_said_instead_of_the_expected_text() {
    let app = start_speech_app().await;

    assert_eq!(
        repeat_text(&app, LAO_PHRASE, "ສະບາຍດີ").await["text"],
        LAO_PHRASE
    );
}

#[tokio::test]
async fn does_not_echo_the_expected_text_for_unknown_speech() {
    let app = start_speech_app().await;

    assert_eq!(
        repeat_text(&app, UNLISTED_SENTENCE, LAO_PHRASE).await["text"],
        ""
    );
}

#[tokio::test]
async fn omits_the_word_of_the_expected_text_that_was_not_said() {
    let app = start_speech_app().await;

    let body = repeat_text(&app, "ຂ້ອຍຢາກຊື້ຕູ້ເຢັນສອງໜ່ວຍ", "ຂ້ອຍຢາກຊື້ໝາກມ່ວງສອງໜ່ວຍ").await;

    assert_eq!(
        body["text"].as_str().unwrap().replace(' ', ""),
        "ຂ້ອຍຢາກຊື້ສອງໜ່ວຍ"
    );
}

#[tokio::test]
async fn a_request_stores_nothing() {
    let app = start_speech_app().await;
    let cache_link = app.state.config.media_directory.join("speech");
    fs::remove_file(&cache_link).unwrap();

    repeat_text(&app, UNLISTED_SENTENCE, UNLISTED_SENTENCE).await;

    assert_eq!(
        app.state.config.media_directory.read_dir().unwrap().count(),
        0
    );
}
