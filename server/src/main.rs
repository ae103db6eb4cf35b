#[cfg(all(target_os = "linux", target_env = "gnu"))]
mod allocator;

use std::io::{self, IsTerminal};
use std::process::ExitCode;

use champa_server::cli::Cli;
use clap::Parser;
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,champa_server=info,sqlx=error,usvg::text::fontdb=error";

fn main() -> ExitCode {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    allocator::limit_retained_memory();
    initialize_logging();
    run_command()
}

#[tokio::main]
async fn run_command() -> ExitCode {
    match Cli::parse().run().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn initialize_logging() {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_writer(io::stderr)
        .with_ansi(io::stderr().is_terminal())
        .init();
    // A panic message can quote user text, as a failed string slice does, so log only its location.
    std::panic::set_hook(Box::new(|panic| {
        tracing::error!(
            location = panic.location().map(ToString::to_string),
            "panicked"
        );
    }));
}
