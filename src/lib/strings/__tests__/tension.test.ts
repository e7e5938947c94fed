import { GUITAR_PRESETS } from "@/data/guitarPresets";
import { getTuning } from "@/data/instruments/__tests__/getTuning";
import { listGaugeSets } from "@/data/strings/gaugeSets";
import { createStringing } from "@/data/strings/unitWeights";
import { parseNote } from "@/lib/music/note";
import { KG_PER_POUND, MM_PER_INCH } from "@/lib/units/format";

import { packStrings } from "../gauge";
import { parseGaugeSet } from "../gaugeSet";
import { calculateTensions, calculateTotalTensionKg, suggestStrings } from "../tension";

const { strat, steelString, classical, bass } = GUITAR_PRESETS;

function calculateSingleTension(preset, gaugeInch, isWound, note, scaleInch = 25.5) {
  const guitar = { ...preset, scaleLengthMm: scaleInch * MM_PER_INCH, notes: [parseNote(note)] };
  return calculateTensions(
    createStringing({ ...guitar, gauges: [gaugeInch], woundStrings: [isWound] }),
  )[0];
}

function createPresetStringing(preset, set = listGaugeSets(preset)[0]) {
  const tuning = getTuning(preset.tuningId);
  const guitar = { ...preset, tuning, notes: tuning.notes.map(parseNote) };
  return createStringing({ ...guitar, ...packStrings(parseGaugeSet(set, guitar).strings) });
}

describe("calculateTensions", () => {
  it.each([
    [16.2, strat, 0.01, false, "E4", 25.5],
    [16.6, strat, 0.017, false, "G3", 25.5],
    [18.4, strat, 0.026, true, "D3", 25.5],
    [17.5, strat, 0.046, true, "E2", 25.5],
    [30.2, steelString, 0.024, true, "G3", 25.5],
    [26.0, steelString, 0.053, true, "E2", 25.5],
    [15.3, classical, 0.028, false, "E4", 25.5],
    [42.8, bass, 0.045, true, "G2", 34],
    [36.5, bass, 0.1, true, "E1", 34],
    [34.5, bass, 0.13, true, "B0", 34],
  ])("is within 1 percent of the published %d lb", (expectedPounds, ...string) => {
    const { tensionKg } = calculateSingleTension(...string);

    expect(Math.abs(tensionKg / KG_PER_POUND / expectedPounds - 1)).toBeLessThan(0.01);
  });

  it("interpolates a gauge that the table lacks", () => {
    const [lower, middle, upper] = [0.064, 0.065, 0.066].map(
      (gauge) => calculateSingleTension(strat, gauge, true, "F#1").tensionKg,
    );

    expect(middle).toBeCloseTo((lower + upper) / 2, 2);
  });

  it("scales by the squared gauge beyond the table", () => {
    const [last, beyond] = [0.08, 0.09].map(
      (gauge) => calculateSingleTension(strat, gauge, true, "C#1").tensionKg,
    );

    expect(beyond / last).toBeCloseTo((90 / 80) ** 2);
  });

  it.each(Object.entries(GUITAR_PRESETS))(
    "warns of no stock set on the %s preset",
    (_id, preset) => {
      const statuses = listGaugeSets(preset).flatMap((set) =>
        calculateTensions(createPresetStringing(preset, set)).map(({ status }) => status),
      );

      expect(new Set(statuses)).toEqual(new Set(["normal"]));
    },
  );

  it.each([
    ["plain steel", strat, 0.01, false, "G4"],
    ["wound bronze", steelString, 0.026, true, "A3"],
    ["plain nylon", classical, 0.028, false, "G4"],
    ["wound nylon", classical, 0.029, true, "F3"],
  ])("warns that an overtuned %s string may break", (_name, ...string) => {
    expect(calculateSingleTension(...string).status).toBe("mayBreak");
  });

  it("classifies a .042 string at A1 as slack", () => {
    expect(calculateSingleTension(strat, 0.042, true, "A1").status).toBe("slack");
  });
});

describe("suggestStrings", () => {
  const current = createPresetStringing(strat);

  it("changes only the retuned string", () => {
    const strings = suggestStrings(current, [parseNote("D2"), ...current.notes.slice(1)]);

    expect(packStrings(strings).gauges).toEqual([0.052, 0.036, 0.026, 0.017, 0.013, 0.01]);
  });

  it.each([1, 2, 3, 4, 5])("keeps the total within 3 percent, %d semitones down", (semitones) => {
    const notes = current.notes.map(({ midi }) => ({ midi: midi - semitones }));

    const totalKg = calculateTotalTensionKg({
      ...current,
      notes,
      strings: suggestStrings(current, notes),
    });

    expect(Math.abs(totalKg / calculateTotalTensionKg(current) - 1)).toBeLessThan(0.03);
  });
});
