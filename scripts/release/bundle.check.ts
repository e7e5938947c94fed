import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { PLATFORMS, readBundledModulePaths } from "./outputs";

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
  });
}
