mod app;
pub mod courses;
mod database;
pub mod database_proxy;
pub mod media;
pub mod server_process;
pub mod speech;

use std::time::{Duration, Instant};

pub use app::{TestApp, TestEnvironment};
use reqwest::Response;
use serde_json::Value;
use tokio::process::Command;

/// Only a failing test waits this long.
const WAIT_TIMEOUT: Duration = Duration::from_secs(300);
const POLL_INTERVAL: Duration = Duration::from_millis(50);

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Asserts status 200 and returns the body.
pub async fn read_json(response: Response) -> Value {
    let status = response.status();
    let body = response.json().await.unwrap();
    assert_eq!(status, 200, "{body}");
    body
}

/// Asserts an error's status and code, and returns its message.
pub async fn assert_error(response: Response, expected_status: u16, expected_code: &str) -> String {
    let status = response.status().as_u16();
    let body: Value = response.json().await.unwrap();
    assert_eq!(
        (status, body["code"].as_str()),
        (expected_status, Some(expected_code)),
        "{body}"
    );
    body["message"].as_str().unwrap().to_owned()
}

/// Runs a command that must fail, and returns its standard error.
pub async fn read_failure(command: &mut Command) -> String {
    let output = command.output().await.unwrap();
    assert_eq!(output.status.code(), Some(1), "{output:?}");
    String::from_utf8(output.stderr).unwrap().trim().to_owned()
}
