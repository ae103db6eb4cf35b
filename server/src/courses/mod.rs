//! Courses, their media and their packages. `docs/courses.md` gives an overview.

pub mod levels;
pub mod manifest;
pub mod word;
