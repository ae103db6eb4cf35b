//! Reads Chinese, English and digits with PP-OCR's recogniser.

use std::ops::Range;
use std::path::Path;

use anyhow::{Context, Result, ensure};
use image::{RgbImage, imageops};
use itertools::Itertools;
use rten_tensor::prelude::*;

use super::model::{ImageModel, Normalization};
use super::rectification::{HORIZONTAL_MARGIN, LINE_HEIGHT, LINE_ROWS, resize_image};
use super::symbol::Symbol;

pub const MODEL_FILE: &str = "ch_PP-OCRv4_rec_infer.onnx";
pub const ALPHABET_FILE: &str = "ppocr_keys_v1.txt";
const NORMALIZATION: Normalization = Normalization {
    mean: [0.5; 3],
    deviation: [0.5; 3],
};
const PIXELS_PER_TIME_STEP: usize = 8;
const BLANK_CLASS: usize = 0;

pub struct Recognizer {
    model: ImageModel,
    /// The character of each output class.
    alphabet: Vec<char>,
}

impl Recognizer {
    pub fn load(model_directory: &Path) -> Result<Self> {
        let path = model_directory.join(ALPHABET_FILE);
        let keys = std::fs::read_to_string(&path)
            .with_context(|| format!("cannot read {}", path.display()))?;
        let characters = keys.lines().filter_map(|line| line.chars().next());
        Ok(Self {
            model: ImageModel::load(&model_directory.join(MODEL_FILE), NORMALIZATION)?,
            alphabet: ['\0'].into_iter().chain(characters).chain([' ']).collect(),
        })
    }

    /// Reads the part of the text box that is within `columns`. Positions are those of `strip`.
    ///
    /// The image is widened by the factor `stretch` first.
    pub fn recognize_columns(
        &self,
        strip: &RgbImage,
        columns: Range<u32>,
        stretch: f32,
    ) -> Result<Vec<Symbol>> {
        let left = columns.start.max(HORIZONTAL_MARGIN);
        let width = columns
            .end
            .min(strip.width() - HORIZONTAL_MARGIN)
            .saturating_sub(left);
        if (width as usize) < 2 * PIXELS_PER_TIME_STEP {
            return Ok(Vec::new());
        }
        let line = imageops::crop_imm(strip, left, LINE_ROWS.start, width, LINE_HEIGHT).to_image();
        let input = resize_image(line, (width as f32 * stretch) as u32, LINE_HEIGHT).into_rgb8();
        let mut symbols = self.recognize_line(&input)?;
        for symbol in &mut symbols {
            symbol.x = left + (symbol.x as f32 / stretch) as u32;
        }
        Ok(symbols)
    }

    fn recognize_line(&self, image: &RgbImage) -> Result<Vec<Symbol>> {
        let probabilities = self.model.run::<3>(image)?;
        let class_count = probabilities.size(2);
        ensure!(
            class_count == self.alphabet.len(),
            "{ALPHABET_FILE} does not match the {class_count} classes of {MODEL_FILE}"
        );
        Ok(decode_ctc(&probabilities.into_data(), &self.alphabet))
    }
}

/// Takes the best class of each time step, merges repeats and drops blanks.
fn decode_ctc(probabilities: &[f32], alphabet: &[char]) -> Vec<Symbol> {
    let steps = probabilities
        .chunks(alphabet.len())
        .map(find_best_class)
        .collect_vec();
    let mut symbols = Vec::new();
    let mut step_index = 0;
    for run in steps.chunk_by(|left, right| left.0 == right.0) {
        let (class, _) = run[0];
        if class != BLANK_CLASS {
            symbols.push(Symbol {
                character: alphabet[class],
                probability: run
                    .iter()
                    .map(|&(_, probability)| probability)
                    .fold(0.0, f32::max),
                x: ((2 * step_index + run.len()) * PIXELS_PER_TIME_STEP / 2) as u32,
            });
        }
        step_index += run.len();
    }
    symbols
}

fn find_best_class(probabilities: &[f32]) -> (usize, f32) {
    let mut best = (BLANK_CLASS, 0.0);
    for (class, &probability) in probabilities.iter().enumerate() {
        if probability > best.1 {
            best = (class, probability);
        }
        // The probabilities sum to 1, and most steps are blank.
        if probability > 0.5 {
            break;
        }
    }
    best
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::symbol::join_symbols;

    const ALPHABET: [char; 3] = ['\0', '1', '0'];
    const BLANK: [f32; 3] = [1.0, 0.0, 0.0];
    const ONE: [f32; 3] = [0.3, 0.4, 0.3];
    const ZERO: [f32; 3] = [0.1, 0.0, 0.9];

    #[test]
    fn repeats_a_character_only_after_a_blank() {
        let symbols = decode_ctc(&[ONE, ONE, ZERO, BLANK, ZERO].concat(), &ALPHABET);
        assert_eq!(join_symbols(&symbols), "100");
    }

    #[test]
    fn locates_a_symbol_at_the_center_of_its_time_steps() {
        let symbols = decode_ctc(&[BLANK, ZERO, ZERO].concat(), &ALPHABET);
        assert_eq!(
            symbols,
            [Symbol {
                character: '0',
                probability: 0.9,
                x: 16
            }]
        );
    }
}
