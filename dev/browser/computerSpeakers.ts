import type { PlaybackSession } from "@/services/audioSession/audioSession";
import { createDeviceTickSchedulerService } from "@/services/tickScheduler/deviceTickSchedulerService";

import {
  createFakeTickSchedulerService,
  type FakeTickSchedulerService,
} from "../tick-scheduler-fake";

/** A browser has no audio session to activate. */
const BROWSER_SESSION: PlaybackSession = {
  beginPlayback: () => Promise.resolve(),
  endPlayback: () => Promise.resolve(),
};

/** Plays through the phone's own adapter, on react-native-audio-api's Web Audio build. */
export function createBrowserTickSchedulerService(): FakeTickSchedulerService {
  return createFakeTickSchedulerService(createDeviceTickSchedulerService(BROWSER_SESSION));
}
