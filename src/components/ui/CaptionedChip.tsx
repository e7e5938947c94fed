import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { View } from "react-native";

import {
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  usePalette,
} from "@/themes";

import { createCardSurface } from "./Card";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl };

interface CaptionedChipProps {
  caption: string;
  label: string;
  /** A short value before the chevron, such as `+2`. */
  trailingText?: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A chip of two lines that opens a picker. */
export function CaptionedChip({
  caption,
  label,
  trailingText,
  accessibilityLabel,
  onPress,
}: CaptionedChipProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      hasHaptic
      onPress={() => onPress()}
      style={styles.chip}
    >
      <View style={styles.lines}>
        <Text variant="caption" color="secondaryLabel" {...LINE_PROPS}>
          {caption}
        </Text>
        <Text variant="calloutStrong" {...LINE_PROPS}>
          {label}
        </Text>
      </View>
      <View style={styles.trailing}>
        {trailingText !== undefined && (
          <Text variant="headline" isTabular {...LINE_PROPS}>
            {trailingText}
          </Text>
        )}
        <ChevronDownIcon size={16} color={palette.label} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    ...createCardSurface(palette),
    ...CORNERS.full,
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  lines: { flexShrink: 1 },
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
}));
