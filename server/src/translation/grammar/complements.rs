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
}
