import { createRange } from "../math";
import type { Pattern } from "./pattern";
import type { TickSound } from "./tickSounds";
import { calculateTrainerBpm } from "./trainer";

export interface Beat {
  pattern: Pattern;
  bpm: number;
  /** Counted from the start of playback, or of the trainer. */
  barIndex: number;
  indexInBar: number;
  /** The time at which `bpm` took effect. Times derive from it and an index, so no error adds up. */
  tempoStartS: number;
  indexInTempo: number;
}

export interface Tick {
  sound: TickSound;
  timeS: number;
}

/** Returns the tempo at which `pattern` plays the zero-based `barIndex`. */
export function calculateBarBpm(pattern: Pattern, barIndex: number): number {
  return pattern.trainer ? calculateTrainerBpm(pattern.trainer, barIndex) : pattern.bpm;
}

/** Returns the time at `fraction` of `beat`: 0 is its onset, and 1 is the next beat's. */
export function calculateBeatTimeS(beat: Beat, fraction = 0): number {
  return beat.tempoStartS + ((beat.indexInTempo + fraction) * 60) / beat.bpm;
}

export function createFirstBeat(pattern: Pattern, timeS: number): Beat {
  const bpm = calculateBarBpm(pattern, 0);
  return { pattern, bpm, barIndex: 0, indexInBar: 0, tempoStartS: timeS, indexInTempo: 0 };
}

/** Returns the beat after `previous`. An edited `pattern` continues the bar; a new trainer starts one. */
export function createNextBeat(previous: Beat, pattern: Pattern): Beat {
  const timeS = calculateBeatTimeS(previous, 1);
  const hasNewTrainer = pattern.trainer !== null && pattern.trainer !== previous.pattern.trainer;
  if (hasNewTrainer) return createFirstBeat(pattern, timeS);

  const isDownbeat = previous.indexInBar + 1 >= pattern.beats;
  const barIndex = isDownbeat ? previous.barIndex + 1 : previous.barIndex;
  const bpm = calculateBarBpm(pattern, barIndex);
  const hasNewTempo = bpm !== previous.bpm;

  return {
    pattern,
    bpm,
    barIndex,
    indexInBar: isDownbeat ? 0 : previous.indexInBar + 1,
    tempoStartS: hasNewTempo ? timeS : previous.tempoStartS,
    indexInTempo: hasNewTempo ? 0 : previous.indexInTempo + 1,
  };
}

function getOnsetSound({ pattern, indexInBar }: Beat): TickSound {
  if (pattern.accents[indexInBar] === "normal") return "beat";
  return indexInBar === 0 ? "bell" : "accent";
}

/** A muted beat has no ticks, not even those of its subdivision. */
export function listTicks(beat: Beat): Tick[] {
  const { accents, subdivision } = beat.pattern;
  if (accents[beat.indexInBar] === "mute") return [];

  return createRange(0, subdivision).map((tickIndex) => ({
    sound: tickIndex === 0 ? getOnsetSound(beat) : "subdivision",
    timeS: calculateBeatTimeS(beat, tickIndex / subdivision),
  }));
}
