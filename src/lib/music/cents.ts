export const CENTS_PER_SEMITONE = 100;
export const SEMITONES_PER_OCTAVE = 12;
export const CENTS_PER_OCTAVE = CENTS_PER_SEMITONE * SEMITONES_PER_OCTAVE;

/** Returns the interval from `targetHz` to `frequencyHz`. Positive is sharp. */
export function calculateCents(frequencyHz: number, targetHz: number): number {
  return CENTS_PER_OCTAVE * Math.log2(frequencyHz / targetHz);
}

export function shiftByCents(frequencyHz: number, offsetCents: number): number {
  return frequencyHz * 2 ** (offsetCents / CENTS_PER_OCTAVE);
}
