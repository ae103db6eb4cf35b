//! Each property rules out one kind of fault, on random sequences of words.

use proptest::prelude::*;
use proptest::sample::select;

use super::translate;
use crate::language::Direction::{self, LoZh, ZhLo};
use crate::language::Language;
use crate::test_support::create_property_config;
use crate::translation::test_support::get_translator;

/// Words of every category, with many that trigger rules. None is a negator or a number.
const CHINESE_WORDS: &str = "我 你 他 医生 想 要 会 能 可以 是 有 吃 买 去 修 喜欢 给 在 把 被 比 跟 对 的 了 过 着 得 \
    很 太 也 都 还 就 先 请 这 这个 本 药 芒果 机器 医院 里 明天 贵 辣 过敏 和 什么 一起 以后";
const LAO_WORDS: &str = "ຂ້ອຍ ເຈົ້າ ລາວ ທ່ານໝໍ ຢາກ ຊິ ຕ້ອງ ໄດ້ ເປັນ ແມ່ນ ມີ ກິນ ຊື້ ໄປ ມັກ ເອົາ ໃຫ້ ຂໍ ຢູ່ ກັບ ຖືກ ກວ່າ \
    ຂອງ ທີ່ ແລ້ວ ແດ່ ເຄີຍ ຍັງ ກໍ ຫຼາຍ ນີ້ ໜ່ວຍ ຢາ ນ້ຳ ໝາກມ່ວງ ໂຮງໝໍ ໃນ ມື້ອື່ນ ແພງ ເຜັດ ແລະ ກ່ອນ";
const UNKNOWN_CHINESE_WORD: &str = "魑魅";
const UNKNOWN_LAO_WORD: &str = "ຟຣຶ໋ງ";

fn generate_words(words: &'static str) -> impl Strategy<Value = String> {
    let words: Vec<_> = words.split_whitespace().collect();
    prop::collection::vec(select(words), 1..5).prop_map(|words| words.concat())
}

/// Generates text that has one of `cores` between random words.
fn generate_text(
    words: &'static str,
    cores: &'static [&'static str],
) -> impl Strategy<Value = String> {
    (generate_words(words), select(cores), generate_words(words))
        .prop_map(|(before, core, after)| before + core + &after)
}

fn check_output_contains(
    direction: Direction,
    text: &str,
    alternatives: &[&str],
) -> Result<(), TestCaseError> {
    let target = translate(direction, text).target;
    prop_assert!(
        alternatives
            .iter()
            .any(|expected| target.contains(expected)),
        "{text} became {target}"
    );
    Ok(())
}

fn check_unknown_word_is_marked(
    direction: Direction,
    text: &str,
    word: &str,
) -> Result<(), TestCaseError> {
    let translation = translate(direction, text);
    prop_assert!(
        translation
            .unknown_words
            .iter()
            .any(|unknown| unknown.contains(word))
    );
    prop_assert!(
        translation.target.is_empty()
            || translation
                .unknown_words
                .iter()
                .all(|unknown| translation.target.contains(unknown))
    );
    Ok(())
}

