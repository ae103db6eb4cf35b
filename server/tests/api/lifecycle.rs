use champa_server::cli::import_content;
use champa_server::db::create_database_if_absent;
use rustix::process::{Signal, kill_process};
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::database_proxy::DatabaseProxy;
use crate::support::server_process::ServerProcess;
use crate::support::{TestApp, read_failure, read_json, wait_until};

#[tokio::test]
async fn two_servers_start_together_on_a_new_database_and_both_serve() {
    let environment = TestApp::builder();
    let start_server = async || {
        import_content(&environment.config).await.unwrap();
        ServerProcess::start(&mut environment.create_command("serve")).await
    };

    let (first, second) = tokio::join!(start_server(), start_server());

    for server in [first, second] {
        let request = server
            .post("/translate")
            .json(&json!({"direction": "zh-lo", "text": "咖啡"}));
        assert_eq!(
            read_json(request.send().await.unwrap()).await["target"],
            "ກາເຟ"
        );
        assert_eq!(server.get("/courses").send().await.unwrap().status(), 200);
    }
}

#[tokio::test]
async fn sigterm_lets_an_open_request_finish() {
    let environment = TestApp::builder();
    import_content(&environment.config).await.unwrap();
    let mut server = ServerProcess::start(&mut environment.create_command("serve")).await;
    let address = server.base_url.trim_start_matches("http://");
    let body = json!({"direction": "zh-lo", "text": "咖啡"}).to_string();
    let mut stream = open_translate_request(address, body.len()).await;

    kill_process(server.pid(), Signal::TERM).unwrap();
    wait_until("the port is closed", async || {
        TcpStream::connect(address).await.is_err()
    })
    .await;
    stream.write_all(body.as_bytes()).await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("ກາເຟ"), "{response}");
    assert!(server.child.wait().await.unwrap().success());
}

/// Returns once the handler is waiting for the body.
async fn open_translate_request(address: &str, body_bytes: usize) -> BufReader<TcpStream> {
    let mut stream = BufReader::new(TcpStream::connect(address).await.unwrap());
    let head = format!(
        "POST /translate HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n\
         Content-Length: {body_bytes}\r\nExpect: 100-continue\r\n\r\n"
    );
    stream.write_all(head.as_bytes()).await.unwrap();
    stream.read_line(&mut String::new()).await.unwrap();
    stream
}

#[tokio::test]
async fn an_unreachable_database_gives_one_line_without_the_password() {
    let environment = TestApp::builder();
    let proxy = DatabaseProxy::start(&environment.config.database_url).await;
    proxy.start_outage().await;
    let database_url = format!("{}&password=secret", proxy.url);

    let message = read_failure(
        environment
            .create_command("serve")
            .env("DATABASE_URL", database_url),
    )
    .await;

    assert!(
        message.starts_with("error: cannot connect to PostgreSQL at 127.0.0.1:"),
        "{message}"
    );
    assert!(
        !message.contains('\n') && !message.contains("secret"),
        "{message}"
    );
}

#[tokio::test]
async fn a_missing_database_url_gives_one_line() {
    let environment = TestApp::builder();

    let message = read_failure(
        environment
            .create_command("serve")
            .env_remove("DATABASE_URL"),
    )
    .await;

    assert_eq!(
        message,
        "error: DATABASE_URL is not set; for the local PostgreSQL, set it to postgres:///champa"
    );
}

#[tokio::test]
async fn serving_an_empty_database_names_the_import_command() {
    let environment = TestApp::builder();
    create_database_if_absent(&environment.config.database_url)
        .await
        .unwrap();

    let message = read_failure(&mut environment.create_command("serve")).await;

    assert!(
        message.ends_with("run `champa-server import-content`"),
        "{message}"
    );
}
