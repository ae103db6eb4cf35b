//! Coordination, paired conjunctions and reported speech.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("conjunctions.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn translates_both_and() {
        assert_equivalent("鱼又大又贵", "ປາທັງໃຫຍ່ທັງແພງ");
    }

    #[test]
    fn introduces_a_lao_report_with_wa() {
        assert_equivalent("我知道他喜欢猫", "ຂ້ອຍຮູ້ວ່າລາວມັກແມວ");
    }

    #[test]
    fn moves_a_final_condition_marker_to_the_start() {
        assert_lao("下雨的话", "ຖ້າຝົນຕົກ");
    }

    #[test]
    fn uses_haishi_in_a_question() {
        assert_equivalent("你买鱼还是猫？", "ເຈົ້າຊື້ປາ ຫຼື ແມວ?");
    }

    #[test]
    fn separates_a_condition_from_its_instruction() {
        assert_chinese("ຖ້າເຈັບໃຫ້ບອກຂ້ອຍ", "如果疼，就告诉我");
    }

    #[test]
    fn translates_a_concession() {
        assert_chinese("ເຖິງຊິແພງຂ້ອຍກໍຊື້", "即使贵，我也买");
    }

    #[test]
    fn reads_tha_before_kon_as_wait() {
        assert_chinese("ຖ້າລາວມາກ່ອນຈຶ່ງກິນ", "等他来了再吃");
    }

    #[test]
    fn moves_a_final_condition_first() {
        assert_chinese("ຂ້ອຍຊິໄປຖ້າມີເວລາ", "如果有时间，我要去");
    }

    #[test]
    fn translates_a_negated_before_as_a_condition() {
        assert_lao("没检查之前不能用", "ຖ້າຍັງບໍ່ກວດ, ໃຊ້ບໍ່ໄດ້");
    }

    #[test]
    fn keeps_hai_with_a_negated_wish() {
        assert_chinese("ພໍ່ບໍ່ຢາກໃຫ້ລາວໄປ", "爸爸不想让他去");
    }
}
