use proptest::prelude::*;

use super::create_utterance;
use crate::audio::utterance::Segment;
use crate::language::Language::{self, Lo, Zh};
use crate::test_support::create_property_config;

#[track_caller]
fn assert_same_speech(language: Language, text: &str, expected: &str) {
    assert_eq!(
        create_utterance(language, text),
        create_utterance(language, expected)
    );
}

#[test]
fn a_lao_price_is_read_as_words_without_pauses() {
    assert_same_speech(Lo, "ລາຄາ 25.000 ກີບ", "ລາຄາຊາວຫ້າພັນກີບ");
}

#[test]
fn a_chinese_price_is_read_as_words() {
    assert_same_speech(Zh, "35,000基普", "三万五千基普");
}

#[test]
fn a_currency_sign_is_read_after_its_amount() {
    assert_same_speech(Zh, "￥3.5 $8", "三点五元八美元");
    assert_same_speech(Lo, "₭ 25.000, 500₭", "ຊາວຫ້າພັນກີບ,ຫ້າຮ້ອຍກີບ");
}

#[test]
fn a_unit_symbol_after_an_amount_is_read_as_a_word() {
    assert_same_speech(Zh, "2kg，38℃", "两公斤,三十八度");
    assert_same_speech(Lo, "5 mg", "ຫ້າມິນລີກຣາມ");
}

#[test]
fn the_units_on_medicine_packaging_are_read_as_words() {
    assert_same_speech(Zh, "50µg，500MG", "五十微克,五百毫克");
}

#[test]
fn a_temperature_below_zero_keeps_its_sign() {
    assert_same_speech(Zh, "-18°C", "零下十八度");
}

#[test]
fn the_hyphen_between_two_temperatures_is_not_a_sign() {
    assert_same_speech(Zh, "3°C-8°C", "三度-八度");
}

#[test]
fn a_word_that_starts_like_a_unit_symbol_is_kept() {
    assert_same_speech(Lo, "5 mango", "ຫ້າ mango");
}

#[test]
fn typing_variants_sound_like_clean_text() {
    assert_same_speech(Lo, "\u{200B}ເເມ່ນ ໕", "ແມ່ນຫ້າ");
    assert_same_speech(Zh, "銀行，謝謝！", "银行,谢谢");
}

#[test]
fn a_detached_repetition_mark_repeats_its_word() {
    assert_same_speech(Lo, "ຊ້າ ໆ", "ຊ້າໆ");
}

#[test]
fn adjacent_punctuation_gives_one_pause() {
    assert_same_speech(Lo, "... ມາ , !!\n\nໄປ?", "ມາ.ໄປ");
}

#[test]
fn latin_letters_lose_their_diacritics() {
    assert_same_speech(Lo, "Café", "Cafe");
}

#[test]
fn each_script_is_read_in_its_own_language() {
    let segments = create_utterance(Lo, "ຫາ王明WiFi").segments;
    assert!(matches!(
        segments[..],
        [Segment::Lao(_), Segment::Mandarin(_), Segment::LatinWord(_)]
    ));
}

#[test]
fn emoji_and_punctuation_alone_are_empty() {
    assert!(create_utterance(Zh, "🙂 ?!").is_empty());
}

#[test]
fn espeak_commands_are_reduced_to_their_letters() {
    assert_same_speech(Lo, "[[hello]] \u{1}S <break>", "hello S break");
}

proptest! {
    #![proptest_config(create_property_config())]

    #[test]
    fn only_ascii_letters_of_the_text_are_kept(text in "([ -~\u{1}]{0,6}\\PC?){0,8}") {
        for segment in create_utterance(Lo, &text).segments {
            if let Segment::LatinWord(word) = segment {
                prop_assert!(word.bytes().all(|byte| byte.is_ascii_alphabetic()));
            }
        }
    }
}
