//! Completed, experienced and continuing actions.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("aspect.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn writes_one_final_laeo() {
        assert_lao("他已经卖了车了", "ລາວຂາຍລົດແລ້ວ");
    }

    #[test]
    fn moves_le_after_the_object() {
        assert_lao("他卖了车", "ລາວຂາຍລົດແລ້ວ");
    }

    #[test]
    fn moves_the_experience_marker_across_the_verb() {
        assert_equivalent("他去过日本", "ລາວເຄີຍໄປຍີ່ປຸ່ນ");
    }

    #[test]
    fn reads_zai_before_a_verb_as_continuous() {
        assert_lao("他在卖鱼", "ລາວກຳລັງຂາຍປາ");
    }

    #[test]
    fn reads_a_final_yu_as_continuous() {
        assert_chinese("ລາວຂາຍປາຢູ່", "他在卖鱼");
    }

    #[test]
    fn reads_a_final_ma_as_completed() {
        assert_chinese("ເຈົ້າກິນຫຍັງມາ", "你吃了什么");
    }

    #[test]
    fn asks_when_a_symptom_began() {
        assert_chinese("ລາວໄອມາແຕ່ຕອນໃດ", "他从什么时候开始咳嗽");
    }
}
