//! A loopback proxy that simulates a PostgreSQL outage for one test.

use std::io;
use std::sync::Arc;

use reqwest::Url;
use sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream, UnixStream};
use tokio::sync::Mutex;
use tokio::task::JoinSet;

pub struct DatabaseProxy {
    /// The same database, through the proxy.
    pub url: String,
    /// `None` during the outage.
    connections: Arc<Mutex<Option<JoinSet<io::Result<()>>>>>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &str) -> Self {
        let upstream: PgConnectOptions = database_url.parse().unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = Url::parse(database_url).unwrap();
        let port = listener.local_addr().unwrap().port();
        url.set_query(Some(&format!("host=127.0.0.1&port={port}")));
        let proxy = Self {
            url: url.into(),
            connections: Arc::new(Mutex::new(Some(JoinSet::new()))),
        };
        let connections = Arc::clone(&proxy.connections);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                if let Some(connections) = connections.lock().await.as_mut() {
                    connections.spawn(forward_connection(client, upstream.clone()));
                }
            }
        });
        proxy
    }

    /// Closes every open connection, and each new one at once.
    pub async fn start_outage(&self) {
        let mut connections = self.connections.lock().await.take().unwrap();
        connections.shutdown().await;
    }

    pub async fn end_outage(&self) {
        *self.connections.lock().await = Some(JoinSet::new());
    }
}

async fn forward_connection(mut client: TcpStream, upstream: PgConnectOptions) -> io::Result<()> {
    client.set_nodelay(true)?;
    let socket_directory = upstream.get_socket().and_then(|path| path.to_str());
    let (host, port) = (
        socket_directory.unwrap_or(upstream.get_host()),
        upstream.get_port(),
    );
    if host.starts_with('/') {
        let mut server = UnixStream::connect(format!("{host}/.s.PGSQL.{port}")).await?;
        copy_bidirectional(&mut client, &mut server).await?;
    } else {
        copy_bidirectional(&mut client, &mut TcpStream::connect((host, port)).await?).await?;
    }
    Ok(())
}
