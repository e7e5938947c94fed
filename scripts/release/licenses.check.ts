import assert from "node:assert/strict";
import { it } from "node:test";

import { packages } from "../../src/data/licenses/packages.json";
import { readShippedPackageNames } from "./shippedPackages";

it("lists every shipped package on the Licences screen", () => {
  const listedNames = new Set(packages.map(({ name }) => name));
  const missingNames = [...readShippedPackageNames()].filter((name) => !listedNames.has(name));
  assert.deepEqual(missingNames, [], `Run "npm run licenses" to add ${missingNames.join(", ")}`);
});

it("has a license text for every package", () => {
  const packagesWithoutText = packages.filter(
    ({ paragraphIndexes }) => paragraphIndexes.length === 0,
  );
  assert.deepEqual(packagesWithoutText, []);
});
