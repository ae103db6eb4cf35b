//! Band-limited sample rate conversion in the frequency domain.

use std::cell::RefCell;

use realfft::RealFftPlanner;

/// A block of 20 ms has a whole number of samples at 16, 22.05, 44.1 and 48 kHz.
const BLOCKS_PER_SECOND: u32 = 50;

thread_local! {
    /// Caches plans, which cost more to make than to run.
    static PLANNER: RefCell<RealFftPlanner<f32>> = RefCell::default();
}

/// Both rates are in hertz and must be multiples of 50.
pub fn resample(samples: &[f32], input_rate: u32, output_rate: u32) -> Vec<f32> {
    let input_block_length = (input_rate / BLOCKS_PER_SECOND) as usize;
    let output_block_length = (output_rate / BLOCKS_PER_SECOND) as usize;
    // The extra block keeps the end from wrapping around to the start; a power of two is fast.
    let block_count = (samples.len().div_ceil(input_block_length) + 1).next_power_of_two();
    let (forward, inverse) = PLANNER.with_borrow_mut(|planner| {
        (
            planner.plan_fft_forward(block_count * input_block_length),
            planner.plan_fft_inverse(block_count * output_block_length),
        )
    });

    let mut input = forward.make_input_vec();
    input[..samples.len()].copy_from_slice(samples);
    let mut spectrum = forward.make_output_vec();
    forward
        .process(&mut input, &mut spectrum)
        .expect("the buffers have the planned lengths");

    spectrum.truncate(inverse.complex_len() - 1);
    spectrum.resize(inverse.complex_len(), 0.0.into());
    let mut output = inverse.make_output_vec();
    inverse
        .process(&mut spectrum, &mut output)
        .expect("the first and last bins are real");

    output.truncate(samples.len() * output_block_length / input_block_length);
    output
        .iter()
        .map(|sample| sample / input.len() as f32)
        .collect()
}

#[cfg(test)]
mod tests {
    use std::f32::consts::TAU;

    use super::*;
    use crate::audio::waveform::measure_rms;

    fn generate_sine(frequency: f32, sample_rate: u32) -> Vec<f32> {
        (0..sample_rate / 10)
            .map(|index| (TAU * frequency * index as f32 / sample_rate as f32).sin())
            .collect()
    }

    #[test]
    fn keeps_frequency_amplitude_and_duration() {
        let output = resample(&generate_sine(440.0, 22_050), 22_050, 16_000);
        let expected = generate_sine(440.0, 16_000);
        let errors: Vec<f32> = itertools::zip_eq(output, expected)
            .map(|(actual, expected)| actual - expected)
            .collect();
        assert!(measure_rms(&errors) < 0.01);
    }

    #[test]
    fn removes_frequencies_above_the_new_nyquist_frequency() {
        let output = resample(&generate_sine(10_000.0, 22_050), 22_050, 16_000);
        assert!(measure_rms(&output) < 0.01);
    }
}
