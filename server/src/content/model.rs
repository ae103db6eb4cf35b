//! The lexicon, phrases and sentence templates. `docs/content.md` describes their files.

use serde::Serialize;
use strum::{Display, EnumString, VariantNames};

use super::fields::create_id;
use crate::language::{Direction, Language};

#[derive(Debug, Clone, Default, PartialEq, Eq, Serialize)]
pub struct LanguageContent {
    /// Ordered by file name, then by line.
    pub lexicon: Vec<LexiconEntry>,
    pub phrases: Vec<Phrase>,
    pub templates: Vec<SentenceTemplate>,
}

/// One sense of a word.
#[derive(Debug, Clone, PartialEq, Eq, Serialize)]
pub struct LexiconEntry {
    pub id: String,
    pub zh: String,
    pub lao: String,
    /// Equivalents separated by `; `.
    pub en: String,
    pub part_of_speech: PartOfSpeech,
    pub semantic_class: Option<SemanticClass>,
    pub classifier: Option<Classifier>,
    pub is_preferred_zh_lo: bool,
    pub is_preferred_lo_zh: bool,
}

impl LexiconEntry {
    pub fn headword(&self, language: Language) -> &str {
        match language {
            Language::Zh => &self.zh,
            Language::Lo => &self.lao,
        }
    }

    pub fn is_preferred(&self, direction: Direction) -> bool {
        match direction {
            Direction::ZhLo => self.is_preferred_zh_lo,
            Direction::LoZh => self.is_preferred_lo_zh,
        }
    }
}

/// The Lao classifier and Chinese measure word that count a noun.
#[derive(Debug, Clone, PartialEq, Eq, Serialize)]
pub struct Classifier {
    pub lao: String,
    pub zh: String,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Display, EnumString, VariantNames)]
pub enum PartOfSpeech {
    #[strum(serialize = "n")]
    Noun,
    #[strum(serialize = "v")]
    Verb,
    #[strum(serialize = "adj")]
    Adjective,
    #[strum(serialize = "adv")]
    Adverb,
    #[strum(serialize = "name")]
    Name,
    #[strum(serialize = "time")]
    Time,
    #[strum(serialize = "loc")]
    Locative,
    #[strum(serialize = "pron")]
    Pronoun,
    #[strum(serialize = "det")]
    Determiner,
    #[strum(serialize = "num")]
    Numeral,
    #[strum(serialize = "clf")]
    Classifier,
    #[strum(serialize = "aux")]
    Auxiliary,
    #[strum(serialize = "prep")]
    Preposition,
    #[strum(serialize = "conj")]
    Conjunction,
    #[strum(serialize = "part")]
    Particle,
    #[strum(serialize = "intj")]
    Interjection,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Display, EnumString, VariantNames)]
#[strum(serialize_all = "lowercase")]
pub enum SemanticClass {
    Person,
    Kin,
    Role,
    Organization,
    Animal,
    Plant,
    Food,
    Fruit,
    Drink,
    Clothing,
    Object,
    Tool,
    Machine,
    Material,
    Vehicle,
    Document,
    Medicine,
    Body,
    Symptom,
    Disease,
    Place,
    Nature,
    Money,
    Event,
    Colour,
    Abstract,
    Country,
    Town,
    Language,
    Motion,
    Speech,
    Mental,
    Taste,
    Feeling,
    Degree,
    Manner,
    Sentence,
    Unit,
    Currency,
    Duration,
    Container,
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize)]
pub struct Phrase {
    pub id: String,
    pub topic: String,
    /// Wordings with the same meaning. Never empty; the first is the one shown.
    pub zh: Vec<String>,
    pub lao: Vec<String>,
    pub en: String,
}

impl Phrase {
    pub fn new(topic: &str, zh: Vec<String>, lao: Vec<String>, en: String) -> Self {
        Self {
            id: create_id('p', &[&zh[0], &lao[0]]),
            topic: topic.to_owned(),
            zh,
            lao,
            en,
        }
    }

    pub fn wordings(&self, language: Language) -> &[String] {
        match language {
            Language::Zh => &self.zh,
            Language::Lo => &self.lao,
        }
    }
}

/// A clause with `{slot}` or `{slot:2}` markers. Every wording has the same slots.
#[derive(Debug, Clone, PartialEq, Eq, Serialize)]
pub struct SentenceTemplate {
    pub zh: Vec<String>,
    pub lao: Vec<String>,
    /// `None` applies in both directions.
    pub direction: Option<Direction>,
}

impl SentenceTemplate {
    pub fn wordings(&self, language: Language) -> &[String] {
        match language {
            Language::Zh => &self.zh,
            Language::Lo => &self.lao,
        }
    }
}

/// The types of template slot other than the semantic classes.
#[derive(Clone, Copy, EnumString)]
#[strum(serialize_all = "lowercase")]
pub enum GrammaticalSlot {
    Noun,
    Verb,
    Adjective,
    Number,
    Quantity,
    Price,
    Time,
    Name,
}
