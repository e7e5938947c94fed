import {
  applyLevelPluck,
  countUnevenPickups,
  findPickupImbalance,
  findSideImbalance,
  getStringLevelDb,
  INITIAL_LEVEL_CHECK,
  normalizePickupLevels,
} from "../pickupBalance";
import { createTestPluck } from "./createTestPluck";

const LOUD_NECK = { position: "neck", levelsDb: [-16, -16, -16, -16] };
const QUIET_BRIDGE = { position: "bridge", levelsDb: [-20, -20, -20, -20] };

function applyPlucks(...overridesList) {
  return overridesList.reduce(
    (check, overrides) => applyLevelPluck(check, createTestPluck(110, 0, overrides), 110),
    INITIAL_LEVEL_CHECK,
  );
}

it("averages three plucks", () => {
  expect(getStringLevelDb(applyPlucks({ levelDb: -18 }, { levelDb: -19 }, { levelDb: -23 }))).toBe(
    -20,
  );
});

it("has no level after two plucks", () => {
  expect(getStringLevelDb(applyPlucks({}, {}))).toBeNull();
});

it.each([
  ["clipped", { isClipped: true }],
  ["noPitch", { pitch: null }],
  ["tooShort", { sustainMs: 200 }],
  ["wrongNote", { pitch: { frequencyHz: 147, spreadCents: 0 } }],
])("rejects a pluck with the reason %s", (reason, overrides) => {
  expect(applyPlucks(overrides)).toMatchObject({ levelsDb: [], rejection: { reason } });
});

it.each([
  [[3, 3, 0, 0], "bass"],
  [[0, 0, 0, 2, 3, 4], "treble"],
  [[2, 2, 0, 0], undefined],
  [[0, 0, 9, 0, 0], undefined],
])("finds the louder side of %j to be %s", (levelsDb, expectedSide) => {
  expect(findSideImbalance(levelsDb)?.louder).toBe(expectedSide);
});

it("finds the louder of two pickups", () => {
  expect(findPickupImbalance([LOUD_NECK, QUIET_BRIDGE])).toEqual({
    louder: "neck",
    differenceDb: 4,
  });
});

it("counts a pickup as uneven only beside a quieter one", () => {
  expect([[LOUD_NECK], [LOUD_NECK, QUIET_BRIDGE]].map(countUnevenPickups)).toEqual([0, 1]);
});

it("keeps the difference between pickups when it normalizes them", () => {
  expect(
    normalizePickupLevels([LOUD_NECK, QUIET_BRIDGE]).map(({ levelsDb }) => levelsDb[0]),
  ).toEqual([2, -2]);
});
