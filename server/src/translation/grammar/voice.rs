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

    #[test]
    fn makes_the_possessor_of_docked_money_an_object() {
        assert_chinese("ລາວຕັດເງິນຂ້ອຍຫ້າໝື່ນ", "他扣我5万");
    }

    #[test]
    fn distinguishes_lending_from_borrowing() {
        assert_chinese("ລາວໃຫ້ຂ້ອຍຢືມສອງແສນ", "他借给我20万");
    }

    #[test]
    fn translates_an_emphasised_agent() {
        assert_chinese("ລາວເປັນຄົນຊື້", "是他买的");
    }

    #[test]
    fn translates_an_instrument() {
        assert_chinese("ເອົາເຊືອກມັດໄມ້", "用绳子绑木头");
    }

    #[test]
    fn puts_the_object_inside_a_causative() {
        assert_lao("他弄坏了我的手机", "ລາວເຮັດໂທລະສັບຂອງຂ້ອຍເພ");
    }

    #[test]
    fn reads_rang_after_an_object_as_the_passive() {
        assert_lao("我的手机让人拿走了", "ໂທລະສັບຂອງຂ້ອຍຖືກຄົນເອົາໄປແລ້ວ");
    }

    #[test]
    fn denies_being_the_agent() {
        assert_chinese("ລາວບໍ່ແມ່ນຄົນຊື້", "不是他买的");
    }
}
