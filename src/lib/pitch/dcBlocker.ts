/** Below B0 (30.9 Hz), and high enough that a step in the offset settles within 50 ms. */
const CUTOFF_HZ = 20;

interface DcBlocker {
  filterInPlace(samples: Float32Array): void;
}

/** Returns a streaming one-pole high-pass filter. */
export function createDcBlocker(sampleRate: number): DcBlocker {
  const smoothingFactor = 1 - Math.exp((-2 * Math.PI * CUTOFF_HZ) / sampleRate);
  let offset = 0;

  function filterInPlace(samples: Float32Array): void {
    const { length } = samples;
    for (let index = 0; index < length; index++) {
      const filtered = samples[index] - offset;
      offset += smoothingFactor * filtered;
      samples[index] = filtered;
    }
  }

  return { filterInPlace };
}
