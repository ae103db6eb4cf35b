//! Yes-no questions and the position of question words.

use super::{RuleFile, include_rules};

pub(super) const RULES: RuleFile = include_rules!("questions.rules");

#[cfg(test)]
mod tests {
    use crate::translation::test_support::{assert_chinese, assert_equivalent, assert_lao};

    #[test]
    fn ends_a_yes_no_question_with_its_particle() {
        assert_equivalent("你喜欢猫吗", "ເຈົ້າມັກແມວບໍ່");
    }

    #[test]
    fn turns_a_repeated_predicate_into_a_question() {
        assert_lao("这条鱼贵不贵", "ປາໂຕນີ້ແພງບໍ່");
    }

    #[test]
    fn distinguishes_the_negator_from_the_question_particle() {
        assert_chinese("ເຈົ້າບໍ່ມັກແມວບໍ", "你不喜欢猫吗");
    }

    #[test]
    fn omits_the_particle_that_softens_a_question_word() {
        assert_chinese("ແມວຢູ່ໃສບໍ", "猫在哪里");
    }

    #[test]
    fn keeps_the_particle_of_a_question_that_embeds_a_question_word() {
        assert_chinese("ເຈົ້າຮູ້ວ່າແມວຢູ່ໃສບໍ່", "你知道猫在哪里吗");
    }

    #[test]
    fn moves_when_across_the_verb_phrase() {
        assert_equivalent("你什么时候卖车", "ເຈົ້າຂາຍລົດຕອນໃດ");
    }

    #[test]
    fn moves_why_across_the_subject() {
        assert_equivalent("你为什么卖车", "ເປັນຫຍັງເຈົ້າຈຶ່ງຂາຍລົດ");
    }

    #[test]
    fn translates_an_embedded_question() {
        assert_chinese("ຂ້ອຍບໍ່ຮູ້ວ່າລາວມັກຫຼືບໍ່", "我不知道他是否喜欢");
    }

    #[test]
    fn translates_how_often() {
        assert_lao("多久吃一次", "ດົນປານໃດຈຶ່ງກິນເທື່ອໜຶ່ງ");
    }

    #[test]
    fn translates_a_repeated_question_word() {
        assert_lao("哪个好就买哪个", "ອັນໃດດີກໍຊື້ອັນນັ້ນ");
    }

    #[test]
    fn translates_a_cleft_question() {
        assert_chinese("ແມ່ນລາວບໍ່ທີ່ຊື້", "是他买的吗");
    }

    #[test]
    fn does_not_negate_an_embedded_question_about_existence() {
        assert_chinese("ກວດວ່າມີນ້ຳຫຼືບໍ່", "检查是否有水");
    }
}
