import { readFileSync } from "node:fs";
import path from "node:path";

import { createRange } from "@/lib/math";
import { createFakeStorageService } from "@dev/storage-fake";

import { STORAGE_FORMATS } from "../../rootReducer";
import { getCurrentVersion, getRowKeyPrefix } from "../format";
import { loadSlice } from "../loadSlice";

function readFixture(format, version) {
  return readFileSync(
    path.join(__dirname, "fixtures", `${format.sliceName}.v${version}.json`),
    "utf8",
  );
}

describe.each(STORAGE_FORMATS)("the $sliceName slice", (format) => {
  const currentVersion = getCurrentVersion(format);

  // Every version's fixture holds the same data, so each must load as the current one.
  it.each(createRange(1, currentVersion + 1))(
    "loads its version %d fixture whole",
    async (version) => {
      const storage = createFakeStorageService();
      await storage.writeRows([
        [`${getRowKeyPrefix(format, version)}0`, readFixture(format, version)],
      ]);

      await expect(loadSlice(storage, format)).resolves.toEqual({
        entries: JSON.parse(readFixture(format, currentVersion)),
        invalidCount: 0,
      });
    },
  );
});
