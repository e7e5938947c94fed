import type { z } from "zod";

/** A stored slice is a map of entries, each validated and written on its own. */
export type Entries = Record<string, unknown>;

/** Converts all entries of a slice from one format version to the next. */
export type Migration = (entries: Entries) => Entries;

export interface StorageFormat<SliceName extends string = string> {
  sliceName: SliceName;
  /** Entries are spread over this many rows by a hash of their key. */
  rowCount: number;
  /** `migrations[0]` converts version 1 to version 2. */
  migrations: Migration[];
  getEntrySchema: (entryKey: string) => z.ZodType | undefined;
}

/** Keeps each row far below Android's limit of 2 MB, and an edit's write small. */
const RECORDS_ROW_COUNT = 32;

/** The format of a slice whose state is one object. Each field is an entry. */
export function defineFieldsFormat<SliceName extends string>(
  sliceName: SliceName,
  stateSchema: z.ZodObject,
  migrations: Migration[] = [],
): StorageFormat<SliceName> {
  const fieldSchemas = new Map<string, z.ZodType>(Object.entries(stateSchema.shape));
  return { sliceName, rowCount: 1, migrations, getEntrySchema: (field) => fieldSchemas.get(field) };
}

/** The format of a slice whose state maps ids to records. The order of ids is not stored. */
export function defineRecordsFormat<SliceName extends string>(
  sliceName: SliceName,
  recordSchema: z.ZodType,
  migrations: Migration[] = [],
): StorageFormat<SliceName> {
  return { sliceName, rowCount: RECORDS_ROW_COUNT, migrations, getEntrySchema: () => recordSchema };
}

export function getCurrentVersion(format: StorageFormat): number {
  return format.migrations.length + 1;
}

export function getRowKeyPrefix(
  format: StorageFormat,
  version = getCurrentVersion(format),
): string {
  return `${format.sliceName}/v${version}/`;
}

/** The hash is part of every stored format, and must never change. */
export function getRowKey(format: StorageFormat, entryKey: string): string {
  let hash = 0;
  for (let index = 0; index < entryKey.length; index++) {
    hash = (hash * 131 + entryKey.charCodeAt(index)) % 65_521;
  }
  return getRowKeyPrefix(format) + (hash % format.rowCount);
}
