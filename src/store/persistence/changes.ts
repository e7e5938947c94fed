import type { Entries, StorageFormat } from "./format";

export interface Change {
  format: StorageFormat;
  entryKey: string;
  /** Undefined deletes the entry. */
  value: unknown;
}

export function findSliceChanges(
  format: StorageFormat,
  previous: Entries,
  current: Entries,
): Change[] {
  if (current === previous) return [];

  const deletedKeys = Object.keys(previous).filter((key) => !(key in current));
  const updatedKeys = Object.keys(current).filter((key) => current[key] !== previous[key]);
  return [...deletedKeys, ...updatedKeys].map((entryKey) => ({
    format,
    entryKey,
    value: current[entryKey],
  }));
}

export function findChanges<SliceName extends string>(
  formats: StorageFormat<SliceName>[],
  previousState: Record<SliceName, object>,
  state: Record<SliceName, object>,
): Change[] {
  return formats.flatMap((format) =>
    findSliceChanges(
      format,
      previousState[format.sliceName] as Entries,
      state[format.sliceName] as Entries,
    ),
  );
}

export function isDeletion(change: Change): boolean {
  return change.value === undefined;
}

/** Whether the next launch would accept `value`. JSON alters some values, such as NaN. */
export function isLoadable({ format, entryKey, value }: Change): boolean {
  const storedValue: unknown = JSON.parse(JSON.stringify(value));
  return format.getEntrySchema(entryKey)?.safeParse(storedValue).success ?? false;
}
