use crate::language::Language::{self, Lo, Zh};
use crate::translation::test_support::get_translator;

#[track_caller]
fn assert_lemmas(language: Language, text: &str, expected: &[&str]) {
    let words = get_translator().get_source(language).split_words(text);
    assert_eq!(
        words.iter().map(|word| word.lemma()).collect::<Vec<_>>(),
        expected
    );
}

#[test]
fn prefers_frequent_words_to_the_longest_match() {
    assert_lemmas(Lo, "ບໍ່ຕ້ອງການ", &["ບໍ່", "ຕ້ອງການ"]);
}

#[test]
fn reads_a_classifier_after_a_number() {
    assert_lemmas(
        Zh,
        "三个人等十分钟",
        &["三", "个", "人", "等", "十", "分钟"],
    );
}

#[test]
fn ends_a_number_before_a_word_that_starts_like_a_digit() {
    assert_lemmas(Lo, "ສິບສາມາດ", &["ສິບ", "ສາມາດ"]);
}

#[test]
fn accepts_missing_tone_marks() {
    assert_lemmas(Lo, "ຂອຍບໍເຂົາໃຈ", &["ຂ້ອຍ", "ບໍ່", "ເຂົ້າໃຈ"]);
}

#[test]
fn never_corrects_a_word_to_a_number() {
    assert_lemmas(Lo, "2 ຫາ 3 ເມັດ", &["2", "ຫາ", "3", "ເມັດ"]);
}

#[test]
fn rejects_an_added_tone_mark() {
    assert_lemmas(Lo, "ຂ້າໝູ", &["ຂ້າ", "ໝູ"]);
}

#[test]
fn accepts_ro_for_lo() {
    assert_lemmas(Lo, "ຣົດໄຟ", &["ລົດໄຟ"]);
}

#[test]
fn prefers_correct_spellings_to_a_variant() {
    assert_lemmas(Lo, "ໄປຊື້ປາ", &["ໄປ", "ຊື້", "ປາ"]);
}

#[test]
fn keeps_an_unknown_chinese_name_whole() {
    assert_lemmas(Zh, "马克思来了", &["马克思", "来", "了"]);
}

#[test]
fn extends_an_unknown_name_over_syllables_that_are_words() {
    assert_lemmas(Zh, "我见过米洛拉", &["我", "见", "过", "米洛拉"]);
}

#[test]
fn keeps_an_address_whole() {
    assert_lemmas(
        Zh,
        "发到li.na@example.com",
        &["发", "到", "li.na@example.com"],
    );
}

#[test]
fn splits_a_listed_compound_only_inside_a_sentence() {
    assert_lemmas(Lo, "ບໍ່ແຊບ", &["ບໍ່ແຊບ"]);
    assert_lemmas(Lo, "ປາບໍ່ແຊບ", &["ປາ", "ບໍ່", "ແຊບ"]);
}
