import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { defineFieldsFormat } from "../persistence/format";

const REMINDER_SETTINGS_SCHEMA = z.object({
  practiceOn: z.boolean(),
  /** 0 is Sunday. */
  practiceDays: z.array(z.int().min(0).max(6)),
  practiceTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  streakOn: z.boolean(),
  stringsOn: z.boolean(),
  seasonalOn: z.boolean(),
  weeklyOn: z.boolean(),
});

type ReminderSettings = z.infer<typeof REMINDER_SETTINGS_SCHEMA>;

/** In order of priority. Strings come last, because only their count is unbounded. */
export const REMINDER_KINDS = ["practice", "streak", "weekly", "seasonal", "strings"] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

const DEFAULT_SETTINGS: ReminderSettings = {
  practiceOn: false,
  practiceDays: [1, 2, 3, 4, 5],
  practiceTime: "18:00",
  streakOn: false,
  stringsOn: false,
  seasonalOn: false,
  weeklyOn: false,
};

export const remindersSlice = createSlice({
  name: "reminders",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateReminders(settings, action: PayloadAction<Partial<ReminderSettings>>) {
      Object.assign(settings, action.payload);
    },
  },
  selectors: {
    selectIsAnyReminderOn: (settings) => REMINDER_KINDS.some((kind) => settings[`${kind}On`]),
  },
});

export const { updateReminders } = remindersSlice.actions;
export const { selectIsAnyReminderOn } = remindersSlice.selectors;

export const REMINDERS_FORMAT = defineFieldsFormat(remindersSlice.name, REMINDER_SETTINGS_SCHEMA);
