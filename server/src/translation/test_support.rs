//! A translator with the real content, shared by all tests of the engine.

use std::path::Path;
use std::sync::LazyLock;

use super::Translator;
use crate::content::{LanguageContent, read_language_content};
use crate::language::Direction;

static CONTENT: LazyLock<LanguageContent> = LazyLock::new(|| {
    read_language_content(&Path::new(env!("CARGO_MANIFEST_DIR")).join("content")).unwrap()
});
static TRANSLATOR: LazyLock<Translator> = LazyLock::new(|| Translator::new(&CONTENT));
/// Has no phrases or templates, which would hide the rules under test.
static RULE_TRANSLATOR: LazyLock<Translator> =
    LazyLock::new(|| Translator::new(&create_lexicon_content()));

pub fn get_content() -> &'static LanguageContent {
    &CONTENT
}

pub fn create_lexicon_content() -> LanguageContent {
    LanguageContent {
        lexicon: CONTENT.lexicon.clone(),
        ..LanguageContent::default()
    }
}

pub fn get_translator() -> &'static Translator {
    &TRANSLATOR
}

#[track_caller]
pub fn assert_lao(chinese: &str, expected: &str) {
    assert_eq!(
        RULE_TRANSLATOR.translate(Direction::ZhLo, chinese).target,
        expected
    );
}

#[track_caller]
pub fn assert_chinese(lao: &str, expected: &str) {
    assert_eq!(
        RULE_TRANSLATOR.translate(Direction::LoZh, lao).target,
        expected
    );
}

#[track_caller]
pub fn assert_equivalent(chinese: &str, lao: &str) {
    assert_lao(chinese, lao);
    assert_chinese(lao, chinese);
}
