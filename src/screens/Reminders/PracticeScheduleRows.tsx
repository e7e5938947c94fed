import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TimeRow } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { updateReminders } from "@/store/reminders/slice";

import { WeekdayPicker } from "./WeekdayPicker";

export function PracticeScheduleRows(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.reminders);
  if (!settings.practiceOn) return null;

  return (
    <>
      <WeekdayPicker
        weekdays={settings.practiceDays}
        onChange={(practiceDays) => dispatch(updateReminders({ practiceDays }))}
      />
      <TimeRow
        title={t("reminders.time")}
        value={settings.practiceTime}
        onChange={(practiceTime) => dispatch(updateReminders({ practiceTime }))}
      />
    </>
  );
}
