import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable, VStack } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useLocalDate } from "@/hooks/useLocalDate";
import { getWeekday, listWeekDates, type LocalDate } from "@/lib/practice/localDate";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from "@/themes";

const WORKDAY_COUNT = 5;

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** Where seven targets do not fit on a line, the weekend moves to a second one. */
export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = listWeekDates(useLocalDate());
  const dateGroups = [dates.slice(0, WORKDAY_COUNT), dates.slice(WORKDAY_COUNT)];

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((candidate) => candidate !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
  }

  useAnnouncement(weekdays.length === 0 ? t("reminders.noDays") : undefined);

  return (
    <VStack gap="xs" style={styles.picker}>
      <View style={styles.groups}>
        {dateGroups.map((group) => (
          <View key={group[0]} style={[styles.group, { flexGrow: group.length }]}>
            {group.map((date) => (
              <WeekdayCapsule
                key={date}
                date={date}
                isSelected={weekdays.includes(getWeekday(date))}
                onPress={() => toggleWeekday(getWeekday(date))}
              />
            ))}
          </View>
        ))}
      </View>
      {weekdays.length === 0 && (
        <Text variant="callout" color="warning" isCentered>
          {t("reminders.noDays")}
        </Text>
      )}
    </VStack>
  );
}

interface WeekdayCapsuleProps {
  date: LocalDate;
  isSelected: boolean;
  onPress: () => void;
}

function WeekdayCapsule({ date, isSelected, onPress }: WeekdayCapsuleProps): ReactElement {
  const { formatWeekday } = useDateFormat();
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={formatWeekday(date)}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.capsule, isSelected && styles.selected]}>
        <Text
          variant="captionStrong"
          color={isSelected ? "background" : "label"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
        >
          {formatWeekday(date, "short")}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  // Seven targets need 308 points, which a 360-point phone has only with less of the card's padding.
  picker: { marginHorizontal: -SPACING.sm, paddingBottom: SPACING.sm },
  groups: { flexDirection: "row", flexWrap: "wrap" },
  group: { flexDirection: "row" },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    flexGrow: 1,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.xs,
  },
  capsule: {
    ...CORNERS.full,
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.fill,
  },
  selected: { backgroundColor: palette.label },
}));
