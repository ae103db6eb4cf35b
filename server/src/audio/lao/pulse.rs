//! Turns one period of monotone speech into a glottal pulse with the same spectral envelope.
//! Pulses can be repeated at any interval, which sets the pitch and leaves the formants in place.

use std::f32::consts::PI;
use std::sync::{Arc, LazyLock};

use realfft::num_complex::Complex32;
use realfft::{ComplexToReal, RealFftPlanner, RealToComplex};

/// Samples in one period of the 105 Hz monotone in which espeak-ng speaks.
pub const SOURCE_PERIOD: usize = 210;
/// Keeps the logarithm finite where espeak-ng generates no harmonics.
const MAGNITUDE_FLOOR: f32 = 0.005;

pub type Pulse = [f32; SOURCE_PERIOD];

static FORWARD_FFT: LazyLock<Arc<dyn RealToComplex<f32>>> =
    LazyLock::new(|| RealFftPlanner::new().plan_fft_forward(SOURCE_PERIOD));
static INVERSE_FFT: LazyLock<Arc<dyn ComplexToReal<f32>>> =
    LazyLock::new(|| RealFftPlanner::new().plan_fft_inverse(SOURCE_PERIOD));
/// The rising half of a Hann window.
static FADE_IN: LazyLock<[f32; SOURCE_PERIOD]> = LazyLock::new(|| {
    std::array::from_fn(|index| (1.0 - (PI * index as f32 / SOURCE_PERIOD as f32).cos()) / 2.0)
});

/// Returns the minimum-phase pulse of two consecutive periods. Its energy comes first and then
/// decays, as in a vocal tract, wherever in the glottal cycle the periods start.
pub fn extract_pulse(period: &[f32], next_period: &[f32]) -> Pulse {
    let cycle = std::array::from_fn(|index| {
        period[index] * FADE_IN[index] + next_period[index] * (1.0 - FADE_IN[index])
    });
    let log_magnitudes =
        compute_spectrum(cycle).map(|bin| bin.norm().max(MAGNITUDE_FLOOR).ln().into());

    // A minimum-phase signal has a causal cepstrum: fold the negative half onto the positive.
    let mut cepstrum = invert_spectrum(log_magnitudes);
    cepstrum[1..SOURCE_PERIOD / 2]
        .iter_mut()
        .for_each(|value| *value *= 2.0);
    cepstrum[SOURCE_PERIOD / 2 + 1..].fill(0.0);
    invert_spectrum(compute_spectrum(cepstrum).map(Complex32::exp))
}

type Spectrum = [Complex32; SOURCE_PERIOD / 2 + 1];

fn compute_spectrum(mut signal: [f32; SOURCE_PERIOD]) -> Spectrum {
    let mut spectrum = [Complex32::ZERO; _];
    FORWARD_FFT
        .process(&mut signal, &mut spectrum)
        .expect("the buffers have the planned lengths");
    spectrum
}

fn invert_spectrum(mut spectrum: Spectrum) -> [f32; SOURCE_PERIOD] {
    let mut signal = [0.0; SOURCE_PERIOD];
    INVERSE_FFT
        .process(&mut spectrum, &mut signal)
        .expect("the first and last bins are real");
    signal.map(|value| value / SOURCE_PERIOD as f32)
}
