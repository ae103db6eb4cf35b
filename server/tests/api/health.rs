use crate::support::courses::wait_for_course_builder;
use crate::support::{TestApp, read_json};

#[tokio::test]
async fn health_reports_a_reachable_database() {
    let app = TestApp::start().await;

    let health = read_json(app.get("/health").await).await;

    assert_eq!(health["database"], "ready");
}

#[tokio::test]
async fn health_names_the_missing_prerequisites_of_the_lesson_builder() {
    let app = TestApp::builder().with_unprepared_course().start().await;
    wait_for_course_builder(&app.state).await;

    let health = read_json(app.get("/health").await).await;

    assert_eq!(health["status"], "degraded");
    assert_eq!(
        health["engines"]["lessons"]["missing"][0],
        "ASSET_DIRECTORY/fonts/NotoSansLaoLooped-Bold.ttf"
    );
}
