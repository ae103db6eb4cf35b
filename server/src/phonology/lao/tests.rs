use proptest::prelude::*;

use super::*;
use crate::test_support::create_property_config;

fn split_syllables(text: &str) -> Vec<String> {
    parse_lao_syllables(text)
        .into_iter()
        .map(|syllable| syllable.text)
        .collect()
}

#[track_caller]
fn assert_tone(words: &[&str], expected: LaoTone) {
    for word in words {
        assert_eq!(parse_lao_syllables(word)[0].tone, expected, "{word}");
    }
}

#[track_caller]
fn assert_romanizations(cases: &[(&str, &str)]) {
    for (word, expected) in cases {
        assert_eq!(romanize_lao_word(word), *expected, "{word}");
    }
}

#[test]
fn unmarked_live_syllables_of_high_and_mid_class_are_low_rising() {
    assert_tone(&["ຂາ", "ດີ", "ໝາ", "ຫຼາຍ", "ຫວານ", "ໄປ"], LaoTone::LowRising);
}

#[test]
fn low_class_live_and_other_short_checked_syllables_are_high_rising() {
    assert_tone(&["ມາ", "ຄຳ", "ສິບ", "ຈະ"], LaoTone::HighRising);
}

#[test]
fn mai_ek_and_low_class_short_checked_syllables_are_mid_level() {
    assert_tone(&["ບໍ່", "ໄຂ່", "ແມ່ນ", "ລົດ", "ແລະ"], LaoTone::MidLevel);
}

#[test]
fn mai_tho_below_high_class_and_low_class_long_checked_syllables_are_high_falling() {
    assert_tone(&["ນ້ຳ", "ເຈົ້າ", "ລູກ"], LaoTone::HighFalling);
}

#[test]
fn high_class_mai_tho_and_other_long_checked_syllables_are_low_falling() {
    assert_tone(&["ເຂົ້າ", "ໝາກ", "ແປດ"], LaoTone::LowFalling);
}

#[test]
fn tones_serialize_in_camel_case() {
    assert_eq!(serde_json::json!(LaoTone::LowRising), "lowRising");
}

#[test]
fn romanization_marks_tone_and_vowel_length() {
    assert_romanizations(&[
        ("ລາຄາ", "láa-kháa"),
        ("ເທົ່າໃດ", "thao-dǎi"),
        ("ໝາກໄມ້", "màak-mâi"),
        ("ນອນ", "náwn"),
        ("ເກາະ", "káwh"),
    ]);
}

#[test]
fn final_nyo_is_a_glide() {
    assert_romanizations(&[
        ("ຂ້ອຍ", "khàwi"),
        ("ສະບາຍດີ", "sá-bǎai-dǐi"),
        ("ເຄີຍ", "khóei"),
    ]);
}

#[test]
fn diphthongs_are_read_across_their_letters() {
    assert_romanizations(&[
        ("ເມຍ", "mía"),
        ("ຮຽນ", "hían"),
        ("ເມືອງ", "méuang"),
        ("ສວນ", "sǔan"),
        ("ຫົວ", "hǔa"),
    ]);
}

#[test]
fn wo_between_onset_and_vowel_is_a_glide() {
    assert_romanizations(&[("ຄວາຍ", "khuáai"), ("ແຂວງ", "khuǎeng"), ("ແກ້ວ", "kâeo")]);
}

#[test]
fn a_consonant_between_vowels_joins_the_correct_syllable() {
    assert_eq!(split_syllables("ພາກວິຊາ"), ["ພາກ", "ວິ", "ຊາ"]);
    assert_eq!(split_syllables("ໂທລະສັບ"), ["ໂທ", "ລະ", "ສັບ"]);
    assert_eq!(split_syllables("ເສລີ"), ["ເສ", "ລີ"]);
    assert_eq!(split_syllables("ຮູ້ສຶກວ່າ"), ["ຮູ້", "ສຶກ", "ວ່າ"]);
    assert_eq!(split_syllables("ດີກວ່າ"), ["ດີ", "ກວ່າ"]);
    assert_eq!(split_syllables("ຫາກວ່າ"), ["ຫາກ", "ວ່າ"]);
    assert_eq!(split_syllables("ປະຊາກອນ"), ["ປະ", "ຊາ", "ກອນ"]);
}

#[test]
fn loanword_clusters_lose_their_liquid() {
    assert_romanizations(&[("ດົນຕຣີ", "dǒn-tǐi"), ("ໂປຣແກຣມ", "pǒo-kǎem")]);
}

#[test]
fn loanword_codas_become_native_codas() {
    assert_romanizations(&[("ບັສ", "bát"), ("ອີເມລ", "ǐi-méen")]);
}

#[test]
fn the_repetition_mark_repeats_the_previous_syllable() {
    assert_romanizations(&[("ຊ້າໆ", "sâa-sâa"), ("ຊ້າ ໆ", "sâa-sâa")]);
}

#[test]
fn the_cancellation_mark_silences_its_letter() {
    assert_romanizations(&[("ເບຍຣ໌", "bǐa"), ("ຟິລ໌ມ", "fím")]);
}

#[test]
fn bare_consonants_are_read_by_name() {
    assert_romanizations(&[("ກ", "kǎw"), ("ຄ", "kháw"), ("ສປປລາວ", "sǎw-pǎw-pǎw-láao")]);
}

#[test]
fn one_bare_consonant_before_a_syllable_takes_a_short_vowel() {
    assert_romanizations(&[("ຕລາດ", "tá-lâat"), ("ຄລີນິກ", "kha-líi-nik")]);
}

#[test]
fn a_vowel_on_a_dotted_circle_is_read_alone() {
    assert_romanizations(&[("◌າ", "ǎa"), ("ເ◌ະ", "é"), ("◌ັ◌", "á")]);
}

#[test]
fn spelling_variants_have_the_same_pronunciation() {
    for (variant, standard) in [
        ("ນ\u{0ECD}\u{0EC9}າ", "ນ້ຳ"),
        ("ຫມາ", "ໝາ"),
        ("ຫລາຍ", "ຫຼາຍ"),
        ("ກ່ວາ", "ກວ່າ"),
        ("ດວ້ຍ", "ດ້ວຍ"),
    ] {
        assert_eq!(romanize_lao_word(variant), romanize_lao_word(standard));
    }
}

#[test]
fn romanization_keeps_other_scripts() {
    assert_romanizations(&[("ຕູ້ ATM", "tûu ATM")]);
}

proptest! {
    #![proptest_config(create_property_config())]

    #[test]
    fn syllables_of_any_text_are_ordered_substrings(text in "([\u{0E80}-\u{0EDF}]{0,8}\\PC?){0,6}") {
        let mut remainder = text.as_str();
        for syllable in split_syllables(&text) {
            prop_assert!(!syllable.is_empty());
            let parts = remainder.split_once(&syllable);
            prop_assert!(parts.is_some());
            remainder = parts.unwrap().1;
        }
    }

    #[test]
    fn well_formed_syllables_are_recovered_from_their_concatenation(
        syllables in prop::collection::vec("[ກຄງຈສດຕທນບປພມລຮ]([ິີຸູ][່້]?|[່້]?າ)[ງນມ]?", 1..8)
    ) {
        prop_assert_eq!(split_syllables(&syllables.concat()), syllables);
    }
}
