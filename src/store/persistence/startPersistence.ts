import type { Services } from "@/services/services";

import { mergeStoredEntries, type RootState, STORAGE_FORMATS } from "../rootReducer";
import type { AppStore } from "../types";
import type { Entries, StorageFormat } from "./format";
import { loadSlice } from "./loadSlice";
import { findChanges, writeChanges } from "./rows";
import { addInvalidCount, finishLaunch, setStorageFailure, type StorageFailure } from "./slice";

/** Collects the changes of one gesture into one write. */
const WRITE_DELAY_MS = 250;
const RETRY_DELAY_MS = 5000;

type PersistenceServices = Pick<Services, "storage" | "system">;

/**
 * Returns a function that loads the slice if it has not loaded yet, and then writes its changes.
 * Nothing is written before a load succeeds, so a default can never replace a stored value.
 */
function createSliceSynchronizer(
  store: AppStore,
  { storage }: PersistenceServices,
  format: StorageFormat<keyof RootState>,
): () => Promise<StorageFailure | null> {
  const { sliceName } = format;
  const getEntries = (): Entries => store.getState()[sliceName] as Entries;
  let savedEntries = getEntries();
  let isLoaded = false;

  async function loadEntries(): Promise<void> {
    const { entries, invalidCount } = await loadSlice(storage, format);
    savedEntries = { ...savedEntries, ...entries };
    isLoaded = true;
    store.dispatch(mergeStoredEntries({ sliceName, entries }));
    store.dispatch(addInvalidCount(invalidCount));
  }

  async function saveEntries(): Promise<void> {
    const entries = getEntries();
    if (entries === savedEntries) return;
    await writeChanges(storage, format, findChanges(savedEntries, entries));
    savedEntries = entries;
  }

  return async () => {
    try {
      if (!isLoaded) await loadEntries();
      await saveEntries();
      return null;
    } catch {
      return isLoaded ? "write" : "read";
    }
  };
}

/** Loads the stored state, and from then on writes each change. Resolves after the first attempt. */
export async function startPersistence(
  store: AppStore,
  services: PersistenceServices,
): Promise<void> {
  const synchronizers = STORAGE_FORMATS.map((format) =>
    createSliceSynchronizer(store, services, format),
  );
  let runQueue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function synchronizeSlices(): Promise<void> {
    const failures = await Promise.all(synchronizers.map((synchronizeSlice) => synchronizeSlice()));
    const failure = failures.find((candidate) => candidate !== null) ?? null;
    if (failure !== null) scheduleRun(RETRY_DELAY_MS);
    if (failure !== store.getState().persistence.failure)
      store.dispatch(setStorageFailure(failure));
  }

  function enqueueRun(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    runQueue = runQueue.then(synchronizeSlices);
    return runQueue;
  }

  function scheduleRun(delayMs: number): void {
    timer ??= setTimeout(enqueueRun, delayMs);
  }

  await enqueueRun();

  // Android pauses timers in the background, so a change there is written at once.
  store.subscribe(() =>
    services.system.isInForeground.getValue() ? scheduleRun(WRITE_DELAY_MS) : enqueueRun(),
  );
  services.system.isInForeground.subscribe(enqueueRun);
  store.dispatch(finishLaunch());
}
