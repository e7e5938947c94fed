import { calculateSum } from "@/lib/statistics";
import type { StorageService } from "@/services/storage/StorageService";

import { findSliceChanges } from "./changes";
import { type Entries, getCurrentVersion, getRowKeyPrefix, type StorageFormat } from "./format";
import { readEntries, writeChanges } from "./rows";

interface LoadedSlice {
  entries: Entries;
  /** Invalid entries, and rows that are corrupt or of an unknown version. All stay in storage. */
  invalidCount: number;
}

async function listRowKeys(storage: StorageService, prefix: string): Promise<string[]> {
  return (await storage.listKeys()).filter((key) => key.startsWith(prefix));
}

/** Old rows are removed only after the new ones are written, so an interrupted run is repeated. */
async function migrateRows(storage: StorageService, format: StorageFormat): Promise<void> {
  for (let version = 1; version < getCurrentVersion(format); version++) {
    const rowKeys = await listRowKeys(storage, getRowKeyPrefix(format, version));
    const { entries, parsedRowKeys } = await readEntries(storage, rowKeys);
    if (parsedRowKeys.length === 0) continue;

    const migratedEntries = format.migrations
      .slice(version - 1)
      .reduce((result, migrate) => migrate(result), entries);
    await writeChanges(storage, findSliceChanges(format, {}, migratedEntries));
    await storage.removeRows(parsedRowKeys);
  }
}

export async function loadSlice(
  storage: StorageService,
  format: StorageFormat,
): Promise<LoadedSlice> {
  await migrateRows(storage, format);

  const rowKeys = await listRowKeys(storage, `${format.sliceName}/`);
  const stored = await readEntries(
    storage,
    rowKeys.filter((key) => key.startsWith(getRowKeyPrefix(format))),
  );

  const entries: Entries = {};
  let invalidCount = rowKeys.length - stored.parsedRowKeys.length;
  for (const entryKey in stored.entries) {
    const result = format.getEntrySchema(entryKey)?.safeParse(stored.entries[entryKey]);
    if (result?.success) entries[entryKey] = result.data;
    else invalidCount += 1;
  }
  return { entries, invalidCount };
}

/** Rejects unless every slice loads: slices refer to each other, so a partial state is unsafe. */
export async function loadSlices(
  storage: StorageService,
  formats: StorageFormat[],
): Promise<{ entriesBySlice: Record<string, Entries>; invalidCount: number }> {
  const slices = await Promise.all(formats.map((format) => loadSlice(storage, format)));
  return {
    entriesBySlice: Object.fromEntries(
      formats.map(({ sliceName }, index) => [sliceName, slices[index].entries]),
    ),
    invalidCount: calculateSum(slices.map((slice) => slice.invalidCount)),
  };
}
