//! Tab-separated files, as text editors and spreadsheets save them.

use std::fs;
use std::ops::RangeInclusive;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result, anyhow, ensure};
use csv::{ReaderBuilder, StringRecord, Trim};
use itertools::Itertools;

use crate::files::list_entries;

const MISSPELLING_DISTANCES: RangeInclusive<usize> = 1..=2;

pub struct Columns {
    pub required: &'static [&'static str],
    pub optional: &'static [&'static str],
}

pub struct Row<'a> {
    /// `path:line`
    pub location: &'a str,
    header: &'a [String],
    record: &'a StringRecord,
}

impl Row<'_> {
    pub fn get_optional(&self, column: &str) -> Option<&str> {
        let index = self.header.iter().position(|name| name == column)?;
        self.record.get(index).filter(|value| !value.is_empty())
    }

    pub fn get_required(&self, column: &str) -> Result<&str> {
        self.get_optional(column)
            .with_context(|| format!("column `{column}` is empty"))
    }
}

pub fn list_files(directory: &Path, extension: &str) -> Result<Vec<PathBuf>> {
    let paths = list_entries(directory)?;
    for path in &paths {
        // Skipping a file that a spreadsheet saved as .csv or .txt would silently drop its rows.
        ensure!(
            path.extension()
                .is_some_and(|value| value.eq_ignore_ascii_case(extension)),
            "{}: expected only .{extension} files in this directory",
            path.display()
        );
    }
    Ok(paths)
}

/// Reads a UTF-8 file with `\n` line endings, and without the byte order mark and the zero-width
/// and no-break spaces that pasted text brings.
pub fn read_text_file(path: &Path) -> Result<String> {
    let bytes = fs::read(path).with_context(|| path.display().to_string())?;
    let text = str::from_utf8(&bytes).map_err(|error| {
        let line = bytes[..error.valid_up_to()]
            .split(|byte| *byte == b'\n')
            .count();
        anyhow!(
            "{}:{line}: the encoding is not UTF-8; save the file as UTF-8",
            path.display()
        )
    })?;
    Ok(text
        .replace(['\u{feff}', '\u{200b}'], "")
        .replace('\u{a0}', " ")
        .replace("\r\n", "\n")
        .replace('\r', "\n"))
}

/// Applies `parse_row` to each non-empty data row and prefixes its error with the row's location.
pub fn read_table<T>(
    path: &Path,
    columns: &Columns,
    mut parse_row: impl FnMut(&Row) -> Result<T>,
) -> Result<Vec<T>> {
    let mut records = read_records(path)?.into_iter();
    let (location, record) = records
        .next()
        .with_context(|| format!("{}:1: the header row is missing", path.display()))?;
    let header = parse_header(&record, columns).context(location)?;
    records
        .map(|(location, record)| {
            let row = Row {
                location: &location,
                header: &header,
                record: &record,
            };
            validate_row(&row)
                .and_then(|()| parse_row(&row))
                .context(location)
        })
        .collect()
}

/// Returns each non-empty record with its location.
fn read_records(path: &Path) -> Result<Vec<(String, StringRecord)>> {
    // The reader skips empty lines and gives the next record their line number. A trailing
    // space, which is trimmed again, makes each of them a record.
    let text = read_text_file(path)?.replace('\n', " \n");
    let reader = ReaderBuilder::new()
        .delimiter(b'\t')
        .has_headers(false)
        .flexible(true)
        .trim(Trim::All)
        .from_reader(text.as_bytes());
    let mut records = Vec::new();
    for record in reader.into_records() {
        let record = record.with_context(|| path.display().to_string())?;
        if record.iter().any(|value| !value.is_empty()) {
            let line = record.position().map_or(1, csv::Position::line);
            records.push((format!("{}:{line}", path.display()), record));
        }
    }
    Ok(records)
}

/// Columns that the format does not have, such as an editor's remarks, are ignored.
fn parse_header(record: &StringRecord, columns: &Columns) -> Result<Vec<String>> {
    let header: Vec<String> = record.iter().map(str::to_lowercase).collect();
    let count_columns = |name: &str| header.iter().filter(|column| *column == name).count();
    for name in columns.required {
        ensure!(
            count_columns(name) > 0,
            "column `{name}` is missing; the first row must name {}, separated by tabs",
            columns.required.join(", ")
        );
    }
    for name in columns.required.iter().chain(columns.optional) {
        ensure!(count_columns(name) <= 1, "column `{name}` appears twice");
    }
    // Ignoring a misspelled optional column would silently drop its values.
    for (column, name) in header.iter().cartesian_product(columns.optional) {
        let distance = strsim::damerau_levenshtein(column, name);
        ensure!(
            !MISSPELLING_DISTANCES.contains(&distance),
            "column `{column}` should be `{name}`"
        );
    }
    Ok(header)
}

fn validate_row(row: &Row) -> Result<()> {
    for (index, value) in row.record.iter().enumerate() {
        ensure!(
            !value.contains(char::is_control),
            "column {} holds a line break, tab or control character; check for an unclosed quotation mark",
            index + 1
        );
        ensure!(
            value.is_empty() || row.header.get(index).is_some_and(|name| !name.is_empty()),
            "column {} holds `{value}` but has no header",
            index + 1
        );
    }
    Ok(())
}
