import { createInstrumentNames } from "@/data/instruments/names";
import { createRange } from "@/lib/math";
import { spellNote } from "@/lib/music/noteName";
import { DAYS_PER_WEEK, getLocalDate, shiftDate } from "@/lib/practice/localDate";
import { summarizeWeek } from "@/lib/practice/streak";
import type { WidgetEntry } from "@/services/widget/WidgetService";

import { describeProgress } from "../practiceDays/describeProgress";
import type { RootState } from "../rootReducer";
import {
  selectActiveInstrument,
  selectActiveTuning,
  selectSoundingNotes,
} from "../tuning/selectors";
import type { ProjectionContext } from "../watchProjection";

/** More note names than this are not legible on a small widget's line. */
const MAX_NOTE_COUNT = 8;

function formatNotes({ state, t }: ProjectionContext): string {
  const notes = selectSoundingNotes(state);
  if (notes.length > MAX_NOTE_COUNT) return t("widget.stringCount", { stringCount: notes.length });

  const { noteNames: system, spelling: defaultSpelling } = state.settings;
  return notes
    .map((note) => spellNote(note, { system, defaultSpelling }))
    .map(({ base, accidental }) => base + accidental)
    .join(" ");
}

/** Covers today and a week without practice, after which the content no longer changes. */
export function deriveTimeline(context: ProjectionContext): WidgetEntry[] {
  const { state, nowMs, language, t } = context;
  const { getInstrumentName, getTuningName } = createInstrumentNames(language);
  const tunerContent = {
    instrumentLabel: getInstrumentName(selectActiveInstrument(state)),
    tuningLabel: getTuningName(selectActiveTuning(state)),
    notesLabel: formatNotes(context),
    actionLabel: t("widget.action"),
  };
  const weekdayInitials = t("widget.weekdayInitials");

  return createRange(0, DAYS_PER_WEEK + 1).map((dayOffset) => {
    const date = shiftDate(getLocalDate(nowMs), dayOffset);
    const week = summarizeWeek(state.practiceDays, date).days.map(({ isGoalMet }, index) => ({
      label: weekdayInitials[index],
      isGoalMet,
    }));
    const progress = describeProgress(state.practiceDays, date, t);
    return { date, content: { ...tunerContent, ...progress, week } };
  });
}

export function selectTimelineInputs(state: RootState): unknown[] {
  return [
    selectActiveTuning(state),
    selectSoundingNotes(state),
    state.settings.noteNames,
    state.settings.spelling,
    state.practiceDays,
  ];
}
