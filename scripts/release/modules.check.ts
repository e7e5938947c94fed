import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { listLinkedClasses } from "./autolinking";
import {
  findSyntaxErrors,
  listLocalModules,
  listSourceFiles,
  NATIVE_PLATFORMS,
} from "./localModules";
import { readProjectFile } from "./outputs";

for (const platform of NATIVE_PLATFORMS) {
  describe(`${platform.language} parser`, () => {
    it("reports a missing closing brace", () => {
      assert.notDeepEqual(findSyntaxErrors(platform, "class Example {\n  var count = 1\n"), []);
    });
  });

  const linkedClassNames = listLinkedClasses(platform.name);

  for (const moduleName of listLocalModules()) {
    const sourcePaths = listSourceFiles(moduleName, platform);

    describe(`${moduleName} on ${platform.name}`, () => {
      for (const sourcePath of sourcePaths) {
        it(`has no syntax error in ${sourcePath}`, () => {
          assert.deepEqual(findSyntaxErrors(platform, readProjectFile(sourcePath)), []);
        });
      }

      it("autolinks exactly the module classes that it declares", () => {
        const declaredClassNames = sourcePaths
          .map(readProjectFile)
          .flatMap(platform.findModuleClasses);
        assert.deepEqual(new Set(linkedClassNames.get(moduleName)), new Set(declaredClassNames));
      });
    });
  }
}
