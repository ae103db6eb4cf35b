//! Resolves a unit's word rows against the lexicon.

use std::collections::HashMap;

use anyhow::{Context, Result, ensure};
use itertools::Itertools;
use serde::Deserialize;

use super::toml_file::Text;
use crate::content::model::LexiconEntry;
use crate::courses::word::{Narration, Sentence, TeachingPoint, Word, list_syllables};
use crate::phonology::{LaoTone, convert_to_pinyin, get_consonant_class, romanize_lao_word};
use crate::text::normalize_text;
use crate::text::script::is_lao;

pub struct LexiconIndex<'a> {
    entries_by_lao: HashMap<&'a str, Vec<&'a LexiconEntry>>,
}

impl<'a> LexiconIndex<'a> {
    pub fn new(lexicon: &'a [LexiconEntry]) -> Self {
        Self {
            entries_by_lao: lexicon.iter().into_group_map_by(|entry| entry.lao.as_str()),
        }
    }

    fn find_entry(&self, zh: &str, lao: &str) -> Result<&'a LexiconEntry> {
        let entries = self
            .entries_by_lao
            .get(lao)
            .with_context(|| format!("the lexicon has no row {zh} / {lao}"))?;
        entries
            .iter()
            .copied()
            .find(|entry| entry.zh == zh)
            .with_context(|| {
                let senses = entries.iter().map(|entry| &entry.zh).join(", ");
                format!("the lexicon has no row {zh} / {lao}; it pairs {lao} with {senses}")
            })
    }
}

/// Lao with a space between words, Chinese, English.
#[derive(Deserialize)]
pub struct SentenceRow(Text, Text, Text);

impl SentenceRow {
    pub fn into_sentence(self) -> Sentence {
        let Self(Text(spaced_lao), Text(zh), Text(en)) = self;
        Sentence::from_spaced_lao(&normalize_text(&spaced_lao), zh, en)
    }

    fn list_lao_words(&self) -> Vec<String> {
        let Self(Text(spaced_lao), ..) = self;
        normalize_text(spaced_lao)
            .split_whitespace()
            .map(|word| {
                word.trim_matches(|character: char| character.is_ascii_punctuation())
                    .to_owned()
            })
            .filter(|word| !word.is_empty())
            .collect()
    }
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct WordRow {
    zh: Text,
    lao: Text,
    example: SentenceRow,
    illustration: Option<Text>,
    teaches: Option<TeachingRow>,
}

impl WordRow {
    pub fn into_word(self, lexicon: &LexiconIndex) -> Result<Word> {
        let entry = lexicon.find_entry(&self.zh.0, &normalize_text(&self.lao.0))?;
        let example_words = self.example.list_lao_words();
        let example = self.example.into_sentence();
        ensure!(
            example_words.concat().contains(&entry.lao.replace(' ', "")),
            "the example `{}` does not use {}",
            example.lao,
            entry.lao
        );
        Ok(Word {
            id: entry.id.clone(),
            lao: entry.lao.clone(),
            roman: romanize_lao_word(&entry.lao),
            zh: entry.zh.clone(),
            pinyin: convert_to_pinyin(&entry.zh),
            en: entry.en.clone(),
            syllables: list_syllables(&entry.lao),
            illustration: self.illustration.map(|name| name.0),
            teaches: self
                .teaches
                .map(|row| row.into_point(&entry.lao))
                .transpose()?,
            narration: Narration::default(),
            example_lao: example.lao,
            example_roman: example.roman,
            example_zh: example.zh,
            example_en: example.en,
            example_words,
            example_audio_url: None,
            example_voice: None,
        })
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "lowercase")]
enum TeachingRow {
    Consonant(Text),
    Vowel(Text),
    Final(Text),
    Tone(LaoTone),
    Numeral(Text),
}

impl TeachingRow {
    fn into_point(self, lao: &str) -> Result<TeachingPoint> {
        self.validate_against_word(lao)?;
        Ok(match self {
            Self::Consonant(Text(symbol)) => {
                let class = symbol.chars().next().and_then(get_consonant_class);
                let class = class.with_context(|| format!("{symbol} is not a Lao consonant"))?;
                TeachingPoint::Consonant { symbol, class }
            }
            Self::Vowel(Text(symbol)) => TeachingPoint::Vowel { symbol },
            Self::Final(Text(symbol)) => TeachingPoint::Final { symbol },
            Self::Tone(tone) => TeachingPoint::Tone { tone },
            Self::Numeral(Text(symbol)) => TeachingPoint::Numeral { symbol },
        })
    }

    fn validate_against_word(&self, lao: &str) -> Result<()> {
        match self {
            Self::Consonant(Text(symbol))
            | Self::Vowel(Text(symbol))
            | Self::Final(Text(symbol)) => {
                let mut letters = symbol.chars().filter(|character| is_lao(*character));
                ensure!(
                    symbol.contains(is_lao) && letters.all(|letter| lao.contains(letter)),
                    "{lao} is not spelled with {symbol}"
                );
            }
            Self::Tone(tone) => {
                let tones = list_syllables(lao)
                    .iter()
                    .map(|syllable| syllable.tone)
                    .collect_vec();
                ensure!(
                    tones.contains(tone),
                    "{lao} has the tones {tones:?}, not {tone:?}"
                );
            }
            Self::Numeral(Text(symbol)) => {
                ensure!(
                    symbol.chars().all(|digit| matches!(digit, '໐'..='໙' | '.')),
                    "{symbol} is not written in Lao digits"
                );
            }
        }
        Ok(())
    }
}
