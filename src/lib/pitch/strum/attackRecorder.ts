import { createDcBlocker } from "../dcBlocker";
import { createDecimator } from "../decimator";
import { createOnsetDetector, ONSET_BLOCK_MS } from "../onsetDetector";
import { createSlidingWindow } from "../slidingWindow";

/** The last string of a strum has started by then, and the pick noise has decayed. */
const WINDOW_START_MS = 144;
/** Centres the longest window on 0.8 s, where a plucked string has settled. */
export const WINDOW_END_MS = 1440;
/** Resolves mains harmonics from the noise between them. */
const BACKGROUND_MS = 480;
/** The background ends this long before the onset, which is reported late for a soft attack. */
const BACKGROUND_GAP_MS = 48;
/** 96 ms spans the beats between low strings. The low ratio detects a strum over ringing strings. */
const STRUM_ONSET_THRESHOLD = { referenceBlockCount: 12, powerRatio: 2.4 };
/** An onset within this time of the previous one is the next string of the same strum. */
const MAXIMUM_STRING_INTERVAL_MS = 240;

/** One pluck or strum. Its samples are at the recorder's `sampleRate`. */
export interface Attack {
  /** Time since the first onset: a multiple of `ONSET_BLOCK_MS`, from 0 to `WINDOW_END_MS`. */
  ageMs: number;
  /** From `WINDOW_START_MS` to `ageMs`. */
  samples: Float32Array;
  /** The sound before the onset. */
  backgroundSamples: Float32Array;
}

interface AttackRecorder {
  sampleRate: number;
  /** Calls `onProgress` after each block of an attack. */
  processBuffer(samples: Float32Array, onProgress: (attack: Attack) => void): void;
}

/** Decimates a stream as it arrives, and retains only the latest attack: about 80 kB. */
export function createAttackRecorder(inputSampleRate: number): AttackRecorder {
  const decimator = createDecimator(inputSampleRate);
  const sampleRate = decimator.outputSampleRate;
  const blockLength = Math.ceil((sampleRate * ONSET_BLOCK_MS) / 1000);
  const countSamples = (durationMs: number): number => (blockLength * durationMs) / ONSET_BLOCK_MS;
  const historyBlockCount = (BACKGROUND_MS + BACKGROUND_GAP_MS) / ONSET_BLOCK_MS;
  const history = createSlidingWindow(blockLength, historyBlockCount);
  const dcBlocker = createDcBlocker(sampleRate);
  const onsetDetector = createOnsetDetector(STRUM_ONSET_THRESHOLD);
  let recording = new Float32Array(0);
  let backgroundSamples = new Float32Array(0);
  let ageMs = Infinity;
  let latestOnsetAgeMs = Infinity;

  function startAttack(): void {
    ageMs = 0;
    recording = new Float32Array(countSamples(WINDOW_END_MS));
    const latestSamples = history.getLatestBlocks(historyBlockCount);
    backgroundSamples = latestSamples.slice(0, countSamples(BACKGROUND_MS));
  }

  function recordBlock(block: Float32Array): Attack | null {
    if (ageMs < WINDOW_END_MS) recording.set(block, countSamples(ageMs));
    ageMs += ONSET_BLOCK_MS;
    latestOnsetAgeMs += ONSET_BLOCK_MS;
    if (onsetDetector.processBlock(block)) {
      if (latestOnsetAgeMs > MAXIMUM_STRING_INTERVAL_MS) startAttack();
      latestOnsetAgeMs = 0;
    }
    if (ageMs > WINDOW_END_MS) return null;
    const samples = recording.subarray(countSamples(WINDOW_START_MS), countSamples(ageMs));
    return { ageMs, samples, backgroundSamples };
  }

  function processBuffer(samples: Float32Array, onProgress: (attack: Attack) => void): void {
    const decimated = decimator.processBuffer(samples);
    dcBlocker.filterInPlace(decimated);
    history.appendSamples(decimated, (block) => {
      const attack = recordBlock(block);
      if (attack) onProgress(attack);
    });
  }

  return { sampleRate, processBuffer };
}
