import { useTranslation } from "react-i18next";

import type { Tuning } from "@/data/instruments";
import { getSoundingNotes } from "@/data/instruments/soundingNotes";
import { groupCourses } from "@/lib/music/courses";

import { useNoteNames } from "./useNoteNames";

/** More note names than this do not fit on a line. */
const MAX_LISTED_COURSE_COUNT = 10;

/** Returns a function that summarizes a tuning: `E A D G B E`, or `47 strings · C1–G7`. */
export function useTuningSummary(): (tuning: Tuning, transposition?: number) => string {
  const { t } = useTranslation();
  const { formatNote, formatPitchClass } = useNoteNames();

  return (tuning, transposition) => {
    const notes = getSoundingNotes(tuning, { transposition });
    if (notes.length === 0) return t("instruments.anyNote");

    if (tuning.courseSizes.length > MAX_LISTED_COURSE_COUNT) {
      notes.sort((first, second) => first.midi - second.midi);
      return t("instruments.stringRange", {
        total: notes.length,
        lowest: formatNote(notes[0]),
        highest: formatNote(notes[notes.length - 1]),
      });
    }
    return groupCourses(notes, tuning.courseSizes)
      .map(({ unisons }) =>
        [...new Set(unisons.map(({ note }) => formatPitchClass(note)))].join("/"),
      )
      .join(" ");
  };
}
