//! Creates and uploads spoken clips. They are synthetic, so tests that use them check behaviour;
//! `examples/evaluate` measures accuracy on human speech.

use std::fs;
use std::os::unix::fs::symlink;
use std::path::Path;

use champa_server::audio::{SpeechRate, Utterance, VoiceSettings, encode_m4a};
use champa_server::config::Config;
use champa_server::engine_health::{EngineHealth, EngineStatus};
use champa_server::language::Language;
use reqwest::multipart::{Form, Part};
use serde_json::Value;
use tokio::sync::Mutex;

use super::{TestApp, read_json, wait_until};

pub const LAO_PHRASE: &str = "ຫ້ອງນ້ຳຢູ່ໃສ?";
pub const UNLISTED_SENTENCE: &str = "ມື້ອື່ນຂ້ອຍຢາກໄປໂຮງຮຽນ";

/// The tests share one template cache, which only the first of them has to fill.
static TEMPLATE_BUILD_LOCK: Mutex<()> = Mutex::const_new(());

pub async fn start_speech_app() -> TestApp {
    start_speech_app_with(|_| {}).await
}

pub async fn start_speech_app_with(update_config: impl FnOnce(&mut Config)) -> TestApp {
    let environment = TestApp::builder()
        .with_config(|config| config.speech_model_directory = "models/speech".into())
        .with_config(update_config);
    let cache_directory = Path::new(env!("CARGO_TARGET_TMPDIR")).join("speech-templates");
    fs::create_dir_all(&cache_directory).unwrap();
    fs::create_dir_all(&environment.config.media_directory).unwrap();
    symlink(
        cache_directory,
        environment.config.media_directory.join("speech"),
    )
    .unwrap();

    let _guard = TEMPLATE_BUILD_LOCK.lock().await;
    let app = environment.start().await;
    wait_until("the speech templates are built", async || {
        app.state.speech.get_health() != EngineHealth::INITIALIZING
    })
    .await;
    let health = app.state.speech.get_health();
    assert_eq!(health.status, EngineStatus::Ready, "{health:?}");
    app
}

/// Speaks slowly, so that the clip differs from every template.
pub async fn synthesize_speech(app: &TestApp, language: Language, text: &str) -> Vec<f32> {
    let utterance = Utterance::new(&app.state.content().translator, language, text);
    let settings = VoiceSettings::for_playback(SpeechRate::Slow);
    app.state
        .synthesizer
        .synthesize_utterance(utterance, settings)
        .await
        .unwrap()
}

pub fn create_speech_form(language: Language, file: Vec<u8>) -> Form {
    Form::new()
        .text("language", language.to_string())
        .part("audio", Part::bytes(file).file_name("clip"))
}

pub async fn create_spoken_form(app: &TestApp, language: Language, text: &str) -> Form {
    let samples = synthesize_speech(app, language, text).await;
    create_speech_form(language, encode_m4a(&samples).await.unwrap())
}

pub async fn post_speech(app: &TestApp, form: Form) -> Value {
    read_json(app.post_multipart("/speech", form).await).await
}

pub async fn recognize_text(app: &TestApp, language: Language, text: &str) -> Value {
    post_speech(app, create_spoken_form(app, language, text).await).await
}
