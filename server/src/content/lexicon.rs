//! Reads `lexicon/*.tsv`.

use std::path::Path;

use anyhow::{Result, bail, ensure};
use strum::{EnumString, VariantNames};

use super::fields::{UniqueKeys, create_id, parse_lao_text, parse_text, parse_variant};
use super::model::{Classifier, LexiconEntry, PartOfSpeech, SemanticClass};
use super::table::{Columns, Row, list_files, read_table};
use crate::language::Direction;
use crate::text::normalize_text;

const COLUMNS: Columns = Columns {
    required: &["zh", "lao", "en", "pos"],
    optional: &["class", "classifier", "preferred"],
};

#[derive(EnumString, VariantNames)]
#[strum(serialize_all = "kebab-case")]
enum Preference {
    ZhLo,
    LoZh,
    Both,
}

pub fn read_lexicon(directory: &Path) -> Result<Vec<LexiconEntry>> {
    let mut entries = Vec::new();
    let mut keys = UniqueKeys::default();
    for path in list_files(directory, "tsv")? {
        entries.extend(read_table(&path, &COLUMNS, |row| {
            let entry = parse_entry(row)?;
            register_entry(&mut keys, &entry, row.location)?;
            Ok(entry)
        })?);
    }
    ensure!(
        !entries.is_empty(),
        "{} holds no .tsv file with lexicon rows",
        directory.display()
    );
    Ok(entries)
}

fn register_entry(keys: &mut UniqueKeys, entry: &LexiconEntry, location: &str) -> Result<()> {
    keys.insert(format!("entry {} / {}", entry.zh, entry.lao), location)?;
    for direction in [Direction::ZhLo, Direction::LoZh] {
        if entry.is_preferred(direction) {
            let headword = entry.headword(direction.source());
            keys.insert(
                format!("preferred {direction} row for {headword}"),
                location,
            )?;
        }
    }
    Ok(())
}

fn parse_entry(row: &Row) -> Result<LexiconEntry> {
    // Input is normalised before the lookup, so any other form of a headword would never match.
    let zh = parse_text(&normalize_text(row.get_required("zh")?))?;
    let lao = parse_lao_text(row.get_required("lao")?)?;
    let part_of_speech = parse_variant("pos", row.get_required("pos")?)?;
    let preference = row
        .get_optional("preferred")
        .map(|value| parse_variant("preferred", value))
        .transpose()?;
    Ok(LexiconEntry {
        id: create_id('w', &[&zh, &lao]),
        zh,
        lao,
        en: row.get_required("en")?.to_owned(),
        part_of_speech,
        semantic_class: parse_semantic_class(row, part_of_speech)?,
        classifier: row
            .get_optional("classifier")
            .map(parse_classifier)
            .transpose()?,
        is_preferred_zh_lo: matches!(preference, Some(Preference::ZhLo | Preference::Both)),
        is_preferred_lo_zh: matches!(preference, Some(Preference::LoZh | Preference::Both)),
    })
}

fn parse_semantic_class(row: &Row, part_of_speech: PartOfSpeech) -> Result<Option<SemanticClass>> {
    let value = match part_of_speech {
        PartOfSpeech::Noun | PartOfSpeech::Name => Some(row.get_required("class")?),
        _ => row.get_optional("class"),
    };
    value.map(|value| parse_variant("class", value)).transpose()
}

fn parse_classifier(value: &str) -> Result<Classifier> {
    match value.split_once('/') {
        Some((lao, zh)) if !lao.is_empty() && !zh.is_empty() => Ok(Classifier {
            lao: parse_lao_text(lao)?,
            zh: parse_text(zh)?,
        }),
        _ => bail!("`classifier` is `{value}`; expected LAO/CHINESE, such as ໜ່ວຍ/个"),
    }
}
