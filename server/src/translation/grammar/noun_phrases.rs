//! Noun phrases: compounds, adjectives, possessors and relative clauses.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("noun_phrases.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::assert_equivalent;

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
}
