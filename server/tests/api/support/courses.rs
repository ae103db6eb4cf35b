//! The fixture course, which has one unit of nine words.

use std::collections::BTreeMap;
use std::io::{Cursor, Read};

use axum::body::Bytes;
use champa_server::engine_health::EngineStatus;
use champa_server::state::AppState;
use serde_json::Value;
use zip::ZipArchive;

use super::app::TestEnvironment;
use super::{TestApp, read_json, wait_until};

pub const COURSE_TEXT: &str = include_str!("../../fixtures/courses/travel/course.toml");
pub const UNIT_PATH: &str = "courses/travel/1-market.toml";
pub const UNIT_TEXT: &str = include_str!("../../fixtures/courses/travel/1-market.toml");

impl TestEnvironment {
    pub fn with_course(self) -> Self {
        self.with_content_file("courses/travel/course.toml", COURSE_TEXT)
            .with_content_file(UNIT_PATH, UNIT_TEXT)
    }

    /// Without its fonts the builder stops at once, so the course stays in preparation.
    pub fn with_unprepared_course(self) -> Self {
        self.with_course()
            .with_config(|config| config.asset_directory = "missing".into())
    }
}

impl TestApp {
    /// Returns once version 1 is published.
    pub async fn start_with_course() -> Self {
        let app = Self::builder().with_course().start().await;
        app.wait_for_course_version(1).await;
        app
    }

    pub async fn get_catalogue_entry(&self) -> Value {
        read_json(self.get("/courses").await).await["courses"][0].take()
    }

    pub async fn get_manifest(&self) -> Value {
        read_json(self.get("/courses/travel").await).await
    }

    pub async fn wait_for_course_version(&self, version: i32) {
        wait_until("the course is published", async || {
            assert_ne!(
                self.state.lesson_health.borrow().status,
                EngineStatus::Unavailable
            );
            self.get_catalogue_entry().await["version"] == version
        })
        .await;
    }

    pub async fn download_media(&self, url: &Value) -> Bytes {
        let response = self.get(url.as_str().unwrap()).await;
        response.error_for_status().unwrap().bytes().await.unwrap()
    }

    /// Returns the files of the current package by path.
    pub async fn extract_package(&self) -> BTreeMap<String, Vec<u8>> {
        let package = self
            .download_media(&self.get_catalogue_entry().await["packageUrl"])
            .await;
        let mut archive = ZipArchive::new(Cursor::new(package)).unwrap();
        let mut files = BTreeMap::new();
        for index in 0..archive.len() {
            let mut file = archive.by_index(index).unwrap();
            let path = file.enclosed_name().unwrap().display().to_string();
            file.read_to_end(files.entry(path).or_default()).unwrap();
        }
        files
    }
}

/// Waits until the builder has checked or built every course once, and returns its status.
pub async fn wait_for_course_builder(state: &AppState) -> EngineStatus {
    let get_status = || state.lesson_health.borrow().status;
    wait_until("the builder has run", async || {
        get_status() != EngineStatus::Initializing
    })
    .await;
    get_status()
}
