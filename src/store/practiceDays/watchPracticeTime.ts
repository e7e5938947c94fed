import { getLocalDate, getLocalTimeMs, shiftDate } from "@/lib/practice/localDate";

import type { AppThunk } from "../types";
import { addPracticeTime } from "./slice";

/** The most practice time that a killed app loses. */
const SAVE_INTERVAL_MS = 20_000;

/** A longer gap between two saves means that the process was suspended, and nothing was running. */
const MAX_GAP_MS = 30_000;

/** Records the `durationS` that have just passed, split at midnight. */
function recordElapsedTime(durationS: number): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const today = getLocalDate(nowMs);
    const todayDurationS = Math.min(durationS, Math.round((nowMs - getLocalTimeMs(today)) / 1000));
    const parts = [
      { date: shiftDate(today, -1), durationS: durationS - todayDurationS },
      { date: today, durationS: todayDurationS },
    ];
    for (const part of parts) if (part.durationS > 0) dispatch(addPracticeTime(part));
  };
}

/** Counts the time during which the microphone listens, the metronome plays, or both. */
export const watchPracticeTime: AppThunk = (
  dispatch,
  _getState,
  { clock, metronome, microphone },
) => {
  /** Monotonic. Null while neither runs. */
  let unsavedSinceMs: number | null = null;
  /** The fraction of a second that the last save left over. */
  let remainderMs = 0;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveElapsedTime(): void {
    const nowMs = clock.getMonotonicMs();
    const elapsedMs = remainderMs + Math.min(nowMs - (unsavedSinceMs ?? nowMs), MAX_GAP_MS);
    const isRunning =
      microphone.status.getValue() === "listening" || metronome.isPlaying.getValue();

    unsavedSinceMs = isRunning ? nowMs : null;
    remainderMs = elapsedMs % 1000;
    clearTimeout(saveTimer);
    if (isRunning) saveTimer = setTimeout(saveElapsedTime, SAVE_INTERVAL_MS);
    dispatch(recordElapsedTime(Math.floor(elapsedMs / 1000)));
  }

  microphone.status.subscribe(saveElapsedTime);
  metronome.isPlaying.subscribe(saveElapsedTime);
  // Android pauses `saveTimer` while the screen is locked.
  metronome.subscribeToProgress(() => {
    if (unsavedSinceMs !== null && clock.getMonotonicMs() - unsavedSinceMs >= SAVE_INTERVAL_MS)
      saveElapsedTime();
  });
};
