import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { useCalendars } from "expo-localization";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { useDateFormat } from "@/hooks/useDateFormat";
import { useServices } from "@/hooks/useServices";
import { SPACING, usePalette } from "@/themes";

import { ActionRow } from "./rows";

/** A day without a daylight saving change, on which every time of day exists. */
const REFERENCE_DAY = "2001-01-15";

interface PickerRowProps {
  title: string;
  valueLabel: string;
  mode: "date" | "time";
  value: Date;
  maximumDate?: Date;
  onChange: (date: Date) => void;
}

/** Opens Android's dialog, or expands a spinner on iOS, whose popover would open below a sheet. */
function PickerRow({ title, valueLabel, onChange, ...valueProps }: PickerRowProps): ReactElement {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const [{ uses24hourClock }] = useCalendars();
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerProps = { ...valueProps, onValueChange: (_: unknown, date: Date) => onChange(date) };

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24hourClock !== false });
      return;
    }
    // A spinner reports only changes, so an unset row adopts the value that it opens on.
    if (!isExpanded) onChange(valueProps.value);
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <ActionRow title={title} value={valueLabel} hasChevron={!isExpanded} onPress={handlePress} />
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          testID={`${valueProps.mode}-picker`}
          display="spinner"
          // A locale would override the phone's choice of 12 or 24 hours.
          locale={valueProps.mode === "date" ? i18n.language : undefined}
          themeVariant={palette.colorScheme}
          textColor={palette.label}
          style={styles.spinner}
        />
      )}
    </>
  );
}

interface DateRowProps {
  title: string;
  /** A local day, `yyyy-MM-dd`, or null when none is set. */
  value: string | null;
  onChange: (value: string) => void;
  isFutureDisabled?: boolean;
}

export function DateRow({ title, value, onChange, isFutureDisabled }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = startOfDay(useServices().clock.getNowMs());

  return (
    <PickerRow
      mode="date"
      title={title}
      valueLabel={value === null ? t("dates.notSet") : formatDate(value)}
      value={value === null ? today : parseISO(value)}
      maximumDate={isFutureDisabled ? today : undefined}
      onChange={(date) => onChange(format(date, "yyyy-MM-dd"))}
    />
  );
}

interface TimeRowProps {
  title: string;
  /** A time of day, `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeRow({ title, value, onChange }: TimeRowProps): ReactElement {
  const { formatTime } = useDateFormat();
  const time = parseISO(`${REFERENCE_DAY}T${value}`);

  return (
    <PickerRow
      mode="time"
      title={title}
      valueLabel={formatTime(time)}
      value={time}
      onChange={(date) => onChange(format(date, "HH:mm"))}
    />
  );
}

const styles = StyleSheet.create({
  // The spinner needs 280 points, which a 320-point phone has only without the group's padding.
  spinner: { alignSelf: "center", marginHorizontal: -SPACING.lg },
});
