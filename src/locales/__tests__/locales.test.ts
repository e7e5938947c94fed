import * as en from "../en";
import * as tr from "../tr";

/** Returns each leaf as `path: placeholders`. */
function listEntries(value, path = "") {
  if (typeof value === "string")
    return [`${path}: ${[...new Set(value.match(/{{\w+/g))].toSorted()}`];
  return Object.entries(value).flatMap(([key, child]) => listEntries(child, `${path}.${key}`));
}

it("has the same keys and placeholders in English and Turkish", () => {
  expect(listEntries(tr).toSorted()).toEqual(listEntries(en).toSorted());
});
