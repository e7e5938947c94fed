import type { Tick } from "@/lib/metronome/timeline";
import type {
  TickOutput,
  TickSchedulerService,
} from "@/services/tickScheduler/TickSchedulerService";

export interface FakeTickSchedulerService extends TickSchedulerService {
  state: {
    /** Makes `openOutput` reject, as during a call. */
    isBusy: boolean;
    /** The audio clock stays at 0 for this long after `openOutput`. */
    startDelayMs: number;
    latencyMs: number;
    openOutputCount: number;
  };
  /** Returns the ticks that the latest output has played, at the times when they sounded. */
  getPlayedTicks: () => Tick[];
  /** Withholds callbacks as a blocked JavaScript thread does, while the audio clock runs on. */
  stallCallbacks: (durationMs: number) => void;
}

/** A silent output whose audio clock follows `Date`, unless `audibleService` supplies the output. */
export function createFakeTickSchedulerService(
  audibleService?: TickSchedulerService,
): FakeTickSchedulerService {
  const state = { isBusy: false, startDelayMs: 0, latencyMs: 0, openOutputCount: 0 };
  const ticks = new Set<Tick>();
  let clockStartMs = 0;
  let stallEndMs = 0;

  function getTimeS(): number {
    return Math.max(0, Date.now() - clockStartMs) / 1000;
  }

  const silentOutput: TickOutput = {
    getTimeS,
    getLatencyS: () => state.latencyMs / 1000,
    scheduleTick({ sound, timeS }) {
      // As in Web Audio, an overdue tick sounds at once.
      const tick = { sound, timeS: Math.max(timeS, getTimeS()) };
      ticks.add(tick);
      return () => {
        if (tick.timeS > getTimeS()) ticks.delete(tick);
      };
    },
    scheduleCallback(timeS, callback) {
      let timer = setTimeout(handleTimeout, Math.ceil(clockStartMs + timeS * 1000 - Date.now()));
      function handleTimeout(): void {
        if (Date.now() < stallEndMs) timer = setTimeout(callback, stallEndMs - Date.now());
        else callback();
      }
      return () => clearTimeout(timer);
    },
    async close() {
      state.openOutputCount -= 1;
    },
  };

  return {
    state,
    getPlayedTicks: () => [...ticks].filter((tick) => tick.timeS <= getTimeS()),
    stallCallbacks(durationMs) {
      stallEndMs = Date.now() + durationMs;
    },
    async openOutput() {
      if (state.isBusy) throw new Error("openOutput failed: state.isBusy is true");
      if (audibleService) return audibleService.openOutput();

      ticks.clear();
      clockStartMs = Date.now() + state.startDelayMs;
      state.openOutputCount += 1;
      return silentOutput;
    },
  };
}
