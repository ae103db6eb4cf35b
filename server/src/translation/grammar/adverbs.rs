//! Linking adverbs and adverbs of manner.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("adverbs.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_equivalent, assert_lao};

    #[test]
    fn moves_only_across_the_verb() {
        assert_equivalent("他只卖鱼", "ລາວຂາຍແຕ່ປາ");
    }

    #[test]
    fn moves_first_across_the_verb_phrase() {
        assert_equivalent("你先吃饭", "ເຈົ້າກິນເຂົ້າກ່ອນ");
    }

    #[test]
    fn closes_a_lao_also_with_khue_kan() {
        assert_equivalent("我也喜欢猫", "ຂ້ອຍກໍມັກແມວຄືກັນ");
    }

    #[test]
    fn drops_dou_after_a_plural_subject() {
        assert_lao("他们都喜欢猫", "ເຂົາເຈົ້າມັກແມວ");
    }
}
