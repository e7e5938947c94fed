import type { LocalDate } from "@/lib/practice/localDate";

/** Everything that a widget shows, already translated. iOS stores it as a property list: no null. */
export interface WidgetContent {
  instrumentLabel: string;
  tuningLabel: string;
  notesLabel: string;
  actionLabel: string;
  hasStreak: boolean;
  streakLabel: string;
  todayLabel: string;
  /** Monday to Sunday. */
  week: { label: string; isGoalMet: boolean }[];
}

export interface WidgetEntry {
  /** The entry shows from the start of this date until the next entry's. The last one stays. */
  date: LocalDate;
  content: WidgetContent;
}

export interface WidgetService {
  /** Writes `entries`, in date order, to the storage that the widgets read, and redraws them. */
  setTimeline: (entries: WidgetEntry[]) => Promise<void>;
}
