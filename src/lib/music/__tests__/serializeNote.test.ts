import fc from "fast-check";

import { parseNote } from "../note";
import { serializeNote } from "../serializeNote";

it("round-trips any pitch in either spelling", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 12, max: 119 }),
      fc.constantFrom("sharp", "flat"),
      (midi, spelling) => {
        expect(parseNote(serializeNote({ midi, spelling })).midi).toBe(midi);
      },
    ),
    { seed: 1 },
  );
});
