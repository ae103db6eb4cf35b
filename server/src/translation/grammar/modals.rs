//! Ability, obligation and the future.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("modals.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn moves_can_across_the_verb_phrase() {
        assert_equivalent("他可以卖车", "ລາວຂາຍລົດໄດ້");
    }

    #[test]
    fn moves_cannot_with_its_negator() {
        assert_equivalent("他不能卖车", "ລາວຂາຍລົດບໍ່ໄດ້");
    }

    #[test]
    fn keeps_cannot_inside_a_reported_clause() {
        assert_equivalent("我觉得他不能卖车", "ຂ້ອຍຄິດວ່າລາວຂາຍລົດບໍ່ໄດ້");
    }

    #[test]
    fn reads_hui_before_a_skill_as_ability() {
        assert_equivalent("他会游泳", "ລາວລອຍນ້ຳເປັນ");
    }

    #[test]
    fn reads_hui_before_other_verbs_as_future() {
        assert_equivalent("他会卖车", "ລາວຈະຂາຍລົດ");
    }

    #[test]
    fn reads_yao_as_an_obligation_of_the_listener() {
        assert_lao("你要洗手", "ເຈົ້າຕ້ອງລ້າງມື");
    }

    #[test]
    fn reads_yao_as_an_intention_of_the_speaker() {
        assert_lao("我要洗手", "ຂ້ອຍຊິລ້າງມື");
    }

    #[test]
    fn keeps_can_before_a_final_yu() {
        assert_chinese("ລົດຍັງຂັບໄດ້ຢູ່", "车还可以开");
    }

    #[test]
    fn excludes_a_condition_from_the_scope_of_can() {
        assert_chinese("ຖ້າເພເອົາມາປ່ຽນໄດ້", "如果坏可以拿来换");
    }

    #[test]
    fn reads_si_as_the_future() {
        assert_chinese("ລາວສິບໍ່ມາ", "他不会来");
    }
}
