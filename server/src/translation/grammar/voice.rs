//! The disposal construction and the passive.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("voice.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn restores_verb_object_order() {
        assert_lao("把门打开", "ເປີດປະຕູ");
    }

    #[test]
    fn uses_ao_for_a_transfer() {
        assert_lao("把书给他", "ເອົາປຶ້ມໃຫ້ລາວ");
    }

    #[test]
    fn uses_ba_for_a_placement() {
        assert_chinese("ເອົາປຶ້ມໄວ້ເທິງໂຕະ", "把书放在桌子上");
    }

    #[test]
    fn translates_the_passive() {
        assert_equivalent("他被狗咬了", "ລາວຖືກໝາກັດແລ້ວ");
    }
}
