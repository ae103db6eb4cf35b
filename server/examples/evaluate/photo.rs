//! Text recognition on `photos/`, beside plain Tesseract.

use std::collections::BTreeMap;
use std::fs;
use std::path::Path;

use anyhow::{Context, Result};
use champa_server::config::Config;
use champa_server::content::read_language_content;
use champa_server::ocr::{LaoLanguageModel, OcrEngine, TextBlock};
use itertools::Itertools;
use serde::Deserialize;
use tokio::task::block_in_place;

use crate::character_errors::ErrorCount;
use crate::dataset::Dataset;
use crate::plain_tesseract::run_plain_tesseract;

const SYSTEMS: [&str; 3] = ["Champa", "psm 3", "psm 11"];
const ALL_CATEGORIES: &str = "all";

#[derive(Deserialize)]
struct Row {
    file: String,
    category: String,
    /// The parts of each line. A dish and its price are two.
    segments: Vec<Vec<String>>,
}

/// Each array has a value for each of `SYSTEMS`.
#[derive(Default)]
struct Totals {
    errors_by_category: BTreeMap<String, [ErrorCount; 3]>,
    textless_count: usize,
    false_positive_counts: [usize; 3],
    dish_count: usize,
    paired_counts: [usize; 3],
}

pub async fn run_evaluation(dataset: &Dataset, config: &Config) -> Result<()> {
    let directory = dataset.directory.join("photos");
    let engine = OcrEngine::load(&config.ocr_model_directory).await?;
    let language_model = LaoLanguageModel::new(&read_language_content(&config.content_directory)?);
    let mut totals = Totals::default();
    for row in dataset.select_split(read_manifest(&directory.join("manifest.json"))?) {
        let path = directory.join(&row.file);
        let photo = block_in_place(|| engine.read_photo(&fs::read(&path)?, &language_model))?;
        let outputs = [
            photo
                .blocks
                .iter()
                .map(TextBlock::get_readable_text)
                .join("\n"),
            run_plain_tesseract(&path, "3").await?,
            run_plain_tesseract(&path, "11").await?,
        ];
        if row.segments.is_empty() {
            let mut has_output = outputs.map(|output| !output.trim().is_empty());
            has_output[0] = !photo.blocks.is_empty();
            totals.add_textless_photo(has_output);
        } else {
            totals.add_photo(&row, &outputs);
        }
    }
    totals.print();
    Ok(())
}

fn read_manifest(path: &Path) -> Result<Vec<Row>> {
    let json = fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
    Ok(serde_json::from_slice(&json)?)
}

impl Totals {
    fn add_textless_photo(&mut self, has_output: [bool; 3]) {
        self.textless_count += 1;
        for (count, has_output) in self.false_positive_counts.iter_mut().zip(has_output) {
            *count += usize::from(has_output);
        }
    }

    fn add_photo(&mut self, row: &Row, outputs: &[String; 3]) {
        let dishes = row
            .segments
            .iter()
            .filter_map(|line| line.iter().collect_tuple())
            .collect_vec();
        self.dish_count += dishes.len();
        for (index, output) in outputs.iter().enumerate() {
            for category in [ALL_CATEGORIES, &row.category] {
                let errors = self
                    .errors_by_category
                    .entry(category.to_owned())
                    .or_default();
                errors[index].add_page(&row.segments.concat(), output);
            }
            self.paired_counts[index] += count_paired_dishes(&dishes, output);
        }
    }

    fn print(&self) {
        print_row("", SYSTEMS.map(String::from));
        for (category, errors) in &self.errors_by_category {
            let label = format!("CER, {category} ({} characters)", errors[0].character_count);
            print_row(
                &label,
                errors.map(|count| format!("{:.1}%", count.calculate_percentage())),
            );
        }
        let paired = self
            .paired_counts
            .map(|count| format!("{count}/{}", self.dish_count));
        print_row("dishes with their exact price", paired);
        let false_positives = self
            .false_positive_counts
            .map(|count| format!("{count}/{}", self.textless_count));
        print_row("photos without text that gave output", false_positives);
    }
}

/// Counts the dishes whose price is on an output line that resembles no other dish more.
fn count_paired_dishes(dishes: &[(&String, &String)], output: &str) -> usize {
    let get_digits = |text: &str| text.matches(char::is_numeric).collect::<String>();
    let find_paired_dish = |line: &str| {
        let name = line.split(char::is_numeric).next()?;
        let dish = dishes
            .iter()
            .min_by_key(|(dish, _)| strsim::levenshtein(dish, name.trim()))?;
        (get_digits(line) == get_digits(dish.1)).then_some(dish)
    };
    output.lines().filter_map(find_paired_dish).unique().count()
}

fn print_row(label: &str, [champa, psm_3, psm_11]: [String; 3]) {
    println!("  {label:<44}{champa:>9}{psm_3:>9}{psm_11:>9}");
}
