import { secondsInMinute } from "date-fns/constants";

import { getLocalDate } from "@/lib/practice/localDate";
import { addPracticeTime } from "@/store/practiceDays/slice";

import { addSamplePractice } from "../sampleData/practice";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

export function createPracticeControls({ services, store }: DevContext): DevControl[] {
  const { clock, notifications } = services;

  return [
    createChoiceControl({
      name: "practice",
      label: "Add practice",
      options: ["none", "pastDays", "threeMinutes"],
      applyValue(value) {
        const date = getLocalDate(clock.getNowMs());
        if (value === "pastDays") addSamplePractice(store, date);
        if (value === "threeMinutes")
          store.dispatch(addPracticeTime({ date, durationS: 3 * secondsInMinute }));
      },
    }),
    createChoiceControl({
      name: "notifications",
      label: "Notifications",
      options: ["undetermined", "granted", "denied", "failing"],
      applyValue(value) {
        notifications.permission.status = value === "failing" ? "granted" : value;
        notifications.state.isFailing = value === "failing";
      },
    }),
    {
      name: "tapNotification",
      label: "Tap the notification with id",
      options: [],
      applyValue(id) {
        if (id !== "") notifications.tapNotification(id);
      },
    },
  ];
}
