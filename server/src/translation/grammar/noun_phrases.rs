//! Noun phrases: compounds, adjectives, possessors and relative clauses.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("noun_phrases.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn reverses_a_compound() {
        assert_equivalent("他卖日本手机", "ລາວຂາຍໂທລະສັບຍີ່ປຸ່ນ");
    }

    #[test]
    fn reverses_an_adjective_and_its_noun() {
        assert_equivalent("我买大桌子", "ຂ້ອຍຊື້ໂຕະໃຫຍ່");
    }

    #[test]
    fn links_a_possessor_with_khong() {
        assert_equivalent("老师的护照", "ໜັງສືຜ່ານແດນຂອງຄູ");
    }

    #[test]
    fn links_a_relative_to_a_pronoun_directly() {
        assert_equivalent("我妈妈喜欢猫", "ແມ່ຂ້ອຍມັກແມວ");
    }

    #[test]
    fn links_a_relative_clause_with_thi() {
        assert_equivalent("我买的鱼很贵", "ປາທີ່ຂ້ອຍຊື້ແພງຫຼາຍ");
    }

    #[test]
    fn translates_a_relative_clause_with_a_recipient() {
        assert_lao("他给我的书很贵", "ປຶ້ມທີ່ລາວໃຫ້ຂ້ອຍແພງຫຼາຍ");
    }

    #[test]
    fn translates_a_relative_clause_without_a_noun() {
        assert_lao("迟到的扣两万", "ຜູ້ໃດມາຊ້າຫັກ 20.000");
    }

    #[test]
    fn translates_as_you_said() {
        assert_chinese("ລາວເຮັດຕາມທີ່ຂ້ອຍບອກ", "他按我说的做");
    }

    #[test]
    fn attaches_a_relative_clause_to_the_object_of_a_compound_verb() {
        assert_chinese("ລາວກິນຢາທີ່ຂ້ອຍຊື້", "他吃我买的药");
    }
}
