import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HStack, SectionLabel, Text, VStack } from "@/components/ui";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

import { REMINDER_ICONS } from "../icons";
import type { Delivery } from "../listDeliveries";
import { useDeliveryTimeFormat } from "../useDeliveryTimeFormat";

/** The time of `delivery`, and its text in the shape of a notification. */
export function NextDelivery({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const formatDeliveryTime = useDeliveryTimeFormat();
  const Icon = REMINDER_ICONS[delivery.kind];

  return (
    <VStack accessible>
      <VStack gap="xxs">
        <SectionLabel>{t("reminders.next")}</SectionLabel>
        <Text variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.time}>
          {formatDeliveryTime(delivery.timeMs)}
        </Text>
      </VStack>
      <HStack gap="md" style={styles.banner}>
        <View style={styles.icon}>
          <Icon size={22} color={palette.background} />
        </View>
        <VStack gap="xxs" isFlexible>
          <Text variant="calloutStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {delivery.title}
          </Text>
          <Text
            variant="callout"
            color="secondaryLabel"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {delivery.body}
          </Text>
        </VStack>
      </HStack>
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  // Fits the longest weekday on the narrowest phone.
  time: { fontSize: 28 },
  banner: { ...CORNERS.lg, minHeight: 78, padding: SPACING.md, backgroundColor: palette.fill },
  icon: { ...CORNERS.sm, padding: SPACING.sm + 1, backgroundColor: palette.label },
}));
