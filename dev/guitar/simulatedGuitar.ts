import { CATALOG_TUNINGS, type Tuning } from "@/data/instruments";
import { calculateNoteHz, parseNote, STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import type { Profile } from "@/store/profiles/slice";

import { createPluck, delaySignal, type PluckOptions, type Signal } from "../audio/synthesis";
import type { SimulatedNote, SimulatedString } from "./physics";

const HEALTHY_FIRST_FRET_GAP_MM = 0.35;
const CHOKED_DECAY_TIME_S = 0.05;
/** The pick stops the string before it releases it. */
const PICK_CONTACT_S = 0.06;

export type StringFault = Partial<SimulatedString>;

/** By `stringIndex`: two misplaced saddles, a lifted fret and a high nut slot. */
export const SAMPLE_FAULTS: StringFault[] = [
  { saddleErrorMm: 3.7 },
  { saddleErrorMm: -1.1 },
  { liftedFret: { fret: 7, liftMm: 0.13 } },
  { firstFretGapMm: 1.25 },
];

/** `profile` is a stored guitar with its tuning, or a profile with a catalog tuning. */
export function getOpenMidis(profile: Profile & { tuning?: Tuning }): number[] {
  const tuning = profile.tuning ?? CATALOG_TUNINGS.find(({ id }) => id === profile.tuningId);
  if (!tuning) throw new Error(`tuningId is not in the catalog: "${profile.tuningId}"`);
  return tuning.notes.map((note) => parseNote(note).midi);
}

export function createSimulatedGuitar(
  profile: Profile,
  faults: StringFault[] = [],
  referenceHz = STANDARD_REFERENCE_HZ,
): SimulatedString[] {
  return getOpenMidis(profile).map((midi, stringIndex) => ({
    openHz: calculateNoteHz(midi, referenceHz),
    scaleLengthMm: profile.scaleLengthMm,
    isWound: profile.woundStrings[stringIndex],
    firstFretGapMm: HEALTHY_FIRST_FRET_GAP_MM,
    saddleErrorMm: 0,
    liftedFret: null,
    ...faults[stringIndex],
  }));
}

export function createNoteSignal(note: SimulatedNote, options: PluckOptions = {}): Signal {
  const decay = note.isChoked ? { decayTimeS: CHOKED_DECAY_TIME_S } : {};
  return delaySignal(createPluck(note.frequencyHz, { ...options, ...decay }), PICK_CONTACT_S);
}
