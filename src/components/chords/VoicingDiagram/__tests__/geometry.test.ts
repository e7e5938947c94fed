import { createGeometry } from "../geometry";

function listHorizontalOrder(isLeftHanded) {
  const { markX, getFretX, noteLabelX } = createGeometry("detailed", 6, isLeftHanded);
  const positions = { marks: markX, nut: getFretX(0), lastFret: getFretX(4), notes: noteLabelX };
  return Object.keys(positions).toSorted((first, second) => positions[first] - positions[second]);
}

it("puts the nut at the left for a right-handed player", () => {
  expect(listHorizontalOrder(false)).toEqual(["marks", "nut", "lastFret", "notes"]);
});

it("puts the nut at the right for a left-handed player", () => {
  expect(listHorizontalOrder(true)).toEqual(["notes", "lastFret", "nut", "marks"]);
});

it.each([false, true])(
  "puts the bass string at the bottom with isLeftHanded %s",
  (isLeftHanded) => {
    const { getStringY } = createGeometry("compact", 4, isLeftHanded);
    expect(getStringY(0)).toBeGreaterThan(getStringY(3));
  },
);
