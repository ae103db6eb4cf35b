//! The words and sentences of a course manifest.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::phonology::{
    ConsonantClass, LaoTone, parse_lao_syllables, romanize_lao_syllable, romanize_lao_word,
};
use crate::text::script::is_lao;

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Word {
    /// The ID of the lexicon entry, so it is the same in the dictionary and in every course.
    pub id: String,
    pub lao: String,
    pub roman: String,
    pub zh: String,
    pub pinyin: String,
    pub en: String,
    pub syllables: Vec<Syllable>,
    /// An icon name of Fluent Emoji Flat.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub illustration: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub teaches: Option<TeachingPoint>,
    #[serde(flatten)]
    pub narration: Narration,
    pub example_lao: String,
    pub example_roman: String,
    pub example_zh: String,
    pub example_en: String,
    /// The words of `exampleLao`, without punctuation.
    pub example_words: Vec<String>,
    #[schema(required)]
    pub example_audio_url: Option<String>,
    #[schema(required)]
    pub example_voice: Option<VoiceKind>,
}

impl Word {
    pub fn headword(&self) -> Sentence {
        Sentence {
            lao: self.lao.clone(),
            roman: self.roman.clone(),
            zh: self.zh.clone(),
            en: self.en.clone(),
        }
    }

    pub fn example(&self) -> Sentence {
        Sentence {
            lao: self.example_lao.clone(),
            roman: self.example_roman.clone(),
            zh: self.example_zh.clone(),
            en: self.example_en.clone(),
        }
    }
}

/// The clip of a Lao text. Both fields are null while the course is being prepared.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Narration {
    #[schema(required)]
    pub audio_url: Option<String>,
    #[schema(required)]
    pub voice: Option<VoiceKind>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Voice)]
pub enum VoiceKind {
    Recorded,
    Synthetic,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Syllable {
    pub lao: String,
    pub roman: String,
    pub tone: LaoTone,
}

pub fn list_syllables(lao: &str) -> Vec<Syllable> {
    parse_lao_syllables(lao)
        .into_iter()
        .map(|syllable| Syllable {
            roman: romanize_lao_syllable(&syllable),
            tone: syllable.tone,
            lao: syllable.text,
        })
        .collect()
}

/// What a word of the pronunciation course demonstrates.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum TeachingPoint {
    Consonant {
        symbol: String,
        class: ConsonantClass,
    },
    /// `symbol` is written around a dotted circle, as in ເ◌ຍ.
    Vowel {
        symbol: String,
    },
    Final {
        symbol: String,
    },
    Tone {
        tone: LaoTone,
    },
    Numeral {
        symbol: String,
    },
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Sentence {
    pub lao: String,
    pub roman: String,
    pub zh: String,
    pub en: String,
}

impl Sentence {
    /// `spaced_lao` has a space between words, which Lao is normally written without.
    pub fn from_spaced_lao(spaced_lao: &str, zh: String, en: String) -> Self {
        let mut lao = String::new();
        for word in spaced_lao.split_whitespace() {
            let is_inside_lao_run = lao.ends_with(is_lao) && word.starts_with(is_lao);
            if !lao.is_empty() && !is_inside_lao_run {
                lao.push(' ');
            }
            lao.push_str(word);
        }
        let roman = romanize_lao_word(&spaced_lao.split_whitespace().join(" "));
        Self { lao, roman, zh, en }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_sentence(spaced_lao: &str) -> Sentence {
        Sentence::from_spaced_lao(spaced_lao, String::new(), String::new())
    }

    #[test]
    fn removes_the_spaces_between_lao_words() {
        assert_eq!(create_sentence("ຂ້ອຍ ກິນ ເຂົ້າ").lao, "ຂ້ອຍກິນເຂົ້າ");
    }

    #[test]
    fn keeps_the_spaces_at_punctuation_and_digits() {
        assert_eq!(create_sentence("ໄດ້, ລາຄາ 500 ກີບ").lao, "ໄດ້, ລາຄາ 500 ກີບ");
    }

    #[test]
    fn keeps_the_word_boundaries_in_the_romanization() {
        assert_eq!(create_sentence("ຂ້ອຍ ຊື້ ໝາກມ່ວງ").roman.split(' ').count(), 3);
    }
}
