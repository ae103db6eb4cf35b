use std::fs;
use std::path::Path;

use champa_server::content::{Content, read_content};
use itertools::Itertools;

use crate::support::TestApp;

const LEXICON_PATH: &str = "lexicon/words.tsv";
const LEXICON_TEXT: &str = include_str!("../fixtures/content/lexicon/words.tsv");

pub fn read_with_file(relative_path: &str, text: &str) -> anyhow::Result<Content> {
    let environment = TestApp::builder()
        .with_course()
        .with_content_file(relative_path, text);
    read_content(&environment.config.content_directory)
}

#[track_caller]
pub fn assert_rejected(relative_path: &str, text: &str, expected_message: &str) {
    let message = format!("{:#}", read_with_file(relative_path, text).unwrap_err());
    assert!(message.contains(expected_message), "{message}");
}

#[track_caller]
fn assert_same_lexicon(text: &str) {
    assert_ne!(text, LEXICON_TEXT);
    assert_eq!(
        read_with_file(LEXICON_PATH, text).unwrap(),
        read_with_file(LEXICON_PATH, LEXICON_TEXT).unwrap()
    );
}

/// `rows` start at line 2 of a file that is read after the fixture's.
#[track_caller]
fn assert_lexicon_rows_rejected(rows: &str, expected_message: &str) {
    let header = LEXICON_TEXT.lines().next().unwrap();
    assert_rejected(
        "lexicon/z.tsv",
        &format!("{header}\n{rows}\n"),
        expected_message,
    );
}

#[test]
fn the_committed_content_is_valid() {
    let content = read_content(Path::new("content")).unwrap();
    assert!(content.language.lexicon.len() >= 10_000);
}

#[test]
fn a_byte_order_mark_changes_nothing() {
    assert_same_lexicon(&format!("\u{feff}{LEXICON_TEXT}"));
}

#[test]
fn windows_line_endings_change_nothing() {
    assert_same_lexicon(&LEXICON_TEXT.replace('\n', "\r\n"));
}

#[test]
fn empty_rows_and_columns_change_nothing() {
    assert_same_lexicon(&format!(
        "\n{}",
        LEXICON_TEXT.replace('\n', "\t\t\t\t\n\n\t\t\n")
    ));
}

#[test]
fn a_column_of_remarks_changes_nothing() {
    assert_same_lexicon(
        &LEXICON_TEXT
            .lines()
            .map(|line| format!("remark\t{line}"))
            .join("\n"),
    );
}

#[test]
fn pasted_invisible_characters_change_nothing() {
    assert_same_lexicon(
        &LEXICON_TEXT
            .replace(' ', "\u{a0}")
            .replace('芒', "芒\u{200b}"),
    );
}

#[test]
fn a_misspelled_optional_column_is_rejected() {
    assert_rejected(
        LEXICON_PATH,
        &LEXICON_TEXT.replace("preferred", "prefered"),
        "words.tsv:1: column `prefered` should be `preferred`",
    );
}

#[test]
fn header_case_changes_nothing() {
    assert_same_lexicon(&LEXICON_TEXT.replacen("zh\tlao", "ZH\tLao", 1));
}

#[test]
fn quoted_fields_change_nothing() {
    let quote_fields = |line: &str| format!("\"{}\"", line.replace('\t', "\"\t\""));
    assert_same_lexicon(&LEXICON_TEXT.lines().map(quote_fields).join("\n"));
}

#[test]
fn spaces_around_fields_change_nothing() {
    assert_same_lexicon(&LEXICON_TEXT.replace('\t', "\u{a0}\t "));
}

#[test]
fn lao_typing_variants_change_nothing() {
    assert_same_lexicon(
        &LEXICON_TEXT
            .replace('ໝ', "ຫມ")
            .replace('ໜ', "ຫນ")
            .replace('ຳ', "\u{0ecd}າ\u{200b}"),
    );
}

#[test]
fn traditional_characters_in_a_headword_change_nothing() {
    assert_same_lexicon(&LEXICON_TEXT.replace('谢', "謝"));
}

