use std::f32::consts::{FRAC_PI_2, PI};

use super::*;
use crate::ocr::geometry::{create_level_box, rotate_vector};

const LINE_HEIGHT: f32 = 40.0;

/// Text, left, top and width.
type Line = (&'static str, u16, u16, u16);

const TWO_COLUMN_MENU: [Line; 9] = [
    ("菜单", 560, 0, 80),
    ("烤鸡", 0, 100, 160),
    ("38元", 440, 100, 100),
    ("啤酒", 660, 100, 160),
    ("12元", 1100, 100, 100),
    ("炒饭", 0, 150, 160),
    ("15元", 440, 150, 100),
    ("绿茶", 660, 150, 160),
    ("6元", 1100, 150, 100),
];
const TWO_COLUMN_BLOCKS: [&str; 5] = ["菜单", "烤鸡 38元", "炒饭 15元", "啤酒 12元", "绿茶 6元"];

fn create_page(lines: &[Line], angle: f32) -> Page {
    let create_line = |&(text, left, top, width): &Line| {
        let mut text_box = create_level_box(left.into(), top.into(), width.into(), LINE_HEIGHT);
        text_box.center = rotate_vector(text_box.center, angle);
        text_box.angle = angle;
        TextBlock {
            text_box,
            text: text.into(),
        }
    };
    Page {
        lines: lines.iter().rev().map(create_line).collect(),
        angle,
    }
}

fn arrange_texts(page: Page) -> Vec<String> {
    arrange_blocks(page)
        .into_iter()
        .map(|block| block.text)
        .collect()
}

fn arrange_level_lines(lines: &[Line]) -> Vec<String> {
    arrange_texts(create_page(lines, 0.0))
}

#[test]
fn returns_no_blocks_for_no_lines() {
    assert!(arrange_level_lines(&[]).is_empty());
}

#[test]
fn reads_a_two_column_menu_column_by_column() {
    assert_eq!(arrange_level_lines(&TWO_COLUMN_MENU), TWO_COLUMN_BLOCKS);
}

#[test]
fn pairs_prices_at_any_tilt() {
    for angle in [-0.3, 0.1, FRAC_PI_2, PI] {
        assert_eq!(
            arrange_texts(create_page(&TWO_COLUMN_MENU, angle)),
            TWO_COLUMN_BLOCKS,
            "{angle}"
        );
    }
}

#[test]
fn pairs_prices_on_rows_that_converge() {
    let lines = [
        ("烤鸡", 0, 0, 160),
        ("38元", 1000, 0, 100),
        ("炒饭", 0, 50, 160),
        ("15元", 1000, 50, 100),
        ("啤酒", 0, 500, 160),
        ("12元", 1000, 500, 100),
        ("绿茶", 0, 550, 160),
        ("6元", 1000, 550, 100),
    ];
    let mut page = create_page(&lines, 0.0);
    for TextBlock { text_box, .. } in &mut page.lines {
        let slope = (text_box.center.y - 300.0) / 4000.0;
        text_box.center.y += slope * text_box.center.x;
        text_box.angle = slope.atan();
    }
    assert_eq!(arrange_texts(page), TWO_COLUMN_BLOCKS[1..]);
}

#[test]
fn leaves_a_price_alone_when_its_dish_was_not_found() {
    let lines = [
        ("烤鸡", 0, 0, 160),
        ("38元", 440, 0, 100),
        ("12元", 1100, 0, 100),
        ("15元", 440, 50, 100),
    ];
    assert_eq!(arrange_level_lines(&lines), ["烤鸡 38元", "15元", "12元"]);
}

#[test]
fn gives_no_price_to_a_dish_that_has_none() {
    let lines = [
        ("烤鱼", 0, 0, 160),
        ("炒饭", 0, 50, 160),
        ("15元", 440, 50, 100),
    ];
    assert_eq!(arrange_level_lines(&lines), ["烤鱼", "炒饭 15元"]);
}

#[test]
fn joins_the_prices_of_two_portions() {
    let lines = [
        ("ເຝີ", 0, 0, 100),
        ("25.000", 400, 0, 120),
        ("35.000", 600, 0, 120),
    ];
    assert_eq!(arrange_level_lines(&lines), ["ເຝີ 25.000 35.000"]);
}

#[test]
fn joins_a_price_with_the_dish_above_it() {
    let lines = [
        ("烤鸡", 0, 0, 160),
        ("炒饭", 300, 0, 160),
        ("38元", 30, 50, 100),
        ("15元", 330, 50, 100),
    ];
    assert_eq!(arrange_level_lines(&lines), ["烤鸡 38元", "炒饭 15元"]);
}

#[test]
fn joins_spaced_han_characters() {
    assert_eq!(
        arrange_level_lines(&[("出", 0, 0, 40), ("口", 110, 0, 40)]),
        ["出口"]
    );
}

#[test]
fn joins_vertically_spaced_han_characters() {
    assert_eq!(
        arrange_level_lines(&[("药", 0, 0, 40), ("店", 0, 80, 40)]),
        ["药店"]
    );
}

#[test]
fn joins_wrapped_lines_up_to_a_short_one() {
    let lines = [
        ("因道路施", 0, 0, 900),
        ("工请绕行", 0, 50, 300),
        ("谢谢合作", 0, 100, 880),
    ];
    assert_eq!(
        arrange_level_lines(&lines),
        ["因道路施工请绕行", "谢谢合作"]
    );
}

#[test]
fn joins_wrapped_english_with_a_space() {
    let lines = [("Please remove", 0, 0, 260), ("your shoes", 30, 50, 200)];
    assert_eq!(arrange_level_lines(&lines), ["Please remove your shoes"]);
}

#[test]
fn keeps_the_lines_of_a_sign_apart() {
    let lines = [("ຫ້າມສູບຢາ", 0, 0, 400), ("ທາງອອກ", 0, 50, 300)];
    assert_eq!(arrange_level_lines(&lines).len(), 2);
}

#[test]
fn keeps_lines_in_different_scripts_apart() {
    let lines = [("ຫ້າມສູບຢາ", 0, 0, 900), ("禁止吸烟", 0, 50, 900)];
    assert_eq!(arrange_level_lines(&lines).len(), 2);
}

#[test]
fn keeps_numbered_items_apart() {
    let lines = [("1. 戴安全帽", 0, 0, 900), ("2. 系安全带", 0, 50, 900)];
    assert_eq!(arrange_level_lines(&lines).len(), 2);
}

#[test]
fn reads_vertical_columns_from_right_to_left() {
    let mut page = create_page(
        &[("欢迎光临", 0, 0, 160), ("小心地滑", 0, 60, 160)],
        FRAC_PI_2,
    );
    page.angle = 0.0;
    assert_eq!(arrange_texts(page), ["欢迎光临", "小心地滑"]);
}
