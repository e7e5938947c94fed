import { createDcBlocker } from "./dcBlocker";
import { createDecimator } from "./decimator";
import { createNoteTracker, type PitchReading } from "./noteTracker";
import { createOnsetDetector, ONSET_BLOCK_MS } from "./onsetDetector";
import { findPeaks } from "./peaks";
import { createSlidingWindow } from "./slidingWindow";
import { createSpectrumAnalyzer } from "./spectrum";

/** A microphone can start with zeros or fade in, which must not make ambient hum an attack. */
export const WARM_UP_MS = 190;
/** An onset is reported up to this many blocks after the attack began. */
const ONSET_DELAY_BLOCK_COUNT = 2;
/** 40 ms: the first window after an onset. */
const MINIMUM_WINDOW_BLOCK_COUNT = 5;
/** 192 ms: resolves the partials of B0, and lags a turning peg by half of that. */
const MAXIMUM_WINDOW_BLOCK_COUNT = 24;
/** 24 ms between spectra. */
const HOP_BLOCK_COUNT = 3;

export interface PitchDetector {
  /** Takes the next mono samples, of any length. Returns null when no note sounds. */
  processBuffer(samples: Float32Array): PitchReading | null;
}

/**
 * Returns a streaming detector of one note from B0 to G7. Readings do not depend on how the stream
 * is split into buffers. docs/measurements.md describes the stages.
 */
export function createPitchDetector(sampleRate: number): PitchDetector {
  if (!Number.isFinite(sampleRate) || sampleRate <= 0) {
    throw new RangeError(`sampleRate must be a positive finite number, received ${sampleRate}`);
  }
  const decimator = createDecimator(sampleRate);
  const { outputSampleRate } = decimator;
  const blockLength = Math.ceil((outputSampleRate * ONSET_BLOCK_MS) / 1000);
  const blockDurationMs = (1000 * blockLength) / outputSampleRate;
  const dcBlocker = createDcBlocker(outputSampleRate);
  const slidingWindow = createSlidingWindow(blockLength, MAXIMUM_WINDOW_BLOCK_COUNT);
  const onsetDetector = createOnsetDetector();
  const analyzer = createSpectrumAnalyzer(
    outputSampleRate,
    blockLength * MAXIMUM_WINDOW_BLOCK_COUNT,
  );
  const noteTracker = createNoteTracker();
  let timeMs = 0;
  let windowBlockCount = 0;
  let blocksUntilSpectrum = MAXIMUM_WINDOW_BLOCK_COUNT;

  function processBlock(block: Float32Array): void {
    timeMs += blockDurationMs;
    windowBlockCount = Math.min(windowBlockCount + 1, MAXIMUM_WINDOW_BLOCK_COUNT);
    blocksUntilSpectrum--;
    const isOnset = onsetDetector.processBlock(block);
    if (isOnset && timeMs > WARM_UP_MS) {
      // The window restarts at the onset, so that it contains nothing from before the note.
      windowBlockCount = ONSET_DELAY_BLOCK_COUNT;
      blocksUntilSpectrum = MINIMUM_WINDOW_BLOCK_COUNT - ONSET_DELAY_BLOCK_COUNT;
      noteTracker.registerOnset(timeMs - ONSET_DELAY_BLOCK_COUNT * blockDurationMs);
    }
    if (blocksUntilSpectrum > 0) return;

    blocksUntilSpectrum = HOP_BLOCK_COUNT;
    const spectrum = analyzer.computeSpectrum(slidingWindow.getLatestBlocks(windowBlockCount));
    noteTracker.processPeaks(findPeaks(spectrum), spectrum.resolutionHz, timeMs);
  }

  function processBuffer(samples: Float32Array): PitchReading | null {
    const decimated = decimator.processBuffer(samples);
    dcBlocker.filterInPlace(decimated);
    slidingWindow.appendSamples(decimated, processBlock);
    return noteTracker.getReading(timeMs);
  }

  return { processBuffer };
}
