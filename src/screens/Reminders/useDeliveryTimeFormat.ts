import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useTranslation } from "react-i18next";

import { useDateFormat } from "@/hooks/useDateFormat";
import { useLocalDate } from "@/hooks/useLocalDate";
import { DAYS_PER_WEEK, getLocalTimeMs } from "@/lib/practice/localDate";

/** Returns a function that formats a future time: `Today, 18:00`, `Monday, 09:00` or `1 March, 10:00`. */
export function useDeliveryTimeFormat(): (timeMs: number) => string {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatWeekday } = useDateFormat();
  const today = useLocalDate();

  function formatDay(timeMs: number): string {
    const dayOffset = differenceInCalendarDays(timeMs, getLocalTimeMs(today));
    if (dayOffset === 0) return t("reminders.today");
    if (dayOffset === 1) return t("reminders.tomorrow");
    return dayOffset < DAYS_PER_WEEK ? formatWeekday(timeMs) : formatDate(timeMs);
  }

  return (timeMs) => `${formatDay(timeMs)}, ${formatTime(timeMs)}`;
}
