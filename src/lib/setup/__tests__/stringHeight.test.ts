import { getTargetHeightMm, suggestSaddleRaiseMm } from "../stringHeight";

it("interpolates the target from the bass side to the treble side", () => {
  const targets = { action: { bassMm: 2, trebleMm: 1.6 } };

  expect([0, 2, 4].map((index) => getTargetHeightMm(targets, index, 5))).toEqual([2, 1.8, 1.6]);
});

it.each([
  [2.5, -1],
  [1.6, 0.8],
  [2.2, 0],
])("raises the saddle for %d mm against a target of 2 mm by %d mm", (heightMm, expectedMm) => {
  expect(suggestSaddleRaiseMm(heightMm, 2)).toBe(expectedMm);
});
