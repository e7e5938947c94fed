import { CATALOG_TUNINGS, GUITAR } from "@/data/instruments";
import { createRange } from "@/lib/math";
import { GUITAR_TYPES } from "@/lib/setup/guitar";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";

import { updateDraft } from "../draft";

const DRAFT = {
  ...SAMPLE_GUITARS.electric,
  scaleText: "648",
  gaugeText: "10 13 17 26 36 46",
  tuning: GUITAR.tunings[0],
};

it.each(GUITAR_TYPES)("finds a tuning for every string count of type %s", (type) => {
  for (const stringCount of createRange(4, 13)) {
    expect(updateDraft(DRAFT, { type, stringCount }, CATALOG_TUNINGS).tuning.notes).toHaveLength(
      stringCount,
    );
  }
});

it("replaces a stock set when the string count changes", () => {
  expect(updateDraft(DRAFT, { stringCount: 7 }, CATALOG_TUNINGS).gaugeText).toBe(
    "10 13 17 26 36 46 59",
  );
});

it("keeps typed gauges when the string count changes", () => {
  const gaugeText = "9.5 12 16 24 34 44";

  expect(updateDraft({ ...DRAFT, gaugeText }, { stringCount: 7 }, CATALOG_TUNINGS).gaugeText).toBe(
    gaugeText,
  );
});

it("gives a classical guitar nylon strings", () => {
  expect(updateDraft(DRAFT, { style: "classical" }, CATALOG_TUNINGS)).toMatchObject({
    stringMaterial: "nylon",
    gaugeText: "28 32.2 40.3 29 35 43",
  });
});
