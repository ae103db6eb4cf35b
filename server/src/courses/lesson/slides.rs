//! The layout of a lesson's slides.

use anyhow::Result;

use super::artwork::Artwork;
use super::canvas::Font::{Chinese, English, Lao, Romanization};
use super::canvas::{Area, Canvas, FRAME, TextStyle, color};
use super::script::{Script, Slide};
use super::word_slide::{PROMPT_ILLUSTRATIONS, draw_word};
use crate::courses::word::Sentence;

const HEADER: Area = Area::new(48.0, 20.0, 1184.0, 60.0);
const BODY: Area = Area::new(48.0, 96.0, 1184.0, 594.0);
const MASCOT: &str = "elephant";
const CELEBRATION: &str = "party-popper";
const SPARKLES: &str = "sparkles";
/// In the order of the dialogue voices.
const SPEAKERS: [&str; 2] = ["woman", "man"];

/// Returns the slide of a scene as a PNG file.
pub fn render_slide(script: &Script, scene_index: usize, artwork: &Artwork) -> Result<Vec<u8>> {
    let mut canvas = Canvas::new(artwork)?;
    match script.scenes[scene_index].slide {
        Slide::Title => draw_title(&mut canvas, script)?,
        Slide::Word { index, step } => {
            draw_header(&mut canvas, &script.title_zh, index, script.words.len())?;
            draw_word(&mut canvas, BODY, &script.words[index], step)?;
        }
        Slide::Dialogue { line_index } => {
            draw_header(
                &mut canvas,
                "对话 Dialogue",
                line_index,
                script.dialogue.len(),
            )?;
            draw_dialogue(&mut canvas, &script.dialogue, line_index)?;
        }
        Slide::Summary => draw_summary(&mut canvas, script.words.len())?,
    }
    canvas.encode_png()
}

pub fn list_illustrations(script: &Script) -> Vec<&str> {
    let mut names = vec![script.illustration.as_str(), MASCOT, CELEBRATION, SPARKLES];
    names.extend(SPEAKERS);
    names.extend(PROMPT_ILLUSTRATIONS);
    names.extend(
        script
            .words
            .iter()
            .filter_map(|word| word.illustration.as_deref()),
    );
    names
}

fn draw_title(canvas: &mut Canvas, script: &Script) -> Result<()> {
    canvas.draw_rectangle(FRAME, 0.0, color::PRIMARY)?;
    canvas.draw_logo(Area::new(72.0, 56.0, 96.0, 96.0))?;
    let brand_style = TextStyle::new(Chinese, 40.0, color::ON_PRIMARY);
    canvas.draw_text(
        Area::new(176.0, 56.0, 400.0, 96.0),
        "占芭 Champa",
        brand_style,
    )?;

    let column = Area::new(88.0, 236.0, 660.0, 400.0);
    let badge = column.row(0.0, 68.0).column(0.0, 400.0);
    let label = format!("{} · 第 {} 单元", script.course_title, script.unit_number);
    let label_style = TextStyle::new(Chinese, 34.0, color::ON_ACCENT).centered();
    canvas.draw_pill(badge, color::ACCENT)?;
    canvas.draw_text(badge.inset(24.0, 0.0), &label, label_style)?;
    for (offset, text, style) in [
        (
            96.0,
            &script.title_zh,
            TextStyle::new(Chinese, 96.0, color::ON_PRIMARY),
        ),
        (
            216.0,
            &script.title_lo,
            TextStyle::new(Lao, 60.0, color::ACCENT),
        ),
        (
            298.0,
            &script.title_en,
            TextStyle::new(English, 40.0, color::PRIMARY_SOFT),
        ),
    ] {
        canvas.draw_text(column.row(offset, 120.0), text, style)?;
    }

    let circle = Area::new(800.0, 170.0, 400.0, 400.0);
    canvas.draw_pill(circle, color::ACCENT_SOFT)?;
    canvas.draw_illustration(circle.inset(72.0, 72.0), &script.illustration)
}

