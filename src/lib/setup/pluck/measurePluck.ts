import { calculateCents } from "@/lib/music/cents";
import { calculateMean, calculateMedian, calculateQuantile } from "@/lib/statistics";

/** A pluck starts sharp and has settled by `startMs`. The measurement ends at `endMs`. */
export const PITCH_WINDOW = { startMs: 500, endMs: 1100 } as const;

/** A note has ended when its power is 40 dB below its peak. */
const SUSTAIN_POWER_RATIO = 1e-4;
/** The detector reports a note for about this long after its end. */
const DETECTOR_RELEASE_MS = 200;
/** A wider spread is speech or a rattle, and not a stable pitch. */
const MAX_SPREAD_CENTS = 15;

export interface PluckFrame {
  /** Time since the onset. */
  timeMs: number;
  frequencyHz: number | null;
  /** Mean square of the samples. */
  power: number;
  isClipped: boolean;
}

export interface PluckPitch {
  frequencyHz: number;
  /** Interquartile range of the readings. */
  spreadCents: number;
}

export interface Pluck {
  /** Null when the sound has no stable pitch. */
  pitch: PluckPitch | null;
  /** RMS level before `PITCH_WINDOW`, in dBFS. */
  levelDb: number;
  /** At most `PITCH_WINDOW.endMs`. */
  sustainMs: number;
  isClipped: boolean;
}

export function calculateLevelDb(frames: readonly { power: number }[]): number {
  return 10 * Math.log10(calculateMean(frames.map((frame) => frame.power)));
}

function getEndMs(frames: PluckFrame[]): number {
  return Math.max(0, ...frames.map((frame) => frame.timeMs));
}

/** The power marks the end in a quiet room, and the loss of the pitch marks it in noise. */
function measureSustainMs(frames: PluckFrame[]): number {
  const minimumPower = SUSTAIN_POWER_RATIO * Math.max(...frames.map((frame) => frame.power));
  const powerEndMs = getEndMs(frames.filter((frame) => frame.power >= minimumPower));
  const pitchEndMs = getEndMs(frames.filter((frame) => frame.frequencyHz !== null));
  const releaseMs = pitchEndMs < getEndMs(frames) ? DETECTOR_RELEASE_MS : 0;
  return Math.round(Math.max(0, Math.min(powerEndMs, pitchEndMs - releaseMs, PITCH_WINDOW.endMs)));
}

function getFrequenciesHz(frames: PluckFrame[], startMs: number, endMs: number): number[] {
  return frames
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
    .flatMap((frame) => frame.frequencyHz ?? []);
}

function measurePitch(frames: PluckFrame[], sustainMs: number): PluckPitch | null {
  // A choked note can end before its first reading.
  const endMs = Math.max(sustainMs, DETECTOR_RELEASE_MS);
  const settledHz = getFrequenciesHz(frames, PITCH_WINDOW.startMs, endMs);
  const frequenciesHz =
    settledHz.length > 0 ? settledHz : getFrequenciesHz(frames, endMs / 2, endMs);
  if (frequenciesHz.length === 0) return null;

  const spreadCents = calculateCents(
    calculateQuantile(frequenciesHz, 0.75),
    calculateQuantile(frequenciesHz, 0.25),
  );
  if (spreadCents > MAX_SPREAD_CENTS) return null;
  return { frequencyHz: calculateMedian(frequenciesHz), spreadCents };
}

/**
 * Measures the `frames` that follow one onset. The pitch is the median over `PITCH_WINDOW`, or over
 * the second half of a note that ends before it.
 */
export function measurePluck(frames: PluckFrame[]): Pluck {
  const sustainMs = measureSustainMs(frames);
  return {
    pitch: measurePitch(frames, sustainMs),
    levelDb: calculateLevelDb(frames.filter((frame) => frame.timeMs < PITCH_WINDOW.startMs)),
    sustainMs,
    isClipped: frames.some((frame) => frame.isClipped),
  };
}
