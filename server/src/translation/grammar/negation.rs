//! Negators and prohibitions.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("negation.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn negates_a_past_action() {
        assert_equivalent("他没卖车", "ລາວບໍ່ໄດ້ຂາຍລົດ");
    }

    #[test]
    fn negates_possession() {
        assert_equivalent("这个房间没有热水", "ຫ້ອງນີ້ບໍ່ມີນ້ຳຮ້ອນ");
    }

    #[test]
    fn translates_not_yet() {
        assert_equivalent("他还没卖车", "ລາວຍັງບໍ່ທັນຂາຍລົດ");
    }

    #[test]
    fn translates_a_prohibition() {
        assert_equivalent("别卖车", "ຢ່າຂາຍລົດ");
    }

    #[test]
    fn reads_buyao_before_a_verb_as_a_prohibition() {
        assert_lao("不要卖车", "ຢ່າຂາຍລົດ");
    }

    #[test]
    fn reads_buyao_before_a_noun_as_a_refusal() {
        assert_lao("我不要鱼", "ຂ້ອຍບໍ່ເອົາປາ");
    }

    #[test]
    fn keeps_a_reported_no_negative() {
        assert_chinese("ລາວບອກວ່າບໍ່", "他说不");
    }
}
