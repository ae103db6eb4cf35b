//! Reads `courses/COURSE/`. `docs/courses.md` describes the files.

mod toml_file;
mod unit;
mod word;

use std::path::{Path, PathBuf};

use anyhow::{Context, Result, ensure};
use serde::Deserialize;

use self::toml_file::{LocalizedText, Text, TomlFile};
use self::unit::UnitReader;
use self::word::LexiconIndex;
use super::fields::UniqueKeys;
use super::model::LexiconEntry;
use super::table::list_files;
use crate::courses::manifest::{CourseCategory, CourseManifest, CourseSummary, is_valid_id};
use crate::files::list_entries;

const COURSE_FILE_NAME: &str = "course.toml";

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct CourseFile {
    category: CourseCategory,
    title: LocalizedText,
    description: LocalizedText,
    illustration: Text,
}

/// Returns manifests without media, ordered by category and then by ID.
pub fn read_courses(directory: &Path, lexicon: &[LexiconEntry]) -> Result<Vec<CourseManifest>> {
    let lexicon = LexiconIndex::new(lexicon);
    let mut unit_ids = UniqueKeys::default();
    let mut manifests = Vec::new();
    for course_directory in list_entries(directory)?.iter().filter(|path| path.is_dir()) {
        let manifest = read_course(course_directory, &lexicon)?;
        let location = course_directory.display().to_string();
        for id in &manifest.course.unit_ids {
            unit_ids
                .insert(format!("unit ID {id}"), &location)
                .context(location.clone())?;
        }
        manifests.push(manifest);
    }
    manifests.sort_by_key(|manifest| manifest.course.category);
    Ok(manifests)
}

fn read_course(directory: &Path, lexicon: &LexiconIndex) -> Result<CourseManifest> {
    let id = directory.file_name().unwrap_or_default().to_string_lossy();
    ensure!(
        is_valid_id(&id),
        "{}: a course's name may hold only a-z, 0-9 and hyphens",
        directory.display()
    );
    let file: CourseFile = TomlFile::read(&directory.join(COURSE_FILE_NAME))?.parse()?;
    let mut reader = UnitReader::new(&id, lexicon);
    for (_, name, path) in list_unit_files(directory)? {
        reader.read_unit(&name, &path)?;
    }
    let UnitReader {
        units,
        words,
        levels,
        ..
    } = reader;
    let course = CourseSummary {
        id: id.to_string(),
        category: file.category,
        title_zh: file.title.zh.0,
        title_en: file.title.en.0,
        title_lo: file.title.lo.0,
        description_zh: file.description.zh.0,
        description_en: file.description.en.0,
        description_lo: file.description.lo.0,
        illustration: file.illustration.0,
        unit_ids: units.iter().map(|unit| unit.id.clone()).collect(),
        level_ids: levels.iter().map(|level| level.id.clone()).collect(),
        word_count: words.len(),
        level_count: levels.len(),
    };
    Ok(CourseManifest {
        course,
        version: 0,
        units,
        videos: Vec::new(),
        words,
        levels,
        credits: Vec::new(),
    })
}

/// Returns the number, name and path of each `NUMBER-NAME.toml`, in numeric order.
fn list_unit_files(directory: &Path) -> Result<Vec<(u32, String, PathBuf)>> {
    let mut files = Vec::new();
    for path in list_files(directory, "toml")? {
        if !path.ends_with(COURSE_FILE_NAME) {
            let (number, name) = parse_unit_file_name(&path).with_context(|| {
                format!(
                    "{}: expected a name such as 2-morning-market.toml",
                    path.display()
                )
            })?;
            files.push((number, name, path));
        }
    }
    ensure!(
        !files.is_empty(),
        "{}: the course has no unit file",
        directory.display()
    );
    files.sort();
    Ok(files)
}

fn parse_unit_file_name(path: &Path) -> Option<(u32, String)> {
    let (number, name) = path.file_stem()?.to_str()?.split_once('-')?;
    is_valid_id(name).then_some((number.parse().ok()?, name.to_owned()))
}
