import { weakMapMemoize } from "@reduxjs/toolkit";
import type { TFunction } from "i18next";

import { createRange } from "@/lib/math";
import {
  DAYS_PER_WEEK,
  getLocalDate,
  getLocalTimeMs,
  listWeekDates,
  type LocalDate,
  shiftDate,
} from "@/lib/practice/localDate";
import {
  DAILY_GOAL_MINUTES,
  getMinutes,
  isGoalMet,
  summarizeWeek,
  type WeekSummary,
} from "@/lib/practice/streak";
import { wasRecentlyDue } from "@/services/notifications/lateDelivery";
import {
  hasFutureOccurrence,
  type LocalNotification,
  MAX_PENDING_COUNT,
  type NotificationTrigger,
  type TimeOfDay,
} from "@/services/notifications/NotificationService";

import { getStreak } from "../practiceDays/getStreak";
import type { Profile } from "../profiles/slice";
import type { RootState } from "../rootReducer";
import type { ProjectionContext } from "../watchProjection";
import { selectStringChanges } from "./selectors";
import { REMINDER_KINDS, type ReminderKind } from "./slice";

/** Leaves time to play, and keeps Android's inexact alarm, up to an hour late, before midnight. */
const STREAK_TIME = "20:00";
const SUMMARY_TIME = "09:00";
const WORKSHOP_TIME = "10:00";

/** How many summaries still come when the app is not opened again. */
const SUMMARY_WEEK_COUNT = 8;

/** March, June, September and December, when the seasons start in both hemispheres. */
const SEASON_MONTH_INDEXES = [2, 5, 8, 11];

const SATURDAY = 6;

function createDateTrigger(date: LocalDate, time: string): NotificationTrigger {
  return { type: "date", timeMs: getLocalTimeMs(date, time) };
}

function createTimeOfDay(time: string, nowMs: number): TimeOfDay {
  const [hour, minute] = time.split(":").map(Number);
  return { hour, minute, zoneOffsetMinutes: new Date(nowMs).getTimezoneOffset() };
}

function derivePracticeReminders({ state, nowMs, t }: ProjectionContext): LocalNotification[] {
  const { practiceDays, practiceTime } = state.reminders;
  const title = t("notifications.practice.title");
  const body = t("notifications.practice.body");
  return practiceDays.map((weekday) => ({
    id: `practice/${weekday}`,
    title,
    body,
    path: "/practice",
    trigger: { type: "weekly", weekday, ...createTimeOfDay(practiceTime, nowMs) },
  }));
}

/** Covers only the first day without practice, because the streak is lost after it. */
function deriveStreakReminders({ state, nowMs, t }: ProjectionContext): LocalNotification[] {
  const log = state.practiceDays;
  const today = getLocalDate(nowMs);
  const dateAtRisk = isGoalMet(log, today) ? shiftDate(today, 1) : today;
  const streakDays = getStreak(log, dateAtRisk);
  if (streakDays === 0 || isGoalMet(log, dateAtRisk)) return [];

  const remainingMinutes = DAILY_GOAL_MINUTES - getMinutes(log, dateAtRisk);
  return [
    {
      id: "streak",
      title: t("notifications.streak.title", { days: streakDays }),
      body: t("notifications.streak.body", { count: remainingMinutes }),
      path: "/practice",
      trigger: createDateTrigger(dateAtRisk, STREAK_TIME),
    },
  ];
}

/** Minutes change only while the app runs, which rewrites the summary, so it is true when it fires. */
function deriveWeeklySummaries({ state, nowMs, t }: ProjectionContext): LocalNotification[] {
  const [currentMonday] = listWeekDates(getLocalDate(nowMs));
  const title = t("notifications.weekly.title");
  const emptyBody = t("notifications.weekly.emptyBody");

  function describeWeek({ days, totalMinutes }: WeekSummary): string {
    if (totalMinutes === 0) return emptyBody;
    return t("notifications.weekly.body", {
      count: days.filter((day) => day.minutes > 0).length,
      duration: t("practice.minutes", { count: totalMinutes }),
    });
  }

  return createRange(0, SUMMARY_WEEK_COUNT + 1).map((weekOffset) => {
    const monday = shiftDate(currentMonday, weekOffset * DAYS_PER_WEEK);
    return {
      id: `weekly/${monday}`,
      title,
      body: describeWeek(summarizeWeek(state.practiceDays, shiftDate(monday, -1))),
      path: "/practice",
      trigger: createDateTrigger(monday, SUMMARY_TIME),
    };
  });
}

