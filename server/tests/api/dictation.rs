//! Runs against a local server that speaks the protocol of sherpa-onnx's offline WebSocket server.

use champa_server::language::Language::{Lo, Zh};
use futures_util::{SinkExt, StreamExt};
use serde_json::json;
use tokio::net::TcpListener;
use tokio::task::JoinHandle;
use tokio_tungstenite::accept_async;
use tokio_tungstenite::tungstenite::Message;

use crate::support::speech::{
    create_spoken_form, post_speech, recognize_text, start_speech_app_with,
};
use crate::support::{TestApp, read_json};

const SPOKEN_PHRASE: &str = "ຫ້ອງນ້ຳຢູ່ໃສ?";
const TRANSCRIPT: &str = "ຫ້ອງນ້ຳຂອງໂຮງແຮມຢູ່ໃສ";

async fn start_with_lao_dictation() -> (TestApp, TcpListener) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("ws://{}", listener.local_addr().unwrap());
    let app =
        start_speech_app_with(|config| config.dictation_url_lo = Some(url.parse().unwrap())).await;
    (app, listener)
}

/// Serves one session, and returns the messages before and after the transcript.
fn serve_transcript(listener: TcpListener, text: &'static str) -> JoinHandle<[Message; 2]> {
    tokio::spawn(async move {
        let (stream, _) = listener.accept().await.unwrap();
        let mut socket = accept_async(stream).await.unwrap();
        let request = socket.next().await.unwrap().unwrap();
        let reply = json!({"lang": "", "text": text, "timestamps": [], "tokens": []});
        socket.send(Message::text(reply.to_string())).await.unwrap();
        [request, socket.next().await.unwrap().unwrap()]
    })
}

async fn record_session() -> [Message; 2] {
    let (app, listener) = start_with_lao_dictation().await;
    let session = serve_transcript(listener, TRANSCRIPT);
    recognize_text(&app, Lo, SPOKEN_PHRASE).await;
    session.await.unwrap()
}

#[tokio::test]
async fn returns_the_transcript_of_the_dictation_server() {
    let (app, listener) = start_with_lao_dictation().await;
    serve_transcript(listener, TRANSCRIPT);

    assert_eq!(
        recognize_text(&app, Lo, SPOKEN_PHRASE).await["text"],
        TRANSCRIPT
    );
}

#[tokio::test]
async fn sends_the_sample_rate_the_byte_count_and_float_samples() {
    let [request, _] = record_session().await;

    let bytes = request.into_data();
    let ([sample_rate, byte_count, samples @ ..], []) = bytes.as_chunks() else {
        panic!("the request has {} bytes", bytes.len());
    };
    let peak = samples
        .iter()
        .map(|&sample| f32::from_le_bytes(sample).abs())
        .fold(0.0, f32::max);
    assert_eq!(i32::from_le_bytes(*sample_rate), 16_000);
    assert_eq!(
        i32::from_le_bytes(*byte_count) as usize,
        size_of_val(samples)
    );
    assert!((0.1..=1.0).contains(&peak), "{peak}");
}

#[tokio::test]
async fn ends_the_session_with_done() {
    let [_, last_message] = record_session().await;

    assert_eq!(last_message, Message::text("Done"));
}

#[tokio::test]
async fn falls_back_when_the_transcript_is_in_another_script() {
    let (app, listener) = start_with_lao_dictation().await;
    serve_transcript(listener, "ห้องน้ำอยู่ไหน");

    assert_eq!(
        recognize_text(&app, Lo, SPOKEN_PHRASE).await["text"],
        SPOKEN_PHRASE
    );
}

#[tokio::test]
async fn falls_back_when_the_server_drops_the_connection() {
    let (app, listener) = start_with_lao_dictation().await;
    tokio::spawn(async move { drop(listener.accept().await) });

    assert_eq!(
        recognize_text(&app, Lo, SPOKEN_PHRASE).await["text"],
        SPOKEN_PHRASE
    );
}

#[tokio::test]
async fn falls_back_when_the_server_does_not_answer() {
    let (app, _listener) = start_with_lao_dictation().await;

    assert_eq!(
        recognize_text(&app, Lo, SPOKEN_PHRASE).await["text"],
        SPOKEN_PHRASE
    );
}

#[tokio::test]
async fn the_other_language_uses_the_built_in_recognizer() {
    let (app, listener) = start_with_lao_dictation().await;
    serve_transcript(listener, "再见");

    assert_eq!(
        recognize_text(&app, Zh, "厕所在哪里").await["text"],
        "厕所在哪里？"
    );
}

#[tokio::test]
async fn an_expected_text_uses_the_built_in_recognizer() {
    let (app, listener) = start_with_lao_dictation().await;
    serve_transcript(listener, TRANSCRIPT);
    let form = create_spoken_form(&app, Lo, SPOKEN_PHRASE).await;

    assert_eq!(
        post_speech(&app, form.text("expectedText", SPOKEN_PHRASE)).await["text"],
        SPOKEN_PHRASE
    );
}

#[tokio::test]
async fn health_lists_the_dictation_language() {
    let (app, _listener) = start_with_lao_dictation().await;

    assert_eq!(
        read_json(app.get("/health").await).await["dictationLanguages"],
        json!(["lo"])
    );
}
