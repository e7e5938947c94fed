import fc from "fast-check";

import { estimateRateMm, getTrussRodAdvice } from "../trussRod";

const TARGET = { minimumMm: 0.1, maximumMm: 0.2 };

/** Feeler gauge readings with `quarterTurns` before each one but the first. */
function createReadings(reliefsMm, quarterTurns = 1) {
  return reliefsMm.map((reliefMm) => ({ method: "feelerGauge", reliefMm, quarterTurns }));
}

function getAdvice(readings, overrides = {}) {
  return getTrussRodAdvice({ readings, target: TARGET, hasTrussRod: true, ...overrides });
}

describe("getTrussRodAdvice", () => {
  it("tightens a concave neck", () => {
    expect(getAdvice(createReadings([0.45]))).toEqual({ action: "tighten", totalQuarterTurns: 3 });
  });

  it("loosens a convex neck", () => {
    const readings = [{ method: "camera", reliefMm: -0.25, actionMm12: 2, quarterTurns: 0 }];

    expect(getAdvice(readings)).toEqual({ action: "loosen", totalQuarterTurns: 4 });
  });

  it("gives no total for a typed zero", () => {
    expect(getAdvice(createReadings([0]))).toEqual({ action: "loosen", totalQuarterTurns: null });
  });

  it("uses the neck's own rate", () => {
    expect(getAdvice(createReadings([0.45]), { rateMm: 0.06 }).totalQuarterTurns).toBe(5);
  });

  it("continues after one quarter turn without effect", () => {
    expect(getAdvice(createReadings([0.45, 0.45])).action).toBe("tighten");
  });

  it.each([
    ["no effect", [0.45, 0.45, 0.43]],
    ["the opposite effect", [0.45, 0.55, 0.65]],
  ])("stops after two quarter turns with %s", (_, reliefsMm) => {
    expect(getAdvice(createReadings(reliefsMm)).action).toBe("unresponsive");
  });

  it("stops after a full turn", () => {
    expect(getAdvice(createReadings([0, 0, 0, 0, 0], -1)).action).toBe("turnLimit");
  });

  it("never advises a turn without a rod", () => {
    const property = fc.property(fc.double({ min: -1, max: 2, noNaN: true }), (reliefMm) => {
      expect(getAdvice(createReadings([reliefMm]), { hasTrussRod: false }).action).toBe("noRod");
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("estimateRateMm", () => {
  it("averages over every turn", () => {
    expect(estimateRateMm(createReadings([0.5, 0.45, 0.36]))).toBeCloseTo(0.07);
  });

  it("is positive for loosening", () => {
    expect(estimateRateMm(createReadings([0.03, 0.15], -1))).toBeCloseTo(0.12);
  });

  it.each([
    ["one reading", createReadings([0.4])],
    ["readings without a turn", createReadings([0.4, 0.3], 0)],
    ["a change in the wrong direction", createReadings([0.4, 0.5])],
    ["a typed zero", createReadings([0, 0.1], -1)],
    ["different methods", [{ method: "camera", reliefMm: 0.4 }, ...createReadings([0.3])]],
  ])("is undefined for %s", (_, readings) => {
    expect(estimateRateMm(readings)).toBeUndefined();
  });
});
