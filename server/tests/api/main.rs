//! Integration tests. Each test has its own server, database and directories.
//!
//! `DATABASE_URL` names the PostgreSQL server; the default is the local one, as the current user.

mod audio;
mod content_files;
mod content_import;
mod course_files;
mod course_releases;
mod courses;
mod database_outage;
mod dictation;
mod exports;
mod health;
mod invalid_requests;
mod job_queue;
mod lifecycle;
mod memory_limit;
mod photo;
mod recordings;
mod speech;
mod speech_templates;
mod support;
mod teacher_videos;
mod translate;
