import { calculateCents, CENTS_PER_SEMITONE, SEMITONES_PER_OCTAVE } from "./cents";
import { getPitchClass, parseNote } from "./note";
import { EQUAL_OFFSETS_CENTS } from "./pitchSystem";

export const PYTHAGOREAN_COMMA_CENTS = calculateCents(3 ** 12, 2 ** 19);
export const SYNTONIC_COMMA_CENTS = calculateCents(81, 80);
export const SCHISMA_CENTS = PYTHAGOREAN_COMMA_CENTS - SYNTONIC_COMMA_CENTS;

/** By how much a pure fifth is wider than an equal-tempered one. */
const PURE_FIFTH_EXCESS_CENTS = PYTHAGOREAN_COMMA_CENTS / SEMITONES_PER_OCTAVE;

/** Each fifth of the chain from E♭ to G♯, named by its lower note. G♯–E♭ takes the remainder. */
export const FIFTHS = ["Eb", "Bb", "F", "C", "G", "D", "A", "E", "B", "F#", "C#"] as const;

interface Narrowing {
  fifths: readonly (typeof FIFTHS)[number][];
  cents: number;
}

/** Returns cents from equal temperament by pitch class, with C at 0. Unlisted fifths are pure. */
export function deriveOffsetsFromFifths(...narrowings: Narrowing[]): number[] {
  const offsetsCents = [...EQUAL_OFFSETS_CENTS];
  for (const fifth of FIFTHS) {
    const lowerMidi = parseNote(`${fifth}4`).midi;
    const narrowingCents = narrowings.find(({ fifths }) => fifths.includes(fifth))?.cents ?? 0;
    offsetsCents[getPitchClass(lowerMidi + 7)] =
      offsetsCents[getPitchClass(lowerMidi)] + PURE_FIFTH_EXCESS_CENTS - narrowingCents;
  }
  return offsetsCents.map((cents) => cents - offsetsCents[0]);
}

/** Returns cents from equal temperament for the frequency `ratios` of the twelve notes above C. */
export function deriveOffsetsFromRatios(ratios: number[]): number[] {
  return ratios.map(
    (ratio, pitchClass) => calculateCents(ratio, 1) - pitchClass * CENTS_PER_SEMITONE,
  );
}
