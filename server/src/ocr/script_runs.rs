//! Divides the text of a block by script.

use itertools::Itertools;

use crate::text::script::{is_han, is_lao, is_thai};

/// A shorter Latin word beside Lao or Chinese, such as kg or WiFi, is part of that sentence.
const MIN_LATIN_RUN_LENGTH: usize = 5;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Script {
    Latin,
    Thai,
    Han,
    Lao,
}

#[derive(Debug, PartialEq)]
pub struct ScriptRun {
    pub script: Script,
    /// Includes the digits, spaces and punctuation that follow its letters.
    pub text: String,
}

impl ScriptRun {
    fn is_embedded_word(&self) -> bool {
        self.script == Script::Latin
            && self.text.matches(char::is_alphabetic).count() < MIN_LATIN_RUN_LENGTH
    }
}

/// Returns no run for a text without letters.
pub fn split_script_runs(text: &str) -> Vec<ScriptRun> {
    let Some(mut script) = text.chars().find_map(get_script) else {
        return Vec::new();
    };
    let chunks = text.chars().chunk_by(|&character| {
        script = get_script(character).unwrap_or(script);
        script
    });
    let runs = chunks.into_iter().map(|(script, characters)| ScriptRun {
        script,
        text: characters.collect(),
    });
    runs.coalesce(|left, right| {
        let script = if left.is_embedded_word() {
            right.script
        } else {
            left.script
        };
        if right.script == script || right.is_embedded_word() {
            Ok(ScriptRun {
                script,
                text: left.text + &right.text,
            })
        } else {
            Err((left, right))
        }
    })
    .collect()
}

/// Returns the script that says the most. A Han character says about as much as three letters.
pub fn find_main_script(text: &str) -> Option<Script> {
    let calculate_weight = |script: Script| {
        let letter_count = text
            .matches(|character| get_script(character) == Some(script))
            .count();
        if script == Script::Han {
            3 * letter_count
        } else {
            letter_count
        }
    };
    [Script::Latin, Script::Thai, Script::Han, Script::Lao]
        .into_iter()
        .max_by_key(|&script| calculate_weight(script))
        .filter(|&script| calculate_weight(script) > 0)
}

fn get_script(character: char) -> Option<Script> {
    match character {
        _ if is_lao(character) => Some(Script::Lao),
        _ if is_han(character) => Some(Script::Han),
        _ if is_thai(character) => Some(Script::Thai),
        _ => character.is_alphabetic().then_some(Script::Latin),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn split_texts(text: &str) -> Vec<String> {
        split_script_runs(text)
            .into_iter()
            .map(|run| run.text)
            .collect()
    }

    #[test]
    fn splits_a_trilingual_line() {
        assert_eq!(
            split_texts("1. ທາງເຂົ້າ 入口 Entrance"),
            ["1. ທາງເຂົ້າ ", "入口 ", "Entrance"]
        );
    }

    #[test]
    fn keeps_a_short_latin_word_in_its_sentence() {
        assert_eq!(split_texts("ATM旁有免费WiFi可用"), ["ATM旁有免费WiFi可用"]);
    }

    #[test]
    fn finds_no_script_in_a_number() {
        assert_eq!(
            (split_script_runs("25,000"), find_main_script("25,000")),
            (vec![], None)
        );
    }

    #[test]
    fn weighs_a_chinese_dish_above_its_lao_currency() {
        assert_eq!(find_main_script("烤鸡 25,000 ກີບ"), Some(Script::Han));
    }
}
