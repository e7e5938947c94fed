export const WHITE_PITCH_CLASSES = [0, 2, 4, 5, 7, 9, 11];
export const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];

/** Returns the distance from the octave's left edge to the key's centre, in white keys. */
export function getKeyCenter(pitchClass: number): number {
  return BLACK_PITCH_CLASSES.includes(pitchClass)
    ? WHITE_PITCH_CLASSES.indexOf(pitchClass + 1)
    : WHITE_PITCH_CLASSES.indexOf(pitchClass) + 0.5;
}
