//! The result of recognising a clip.

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

const MAX_ALTERNATIVE_COUNT: usize = 3;

#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
#[schema(as = SpeechResponse)]
pub struct Recognition {
    /// What was heard; empty unless `status` is `recognized`.
    pub text: String,
    pub status: RecognitionStatus,
    /// Texts for the speaker to choose from, most likely first. Empty unless `status` is
    /// `uncertain`, and also empty when the speech resembles no known phrase.
    #[schema(max_items = 3)]
    pub alternatives: Vec<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = SpeechStatus)]
pub enum RecognitionStatus {
    Recognized,
    Uncertain,
    NoSpeech,
}

impl Recognition {
    pub const NO_SPEECH: Self = Self {
        text: String::new(),
        status: RecognitionStatus::NoSpeech,
        alternatives: Vec::new(),
    };

    pub fn from_text(text: String) -> Self {
        Self {
            text,
            status: RecognitionStatus::Recognized,
            alternatives: Vec::new(),
        }
    }

    /// Keeps the first three distinct alternatives.
    pub fn from_alternatives(alternatives: impl IntoIterator<Item = String>) -> Self {
        Self {
            text: String::new(),
            status: RecognitionStatus::Uncertain,
            alternatives: alternatives
                .into_iter()
                .unique()
                .take(MAX_ALTERNATIVE_COUNT)
                .collect(),
        }
    }

    pub fn is_recognized(&self) -> bool {
        self.status == RecognitionStatus::Recognized
    }
}
