import fc from "fast-check";
import { z } from "zod";

import { createFakeStorageService } from "@dev/storage-fake";

import { findSliceChanges } from "../changes";
import { defineRecordsFormat, getRowKey } from "../format";
import { loadSlice } from "../loadSlice";
import { writeChanges } from "../rows";

const FORMAT = defineRecordsFormat("counts", z.int());
const ROW_KEY = getRowKey(FORMAT, "a");

async function createStorage(rows) {
  const storage = createFakeStorageService();
  await storage.writeRows(Object.entries(rows));
  return storage;
}

it("keeps each entry in the row that released versions wrote it to", () => {
  expect(["a", "2027-01-08"].map((key) => getRowKey(FORMAT, key))).toEqual([
    "counts/v1/1",
    "counts/v1/21",
  ]);
});

it("loads the last of any sequence of saved states", async () => {
  const states = fc.array(fc.dictionary(fc.stringMatching(/^[a-e]{1,2}$/), fc.integer()), {
    minLength: 1,
  });

  await fc.assert(
    fc.asyncProperty(states, async (sequence) => {
      const storage = createFakeStorageService();
      for (const [index, state] of sequence.entries()) {
        await writeChanges(storage, findSliceChanges(FORMAT, sequence[index - 1] ?? {}, state));
      }

      expect(await loadSlice(storage, FORMAT)).toEqual({
        entries: sequence.at(-1),
        invalidCount: 0,
      });
    }),
    { seed: 1 },
  );
});

it("loads the valid entries of a row and counts the invalid ones", async () => {
  const storage = await createStorage({ [ROW_KEY]: '{"a":1,"b":"text"}' });

  expect(await loadSlice(storage, FORMAT)).toEqual({ entries: { a: 1 }, invalidCount: 1 });
});

it("keeps an invalid entry when its row is written", async () => {
  const storage = await createStorage({ [ROW_KEY]: '{"a":1,"b":"text"}' });

  await writeChanges(storage, [{ format: FORMAT, entryKey: "a", value: 2 }]);

  expect(await storage.readRows([ROW_KEY])).toEqual(['{"a":2,"b":"text"}']);
});

it.each(['{"a":', "[1]", "null"])(
  "keeps a copy of the corrupt row %s when it is written",
  async (text) => {
    const storage = await createStorage({ [ROW_KEY]: text });

    await writeChanges(storage, [{ format: FORMAT, entryKey: "a", value: 2 }]);

    expect(await storage.readRows(await storage.listKeys())).toContain(text);
  },
);

it("counts a row of a later version as invalid", async () => {
  const storage = await createStorage({ "counts/v2/1": '{"a":1}' });

  expect(await loadSlice(storage, FORMAT)).toEqual({ entries: {}, invalidCount: 1 });
});

describe("a format with two migrations", () => {
  const format = defineRecordsFormat("counts", z.int(), [
    ({ a }) => ({ a: Number(a) }),
    ({ a }) => ({ a: a + 1 }),
  ]);

  it("applies both to version 1, in order", async () => {
    const storage = await createStorage({ "counts/v1/1": '{"a":"5"}' });

    expect(await loadSlice(storage, format)).toEqual({ entries: { a: 6 }, invalidCount: 0 });
  });

  it("keeps the old row when the migrated one cannot be written", async () => {
    const storage = await createStorage({ "counts/v1/1": '{"a":"5"}' });
    storage.state.areWritesFailing = true;

    await expect(loadSlice(storage, format)).rejects.toThrow("areWritesFailing");

    expect(await storage.listKeys()).toEqual(["counts/v1/1"]);
  });
});
