mod properties;

use super::test_support::{get_content, get_translator};
use super::{Translation, TranslationMethod};
use crate::language::Direction::{self, LoZh, ZhLo};

fn translate(direction: Direction, text: &str) -> Translation {
    get_translator().translate(direction, text)
}

fn get_token_pairs(translation: &Translation) -> Vec<(&str, &str)> {
    translation
        .tokens
        .iter()
        .map(|token| (token.source.as_str(), token.target.as_str()))
        .collect()
}

#[test]
fn returns_a_stored_phrase_unchanged() {
    let translation = translate(ZhLo, "多少錢");
    assert_eq!(
        (translation.target.as_str(), translation.method),
        ("ລາຄາເທົ່າໃດ?", TranslationMethod::Phrasebook)
    );
}

#[test]
fn labels_one_word_as_a_dictionary_result() {
    assert_eq!(
        translate(ZhLo, "芒果").method,
        TranslationMethod::Dictionary
    );
}

#[test]
fn matches_phrases_clause_by_clause() {
    let translation = translate(ZhLo, "你好，多少钱？");
    assert_eq!(
        (translation.target.as_str(), translation.method),
        ("ສະບາຍດີ, ລາຄາເທົ່າໃດ?", TranslationMethod::Phrasebook)
    );
}

#[test]
fn labels_a_result_as_assembled_when_one_clause_is() {
    assert_eq!(
        translate(ZhLo, "你好，我哥哥买了七条鱼").method,
        TranslationMethod::Rules
    );
}

#[test]
fn aligns_assembled_words_in_target_order() {
    let translation = translate(ZhLo, "他卖两个芒果");
    assert_eq!(
        get_token_pairs(&translation),
        [
            ("他", "ລາວ"),
            ("卖", "ຂາຍ"),
            ("芒果", "ໝາກມ່ວງ"),
            ("两", "ສອງ"),
            ("个", "ໜ່ວຍ")
        ]
    );
}

#[test]
fn aligns_the_words_of_a_stored_phrase() {
    assert_eq!(
        get_token_pairs(&translate(ZhLo, "多少钱")),
        [("价格", "ລາຄາ"), ("多少", "ເທົ່າໃດ")]
    );
}

#[test]
fn links_a_token_to_the_entry_of_the_chosen_sense() {
    let translation = translate(LoZh, "ລາວຖືກມົດກັດ");
    let entry = get_content()
        .lexicon
        .iter()
        .find(|entry| Some(&entry.id) == translation.tokens[1].entry_id.as_ref());
    assert_eq!(entry.unwrap().zh, "被");
}

#[test]
fn keeps_a_denied_allergy_negative() {
    assert!(
        translate(ZhLo, "我对青霉素不过敏")
            .target
            .starts_with("ຂ້ອຍບໍ່ແພ້")
    );
}

#[test]
fn keeps_a_prohibition_negative() {
    assert_eq!(translate(LoZh, "ຢ່າກິນຢານີ້").target, "别吃这个药");
}

#[test]
fn keeps_both_numbers_of_a_dose() {
    assert_eq!(
        translate(ZhLo, "每天3次，每次0.5片").target,
        "ມື້ລະ 3 ເທື່ອ, ເທື່ອລະເຄິ່ງເມັດ"
    );
}

#[test]
fn reads_a_lao_dot_as_a_thousands_separator() {
    assert!(
        translate(LoZh, "ລາຄາ 25.000 ກີບ")
            .target
            .ends_with("25,000基普")
    );
}

#[test]
fn expands_an_abbreviated_amount() {
    assert_eq!(translate(ZhLo, "三万五").target, "35.000");
}

#[test]
fn spells_out_a_number_that_both_languages_write_alike() {
    assert_eq!(translate(ZhLo, "35000").target, "ສາມສິບຫ້າພັນ");
    assert_eq!(translate(LoZh, "35,000").target, "三万五千");
}

#[test]
fn keeps_numbers_apart_across_a_chinese_comma() {
    assert!(
        translate(ZhLo, "房间101，200元")
            .target
            .contains("101, 200")
    );
}

#[test]
fn keeps_both_steps_of_an_instruction() {
    assert_eq!(
        translate(ZhLo, "先断电，再修机器").target,
        "ຕັດໄຟກ່ອນ, ແລ້ວຈຶ່ງແປງເຄື່ອງຈັກ"
    );
}

#[test]
fn passes_emoji_latin_names_and_line_breaks_through() {
    assert_eq!(
        translate(ZhLo, "谢谢👨‍👩‍👧\nAnna Lee来了").target,
        "ຂອບໃຈ👨‍👩‍👧\nAnna Lee ມາແລ້ວ"
    );
}

#[test]
fn returns_no_text_when_nothing_is_translated() {
    for text in ["魑魅魍魉", "hello", "😀", "สวัสดี", "？", "ສະບາຍດີ"]
    {
        assert_eq!(translate(ZhLo, text).target, "", "{text}");
    }
}

#[test]
fn every_headword_with_several_rows_has_a_preferred_one() {
    for direction in [ZhLo, LoZh] {
        for headword in get_translator()
            .get_vocabulary(direction.source())
            .headwords()
        {
            assert!(
                headword.senses.len() == 1 || headword.senses[0].entry.is_preferred(direction),
                "{}",
                headword.text
            );
        }
    }
}
