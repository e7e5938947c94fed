import type { NoteName, NoteNameSystem } from "@/lib/music/noteName";

/** Each cathode is one bent wire, 56 wide and 100 high. */
export const TUBE_GLYPHS: Record<string, string | undefined> = {
  A: "M2 100L28 0L54 100M11 66H45",
  B: "M8 47H27C59 47 59 100 29 100H8V0H26C53 0 53 47 27 47",
  C: "M52 16C46 4 38 0 30 0C11 0 4 24 4 50S11 100 30 100C38 100 46 96 52 84",
  D: "M7 0V100H20C45 100 53 76 53 50S45 0 20 0Z",
  E: "M50 0H9V100H50M9 48H42",
  F: "M51 0H10V100M10 48H43",
  G: "M51 16C45 4 38 0 30 0C11 0 3 24 3 50S11 100 29 100C47 100 54 80 54 55H31",
  H: "M6 0V100M50 0V100M6 48H50",
  I: "M28 0V100M14 0H42M14 100H42",
  L: "M10 0V100H51",
  M: "M3 100V0L28 66L53 0V100",
  O: "M28 0C8 0 2 24 2 50S8 100 28 100S54 76 54 50S48 0 28 0Z",
  R: "M8 100V0H27C57 0 57 52 27 52H8M28 52L52 100",
  S: "M50 15C45 4 37 0 28 0C0 0 -2 38 28 48S58 100 28 100C18 100 9 95 4 84",
  0: "M28 0C13 0 7 26 7 50S13 100 28 100S49 74 49 50S43 0 28 0Z",
  1: "M16 16L31 0V100",
  2: "M6 22C8 -7 50 -8 50 24C50 50 8 66 5 100H52",
  3: "M8 0H49L24 40C62 38 60 100 27 100C17 100 9 95 5 86",
  4: "M41 100V0L2 72H55",
  5: "M48 0H13L8 44C28 28 52 40 52 68C52 102 16 110 5 86",
  6: "M38 0C18 18 5 44 5 70C5 110 51 110 51 70C51 36 13 34 6 60",
  7: "M4 0H52L20 100",
  8: "M28 45C2 45 2 0 28 0S54 45 28 45C-3 45 -3 100 28 100S59 45 28 45Z",
  9: "M18 100C38 82 51 56 51 30C51 -10 5 -10 5 30C5 64 43 66 50 40",
  "♯": "M19 10V96M37 4V90M6 41L50 29M6 71L50 59",
  "♭": "M14 2V96C62 66 46 34 14 60",
};

/** The longest names are `F`, `Sol` and `Fis`. */
const LETTER_TUBE_COUNTS: Record<NoteNameSystem, number> = { letters: 1, solfege: 3, german: 3 };

/** Returns a character for each letter tube, right-aligned so that the name meets its accidental. */
export function listLetterCharacters(base: NoteName["base"], system: NoteNameSystem): string[] {
  return base.toUpperCase().padStart(LETTER_TUBE_COUNTS[system]).split("");
}
