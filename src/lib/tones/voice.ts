import { findMinimumBy } from "../math";
import { SEMITONES_PER_OCTAVE } from "../music/cents";
import { calculateNoteHz, STANDARD_REFERENCE_HZ } from "../music/note";

export interface MidiRange {
  lowestMidi: number;
  highestMidi: number;
}

export interface Voice {
  /** A sustained voice's samples are seamless loops. The others' are one note that decays. */
  isSustained: boolean;
  /** The notes that the app offers. */
  range: MidiRange;
  /** Each sample sounds its note in equal temperament, with A4 at 440 Hz. */
  sampleMidis: number[];
}

export interface Tone {
  midi: number;
  frequencyHz: number;
}

export function findNearestSampleMidi({ sampleMidis }: Voice, midi: number): number {
  return findMinimumBy(sampleMidis, (sampleMidi) => Math.abs(sampleMidi - midi));
}

export function calculateSampleHz(sampleMidi: number): number {
  return calculateNoteHz(sampleMidi, STANDARD_REFERENCE_HZ);
}

/** Returns the rate at which the sample nearest to `tone` sounds at its frequency. */
export function calculatePlaybackRate(voice: Voice, tone: Tone): number {
  return tone.frequencyHz / calculateSampleHz(findNearestSampleMidi(voice, tone.midi));
}

export function isInRange(midi: number, { lowestMidi, highestMidi }: MidiRange): boolean {
  return midi >= lowestMidi && midi <= highestMidi;
}

/** Moves `midi` by the fewest octaves into `range`, which must span at least an octave. */
export function transposeIntoRange(midi: number, range: MidiRange): number {
  let transposedMidi = midi;
  while (transposedMidi < range.lowestMidi) transposedMidi += SEMITONES_PER_OCTAVE;
  while (transposedMidi > range.highestMidi) transposedMidi -= SEMITONES_PER_OCTAVE;
  return transposedMidi;
}
