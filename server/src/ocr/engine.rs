//! The whole pipeline, from uploaded bytes to blocks of text.

use std::path::Path;
use std::sync::{Mutex, MutexGuard, PoisonError};

use anyhow::Result;
use tokio::runtime::Handle;

use super::TextBlock;
use super::decode::{Photo, decode_photo};
use super::detection::{self, Detector};
use super::geometry::TextBox;
use super::lao::LaoLanguageModel;
use super::layout::arrange_blocks;
use super::orientation::{PageReader, read_page};
use super::reader::{LineReader, LineReading};
use super::recognition::{self, Recognizer};
use super::tesseract::{self, Tesseract};
use crate::priority::run_at_low_priority;
use crate::process::find_missing_programs;

const MODEL_FILES: [&str; 5] = [
    detection::MODEL_FILE,
    recognition::MODEL_FILE,
    recognition::ALPHABET_FILE,
    tesseract::LAO_MODEL_FILE,
    tesseract::THAI_MODEL_FILE,
];

pub struct OcrEngine {
    /// Decoding and detection need the most memory, so one photo at a time passes through them.
    detector: Mutex<Detector>,
    recognizer: Recognizer,
    tesseract: Tesseract,
}

pub struct PhotoText {
    /// The width and height of the upright upload.
    pub image_size: (u32, u32),
    /// In reading order, and in pixels of the upright upload.
    pub blocks: Vec<TextBlock>,
}

/// Returns the program and the model files that the engine needs and that are absent.
pub fn find_missing_prerequisites(model_directory: &Path) -> Vec<String> {
    let mut missing = find_missing_programs(&[tesseract::PROGRAM]);
    let missing_files = MODEL_FILES
        .into_iter()
        .filter(|file| !model_directory.join(file).is_file());
    missing.extend(missing_files.map(String::from));
    missing
}

impl OcrEngine {
    pub async fn load(model_directory: &Path) -> Result<Self> {
        let tesseract = Tesseract::new(model_directory, Handle::current());
        let model_directory = model_directory.to_owned();
        run_at_low_priority(move || {
            Ok(Self {
                detector: Mutex::new(Detector::load(&model_directory)?),
                recognizer: Recognizer::load(&model_directory)?,
                tesseract,
            })
        })
        .await
    }

    /// Blocks the thread. Fails with a `DecodeError` if `bytes` is not an acceptable image.
    pub fn read_photo(&self, bytes: &[u8], language_model: &LaoLanguageModel) -> Result<PhotoText> {
        let (photo, boxes) = self.decode_and_detect(bytes)?;
        let line_reader = LineReader {
            image: &photo.image,
            recognizer: &self.recognizer,
            tesseract: &self.tesseract,
            language_model,
        };
        let page = read_page(
            boxes,
            &PhotoReader {
                engine: self,
                line_reader,
            },
        )?;
        let mut blocks = arrange_blocks(page);
        for block in &mut blocks {
            block.text_box = block.text_box.scale(photo.scale);
        }
        let scale_side = |side: u32| (side as f32 * photo.scale).round() as u32;
        Ok(PhotoText {
            image_size: (
                scale_side(photo.image.width()),
                scale_side(photo.image.height()),
            ),
            blocks,
        })
    }

    fn decode_and_detect(&self, bytes: &[u8]) -> Result<(Photo, Vec<TextBox>)> {
        let detector = self.lock_detector();
        let photo = decode_photo(bytes)?;
        let boxes = detector.detect_lines(&photo.image)?;
        Ok((photo, boxes))
    }

    fn lock_detector(&self) -> MutexGuard<'_, Detector> {
        // The detector has no state that a panic could leave inconsistent.
        self.detector.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

struct PhotoReader<'a> {
    engine: &'a OcrEngine,
    line_reader: LineReader<'a>,
}

impl PageReader for PhotoReader<'_> {
    fn read_lines(&self, boxes: &[TextBox]) -> Result<Vec<LineReading>> {
        self.line_reader.read_lines(boxes)
    }

    fn detect_turned_lines(&self, page_angle: f32) -> Result<Vec<TextBox>> {
        self.engine
            .lock_detector()
            .detect_turned_lines(self.line_reader.image, page_angle)
    }
}
