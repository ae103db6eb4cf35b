//! The real binary as a child process. The benchmarks use this module too.

use std::process::Stdio;

use reqwest::{Client, RequestBuilder};
use rustix::process::Pid;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

/// Killed on drop.
pub struct ServerProcess {
    pub child: Child,
    pub base_url: String,
    client: Client,
}

impl ServerProcess {
    /// Spawns a `serve` command and reads its address from its log.
    pub async fn start(command: &mut Command) -> Self {
        command
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env_remove("RUST_LOG");
        let mut child = command
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut log = BufReader::new(child.stderr.take().unwrap());
        let mut startup_log = String::new();
        let base_url = loop {
            let byte_count = log.read_line(&mut startup_log).await.unwrap();
            assert!(byte_count > 0, "the server exited: {startup_log}");
            if let Some((_, url)) = startup_log.split_once("listening on ") {
                break url.trim().to_owned();
            }
        };
        // The server would block on a full pipe.
        tokio::spawn(async move { tokio::io::copy(&mut log, &mut tokio::io::sink()).await });
        Self {
            child,
            base_url,
            client: Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub fn pid(&self) -> Pid {
        let process_id = self.child.id().expect("the server is running");
        Pid::from_raw(process_id.cast_signed()).unwrap()
    }

    pub fn get(&self, path: &str) -> RequestBuilder {
        self.client.get(format!("{}{path}", self.base_url))
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.client.post(format!("{}{path}", self.base_url))
    }
}
