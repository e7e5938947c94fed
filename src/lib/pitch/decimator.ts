import { createRange } from "@/lib/math";
import { calculateSum } from "@/lib/statistics";

/** The lowest output rate that leaves a filter transition band above G7 (3136 Hz). */
const MINIMUM_OUTPUT_RATE = 8000;
/** The -6 dB frequency of the low-pass filter, as a fraction of the output rate. */
const CUTOFF_RATIO = 0.4;
/** Half of the filter length, in output samples. Keeps aliases below the cutoff under -45 dB. */
const FILTER_HALF_LENGTH = 4;

interface Decimator {
  outputSampleRate: number;
  /** Returns the output samples that `samples` completes. Non-finite values become 0. */
  processBuffer(samples: Float32Array): Float32Array;
}

/** Returns a Hamming-windowed sinc filter of even length with unity gain at 0 Hz. */
function designLowPassFilter(factor: number): number[] {
  const halfLength = FILTER_HALF_LENGTH * factor;
  const taps = createRange(-halfLength, halfLength).map((index) => {
    const offset = index + 0.5;
    const sinc = Math.sin((2 * Math.PI * CUTOFF_RATIO * offset) / factor) / offset;
    return sinc * (0.54 + 0.46 * Math.cos((Math.PI * offset) / halfLength));
  });
  const gain = calculateSum(taps);
  return taps.map((tap) => tap / gain);
}

/** Returns the filter output for the input at `start`. Symmetric taps share a multiplication. */
function applyFilter(taps: number[], input: Float32Array, start: number): number {
  let sum = 0;
  for (let left = start, right = start + taps.length - 1; left < right; left++, right--) {
    sum += taps[left - start] * (input[left] + input[right]);
  }
  return Number.isFinite(sum) ? sum : 0;
}

/** Returns a streaming decimator to about 8 kHz, by an integer factor. */
export function createDecimator(sampleRate: number): Decimator {
  const factor = Math.max(1, Math.floor(sampleRate / MINIMUM_OUTPUT_RATE));
  const taps = designLowPassFilter(factor);
  let remainder = new Float32Array(0);

  function processBuffer(samples: Float32Array): Float32Array {
    const input = new Float32Array(remainder.length + samples.length);
    input.set(remainder);
    input.set(samples, remainder.length);
    const outputLength = Math.max(0, Math.floor((input.length - taps.length) / factor) + 1);
    const output = new Float32Array(outputLength);
    for (let index = 0; index < outputLength; index++) {
      output[index] = applyFilter(taps, input, index * factor);
    }
    remainder = input.slice(outputLength * factor);
    return output;
  }

  return { outputSampleRate: sampleRate / factor, processBuffer };
}
