import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Tuning } from "@/data/instruments";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePitchReading } from "@/hooks/usePitchReading";
import type { MakamScale } from "@/lib/music/makam";
import type { Note } from "@/lib/music/note";
import type { PitchSystem } from "@/lib/music/pitchSystem";
import { createMakamTargetSet } from "@/lib/tuner/makamTargets";
import { createTargetSet, type Target } from "@/lib/tuner/targets";

import type { StringSelectorProps } from "./strings/types";

export interface TunerSession extends StringSelectorProps {
  lockedTarget?: Target;
  prompt: string;
}

/** A new identity of `notes`, `pitchSystem` or `makamScale` clears the reading, so memoize them. */
interface StringTunerOptions {
  tuning: Tuning;
  /** The sounding note of each string of `tuning`. */
  notes: Note[];
  pitchSystem: PitchSystem;
  /** Replaces `pitchSystem`. */
  makamScale?: MakamScale | null;
  toleranceCents: number;
}

/** The lock ends when `notes` changes, because the same index is then another pitch. */
function useStringLock(notes: Note[]): [number | null, (stringIndex: number | null) => void] {
  const [lockedStringIndex, setLockedStringIndex] = useState<number | null>(null);
  const [previousNotes, setPreviousNotes] = useState(notes);
  if (notes !== previousNotes) {
    setPreviousNotes(notes);
    setLockedStringIndex(null);
  }
  return [lockedStringIndex, setLockedStringIndex];
}

/** Listens for `notes`, and returns the props of a display and of the string buttons. */
export function useStringTuner({
  tuning,
  notes,
  pitchSystem,
  makamScale,
  toleranceCents,
}: StringTunerOptions): TunerSession {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const targets = useMemo(
    () =>
      makamScale ? createMakamTargetSet(notes, makamScale) : createTargetSet(notes, pitchSystem),
    [notes, makamScale, pitchSystem],
  );
  const [lockedStringIndex, onLockChange] = useStringLock(notes);
  const tuner = usePitchReading({ targets, lockedStringIndex, toleranceCents });

  const { strings, areStringsPreferred } = targets;
  const lockedTarget = strings.find((target) => target.stringIndex === lockedStringIndex);
  const unlockedPrompt = t(
    areStringsPreferred && strings.length > 0 ? "tuner.playAnyString" : "tuner.playAnyNote",
  );
  const prompt = lockedTarget
    ? t("tuner.playLockedString", { note: formatNote(lockedTarget.note) })
    : unlockedPrompt;

  return { tuner, tuning, strings, lockedStringIndex, onLockChange, lockedTarget, prompt };
}