function deriveSeasonalReminders({ nowMs, t }: ProjectionContext): LocalNotification[] {
  const title = t("notifications.seasonal.title");
  const body = t("notifications.seasonal.body");
  return SEASON_MONTH_INDEXES.map((monthIndex) => ({
    id: `seasonal/${monthIndex}`,
    title,
    body,
    path: "/full-setup",
    trigger: { type: "yearly", monthIndex, day: 1, ...createTimeOfDay(WORKSHOP_TIME, nowMs) },
  }));
}

function getRestringPath(profile: Profile): string {
  return `/restring?profileId=${profile.id}`;
}

/** One weekly reminder covers all `profiles`, however many there are. */
function createOverdueReminder(
  profiles: Profile[],
  { nowMs, t }: ProjectionContext,
): LocalNotification {
  const isSingle = profiles.length === 1;
  return {
    id: "strings/overdue",
    title: t("notifications.strings.title"),
    body: isSingle
      ? t("notifications.strings.overdueBody", { name: profiles[0].name })
      : t("notifications.strings.severalOverdueBody", { guitarCount: profiles.length }),
    path: isSingle ? getRestringPath(profiles[0]) : "/guitars",
    trigger: { type: "weekly", weekday: SATURDAY, ...createTimeOfDay(WORKSHOP_TIME, nowMs) },
  };
}

/** Memoized, because every save of practice time derives the reminder of every guitar. */
const describeDueStrings = weakMapMemoize((profile: Profile, t: TFunction): string =>
  t("notifications.strings.body", { name: profile.name, count: profile.stringLifeDays }),
);

/** Sorted by due time, so that the limit on pending notifications drops the furthest. */
function deriveStringReminders(context: ProjectionContext): LocalNotification[] {
  const { state, nowMs, t } = context;
  const changes = selectStringChanges(state).map(({ profile, dueDate }) => ({
    profile,
    timeMs: getLocalTimeMs(dueDate, WORKSHOP_TIME),
  }));

  const title = t("notifications.strings.title");
  const reminders = changes.map(({ profile, timeMs }): LocalNotification => ({
    id: `strings/${profile.id}`,
    title,
    body: describeDueStrings(profile, t),
    path: getRestringPath(profile),
    trigger: { type: "date", timeMs },
  }));
  const overdueProfiles = changes
    .filter(({ timeMs }) => timeMs <= nowMs)
    .map(({ profile }) => profile);
  if (overdueProfiles.length === 0) return reminders;
  return [createOverdueReminder(overdueProfiles, context), ...reminders];
}

const DERIVATIONS: Record<ReminderKind, (context: ProjectionContext) => LocalNotification[]> = {
  practice: derivePracticeReminders,
  streak: deriveStreakReminders,
  weekly: deriveWeeklySummaries,
  seasonal: deriveSeasonalReminders,
  strings: deriveStringReminders,
};

export function selectNotificationInputs(state: RootState): unknown[] {
  return [state.reminders, state.practiceDays, state.profiles];
}

/** Returns every notification that should be pending at `context.nowMs`. */
export function deriveNotifications(context: ProjectionContext): LocalNotification[] {
  const { state, nowMs } = context;
  return REMINDER_KINDS.filter((kind) => state.reminders[`${kind}On`])
    .flatMap((kind) => DERIVATIONS[kind](context))
    .filter(({ trigger }) => hasFutureOccurrence(trigger, nowMs) || wasRecentlyDue(trigger, nowMs))
    .slice(0, MAX_PENDING_COUNT);
}
