//! Quantities, classifiers, ordinals and rates.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("classifiers.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent};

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
}
