import fc from "fast-check";

import { calculateCalloutWidth, getSpotlightRect, positionCallout } from "../layout";

const PORTRAIT = { x: 0, y: 0, width: 400, height: 800 };
const LANDSCAPE = { x: 0, y: 0, width: 800, height: 400 };
const CALLOUT = { width: 300, height: 150 };

it("clips the spotlight to the frame", () => {
  expect(getSpotlightRect({ x: 0, y: -50, width: 400, height: 2000 }, PORTRAIT)).toEqual(PORTRAIT);
});

it.each([
  [
    "below a target at the top",
    { x: 100, y: 0, width: 200, height: 50 },
    PORTRAIT,
    { x: 150, y: 0 },
  ],
  [
    "above a target at the bottom",
    { x: 100, y: 700, width: 200, height: 50 },
    PORTRAIT,
    { x: 150, y: 150 },
  ],
  ["beside a tall target", { x: 0, y: 0, width: 400, height: 400 }, LANDSCAPE, { x: 0, y: 75 }],
  [
    "on the larger side when neither fits",
    { x: 0, y: 140, width: 400, height: 600 },
    PORTRAIT,
    { x: 150, y: 150 },
  ],
])("positions the callout %s", (_, spotlight, bounds, expectedArrow) => {
  expect(positionCallout(spotlight, CALLOUT, bounds).arrow).toEqual(expectedArrow);
});

it("narrows the callout to fit beside its target on a small phone in landscape", () => {
  const bounds = { x: 10, y: 10, width: 548, height: 300 };
  const spotlight = { x: 10, y: 70, width: 248, height: 152 };

  const width = calculateCalloutWidth(spotlight, bounds);

  expect(positionCallout(spotlight, { width, height: 190 }, bounds).x).toBeGreaterThan(258);
});

it("keeps the callout inside the bounds for any target", () => {
  const coordinate = fc.integer({ min: -1000, max: 1000 });
  const rect = fc.record({ x: coordinate, y: coordinate, width: fc.nat(900), height: fc.nat(900) });

  fc.assert(
    fc.property(rect, (target) => {
      const { x, y } = positionCallout(getSpotlightRect(target, PORTRAIT), CALLOUT, PORTRAIT);
      const margins = [
        x,
        y,
        PORTRAIT.width - CALLOUT.width - x,
        PORTRAIT.height - CALLOUT.height - y,
      ];

      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
