//! Courses, their media and their packages. `docs/courses.md` gives an overview.

pub mod builder;
pub mod cleanup;
mod clips;
mod lesson;
pub mod levels;
pub mod manifest;
pub mod media;
mod narrator;
mod package;
mod release;
pub mod teacher_video;
mod video;
pub mod word;
