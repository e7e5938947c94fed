import fc from "fast-check";

import { createRange } from "../../math";
import { splitBeatRows } from "../beatRows";
import { createTimeSignature } from "../timeSignature";

it.each([
  [[4], [4]],
  [
    [2, 2, 2, 3],
    [4, 5],
  ],
  [
    [3, 3, 3, 3],
    [6, 6],
  ],
  [[11], [6, 5]],
])("splits groups %j into rows of %j", (groups, expectedLengths) => {
  const rows = splitBeatRows(createTimeSignature(groups, 8), 8);

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
});

it("lists every beat once, in rows within maxRowLength", () => {
  const groupsArbitrary = fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(groupsArbitrary, fc.integer({ min: 1, max: 16 }), (groups, maxRowLength) => {
      const signature = createTimeSignature(groups, 8);
      const rows = splitBeatRows(signature, maxRowLength);
      expect(rows.flat()).toEqual(createRange(0, signature.beats));
      expect(rows.every((row) => row.length > 0 && row.length <= maxRowLength)).toBe(true);
    }),
    { seed: 1 },
  );
});
