export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

/** Keeps partials up to 14 kHz, and all files under 12 MB. */
export const SAMPLE_RATE = 32_000;

/** The length of a decaying note, which is also the period at which it repeats. */
export const DECAYING_FRAME_COUNT = 3 * SAMPLE_RATE;

const KERNEL_RADIUS = 16;
const KERNEL_STEPS_PER_FRAME = 1000;
/** The fraction of the lower Nyquist frequency that the kernel passes. */
const KERNEL_BANDWIDTH = 0.9;

const MAX_PEAK = 0.9;
const MAX_RMS = 0.25;
/** The damper that ends a decaying note. */
const RELEASE_FRAME_COUNT = 0.5 * SAMPLE_RATE;

/** Returns the Hann window at `position`, from -1 to 1. */
export function calculateHannWeight(position: number): number {
  return 0.5 + 0.5 * Math.cos(Math.PI * position);
}

const kernelsBySourceRate = new Map<number, Float32Array>();

/** Returns one side of a windowed sinc low-pass filter. */
function createKernel(sourceRate: number): Float32Array {
  const cutoff = KERNEL_BANDWIDTH * Math.min(1, SAMPLE_RATE / sourceRate);
  return new Float32Array(KERNEL_RADIUS * KERNEL_STEPS_PER_FRAME + 1).map((_, index) => {
    const distance = index / KERNEL_STEPS_PER_FRAME;
    const sinc =
      index === 0 ? cutoff : Math.sin(Math.PI * cutoff * distance) / (Math.PI * distance);
    return sinc * calculateHannWeight(distance / KERNEL_RADIUS);
  });
}

function interpolateFrame(samples: Float32Array, position: number, kernel: Float32Array): number {
  const start = Math.ceil(position - KERNEL_RADIUS);
  let index = (start + samples.length) % samples.length;
  let kernelIndex = Math.round((start - position) * KERNEL_STEPS_PER_FRAME);
  let sum = 0;
  while (kernelIndex < kernel.length) {
    sum += samples[index] * kernel[Math.abs(kernelIndex)];
    index = index + 1 < samples.length ? index + 1 : 0;
    kernelIndex += KERNEL_STEPS_PER_FRAME;
  }
  return sum;
}

/** Returns `frameCount` frames read from fractional positions of `source`, which wraps around. */
export function resampleSignal(
  source: Signal,
  frameCount: number,
  getSourcePosition: (frameIndex: number) => number,
): Float32Array {
  const { samples, sampleRate } = source;
  const kernel = kernelsBySourceRate.get(sampleRate) ?? createKernel(sampleRate);
  kernelsBySourceRate.set(sampleRate, kernel);

  const output = new Float32Array(frameCount);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++)
    output[frameIndex] = interpolateFrame(samples, getSourcePosition(frameIndex), kernel);
  return output;
}

/** Gives every sample the same loudness, as far as its peak allows. */
export function normalizeLevel(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0);
  const rms = Math.sqrt(samples.reduce((sum, value) => sum + value ** 2, 0) / samples.length);
  const gain = Math.min(MAX_PEAK / peak, MAX_RMS / rms);
  return samples.map((value) => value * gain);
}

export function applyRelease(samples: Float32Array): Float32Array {
  const releaseStart = samples.length - RELEASE_FRAME_COUNT;
  return samples.map(
    (value, index) =>
      value * calculateHannWeight(Math.max(0, index - releaseStart) / RELEASE_FRAME_COUNT),
  );
}
