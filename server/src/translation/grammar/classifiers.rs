//! Quantities, classifiers, ordinals and rates.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("classifiers.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn takes_the_classifier_from_the_noun() {
        assert_equivalent("明天我想买两个芒果", "ມື້ອື່ນຂ້ອຍຢາກຊື້ໝາກມ່ວງສອງໜ່ວຍ");
    }

    #[test]
    fn puts_one_after_the_lao_classifier() {
        assert_equivalent("一辆车", "ລົດຄັນໜຶ່ງ");
    }

    #[test]
    fn keeps_a_unit_instead_of_the_classifier() {
        assert_equivalent("3公斤芒果", "ໝາກມ່ວງ 3 ກິໂລ");
    }

    #[test]
    fn translates_an_ordinal() {
        assert_equivalent("第三辆车", "ລົດຄັນທີສາມ");
    }

    #[test]
    fn translates_a_rate() {
        assert_equivalent("每天吃3次", "ກິນມື້ລະ 3 ເທື່ອ");
    }

    #[test]
    fn keeps_one_and_a_half_of_a_unit() {
        assert_equivalent("一天半", "ໜຶ່ງມື້ເຄິ່ງ");
    }

    #[test]
    fn supplies_the_one_that_lao_omits_before_a_half() {
        assert_chinese("ກິໂລເຄິ່ງ", "一公斤半");
    }

    #[test]
    fn keeps_a_quantity_apart_from_its_price() {
        assert_chinese("ກິໂລໜຶ່ງສາມສິບຫ້າພັນ", "一公斤三万五千");
    }

    #[test]
    fn translates_an_age_difference() {
        assert_chinese("ລາວແກ່ກວ່າຂ້ອຍຫ້າປີ", "他比我大五岁");
    }

    #[test]
    fn translates_an_estimate_above_a_round_number() {
        assert_lao("他买二十几个芒果", "ລາວຊື້ໝາກມ່ວງຊາວກວ່າໜ່ວຍ");
    }

    #[test]
    fn separates_two_prices() {
        assert_chinese("ໂຕໃຫຍ່ສີ່ໝື່ນໂຕນ້ອຍສອງໝື່ນ", "大的4万，小的2万");
    }

    #[test]
    fn keeps_a_rate_with_a_counted_object() {
        assert_lao("他每天吃三片药", "ລາວກິນຢາມື້ລະສາມເມັດ");
    }

    #[test]
    fn puts_the_number_before_countries() {
        assert_lao("两国合作", "ສອງປະເທດຮ່ວມມື");
    }
}
