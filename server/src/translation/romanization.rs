//! Romanises a segmented text word by word.

use super::segmentation::{Word, WordKind};
use crate::language::Language;
use crate::phonology::{convert_words_to_pinyin, romanize_lao_word};
use crate::text::script::is_lao;

pub fn romanize_words(words: &[Word], language: Language) -> String {
    let readings = match language {
        Language::Zh => {
            convert_words_to_pinyin(&words.iter().map(convert_punctuation).collect::<Vec<_>>())
        }
        Language::Lo => words.iter().map(read_lao_word).collect(),
    };
    let mut output = String::new();
    for (index, (word, reading)) in words.iter().zip(readings).enumerate() {
        if index > 0 && needs_space(&words[index - 1], word) {
            output.push(' ');
        }
        output += &reading;
    }
    output
}

fn convert_punctuation<'a>(word: &Word<'a>) -> &'a str {
    match word.text {
        "。" => ".",
        "、" => ",",
        text => text,
    }
}

fn read_lao_word(word: &Word) -> String {
    match word.kind {
        WordKind::Known(headword) if headword.text == word.text => headword
            .reading
            .get_or_init(|| romanize_lao_word(word.text))
            .clone(),
        _ if word.text.contains(is_lao) => romanize_lao_word(word.text),
        _ => word.text.to_owned(),
    }
}

fn needs_space(left: &Word, right: &Word) -> bool {
    let is_joining_symbol = matches!(left.kind, WordKind::Symbol) && left.text != "、";
    let is_attached =
        is_joining_symbol || matches!(right.kind, WordKind::Separator | WordKind::Symbol);
    right.follows_space || !(is_attached || left.text.ends_with(['\n', '(']))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::translation::test_support::get_translator;

    #[test]
    fn separates_pinyin_by_word() {
        assert_eq!(
            get_translator().romanize_text(Language::Zh, "银行很远，我买3个。"),
            "yínháng hěn yuǎn, wǒ mǎi 3 gè."
        );
    }

    #[test]
    fn romanizes_a_final_nyo_as_a_glide() {
        let romanization = get_translator().romanize_text(Language::Lo, "ຂ້ອຍໄປ");
        assert!(
            romanization
                .split(' ')
                .next()
                .unwrap()
                .ends_with(['i', 'y']),
            "{romanization}"
        );
        assert!(!romanization.contains("ny"), "{romanization}");
    }
}
