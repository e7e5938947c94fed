import { defineMakams, type MakamRow } from "./defineMakams";

/** Quarter tones above C4. */
const TONIC_STEPS = { bHalfFlat: -3, c: 0, d: 4, eHalfFlat: 7 };

/** Arabic music sounds as written, so the reference is at A4. */
export const ARABIC_REFERENCE_STEP = 18;

/** Intervals are in quarter tones. */
const ROWS: MakamRow<keyof typeof TONIC_STEPS>[] = [
  ["ajam", "ʿAjam", "c", 5, [4, 4, 2, 4, 4, 4, 2]],
  ["bayati", "Bayati", "d", 4, [3, 3, 4, 4, 2, 4, 4]],
  ["bayati-shuri", "Bayati Shuri", "d", 4, [3, 3, 4, 2, 6, 2, 4]],
  ["hijaz", "Hijaz", "d", 4, [2, 6, 2, 4, 2, 4, 4]],
  ["hijazkar", "Hijazkar", "c", 4, [2, 6, 2, 4, 2, 6, 2]],
  ["huzam", "Huzam", "eHalfFlat", 3, [3, 4, 2, 6, 2, 4, 3]],
  ["iraq", "ʿIraq", "bHalfFlat", 3, [3, 4, 3, 3, 4, 4, 3]],
  ["kurd", "Kurd", "d", 4, [2, 4, 4, 4, 2, 4, 4]],
  ["nahawand", "Nahawand", "c", 5, [4, 2, 4, 4, 2, 6, 2]],
  ["nawa-athar", "Nawa Athar", "c", 5, [4, 2, 6, 2, 2, 6, 2]],
  ["nikriz", "Nikriz", "c", 5, [4, 2, 6, 2, 4, 2, 4]],
  ["rast", "Rast", "c", 5, [4, 3, 3, 4, 4, 3, 3]],
  ["saba", "Saba", "d", 3, [3, 3, 2, 6, 2, 4, 2]],
  ["sikah", "Sikah", "eHalfFlat", 3, [3, 4, 4, 3, 3, 4, 3]],
  ["suznak", "Suznak", "c", 5, [4, 3, 3, 4, 2, 6, 2]],
];

export const ARABIC_MAQAMS = defineMakams("arabic", TONIC_STEPS, ROWS);
