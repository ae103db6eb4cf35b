use champa_server::courses::manifest::CourseManifest;
use champa_server::courses::word::TeachingPoint;
use champa_server::phonology::ConsonantClass;

use crate::content_files::{assert_rejected, read_with_file};
use crate::support::courses::{UNIT_PATH, UNIT_TEXT};

fn read_manifest() -> CourseManifest {
    read_with_file(UNIT_PATH, UNIT_TEXT)
        .unwrap()
        .courses
        .remove(0)
}

#[track_caller]
fn assert_edit_rejected(original: &str, replacement: &str, expected_message: &str) {
    assert_rejected(
        UNIT_PATH,
        &UNIT_TEXT.replacen(original, replacement, 1),
        expected_message,
    );
}

#[test]
fn a_unit_saved_on_windows_reads_the_same() {
    let text = format!("\u{feff}{}", UNIT_TEXT.replace('\n', "\r\n"));
    assert_eq!(
        read_with_file(UNIT_PATH, &text).unwrap().courses,
        [read_manifest()]
    );
}

#[test]
fn ids_omit_the_number_of_the_unit_file() {
    let course = read_manifest().course;
    assert_eq!(course.unit_ids, ["travel-market"]);
    assert_eq!(course.level_ids[0], "travel-market-level-1");
}

#[test]
fn a_word_takes_its_english_from_the_lexicon() {
    assert_eq!(read_manifest().words[0].en, "chicken");
}

#[test]
fn an_example_keeps_its_word_boundaries_apart_from_its_text() {
    let word = &read_manifest().words[1];
    assert_eq!(word.example_lao, "ມີປາບໍ່?");
    assert_eq!(word.example_words, ["ມີ", "ປາ", "ບໍ່"]);
}

#[test]
fn the_class_of_a_taught_consonant_is_derived() {
    let expected = TeachingPoint::Consonant {
        symbol: "ກ".into(),
        class: ConsonantClass::Mid,
    };
    assert_eq!(read_manifest().words[0].teaches, Some(expected));
}

#[test]
fn a_word_outside_the_lexicon_is_rejected_with_the_known_senses() {
    assert_edit_rejected(
        "\"鱼\"",
        "\"鱼肉\"",
        "1-market.toml:7: the lexicon has no row 鱼肉 / ປາ; it pairs ປາ with 鱼",
    );
}

#[test]
fn an_example_that_lacks_its_word_is_rejected() {
    assert_edit_rejected(
        "ຊື້ ໄກ່",
        "ຊື້ ປາ",
        "1-market.toml:6: the example `ຊື້ປາ` does not use ໄກ່",
    );
}

#[test]
fn a_tone_that_the_word_lacks_is_rejected() {
    assert_edit_rejected(
        "lowFalling",
        "midLevel",
        "has the tones [LowFalling], not MidLevel",
    );
}

#[test]
fn a_letter_that_the_word_lacks_is_rejected() {
    assert_edit_rejected("\"ກ\"", "\"ຂ\"", "ໄກ່ is not spelled with ຂ");
}

#[test]
fn a_misspelled_field_is_rejected() {
    assert_edit_rejected(
        "teaches.vowel",
        "teach.vowel",
        "1-market.toml:7: unknown field `teach`",
    );
}

#[test]
fn a_unit_too_small_for_its_levels_is_rejected() {
    assert_edit_rejected("  { zh", "# { zh", "the unit has 8 words; the minimum is 9");
}

#[test]
fn a_word_repeated_in_a_course_is_rejected() {
    assert_rejected(
        "courses/travel/2-food.toml",
        UNIT_TEXT,
        "2-food.toml:6: duplicate word 鸡 / ໄກ່",
    );
}
