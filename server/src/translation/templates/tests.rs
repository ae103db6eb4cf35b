use std::sync::LazyLock;

use crate::content::{LanguageContent, SentenceTemplate};
use crate::language::Direction::{self, LoZh, ZhLo};
use crate::translation::Translator;
use crate::translation::test_support::create_lexicon_content;

static TRANSLATOR: LazyLock<Translator> = LazyLock::new(|| {
    let templates = [
        ("{place}怎么走？", "ໄປ{place}ໄປທາງໃດ?", None),
        ("来{number}杯{drink}", "ຂໍ{drink}{number}ຈອກແດ່", None),
        ("{noun}坏了", "{noun}ເພໝົດແລ້ວ", Some(ZhLo)),
        ("{food}坏了", "{food}ບູດໝົດແລ້ວ", None),
        ("{person}{body}肿了", "{body}ຂອງ{person}ໃຄ່", None),
        ("我想{verb}", "ຂ້ອຍຢາກຈະ{verb}", None),
        ("我姓{name}", "ຂ້ອຍນາມສະກຸນ{name}", None),
    ];
    let templates = templates.map(|(zh, lao, direction)| SentenceTemplate {
        zh: vec![zh.to_owned()],
        lao: vec![lao.to_owned()],
        direction,
    });
    Translator::new(&LanguageContent {
        templates: templates.to_vec(),
        ..create_lexicon_content()
    })
});

fn translate(direction: Direction, text: &str) -> String {
    TRANSLATOR.translate(direction, text).target
}

#[test]
fn applies_a_template_in_both_directions() {
    assert_eq!(translate(ZhLo, "银行怎么走"), "ໄປທະນາຄານໄປທາງໃດ?");
    assert_eq!(translate(LoZh, "ໄປທະນາຄານໄປທາງໃດ"), "银行怎么走？");
}

#[test]
fn reorders_slots() {
    assert_eq!(translate(ZhLo, "来2杯咖啡"), "ຂໍກາເຟ 2 ຈອກແດ່");
}

#[test]
fn translates_a_slot_with_the_grammar() {
    assert_eq!(translate(ZhLo, "你的学校怎么走"), "ໄປໂຮງຮຽນຂອງເຈົ້າໄປທາງໃດ?");
}

#[test]
fn divides_adjacent_slots_by_type() {
    assert_eq!(translate(ZhLo, "我妈妈手肿了"), "ມືຂອງແມ່ຂ້ອຍໃຄ່");
}

#[test]
fn prefers_the_narrower_slot_type() {
    assert_eq!(translate(ZhLo, "芒果坏了"), "ໝາກມ່ວງບູດໝົດແລ້ວ");
}

#[test]
fn rejects_a_value_of_another_class() {
    assert!(!translate(ZhLo, "来2杯水泥").starts_with("ຂໍ"));
}

#[test]
fn leaves_a_slot_value_with_a_particle_to_the_grammar() {
    assert_eq!(translate(ZhLo, "我想睡觉了"), "ຂ້ອຍຢາກນອນແລ້ວ");
}

#[test]
fn skips_a_template_of_the_other_direction() {
    assert_ne!(translate(LoZh, "ລົດເພໝົດແລ້ວ"), "车坏了");
}

#[test]
fn keeps_a_name_that_is_also_a_word() {
    assert_eq!(translate(ZhLo, "我姓马"), "ຂ້ອຍນາມສະກຸນ 马");
}
