import { clamp, createRange } from "@/lib/math";

import {
  concatenateSegments,
  createNoise,
  createPluck,
  mixSignals,
  type Segment,
  type Signal,
} from "./synthesis";

const START_OFFSETS_CENTS = [-32, 21, -14, 27, -22, 16];
const ROUND_COUNT = 200;
const PLUCK_DURATION_S = 2.2;
const PEG_TURN = { startS: 0.5, durationS: 1.3 };
const ROOM_NOISE_AMPLITUDE = 0.001;

/** A pluck during which the peg moves the string from `fromCents` to `toCents`. */
function createPegTurn(targetHz: number, fromCents: number, toCents: number): Segment {
  function getDetuneCents(timeS: number): number {
    const progress = clamp((timeS - PEG_TURN.startS) / PEG_TURN.durationS, 0, 1);
    return toCents + (fromCents - toCents) * (1 - progress) ** 2;
  }

  return { signal: createPluck(targetHz, { getDetuneCents }), durationS: PLUCK_DURATION_S };
}

/** A player who brings each of `targetsHz` into tune with two plucks, and then starts again. */
export function createTuningDemo(targetsHz: number[]): Signal {
  const roundSegments = targetsHz.flatMap((targetHz, index) => {
    const startCents = START_OFFSETS_CENTS[index % START_OFFSETS_CENTS.length];
    return [
      createPegTurn(targetHz, startCents, startCents / 3),
      createPegTurn(targetHz, startCents / 3, 0),
    ];
  });
  const segments = createRange(0, ROUND_COUNT).flatMap(() => roundSegments);
  return mixSignals(concatenateSegments(segments), createNoise(ROOM_NOISE_AMPLITUDE));
}
