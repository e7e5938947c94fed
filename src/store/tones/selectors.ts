import { createSelector } from "@reduxjs/toolkit";

import { VOICES } from "@/data/voices";
import { calculateRootRange, createDroneTones, type Drone } from "@/lib/tones/drone";
import { type MidiRange, transposeIntoRange } from "@/lib/tones/voice";
import type { Sound } from "@/services/tonePlayer/playerGroup";
import type { ToneTool } from "@/types/toneTools";

import type { RootState } from "../rootReducer";
import { selectPitchSystem } from "../scale/selectors";

const SINGLE_NOTE: Omit<Drone, "rootMidi"> = { type: "single", intervalTuning: "tempered" };

export interface ToolSound extends Sound {
  tool: ToneTool;
  /** The notes that the keyboard offers. */
  rootRange: MidiRange;
}

/** Returns what `tool` plays. Its first tone is the selected note. */
export const selectToolSound = createSelector(
  [
    (_state: RootState, tool: ToneTool) => tool,
    (state: RootState, tool: ToneTool) => state.tones[tool],
    (state: RootState) => selectPitchSystem(state),
  ],
  (tool, settings, pitchSystem): ToolSound => {
    const { voiceId, midi, volume, type, intervalTuning } = { ...SINGLE_NOTE, ...settings };
    const rootRange = calculateRootRange(VOICES[voiceId].range, type);
    const rootMidi = transposeIntoRange(midi, rootRange);
    const tones = createDroneTones({ rootMidi, type, intervalTuning }, pitchSystem);
    return { tool, voiceId, volume, tones, rootRange };
  },
);
