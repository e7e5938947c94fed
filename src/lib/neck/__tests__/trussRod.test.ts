import fc from "fast-check";

import { estimateRateMm, getTrussRodAdvice } from "../trussRod";

const TARGET = { minimumMm: 0.1, maximumMm: 0.2 };

/** Feeler gauge readings with `quarterTurns` before each one but the first. */
function createReadings(reliefsMm, quarterTurns = 1) {
  return reliefsMm.map((reliefMm) => ({ method: "feelerGauge", reliefMm, quarterTurns }));
}

function createCameraReadings(reliefsMm) {
  return createReadings(reliefsMm).map((reading) => ({
    ...reading,
    method: "camera",
    actionMm12: 2,
  }));
}

function getAdvice(readings, overrides = {}) {
  return getTrussRodAdvice({
    readings,
    target: TARGET,
    hasTrussRod: true,
    quarterTurnsToday: 0,
    ...overrides,
  });
}

describe("getTrussRodAdvice", () => {
  it("tightens a concave neck", () => {
    expect(getAdvice(createReadings([0.45]))).toEqual({ action: "tighten", totalQuarterTurns: 3 });
  });

  it("loosens a convex neck", () => {
    const readings = createCameraReadings([-0.25]);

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

  it("stops after one quarter turn with a clearly opposite effect", () => {
    expect(getAdvice(createReadings([0.45, 0.55])).action).toBe("unresponsive");
  });

  it("continues after an opposite change within the camera's error", () => {
    expect(getAdvice(createCameraReadings([0.45, 0.55])).action).toBe("tighten");
  });

  it.each([4, -4])("stops after %d quarter turns in a day", (quarterTurnsToday) => {
    expect(getAdvice(createReadings([0]), { quarterTurnsToday }).action).toBe("turnLimit");
  });

  it("advises no turn when the total exceeds two full turns", () => {
    expect(getAdvice(createReadings([1.8])).action).toBe("outOfRange");
  });

  it("never advises a turn away from the target", () => {
    const property = fc.property(fc.double({ min: -1, max: 2, noNaN: true }), (reliefMm) => {
      const harmfulAction = reliefMm > TARGET.minimumMm ? "loosen" : "tighten";

      expect(getAdvice(createCameraReadings([reliefMm])).action).not.toBe(harmfulAction);
    });

    fc.assert(property, { seed: 1 });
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
    ["a change within the camera's error", createCameraReadings([0.45, 0.41])],
    ["a typed zero", createReadings([0, 0.1], -1)],
    ["different methods", [{ method: "camera", reliefMm: 0.4 }, ...createReadings([0.3])]],
  ])("is undefined for %s", (_, readings) => {
    expect(estimateRateMm(readings)).toBeUndefined();
  });
});
