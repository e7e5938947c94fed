import type { Clock } from "@/services/clock/Clock";

export interface FakeClock extends Clock {
  /** Jumps to `date`, and keeps running from there. */
  setTime: (date: Date) => void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;

  return {
    getNowMs: () => Date.now() + offsetMs,
    getMonotonicMs: () => performance.now(),
    setTime(date) {
      offsetMs = date.getTime() - Date.now();
    },
  };
}
