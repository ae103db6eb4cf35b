//! Oversized input against the real binary, with less memory than accepting the input would take.
#![cfg(target_os = "linux")]

use champa_server::language::Language;
use reqwest::multipart::{Form, Part};
use rustix::process::{Resource, Rlimit, prlimit};
use tokio::io::{AsyncBufReadExt, AsyncRead, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::photo::create_jpeg_with_declared_size;
use crate::speech::run_ffmpeg;
use crate::support::server_process::ServerProcess;
use crate::support::speech::create_speech_form;
use crate::support::{TestApp, assert_error};

const MEMORY_LIMIT_BYTES: u64 = 512 << 20;
const CHUNK_BYTES: usize = 64 << 10;
const ENDPOINTS: [(&str, &str); 4] = [
    ("/translate", "application/json"),
    ("/audio", "application/json"),
    ("/photo", "multipart/form-data; boundary=B"),
    ("/speech", "multipart/form-data; boundary=B"),
];

async fn start_limited_server(app: &TestApp) -> ServerProcess {
    let mut command = app.environment.create_command("serve");
    // Thread stacks count towards the limit.
    let server = ServerProcess::start(command.env("TOKIO_WORKER_THREADS", "2")).await;
    let limit = Rlimit {
        current: Some(MEMORY_LIMIT_BYTES),
        maximum: Some(MEMORY_LIMIT_BYTES),
    };
    prlimit(Some(server.pid()), Resource::Data, limit).unwrap();
    server
}

async fn send_request_head(server: &ServerProcess, path: &str, headers: &str) -> TcpStream {
    let mut stream = TcpStream::connect(server.base_url.trim_start_matches("http://"))
        .await
        .unwrap();
    let head = format!("POST {path} HTTP/1.1\r\nHost: localhost\r\n{headers}\r\n\r\n");
    stream.write_all(head.as_bytes()).await.unwrap();
    stream
}

async fn assert_payload_too_large(response: impl AsyncRead + Unpin, path: &str) {
    let status_line = BufReader::new(response).lines().next_line().await;
    assert_eq!(
        status_line.unwrap().unwrap(),
        "HTTP/1.1 413 Payload Too Large",
        "{path}"
    );
}

#[tokio::test]
async fn a_declared_oversized_body_is_refused_before_it_is_sent() {
    let app = TestApp::start().await;
    let server = start_limited_server(&app).await;

    for (path, content_type) in ENDPOINTS {
        let headers = format!("Content-Type: {content_type}\r\nContent-Length: 10000000000");
        let stream = send_request_head(&server, path, &headers).await;

        assert_payload_too_large(stream, path).await;
    }
}

#[tokio::test]
async fn an_unbounded_chunked_body_is_refused() {
    let app = TestApp::start().await;
    let server = start_limited_server(&app).await;

    for (path, content_type) in ENDPOINTS {
        let headers = format!("Content-Type: {content_type}\r\nTransfer-Encoding: chunked");
        let (reader, mut writer) = send_request_head(&server, path, &headers)
            .await
            .into_split();
        let chunk = format!("{CHUNK_BYTES:x}\r\n{}\r\n", " ".repeat(CHUNK_BYTES));
        tokio::spawn(async move { while writer.write_all(chunk.as_bytes()).await.is_ok() {} });

        assert_payload_too_large(reader, path).await;
    }
}

#[tokio::test]
async fn a_small_file_that_declares_too_many_pixels_is_refused() {
    let app = TestApp::start().await;
    let server = start_limited_server(&app).await;
    let image = Part::bytes(create_jpeg_with_declared_size(60_000));
    let form = Form::new().part("image", image).text("direction", "zh-lo");

    let response = server.post("/photo").multipart(form).send().await.unwrap();

    assert_error(response, 422, "image_too_large").await;
}

#[tokio::test]
async fn a_small_file_that_decodes_to_hours_of_audio_is_refused() {
    let app = TestApp::start().await;
    let server = start_limited_server(&app).await;
    let source = ["-f", "lavfi", "-i", "anullsrc=sample_rate=100:cl=mono"];
    let form = create_speech_form(
        Language::Lo,
        run_ffmpeg(&source, "-t 10000", "clip.wav").await,
    );

    let response = server.post("/speech").multipart(form).send().await.unwrap();

    assert_error(response, 422, "audio_too_long").await;
}
