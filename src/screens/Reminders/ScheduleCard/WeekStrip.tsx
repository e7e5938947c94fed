import MoonIcon from "lucide-react-native/icons/moon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HStack, Text, VStack } from "@/components/ui";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
import { useLocalDate } from "@/hooks/useLocalDate";
import { createRange } from "@/lib/math";
import { DAYS_PER_WEEK, getLocalDate, type LocalDate, shiftDate } from "@/lib/practice/localDate";
import {
  applyOpacity,
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  SPACING,
  usePalette,
} from "@/themes";

import { REMINDER_ICONS } from "../icons";
import type { Delivery } from "../listDeliveries";

/** Seven days from today, each with the icons of the reminders that it brings. */
export function WeekStrip({ deliveries }: { deliveries: Delivery[] }): ReactElement {
  const styles = useStyles();
  const today = useLocalDate();
  const deliveryDates = deliveries.map(({ timeMs }) => getLocalDate(timeMs));

  return (
    <HStack gap="xs" align="stretch" style={styles.strip}>
      {createRange(0, DAYS_PER_WEEK).map((dayOffset) => {
        const date = shiftDate(today, dayOffset);
        return (
          <DayColumn
            key={date}
            date={date}
            isToday={dayOffset === 0}
            deliveries={deliveries.filter((_delivery, index) => deliveryDates[index] === date)}
          />
        );
      })}
    </HStack>
  );
}

interface DayColumnProps {
  date: LocalDate;
  isToday: boolean;
  deliveries: Delivery[];
}

function DayColumn({ date, isToday, deliveries }: DayColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormat();
  const palette = usePalette();
  const styles = useStyles();
  const isWideScreen = useIsWideScreen();
  const kinds = [...new Set(deliveries.map(({ kind }) => kind))];
  const isEmpty = kinds.length === 0;
  const names = isEmpty
    ? [t("reminders.emptyDay")]
    : kinds.map((kind) => t(`reminders.kinds.${kind}.title`));

  return (
    <VStack
      accessible
      accessibilityLabel={`${formatWeekday(date)}: ${names.join(", ")}`}
      gap="xs"
      isFlexible
    >
      <View style={[styles.well, !isEmpty && styles.filledWell]}>
        {kinds.map((kind) => {
          const Icon = REMINDER_ICONS[kind];
          return <Icon key={kind} size={isWideScreen ? 28 : 18} color={palette.inTune} />;
        })}
        {isEmpty && isWideScreen && <MoonIcon size={20} color={palette.secondaryLabel} />}
      </View>
      <Text
        variant="captionStrong"
        color={isToday ? "label" : "secondaryLabel"}
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {formatWeekday(date, "short")}
      </Text>
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: { flexGrow: 1 },
  well: {
    ...CORNERS.sm,
    flexGrow: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.fill,
  },
  filledWell: { backgroundColor: applyOpacity(palette.inTune, 0.16) },
}));
