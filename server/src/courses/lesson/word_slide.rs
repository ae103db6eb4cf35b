//! The slide of one word: its card, and below it a prompt or its example.

use anyhow::Result;

use super::canvas::Font::{Chinese, English, Lao, Romanization};
use super::canvas::{Area, Canvas, TextStyle, color};
use super::script::WordStep;
use crate::courses::word::{Syllable, TeachingPoint, Word};
use crate::phonology::{ConsonantClass, LaoTone};

const LISTEN_ILLUSTRATION: &str = "ear";
const REPEAT_ILLUSTRATION: &str = "speaking-head";
pub const PROMPT_ILLUSTRATIONS: [&str; 2] = [LISTEN_ILLUSTRATION, REPEAT_ILLUSTRATION];
const TILE_RADIUS: f32 = 32.0;
const GAP: f32 = 28.0;
const MAX_SYLLABLE_WIDTH: f32 = 290.0;
const CONTOUR_VIEW_BOX: &str = "0 0 48 32";
/// The high, middle and low pitch.
const PITCH_LINES_PATH: &str = "M0 4H48M0 15H48M0 28H48";

pub fn draw_word(canvas: &mut Canvas, area: Area, word: &Word, step: WordStep) -> Result<()> {
    draw_word_card(canvas, area.row(0.0, 368.0), word)?;
    let footer = area.row(390.0, 204.0);
    match step {
        WordStep::Listen => {
            canvas.draw_card(footer, color::PRIMARY_SOFT, color::PRIMARY_SOFT)?;
            draw_prompt(
                canvas,
                footer,
                LISTEN_ILLUSTRATION,
                ["仔细听", "Listen"],
                color::PRIMARY,
            )
        }
        WordStep::Repeat => {
            canvas.draw_card(footer, color::ACCENT, color::ACCENT_SHADOW)?;
            draw_prompt(
                canvas,
                footer,
                REPEAT_ILLUSTRATION,
                ["跟着读", "Repeat"],
                color::ON_ACCENT,
            )
        }
        WordStep::Example => draw_example(canvas, footer, word),
    }
}

fn draw_word_card(canvas: &mut Canvas, card: Area, word: &Word) -> Result<()> {
    canvas.draw_card(card, color::SURFACE, color::BORDER)?;
    let content = card.inset(GAP, GAP);
    let tile = content.column(0.0, content.height);
    let mut text_column = content.column(360.0, 756.0);
    match (&word.teaches, &word.illustration) {
        (Some(point), illustration) => {
            draw_teaching_point(canvas, tile, point)?;
            if let Some(name) = illustration {
                text_column.width = 560.0;
                canvas.draw_illustration(content.column(936.0, 176.0), name)?;
            }
        }
        (None, Some(name)) => {
            canvas.draw_rectangle(tile, TILE_RADIUS, color::PRIMARY_SOFT)?;
            canvas.draw_illustration(tile.inset(44.0, 44.0), name)?;
        }
        (None, None) => {
            canvas.draw_rectangle(tile, TILE_RADIUS, color::PRIMARY_SOFT)?;
            let style = TextStyle::new(Chinese, 140.0, color::PRIMARY).centered();
            canvas.draw_text(tile.inset(36.0, 0.0), &word.zh, style)?;
        }
    }
    canvas.draw_text(
        text_column.row(20.0, 140.0),
        &word.lao,
        TextStyle::new(Lao, 108.0, color::TEXT),
    )?;
    draw_syllables(canvas, text_column.row(174.0, 60.0), &word.syllables)?;
    draw_meaning(
        canvas,
        text_column.row(246.0, 64.0),
        [&word.zh, &word.en],
        52.0,
        color::TEXT,
    )
}

/// Draws each syllable's romanisation followed by its tone contour.
fn draw_syllables(canvas: &mut Canvas, area: Area, syllables: &[Syllable]) -> Result<()> {
    let max_width = (area.width / syllables.len() as f32).min(MAX_SYLLABLE_WIDTH);
    let scale = (max_width / MAX_SYLLABLE_WIDTH).sqrt();
    let (contour_width, gap) = (60.0 * scale, 10.0 * scale);
    let style = TextStyle::new(Romanization, 46.0 * scale, color::PRIMARY);
    let mut offset = 0.0;
    for syllable in syllables {
        let text_area = area.column(offset, max_width - contour_width - 3.0 * gap);
        offset += canvas.draw_text(text_area, &syllable.roman, style)? + gap;
        draw_tone_contour(canvas, area.column(offset, contour_width), syllable.tone)?;
        offset += contour_width + 2.0 * gap;
    }
    Ok(())
}

