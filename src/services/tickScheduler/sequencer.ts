import type { Pattern } from "@/lib/metronome/pattern";
import {
  type Beat,
  calculateBeatTimeS,
  createFirstBeat,
  createNextBeat,
  listTicks,
} from "@/lib/metronome/timeline";

import type { Cancel, TickScheduler } from "./TickSchedulerService";

/** The JavaScript thread can stall for this long without an effect on any tick. */
const LOOKAHEAD_S = 2;

/** The audio thread may render this far before a command reaches it, so nearer ticks are final. */
const COMMAND_LATENCY_S = 0.04;

/** The first beat leaves time to schedule it while React renders the playing state. */
const START_DELAY_S = 0.08;

/** A turning dial edits on every frame, and each reschedule replaces up to 55 native nodes. */
const RESCHEDULE_INTERVAL_S = 0.15;

interface ScheduledBeat {
  beat: Beat;
  cancel: Cancel;
}

export interface Sequencer {
  /** Takes effect on the next beat, whose time does not move. */
  setPattern: (pattern: Pattern) => void;
  stop: () => void;
}

/** Plays `initialPattern` on `scheduler`, and calls `onBeat` as each beat is heard. It uses no timer. */
export function startSequencer(
  scheduler: TickScheduler,
  initialPattern: Pattern,
  onBeat: (beat: Beat) => void,
): Sequencer {
  let pattern = initialPattern;
  /** The sounding beat and the following ones, in order. Empty until the output renders. */
  let queue: ScheduledBeat[] = [];
  let cancelThrottle: Cancel | null = null;
  /** A native call, so it is read once per beat. */
  let outputLatencyS = 0;

  // The first callback proves that the output renders, however long it took to start.
  const cancelStart = scheduler.scheduleCallback(scheduler.getTimeS(), () => {
    outputLatencyS = scheduler.getLatencyS();
    scheduleBeat(createFirstBeat(pattern, scheduler.getTimeS() + START_DELAY_S));
    fillQueue();
  });

  function getLastBeat(): Beat {
    return queue[queue.length - 1].beat;
  }

  function scheduleBeat(beat: Beat): void {
    const nowS = scheduler.getTimeS();
    // After a stall beyond the lookahead, the overdue ticks would all sound at once.
    const ticks = listTicks(beat).filter((tick) => tick.timeS >= nowS);
    const cancellations = [
      ...ticks.map((tick) => scheduler.scheduleTick(tick)),
      scheduler.scheduleCallback(calculateBeatTimeS(beat) + outputLatencyS, () =>
        handleOnset(beat),
      ),
    ];
    queue.push({ beat, cancel: () => cancellations.forEach((cancel) => cancel()) });
  }

  function fillQueue(): void {
    // `outputLatencyS` delays the next refill, by about 2 s on AirPlay.
    const endS = scheduler.getTimeS() + LOOKAHEAD_S + outputLatencyS;
    while (calculateBeatTimeS(getLastBeat()) < endS)
      scheduleBeat(createNextBeat(getLastBeat(), pattern));
  }

  function handleOnset(beat: Beat): void {
    const index = queue.findIndex((entry) => entry.beat === beat);
    // Overdue callbacks end in one render quantum, and can arrive after a later beat's.
    if (index === -1) return;
    queue = queue.slice(index);
    outputLatencyS = scheduler.getLatencyS();
    fillQueue();
    onBeat(beat);
  }

  function rescheduleQueue(): void {
    const nowS = scheduler.getTimeS();
    while (queue.length > 1 && calculateBeatTimeS(getLastBeat()) > nowS + COMMAND_LATENCY_S)
      queue.pop()?.cancel();
    fillQueue();

    const scheduledPattern = pattern;
    cancelThrottle = scheduler.scheduleCallback(nowS + RESCHEDULE_INTERVAL_S, () => {
      cancelThrottle = null;
      if (pattern !== scheduledPattern) rescheduleQueue();
    });
  }

  return {
    setPattern(nextPattern) {
      pattern = nextPattern;
      if (queue.length > 0 && cancelThrottle === null) rescheduleQueue();
    },
    stop() {
      cancelStart();
      cancelThrottle?.();
      queue.splice(0).forEach(({ cancel }) => cancel());
    },
  };
}
