import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  createCardSurface,
  createSelectedOutline,
  HStack,
  Text,
  Touchable,
  VStack,
} from "@/components/ui";
import type { PlanId } from "@/services/billing/BillingService";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

interface PlanOptionProps {
  planId: PlanId;
  /** `undefined` until the store has answered. */
  displayPrice: string | undefined;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  planId,
  displayPrice,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const name = t(`billing.plans.${planId}.name`);
  const summary = t(`billing.plans.${planId}.summary`);
  const saving = savingPercent > 0 && t("billing.saving", { percent: savingPercent });
  const RadioIcon = isSelected ? CircleCheckIcon : CircleIcon;

  return (
    <Touchable
      role="radio"
      accessibilityLabel={[name, displayPrice, summary, saving].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      hasHaptic
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <RadioIcon size={22} color={isSelected ? palette.label : palette.secondaryLabel} />
      <VStack gap="xxs" isFlexible>
        <HStack isWrapping style={styles.nameLine}>
          <Text variant="bodyStrong">{name}</Text>
          {saving && (
            <View style={styles.saving}>
              <Text
                variant="captionStrong"
                color="background"
                maxFontSizeMultiplier={MAX_FONT_SCALE.control}
              >
                {saving}
              </Text>
            </View>
          )}
        </HStack>
        <Text variant="caption" color="secondaryLabel">
          {summary}
        </Text>
      </VStack>
      {displayPrice === undefined ? (
        <View style={styles.pricePlaceholder} />
      ) : (
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {displayPrice}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  option: {
    ...createCardSurface(palette),
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  selected: createSelectedOutline(palette),
  nameLine: { rowGap: SPACING.xxs },
  saving: {
    ...CORNERS.full,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    backgroundColor: palette.inTune,
  },
  pricePlaceholder: { ...CORNERS.full, width: 56, height: 16, backgroundColor: palette.highlight },
}));
