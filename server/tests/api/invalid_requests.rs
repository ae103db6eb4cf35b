use reqwest::header::{ALLOW, CONTENT_TYPE};
use reqwest::multipart::{Form, Part};
use reqwest::{Method, Response};

use crate::support::{TestApp, assert_error};

const JSON_PATHS: [&str; 2] = ["/translate", "/audio"];
const UPLOAD_PATHS: [&str; 2] = ["/photo", "/speech"];
const MULTIPART_TYPE: &str = "multipart/form-data; boundary=B";

async fn post_bytes(app: &TestApp, path: &str, content_type: &str, body: &[u8]) -> Response {
    let request = app
        .create_request(Method::POST, path)
        .header(CONTENT_TYPE, content_type);
    request.body(body.to_vec()).send().await.unwrap()
}

#[tokio::test]
async fn malformed_json_is_an_invalid_request() {
    let app = TestApp::start().await;
    let bodies: [&[u8]; 4] = [
        b"",
        b"{\"text\": ",
        b"{\"text\": \"\0\"}",
        b"{\"text\": \"\xff\"}",
    ];

    for path in JSON_PATHS {
        for body in bodies {
            let response = post_bytes(&app, path, "application/json", body).await;
            assert_error(response, 400, "invalid_request").await;
        }
    }
}

#[tokio::test]
async fn a_missing_json_field_is_named() {
    let app = TestApp::start().await;

    let response = post_bytes(&app, "/translate", "application/json", br#"{"text": "a"}"#).await;

    assert!(
        assert_error(response, 422, "invalid_field")
            .await
            .contains("`direction`")
    );
}

#[tokio::test]
async fn a_body_that_is_not_declared_as_json_is_unsupported() {
    let app = TestApp::start().await;

    let response = post_bytes(&app, "/translate", "text/plain", b"{}").await;

    assert_error(response, 415, "unsupported_media_type").await;
}

#[tokio::test]
async fn json_over_16_kibibytes_is_too_large() {
    let app = TestApp::start().await;

    for path in JSON_PATHS {
        let response = post_bytes(&app, path, "application/json", &[b' '; 16 * 1024 + 1]).await;
        let message = assert_error(response, 413, "payload_too_large").await;
        assert_eq!(message, "the body has 16385 bytes; the maximum is 16384");
    }
}

#[tokio::test]
async fn an_image_is_too_large_only_over_8_mebibytes() {
    let app = TestApp::start().await;
    let post_image = async |byte_count| {
        let form = Form::new().part("image", Part::bytes(vec![0; byte_count]));
        app.post_multipart("/photo", form.text("direction", "zh-lo"))
            .await
    };

    assert_error(post_image(8 << 20).await, 422, "invalid_image").await;
    assert_error(post_image((8 << 20) + 1).await, 413, "payload_too_large").await;
}

#[tokio::test]
async fn malformed_multipart_is_an_invalid_request() {
    let app = TestApp::start().await;
    let requests: [(&str, &[u8]); 5] = [
        ("application/json", b"{}"),
        ("multipart/form-data", b"no boundary is declared"),
        (MULTIPART_TYPE, b""),
        (MULTIPART_TYPE, b"--B\r\n\0\0\r\n\r\ndata\r\n--B--"),
        (
            MULTIPART_TYPE,
            b"--B\r\nContent-Disposition: form-data; name=\"a\"\r\n\r\ntruncated",
        ),
    ];

    for path in UPLOAD_PATHS {
        for (content_type, body) in requests {
            let response = post_bytes(&app, path, content_type, body).await;
            assert_error(response, 400, "invalid_request").await;
        }
    }
}

#[tokio::test]
async fn an_unrouted_path_has_a_json_error() {
    let app = TestApp::start().await;

    assert_error(app.get("/unrouted").await, 404, "not_found").await;
}

#[tokio::test]
async fn a_wrong_method_has_a_json_error_and_names_the_allowed_one() {
    let app = TestApp::start().await;

    let response = app.get("/translate").await;

    assert_eq!(response.headers()[ALLOW], "POST");
    assert_error(response, 405, "method_not_allowed").await;
}

#[tokio::test]
async fn a_media_path_cannot_leave_the_media_directory() {
    let app = TestApp::start().await;
    std::fs::create_dir_all(app.state.config.media_directory.join("clips")).unwrap();

    let response = app
        .get("/media/clips/..%2F..%2Fcontent%2Flexicon%2Fwords.tsv")
        .await;

    assert_error(response, 404, "not_found").await;
}

#[tokio::test]
async fn an_invalid_media_file_name_is_not_found() {
    let app = TestApp::start().await;
    std::fs::create_dir_all(app.state.config.media_directory.join("clips")).unwrap();

    for name in ["a%00b", &"a".repeat(300)] {
        assert_error(
            app.get(&format!("/media/clips/{name}")).await,
            404,
            "not_found",
        )
        .await;
    }
}
