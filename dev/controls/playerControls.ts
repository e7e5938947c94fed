import { createSelector } from "@reduxjs/toolkit";

import { selectCurrentGuitar } from "@/store/profiles/selectors";
import type { RootState } from "@/store/rootReducer";
import { updateToolDrafts } from "@/store/toolDrafts/slice";

import { createSilence, type Signal } from "../audio/synthesis";
import { calculateHarmonic, calculateNote } from "../guitar/physics";
import { createPlayerSignal, listPrompts } from "../guitar/player";
import {
  createNoteSignal,
  createSimulatedGuitar,
  SAMPLE_FAULTS,
  type StringFault,
} from "../guitar/simulatedGuitar";
import { createSampleDrafts } from "../sampleData/toolDrafts";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

const BASS_AMPLITUDE = 0.15;
/** The faulty guitar's pickups are tilted, so that each string is this much quieter than the last. */
const FAULTY_AMPLITUDE_RATIO = 0.87;

const selectPrompts = createSelector(
  [selectCurrentGuitar, (state: RootState) => state.settings],
  (guitar, settings) => guitar && listPrompts(guitar, settings),
);

/** A simulated player, who reads the prompt on the page and plays that note. */
export function createPlayerControls({
  services: { audioInput, clock },
  store,
}: DevContext): DevControl[] {
  let player = "off";
  let faults: StringFault[] = [];

  function createRequestedSignal(): Signal {
    const state = store.getState();
    const guitar = selectCurrentGuitar(state);
    const lines = document.body.innerText.split("\n");
    const [request] = lines.flatMap((line) => selectPrompts(state)?.get(line) ?? []);
    if (!guitar || !request) return createSilence();

    const { stringIndex, fret } = request;
    const string = createSimulatedGuitar(guitar, faults, state.settings.refHz)[stringIndex];
    const note = fret === "harmonic" ? calculateHarmonic(string) : calculateNote(string, fret);
    const amplitudeRatio = player === "faulty" ? FAULTY_AMPLITUDE_RATIO : 1;
    return createNoteSignal(note, { amplitude: BASS_AMPLITUDE * amplitudeRatio ** stringIndex });
  }

  return [
    createChoiceControl({
      name: "player",
      label: "Play the requested note",
      options: ["off", "faulty", "healthy"],
      applyValue(value) {
        if (value === player) return;
        player = value;
        faults = value === "faulty" ? [...SAMPLE_FAULTS] : [];
        audioInput.playSignal(
          value === "off" ? createSilence() : createPlayerSignal(createRequestedSignal),
        );
      },
    }),
    {
      name: "moveSaddle",
      label: "Move a saddle: string number, mm",
      options: [],
      applyValue(text) {
        const guitar = selectCurrentGuitar(store.getState());
        const [stringNumber, moveMm] = text.split(",").map(Number);
        if (!guitar || !Number.isFinite(moveMm)) return;
        const stringIndex = guitar.stringCount - stringNumber;
        const saddleErrorMm = (faults[stringIndex]?.saddleErrorMm ?? 0) - moveMm;
        faults[stringIndex] = { ...faults[stringIndex], saddleErrorMm };
      },
    },
    createChoiceControl({
      name: "drafts",
      label: "Unsaved measurements",
      options: ["unchanged", "partial", "complete"],
      applyValue(value) {
        const guitar = selectCurrentGuitar(store.getState());
        if (!guitar || value === "unchanged") return;
        const changes = createSampleDrafts(guitar, value, clock.getNowMs());
        store.dispatch(updateToolDrafts({ guitar, changes }));
      },
    }),
  ];
}
