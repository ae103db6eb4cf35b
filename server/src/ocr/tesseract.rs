//! Reads Lao and Thai lines with the `tesseract` program. No image touches the disk.

use std::io::Cursor;
use std::path::{Path, PathBuf};
use std::time::Duration;

use anyhow::{Context, Result, ensure};
use futures_util::future::try_join_all;
use image::GrayImage;
use itertools::Itertools;
use roxmltree::{Document, Node, ParsingOptions};
use tiff::encoder::{TiffEncoder, colortype};
use tokio::process::Command;
use tokio::runtime::Handle;

use super::symbol::Symbol;
use crate::job_queue::count_cores;
use crate::process::run_process;

pub const PROGRAM: &str = "tesseract";
pub const LAO_MODEL_FILE: &str = "lao.traineddata";
pub const THAI_MODEL_FILE: &str = "tha.traineddata";
const TIMEOUT: Duration = Duration::from_secs(60);
/// Reading this many pixel columns takes about as long as starting a process.
const MIN_COLUMNS_PER_PROCESS: usize = 1200;
const RAW_LINE_SEGMENTATION: &str = "13";
const SETTINGS: [&str; 3] = [
    "tessedit_do_invert=0",
    "tessedit_create_hocr=1",
    "hocr_char_boxes=1",
];
/// Tesseract reports `CERTAIN_CONFIDENCE + CONFIDENCE_SCALE * ln(probability)`.
const CERTAIN_CONFIDENCE: f32 = 99.575;
const CONFIDENCE_SCALE: f32 = 5.0;

pub struct Tesseract {
    model_directory: PathBuf,
    runtime: Handle,
}

impl Tesseract {
    pub fn new(model_directory: &Path, runtime: Handle) -> Self {
        Self {
            model_directory: model_directory.to_owned(),
            runtime,
        }
    }

    /// Returns the symbols of each of `lines`. Blocks, so it must run outside the async runtime.
    pub fn recognize_lines(
        &self,
        model_file: &str,
        lines: &[GrayImage],
    ) -> Result<Vec<Vec<Symbol>>> {
        let column_count: usize = lines.iter().map(|line| line.width() as usize).sum();
        let process_count = column_count
            .div_ceil(MIN_COLUMNS_PER_PROCESS)
            .min(count_cores())
            .min(lines.len());
        // Round-robin assignment balances the processes, since the lines are sorted by size.
        let processes = (0..process_count).map(|index| {
            self.recognize_batch(
                model_file,
                lines[index..].iter().step_by(process_count).collect(),
            )
        });
        let mut batches = self.runtime.block_on(try_join_all(processes))?;
        let take_line = |index: usize| {
            std::mem::take(&mut batches[index % process_count][index / process_count])
        };
        Ok((0..lines.len()).map(take_line).collect())
    }

    async fn recognize_batch(
        &self,
        model_file: &str,
        lines: Vec<&GrayImage>,
    ) -> Result<Vec<Vec<Symbol>>> {
        let mut command = Command::new(PROGRAM);
        command
            .env("OMP_THREAD_LIMIT", "1")
            .args(["stdin", "stdout", "--tessdata-dir"])
            .arg(&self.model_directory)
            .args(["-l", model_file.trim_end_matches(".traineddata")])
            .args(["--psm", RAW_LINE_SEGMENTATION])
            .args(SETTINGS.iter().flat_map(|setting| ["-c", setting]));
        let output = run_process(&mut command, &encode_tiff(&lines)?, TIMEOUT).await?;
        let pages = parse_hocr(&String::from_utf8_lossy(&output))?;
        ensure!(
            pages.len() == lines.len(),
            "{PROGRAM} returned {} pages for {} lines",
            pages.len(),
            lines.len()
        );
        Ok(pages)
    }
}

fn encode_tiff(pages: &[&GrayImage]) -> Result<Vec<u8>> {
    let mut output = Cursor::new(Vec::new());
    let mut encoder = TiffEncoder::new(&mut output)?;
    for page in pages {
        encoder.write_image::<colortype::Gray8>(page.width(), page.height(), page)?;
    }
    Ok(output.into_inner())
}

fn parse_hocr(hocr: &str) -> Result<Vec<Vec<Symbol>>> {
    let options = ParsingOptions {
        allow_dtd: true,
        ..ParsingOptions::default()
    };
    let document =
        Document::parse_with_options(hocr, options).context("the hOCR output is not XML")?;
    let space = Symbol {
        character: ' ',
        probability: 1.0,
        x: 0,
    };
    let parse_word = |word| {
        find_by_class(word, "ocrx_cinfo")
            .filter_map(parse_symbols)
            .concat()
    };
    let parse_page = |page| {
        find_by_class(page, "ocrx_word")
            .map(parse_word)
            .collect_vec()
            .join(&space)
    };
    Ok(find_by_class(document.root(), "ocr_page")
        .map(parse_page)
        .collect())
}

fn parse_symbols(node: Node) -> Option<Vec<Symbol>> {
    let (_, confidence) = node.attribute("title")?.split_once("x_conf ")?;
    let log_probability = (confidence.parse::<f32>().ok()? - CERTAIN_CONFIDENCE) / CONFIDENCE_SCALE;
    let probability = log_probability.exp().min(1.0);
    Some(
        node.text()?
            .chars()
            .map(|character| Symbol {
                character,
                probability,
                x: 0,
            })
            .collect(),
    )
}

fn find_by_class<'a>(parent: Node<'a, 'a>, class: &'a str) -> impl Iterator<Item = Node<'a, 'a>> {
    parent
        .descendants()
        .filter(move |node| node.attribute("class") == Some(class))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::symbol::join_symbols;

    const HOCR: &str = "<!DOCTYPE html><html>
        <div class='ocr_page'/>
        <div class='ocr_page'>
          <span class='ocrx_word'>
            <span class='ocrx_cinfo' title='x_bboxes 0 0 9 48; x_conf 99.575'>ປ</span>
            <span class='ocrx_cinfo' title='x_bboxes 9 0 18 48; x_conf 96.109'>າ</span>
          </span>
          <span class='ocrx_word'>
            <span class='ocrx_cinfo' title='x_bboxes 30 0 39 48; x_conf 99'>&lt;</span>
          </span>
        </div></html>";

    #[test]
    fn returns_the_text_of_each_page_including_blank_ones() {
        let pages = parse_hocr(HOCR).unwrap();
        assert_eq!(
            pages.iter().map(|page| join_symbols(page)).collect_vec(),
            ["", "ປາ <"]
        );
    }

    #[test]
    fn converts_confidence_to_probability() {
        let symbol = parse_hocr(HOCR).unwrap()[1][1];
        assert!((symbol.probability - 0.5).abs() < 0.001);
    }
}
