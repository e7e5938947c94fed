import { z } from "zod";

import type { IntegerRange } from "@/lib/metronome/parseInteger";
import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";

export const PITCH_CLASS_SCHEMA = z.int().min(0).lt(SEMITONES_PER_OCTAVE);

export function createIntegerSchema({ minimum, maximum }: IntegerRange): z.ZodInt {
  return z.int().min(minimum).max(maximum);
}
