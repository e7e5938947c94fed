import { z } from "zod";

import { ACCENTS, type Pattern, SUBDIVISIONS } from "@/lib/metronome/pattern";
import { BPM_RANGE } from "@/lib/metronome/tempo";
import { BEAT_UNITS, MAX_BEAT_COUNT } from "@/lib/metronome/timeSignature";
import { TRAINER_RANGES } from "@/lib/metronome/trainer";
import { calculateSum } from "@/lib/statistics";

import { createIntegerSchema } from "../schemas";

export const TRAINER_SCHEMA = z.object({
  start: createIntegerSchema(TRAINER_RANGES.start),
  end: createIntegerSchema(TRAINER_RANGES.end),
  step: createIntegerSchema(TRAINER_RANGES.step),
  bars: createIntegerSchema(TRAINER_RANGES.bars),
});

export const PATTERN_SCHEMA: z.ZodType<Pattern> = z
  .object({
    bpm: createIntegerSchema(BPM_RANGE),
    beats: z.int().min(1).max(MAX_BEAT_COUNT),
    unit: z.literal(BEAT_UNITS),
    groups: z.array(z.int().min(1)),
    subdivision: z.literal(SUBDIVISIONS),
    accents: z.array(z.enum(ACCENTS)),
    trainer: TRAINER_SCHEMA.nullable(),
  })
  .refine(
    ({ beats, groups, accents }) => calculateSum(groups) === beats && accents.length === beats,
    "The sum of groups and the length of accents must equal beats",
  );
