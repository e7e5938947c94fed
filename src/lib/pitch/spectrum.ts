import FFT from "fft.js";

export interface Spectrum {
  /** Power per bin from 0 Hz. A sine of amplitude A at a bin's frequency has power A². */
  powers: number[];
  binWidthHz: number;
  /** The reciprocal of the window duration. A sine's main lobe is four times as wide. */
  resolutionHz: number;
}

interface SpectrumAnalyzer {
  /** Returns the Hann-windowed spectrum of `samples`. The next call overwrites its `powers`. */
  computeSpectrum(samples: Float32Array): Spectrum;
}

/** Returns a Hann window, scaled so that a sine's spectral magnitude equals its amplitude. */
function createHannWindow(length: number): number[] {
  const window: number[] = [];
  for (let index = 0; index < length; index++) {
    window.push((2 - 2 * Math.cos((2 * Math.PI * (index + 0.5)) / length)) / length);
  }
  return window;
}

/** The FFT size is the first power of two that holds `maximumSampleCount`; input is zero-padded. */
export function createSpectrumAnalyzer(
  sampleRate: number,
  maximumSampleCount: number,
): SpectrumAnalyzer {
  const fftSize = 2 ** Math.ceil(Math.log2(maximumSampleCount));
  const binCount = fftSize / 2;
  const fft = new FFT(fftSize);
  // Hermes indexes plain arrays faster than typed arrays.
  const input = Array.from({ length: fftSize }, () => 0);
  const output: number[] = fft.createComplexArray();
  const powers = Array.from({ length: binCount }, () => 0);
  let window: number[] = [];

  function computeSpectrum(samples: Float32Array): Spectrum {
    const { length } = samples;
    if (window.length !== length) {
      window = createHannWindow(length);
      input.fill(0, length);
    }
    for (let index = 0; index < length; index++) input[index] = samples[index] * window[index];
    fft.realTransform(output, input);
    for (let bin = 0; bin < binCount; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      powers[bin] = real * real + imaginary * imaginary;
    }
    return { powers, binWidthHz: sampleRate / fftSize, resolutionHz: sampleRate / length };
  }

  return { computeSpectrum };
}
