import { createRange } from "@/lib/math";
import { calculateCents } from "@/lib/music/cents";
import { calculateNoteHz, STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import { trackSignal } from "@/lib/pitch/__tests__/helpers";
import { selectTarget } from "@/lib/tuner/selectTarget";
import { createTargetSet } from "@/lib/tuner/targets";
import { IN_TUNE_TOLERANCE_CENTS } from "@/lib/tuner/tunerState";
import { rootReducer } from "@/store/rootReducer";
import { selectPitchSystem } from "@/store/scale/selectors";
import { createPluck } from "@dev/audio/synthesis";

import { CATALOG_TUNINGS } from "..";
import { STRING_MIDI_RANGE } from "../pitchLimits";
import { getSoundingNotes } from "../soundingNotes";

const PLUCK_DURATION_S = 0.4;
const PITCH_SYSTEM = selectPitchSystem(rootReducer(undefined, { type: "initialize" }));
const detectedHzByMidi = new Map();

// Detection does not depend on the tuning, so each pitch is plucked once.
beforeAll(() => {
  for (const midi of createRange(STRING_MIDI_RANGE.minimum, STRING_MIDI_RANGE.maximum + 1)) {
    const frames = trackSignal(
      createPluck(calculateNoteHz(midi, STANDARD_REFERENCE_HZ)),
      PLUCK_DURATION_S,
    );
    detectedHzByMidi.set(midi, frames.at(-1).reading?.frequencyHz ?? Infinity);
  }
});

it("reads a pluck of every allowed string pitch as in tune", () => {
  const misreadPitches = [...detectedHzByMidi].filter(([midi, detectedHz]) => {
    const errorCents = calculateCents(detectedHz, calculateNoteHz(midi, STANDARD_REFERENCE_HZ));
    return Math.abs(errorCents) > IN_TUNE_TOLERANCE_CENTS;
  });

  expect(misreadPitches).toEqual([]);
});

it("selects a string with the plucked pitch, for every string in the catalog", () => {
  const missedStrings = CATALOG_TUNINGS.flatMap((tuning) => {
    const notes = getSoundingNotes(tuning);
    const selection = { targets: createTargetSet(notes, PITCH_SYSTEM), lockedStringIndex: null };
    return notes
      .filter(
        ({ midi }) =>
          notes[selectTarget(detectedHzByMidi.get(midi), selection).stringIndex]?.midi !== midi,
      )
      .map(({ midi }) => ({ tuningId: tuning.id, midi }));
  });

  expect(missedStrings).toEqual([]);
});