fn replace_all(text: &str, replacements: &[(&str, &str)]) -> String {
    replacements
        .iter()
        .fold(text.to_owned(), |text, (from, to)| text.replace(from, to))
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 1_000, ..create_property_config() })]

    #[test]
    fn keeps_a_chinese_negation(text in generate_text(CHINESE_WORDS, &["不喝", "没喝", "没有水", "别喝", "不要喝", "还没喝", "不能喝", "不甜"])) {
        check_output_contains(ZhLo, &text, &["ບໍ່", "ຢ່າ", "ຫ້າມ"])?;
    }

    #[test]
    fn keeps_a_lao_negation(text in generate_text(LAO_WORDS, &["ບໍ່ດື່ມ", "ບໍດື່ມ", "ບໍ່ໄດ້ດື່ມ", "ບໍ່ມີປາ", "ຢ່າດື່ມ", "ຫ້າມດື່ມ", "ຍັງບໍ່ທັນດື່ມ", "ບໍ່ຫວານ"])) {
        check_output_contains(LoZh, &text, &["不", "没", "别", "禁止", "勿"])?;
    }

    #[test]
    fn keeps_the_value_of_a_chinese_amount(text in generate_text(CHINESE_WORDS, &["#", "#基普", "#公斤"]), thousands in 1..1_000, units in 0..1_000) {
        let text = text.replace('#', &format!("{thousands},{units:03}"));
        check_output_contains(ZhLo, &text, &[&format!("{thousands}.{units:03}")])?;
    }

    #[test]
    fn keeps_the_value_of_a_lao_amount(text in generate_text(LAO_WORDS, &[" # ", " # ກີບ", "#ກິໂລ"]), thousands in 1..1_000, units in 0..1_000) {
        let text = text.replace('#', &format!("{thousands}.{units:03}"));
        check_output_contains(LoZh, &text, &[&format!("{thousands},{units:03}")])?;
    }

    #[test]
    fn keeps_every_chinese_clause(first in generate_text(CHINESE_WORDS, &["大象"]), second in generate_text(CHINESE_WORDS, &["猴子"]), separator in "[，。；？ ]") {
        let target = translate(ZhLo, &format!("{first}{separator}{second}")).target;
        prop_assert!(target.contains("ຊ້າງ") && target.contains("ລີງ"), "{target}");
    }

    #[test]
    fn keeps_every_lao_clause(first in generate_text(LAO_WORDS, &["ແມວ"]), second in generate_text(LAO_WORDS, &["ລີງ"]), separator in "[,.;? ]") {
        let target = translate(LoZh, &format!("{first}{separator}{second}")).target;
        prop_assert!(target.contains('猫') && target.contains('猴'), "{target}");
    }

    #[test]
    fn marks_and_keeps_an_unknown_chinese_word(text in generate_text(CHINESE_WORDS, &[UNKNOWN_CHINESE_WORD])) {
        check_unknown_word_is_marked(ZhLo, &text, UNKNOWN_CHINESE_WORD)?;
    }

    #[test]
    fn marks_and_keeps_an_unknown_lao_word(text in generate_text(LAO_WORDS, &[UNKNOWN_LAO_WORD])) {
        check_unknown_word_is_marked(LoZh, &text, UNKNOWN_LAO_WORD)?;
    }

    #[test]
    fn reports_no_unknown_word_for_lexicon_words_in_any_order(text in generate_text(CHINESE_WORDS, &["5", "四十", "几"])) {
        prop_assert_eq!(translate(ZhLo, &text).unknown_words, Vec::<String>::new());
    }

    #[test]
    fn ignores_how_chinese_is_typed(text in generate_text(CHINESE_WORDS, &["25个", "?"])) {
        let variants = [("医", "醫"), ("这", "這"), ("个", "個"), ("买", "買\u{200B}"), ("药", "藥"), ("25", "２５"), ("?", "？")];
        prop_assert_eq!(translate(ZhLo, &replace_all(&text, &variants)), translate(ZhLo, &text));
    }

    #[test]
    fn ignores_how_lao_is_typed(text in generate_text(LAO_WORDS, &[" 25 ໜ່ວຍ", "ນ້ຳ"])) {
        let variants = [("ແ", "ເເ"), ("ໜ", "ຫນ"), ("ໝ", "ຫມ"), ("ຫຼ", "ຫລ"), ("\u{0EC9}ຳ", "\u{0ECD}\u{0EC9}າ"), ("25", "໒໕"), ("ກ", "\u{200B}ກ")];
        prop_assert_eq!(translate(LoZh, &replace_all(&text, &variants)), translate(LoZh, &text));
    }

    #[test]
    fn segments_any_text_without_losing_a_character(text in "([\u{0E80}-\u{0EDF}]{1,6}|[一-丿万十点人]{1,3}|[0-9.,: ]{1,4}|\\PC){0,12}") {
        for language in [Language::Zh, Language::Lo] {
            let words = get_translator().get_source(language).split_words(&text);
            let joined: String = words.iter().map(|word| word.text).collect();
            prop_assert_eq!(joined.replace(' ', ""), text.replace(' ', ""));
        }
    }

    #[test]
    fn lists_the_tokens_of_any_text_in_target_order(words in generate_words(LAO_WORDS), noise in "\\PC{0,12}") {
        let translation = translate(LoZh, &format!("{noise}{words}{noise}"));
        let remainder = translation.tokens.iter().try_fold(translation.target.as_str(), |rest, token| Some(rest.split_once(&token.target)?.1));
        prop_assert!(remainder.is_some(), "{translation:?}");
    }
}
