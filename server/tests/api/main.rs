//! Integration tests. Each test has its own server, database and directories.
//!
//! `DATABASE_URL` names the PostgreSQL server; the default is the local one, as the current user.

mod audio;
mod health;
mod recordings;
mod support;
