import type { StorageService } from "@/services/storage/StorageService";

export interface FakeStorageService extends StorageService {
  state: { areReadsFailing: boolean; areWritesFailing: boolean };
}

function createMemoryStorage(): StorageService {
  const rows = new Map<string, string>();

  return {
    listKeys: async () => [...rows.keys()],
    readRows: async (keys) => keys.map((key) => rows.get(key) ?? null),
    writeRows: async (newRows) => newRows.forEach(([key, value]) => rows.set(key, value)),
    removeRows: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

/** Passes calls on to `backend`, unless `state` makes them fail. */
export function createFakeStorageService(backend = createMemoryStorage()): FakeStorageService {
  const state = { areReadsFailing: false, areWritesFailing: false };

  async function runUnless<Result>(
    fault: keyof typeof state,
    runOperation: () => Promise<Result>,
  ): Promise<Result> {
    if (state[fault]) throw new Error(`Storage operation failed: state.${fault} is true`);
    return runOperation();
  }

  return {
    state,
    listKeys: () => runUnless("areReadsFailing", backend.listKeys),
    readRows: (keys) => runUnless("areReadsFailing", () => backend.readRows(keys)),
    writeRows: (rows) => runUnless("areWritesFailing", () => backend.writeRows(rows)),
    removeRows: (keys) => runUnless("areWritesFailing", () => backend.removeRows(keys)),
  };
}
