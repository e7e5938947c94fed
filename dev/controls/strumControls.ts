import { shiftByCents } from "@/lib/music/cents";
import { calculatePitchHz } from "@/lib/music/pitchSystem";
import { selectPitchSystem } from "@/store/scale/selectors";
import { selectSoundingNotes } from "@/store/tuning/selectors";

import { createPluckSequence, createStrum, parseFrequencies } from "../audio/strums";
import { delaySignal, type Signal } from "../audio/synthesis";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

const DETUNE_OFFSETS_CENTS = [-32, 1, -17, 9, -1, -6, 22, 0];
/** A strum needs an onset, so silence precedes it. */
const LEAD_IN_S = 0.5;
const DROP_D_HZ = parseFrequencies("D2 A2 D3 G3 B3 E4", [-1, 1, -17, 9, -1, -6]);

export function createStrumControls({ services, store }: DevContext): DevControl[] {
  function getStringsHz(offsetsCents: number[] = []): number[] {
    const state = store.getState();
    return selectSoundingNotes(state).map(({ midi }, index) =>
      shiftByCents(calculatePitchHz(midi, selectPitchSystem(state)), offsetsCents[index] ?? 0),
    );
  }

  const signalFactories: Record<string, () => Signal> = {
    inTune: () => createStrum(getStringsHz()),
    detuned: () => createStrum(getStringsHz(DETUNE_OFFSETS_CENTS)),
    missedString: () =>
      createStrum(getStringsHz(DETUNE_OFFSETS_CENTS).filter((_, index) => index !== 3)),
    dropD: () => createStrum(DROP_D_HZ),
    dadgad: () => createStrum(parseFrequencies("D2 A2 D3 G3 A3 D4")),
    openG: () => createStrum(parseFrequencies("D2 G2 D3 G3 B3 D4")),
    dropDOneByOne: () => createPluckSequence(DROP_D_HZ),
  };

  return [
    createChoiceControl({
      name: "strum",
      label: "Play a strum",
      options: ["none", ...Object.keys(signalFactories)],
      applyValue(value) {
        if (value !== "none")
          services.audioInput.playSignal(delaySignal(signalFactories[value](), LEAD_IN_S));
      },
    }),
  ];
}
