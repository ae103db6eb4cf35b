use reqwest::header::RETRY_AFTER;
use serde_json::Value;

use crate::content_import::{ADDED_LEXICON_PATH, ADDED_LEXICON_TEXT};
use crate::support::database_proxy::DatabaseProxy;
use crate::support::{TestApp, assert_error};
use crate::translate::translate_text;

async fn start_app_then_outage() -> (TestApp, DatabaseProxy) {
    let environment = TestApp::builder();
    let proxy = DatabaseProxy::start(&environment.config.database_url).await;
    let app = environment
        .with_config(|config| config.database_url.clone_from(&proxy.url))
        .start()
        .await;
    proxy.start_outage().await;
    (app, proxy)
}

#[tokio::test]
async fn courses_answer_503_with_retry_after_during_an_outage() {
    let (app, _proxy) = start_app_then_outage().await;

    let response = app.get("/courses").await;

    assert!(response.headers().contains_key(RETRY_AFTER));
    assert_error(response, 503, "database_unavailable").await;
}

#[tokio::test]
async fn health_names_the_database_during_an_outage() {
    let (app, _proxy) = start_app_then_outage().await;

    let response = app.get("/health").await;

    assert_eq!(response.status(), 503);
    assert_eq!(
        response.json::<Value>().await.unwrap()["database"],
        "unavailable"
    );
}

#[tokio::test]
async fn translation_continues_during_an_outage() {
    let (app, _proxy) = start_app_then_outage().await;

    assert_eq!(
        translate_text(&app, "zh-lo", "咖啡").await["target"],
        "ກາເຟ"
    );
}

#[tokio::test]
async fn courses_are_served_again_after_an_outage() {
    let (app, proxy) = start_app_then_outage().await;
    assert_eq!(app.get("/courses").await.status(), 503);

    proxy.end_outage().await;

    assert_eq!(app.get("/courses").await.status(), 200);
}

#[tokio::test]
async fn imports_are_loaded_again_after_an_outage() {
    let (app, proxy) = start_app_then_outage().await;
    app.environment
        .write_content_file(ADDED_LEXICON_PATH, ADDED_LEXICON_TEXT);

    proxy.end_outage().await;
    app.import_content().await;

    assert_eq!(translate_text(&app, "zh-lo", "茶").await["target"], "ຊາ");
}
