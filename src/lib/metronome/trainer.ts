import { createRange } from "../math";
import { BPM_RANGE } from "./tempo";

export const TRAINER_RANGES = {
  start: BPM_RANGE,
  end: BPM_RANGE,
  step: { minimum: 1, maximum: 50 },
  bars: { minimum: 1, maximum: 99 },
} as const;

export interface Trainer {
  /** The first and the last tempo, in BPM. `end` may be the lower one. */
  start: number;
  end: number;
  /** The unsigned change in BPM after every `bars` bars. */
  step: number;
  bars: number;
}

/** Returns the tempo of the zero-based `barIndex`. It holds at `trainer.end`. */
export function calculateTrainerBpm({ start, end, step, bars }: Trainer, barIndex: number): number {
  const changeBpm = Math.floor(barIndex / bars) * step;
  return end > start ? Math.min(end, start + changeBpm) : Math.max(end, start - changeBpm);
}

/** Returns each tempo that `trainer` plays, from `start` to `end`. */
export function listTrainerTempos(trainer: Trainer): number[] {
  const stepCount = Math.ceil(Math.abs(trainer.end - trainer.start) / trainer.step);
  return createRange(0, stepCount + 1).map((stepIndex) =>
    calculateTrainerBpm(trainer, stepIndex * trainer.bars),
  );
}

/** Returns the time from the first beat until `trainer.end` is reached. */
export function calculateTrainerDurationS(trainer: Trainer, beatsPerBar: number): number {
  return listTrainerTempos(trainer)
    .slice(0, -1)
    .reduce((totalS, bpm) => totalS + (trainer.bars * beatsPerBar * 60) / bpm, 0);
}
