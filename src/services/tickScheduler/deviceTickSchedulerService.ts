import { AudioContext } from "react-native-audio-api";

import { TICK_SAMPLE_RATE } from "@/lib/metronome/tickSounds";

import type { OutputLatencyModule } from "../../../modules/truepeg-output-latency";
import type { PlaybackSession } from "../audioSession/audioSession";
import { createContextTickScheduler } from "./contextTickScheduler";
import type { TickSchedulerService } from "./TickSchedulerService";

export function createDeviceTickSchedulerService(
  session: PlaybackSession,
  outputLatency: OutputLatencyModule,
): TickSchedulerService {
  function getLatencyS(): number {
    return Math.max(0, outputLatency.getLatencyMs()) / 1000;
  }

  return {
    async openOutput() {
      await session.beginPlayback("ticks");
      let context: AudioContext | undefined;

      async function close(): Promise<void> {
        try {
          await context?.close();
        } finally {
          await session.endPlayback("ticks");
        }
      }

      try {
        context = new AudioContext({ sampleRate: TICK_SAMPLE_RATE });
        await context.resume();
        return { ...createContextTickScheduler(context, getLatencyS), close };
      } catch (error) {
        await close();
        throw error;
      }
    },
  };
}
