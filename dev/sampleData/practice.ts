import { secondsInMinute } from "date-fns/constants";

import { type LocalDate, shiftDate } from "@/lib/practice/localDate";
import { addPracticeTime } from "@/store/practiceDays/slice";
import type { AppStore } from "@/store/types";

/** From yesterday backwards. */
const PAST_MINUTES = [34, 14, 22, 3, 0, 18, 12, 0, 26, 9];

export function addSamplePractice(store: AppStore, today: LocalDate): void {
  PAST_MINUTES.forEach((minutes, index) => {
    const date = shiftDate(today, -1 - index);
    store.dispatch(addPracticeTime({ date, durationS: minutes * secondsInMinute }));
  });
}
