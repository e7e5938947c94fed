/** The block duration that the block counts below assume. */
export const ONSET_BLOCK_MS = 8;
/** 40 ms is longer than a period of B0, so that the cycles of a low note are not onsets. */
const NOTE_ONSET_THRESHOLD: OnsetThreshold = { referenceBlockCount: 5, powerRatio: 3 };
/** 64 ms: one attack gives one onset. */
const REFRACTORY_BLOCK_COUNT = 8;
/** -100 dBFS: quantization noise after digital silence is not an onset. */
const MINIMUM_POWER = 1e-10;

/** An onset exceeds the loudest of the previous `referenceBlockCount` blocks by `powerRatio`. */
interface OnsetThreshold {
  referenceBlockCount: number;
  powerRatio: number;
}

interface OnsetDetector {
  /** Returns whether an attack began in `block` or the one before. Expects no DC offset. */
  processBlock(block: Float32Array): boolean;
}

/** Returns a function that takes each block's power and returns whether it rose abruptly. */
function createRiseDetector({
  referenceBlockCount,
  powerRatio,
}: OnsetThreshold): (power: number) => boolean {
  // Infinity: a sound that is present from the first sample has no onset.
  const referencePowers = Array.from({ length: referenceBlockCount }, () => Infinity);
  // The previous block is not yet a reference, because an attack can span two blocks.
  let previousPower = Infinity;
  return (power) => {
    const hasRisen = power > powerRatio * Math.max(MINIMUM_POWER, ...referencePowers);
    referencePowers.shift();
    referencePowers.push(previousPower);
    previousPower = power;
    return hasRisen;
  };
}

/**
 * Detects a rise in the power of the signal or of its first difference. The difference emphasizes
 * high frequencies, which reveals a pluck while an equally loud string still rings.
 */
export function createOnsetDetector(threshold = NOTE_ONSET_THRESHOLD): OnsetDetector {
  const detectSignalRise = createRiseDetector(threshold);
  const detectDifferenceRise = createRiseDetector(threshold);
  let blocksSinceOnset = Infinity;

  function processBlock(block: Float32Array): boolean {
    const { length } = block;
    let signalEnergy = 0;
    let differenceEnergy = 0;
    let previousSample = block[0];
    for (let index = 0; index < length; index++) {
      const sample = block[index];
      const difference = sample - previousSample;
      signalEnergy += sample * sample;
      differenceEnergy += difference * difference;
      previousSample = sample;
    }
    const hasSignalRisen = detectSignalRise(signalEnergy / length);
    const hasDifferenceRisen = detectDifferenceRise(differenceEnergy / length);
    blocksSinceOnset++;
    const isOnset =
      (hasSignalRisen || hasDifferenceRisen) && blocksSinceOnset >= REFRACTORY_BLOCK_COUNT;
    if (isOnset) blocksSinceOnset = 0;
    return isOnset;
  }

  return { processBlock };
}
