import { calculateCents, CENTS_PER_SEMITONE } from "@/lib/music/cents";

import type { Pluck } from "./measurePluck";

/** A note with less sustain is dead. */
export const MIN_SUSTAIN_MS = 400;

/** Why a tool asks for a pluck again. `offsetCents` is from the requested note. */
export type PluckRejection =
  | { reason: "noPitch" | "tooShort" | "clipped" }
  | { reason: "wrongNote"; offsetCents: number };

type NoteMatch =
  | { offsetCents: number; rejection?: undefined }
  | { offsetCents?: undefined; rejection: PluckRejection };

/** Accepts a sustained note within half a semitone of `expectedHz`. */
export function matchNote({ pitch, sustainMs }: Pluck, expectedHz: number): NoteMatch {
  if (pitch === null) return { rejection: { reason: "noPitch" } };
  if (sustainMs < MIN_SUSTAIN_MS) return { rejection: { reason: "tooShort" } };

  const offsetCents = calculateCents(pitch.frequencyHz, expectedHz);
  return Math.abs(offsetCents) > CENTS_PER_SEMITONE / 2
    ? { rejection: { reason: "wrongNote", offsetCents } }
    : { offsetCents };
}
