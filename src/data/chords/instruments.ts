import { parseNote } from "@/lib/music/note";

export const CHORD_INSTRUMENTS = ["guitar", "ukulele"] as const;

export type ChordInstrument = (typeof CHORD_INSTRUMENTS)[number];

/** The tunings that the voicings are written for. */
export const OPEN_MIDIS: Record<ChordInstrument, number[]> = {
  guitar: ["E2", "A2", "D3", "G3", "B3", "E4"].map((name) => parseNote(name).midi),
  ukulele: ["G4", "C4", "E4", "A4"].map((name) => parseNote(name).midi),
};
