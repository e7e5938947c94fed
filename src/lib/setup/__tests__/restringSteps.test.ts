import { GUITAR_PRESETS } from "@/data/guitarPresets";

import { getRestringCaution, getRestringSteps } from "../restringSteps";

it.each([
  ["tele", "cutOut clean threadBridge measureSlack wind stretch trim"],
  ["steelString", "pullPin clean seatPin measureSlack wind stretch trim"],
  ["classical", "untie clean tieBridge tieRoller trim"],
  ["bass", "cutOut clean threadBridge cutToLength wind stretch"],
])("lists the steps of the %s preset", (presetId, expectedSteps) => {
  expect(getRestringSteps(GUITAR_PRESETS[presetId]).join(" ")).toBe(
    `prepare loosen ${expectedSteps} repeat tune`,
  );
});

it("supports a locking tremolo and opens its nut before any string is loosened", () => {
  expect(getRestringSteps(GUITAR_PRESETS.lockingTremolo).slice(1, 4)).toEqual([
    "blockTremolo",
    "unlockNut",
    "loosen",
  ]);
});

it.each([
  ["classical", "prepare", "nylonOnly"],
  ["archtop", "loosen", "looseBridge"],
  ["lesPaul", "loosen", "looseBridge"],
  ["strat", "loosen", "floatingBridge"],
  ["lockingTremolo", "tune", "lockedNut"],
])("cautions the %s preset at %s with %s", (presetId, step, expectedCaution) => {
  expect(getRestringCaution(step, GUITAR_PRESETS[presetId])).toBe(expectedCaution);
});
