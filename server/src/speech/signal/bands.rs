//! The level in a few wide bands, up to the frequencies of /s/.

use std::ops::Range;
use std::sync::LazyLock;

use ndarray::Array2;

use super::spectrum::{
    compute_power_spectrogram, create_hann_window, create_triangular_filters, list_mel_edges,
};

pub const BAND_COUNT: usize = 14;
/// The level of silence.
pub const MIN_BAND_LEVEL: f32 = -6.5;

const FREQUENCY_RANGE_HZ: Range<f32> = 60.0..7800.0;
const WINDOW_LENGTH: usize = 512;

static FILTERS: LazyLock<Array2<f32>> = LazyLock::new(|| {
    create_triangular_filters(
        &list_mel_edges(FREQUENCY_RANGE_HZ, BAND_COUNT),
        WINDOW_LENGTH,
    )
});

/// Returns a matrix of frames by bands, in bels relative to its highest value.
pub fn compute_band_levels(samples: &[f32]) -> Array2<f32> {
    let window = create_hann_window(WINDOW_LENGTH);
    let powers = compute_power_spectrogram(samples, &window, WINDOW_LENGTH).dot(&*FILTERS);
    let peak = powers.iter().copied().fold(f32::MIN_POSITIVE, f32::max);
    powers.mapv(|power| (power / peak).log10().max(MIN_BAND_LEVEL))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::speech::signal::test_signals::{create_noise, create_silence, create_vowel};

    #[test]
    fn only_a_fricative_reaches_the_highest_band() {
        let levels =
            compute_band_levels(&[create_noise(0.1, 0.1), create_vowel(0.1, 150.0)].concat());

        assert!(levels[[5, BAND_COUNT - 1]] > levels[[15, BAND_COUNT - 1]] + 2.0);
    }

    #[test]
    fn digital_silence_has_the_minimum_level() {
        let levels = compute_band_levels(&create_silence(0.1));

        assert!(levels.iter().all(|&level| level == MIN_BAND_LEVEL));
    }
}
