//! The result of recognising a clip.

use serde::Serialize;
use utoipa::ToSchema;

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
