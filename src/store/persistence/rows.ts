import { isPlainObject, nanoid } from "@reduxjs/toolkit";

import type { StorageService } from "@/services/storage/StorageService";

import type { Change } from "./changes";
import { type Entries, getRowKey } from "./format";

/** Returns null when `text` is not a JSON object. */
function parseRow(text: string): Entries | null {
  try {
    const value: unknown = JSON.parse(text);
    return isPlainObject(value) ? (value as Entries) : null;
  } catch {
    return null;
  }
}

interface StoredRows {
  entries: Entries;
  parsedRowKeys: string[];
}

/** Merges the entries of the rows at `rowKeys`, leaving out each row that cannot be parsed. */
export async function readEntries(storage: StorageService, rowKeys: string[]): Promise<StoredRows> {
  const texts = rowKeys.length > 0 ? await storage.readRows(rowKeys) : [];
  const rows = texts.map((text) => parseRow(text ?? ""));
  return {
    entries: Object.assign({}, ...rows),
    parsedRowKeys: rowKeys.filter((_, index) => rows[index] !== null),
  };
}

/**
 * Writes `changes` into their rows with one `writeRows` call. Every other entry stays as it is
 * stored, valid or not. A row that cannot be parsed is first copied to `corrupt/`.
 */
export async function writeChanges(storage: StorageService, changes: Change[]): Promise<void> {
  const changesByRowKey: Record<string, Entries> = {};
  for (const { format, entryKey, value } of changes) {
    const rowKey = getRowKey(format, entryKey);
    changesByRowKey[rowKey] ??= {};
    changesByRowKey[rowKey][entryKey] = value;
  }

  const rows: [key: string, text: string][] = [];
  // Reading one row at a time lets frames render between the rows of a large change.
  for (const [rowKey, rowChanges] of Object.entries(changesByRowKey)) {
    const [storedText] = await storage.readRows([rowKey]);
    const text = storedText ?? "{}";
    const storedEntries = parseRow(text);
    if (storedEntries === null) await storage.writeRows([[`corrupt/${rowKey}/${nanoid()}`, text]]);
    rows.push([rowKey, JSON.stringify({ ...storedEntries, ...rowChanges })]);
  }
  if (rows.length > 0) await storage.writeRows(rows);
}
