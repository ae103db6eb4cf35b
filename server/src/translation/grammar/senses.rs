//! The choice between the senses of a word, and the sets that all families share.

use super::{RuleFile, include_rules};

pub(super) const SETS: RuleFile = include_rules!("sets.rules");
pub(super) const CATEGORIES: RuleFile = include_rules!("categories.rules");
pub(super) const CHINESE_SENSES: RuleFile = include_rules!("chinese_senses.rules");
pub(super) const LAO_SENSES: RuleFile = include_rules!("lao_senses.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn distinguishes_he_from_laos() {
        assert_chinese("ລາວໄປລາວ", "他去老挝");
    }

    #[test]
    fn distinguishes_cheap_from_correct() {
        assert_chinese("ໝາກມ່ວງໜ່ວຍນີ້ບໍ່ຖືກ", "这个芒果不便宜");
    }

    #[test]
    fn distinguishes_correct_from_cheap() {
        assert_chinese("ຄຳຕອບບໍ່ຖືກ", "答案不对");
    }

    #[test]
    fn distinguishes_night_from_return() {
        assert_chinese("ລາວພັກ 3 ຄືນ", "他住3晚");
    }

    #[test]
    fn distinguishes_talk_from_wind() {
        assert_chinese("ລາວລົມກັບແມ່", "他跟妈妈聊");
    }

    #[test]
    fn distinguishes_enter_from_rice() {
        assert_chinese("ແມວເຂົ້າຫ້ອງ", "猫进房间");
    }

    #[test]
    fn distinguishes_return_from_with() {
        assert_chinese("ລາວກັບຍີ່ປຸ່ນ", "他回日本");
    }

    #[test]
    fn distinguishes_let_from_give() {
        assert_chinese("ແມ່ໃຫ້ຂ້ອຍຊື້ປາ", "妈妈让我买鱼");
    }

    #[test]
    fn chooses_a_verb_by_its_object() {
        assert_equivalent("他开卡车", "ລາວຂັບລົດບັນທຸກ");
    }

    #[test]
    fn reads_phak_as_rest_without_a_lodging() {
        assert_chinese("ມື້ນີ້ລາວພັກ", "今天他休息");
    }

    #[test]
    fn reads_tit_before_a_person_as_owe() {
        assert_chinese("ລາວຕິດຂ້ອຍສອງແສນ", "他欠我20万");
    }

    #[test]
    fn reads_sia_after_a_relative_as_die() {
        assert_chinese("ລຸງຂ້ອຍເສຍແລ້ວ", "我伯伯去世了");
    }

    #[test]
    fn reads_khat_after_a_rope_as_snap() {
        assert_chinese("ເຊືອກຂາດແລ້ວ", "绳子断了");
    }

    #[test]
    fn reads_tae_after_an_action_as_only() {
        assert_chinese("ລາວຊື້ແຕ່ປາ", "他只买鱼");
    }

    #[test]
    fn reads_khao_after_money_as_arrive() {
        assert_chinese("ເງິນເຂົ້າແລ້ວ", "钱到账了");
    }

    #[test]
    fn reads_rabeut_after_a_verb_as_bomb() {
        assert_chinese("ຢ່າຈັບລະເບີດ", "别碰炸弹");
    }

    #[test]
    fn reads_kho_hai_before_an_action_as_a_request() {
        assert_chinese("ຂໍໃຫ້ລາວເຊັນ", "请他签");
    }

    #[test]
    fn reads_a_noun_after_a_subject_as_a_verb() {
        assert_chinese("ລາວວັດແລ້ວ", "他量了");
    }

    #[test]
    fn reads_da_before_a_vaccine_as_inject() {
        assert_lao("他打疫苗", "ລາວສັກວັກຊີນ");
    }

    #[test]
    fn reads_da_before_a_person_as_call() {
        assert_lao("我打给他", "ຂ້ອຍໂທຫາລາວ");
    }

    #[test]
    fn reads_jiao_gei_without_money_as_hand_over() {
        assert_lao("他交给我", "ລາວມອບໃຫ້ຂ້ອຍ");
    }

    #[test]
    fn keeps_the_classifier_of_a_separable_verb() {
        assert_lao("他开一张发票", "ລາວອອກໃບເກັບເງິນໃບໜຶ່ງ");
    }

    #[test]
    fn reads_tae_before_a_count_as_only() {
        assert_chinese("ມາແຕ່ສາມຄົນ", "只来了三个人");
    }

    #[test]
    fn reads_shuo_after_a_name_as_a_report() {
        assert_lao("总统说：“好。”", "ປະທານາທິບໍດີກ່າວວ່າ: “ດີ.”");
    }

    #[test]
    fn reads_mot_fai_after_water_as_extinguish() {
        assert_chinese("ໃຊ້ຊາຍມອດໄຟ", "用沙子灭火");
    }

    #[test]
    fn reads_dai_tae_before_an_amount_as_get_only() {
        assert_chinese("ລາວໄດ້ແຕ່ສາມແສນ", "他只拿到30万");
    }

    #[test]
    fn reads_gan_after_a_wall_as_dry() {
        assert_lao("墙还没干", "ຝາຍັງບໍ່ທັນແຫ້ງ");
    }

    #[test]
    fn reads_tae_before_a_negated_clause_as_but() {
        assert_chinese("ຂ້ອຍກິນແຕ່ແມ່ບໍ່ກິນ", "我吃，但是妈妈不吃");
    }

    #[test]
    fn reads_a_noun_before_eng_as_a_verb() {
        assert_chinese("ລາວສານເອງ", "他自己编");
    }

    #[test]
    fn reads_tae_in_a_relative_clause_as_from() {
        assert_chinese("ຄົນທີ່ມາແຕ່ຈີນຊິຊື້", "从中国来的人会买");
    }
}
