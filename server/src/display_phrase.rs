//! A stored phrase as the app shows it.

use serde::Serialize;
use utoipa::ToSchema;

use crate::content::Phrase;
use crate::language::Language;
use crate::translation::Translator;

#[derive(Debug, Clone, Serialize, ToSchema)]
#[schema(as = Phrase)]
pub struct DisplayPhrase {
    pub id: String,
    pub zh: String,
    pub lao: String,
    pub en: String,
    pub roman: String,
    pub pinyin: String,
}

impl DisplayPhrase {
    pub fn new(phrase: &Phrase, translator: &Translator) -> Self {
        Self {
            id: phrase.id.clone(),
            zh: phrase.zh[0].clone(),
            lao: phrase.lao[0].clone(),
            en: phrase.en.clone(),
            roman: translator.romanize_text(Language::Lo, &phrase.lao[0]),
            pinyin: translator.romanize_text(Language::Zh, &phrase.zh[0]),
        }
    }
}
