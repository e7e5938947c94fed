import type { AppServices } from "@/services/services";

import { watchEntitlement } from "./entitlement/refresh";
import { watchMetronome } from "./metronome/watchMetronome";
import { startPersistence } from "./persistence/startPersistence";
import { watchLateLoad } from "./practiceDays/watchLateLoad";
import { watchPracticeTime } from "./practiceDays/watchPracticeTime";
import { watchReminders } from "./reminders/watchReminders";
import { watchInputPreference } from "./settings/watchInputPreference";
import { watchTones } from "./tones/watchTones";
import type { AppStore, AppThunk } from "./types";
import { watchWidget } from "./widget/watchWidget";

/** Each connects a slice to its services for as long as the app runs. */
const WATCHERS: AppThunk[] = [
  watchEntitlement,
  watchInputPreference,
  watchLateLoad,
  watchMetronome,
  watchPracticeTime,
  watchReminders,
  watchTones,
  watchWidget,
];

export async function startStore(store: AppStore, services: AppServices): Promise<void> {
  await startPersistence(store, services);
  WATCHERS.forEach((watcher) => store.dispatch(watcher));
}
