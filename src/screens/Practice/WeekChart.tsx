import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HStack, Text, VStack } from "@/components/ui";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { LocalDate } from "@/lib/practice/localDate";
import type { DaySummary } from "@/lib/practice/streak";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

/** The chart also takes any height that the screen has left. */
const MIN_TRACK_HEIGHT = 80;

/** A full bar stands for the week's longest day, and for no less than this. */
const MIN_FULL_SCALE_MINUTES = 20;

/** A day that met the goal holds its number inside the bar. A shorter day has it above. */
const MIN_GOAL_BAR_HEIGHT = 22;
const MIN_BAR_HEIGHT = 6;

interface WeekChartProps {
  days: DaySummary[];
  today: LocalDate;
}

export function WeekChart({ days, today }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormat();
  const styles = useStyles();
  const fullScaleMinutes = Math.max(MIN_FULL_SCALE_MINUTES, ...days.map((day) => day.minutes));

  return (
    <HStack gap="xs" align="stretch" style={styles.chart}>
      {days.map((day) => (
        <VStack
          key={day.date}
          accessible
          aria-label={`${formatWeekday(day.date)}, ${t("practice.minutes", { count: day.minutes })}`}
          gap="sm"
          align="center"
          isFlexible
        >
          <View style={styles.track}>
            {day.minutes > 0 && <DayBar day={day} fullScaleMinutes={fullScaleMinutes} />}
          </View>
          <View style={[styles.weekday, day.date === today && styles.today]}>
            <Text
              variant="captionStrong"
              color={day.date === today ? "background" : "secondaryLabel"}
              maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
            >
              {formatWeekday(day.date, "narrow")}
            </Text>
          </View>
        </VStack>
      ))}
    </HStack>
  );
}

interface DayBarProps {
  day: DaySummary;
  fullScaleMinutes: number;
}

function DayBar({ day: { minutes, isGoalMet }, fullScaleMinutes }: DayBarProps): ReactElement {
  const styles = useStyles();
  const height = `${(100 * minutes) / fullScaleMinutes}%` as const;
  const label = (
    <Text
      variant="captionStrong"
      color={isGoalMet ? "background" : "secondaryLabel"}
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
    >
      {minutes}
    </Text>
  );

  return (
    <VStack gap="xxs" justify="flex-end" style={StyleSheet.absoluteFill}>
      {!isGoalMet && label}
      <View style={[isGoalMet ? styles.goalBar : styles.shortBar, { height }]}>
        {isGoalMet && label}
      </View>
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { flexGrow: 1 },
  track: {
    ...CORNERS.sm,
    width: "82%",
    maxWidth: 64,
    minHeight: MIN_TRACK_HEIGHT,
    flexGrow: 1,
    overflow: "hidden",
    backgroundColor: palette.fill,
  },
  goalBar: {
    ...CORNERS.sm,
    minHeight: MIN_GOAL_BAR_HEIGHT,
    justifyContent: "flex-end",
    paddingBottom: SPACING.xs,
    backgroundColor: palette.inTune,
  },
  shortBar: { minHeight: MIN_BAR_HEIGHT, backgroundColor: palette.track },
  weekday: {
    ...CORNERS.full,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
  },
  today: { backgroundColor: palette.label },
}));
