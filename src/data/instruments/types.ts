import type { Note } from "@/lib/music/note";

/** In the order of the instrument picker. */
export const INSTRUMENT_FAMILIES = [
  "chromatic",
  "guitar",
  "bass",
  "ukulele",
  "bowed",
  "middleEast",
  "mandolin",
  "banjo",
  "europe",
  "latin",
  "asia",
  "harp",
  "wind",
] as const;

export type InstrumentFamily = (typeof INSTRUMENT_FAMILIES)[number];

/** Selects the tuner's drawing. */
export type InstrumentShape =
  | "headstock"
  | "pegbox"
  | "scroll"
  | "harp"
  | "zither"
  | "longZither"
  | "bridgedZither"
  | "none";

export interface LocalizedName {
  name: string;
  /** Absent where it equals `name`. */
  turkishName?: string;
}

export interface Tuning extends LocalizedName {
  /** Unique across the catalog. Stored records refer to it, so it never changes. */
  id: string;
  instrumentId: string;
  /** Every physical string at sounding pitch, from the bass side. Empty without strings. */
  notes: string[];
  /** The number of strings in each course, from the bass side. The sum is `notes.length`. */
  courseSizes: number[];
  isCustom?: boolean;
  pro: boolean;
}

export interface Instrument extends LocalizedName {
  /** Stored records refer to it, so it never changes. */
  id: string;
  /** Other names that search accepts. */
  aliases: string[];
  family: InstrumentFamily;
  shape: InstrumentShape;
  hasCapo: boolean;
  /** Written pitch minus sounding pitch, for a transposing wind instrument. */
  writtenOffsetSemitones?: number;
  /** The notes of the default tuning. */
  strings: Note[];
  /** Never empty. The first is the default. */
  tunings: Tuning[];
  pro: boolean;
}
