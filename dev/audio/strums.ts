import { createRange } from "@/lib/math";
import { shiftByCents } from "@/lib/music/cents";
import { calculateNoteHz, parseNote, STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import { createRandomGenerator, type RandomGenerator } from "@/lib/random";

import {
  concatenateSegments,
  createPluck,
  delaySignal,
  mixSignals,
  type Signal,
} from "./synthesis";

/** Enough for the low E string to cover the first three partials of the high E string. */
const PARTIAL_COUNT = 12;
const STRING_AMPLITUDE = 0.06;

/** Returns the frequencies of space-separated `notes`, each moved by its entry in `offsetsCents`. */
export function parseFrequencies(notes: string, offsetsCents: number[] = []): number[] {
  return notes.split(" ").map((note, index) => {
    const noteHz = calculateNoteHz(parseNote(note).midi, STANDARD_REFERENCE_HZ);
    return shiftByCents(noteHz, offsetsCents[index] ?? 0);
  });
}

/** A string with a random level, pluck position, spectrum, stiffness and sustain. */
function createRandomPluck(frequencyHz: number, getRandom: RandomGenerator): Signal {
  const drawGain = (rangeDb: number): number => 10 ** ((rangeDb * (2 * getRandom() - 1)) / 20);
  const pluckPosition = 0.1 + 0.15 * getRandom();
  return createPluck(frequencyHz, {
    amplitude: STRING_AMPLITUDE * drawGain(3),
    partialAmplitudes: createRange(1, PARTIAL_COUNT + 1).map(
      (partialNumber) =>
        (drawGain(3) * Math.abs(Math.sin(Math.PI * partialNumber * pluckPosition))) / partialNumber,
    ),
    inharmonicity: 1.5e-5 * 10 ** getRandom(),
    decayTimeS: 1.2 + getRandom(),
    seed: Math.floor(getRandom() * 2 ** 31),
  });
}

/** Strings of `stringsHz` plucked in order, 8 to 30 ms apart. Each seed is another instrument. */
export function createStrum(stringsHz: number[], seed = 1): Signal {
  const getRandom = createRandomGenerator(seed);
  const intervalS = 0.008 + 0.022 * getRandom();
  return mixSignals(
    ...stringsHz.map((stringHz, index) =>
      delaySignal(createRandomPluck(stringHz, getRandom), index * intervalS),
    ),
  );
}

/** Strings of `stringsHz` plucked one by one, `durationS` apart. Each is muted before the next. */
export function createPluckSequence(stringsHz: number[], durationS = 1): Signal {
  return concatenateSegments(
    stringsHz.map((stringHz) => ({ signal: delaySignal(createPluck(stringHz), 0.15), durationS })),
  );
}
