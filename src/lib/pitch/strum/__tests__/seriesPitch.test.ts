import { estimateSeriesPitch } from "../seriesPitch";

/** `sharedRatio` of each peak's weight is explained by another string. */
function estimatePitch(offsetsCents, sharedRatio = 0) {
  const partials = offsetsCents.map((offsetCents, index) => ({
    partialNumber: index + 1,
    offsetCents,
    variance: 0,
    peak: { frequencyHz: 220 * (index + 1), weight: 1 },
  }));
  const otherWeights = new Map(partials.map(({ peak }) => [peak, sharedRatio]));
  return estimateSeriesPitch({ partials }, otherWeights, 0.8);
}

it("returns the pitch on which the partials agree", () => {
  expect(estimatePitch([10, 10.2, 10.5, 10.9]).fundamentalCents).toBeCloseTo(10, 1);
});

it("has a small standard error when the partials agree", () => {
  expect(estimatePitch([10, 10, 10, 10]).standardErrorCents).toBeLessThan(0.5);
});

it("has a large standard error when the partials disagree", () => {
  expect(estimatePitch([0, 12, 12, 0]).standardErrorCents).toBeGreaterThan(1.5);
});

it("has an infinite standard error when another string explains every peak", () => {
  expect(estimatePitch([10, 10, 10, 10], 1).standardErrorCents).toBe(Infinity);
});
