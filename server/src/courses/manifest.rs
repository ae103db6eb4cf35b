//! The course manifest: the body of `GET /courses/{id}` and a package's `manifest.json`.

use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::word::{Narration, Sentence, VoiceKind, Word};

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseManifest {
    #[serde(flatten)]
    pub course: CourseSummary,
    /// 0 while the course is being prepared; it then has no videos or audio.
    pub version: i32,
    pub units: Vec<Unit>,
    pub videos: Vec<Video>,
    pub words: Vec<Word>,
    pub levels: Vec<Level>,
    /// The speakers and teachers of imported recordings and videos.
    pub credits: Vec<String>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourseSummary {
    pub id: String,
    pub category: CourseCategory,
    pub title_zh: String,
    pub title_en: String,
    pub title_lo: String,
    pub description_zh: String,
    pub description_en: String,
    pub description_lo: String,
    /// An icon name of Fluent Emoji Flat.
    pub illustration: String,
    pub unit_ids: Vec<String>,
    pub level_ids: Vec<String>,
    pub word_count: usize,
    pub level_count: usize,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum CourseCategory {
    Travel,
    Business,
    Medical,
    Pronunciation,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Unit {
    pub id: String,
    pub course_id: String,
    /// Starts at 1.
    pub order: usize,
    pub title_zh: String,
    pub title_en: String,
    pub title_lo: String,
    pub note_zh: String,
    pub note_en: String,
    pub note_lo: String,
    pub illustration: String,
    /// Two speakers alternate.
    pub dialogue: Vec<DialogueLine>,
    pub video_ids: Vec<String>,
    pub word_ids: Vec<String>,
    pub level_ids: Vec<String>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct DialogueLine {
    #[serde(flatten)]
    pub sentence: Sentence,
    #[serde(flatten)]
    pub narration: Narration,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Video {
    pub id: String,
    pub unit_id: String,
    /// The unit's Chinese title; the unit has it in all three languages.
    pub title: String,
    pub kind: VideoKind,
    /// `synthetic` if any Lao in the video is synthesised.
    pub voice: VoiceKind,
    /// The teacher, for a teacher video.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub credit: Option<String>,
    #[serde(flatten)]
    pub file: VideoFile,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum VideoKind {
    Narrated,
    Teacher,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VideoFile {
    pub url: String,
    pub poster_url: String,
    pub duration_sec: u32,
    /// In order of time, without overlaps.
    pub captions: Vec<Caption>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Caption {
    pub start_sec: f64,
    pub end_sec: f64,
    #[serde(flatten)]
    pub sentence: Sentence,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Level {
    pub id: String,
    pub unit_id: String,
    pub question_types: Vec<QuestionType>,
    pub word_ids: Vec<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum QuestionType {
    Repeat,
    ListenPick,
    Match,
    Spell,
    Handwrite,
    Memory,
}

impl CourseManifest {
    pub fn list_unit_words(&self, unit: &Unit) -> Vec<&Word> {
        self.words
            .iter()
            .filter(|word| unit.word_ids.contains(&word.id))
            .collect()
    }

    /// Lists every example and dialogue line.
    pub fn list_sentences(&self) -> impl Iterator<Item = Sentence> {
        let lines = self.units.iter().flat_map(|unit| &unit.dialogue);
        let examples = self.words.iter().map(Word::example);
        examples.chain(lines.map(|line| line.sentence.clone()))
    }

    /// Lists every word, example and dialogue line.
    pub fn list_spoken_texts(&self) -> Vec<Sentence> {
        let headwords = self.words.iter().map(Word::headword);
        headwords.chain(self.list_sentences()).collect()
    }

    /// Lists each file that the manifest refers to once, in sorted order.
    pub fn list_media_urls(&self) -> Vec<String> {
        let mut urls: BTreeSet<&String> = BTreeSet::new();
        for word in &self.words {
            urls.extend(&word.narration.audio_url);
            urls.extend(&word.example_audio_url);
        }
        for line in self.units.iter().flat_map(|unit| &unit.dialogue) {
            urls.extend(&line.narration.audio_url);
        }
        for video in &self.videos {
            urls.extend([&video.file.url, &video.file.poster_url]);
        }
        urls.into_iter().cloned().collect()
    }

    /// Drops everything after the first unit. The summary still describes the whole course.
    pub fn into_first_unit(mut self) -> Self {
        self.units.truncate(1);
        let unit = &self.units[0];
        self.words.retain(|word| unit.word_ids.contains(&word.id));
        self.levels.retain(|level| level.unit_id == unit.id);
        self.videos.retain(|video| video.unit_id == unit.id);
        self
    }
}

/// Whether `id` can name a course or unit. IDs appear in URLs and file names.
pub fn is_valid_id(id: &str) -> bool {
    !id.is_empty()
        && id
            .chars()
            .all(|character| matches!(character, 'a'..='z' | '0'..='9' | '-'))
}
