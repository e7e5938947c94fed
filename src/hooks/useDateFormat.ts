import type { Locale } from "date-fns";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { useCalendars } from "expo-localization";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "@/locales/languages";

import { useServices } from "./useServices";

const DATE_LOCALES: Record<string, Locale> = { en: enGB, tr } satisfies Record<Language, Locale>;

/** Up to the default string life, a distance is given in days instead of rounded to months. */
const MAX_EXACT_DAY_COUNT = 90;

/** A date, milliseconds since the Unix epoch, or ISO 8601 text. `2027-02-10` is a local day. */
type DateInput = Date | number | string;

interface DateFormat {
  /** `10 February`, with the year when it is not the current one. */
  formatDate: (date: DateInput) => string;
  /** By calendar day: `today`, `yesterday`, `3 days ago`, `in 4 months`. */
  formatRelativeDate: (date: DateInput) => string;
  /** `Monday`, `Mon` or `M`. */
  formatWeekday: (date: DateInput, width?: keyof typeof WEEKDAY_PATTERNS) => string;
  /** `18:30`, or `6:30 PM` on a phone that is set to 12 hours. */
  formatTime: (date: DateInput) => string;
}

const WEEKDAY_PATTERNS = { long: "EEEE", short: "EEE", narrow: "EEEEE" };

function parseDate(date: DateInput): Date {
  return typeof date === "string" ? parseISO(date) : new Date(date);
}

/** Formats dates in the app's language. */
export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const [{ uses24hourClock }] = useCalendars();
  const locale = DATE_LOCALES[i18n.language];

  return useMemo(() => {
    function formatPattern(date: DateInput, pattern: string): string {
      return format(parseDate(date), pattern, { locale });
    }

    return {
      formatDate(date) {
        const isCurrentYear = isSameYear(parseDate(date), clock.getNowMs());
        return formatPattern(date, isCurrentYear ? "d MMMM" : "d MMMM yyyy");
      },
      formatRelativeDate(date) {
        const day = startOfDay(parseDate(date));
        const today = startOfDay(clock.getNowMs());
        const dayOffset = differenceInCalendarDays(day, today);
        if (dayOffset === -1) return t("dates.yesterday");
        if (dayOffset === 0) return t("dates.today");
        if (dayOffset === 1) return t("dates.tomorrow");

        const unit = Math.abs(dayOffset) <= MAX_EXACT_DAY_COUNT ? "day" : undefined;
        return formatDistanceStrict(day, today, { locale, unit, addSuffix: true });
      },
      formatWeekday: (date, width = "long") => formatPattern(date, WEEKDAY_PATTERNS[width]),
      formatTime: (date) =>
        formatPattern(date, uses24hourClock === false ? t("dates.twelveHourPattern") : "HH:mm"),
    };
  }, [t, clock, locale, uses24hourClock]);
}
