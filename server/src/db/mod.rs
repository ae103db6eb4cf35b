//! PostgreSQL access. All SQL is in this module.

pub mod content;
pub mod courses;
mod lexicon;
mod phrases;
pub mod releases;
pub mod teacher_videos;
mod templates;

use std::time::Duration;

use anyhow::{Context, Result, anyhow, bail, ensure};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool, Postgres};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// Well below the app's 10 s timeout, so that an outage is reported as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const MAX_CONNECTIONS: u32 = 8;
/// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const CONNECTION_ERROR_CLASSES: [&str; 3] = ["08", "53", "57"];
const UNKNOWN_DATABASE_SQLSTATE: &str = "3D000";

/// Connects and applies pending migrations. Concurrent callers wait on SQLx's migration lock.
pub async fn connect_and_migrate(database_url: &str) -> Result<PgPool> {
    let options = parse_database_url(database_url)?;
    // The pool retries until its timeout and then hides the cause, so connect directly first.
    check_connection(&options)
        .await
        .map_err(|error| describe_connect_error(&options, &error))?;
    let pool = PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(options);
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot apply the migrations")?;
    Ok(pool)
}

pub async fn create_database_if_absent(database_url: &str) -> Result<()> {
    let options = parse_database_url(database_url)?;
    let is_absent = async || {
        check_connection(&options)
            .await
            .is_err_and(|error| has_sqlstate_prefix(&error, UNKNOWN_DATABASE_SQLSTATE))
    };
    if is_absent().await
        && let Err(error) = Postgres::create_database(database_url).await
        // A concurrent import may have created it first.
        && is_absent().await
    {
        bail!("cannot create the database of DATABASE_URL: {error}");
    }
    Ok(())
}

pub async fn is_reachable(pool: &PgPool) -> bool {
    // The pool pings a connection before it hands it out.
    pool.acquire().await.is_ok()
}

pub fn is_connection_error(error: &sqlx::Error) -> bool {
    matches!(
        error,
        sqlx::Error::Io(_)
            | sqlx::Error::Tls(_)
            | sqlx::Error::Protocol(_)
            | sqlx::Error::PoolTimedOut
            | sqlx::Error::PoolClosed
    ) || CONNECTION_ERROR_CLASSES
        .iter()
        .any(|class| has_sqlstate_prefix(error, class))
}

fn has_sqlstate_prefix(error: &sqlx::Error, prefix: &str) -> bool {
    let code = error.as_database_error().and_then(|error| error.code());
    code.is_some_and(|code| code.starts_with(prefix))
}

fn parse_database_url(database_url: &str) -> Result<PgConnectOptions> {
    ensure!(
        !database_url.is_empty(),
        "DATABASE_URL is not set; for the local PostgreSQL, set it to postgres:///champa"
    );
    database_url.parse().map_err(|error| {
        anyhow!("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST/DATABASE: {error}")
    })
}

async fn check_connection(options: &PgConnectOptions) -> sqlx::Result<()> {
    let attempt = tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect_with(options));
    attempt.await.map_err(std::io::Error::from)??.close().await
}

/// Names the address without the password.
fn describe_connect_error(options: &PgConnectOptions, error: &sqlx::Error) -> anyhow::Error {
    anyhow!(
        "cannot connect to PostgreSQL at {}:{} as {}; start it or set DATABASE_URL: {error}",
        options.get_host(),
        options.get_port(),
        options.get_username()
    )
}
