//! Degree adverbs.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("degree.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn moves_very_across_the_adjective() {
        assert_equivalent("鱼很贵", "ປາແພງຫຼາຍ");
    }

    #[test]
    fn pairs_too_with_a_final_particle_in_chinese_only() {
        assert_equivalent("鱼太贵了", "ປາແພງໂພດ");
    }

    #[test]
    fn moves_very_across_a_verb_and_its_object() {
        assert_equivalent("他很喜欢猫", "ລາວມັກແມວຫຼາຍ");
    }

    #[test]
    fn reads_lai_as_many_after_a_noun() {
        assert_equivalent("他有很多猫", "ລາວມີແມວຫຼາຍ");
    }

    #[test]
    fn reads_a_repeated_lai_as_more() {
        assert_chinese("ກິນຜັກຫຼາຍໆ", "多吃蔬菜");
    }

    #[test]
    fn translates_too_much() {
        assert_chinese("ເກືອຫຼາຍໂພດ", "盐太多了");
    }

    #[test]
    fn translates_a_shortfall() {
        assert_lao("他少给了我两万", "ລາວໃຫ້ຂ້ອຍຂາດ 20.000");
    }
}
