import type { Chord } from "@/lib/chords/chord";

import type { ChordInstrument } from "./instruments";

const A_MINOR: Chord = { rootPitchClass: 9, typeId: "minor" };
const C_MAJOR: Chord = { rootPitchClass: 0, typeId: "major" };
const E_MINOR: Chord = { rootPitchClass: 4, typeId: "minor" };
const F_MAJOR: Chord = { rootPitchClass: 5, typeId: "major" };

/** Open chords of one key that a beginner learns first, the easiest first. */
export const FIRST_CHORDS: Record<ChordInstrument, Chord[]> = {
  guitar: [E_MINOR, A_MINOR, C_MAJOR],
  ukulele: [C_MAJOR, A_MINOR, F_MAJOR],
};
