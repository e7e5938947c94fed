import type { Store } from "@reduxjs/toolkit";

import { createOperationQueue } from "@/services/operationQueue";
import type { Services } from "@/services/services";

import type { RootState } from "../rootReducer";
import { finishLaunch, setStorageFailure } from "./slice";
import { createSynchronizer } from "./synchronizer";

/** Collects the changes of one gesture into one write. */
const WRITE_DELAY_MS = 250;
const RETRY_DELAY_MS = 5000;

/** Loads the stored state, and from then on writes each change. Resolves after the first attempt. */
export async function startPersistence(
  store: Store<RootState>,
  { storage, system }: Pick<Services, "storage" | "system">,
): Promise<void> {
  const synchronizeState = createSynchronizer(store, storage);
  const enqueueOperation = createOperationQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runSynchronizer(): Promise<void> {
    const failure = await synchronizeState();
    if (failure === "read" || failure === "write") scheduleRun(RETRY_DELAY_MS);
    if (failure !== store.getState().persistence.failure)
      store.dispatch(setStorageFailure(failure));
  }

  function enqueueRun(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return enqueueOperation(runSynchronizer);
  }

  function scheduleRun(delayMs: number): void {
    timer ??= setTimeout(enqueueRun, delayMs);
  }

  await enqueueRun();

  // Android pauses timers in the background, so a change there is written at once.
  store.subscribe(() =>
    system.isInForeground.getValue() ? scheduleRun(WRITE_DELAY_MS) : enqueueRun(),
  );
  system.isInForeground.subscribe(enqueueRun);
  store.dispatch(finishLaunch());
}
