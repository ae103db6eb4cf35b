//! Prepositional phrases and their position in the clause.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("prepositions.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent};

    #[test]
    fn moves_a_place_across_the_verb_phrase() {
        assert_equivalent("他在市场卖鱼", "ລາວຂາຍປາຢູ່ຕະຫຼາດ");
    }

    #[test]
    fn keeps_the_negator_with_the_verb() {
        assert_equivalent("他不在市场卖鱼", "ລາວບໍ່ຂາຍປາຢູ່ຕະຫຼາດ");
    }

    #[test]
    fn moves_a_beneficiary_across_the_verb_phrase() {
        assert_equivalent("我给妈妈买花", "ຂ້ອຍຊື້ດອກໄມ້ໃຫ້ແມ່");
    }

    #[test]
    fn makes_the_allergen_the_lao_object() {
        assert_equivalent("他对花生不过敏", "ລາວບໍ່ແພ້ໝາກຖົ່ວດິນ");
    }

    #[test]
    fn keeps_a_place_after_a_verb_of_position() {
        assert_equivalent("他坐在椅子上", "ລາວນັ່ງຢູ່ເທິງຕັ່ງ");
    }

    #[test]
    fn puts_a_beneficiary_after_go() {
        assert_chinese("ຂ້ອຍໄປຕັກນ້ຳໃຫ້ແມ່", "我去给妈妈打水");
    }

    #[test]
    fn translates_a_means_of_payment() {
        assert_chinese("ລາວຈ່າຍເປັນເງິນສົດ", "他用现金付");
    }

    #[test]
    fn keeps_the_person_who_is_shown() {
        assert_chinese("ສົ່ງຮູບໃຫ້ລາວເບິ່ງ", "发照片给他看");
    }

    #[test]
    fn keeps_here_after_a_placing_verb() {
        assert_chinese("ນັ່ງຢູ່ນີ້ບໍ່ໄດ້", "不能坐在这里");
    }
}
