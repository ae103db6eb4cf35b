//! Reads one split of the evaluation files.

use std::path::{Path, PathBuf};

use anyhow::{Result, ensure};
use clap::ValueEnum;
use serde::de::DeserializeOwned;

use crate::data_files::read_tsv;

#[derive(Debug, Clone, Copy, PartialEq, ValueEnum)]
pub enum Split {
    /// The 1st, 3rd, ... data rows
    Development,
    /// The 2nd, 4th, ... data rows
    Test,
}

pub struct Dataset {
    /// `DATA_DIRECTORY/evaluation`
    pub directory: PathBuf,
    pub split: Split,
}

impl Dataset {
    pub fn open(data_directory: &Path, split: Split) -> Result<Self> {
        let directory = data_directory.join("evaluation");
        ensure!(
            directory.is_dir(),
            "{} is not a directory",
            directory.display()
        );
        Ok(Self { directory, split })
    }

    /// Reads the split's rows of a tab-separated file. The fields of `Row` are column names.
    pub fn read_rows<Row: DeserializeOwned>(&self, relative_path: &str) -> Result<Vec<Row>> {
        let rows = read_tsv(&self.directory.join(relative_path))?;
        Ok(self.select_split(rows).collect())
    }

    pub fn select_split<T>(&self, rows: impl IntoIterator<Item = T>) -> impl Iterator<Item = T> {
        let first_index = usize::from(self.split == Split::Test);
        rows.into_iter().skip(first_index).step_by(2)
    }
}
