//! A server that runs inside the test process.

use std::fs;
use std::path::Path;

use champa_server::audio::DEFAULT_GCIN_VOICE_DIRECTORY;
use champa_server::cli::import_content;
use champa_server::config::Config;
use champa_server::db::content::get_content_hash;
use champa_server::server::Server;
use champa_server::state::AppState;
use reqwest::multipart::Form;
use reqwest::{Client, Method, RequestBuilder, Response};
use serde_json::Value;
use tempfile::TempDir;
use tokio::process::Command;

use super::database::TemporaryDatabase;
use super::wait_until;

/// The database and directories of one test, deleted on drop.
///
/// It starts with the fixture content and without models or courses, which are slow to load.
pub struct TestEnvironment {
    pub config: Config,
    _database: TemporaryDatabase,
    _directory: TempDir,
}

impl TestEnvironment {
    pub fn new() -> Self {
        let directory = TempDir::new().unwrap();
        let database = TemporaryDatabase::new();
        let config = Config {
            database_url: database.url.clone(),
            bind_address: "127.0.0.1:0".parse().unwrap(),
            content_directory: directory.path().join("content"),
            media_directory: directory.path().join("media"),
            asset_directory: "../assets".into(),
            gcin_voice_directory: DEFAULT_GCIN_VOICE_DIRECTORY.into(),
            ocr_model_directory: directory.path().join("ocr"),
            speech_model_directory: directory.path().join("speech"),
            dictation_url_zh: None,
            dictation_url_lo: None,
        };
        copy_directory(
            Path::new("tests/fixtures/content"),
            &config.content_directory,
        );
        Self {
            config,
            _database: database,
            _directory: directory,
        }
    }

    pub fn with_config(mut self, update_config: impl FnOnce(&mut Config)) -> Self {
        update_config(&mut self.config);
        self
    }

    pub fn with_content_file(self, relative_path: &str, text: &str) -> Self {
        self.write_content_file(relative_path, text);
        self
    }

    pub fn write_content_file(&self, relative_path: &str, text: &str) {
        let path = self.config.content_directory.join(relative_path);
        fs::create_dir_all(path.parent().unwrap()).unwrap();
        fs::write(path, text).unwrap();
    }

    /// Prepares the real binary to run with this environment's settings.
    pub fn create_command(&self, subcommand: &str) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_champa-server"));
        command
            .arg(subcommand)
            .env("DATABASE_URL", &self.config.database_url)
            .env("BIND_ADDRESS", self.config.bind_address.to_string())
            .env("CONTENT_DIRECTORY", &self.config.content_directory)
            .env("MEDIA_DIRECTORY", &self.config.media_directory)
            .env("ASSET_DIRECTORY", &self.config.asset_directory)
            .env("OCR_MODEL_DIRECTORY", &self.config.ocr_model_directory)
            .env(
                "SPEECH_MODEL_DIRECTORY",
                &self.config.speech_model_directory,
            )
            .env_remove("RUST_LOG")
            .kill_on_drop(true);
        command
    }

    /// Imports the content and starts the server.
    pub async fn start(self) -> TestApp {
        import_content(&self.config).await.unwrap();
        let server = Server::bind(self.config.clone()).await.unwrap();
        let app = TestApp {
            state: server.state.clone(),
            base_url: format!("http://{}", server.address),
            client: Client::builder().no_proxy().build().unwrap(),
            environment: self,
        };
        tokio::spawn(server.run(std::future::pending()));
        app
    }
}

pub struct TestApp {
    pub state: AppState,
    pub base_url: String,
    pub environment: TestEnvironment,
    client: Client,
}

impl TestApp {
    pub fn builder() -> TestEnvironment {
        TestEnvironment::new()
    }

    pub async fn start() -> Self {
        Self::builder().start().await
    }

    pub fn create_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get(&self, path: &str) -> Response {
        self.create_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn post_json(&self, path: &str, body: &Value) -> Response {
        let request = self.create_request(Method::POST, path).json(body);
        request.send().await.unwrap()
    }

    pub async fn post_multipart(&self, path: &str, form: Form) -> Response {
        let request = self.create_request(Method::POST, path).multipart(form);
        request.send().await.unwrap()
    }

    /// Imports the content directory again and waits until the server has loaded it.
    pub async fn import_content(&self) {
        import_content(&self.state.config).await.unwrap();
        let hash = get_content_hash(&self.state.pool).await.unwrap().unwrap();
        wait_until("the content is loaded", async || {
            self.state.content().hash == hash
        })
        .await;
    }
}

fn copy_directory(source: &Path, destination: &Path) {
    fs::create_dir_all(destination).unwrap();
    for entry in fs::read_dir(source).unwrap().map(Result::unwrap) {
        let target = destination.join(entry.file_name());
        if entry.path().is_dir() {
            copy_directory(&entry.path(), &target);
        } else {
            fs::copy(entry.path(), target).unwrap();
        }
    }
}
