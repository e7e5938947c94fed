import { format } from "node:util";

import { type RootState, STORAGE_FORMATS } from "@/store/rootReducer";
import type { FakeServices } from "@dev/fakeServices";

import type { ScreenView } from "./inspectScreen";
import { indexRecords, listRemovedRecords, sumPracticeSeconds } from "./records";

const LISTENING_SCREENS = [
  "GuitarTuner",
  "IntonationMap",
  "PickupBalance",
  "Saddles",
  "StageMode",
  "Tuner",
];

/** Returns a check for warnings and the error screen. Jest itself fails on an unhandled rejection. */
export function createCrashCheck() {
  const warnings: string[] = [];
  for (const method of ["error", "warn"] as const)
    jest.spyOn(console, method).mockImplementation((...values) => warnings.push(format(...values)));

  return ({ screenName, controls }: ScreenView) => {
    expect(warnings).toEqual([]);
    expect(screenName).not.toBe("Error");
    expect(controls.length).toBeGreaterThan(0);
  };
}

export function checkStreams({ audioInput, tickScheduler }: FakeServices, view: ScreenView) {
  const maxStreamCount = LISTENING_SCREENS.includes(view.screenName) ? 1 : 0;
  expect(audioInput.state.openStreamCount).toBeLessThanOrEqual(maxStreamCount);
  expect(tickScheduler.state.openOutputCount).toBeLessThanOrEqual(1);
}

export function checkStreamsClosed({ audioInput, tickScheduler, tonePlayer }: FakeServices) {
  expect(audioInput.state.openStreamCount).toBe(0);
  expect(tickScheduler.state.openOutputCount).toBe(0);
  expect(tonePlayer.state.players).toEqual([]);
  expect([...tonePlayer.state.clients]).toEqual([]);
}

/** Returns a check that each state has the records and the practice time of the previous one. */
export function createRecordCheck(initialState: RootState) {
  let loadedState = initialState;
  let previousIndex = indexRecords(initialState);
  let previousPracticeS = sumPracticeSeconds(initialState);

  return (state: RootState, { maxRemovalCount = 0 } = {}) => {
    const isLoaded = state.persistence.failure !== "read";
    if (isLoaded) loadedState = state;
    // Until a read succeeds, `state` holds only the records that were created since launch.
    const states = isLoaded ? [state] : [loadedState, state];
    const index = new Map(states.flatMap((part) => [...indexRecords(part)]));
    const practiceS = states.reduce((sum, part) => sum + sumPracticeSeconds(part), 0);

    expect(listRemovedRecords(previousIndex, index).slice(maxRemovalCount)).toEqual([]);
    expect(practiceS).toBeGreaterThanOrEqual(previousPracticeS);
    previousIndex = index;
    previousPracticeS = practiceS;
  };
}

/** Compares every stored slice but the entitlement, which each launch refreshes. */
export function checkRelaunchedState(state: RootState, stateBeforeKill: RootState) {
  expect(state.persistence).toMatchObject({ failure: null, invalidCount: 0 });
  for (const { sliceName } of STORAGE_FORMATS.filter((slice) => slice.sliceName !== "entitlement"))
    expect({ [sliceName]: state[sliceName] }).toEqual({ [sliceName]: stateBeforeKill[sliceName] });
}
