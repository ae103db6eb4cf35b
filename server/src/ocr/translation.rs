//! Translates a block according to the scripts in it.

use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::UNREADABLE_MARK;
use super::layout::split_price;
use super::script_runs::{Script, ScriptRun, find_main_script, split_script_runs};
use crate::language::{Direction, Language};
use crate::translation::{Translation, Translator};

/// `unsupported` is text that could not be read, or that is in another language, such as Thai.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum SourceLanguage {
    Zh,
    Lo,
    En,
    Unsupported,
}

#[derive(Debug)]
pub struct BlockTranslation {
    pub source_language: SourceLanguage,
    pub target_language: Language,
    /// Empty when no word could be translated.
    pub target_text: String,
    pub unknown_words: Vec<String>,
}

/// Lao becomes Chinese and Chinese becomes Lao. English, and a block that mixes Lao and Chinese,
/// become `reader_language`.
pub fn translate_block(
    translator: &Translator,
    text: &str,
    reader_language: Language,
) -> BlockTranslation {
    let runs = split_translation_units(text);
    let (source_language, target_language) = choose_languages(text, reader_language);
    let mut block = BlockTranslation {
        source_language,
        target_language,
        target_text: String::new(),
        unknown_words: Vec::new(),
    };
    if source_language == SourceLanguage::Unsupported {
        return block;
    }
    let mut parts = Vec::new();
    let mut has_translation = false;
    for run in &runs {
        let mut part = run.text.trim().to_owned();
        if let Some(translation) = translate_run(translator, run, target_language) {
            block.unknown_words.extend(translation.unknown_words);
            if !translation.target.is_empty() {
                (part, has_translation) = (translation.target, true);
            }
        }
        parts.push(part);
    }
    if runs.is_empty() {
        block.target_text = text.to_owned();
    } else if has_translation {
        block.target_text = join_without_repeats(parts);
    } else if source_language == SourceLanguage::En {
        block.source_language = SourceLanguage::Unsupported;
    }
    block
}

/// A price that stands apart from its dish is translated apart, so that a space separates them.
fn split_translation_units(text: &str) -> Vec<ScriptRun> {
    let (dish, price) = split_price(text);
    let mut runs = split_script_runs(dish);
    let dish_script = runs.last().map(|run| run.script);
    let Some(script) = dish_script.filter(|_| dish.ends_with(' ')) else {
        return split_script_runs(text);
    };
    runs.push(ScriptRun {
        script: find_main_script(price).unwrap_or(script),
        text: price.to_owned(),
    });
    runs
}

fn choose_languages(text: &str, reader_language: Language) -> (SourceLanguage, Language) {
    // The currency of a price says nothing about the language of its dish.
    let (dish, price) = split_price(text);
    let has_dish = find_main_script(dish).is_some() || dish.contains(UNREADABLE_MARK);
    let runs = split_script_runs(if has_dish { dish } else { price });
    let has_script = |script| runs.iter().any(|run| run.script == script);
    let is_unreadable = runs.is_empty() && text.contains(UNREADABLE_MARK);
    let is_only_thai = has_script(Script::Thai) && !has_script(Script::Latin);
    match (
        has_script(Script::Lao),
        has_script(Script::Han),
        reader_language,
    ) {
        _ if is_unreadable => (SourceLanguage::Unsupported, reader_language),
        (true, false, _) | (true, true, Language::Zh) => (SourceLanguage::Lo, Language::Zh),
        (_, true, _) => (SourceLanguage::Zh, Language::Lo),
        _ if is_only_thai => (SourceLanguage::Unsupported, reader_language),
        _ => (SourceLanguage::En, reader_language),
    }
}

/// Returns `None` for a run that is kept as it is.
fn translate_run(
    translator: &Translator,
    run: &ScriptRun,
    target: Language,
) -> Option<Translation> {
    let text = run.text.trim();
    match (run.script, target) {
        (Script::Lao, Language::Zh) => Some(translator.translate(Direction::LoZh, text)),
        (Script::Han, Language::Lo) => Some(translator.translate(Direction::ZhLo, text)),
        (Script::Latin, _) => Some(translator.translate_english(text, target)),
        _ => None,
    }
}

/// A bilingual line names the same thing twice.
fn join_without_repeats(parts: Vec<String>) -> String {
    let drop_repeat = |left: String, right: String| {
        if right.starts_with(&left) {
            Ok(right)
        } else {
            Err((left, right))
        }
    };
    parts.into_iter().coalesce(drop_repeat).join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::translation::test_support::get_translator;

    fn translate_text(text: &str, reader_language: Language) -> (SourceLanguage, String) {
        let block = translate_block(get_translator(), text, reader_language);
        (block.source_language, block.target_text)
    }

    #[test]
    fn translates_lao_into_chinese_for_any_reader() {
        assert_eq!(
            translate_text("ກາເຟ", Language::Lo),
            (SourceLanguage::Lo, "咖啡".into())
        );
    }

    #[test]
    fn translates_chinese_into_lao_for_any_reader() {
        assert_eq!(
            translate_text("咖啡", Language::Zh),
            (SourceLanguage::Zh, "ກາເຟ".into())
        );
    }

    #[test]
    fn translates_english_into_the_reader_language() {
        assert_eq!(
            translate_text("Coffee", Language::Zh),
            (SourceLanguage::En, "咖啡".into())
        );
        assert_eq!(
            translate_text("Coffee", Language::Lo),
            (SourceLanguage::En, "ກາເຟ".into())
        );
    }

    #[test]
    fn names_the_item_of_a_trilingual_line_once() {
        assert_eq!(
            translate_text("ກາເຟ 咖啡 Coffee", Language::Lo),
            (SourceLanguage::Zh, "ກາເຟ".into())
        );
    }

    #[test]
    fn keeps_a_space_between_a_dish_and_its_price() {
        assert_eq!(
            translate_text("ກາເຟ 15.000 ກີບ", Language::Zh).1,
            "咖啡 15,000基普"
        );
        assert_eq!(translate_text("ກາເຟ 15.000", Language::Zh).1, "咖啡 15,000");
    }

    #[test]
    fn gives_a_price_without_a_dish_the_language_of_its_currency() {
        for text in ["18元", "¥18元", "0.5元"] {
            assert_eq!(
                translate_text(text, Language::Zh).0,
                SourceLanguage::Zh,
                "{text}"
            );
        }
    }

    #[test]
    fn keeps_a_number_as_it_is() {
        assert_eq!(
            translate_text("020 5555 1234", Language::Zh).1,
            "020 5555 1234"
        );
    }

    #[test]
    fn labels_other_languages_and_unreadable_dishes_as_unsupported() {
        for text in ["ยินดีต้อนรับ", "ข้าวผัด 25.000 ກີບ", "Ausgang", "…", "… 25.000 ກີບ"]
        {
            assert_eq!(
                translate_text(text, Language::Zh),
                (SourceLanguage::Unsupported, String::new()),
                "{text}"
            );
        }
    }

    #[test]
    fn reports_unknown_words() {
        let block = translate_block(get_translator(), "Zorblat coffee", Language::Zh);
        assert_eq!(block.unknown_words, ["Zorblat"]);
    }
}
