import { EQUAL_OFFSETS_CENTS } from "@/lib/music/pitchSystem";
import {
  deriveOffsetsFromFifths,
  deriveOffsetsFromRatios,
  FIFTHS,
  PYTHAGOREAN_COMMA_CENTS,
  SCHISMA_CENTS,
  SYNTONIC_COMMA_CENTS,
} from "@/lib/music/temperament";

/** In the picker's order. Their names are in the `scale` locale files. */
export const TEMPERAMENT_IDS = [
  "equal",
  "just",
  "pythagorean",
  "quarterCommaMeantone",
  "sixthCommaMeantone",
  "werckmeister3",
  "kirnberger3",
  "vallotti",
  "young2",
  "kellner",
  "neidhardtVillage",
  "neidhardtSmallCity",
] as const;

export type TemperamentId = (typeof TEMPERAMENT_IDS)[number];

/** Cents from equal temperament, by semitones above the root. */
export const TEMPERAMENT_OFFSETS_CENTS: Record<TemperamentId, number[]> = {
  equal: EQUAL_OFFSETS_CENTS,
  just: deriveOffsetsFromRatios([
    1,
    16 / 15,
    9 / 8,
    6 / 5,
    5 / 4,
    4 / 3,
    45 / 32,
    3 / 2,
    8 / 5,
    5 / 3,
    9 / 5,
    15 / 8,
  ]),
  pythagorean: deriveOffsetsFromFifths(),
  quarterCommaMeantone: deriveOffsetsFromFifths({
    fifths: FIFTHS,
    cents: SYNTONIC_COMMA_CENTS / 4,
  }),
  sixthCommaMeantone: deriveOffsetsFromFifths({ fifths: FIFTHS, cents: SYNTONIC_COMMA_CENTS / 6 }),
  werckmeister3: deriveOffsetsFromFifths({
    fifths: ["C", "G", "D", "B"],
    cents: PYTHAGOREAN_COMMA_CENTS / 4,
  }),
  kirnberger3: deriveOffsetsFromFifths(
    { fifths: ["C", "G", "D", "A"], cents: SYNTONIC_COMMA_CENTS / 4 },
    { fifths: ["F#"], cents: SCHISMA_CENTS },
  ),
  vallotti: deriveOffsetsFromFifths({
    fifths: ["F", "C", "G", "D", "A", "E"],
    cents: PYTHAGOREAN_COMMA_CENTS / 6,
  }),
  young2: deriveOffsetsFromFifths({
    fifths: ["C", "G", "D", "A", "E", "B"],
    cents: PYTHAGOREAN_COMMA_CENTS / 6,
  }),
  kellner: deriveOffsetsFromFifths({
    fifths: ["C", "G", "D", "A", "B"],
    cents: PYTHAGOREAN_COMMA_CENTS / 5,
  }),
  neidhardtVillage: deriveOffsetsFromFifths(
    { fifths: ["C", "G", "D", "A"], cents: PYTHAGOREAN_COMMA_CENTS / 6 },
    { fifths: ["E", "B", "Eb"], cents: PYTHAGOREAN_COMMA_CENTS / 12 },
  ),
  neidhardtSmallCity: deriveOffsetsFromFifths(
    { fifths: ["C", "G", "D"], cents: PYTHAGOREAN_COMMA_CENTS / 6 },
    { fifths: ["A", "B", "F#", "C#", "Bb", "F"], cents: PYTHAGOREAN_COMMA_CENTS / 12 },
  ),
};
