import assert from "node:assert/strict";
import { it } from "node:test";

import nativeLibraries from "../../src/data/licenses/nativeLibraries.json";
import { packages } from "../../src/data/licenses/packages.json";
import { MAVEN_GROUPS_WITHOUT_PERMISSIONS, PERMISSIONS_BY_MAVEN_GROUP } from "./mavenPermissions";
import { readShippedPackageNames } from "./shippedPackages";

/** React Native is listed as a package. The two Google Play libraries are not open source. */
const EXEMPT_MAVEN_GROUPS = [
  "com.facebook.react",
  "com.android.billingclient",
  "com.android.installreferrer",
];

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

it("lists every Maven group on the Licences screen", () => {
  const groups = [...Object.keys(PERMISSIONS_BY_MAVEN_GROUP), ...MAVEN_GROUPS_WITHOUT_PERMISSIONS];
  const knownPrefixes = [
    ...EXEMPT_MAVEN_GROUPS,
    ...nativeLibraries.flatMap(({ mavenGroups }) => mavenGroups ?? []),
  ];
  const missingGroups = groups.filter(
    (group) => !knownPrefixes.some((prefix) => group.startsWith(prefix)),
  );
  assert.deepEqual(missingGroups, [], `Add ${missingGroups.join(", ")} to nativeLibraries.json`);
});
