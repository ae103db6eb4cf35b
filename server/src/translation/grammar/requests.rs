//! Requests and suggestions.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("requests.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent};

    #[test]
    fn asks_for_a_thing_with_kho_and_dae() {
        assert_equivalent("请给我毛巾", "ຂໍຜ້າເຊັດໂຕແດ່");
    }

    #[test]
    fn ends_a_polite_request_with_dae() {
        assert_equivalent("请洗手", "ກະລຸນາລ້າງມືແດ່");
    }

    #[test]
    fn reads_a_final_dae_as_please() {
        assert_chinese("ລ້າງມືແດ່", "请洗手");
    }

    #[test]
    fn translates_a_joint_suggestion() {
        assert_equivalent("我们吃鱼吧", "ພວກເຮົາກິນປາເທາະ");
    }

    #[test]
    fn translates_advice() {
        assert_equivalent("你吃鱼吧", "ເຈົ້າກິນປາເດີ");
    }
}
