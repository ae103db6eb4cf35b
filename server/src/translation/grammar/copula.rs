//! The verb "to be".

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("copula.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn uses_maen_for_identity() {
        assert_equivalent("这是猫", "ນີ້ແມ່ນແມວ");
    }

    #[test]
    fn uses_pen_for_a_role() {
        assert_equivalent("他是医生", "ລາວເປັນທ່ານໝໍ");
    }

    #[test]
    fn drops_the_focus_construction() {
        assert_lao("他是坐火车来的", "ລາວຂີ່ລົດໄຟມາ");
    }

    #[test]
    fn adds_hen_to_a_bare_chinese_adjective() {
        assert_chinese("ປາແພງ", "鱼很贵");
    }
}
