import { getPitchClass } from "../music/note";
import { type Chord, listChordTones } from "./chord";
import { isDegreeOptional } from "./chordTypes";

export const MUTED_FRET = -1;

/** Every voicing fits a diagram of this many frets. */
export const DIAGRAM_FRET_COUNT = 4;

/** From the index finger to the little finger. */
const FINGERS = [1, 2, 3, 4];

export interface Voicing {
  /** By string: `MUTED_FRET`, 0 for an open string, or the fret counted from the nut. */
  frets: number[];
  /** By string: one of `FINGERS`, or 0 for none. */
  fingers: number[];
}

/** A barre where the two string indexes differ. */
interface FingerPosition {
  finger: number;
  fret: number;
  firstStringIndex: number;
  lastStringIndex: number;
}

/** Parses one character per string, as in `parseVoicing("x32010", "032010")`. */
export function parseVoicing(frets: string, fingers: string): Voicing {
  return {
    frets: frets.split("").map((fret) => (fret === "x" ? MUTED_FRET : Number(fret))),
    fingers: fingers.split("").map(Number),
  };
}

export function listFingerPositions({ frets, fingers }: Voicing): FingerPosition[] {
  return FINGERS.filter((finger) => fingers.includes(finger)).map((finger) => ({
    finger,
    fret: frets[fingers.indexOf(finger)],
    firstStringIndex: fingers.indexOf(finger),
    lastStringIndex: fingers.lastIndexOf(finger),
  }));
}

/** Returns the first fret of the voicing's diagram, which starts at the nut where it can. */
export function getBaseFret({ frets }: Voicing): number {
  if (Math.max(...frets) <= DIAGRAM_FRET_COUNT) return 1;
  return Math.min(...frets.filter((fret) => fret > 0));
}

/** Returns the notes that sound, in the order of a downstroke. */
export function listSoundingMidis({ frets }: Voicing, openMidis: readonly number[]): number[] {
  return frets.flatMap((fret, stringIndex) =>
    fret === MUTED_FRET ? [] : openMidis[stringIndex] + fret,
  );
}

/** Returns whether `midis` hold every defining tone of `chord`, no other note, and its bass lowest. */
export function matchesFormula(midis: readonly number[], chord: Chord): boolean {
  const tones = listChordTones(chord);
  const pitchClasses = midis.map(getPitchClass);
  const lowestPitchClass = getPitchClass(Math.min(...midis));

  return (
    pitchClasses.every((pitchClass) => tones.some((tone) => tone.midi === pitchClass)) &&
    tones.every(
      ({ midi, degree }) => pitchClasses.includes(midi) || isDegreeOptional(chord.typeId, degree),
    ) &&
    (chord.bassPitchClass === undefined || chord.bassPitchClass === lowestPitchClass)
  );
}

/** Returns whether a hand that follows `fingers` produces `frets`. */
export function isFingeringPlayable(voicing: Voicing): boolean {
  const { frets, fingers } = voicing;
  const positions = listFingerPositions(voicing);

  const isEachFretFingered = frets.every((fret, stringIndex) => {
    const position = positions.find(({ finger }) => finger === fingers[stringIndex]);
    return fret > 0 ? position?.fret === fret : position === undefined;
  });
  const areFingersInOrder = positions
    .slice(1)
    .every(({ fret }, index) => fret >= positions[index].fret);
  const areBarresUnbroken = positions.every(
    ({ fret, firstStringIndex, lastStringIndex }) =>
      Math.min(...frets.slice(firstStringIndex, lastStringIndex + 1)) === fret,
  );
  return isEachFretFingered && areFingersInOrder && areBarresUnbroken;
}
