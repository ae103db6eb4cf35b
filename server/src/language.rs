//! The two languages and the directions between them.

use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantNames};
use utoipa::ToSchema;

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    VariantNames,
)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum Language {
    Zh,
    Lo,
}

impl Language {
    pub fn opposite(self) -> Self {
        match self {
            Self::Zh => Self::Lo,
            Self::Lo => Self::Zh,
        }
    }
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    VariantNames,
)]
#[serde(rename_all = "kebab-case")]
#[strum(serialize_all = "kebab-case")]
pub enum Direction {
    ZhLo,
    LoZh,
}

impl Direction {
    pub fn from_source(source: Language) -> Self {
        match source {
            Language::Zh => Self::ZhLo,
            Language::Lo => Self::LoZh,
        }
    }

    pub fn source(self) -> Language {
        match self {
            Self::ZhLo => Language::Zh,
            Self::LoZh => Language::Lo,
        }
    }

    pub fn target(self) -> Language {
        self.source().opposite()
    }
}