#[test]
fn a_classifier_with_swapped_languages_is_rejected() {
    assert_lexicon_rows_rejected(
        "茶\tຊາ\ttea\tn\tdrink\t杯/ຈອກ",
        "z.tsv:2: `杯` holds no Lao letter",
    );
}

#[test]
fn an_id_is_a_fixed_function_of_the_headwords() {
    let content = read_with_file(LEXICON_PATH, LEXICON_TEXT).unwrap();
    // Learners' progress and favourites are stored under these IDs.
    assert_eq!(content.language.lexicon[0].id, "w526897a1a9d5");
}

#[test]
fn an_error_counts_empty_lines_in_its_line_number() {
    assert_lexicon_rows_rejected("\r\n\n茶\tຊາ\ttea\tnoun", "z.tsv:4: `pos` is `noun`");
}

#[test]
fn a_thai_character_is_rejected() {
    assert_lexicon_rows_rejected(
        "茶\tຊา\ttea\tv",
        "z.tsv:2: `ຊา` holds the Thai character U+0E32",
    );
}

#[test]
fn a_duplicate_entry_is_rejected() {
    assert_lexicon_rows_rejected(
        "买\tຊື້\tpurchase\tv",
        "z.tsv:2: duplicate entry 买 / ຊື້; the first is at",
    );
}

#[test]
fn a_second_preferred_row_for_a_headword_is_rejected() {
    assert_lexicon_rows_rejected(
        "用餐\tກິນ\tdine\tv\t\t\tlo-zh",
        "duplicate preferred lo-zh row for ກິນ",
    );
}

#[test]
fn a_noun_without_a_class_is_rejected() {
    assert_lexicon_rows_rejected("茶\tຊາ\ttea\tn", "z.tsv:2: column `class` is empty");
}

#[test]
fn an_unclosed_quotation_mark_is_rejected() {
    assert_lexicon_rows_rejected(
        "跑\tແລ່ນ\t\"run\tv\n走\tຍ່າງ\twalk\tv",
        "unclosed quotation mark",
    );
}

#[test]
fn text_that_a_legacy_encoding_replaced_is_rejected() {
    assert_lexicon_rows_rejected("跑\t????\trun\tv", "z.tsv:2: `????` holds no Lao letter");
}

#[test]
fn the_error_for_a_comma_separated_file_names_tabs() {
    assert_rejected(
        LEXICON_PATH,
        &LEXICON_TEXT.replace('\t', ","),
        "separated by tabs",
    );
}

#[test]
fn a_file_with_another_extension_is_not_skipped() {
    assert_rejected(
        "lexicon/more.txt",
        LEXICON_TEXT,
        "more.txt: expected only .tsv files",
    );
}

#[test]
fn the_error_for_a_utf16_file_names_utf8() {
    let environment = TestApp::builder();
    let directory = &environment.config.content_directory;
    let bytes = "\u{feff}zh"
        .encode_utf16()
        .flat_map(u16::to_le_bytes)
        .collect_vec();
    fs::write(directory.join(LEXICON_PATH), bytes).unwrap();

    let message = read_content(directory).unwrap_err().to_string();

    assert!(
        message.contains("words.tsv:1: the encoding is not UTF-8"),
        "{message}"
    );
}

#[test]
fn an_unknown_topic_is_rejected() {
    assert_rejected(
        "phrases/sports.tsv",
        "zh\tlao\ten\n",
        "unknown topic `sports`",
    );
}

#[test]
fn an_unknown_template_slot_is_rejected() {
    assert_rejected(
        "templates/z.tsv",
        "zh\tlao\n去{city}\tໄປ{city}\n",
        "z.tsv:2: unknown slot `{city}`",
    );
}

#[test]
fn a_template_whose_sides_have_different_slots_is_rejected() {
    assert_rejected(
        "templates/z.tsv",
        "zh\tlao\n去{place}\tໄປ{town}\n",
        "have different slots",
    );
}
