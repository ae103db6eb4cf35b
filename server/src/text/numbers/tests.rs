use proptest::prelude::*;

use super::*;
use crate::language::Language::{Lo, Zh};
use crate::test_support::create_property_config;

fn parse_longest(text: &str, language: Language) -> Numeral {
    *parse_numerals(text, language).last().expect(text)
}

#[track_caller]
fn assert_values(language: Language, cases: &[(&str, u64)]) {
    for &(text, expected) in cases {
        assert_eq!(
            parse_longest(text, language).value,
            Number::from_integer(expected),
            "{text}"
        );
    }
}

fn convert_to_lao(text: &str) -> String {
    format_numeral(parse_longest(text, Zh), Lo)
}

fn convert_to_chinese(text: &str) -> String {
    format_numeral(parse_longest(text, Lo), Zh)
}

#[test]
fn reads_an_omitted_last_multiplier() {
    assert_values(Zh, &[("三万五", 35_000), ("两百五", 250), ("3万5", 35_000)]);
    assert_values(Lo, &[("ສອງແສນຫ້າ", 250_000), ("ລ້ານສອງ", 1_200_000)]);
}

#[test]
fn reads_units_after_a_zero() {
    assert_values(Zh, &[("三万零五", 30_005), ("一百零一", 101)]);
}

#[test]
fn reads_digits_with_a_multiplier() {
    assert_values(Zh, &[("3.5万", 35_000), ("12亿", 1_200_000_000)]);
    assert_values(Lo, &[("25 ພັນ", 25_000), ("1,5 ລ້ານ", 1_500_000)]);
}

#[test]
fn reads_a_decimal_in_words_with_a_multiplier() {
    assert_values(Zh, &[("三点五万", 35_000), ("一点五亿", 150_000_000)]);
    assert_values(Lo, &[("ໜຶ່ງຈຸດຫ້າລ້ານ", 1_500_000)]);
}

#[test]
fn reads_half_of_a_lao_million() {
    assert_values(Lo, &[("ລ້ານເຄິ່ງ", 1_500_000), ("2 ລ້ານເຄິ່ງ", 2_500_000)]);
}

#[test]
fn excludes_the_half_kilogram_that_follows_a_price() {
    assert_values(Lo, &[("ຫ້າສິບພັນເຄິ່ງກິໂລ", 50_000)]);
}

#[test]
fn separates_listed_numbers_in_full_width_digits() {
    assert_eq!(separate_listed_numbers("１０１，２００"), "１０１, ２００");
}

#[test]
fn keeps_every_chinese_comma_of_a_round_amount() {
    assert_eq!(separate_listed_numbers("12，500，000元"), "12,500,000元");
}

#[test]
fn reads_a_lao_one_after_its_multiplier() {
    assert_values(Lo, &[("ແສນໜຶ່ງ", 100_000)]);
}

#[test]
fn excludes_the_quantity_that_follows_a_price() {
    assert_values(Zh, &[("五万一公斤", 50_000), ("五万一基普", 51_000)]);
    assert_values(Lo, &[("50 ພັນ 2 ອັນ", 50_000)]);
}

#[test]
fn reads_both_thousands_separators_in_lao() {
    assert_values(
        Lo,
        &[
            ("25.000", 25_000),
            ("25,000", 25_000),
            ("1.500.000", 1_500_000),
        ],
    );
}

#[test]
fn reads_a_separator_after_a_leading_zero_as_decimal() {
    assert_eq!(convert_to_chinese("0,125"), "0.125");
}

#[test]
fn swaps_the_separators() {
    assert_eq!(convert_to_lao("1,234.5"), "1.234,5");
    assert_eq!(convert_to_chinese("1.234,5"), "1,234.5");
}

#[test]
fn spells_three_decimals_in_lao() {
    assert_eq!(convert_to_lao("1.250"), "ໜຶ່ງຈຸດສອງຫ້າສູນ");
}

#[test]
fn regroups_large_multipliers() {
    assert_eq!(convert_to_lao("300万"), "3 ລ້ານ");
    assert_eq!(convert_to_lao("二十亿"), "2 ຕື້");
    assert_eq!(convert_to_chinese("ຫ້າແສນ"), "50万");
}

#[test]
fn keeps_the_leading_zero_of_a_digit_sequence() {
    assert_eq!(convert_to_lao("零二零"), "020");
}

#[test]
fn reads_dian_as_a_decimal_point_only_before_a_unit() {
    assert_eq!(convert_to_lao("三十八点五度"), "38,5");
    assert_values(Zh, &[("三点五十分", 3)]);
}

#[test]
fn rejects_a_date_with_dots() {
    assert_eq!(parse_numerals("12.05.2024", Lo), []);
}

proptest! {
    #![proptest_config(create_property_config())]

    #[test]
    fn reads_back_every_spelled_integer(digits in 0..100_000_u64, exponent in 0..8_u32, units in 0..30_u64) {
        let value = Number::from_integer(digits * 10_u64.pow(exponent) + units);
        for language in [Zh, Lo] {
            prop_assert_eq!(parse_longest(&spell_number(value, language), language).value, value);
        }
    }

    #[test]
    fn reads_back_every_formatted_decimal(mantissa in 0..10_000_000_000_u64, scale in 0..5_u32) {
        let value = Number { mantissa, scale };
        for language in [Zh, Lo] {
            prop_assert_eq!(parse_longest(&format_number(value, Notation::Separated, language), language).value, value);
        }
    }

    #[test]
    fn ends_every_numeral_on_a_character_boundary(text in "([0-9.,: 零一两九十百万亿点]|ສິບ|ຊາວ|ຕື້|ເອັດ|ເກົ້າ){0,40}") {
        for numeral in [Zh, Lo].into_iter().flat_map(|language| parse_numerals(&text, language)) {
            prop_assert!(text.is_char_boundary(numeral.byte_count));
        }
    }

    #[test]
    fn leaves_no_digit_in_spoken_text(text in "[0-9.,:%+ 年个-]{0,40}") {
        prop_assert!(!spell_out_numbers(&text, Zh).contains(|character: char| character.is_ascii_digit()));
    }
}
