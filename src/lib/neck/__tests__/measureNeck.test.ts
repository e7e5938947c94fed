import fc from "fast-check";

import { DEFAULT_NECK_SCENE, getNeckInput, renderNeck } from "@dev/camera/renderNeck";

import { measureNeck } from "..";
import { calculateElevationDeg } from "../elevation";

const DEFAULT_IMAGE = renderNeck(DEFAULT_NECK_SCENE);
const DEFAULT_INPUT = getNeckInput(DEFAULT_NECK_SCENE);

function measureScene(overrides) {
  const scene = { ...DEFAULT_NECK_SCENE, ...overrides };
  return measureNeck(renderNeck(scene), getNeckInput(scene));
}

function measureWithInput(overrides) {
  return measureNeck(DEFAULT_IMAGE, { ...DEFAULT_INPUT, ...overrides });
}

describe("measurement within 0.05 mm", () => {
  it.each([0.45, 0.15, 0, -0.2])("measures a relief of %d mm", (reliefMm) => {
    expect(measureScene({ reliefMm }).reliefMm).toBeCloseTo(reliefMm, 1);
  });

  it.each([1.5, 2.6, 4.2])("measures a string height of %d mm", (actionMm12) => {
    expect(measureScene({ actionMm12 }).actionMm12).toBeCloseTo(actionMm12, 1);
  });

  it.each([
    ["a 3000 px image", { width: 3000 }],
    ["a 5700 px image", { width: 5700 }],
    ["a left-handed guitar", { isNutAtRight: true }],
    ["a yaw of 7°", { yawDeg: 7 }],
    ["a roll of 3°", { rollDeg: -3 }],
    ["a view from 10° below", { elevationDeg: -10 }],
    ["a bass", { scaleLengthMm: 864, gaugeInch: 0.105 }],
    ["strong noise", { noiseLuma: 15 }],
  ])("gives the same result for %s", (_, overrides) => {
    expect(measureScene(overrides)).toMatchObject({
      reliefMm: expect.closeTo(DEFAULT_NECK_SCENE.reliefMm, 1),
      actionMm12: expect.closeTo(DEFAULT_NECK_SCENE.actionMm12, 1),
    });
  });

  it("tolerates markers up to 3 mm from their frets", () => {
    const errorPx = fc.integer({ min: -30, max: 30 });
    const property = fc.property(errorPx, errorPx, (firstErrorPx, secondErrorPx) => {
      const result = measureWithInput({
        fret1ColumnPx: DEFAULT_INPUT.fret1ColumnPx + firstErrorPx,
        fret12ColumnPx: DEFAULT_INPUT.fret12ColumnPx + secondErrorPx,
      });
      expect(result.reliefMm).toBeCloseTo(DEFAULT_NECK_SCENE.reliefMm, 1);
    });

    fc.assert(property, { seed: 1, numRuns: 10 });
  });
});

it("locates fret 1 in the source image despite a marker error", () => {
  const { landmarks } = measureWithInput({ fret1ColumnPx: DEFAULT_INPUT.fret1ColumnPx + 25 });

  expect(Math.abs(landmarks[0].columnPx - DEFAULT_INPUT.fret1ColumnPx)).toBeLessThan(3);
});

describe("rejection", () => {
  it.each([
    ["underexposed", { backgroundLuma: 40, fretboardLuma: 5 }],
    ["stringNotDetected", { backgroundLuma: 85, fretboardLuma: 5 }],
    ["stringNotDetected", { stringOffsetMm: -40 }],
    ["blurred", { blurMm: 0.9 }],
    ["lowContrast", { fretboardLuma: 170 }],
    ["neckTooSmall", { width: 1600 }],
  ])("returns %s for the scene %j", (reason, overrides) => {
    expect(measureScene(overrides)).toEqual({ status: "rejected", reason });
  });

  it.each([
    ["elevationOutOfRange", "a level view", { sensorElevationDeg: 0 }],
    ["elevationOutOfRange", "a view from far below", { sensorElevationDeg: -15 }],
    ["fretsNotDetected", "a marker on fret 11", { fret12ColumnPx: 3080 }],
    ["fretsNotDetected", "fret 14 outside the image", { fret12ColumnPx: 3900 }],
    ["fretsNotDetected", "a marker that is not a number", { fret1ColumnPx: NaN }],
    ["neckTooSmall", "coincident markers", { fret1ColumnPx: 2000, fret12ColumnPx: 2000 }],
  ])("returns %s for %s", (reason, _, overrides) => {
    expect(measureWithInput(overrides)).toEqual({ status: "rejected", reason });
  });

  it("rejects swapped markers", () => {
    const { fret1ColumnPx, fret12ColumnPx } = DEFAULT_INPUT;

    const result = measureWithInput({
      fret1ColumnPx: fret12ColumnPx,
      fret12ColumnPx: fret1ColumnPx,
    });

    expect(result.status).toBe("rejected");
  });

  it("never returns a wrong relief for arbitrary markers", () => {
    const columnPx = fc.integer({ min: 0, max: DEFAULT_IMAGE.width });
    const markerPairs = fc.sample(
      fc.record({ fret1ColumnPx: columnPx, fret12ColumnPx: columnPx }),
      {
        seed: 1,
        numRuns: 60,
      },
    );

    const wrongResults = markerPairs
      .map(measureWithInput)
      .filter(({ status, reliefMm }) => status === "measured" && !(Math.abs(reliefMm - 0.2) < 0.1));

    expect(wrongResults).toEqual([]);
  });
});

describe("calculateElevationDeg", () => {
  it("adds the string's angle above the optical axis to the camera's pitch", () => {
    const scene = { ...DEFAULT_NECK_SCENE, stringOffsetMm: 10.75 };

    expect(calculateElevationDeg(renderNeck(scene), getNeckInput(scene), 6)).toBeCloseTo(-8, 1);
  });
});
