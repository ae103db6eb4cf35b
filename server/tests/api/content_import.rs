use champa_server::content::read_content;
use champa_server::db::content::{ImportOutcome, load_content, replace_content};

use crate::support::{TestApp, read_failure, wait_until};
use crate::translate::translate_text;

pub const ADDED_LEXICON_PATH: &str = "lexicon/added.tsv";
pub const ADDED_LEXICON_TEXT: &str = "zh\tlao\ten\tpos\tclass\n茶\tຊາ\ttea\tn\tdrink\n";

#[tokio::test]
async fn the_database_returns_exactly_what_the_files_hold() {
    let app = TestApp::builder().with_unprepared_course().start().await;

    let stored = load_content(&app.state.pool).await.unwrap();

    assert_eq!(
        stored.content,
        read_content(&app.state.config.content_directory).unwrap()
    );
}

#[tokio::test]
async fn a_running_server_translates_with_newly_imported_content() {
    let app = TestApp::start().await;
    app.environment
        .write_content_file(ADDED_LEXICON_PATH, ADDED_LEXICON_TEXT);

    app.import_content().await;

    assert_eq!(translate_text(&app, "zh-lo", "茶").await["target"], "ຊາ");
}

#[tokio::test]
async fn unchanged_content_is_not_written_again() {
    let app = TestApp::start().await;
    let content = read_content(&app.state.config.content_directory).unwrap();

    let outcome = replace_content(&app.state.pool, &content).await.unwrap();

    assert_eq!(outcome, ImportOutcome::Unchanged);
}

#[tokio::test]
async fn an_invalid_file_fails_the_import_and_leaves_the_old_content() {
    let app = TestApp::start().await;
    app.environment
        .write_content_file(ADDED_LEXICON_PATH, "zh\tlao\ten\tpos\n茶\n");

    let message = read_failure(&mut app.environment.create_command("import-content")).await;

    assert!(
        message.ends_with("added.tsv:2: column `lao` is empty"),
        "{message}"
    );
    assert_eq!(
        load_content(&app.state.pool).await.unwrap().hash,
        app.state.content().hash
    );
}

#[tokio::test]
async fn an_import_killed_midway_leaves_the_old_content() {
    let app = TestApp::start().await;
    let pool = &app.state.pool;
    let expected = load_content(pool).await.unwrap().content;
    app.environment
        .write_content_file(ADDED_LEXICON_PATH, ADDED_LEXICON_TEXT);
    // The import replaces the lexicon first, and then waits for this lock.
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE phrases IN SHARE MODE")
        .execute(&mut *blocker)
        .await
        .unwrap();
    let mut import = app
        .environment
        .create_command("import-content")
        .spawn()
        .unwrap();
    wait_until("the import is blocked", async || {
        let query = sqlx::query("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'");
        query.fetch_optional(pool).await.unwrap().is_some()
    })
    .await;

    import.kill().await.unwrap();
    blocker.rollback().await.unwrap();

    // This waits for the killed import's transaction to end.
    assert_eq!(
        replace_content(pool, &expected).await.unwrap(),
        ImportOutcome::Unchanged
    );
    assert_eq!(load_content(pool).await.unwrap().content, expected);
}
