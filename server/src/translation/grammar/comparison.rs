//! Comparisons.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("comparison.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn moves_the_standard_across_the_adjective() {
        assert_equivalent("鱼比鸡蛋贵", "ປາແພງກວ່າໄຂ່ໄກ່");
    }

    #[test]
    fn keeps_the_difference_last() {
        assert_equivalent("他比我高5厘米", "ລາວສູງກວ່າຂ້ອຍ 5 ຊັງຕີແມັດ");
    }

    #[test]
    fn translates_a_negative_comparison() {
        assert_equivalent("他没有我高", "ລາວບໍ່ສູງເທົ່າຂ້ອຍ");
    }

    #[test]
    fn translates_equality() {
        assert_equivalent("他跟我一样高", "ລາວສູງຄືກັບຂ້ອຍ");
    }

    #[test]
    fn compares_the_manner_of_an_action() {
        assert_chinese("ລາວຍ່າງຊ້າກວ່າຂ້ອຍ", "他走得比我慢");
    }

    #[test]
    fn compares_two_actions() {
        assert_lao("走路比坐车慢", "ຍ່າງຊ້າກວ່າຂີ່ລົດ");
    }

    #[test]
    fn translates_even_more_than_this() {
        assert_chinese("ຮ້ານນັ້ນແພງກວ່ານີ້ອີກ", "那家店比这还贵");
    }

    #[test]
    fn negates_a_comparison_of_manner() {
        assert_lao("我没他跑得快", "ຂ້ອຍແລ່ນບໍ່ໄວເທົ່າລາວ");
    }

    #[test]
    fn translates_a_comparison_before_a_noun() {
        assert_lao("他买比这个大的包", "ລາວຊື້ກະເປົາທີ່ໃຫຍ່ກວ່າອັນນີ້");
    }
}
