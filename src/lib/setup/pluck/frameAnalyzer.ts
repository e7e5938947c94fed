import { createPitchDetector, type PitchReading } from "@/lib/pitch";
import { createDcBlocker } from "@/lib/pitch/dcBlocker";
import { createDecimator } from "@/lib/pitch/decimator";
import { createOnsetDetector, ONSET_BLOCK_MS } from "@/lib/pitch/onsetDetector";
import { createSlidingWindow } from "@/lib/pitch/slidingWindow";

/** A converter's ceiling can lie slightly below full scale. */
const CLIPPING_AMPLITUDE = 0.98;

export interface AudioFrame {
  /** Position in the audio stream. */
  timeMs: number;
  isOnset: boolean;
  reading: PitchReading | null;
  /** Mean square of the samples. */
  power: number;
  isClipped: boolean;
}

function calculatePower(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index] * samples[index];
  return energy / samples.length;
}

function detectClipping(samples: Float32Array): boolean {
  const { length } = samples;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    if (sample >= CLIPPING_AMPLITUDE || sample <= -CLIPPING_AMPLITUDE) return true;
  }
  return false;
}

/**
 * Returns a function that takes buffers of any length, and calls `onFrame` every 8 ms. It detects
 * onsets itself, because the pitch detector reports none for a sound without a pitch.
 */
export function createFrameAnalyzer(
  sampleRate: number,
  onFrame: (frame: AudioFrame) => void,
): (samples: Float32Array) => void {
  const blockLength = Math.round((sampleRate * ONSET_BLOCK_MS) / 1000);
  const blocks = createSlidingWindow(blockLength, 1);
  const pitchDetector = createPitchDetector(sampleRate);
  const decimator = createDecimator(sampleRate);
  const dcBlocker = createDcBlocker(decimator.outputSampleRate);
  const onsetDetector = createOnsetDetector();
  let timeMs = 0;

  function processBlock(block: Float32Array): void {
    const decimated = decimator.processBuffer(block);
    dcBlocker.filterInPlace(decimated);
    timeMs += (1000 * blockLength) / sampleRate;
    onFrame({
      timeMs,
      isOnset: onsetDetector.processBlock(decimated),
      reading: pitchDetector.processBuffer(block),
      power: calculatePower(decimated),
      isClipped: detectClipping(block),
    });
  }

  return (samples) => blocks.appendSamples(samples, processBlock);
}
