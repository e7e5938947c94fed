import { calculateCents, shiftByCents } from "../cents";

it("returns +31.8 cents for 440 Hz against a 432 Hz target", () => {
  expect(calculateCents(440, 432)).toBeCloseTo(31.8, 1);
});

it("halves a frequency that is shifted by -1200 cents", () => {
  expect(shiftByCents(440, -1200)).toBe(220);
});
