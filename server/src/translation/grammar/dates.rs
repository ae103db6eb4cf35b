//! Dates and times of day.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("dates.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn reverses_a_date() {
        assert_equivalent("2027年3月15号", "ວັນທີ 15 ເດືອນ 3 ປີ 2027");
    }

    #[test]
    fn reverses_the_hour_and_the_part_of_the_day() {
        assert_equivalent("早上7点半", "7 ໂມງເຄິ່ງເຊົ້າ");
    }

    #[test]
    fn moves_a_time_of_day_across_the_verb_phrase() {
        assert_equivalent("他8点吃饭", "ລາວກິນເຂົ້າ 8 ໂມງ");
    }

    #[test]
    fn reads_yidian_after_a_part_of_the_day_as_an_hour() {
        assert_lao("下午一点", "ບ່າຍໜຶ່ງໂມງ");
    }

    #[test]
    fn distinguishes_a_duration_from_a_month() {
        assert_equivalent("3个月", "3 ເດືອນ");
    }

    #[test]
    fn distinguishes_a_size_from_a_date() {
        assert_lao("他要大一号的", "ລາວເອົາອັນໃຫຍ່ກວ່າໜຶ່ງເບີ");
    }

    #[test]
    fn converts_a_lao_evening_hour() {
        assert_chinese("ສາມທຸ່ມ", "晚上九点");
    }

    #[test]
    fn reads_one_in_the_afternoon_without_a_numeral() {
        assert_chinese("ບ່າຍໂມງເຄິ່ງ", "下午一点半");
    }

    #[test]
    fn translates_minutes_to_the_hour_into_chinese() {
        assert_chinese("ຍັງຫ້ານາທີຊິຮອດສາມໂມງ", "差五分三点");
    }

    #[test]
    fn translates_minutes_to_the_hour_into_lao() {
        assert_lao("差五分三点", "ສາມໂມງຍັງຫ້ານາທີ");
    }

    #[test]
    fn translates_the_hours_after_midnight() {
        assert_chinese("ລາວມາຕີສາມ", "他凌晨三点来");
    }

    #[test]
    fn reads_a_height_as_a_length() {
        assert_lao("一米八", "ໜຶ່ງແມັດແປດ");
    }

    #[test]
    fn translates_shortly_after_the_hour() {
        assert_lao("他八点多来", "ລາວມາແປດໂມງປາຍ");
    }

    #[test]
    fn reads_a_digit_after_degrees_as_a_decimal() {
        assert_lao("体温三十七度八", "ອຸນຫະພູມຮ່າງກາຍສາມສິບເຈັດຈຸດແປດອົງສາ");
    }

    #[test]
    fn translates_an_interval_between_actions() {
        assert_lao("他三天来一次", "ລາວມາເທື່ອໜຶ່ງທຸກໆສາມມື້");
    }
}
