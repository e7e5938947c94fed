import { useTranslation } from "react-i18next";

import { useNoteNames } from "@/hooks/useNoteNames";
import { CENTS_PER_SEMITONE } from "@/lib/music/cents";
import type { Note } from "@/lib/music/note";
import type { PluckRejection } from "@/lib/setup/pluck/rejection";

/** Returns a function that says why a pluck of `expectedNote` must be played again. */
export function useRejectionFormat(): (rejection: PluckRejection, expectedNote: Note) => string {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();

  return (rejection, expectedNote) => {
    if (rejection.reason !== "wrongNote") return t(`pluck.rejection.${rejection.reason}`);
    const midi = expectedNote.midi + Math.round(rejection.offsetCents / CENTS_PER_SEMITONE);
    return t("pluck.rejection.wrongNote", {
      heard: formatNote({ ...expectedNote, midi }),
      expected: formatNote(expectedNote),
    });
  };
}
