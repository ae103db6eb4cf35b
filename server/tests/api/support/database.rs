//! A uniquely named database. The benchmarks use this module too.

use std::sync::atomic::{AtomicU32, Ordering};
use std::time::UNIX_EPOCH;

use reqwest::Url;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

static DATABASE_COUNT: AtomicU32 = AtomicU32::new(0);

/// `import-content` creates the database; dropping this value deletes it.
pub struct TemporaryDatabase {
    pub url: String,
}

impl TemporaryDatabase {
    pub fn new() -> Self {
        let server_url =
            std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres:///".to_owned());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is a URL");
        let timestamp = UNIX_EPOCH.elapsed().unwrap().as_micros();
        let index = DATABASE_COUNT.fetch_add(1, Ordering::Relaxed);
        url.set_path(&format!("/champa_test_{timestamp}_{index}"));
        Self { url: url.into() }
    }
}

impl Drop for TemporaryDatabase {
    fn drop(&mut self) {
        // A runtime cannot block inside the caller's runtime, so it needs its own thread.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread()
                    .enable_all()
                    .build()
                    .unwrap();
                if let Err(error) = runtime.block_on(Postgres::force_drop_database(&self.url)) {
                    eprintln!("cannot drop the temporary database: {error}");
                }
            });
        });
    }
}
