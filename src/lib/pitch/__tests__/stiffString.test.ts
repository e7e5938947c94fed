import { fitStiffString } from "../stiffString";

/** A string whose fundamental is at 3 cents, with a stretch of 0.2 cents. */
function createOffsets(partialNumbers) {
  return partialNumbers.map((partialNumber) => ({
    partialNumber,
    offsetCents: 3 + 0.2 * (partialNumber ** 2 - 1),
    variance: 0.01,
  }));
}

it("recovers the fundamental and the stretch without partial 1", () => {
  const fit = fitStiffString(createOffsets([2, 3, 4, 5, 6, 7, 8]));
  expect(Math.abs(fit.fundamentalCents - 3)).toBeLessThan(0.1);
  expect(fit.stretchCents).toBeCloseTo(0.2, 2);
});

it("takes a solitary partial 1 as the fundamental", () => {
  expect(fitStiffString(createOffsets([1])).fundamentalCents).toBeCloseTo(3, 6);
});

it("discounts a first partial that a body resonance shifts by 25 cents", () => {
  const offsets = createOffsets([1, 2, 3, 4, 5, 6, 7, 8]);
  offsets[0].offsetCents += 25;
  expect(Math.abs(fitStiffString(offsets).fundamentalCents - 3)).toBeLessThan(0.5);
});
