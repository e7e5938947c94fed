import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import FlameIcon from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, HStack, ProgressBar, Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useLocalDate } from "@/hooks/useLocalDate";
import { DAYS_PER_WEEK, shiftDate } from "@/lib/practice/localDate";
import { DAILY_GOAL_MINUTES, getMinutes, isGoalMet, summarizeWeek } from "@/lib/practice/streak";
import { describeProgress } from "@/store/practiceDays/describeProgress";
import { SPACING, usePalette } from "@/themes";

import { WeekChart } from "./WeekChart";

export function StreakCard(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const log = useAppSelector((state) => state.practiceDays);
  const today = useLocalDate();
  const { hasStreak, streakLabel, todayLabel } = describeProgress(log, today, t);
  const week = summarizeWeek(log, today);
  const lastWeek = summarizeWeek(log, shiftDate(today, -DAYS_PER_WEEK));

  return (
    <Card style={styles.card}>
      <HStack justify="space-between" isWrapping style={styles.line}>
        <HStack style={styles.label}>
          <FlameIcon size={26} color={hasStreak ? palette.outOfTune : palette.secondaryLabel} />
          <Text role="heading" variant="title">
            {streakLabel}
          </Text>
        </HStack>
        <Text variant="callout" color="secondaryLabel">
          {t("practice.weekTotal", { minutes: week.totalMinutes })}
        </Text>
      </HStack>
      <WeekChart days={week.days} today={today} />
      <HStack justify="space-between" isWrapping style={styles.line}>
        <HStack style={styles.label}>
          {isGoalMet(log, today) ? (
            <CircleCheckIcon size={18} color={palette.inTune} />
          ) : (
            <View style={styles.progress}>
              <ProgressBar
                ratio={getMinutes(log, today) / DAILY_GOAL_MINUTES}
                accessibilityLabel={t("practice.dailyGoal")}
              />
            </View>
          )}
          <Text variant="calloutStrong">{todayLabel}</Text>
        </HStack>
        {lastWeek.totalMinutes > 0 && (
          <Text variant="callout" color="secondaryLabel">
            {t("practice.lastWeekTotal", { minutes: lastWeek.totalMinutes })}
          </Text>
        )}
      </HStack>
      {!hasStreak && (
        <Text variant="callout" color="secondaryLabel">
          {t("practice.hint", { goal: DAILY_GOAL_MINUTES })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  line: { rowGap: SPACING.xxs },
  label: { flexShrink: 1 },
  progress: { width: 44 },
});
