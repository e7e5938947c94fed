import { z } from "zod";

import { MAX_CAPO_FRET } from "@/data/instruments/soundingNotes";

export const MAX_TITLE_LENGTH = 80;

/** A song's title or a setlist's name. */
export const TITLE_SCHEMA = z.string().min(1).max(MAX_TITLE_LENGTH);

export const SONG_SCHEMA = z.object({
  id: z.string(),
  title: TITLE_SCHEMA,
  instrumentId: z.string(),
  tuningId: z.string(),
  capo: z.int().min(0).max(MAX_CAPO_FRET),
});

export const SETLIST_SCHEMA = z.object({
  id: z.string(),
  name: TITLE_SCHEMA,
  /** An id may occur more than once, and in several setlists. */
  songIds: z.array(z.string()),
  /** Stage Mode's position in `songIds`. One record holds both, so they are written together. */
  currentIndex: z.int().min(0),
  createdAtMs: z.number(),
  /** When Stage Mode last opened the setlist or set `currentIndex`. */
  playedAtMs: z.number().nullable(),
  /** True while Stage Mode shows the setlist, and still true if the process ends there. */
  isInStageMode: z.boolean(),
});

export type Song = z.infer<typeof SONG_SCHEMA>;
export type Setlist = z.infer<typeof SETLIST_SCHEMA>;
