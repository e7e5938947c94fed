import SlidersHorizontalIcon from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TuningChip } from "@/components/instruments/TuningChip";
import { createCardSurface, HStack, SegmentedControl, Text, Touchable } from "@/components/ui";
import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { SETTINGS_SCHEMA, updateSettings } from "@/store/settings/slice";
import { CORNERS, createStylesHook, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

const MODE_CONTROL_WIDTH = { labelledToggle: 120, minSegmented: 164, maxSegmented: 184 };

/** The tuning's name and transposition must stay whole, so the mode control takes what is left. */
export function TunerToolbar(): ReactElement {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize({
    width: MODE_CONTROL_WIDTH.maxSegmented,
    height: MIN_TARGET_SIZE,
  });

  return (
    <HStack gap="xs">
      <TuningChip />
      <View onLayout={handleLayout} style={styles.modeSlot}>
        {width >= MODE_CONTROL_WIDTH.minSegmented ? (
          <ModeSegments />
        ) : (
          <ModeToggle hasLabel={width >= MODE_CONTROL_WIDTH.labelledToggle} />
        )}
      </View>
    </HStack>
  );
}

function ModeSegments(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <SegmentedControl
      options={SETTINGS_SCHEMA.shape.mode.options.map((value) => ({
        value,
        label: t(`advanced.modes.${value}`),
      }))}
      value={useSetting("mode")}
      onChange={(mode) => dispatch(updateSettings({ mode }))}
      style={{ maxWidth: MODE_CONTROL_WIDTH.maxSegmented }}
    />
  );
}

function ModeToggle({ hasLabel }: { hasLabel: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const styles = useStyles();
  const isAdvanced = useSetting("mode") === "advanced";
  const color = isAdvanced ? "background" : "label";

  return (
    <Touchable
      accessibilityLabel={t("advanced.modes.advanced")}
      aria-selected={isAdvanced}
      hasHaptic
      onPress={() => dispatch(updateSettings({ mode: isAdvanced ? "simple" : "advanced" }))}
      style={[styles.toggle, isAdvanced && { backgroundColor: palette.label }]}
    >
      <SlidersHorizontalIcon size={18} color={palette[color]} />
      {hasLabel && (
        <Text variant="calloutStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
          {t("advanced.modes.advanced")}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  modeSlot: { flex: 1, minWidth: MIN_TARGET_SIZE, alignItems: "flex-end" },
  toggle: {
    ...createCardSurface(palette),
    ...CORNERS.full,
    height: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
}));
