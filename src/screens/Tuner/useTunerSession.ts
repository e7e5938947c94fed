import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { StringSelectorProps } from "@/components/tuner/strings/types";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePitchReading } from "@/hooks/usePitchReading";
import type { Note } from "@/lib/music/note";
import { createMakamTargetSet } from "@/lib/tuner/makamTargets";
import { createTargetSet, type Target } from "@/lib/tuner/targets";
import { selectMakamScale, selectPitchSystem, selectToleranceCents } from "@/store/scale/selectors";
import { selectActiveTuning, selectSoundingNotes } from "@/store/tuning/selectors";

export interface TunerSession extends StringSelectorProps {
  lockedTarget?: Target;
  prompt: string;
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

/** Listens for the active tuning's strings, in the chosen scale and precision. */
export function useTunerSession(): TunerSession {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const tuning = useAppSelector(selectActiveTuning);
  const notes = useAppSelector(selectSoundingNotes);
  const pitchSystem = useAppSelector(selectPitchSystem);
  const makamScale = useAppSelector(selectMakamScale);
  const toleranceCents = useAppSelector(selectToleranceCents);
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
