import {
  calculateDeflection,
  calculateDriftCyclesPerSecond,
  calculateLedIndex,
} from "../deflection";
import { getTuningDirection, INITIAL_TUNER_STATE } from "../tunerState";

function createState(cents, toleranceCents = 2) {
  const reading = { cents, direction: getTuningDirection(cents, toleranceCents) };
  return { ...INITIAL_TUNER_STATE, toleranceCents, reading };
}

it("magnifies the deflection five times in precision mode", () => {
  expect(calculateDeflection(createState(5, 0.5))).toBe(5 * calculateDeflection(createState(5)));
});

it.each([
  [1.9, 0],
  [2.1, 1],
  [-8, -2],
  [15, 3],
  [-400, -5],
])("shows %d cents on LED %d", (cents, expectedIndex) => {
  expect(calculateLedIndex(createState(cents))).toBe(expectedIndex);
});

it("stops the wave throughout the tolerance", () => {
  expect(calculateDriftCyclesPerSecond(createState(1.9))).toBe(0);
});

it("drifts the wave to the left for a flat note", () => {
  expect(calculateDriftCyclesPerSecond(createState(-3))).toBeLessThan(0);
});

it("drifts the wave faster for a larger offset", () => {
  expect(calculateDriftCyclesPerSecond(createState(20))).toBeGreaterThan(
    calculateDriftCyclesPerSecond(createState(10)),
  );
});
