//! Position words of place and time.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("positions.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn moves_a_position_word_across_its_noun() {
        assert_equivalent("猫在房间里", "ແມວຢູ່ໃນຫ້ອງ");
    }

    #[test]
    fn opens_a_lao_statement_of_existence_with_yu() {
        assert_equivalent("桌子上有猫", "ຢູ່ເທິງໂຕະມີແມວ");
    }

    #[test]
    fn moves_before_across_its_clause() {
        assert_equivalent("吃饭之前要洗手", "ກ່ອນກິນເຂົ້າຕ້ອງລ້າງມື");
    }

    #[test]
    fn moves_when_across_its_clause() {
        assert_equivalent("开车的时候别喝酒", "ເວລາຂັບລົດຢ່າກິນເຫຼົ້າ");
    }

    #[test]
    fn keeps_before_and_after_with_their_meal() {
        assert_lao("这个药饭前吃还是饭后吃", "ຢານີ້ກິນກ່ອນອາຫານ ຫຼື ກິນຫຼັງອາຫານ");
    }

    #[test]
    fn moves_a_final_time_clause_first() {
        assert_chinese("ຢ່າຂັບລົດເວລາເມົາ", "醉的时候别开车");
    }

    #[test]
    fn translates_between() {
        assert_chinese("ຮ້ານຢູ່ລະຫວ່າງວັດກັບໂຮງຮຽນ", "店在寺庙和学校之间");
    }

    #[test]
    fn keeps_an_interval_with_in_advance() {
        assert_chinese("ຕ້ອງບອກລ່ວງໜ້າສອງມື້", "要提前两天告诉");
    }
}
