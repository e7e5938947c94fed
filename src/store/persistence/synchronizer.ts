import type { Store } from "@reduxjs/toolkit";

import type { StorageService } from "@/services/storage/StorageService";

import { mergeStoredEntries, rootReducer, type RootState, STORAGE_FORMATS } from "../rootReducer";
import { type Change, findChanges, isDeletion, isLoadable } from "./changes";
import { loadSlices } from "./loadSlice";
import { writeChanges } from "./rows";
import { setInvalidCount, type StorageFailure } from "./slice";

/**
 * Returns a function that loads the state if it has not loaded yet, and then writes its changes.
 * Nothing is written before a load succeeds, so a default can never replace a stored value.
 */
export function createSynchronizer(
  store: Store<RootState>,
  storage: StorageService,
): () => Promise<StorageFailure | null> {
  /** A failed write may have stored some of its rows, so a change is pending until one succeeds. */
  const pendingChanges = new Map<string, Change>();
  /** Each entry of this state is a default, stored or pending. */
  let previousState = store.getState();
  let isLoaded = false;

  async function loadState(): Promise<void> {
    const { entriesBySlice, invalidCount } = await loadSlices(storage, STORAGE_FORMATS);
    const mergeAction = mergeStoredEntries(entriesBySlice);
    previousState = rootReducer(previousState, mergeAction);
    isLoaded = true;
    store.dispatch(mergeAction);
    store.dispatch(setInvalidCount(invalidCount));
  }

  async function writeBatch(changes: Change[]): Promise<void> {
    await writeChanges(storage, changes);
    changes.forEach((change) => pendingChanges.delete(getEntryPath(change)));
  }

  async function saveState(): Promise<StorageFailure | null> {
    const state = store.getState();
    for (const change of findChanges(STORAGE_FORMATS, previousState, state))
      pendingChanges.set(getEntryPath(change), change);
    previousState = state;

    const changes = [...pendingChanges.values()];
    const updates = changes.filter((change) => !isDeletion(change));
    const validUpdates = updates.filter(isLoadable);
    await writeBatch(validUpdates);
    if (validUpdates.length < updates.length) return "validation";

    // Deletions come last, so data that moves between slices is in at least one after a kill.
    await writeBatch(changes.filter(isDeletion));
    return null;
  }

  return async () => {
    try {
      if (!isLoaded) await loadState();
      return await saveState();
    } catch {
      return isLoaded ? "write" : "read";
    }
  };
}

function getEntryPath({ format, entryKey }: Change): string {
  return `${format.sliceName}/${entryKey}`;
}
