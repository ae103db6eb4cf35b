//! The layers around every route.

use std::time::Duration;

use axum::Router;
use axum::http::{Extensions, HeaderMap, StatusCode, Version, header};
use axum::middleware::map_response;
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{Predicate, SizeAbove};
use tower_http::timeout::{RequestBodyTimeoutLayer, TimeoutLayer};
use tower_http::trace::TraceLayer;

use crate::error::{ApiError, ErrorCode};

/// Includes the upload: a 1 MB photo takes 80 s at 100 kbit/s.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);
/// The longest pause within a request body.
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(20);
/// A smaller response fits in two TCP segments without compression.
const MIN_COMPRESSED_BYTES: u64 = 2048;

pub fn apply_middleware(router: Router) -> Router {
    let should_compress = SizeAbove::new(MIN_COMPRESSED_BYTES)
        .and(|_: StatusCode, _: Version, headers: &HeaderMap, _: &Extensions| is_json(headers));
    router
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::GATEWAY_TIMEOUT,
            REQUEST_TIMEOUT,
        ))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::internal("the handler panicked").into_response()
        }))
        .layer(map_response(convert_error_to_json))
        .layer(CompressionLayer::new().compress_when(should_compress))
        // `ApiError::internal` logs real failures; the default would also log every `server_busy`.
        .layer(TraceLayer::new_for_http().on_failure(()))
}

fn is_json(headers: &HeaderMap) -> bool {
    headers
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value == "application/json")
}

/// Gives errors from the router, `ServeDir` and the timeout layer the `{code, message}` body.
async fn convert_error_to_json(response: Response) -> Response {
    let status = response.status();
    let is_error = status.is_client_error() || status.is_server_error();
    if !is_error || is_json(response.headers()) {
        return response;
    }
    let mut headers = response.into_parts().0.headers;
    headers.remove(header::CONTENT_TYPE);
    headers.remove(header::CONTENT_LENGTH);
    let error = ApiError::new(ErrorCode::from_status(status), status.to_string());
    (status, headers, error).into_response()
}

#[cfg(test)]
mod tests {
    use axum::routing::get;
    use serde_json::{Value, json};
    use tokio::net::TcpListener;

    use super::*;

    async fn panic_with_user_text() {
        panic!("user text");
    }

    #[tokio::test]
    async fn answers_a_panic_with_internal_error_and_without_its_message() {
        let router = apply_middleware(Router::new().route("/", get(panic_with_user_text)));
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(axum::serve(listener, router).into_future());

        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        let response = client.get(url).send().await.unwrap();

        assert_eq!(response.status(), 500);
        let expected = json!({"code": "internal_error", "message": "internal server error"});
        assert_eq!(response.json::<Value>().await.unwrap(), expected);
    }
}
