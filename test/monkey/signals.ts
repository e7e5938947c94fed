import { createSelector } from "@reduxjs/toolkit";

import type { RandomGenerator } from "@/lib/random";
import { selectCurrentGuitar } from "@/store/profiles/selectors";
import type { RootState } from "@/store/rootReducer";
import { createStrum, parseFrequencies } from "@dev/audio/strums";
import { createNoise, createPluck, type Signal } from "@dev/audio/synthesis";
import { calculateHarmonic, calculateNote } from "@dev/guitar/physics";
import { listPrompts } from "@dev/guitar/player";
import {
  createNoteSignal,
  createSimulatedGuitar,
  SAMPLE_FAULTS,
} from "@dev/guitar/simulatedGuitar";

import { pickItem } from "./random";

const STRUMMED_TUNINGS = ["E2 A2 D3 G3 B3 E4", "D2 A2 D3 G3 A3 D4"];

const selectPrompts = createSelector(
  [selectCurrentGuitar, (state: RootState) => state.settings],
  (guitar, settings) => guitar && listPrompts(guitar, settings),
);

/** Returns the note that one of `texts` asks for, on a guitar with faults, or null. */
export function createPromptedSignal(state: RootState, texts: string[]): Signal | null {
  const [request] = texts.flatMap((text) => selectPrompts(state)?.get(text) ?? []);
  if (request === undefined) return null;

  const { stringIndex, fret } = request;
  const guitar = selectCurrentGuitar(state)!;
  const string = createSimulatedGuitar(guitar, SAMPLE_FAULTS, state.settings.refHz)[stringIndex];
  return createNoteSignal(
    fret === "harmonic" ? calculateHarmonic(string) : calculateNote(string, fret),
  );
}

/** Returns a pluck between 30 and 1920 Hz, a strum or noise. */
export function createRandomSignal(random: RandomGenerator): Signal {
  return pickItem(random, [
    createPluck(30 * 2 ** (6 * random())),
    createStrum(parseFrequencies(pickItem(random, STRUMMED_TUNINGS))),
    createNoise(0.3),
  ]);
}
