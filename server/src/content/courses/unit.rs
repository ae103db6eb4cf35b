//! Reads the unit files of one course.

use std::path::Path;

use anyhow::{Context, Result, ensure};
use serde::Deserialize;
use toml::Spanned;

use super::toml_file::{LocalizedText, Text, TomlFile};
use super::word::{LexiconIndex, SentenceRow, WordRow};
use crate::content::fields::UniqueKeys;
use crate::courses::levels::{MIN_UNIT_WORD_COUNT, derive_levels};
use crate::courses::manifest::{DialogueLine, Level, Unit};
use crate::courses::word::{Narration, Word};

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct UnitFile {
    title: LocalizedText,
    note: LocalizedText,
    illustration: Text,
    words: Spanned<Vec<Spanned<WordRow>>>,
    dialogue: Vec<SentenceRow>,
}

pub struct UnitReader<'a> {
    pub units: Vec<Unit>,
    pub words: Vec<Word>,
    pub levels: Vec<Level>,
    course_id: &'a str,
    lexicon: &'a LexiconIndex<'a>,
    word_keys: UniqueKeys,
}

impl<'a> UnitReader<'a> {
    pub fn new(course_id: &'a str, lexicon: &'a LexiconIndex) -> Self {
        Self {
            units: Vec::new(),
            words: Vec::new(),
            levels: Vec::new(),
            course_id,
            lexicon,
            word_keys: UniqueKeys::default(),
        }
    }

    pub fn read_unit(&mut self, name: &str, path: &Path) -> Result<()> {
        let source = TomlFile::read(path)?;
        let file: UnitFile = source.parse()?;
        let words = self.read_words(&source, file.words)?;
        let id = format!("{}-{name}", self.course_id);
        let word_ids: Vec<_> = words.iter().map(|word| word.id.clone()).collect();
        let levels = derive_levels(&id, &word_ids);
        let dialogue = file.dialogue.into_iter().map(|row| DialogueLine {
            sentence: row.into_sentence(),
            narration: Narration::default(),
        });
        self.units.push(Unit {
            id,
            course_id: self.course_id.to_owned(),
            order: self.units.len() + 1,
            title_zh: file.title.zh.0,
            title_en: file.title.en.0,
            title_lo: file.title.lo.0,
            note_zh: file.note.zh.0,
            note_en: file.note.en.0,
            note_lo: file.note.lo.0,
            illustration: file.illustration.0,
            dialogue: dialogue.collect(),
            video_ids: Vec::new(),
            word_ids,
            level_ids: levels.iter().map(|level| level.id.clone()).collect(),
        });
        self.words.extend(words);
        self.levels.extend(levels);
        Ok(())
    }

    fn read_words(
        &mut self,
        source: &TomlFile,
        rows: Spanned<Vec<Spanned<WordRow>>>,
    ) -> Result<Vec<Word>> {
        let word_count = rows.get_ref().len();
        ensure!(
            word_count >= MIN_UNIT_WORD_COUNT,
            "{}: the unit has {word_count} words; the minimum is {MIN_UNIT_WORD_COUNT}",
            source.locate_value(&rows)
        );
        rows.into_inner()
            .into_iter()
            .map(|row| {
                let location = source.locate_value(&row);
                self.read_word(row.into_inner(), &location)
                    .context(location)
            })
            .collect()
    }

    fn read_word(&mut self, row: WordRow, location: &str) -> Result<Word> {
        let word = row.into_word(self.lexicon)?;
        self.word_keys.insert(
            format!("word {} / {} in this course", word.zh, word.lao),
            location,
        )?;
        Ok(word)
    }
}
