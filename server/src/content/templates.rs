//! Reads `templates/*.tsv`.

use std::collections::BTreeSet;
use std::path::Path;

use anyhow::{Context, Result, ensure};

use super::fields::{UniqueKeys, parse_variant, parse_wordings};
use super::model::{GrammaticalSlot, SemanticClass, SentenceTemplate};
use super::table::{Columns, Row, list_files, read_table};
use crate::text::normalize_text;

const COLUMNS: Columns = Columns {
    required: &["zh", "lao"],
    optional: &["direction"],
};

pub fn read_templates(directory: &Path) -> Result<Vec<SentenceTemplate>> {
    let mut templates = Vec::new();
    let mut keys = UniqueKeys::default();
    for path in list_files(directory, "tsv")? {
        templates.extend(read_table(&path, &COLUMNS, |row| {
            let template = parse_template(row)?;
            keys.insert(
                format!("template {} / {}", template.zh[0], template.lao[0]),
                row.location,
            )?;
            Ok(template)
        })?);
    }
    Ok(templates)
}

fn parse_template(row: &Row) -> Result<SentenceTemplate> {
    let zh = parse_wordings(row.get_required("zh")?)?;
    let lao = parse_wordings(&normalize_text(row.get_required("lao")?))?;
    let expected_slots = parse_slots(&zh[0])?;
    ensure!(
        !expected_slots.is_empty(),
        "`{}` has no slot; move it to a phrase file",
        zh[0]
    );
    for wording in zh.iter().chain(&lao) {
        ensure!(
            parse_slots(wording)? == expected_slots,
            "`{wording}` and `{}` have different slots",
            zh[0]
        );
    }
    let direction = row
        .get_optional("direction")
        .map(|value| parse_variant("direction", value))
        .transpose()?;
    Ok(SentenceTemplate { zh, lao, direction })
}

fn parse_slots(wording: &str) -> Result<BTreeSet<&str>> {
    let mut slots = BTreeSet::new();
    for section in wording.split('{').skip(1) {
        let (slot, _) = section
            .split_once('}')
            .with_context(|| format!("`{wording}` has an unclosed slot"))?;
        ensure!(is_known_slot(slot), "unknown slot `{{{slot}}}`");
        ensure!(
            slots.insert(slot),
            "`{wording}` repeats `{{{slot}}}`; number the second, as in `{{place:2}}`"
        );
    }
    ensure!(
        wording.matches('}').count() == slots.len(),
        "`{wording}` closes a slot that it never opens"
    );
    Ok(slots)
}

fn is_known_slot(slot: &str) -> bool {
    let (slot_type, number) = slot.split_once(':').unwrap_or((slot, "1"));
    number.parse::<u8>().is_ok()
        && (slot_type.parse::<GrammaticalSlot>().is_ok()
            || slot_type.parse::<SemanticClass>().is_ok())
}
