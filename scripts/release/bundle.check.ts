import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { PLATFORMS, readBundleByteCount, readBundledModulePaths } from "./outputs";

const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const ICON_INDEX_PATTERN = /\/lucide-react-native\/.*\/(index|lucide-react-native)\.m?js$/;
const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;

for (const platform of PLATFORMS) {
  describe(`${platform} release bundle`, () => {
    const modulePaths = readBundledModulePaths(platform);

    it("contains the release entry", () => {
      assert.ok(modulePaths.includes("/index.ts"));
    });

    it("contains no module from dev/ or other tooling", () => {
      const toolingPaths = modulePaths.filter((path) => TOOLING_PATH_PATTERN.test(path));
      assert.deepEqual(toolingPaths, []);
    });

    it("omits the index module that imports every icon", () => {
      const indexPaths = modulePaths.filter((path) => ICON_INDEX_PATTERN.test(path));
      assert.deepEqual(indexPaths, []);
    });

    it("is under 6 MB", () => {
      const byteCount = readBundleByteCount(platform);
      assert.ok(byteCount < MAX_BUNDLE_BYTE_COUNT, `byteCount is ${byteCount}`);
    });
  });
}
