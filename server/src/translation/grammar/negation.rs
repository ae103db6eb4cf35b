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

    #[test]
    fn puts_the_duration_before_a_negated_verb() {
        assert_chinese("ລາວບໍ່ໄດ້ນອນສອງມື້ແລ້ວ", "他两天没睡觉了");
    }

    #[test]
    fn puts_the_duration_after_a_negated_verb() {
        assert_lao("他两天没睡觉了", "ລາວບໍ່ໄດ້ນອນສອງມື້ແລ້ວ");
    }

    #[test]
    fn translates_an_unfinished_action() {
        assert_chinese("ລາວຍັງຂຸດບໍ່ແລ້ວ", "他还没挖完");
    }

    #[test]
    fn translates_an_upper_limit() {
        assert_chinese("ບໍ່ໃຫ້ເກີນສີ່ເມັດ", "不能超过四片");
    }

    #[test]
    fn keeps_a_prohibition_before_one_person() {
        assert_lao("不要一个人下去", "ຢ່າລົງໄປຄົນດຽວ");
    }

    #[test]
    fn translates_a_missing_permission_as_a_condition() {
        assert_lao("没有他的同意不准进去", "ຖ້າລາວບໍ່ອະນຸຍາດຫ້າມເຂົ້າໄປ");
    }

    #[test]
    fn translates_not_a_single_one() {
        assert_chinese("ລາວບໍ່ໄດ້ຊື້ຈັກອັນ", "他一个都没买");
    }

    #[test]
    fn negates_an_action_on_a_possession() {
        assert_lao("我没有拿你的钱", "ຂ້ອຍບໍ່ໄດ້ເອົາເງິນຂອງເຈົ້າ");
    }

    #[test]
    fn translates_a_symptom_that_has_not_stopped() {
        assert_chinese("ຍັງບໍ່ເຊົາໄອ", "咳嗽还没好");
    }

    #[test]
    fn negates_an_excess_instead_of_the_advice() {
        assert_chinese("ບໍ່ຄວນກິນເກືອຫຼາຍ", "不应该吃很多盐");
    }

    #[test]
    fn keeps_how_many_inside_a_negated_report() {
        assert_chinese("ລາວບໍ່ຮູ້ວ່າມີຈັກຄົນ", "他不知道有几个人");
    }
}