fn draw_header(canvas: &mut Canvas, title: &str, index: usize, count: usize) -> Result<()> {
    canvas.draw_logo(HEADER.column(0.0, HEADER.height))?;
    canvas.draw_text(
        HEADER.column(80.0, 380.0),
        title,
        TextStyle::new(Chinese, 36.0, color::TEXT),
    )?;
    let track = HEADER.column(490.0, 540.0).inset(0.0, 19.0);
    let completed_width = track.width * (index + 1) as f32 / count as f32;
    canvas.draw_pill(track, color::BORDER)?;
    canvas.draw_pill(track.column(0.0, completed_width), color::PRIMARY)?;
    let counter_style = TextStyle::new(English, 34.0, color::TEXT_MUTED).centered();
    canvas.draw_text(
        HEADER.column(1044.0, 140.0),
        &format!("{} / {count}", index + 1),
        counter_style,
    )?;
    Ok(())
}

/// Shows one exchange at a time: the first speaker above, and the reply below once it is spoken.
fn draw_dialogue(canvas: &mut Canvas, dialogue: &[Sentence], line_index: usize) -> Result<()> {
    let current_speaker = line_index % SPEAKERS.len();
    let exchange = &dialogue[line_index - current_speaker..=line_index];
    for (speaker, line) in exchange.iter().enumerate() {
        let row = BODY.row(304.0 * speaker as f32, 272.0);
        let (avatar_offset, bubble_offset) = if speaker == 0 {
            (0.0, 184.0)
        } else {
            (1024.0, 0.0)
        };
        let avatar = row.column(avatar_offset, 160.0).inset(0.0, 56.0);
        canvas.draw_pill(avatar, color::PRIMARY_SOFT)?;
        canvas.draw_illustration(avatar.inset(22.0, 22.0), SPEAKERS[speaker])?;
        draw_bubble(
            canvas,
            row.column(bubble_offset, 1000.0),
            line,
            speaker == current_speaker,
        )?;
    }
    Ok(())
}

fn draw_bubble(canvas: &mut Canvas, area: Area, line: &Sentence, is_current: bool) -> Result<()> {
    let (text_color, muted_color) = if is_current {
        canvas.draw_card(area, color::PRIMARY, color::PRIMARY_SHADOW)?;
        (color::ON_PRIMARY, color::PRIMARY_SOFT)
    } else {
        canvas.draw_card(area, color::SURFACE, color::BORDER)?;
        (color::TEXT, color::TEXT_MUTED)
    };
    let content = area.inset(44.0, 0.0);
    for (offset, text, style) in [
        (42.0, &line.lao, TextStyle::new(Lao, 54.0, text_color)),
        (
            102.0,
            &line.roman,
            TextStyle::new(Romanization, 32.0, muted_color),
        ),
        (150.0, &line.zh, TextStyle::new(Chinese, 40.0, text_color)),
        (198.0, &line.en, TextStyle::new(English, 28.0, muted_color)),
    ] {
        canvas.draw_text(content.row(offset, 60.0), text, style)?;
    }
    Ok(())
}

fn draw_summary(canvas: &mut Canvas, word_count: usize) -> Result<()> {
    let circle = Area::new(470.0, 56.0, 340.0, 340.0);
    canvas.draw_pill(circle, color::ACCENT_SOFT)?;
    canvas.draw_illustration(circle.inset(54.0, 54.0), MASCOT)?;
    canvas.draw_illustration(Area::new(270.0, 130.0, 130.0, 130.0), CELEBRATION)?;
    canvas.draw_illustration(Area::new(880.0, 90.0, 110.0, 110.0), SPARKLES)?;
    let summary_zh = format!("学了 {word_count} 个词，去闯关试试吧");
    let summary_en = format!("{word_count} new words. Now try the levels.");
    for (offset, text, style) in [
        (
            430.0,
            "学完啦！",
            TextStyle::new(Chinese, 80.0, color::TEXT),
        ),
        (
            528.0,
            &summary_zh,
            TextStyle::new(Chinese, 42.0, color::PRIMARY),
        ),
        (
            592.0,
            &summary_en,
            TextStyle::new(English, 34.0, color::TEXT_MUTED),
        ),
    ] {
        canvas.draw_text(FRAME.row(offset, 90.0), text, style.centered())?;
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use std::path::Path;

    use super::*;
    use crate::content::read_content;

    #[test]
    fn assets_hold_every_illustration_of_every_lesson() {
        let artwork = Artwork::load(Path::new("../assets")).unwrap();
        for manifest in read_content(Path::new("content")).unwrap().courses {
            for unit in &manifest.units {
                for name in list_illustrations(&Script::new(&manifest, unit)) {
                    assert!(
                        artwork.get_illustration(name).is_ok(),
                        "{}: {name}",
                        unit.id
                    );
                }
            }
        }
    }
}
