import type { Tick } from "@/lib/metronome/timeline";

export type Cancel = () => void;

/** Schedules on the audio clock, which counts rendered frames and runs with the screen locked. */
export interface TickScheduler {
  getTimeS: () => number;
  /** Returns the time until a rendered frame is audible, which changes with the output route. */
  getLatencyS: () => number;
  scheduleTick: (tick: Tick) => Cancel;
  /** Calls `callback` once the audio clock has passed `timeS`. */
  scheduleCallback: (timeS: number, callback: () => void) => Cancel;
}

export interface TickOutput extends TickScheduler {
  close: () => Promise<void>;
}

export interface TickSchedulerService {
  /** Rejects when the output cannot be opened, as during a call. */
  openOutput: () => Promise<TickOutput>;
}
