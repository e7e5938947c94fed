import type { Point } from "../geometry";
import { clamp } from "../math";
import type { TunerReading } from "./tunerState";

export const HISTORY_DURATION_MS = 8000;

/** About three points of scrolling on a phone. */
export const SAMPLE_INTERVAL_MS = 80;

/** Samples that are further apart belong to separate notes. */
const MAX_GAP_MS = 350;

interface PitchSample {
  timeMs: number;
  reading: TunerReading;
}

interface PitchHistory {
  /** The time at the graph's right edge. */
  endTimeMs: number;
  samples: PitchSample[];
}

export const EMPTY_HISTORY: PitchHistory = { endTimeMs: 0, samples: [] };

interface Plot {
  width: number;
  height: number;
  /** The offset at the top edge. Larger ones are drawn along the edge. */
  rangeCents: number;
}

interface Trace {
  inTunePath: string;
  outOfTunePath: string;
  /** The newest sample, unless the history is empty. */
  head?: Point & { isInTune: boolean };
}

/** Returns `EMPTY_HISTORY` itself once the last sample has expired, so that silence redraws nothing. */
export function advanceHistory(
  history: PitchHistory,
  timeMs: number,
  reading: TunerReading | null,
): PitchHistory {
  const samples = history.samples.filter((sample) => timeMs - sample.timeMs <= HISTORY_DURATION_MS);
  if (reading) samples.push({ timeMs, reading });
  return samples.length > 0 ? { endTimeMs: timeMs, samples } : EMPTY_HISTORY;
}

/** Returns SVG paths of the history, which break at a pause and at a change of target. */
export function createTrace(
  { endTimeMs, samples }: PitchHistory,
  { width, height, rangeCents }: Plot,
): Trace {
  const trace: Trace = { inTunePath: "", outOfTunePath: "" };

  samples.forEach(({ timeMs, reading }, index) => {
    const x = roundCoordinate(width * (1 - (endTimeMs - timeMs) / HISTORY_DURATION_MS));
    const cents = calculateMedianCents(samples, index);
    const y = roundCoordinate((height / 2) * (1 - clamp(cents / rangeCents, -1, 1)));
    const isInTune = reading.direction === "inTune";
    const { head } = trace;
    if (head && areSamplesConnected(samples[index - 1], samples[index])) {
      trace[isInTune ? "inTunePath" : "outOfTunePath"] += `M${head.x} ${head.y}L${x} ${y}`;
    }
    trace.head = { x, y, isInTune };
  });
  return trace;
}

/** A three-sample median filter: it removes the spike of a pluck, and leaves a peg turn unchanged. */
function calculateMedianCents(samples: PitchSample[], index: number): number {
  const previous = samples[index - 1];
  const sample = samples[index];
  const next = samples[index + 1];
  if (
    !previous ||
    !next ||
    !areSamplesConnected(previous, sample) ||
    !areSamplesConnected(sample, next)
  )
    return sample.reading.cents;
  const lowCents = Math.min(previous.reading.cents, next.reading.cents);
  const highCents = Math.max(previous.reading.cents, next.reading.cents);
  return clamp(sample.reading.cents, lowCents, highCents);
}

function areSamplesConnected(previous: PitchSample, next: PitchSample): boolean {
  return (
    previous.reading.target === next.reading.target && next.timeMs - previous.timeMs <= MAX_GAP_MS
  );
}

/** Short numbers keep the path cheap to build and to parse. */
function roundCoordinate(coordinate: number): number {
  return Math.round(10 * coordinate) / 10;
}
