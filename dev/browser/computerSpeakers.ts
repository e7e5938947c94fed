import type { PlaybackSession } from "@/services/audioSession/audioSession";
import { createDeviceTickSchedulerService } from "@/services/tickScheduler/deviceTickSchedulerService";
import { createDeviceTonePlayerService } from "@/services/tonePlayer/deviceTonePlayerService";

import {
  createFakeTickSchedulerService,
  type FakeTickSchedulerService,
} from "../tick-scheduler-fake";
import { createFakeTonePlayerService, type FakeTonePlayerService } from "../tone-player-fake";
import { addGaplessLoops } from "./gaplessLoops";

/** A browser has no audio session to activate. */
const BROWSER_SESSION: PlaybackSession = {
  beginPlayback: () => Promise.resolve(),
  endPlayback: () => Promise.resolve(),
};

/** The library's Web Audio build does not expose the browser's `outputLatency`. */
const BROWSER_LATENCY = { getLatencyMs: () => 0, setIsMeasuringLatency: () => Promise.resolve() };

/** Plays through the phone's own adapter, on react-native-audio-api's Web Audio build. */
export function createBrowserTickSchedulerService(): FakeTickSchedulerService {
  return createFakeTickSchedulerService(
    createDeviceTickSchedulerService(BROWSER_SESSION, BROWSER_LATENCY),
  );
}

/** Plays all but loops through the phone's own adapter, on expo-audio's web build. */
export function createBrowserTonePlayerService(): FakeTonePlayerService {
  return createFakeTonePlayerService(
    addGaplessLoops(createDeviceTonePlayerService(BROWSER_SESSION)),
  );
}
