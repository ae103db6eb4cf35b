use crate::language::Language::{self, Lo, Zh};
use crate::translation::test_support::get_translator;
use crate::translation::{Translation, TranslationMethod};

fn translate(text: &str, target: Language) -> Translation {
    get_translator().translate_english(text, target)
}

#[test]
fn matches_a_phrase_in_any_case() {
    let translation = translate("THANK YOU!", Lo);
    assert_eq!(
        (translation.target.as_str(), translation.method),
        ("ຂອບໃຈ", TranslationMethod::Phrasebook)
    );
}

#[test]
fn finds_the_singular_of_a_plural() {
    assert_eq!(translate("Mangoes", Zh).target, "芒果");
}

#[test]
fn keeps_modifiers_first_in_chinese() {
    assert_eq!(translate("Spicy steamed tofu", Zh).target, "辣蒸豆腐");
}

#[test]
fn puts_modifiers_last_in_lao() {
    assert_eq!(translate("Small iced milk", Lo).target, "ນົມເຢັນນ້ອຍ");
}

#[test]
fn writes_a_price_in_the_style_of_the_target() {
    assert_eq!(translate("Beer 25.000 kip", Zh).target, "啤酒25,000基普");
    assert_eq!(translate("Beer 25,000 kip", Lo).target, "ເບຍ 25.000 ກີບ");
}

#[test]
fn keeps_a_prohibition_negative() {
    assert!(
        translate("Do not feed the monkeys", Zh)
            .target
            .starts_with("请勿")
    );
}

#[test]
fn marks_an_unknown_word() {
    assert_eq!(translate("Zorblax coffee", Zh).unknown_words, ["Zorblax"]);
}

#[test]
fn returns_no_text_when_no_word_is_known() {
    assert_eq!(translate("The Zorblax", Zh).target, "");
}

#[test]
fn keeps_the_letter_a_as_a_label() {
    assert_eq!(translate("Gate A", Zh).target, "登机口A");
}

#[test]
fn omits_the_article_a_in_capitals() {
    assert_eq!(translate("BUY A TICKET", Zh).target, "买票");
}

#[test]
fn reads_no_before_a_number_as_an_abbreviation() {
    assert_eq!(translate("Room No. 5", Zh).target, "房间编号5");
}
