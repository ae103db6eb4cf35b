//! Reads the little-endian binary files of a CMU Sphinx model.

use anyhow::{Context, Result};

const TEXT_HEADER_END: &[u8] = b"endhdr\n";
/// The byte order mark, three dimensions and the length of each of three streams.
const GAUSSIAN_HEADER_BYTES: usize = 7 * size_of::<u32>();

pub struct ByteReader<'a> {
    pub remainder: &'a [u8],
}

impl<'a> ByteReader<'a> {
    pub fn read_bytes(&mut self, byte_count: usize) -> Result<&'a [u8]> {
        self.remainder
            .split_off(..byte_count)
            .context("the file is truncated")
    }

    pub fn read_integer(&mut self) -> Result<usize> {
        Ok(u32::from_le_bytes(self.read_bytes(size_of::<u32>())?.try_into()?) as usize)
    }

    /// Reads a length and that many bytes.
    pub fn read_block(&mut self) -> Result<&'a [u8]> {
        let byte_count = self.read_integer()?;
        self.read_bytes(byte_count)
    }

    /// Consumes `terminator` without returning it.
    pub fn read_until(&mut self, terminator: &[u8]) -> Result<&'a [u8]> {
        let length = self
            .remainder
            .windows(terminator.len())
            .position(|window| window == terminator);
        let bytes = self.read_bytes(length.context("a terminator is missing")?)?;
        self.read_bytes(terminator.len())?;
        Ok(bytes)
    }
}

/// Parses `means` or `variances`: codebook by stream by Gaussian by coefficient.
pub fn parse_gaussian_parameters(bytes: &[u8]) -> Result<Vec<f32>> {
    let mut reader = ByteReader { remainder: bytes };
    reader.read_until(TEXT_HEADER_END)?;
    reader.read_bytes(GAUSSIAN_HEADER_BYTES)?;
    let value_count = reader.read_integer()?;
    let (values, _) = reader
        .read_bytes(value_count * size_of::<f32>())?
        .as_chunks();
    Ok(values.iter().copied().map(f32::from_le_bytes).collect())
}

/// Parses `sendump`: quantised weights, stream by Gaussian by senone.
pub fn parse_mixture_weights(bytes: &[u8]) -> Result<Vec<u8>> {
    let mut reader = ByteReader { remainder: bytes };
    // An empty string ends the comments.
    while !reader.read_block()?.is_empty() {}
    let _gaussian_count = reader.read_integer()?;
    let _senone_count = reader.read_integer()?;
    Ok(reader.remainder.to_vec())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_gaussian_file(declared_count: u32, value: f32) -> Vec<u8> {
        [
            b"s3\nendhdr\n".as_slice(),
            &[0; GAUSSIAN_HEADER_BYTES],
            &declared_count.to_le_bytes(),
            &value.to_le_bytes(),
        ]
        .concat()
    }

    #[test]
    fn parses_the_values_after_the_header() {
        assert_eq!(
            parse_gaussian_parameters(&create_gaussian_file(1, 2.5)).unwrap(),
            [2.5]
        );
    }

    #[test]
    fn rejects_a_truncated_file() {
        let error = parse_gaussian_parameters(&create_gaussian_file(2, 2.5)).unwrap_err();

        assert_eq!(error.to_string(), "the file is truncated");
    }
}
