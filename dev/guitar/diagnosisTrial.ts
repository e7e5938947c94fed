import { createRange } from "@/lib/math";
import { shiftByCents } from "@/lib/music/cents";
import { STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import { createRandomGenerator, type RandomGenerator } from "@/lib/random";
import { type Cause, type Fix, listFixes } from "@/lib/setup/intonation/diagnosis";
import { createEmptyMap, type IntonationMap } from "@/lib/setup/intonation/map";
import {
  applyPluck,
  getRequestedPosition,
  INITIAL_CURSOR,
  type Scan,
} from "@/lib/setup/intonation/scan";
import { PITCH_WINDOW } from "@/lib/setup/pluck/measurePluck";
import { OCTAVE_FRET } from "@/lib/setup/saddles";
import type { Profile } from "@/store/profiles/slice";

import { SAMPLE_GUITARS } from "../sampleData/guitars";
import { calculateFretErrorCents, calculateNote, type SimulatedString } from "./physics";
import { createSimulatedGuitar, getOpenMidis } from "./simulatedGuitar";

const GUITAR_COUNT = 200;
const PROFILE = SAMPLE_GUITARS.electric;
/** Standard deviation of each pluck's pitch. */
const PLAYING_NOISE_CENTS = 1;
/** A fault must be found when it passes the threshold of 5 cents by 2. */
const CLEAR_FAULT_CENTS = 7;
/** Of each fault on each string, so that faults also coincide. */
const FAULT_PROBABILITY = 0.3;
const CHOKED_SUSTAIN_MS = 200;
const MAX_PLUCK_COUNT = 1000;

function drawUniform(getRandom: RandomGenerator, minimum: number, maximum: number): number {
  return minimum + (maximum - minimum) * getRandom();
}

/** The Box-Muller transform. */
function drawNormal(getRandom: RandomGenerator): number {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

/** Saddles are within 2 cents, as a good setup leaves them, and strings are tuned within 3. */
function drawHealthyGuitar(getRandom: RandomGenerator): SimulatedString[] {
  return createSimulatedGuitar(PROFILE).map((string) => ({
    ...string,
    openHz: shiftByCents(string.openHz, drawUniform(getRandom, -3, 3)),
    firstFretGapMm: drawUniform(getRandom, 0.25, 0.5),
    saddleErrorMm: drawUniform(getRandom, -0.75, 0.75),
  }));
}

function drawFaultyGuitar(getRandom: RandomGenerator): SimulatedString[] {
  const strings = drawHealthyGuitar(getRandom);
  const fret = Math.floor(drawUniform(getRandom, 2, PROFILE.fretCount + 1));
  for (const string of strings) {
    if (getRandom() < FAULT_PROBABILITY) string.saddleErrorMm = drawUniform(getRandom, -7, 7);
    if (getRandom() < FAULT_PROBABILITY) string.firstFretGapMm = drawUniform(getRandom, 0.8, 1.5);
    if (getRandom() < FAULT_PROBABILITY)
      string.liftedFret = { fret, liftMm: drawUniform(getRandom, 0.1, 0.24) };
  }
  return strings;
}

/** Plays every note that a full scan requests, with playing noise and without audio. */
export function scanGuitar(
  profile: Profile,
  strings: SimulatedString[],
  getRandom: RandomGenerator,
): IntonationMap {
  const map = createEmptyMap(getOpenMidis(profile), profile.fretCount);
  let scan: Scan = { ...INITIAL_CURSOR, map, mode: "full" };
  let position = getRequestedPosition(scan);
  for (let pluckCount = 0; position !== null; pluckCount++) {
    if (pluckCount > MAX_PLUCK_COUNT)
      throw new Error(`scan does not advance past ${JSON.stringify(position)}`);
    const note = calculateNote(strings[position.stringIndex], position.fret);
    const frequencyHz = shiftByCents(note.frequencyHz, PLAYING_NOISE_CENTS * drawNormal(getRandom));
    const pluck = {
      pitch: { frequencyHz, spreadCents: 0 },
      sustainMs: note.isChoked ? CHOKED_SUSTAIN_MS : PITCH_WINDOW.endMs,
      levelDb: -20,
      isClipped: false,
    };
    scan = applyPluck(scan, pluck, STANDARD_REFERENCE_HZ);
    position = getRequestedPosition(scan);
  }
  return scan.map;
}

function diagnoseGuitars(
  drawGuitar: (getRandom: RandomGenerator) => SimulatedString[],
): { strings: SimulatedString[]; fixes: Fix[] }[] {
  return createRange(0, GUITAR_COUNT).map((seed) => {
    const getRandom = createRandomGenerator(seed);
    const strings = drawGuitar(getRandom);
    return { strings, fixes: listFixes(scanGuitar(PROFILE, strings, getRandom)) };
  });
}

function hasClearFault(string: SimulatedString, cause: Cause): boolean {
  if (cause === "lifted_fret") return string.liftedFret !== null;
  const fret = cause === "saddle" ? OCTAVE_FRET : 1;
  return Math.abs(calculateFretErrorCents(string, fret)) >= CLEAR_FAULT_CENTS;
}

/** A fix counts when it names the right string, and the right fret or direction. */
function isCorrectFix(fix: Fix, string: SimulatedString, stringIndex: number): boolean {
  switch (fix.kind) {
    case "lifted_fret":
      return fix.stringIndexes.includes(stringIndex) && fix.fret === string.liftedFret?.fret;
    case "high_nut":
      return fix.stringIndex === stringIndex;
    case "saddle":
      return fix.stringIndex === stringIndex && fix.offsetCents * string.saddleErrorMm > 0;
    case "dead_range":
      return false;
  }
}

/** Counts by cause the clear faults of the seeded faulty guitars, and those that were found. */
export function runFaultyGuitarTrial(): { cause: Cause; faultCount: number; foundCount: number }[] {
  const diagnoses = diagnoseGuitars(drawFaultyGuitar);
  const causes: Cause[] = ["lifted_fret", "high_nut", "saddle"];
  return causes.map((cause) => {
    const outcomes = diagnoses.flatMap(({ strings, fixes }) =>
      strings.flatMap((string, stringIndex) =>
        hasClearFault(string, cause)
          ? fixes.some((fix) => fix.kind === cause && isCorrectFix(fix, string, stringIndex))
          : [],
      ),
    );
    return { cause, faultCount: outcomes.length, foundCount: outcomes.filter(Boolean).length };
  });
}

/** Returns the fraction of the seeded healthy guitars on which the diagnosis reports a fault. */
export function measureFalsePositiveRate(): number {
  const diagnoses = diagnoseGuitars(drawHealthyGuitar);
  return diagnoses.filter(({ fixes }) => fixes.length > 0).length / diagnoses.length;
}
