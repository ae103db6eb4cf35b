//! Results, directions and objects after a verb.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("complements.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn translates_an_impossible_result() {
        assert_lao("他去不了", "ລາວໄປບໍ່ໄດ້");
    }

    #[test]
    fn joins_a_lao_result_to_its_verb() {
        assert_chinese("ລາວຊອກກະແຈບໍ່ເຫັນ", "他找不到钥匙");
    }

    #[test]
    fn moves_the_body_part_across_the_pain() {
        assert_equivalent("他腿很疼", "ລາວເຈັບຂາຫຼາຍ");
    }

    #[test]
    fn reorders_two_objects() {
        assert_equivalent("他给我钱", "ລາວເອົາເງິນໃຫ້ຂ້ອຍ");
    }

    #[test]
    fn rejoins_a_separated_chinese_verb() {
        assert_lao("他洗了两次澡", "ລາວອາບນ້ຳສອງເທື່ອ");
    }

    #[test]
    fn translates_a_trial() {
        assert_chinese("ລອງໂທໃໝ່ເບິ່ງ", "重新打电话试试");
    }

    #[test]
    fn translates_an_overpayment() {
        assert_chinese("ລາວຈ່າຍເກີນສອງໝື່ນ", "他多付了2万");
    }

    #[test]
    fn translates_a_fall_from_a_height() {
        assert_chinese("ລາວຕົກລົງມາຈາກຊັ້ນສອງ", "他从二楼掉下来");
    }

    #[test]
    fn translates_an_excess_as_a_condition() {
        assert_chinese("ກິນຫຼາຍຊິຕຸ້ຍ", "吃多了会胖");
    }

    #[test]
    fn puts_the_borrower_inside_lend() {
        assert_lao("我借给他两万", "ຂ້ອຍໃຫ້ລາວຢືມ 20.000");
    }

    #[test]
    fn keeps_the_result_after_the_object() {
        assert_lao("戴好手套", "ໃສ່ຖົງມືໃຫ້ດີ");
    }

    #[test]
    fn puts_wrong_before_the_object() {
        assert_chinese("ລາວກິນຜິດຢາ", "他吃错了药");
    }

    #[test]
    fn translates_disposal_into_a_place() {
        assert_chinese("ຢ່າຖິ້ມຂີ້ເຫຍື້ອລົງແມ່ນ້ຳ", "别把垃圾扔进河");
    }

    #[test]
    fn puts_the_gift_before_the_recipient() {
        assert_lao("他送给我一本书", "ລາວເອົາປຶ້ມຫົວໜຶ່ງໃຫ້ຂ້ອຍ");
    }
}
