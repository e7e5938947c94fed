import type { TFunction } from "i18next";

import type { LocalDate } from "@/lib/practice/localDate";
import { DAILY_GOAL_MINUTES, getMinutes, isGoalMet, type PracticeLog } from "@/lib/practice/streak";

import { getStreak } from "./getStreak";

interface ProgressDescription {
  hasStreak: boolean;
  /** `4-day streak` */
  streakLabel: string;
  /** `3 of 5 min today` */
  todayLabel: string;
}

/** Returns the texts that the Practice tab and the widget share. */
export function describeProgress(
  log: PracticeLog,
  today: LocalDate,
  t: TFunction,
): ProgressDescription {
  const days = getStreak(log, today);
  const minutes = getMinutes(log, today);

  return {
    hasStreak: days > 0,
    streakLabel: days > 0 ? t("practice.streak", { days }) : t("practice.noStreak"),
    todayLabel: isGoalMet(log, today)
      ? t("practice.todayTotal", { minutes })
      : t("practice.todayProgress", { minutes, goal: DAILY_GOAL_MINUTES }),
  };
}
