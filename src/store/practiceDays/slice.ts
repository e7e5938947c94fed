import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { secondsInMinute } from "date-fns/constants";
import { z } from "zod";

import type { LocalDate } from "@/lib/practice/localDate";

import { defineRecordsFormat } from "../persistence/format";

const PRACTICE_DAY_SCHEMA = z.object({
  date: z.iso.date(),
  minutes: z.int().min(0),
  /** The remainder after `minutes`, so that short sessions add up. */
  seconds: z.int().min(0),
});

type PracticeDay = z.infer<typeof PRACTICE_DAY_SCHEMA>;

const INITIAL_STATE: Record<LocalDate, PracticeDay | undefined> = {};

export const practiceDaysSlice = createSlice({
  name: "practiceDays",
  initialState: INITIAL_STATE,
  reducers: {
    addPracticeTime(days, action: PayloadAction<{ date: LocalDate; durationS: number }>) {
      const { date, durationS } = action.payload;
      const { minutes, seconds } = days[date] ?? { minutes: 0, seconds: 0 };
      days[date] = {
        date,
        minutes: minutes + Math.floor((seconds + durationS) / secondsInMinute),
        seconds: (seconds + durationS) % secondsInMinute,
      };
    },
  },
});

export const { addPracticeTime } = practiceDaysSlice.actions;

export const PRACTICE_DAYS_FORMAT = defineRecordsFormat(
  practiceDaysSlice.name,
  PRACTICE_DAY_SCHEMA,
);
