use crate::support::{TestApp, read_json};

#[tokio::test]
async fn health_reports_a_reachable_database() {
    let app = TestApp::start().await;

    let health = read_json(app.get("/health").await).await;

    assert_eq!(health["database"], "ready");
}
