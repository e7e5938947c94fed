import { AudioContext } from "react-native-audio-api";

import { TICK_SAMPLE_RATE } from "@/lib/metronome/tickSounds";

import type { OutputLatencyModule } from "../../../modules/audio-routing";
import type { PlaybackSession } from "../audioSession/audioSession";
import { createContextTickScheduler } from "./contextTickScheduler";
import type { TickSchedulerService } from "./TickSchedulerService";

export function createDeviceTickSchedulerService(
  session: PlaybackSession,
  outputLatency: OutputLatencyModule,
): TickSchedulerService {
  function getLatencyS(): number {
    return outputLatency.getLatencyMs() / 1000;
  }

  /** The latency only aligns the display, so a failed measurement does not stop the ticks. */
  function setIsMeasuringLatency(isMeasuring: boolean): void {
    outputLatency.setIsMeasuringLatency(isMeasuring).catch(() => undefined);
  }

  return {
    async openOutput() {
      await session.beginPlayback("ticks");
      setIsMeasuringLatency(true);
      let context: AudioContext | undefined;

      async function close(): Promise<void> {
        setIsMeasuringLatency(false);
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
