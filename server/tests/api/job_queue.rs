use champa_server::language::Language;
use futures_util::FutureExt;
use reqwest::header::RETRY_AFTER;

use crate::support::speech::create_speech_form;
use crate::support::{TestApp, assert_error, wait_until};
use crate::translate::translate_text;

async fn start_app_with_full_queue() -> TestApp {
    let app = TestApp::start().await;
    wait_until("the job queue is full", async || {
        let queue = app.state.job_queue.clone();
        tokio::spawn(async move {
            let _permit = queue.acquire().await;
            std::future::pending::<()>().await;
        });
        matches!(app.state.job_queue.acquire().now_or_never(), Some(Err(_)))
    })
    .await;
    app
}

#[tokio::test]
async fn an_upload_gets_503_with_retry_after_when_the_queue_is_full() {
    let app = start_app_with_full_queue().await;

    let response = app
        .post_multipart("/speech", create_speech_form(Language::Lo, vec![0]))
        .await;

    assert_eq!(response.headers()[RETRY_AFTER], "1");
    assert_error(response, 503, "server_busy").await;
}

#[tokio::test]
async fn translation_continues_when_the_queue_is_full() {
    let app = start_app_with_full_queue().await;

    assert_eq!(
        translate_text(&app, "zh-lo", "咖啡").await["target"],
        "ກາເຟ"
    );
}
