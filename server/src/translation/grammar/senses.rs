//! The choice between the senses of a word, and the sets that all families share.

use super::{RuleFile, include_rules};

pub(super) const SETS: RuleFile = include_rules!("sets.rules");
pub(super) const CATEGORIES: RuleFile = include_rules!("categories.rules");
pub(super) const CHINESE_SENSES: RuleFile = include_rules!("chinese_senses.rules");
pub(super) const LAO_SENSES: RuleFile = include_rules!("lao_senses.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent};

    #[test]
    fn tells_he_from_laos() {
        assert_chinese("ລາວໄປລາວ", "他去老挝");
    }

    #[test]
    fn tells_cheap_from_correct() {
        assert_chinese("ໝາກມ່ວງໜ່ວຍນີ້ບໍ່ຖືກ", "这个芒果不便宜");
    }

    #[test]
    fn tells_correct_from_cheap() {
        assert_chinese("ຄຳຕອບບໍ່ຖືກ", "答案不对");
    }

    #[test]
    fn tells_night_from_return() {
        assert_chinese("ລາວພັກ 3 ຄືນ", "他住3晚");
    }

    #[test]
    fn tells_talk_from_wind() {
        assert_chinese("ລາວລົມກັບແມ່", "他跟妈妈聊");
    }

    #[test]
    fn tells_enter_from_rice() {
        assert_chinese("ແມວເຂົ້າຫ້ອງ", "猫进房间");
    }

    #[test]
    fn tells_return_from_with() {
        assert_chinese("ລາວກັບຍີ່ປຸ່ນ", "他回日本");
    }

    #[test]
    fn tells_let_from_give() {
        assert_chinese("ແມ່ໃຫ້ຂ້ອຍຊື້ປາ", "妈妈让我买鱼");
    }

    #[test]
    fn chooses_a_verb_by_its_object() {
        assert_equivalent("他开卡车", "ລາວຂັບລົດບັນທຸກ");
    }
}
