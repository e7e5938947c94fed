import { createRange } from "@/lib/math";
import { getTempoMarking } from "@/lib/metronome/tempo";
import * as en from "@/locales/en";
import * as tr from "@/locales/tr";

import { RELATED_TERM_IDS } from "../relatedTerms";
import { createGlossarySearch } from "../search";
import { TERM_IDS } from "../terms";

it("has at least 80 terms", () => {
  expect(TERM_IDS.length).toBeGreaterThanOrEqual(80);
});

it("lists every translated term under exactly one topic", () => {
  expect(TERM_IDS.toSorted()).toEqual(Object.keys(en.glossary.terms).toSorted());
});

it("relates no term to itself", () => {
  expect(TERM_IDS.filter((termId) => RELATED_TERM_IDS[termId].includes(termId))).toEqual([]);
});

describe.each([
  ["en", en],
  ["tr", tr],
])("in %s", (language, locale) => {
  const searchTerms = createGlossarySearch(language);

  it("ranks every term first for its own name", () => {
    expect(TERM_IDS.map((termId) => searchTerms(locale.glossary.terms[termId].name)[0])).toEqual(
      TERM_IDS,
    );
  });

  it.each([
    ["  TRUSS  rod", "trussRod"],
    ["sap egimi", "relief"],
    ["FLAJÖLE", "harmonic"],
    ["bpm", "tempo"],
    ["hz", "frequency"],
    ["floyd rose", "lockingTremolo"],
  ])("finds %j", (query, expectedTermId) => {
    expect(searchTerms(query)[0]).toBe(expectedTermId);
  });

  it("explains the technical labels of the other screens", () => {
    const { advanced, guitars, metronome, neck, scale, tones, units, workshop } = locale;
    const labels = [
      ...[
        advanced.capo,
        advanced.reference,
        neck.feelerGauge,
        neck.trussRod,
        tones.drone,
        tones.toneGenerator,
        metronome.signature,
        metronome.subdivision,
        metronome.trainer,
      ].map(({ title }) => title),
      ...createRange(20, 301).map(getTempoMarking),
      ...Object.values(scale.temperaments).map(({ shortName }) => shortName.split(" ")[0]),
      ...Object.values(scale.turkish),
      ...Object.values(scale.arabic),
      ...Object.values(guitars.bridges).map(({ name }) => name),
      ...Object.values(guitars.materials),
      ...Object.values(units.tension),
      advanced.precision,
      guitars.scale.label,
      neck.result.shapes.concave,
      neck.result.shapes.convex,
      workshop.measurements.relief,
      workshop.measurements.action,
      workshop.tools.PickupBalance,
      workshop.tools.StringTension,
    ];
    expect(labels.filter((label) => searchTerms(label).length === 0)).toEqual([]);
  });
});