/// Draws the Chinese at `size`, and the English smaller on the same line.
fn draw_meaning(
    canvas: &mut Canvas,
    area: Area,
    [zh, en]: [&str; 2],
    size: f32,
    color: &'static str,
) -> Result<()> {
    let zh_style = TextStyle::new(Chinese, size, color);
    let offset = canvas.draw_text(area.column(0.0, area.width / 2.0), zh, zh_style)? + GAP;
    let en_style = TextStyle::new(English, size * 0.72, color);
    canvas.draw_text(area.column(offset, area.width - offset), en, en_style)?;
    Ok(())
}

fn draw_prompt(
    canvas: &mut Canvas,
    area: Area,
    illustration: &str,
    labels: [&str; 2],
    color: &'static str,
) -> Result<()> {
    canvas.draw_illustration(area.column(128.0, 112.0), illustration)?;
    draw_meaning(canvas, area.column(388.0, 756.0), labels, 64.0, color)
}

fn draw_example(canvas: &mut Canvas, area: Area, word: &Word) -> Result<()> {
    canvas.draw_card(area, color::PRIMARY, color::PRIMARY_SHADOW)?;
    let content = area.inset(44.0, 0.0);
    canvas.draw_text(
        content.row(34.0, 60.0),
        &word.example_lao,
        TextStyle::new(Lao, 50.0, color::ACCENT),
    )?;
    canvas.draw_text(
        content.row(98.0, 40.0),
        &word.example_roman,
        TextStyle::new(Romanization, 30.0, color::PRIMARY_SOFT),
    )?;
    draw_meaning(
        canvas,
        content.row(140.0, 50.0),
        [&word.example_zh, &word.example_en],
        38.0,
        color::ON_PRIMARY,
    )
}

fn draw_teaching_point(canvas: &mut Canvas, tile: Area, point: &TeachingPoint) -> Result<()> {
    canvas.draw_rectangle(tile, TILE_RADIUS, color::ACCENT_SOFT)?;
    let figure = tile.row(16.0, 228.0).inset(GAP, 0.0);
    match point {
        TeachingPoint::Tone { tone } => draw_tone_contour(canvas, figure, *tone)?,
        TeachingPoint::Consonant { symbol, .. }
        | TeachingPoint::Vowel { symbol }
        | TeachingPoint::Final { symbol }
        | TeachingPoint::Numeral { symbol } => {
            canvas.draw_text(
                figure,
                symbol,
                TextStyle::new(Lao, 168.0, color::PRIMARY).centered(),
            )?;
        }
    }
    let label_style = TextStyle::new(Chinese, 36.0, color::ON_ACCENT).centered();
    canvas.draw_text(
        tile.row(246.0, 50.0),
        get_teaching_label(point),
        label_style,
    )?;
    Ok(())
}

fn get_teaching_label(point: &TeachingPoint) -> &'static str {
    match point {
        TeachingPoint::Consonant { class, .. } => match class {
            ConsonantClass::High => "高辅音",
            ConsonantClass::Mid => "中辅音",
            ConsonantClass::Low => "低辅音",
        },
        TeachingPoint::Vowel { .. } => "元音",
        TeachingPoint::Final { .. } => "尾辅音",
        TeachingPoint::Numeral { .. } => "数字",
        TeachingPoint::Tone { tone } => match tone {
            LaoTone::LowRising => "低升调",
            LaoTone::HighRising => "高升调",
            LaoTone::MidLevel => "中平调",
            LaoTone::HighFalling => "高降调",
            LaoTone::LowFalling => "低降调",
        },
    }
}

/// The shapes are those of the app's word card.
fn draw_tone_contour(canvas: &mut Canvas, area: Area, tone: LaoTone) -> Result<()> {
    let contour_path = match tone {
        LaoTone::LowRising => "M4 27Q28 30 44 14",
        LaoTone::HighRising => "M4 15Q26 15 44 4",
        LaoTone::MidLevel => "M4 15H44",
        LaoTone::HighFalling => "M4 5Q26 2 44 21",
        LaoTone::LowFalling => "M4 15Q26 15 44 28",
    };
    let (line_color, contour_color) = (color::BORDER, color::PRIMARY);
    let elements = format!(
        r#"<path d="{PITCH_LINES_PATH}" stroke="{line_color}"/>
           <path d="{contour_path}" fill="none" stroke="{contour_color}" stroke-width="4"
                 stroke-linecap="round"/>"#
    );
    canvas.draw_graphic(area, CONTOUR_VIEW_BOX, &elements)
}
