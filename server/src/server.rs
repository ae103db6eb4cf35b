//! Starts and stops the HTTP server and its background tasks.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::{Context, Result};
use axum::serve::ListenerExt;
use futures_util::FutureExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;

use crate::config::Config;
use crate::courses::builder::run_course_builder;
use crate::courses::cleanup::start_cleanup_schedule;
use crate::routes;
use crate::snapshot::poll_content;
use crate::speech::run_template_builder;
use crate::state::AppState;

/// How long open requests, such as a package download, may delay the shutdown.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Server {
    pub state: AppState,
    pub address: SocketAddr,
    listener: TcpListener,
}

impl Server {
    pub async fn bind(config: Config) -> Result<Self> {
        let bind_address = config.bind_address;
        let state = AppState::new(config).await?;
        let listener = TcpListener::bind(bind_address)
            .await
            .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
        Ok(Self {
            state,
            address: listener.local_addr()?,
            listener,
        })
    }

    /// Serves until `shutdown` resolves and the open requests have finished.
    pub async fn run(self, shutdown: impl Future<Output = ()> + Send + 'static) -> Result<()> {
        routes::health::log_missing_prerequisites(&self.state);
        let _background_tasks = spawn_background_tasks(&self.state);
        let mut scheduler = start_cleanup_schedule(self.state.clone()).await?;
        let listener = self.listener.tap_io(|stream| {
            // Failure means that the peer has already closed the connection.
            stream.set_nodelay(true).ok();
        });
        let shutdown = shutdown.shared();
        let server = axum::serve(listener, routes::create_router(self.state))
            .with_graceful_shutdown(shutdown.clone());
        tracing::info!("listening on http://{}", self.address);
        tokio::select! {
            result = server => result?,
            () = shutdown.then(|()| tokio::time::sleep(SHUTDOWN_TIMEOUT)) => {
                tracing::warn!("closed the connections still open after {SHUTDOWN_TIMEOUT:?}");
            }
        }
        Ok(scheduler.shutdown().await?)
    }
}

/// The tasks are aborted when the returned set is dropped.
fn spawn_background_tasks(state: &AppState) -> JoinSet<()> {
    let mut tasks = JoinSet::new();
    tasks.spawn(poll_content(
        state.pool.clone(),
        state.content_channel.clone(),
    ));
    tasks.spawn(run_course_builder(state.clone()));
    tasks.spawn(run_template_builder(state.clone()));
    tasks
}

/// Returns a future that resolves on SIGINT or SIGTERM.
pub fn listen_for_shutdown_signal() -> Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
}
