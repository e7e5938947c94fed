import type { TFunction } from "i18next";

import { parseInteger } from "@/lib/metronome/parseInteger";
import { type Trainer, TRAINER_RANGES } from "@/lib/metronome/trainer";

import { getIntegerError } from "../labels";

export const TRAINER_FIELDS = ["start", "end", "step", "bars"] as const;

export type FieldTexts = Partial<Record<keyof Trainer, string>>;

interface TrainerDraft {
  /** Null while any field has an error. */
  trainer: Trainer | null;
  errors: FieldTexts;
}

/** Applies the typed `edits` to `initialTrainer`. */
export function parseTrainerEdits(
  t: TFunction,
  initialTrainer: Trainer,
  edits: FieldTexts,
): TrainerDraft {
  const trainer = { ...initialTrainer };
  const errors: FieldTexts = {};

  for (const field of TRAINER_FIELDS) {
    const result = parseInteger(edits[field] ?? String(trainer[field]), TRAINER_RANGES[field]);
    if (result.status === "parsed") trainer[field] = result.value;
    else errors[field] = getIntegerError(t, result, TRAINER_RANGES[field]);
  }

  if (Object.keys(errors).length > 0) return { trainer: null, errors };
  if (trainer.start === trainer.end)
    return { trainer: null, errors: { end: t("metronome.trainer.sameTempo") } };
  return { trainer, errors };
}
