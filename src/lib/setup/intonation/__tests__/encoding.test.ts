import fc from "fast-check";

import { decodeMap, ENCODED_MAP_PATTERN, encodeMap } from "../encoding";

const cellArbitrary = fc.oneof(
  fc.constantFrom("empty", "skipped"),
  fc.record({
    cents: fc.option(fc.integer({ min: -900, max: 1900 }).map((tenths) => tenths / 10)),
    sustainMs: fc.integer({ min: 0, max: 1100 }),
  }),
);
const mapArbitrary = fc.array(
  fc.record({
    openMidi: fc.integer({ min: 23, max: 76 }),
    cells: fc.array(cellArbitrary, { minLength: 23, maxLength: 23 }),
  }),
  { minLength: 4, maxLength: 12 },
);

it("decodes what it encoded", () => {
  fc.assert(
    fc.property(mapArbitrary, (map) => expect(decodeMap(encodeMap(map))).toEqual(map)),
    { seed: 1, numRuns: 50 },
  );
});

it("encodes every map as text that the storage schema accepts", () => {
  fc.assert(
    fc.property(mapArbitrary, (map) => expect(encodeMap(map)).toMatch(ENCODED_MAP_PATTERN)),
    { seed: 1, numRuns: 50 },
  );
});

it("reads the stored form", () => {
  expect(decodeMap("40:-1.2,x@180,s,")).toEqual([
    {
      openMidi: 40,
      cells: [
        { cents: -1.2, sustainMs: 1100 },
        { cents: null, sustainMs: 180 },
        "skipped",
        "empty",
      ],
    },
  ]);
});

it("reads malformed and missing cells as empty", () => {
  expect(decodeMap("40:s,s;45:--")[1].cells).toEqual(["empty", "empty"]);
});
