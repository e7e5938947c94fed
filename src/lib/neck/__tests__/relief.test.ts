import { combineMeasurements, getNeckShape, getReliefVerdict, roundReading } from "../relief";

it.each([
  ["concave", "camera", 0.1],
  ["straight", "camera", 0.05],
  ["straight", "camera", 0],
  ["convex", "camera", -0.1],
  ["straightOrConvex", "feelerGauge", 0],
])("classifies the shape as %s for a %s reading of %d mm", (expectedShape, method, reliefMm) => {
  expect(getNeckShape({ method, reliefMm })).toBe(expectedShape);
});

it.each([
  ["onTarget", "camera", 0.2],
  ["nearTarget", "camera", 0.3],
  ["aboveTarget", "camera", 0.35],
  ["nearTarget", "camera", 0],
  ["belowTarget", "camera", -0.05],
  ["nearTarget", "feelerGauge", 0.2032],
  ["aboveTarget", "feelerGauge", 0.25],
  ["belowTarget", "feelerGauge", 0],
])(
  "returns %s for a %s reading of %d mm against 0.10–0.20 mm",
  (expectedVerdict, method, reliefMm) => {
    expect(getReliefVerdict({ method, reliefMm }, { minimumMm: 0.1, maximumMm: 0.2 })).toBe(
      expectedVerdict,
    );
  },
);

describe("roundReading", () => {
  it("rounds a camera reading to its display steps", () => {
    const reading = { method: "camera", reliefMm: 0.338, actionMm12: 2.14 };

    expect(roundReading(reading)).toMatchObject({ reliefMm: 0.35, actionMm12: 2.1 });
  });

  it("returns no negative zero", () => {
    expect(roundReading({ method: "camera", reliefMm: -0.01, actionMm12: 2 }).reliefMm).toBe(0);
  });

  it("keeps a typed value", () => {
    expect(roundReading({ method: "feelerGauge", reliefMm: 0.23 }).reliefMm).toBe(0.23);
  });
});

describe("combineMeasurements", () => {
  const first = { reliefMm: 0.2, gapsMm: [0.5, 1.5, 2] };

  it("averages pictures that agree within 0.10 mm", () => {
    expect(combineMeasurements(first, { reliefMm: 0.29, gapsMm: [0.5, 2, 3] })).toEqual([
      0.5, 1.75, 2.5,
    ]);
  });

  it("returns null for pictures that differ by more", () => {
    expect(combineMeasurements(first, { ...first, reliefMm: 0.31 })).toBeNull();
  });
});
