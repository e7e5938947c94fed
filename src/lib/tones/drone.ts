import { calculatePitchHz, type PitchSystem } from "../music/pitchSystem";
import type { MidiRange, Tone } from "./voice";

export const DRONE_TYPES = ["single", "fifth", "octave", "major", "minor"] as const;

export type DroneType = (typeof DRONE_TYPES)[number];

/** `tempered` follows the pitch system, and `pure` uses whole-number ratios to the root. */
export const INTERVAL_TUNINGS = ["tempered", "pure"] as const;

export interface Drone {
  rootMidi: number;
  type: DroneType;
  intervalTuning: (typeof INTERVAL_TUNINGS)[number];
}

interface Interval {
  semitoneCount: number;
  pureRatio: number;
}

const UNISON = { semitoneCount: 0, pureRatio: 1 };
const MINOR_THIRD = { semitoneCount: 3, pureRatio: 6 / 5 };
const MAJOR_THIRD = { semitoneCount: 4, pureRatio: 5 / 4 };
const FIFTH = { semitoneCount: 7, pureRatio: 3 / 2 };
const OCTAVE = { semitoneCount: 12, pureRatio: 2 };

const INTERVALS: Record<DroneType, Interval[]> = {
  single: [UNISON],
  fifth: [UNISON, FIFTH],
  octave: [UNISON, OCTAVE],
  major: [UNISON, MAJOR_THIRD, FIFTH],
  minor: [UNISON, MINOR_THIRD, FIFTH],
};

/** Returns the tones from the root upwards. The root always follows `pitchSystem`. */
export function createDroneTones(
  { rootMidi, type, intervalTuning }: Drone,
  pitchSystem: PitchSystem,
): Tone[] {
  const rootHz = calculatePitchHz(rootMidi, pitchSystem);
  return INTERVALS[type].map(({ semitoneCount, pureRatio }) => {
    const midi = rootMidi + semitoneCount;
    const frequencyHz =
      intervalTuning === "pure" ? rootHz * pureRatio : calculatePitchHz(midi, pitchSystem);
    return { midi, frequencyHz };
  });
}

/** Returns the roots whose every tone lies within `voiceRange`. */
export function calculateRootRange(voiceRange: MidiRange, type: DroneType): MidiRange {
  const spanSemitones = Math.max(...INTERVALS[type].map(({ semitoneCount }) => semitoneCount));
  return { ...voiceRange, highestMidi: voiceRange.highestMidi - spanSemitones };
}
