import { advanceStrumReadings, INITIAL_STRUM_READINGS } from "../strumReadings";

/** G3 and B3. */
const TARGETS_HZ = [196, 246.94];

function applyPlucks(plucksHz, stringsHz = [197, null]) {
  const frames = [
    { strum: { stringsHz } },
    ...plucksHz.map((pluckHz) => ({ strum: null, pluckHz })),
  ];
  return frames.reduce(
    (readings, frame) => advanceStrumReadings(readings, frame, TARGETS_HZ),
    INITIAL_STRUM_READINGS,
  );
}

it("fills in the string that is plucked, and keeps the others", () => {
  expect(applyPlucks([245]).stringsHz).toEqual([197, 245]);
});

it("stays on one string while its peg turns towards another's target", () => {
  expect(applyPlucks([245, 230, 215]).stringsHz).toEqual([197, 215]);
});

it("finds a string that is far from its target by its last reading", () => {
  expect(applyPlucks([219], [185, 218]).stringsHz).toEqual([185, 219]);
});

it("ignores a note that is far from every string", () => {
  expect(applyPlucks([440]).stringsHz).toEqual([197, null]);
});
