import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import {
  type ColorName,
  CORNERS,
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  usePalette,
} from "@/themes";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "outline" | "danger" | "plain";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** 44 high instead of 52, for use inside a card. */
  isCompact?: boolean;
  /** Shares a row's width equally with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "background",
  secondary: "label",
  outline: "label",
  danger: "danger",
  plain: "secondaryLabel",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  isCompact,
  isFlexible,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.capsule,
        styles[variant],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {Icon && !isBusy && <Icon size={isCompact ? 16 : 18} color={palette[color]} />}
      <Text
        variant={isCompact ? "calloutStrong" : "bodyStrong"}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  capsule: {
    ...CORNERS.full,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  flexible: { flex: 1 },
  primary: { backgroundColor: palette.label },
  secondary: { backgroundColor: palette.fill, borderWidth: 1, borderColor: palette.separator },
  outline: { borderWidth: 1, borderColor: palette.track },
  danger: { backgroundColor: palette.fill, borderWidth: 1, borderColor: palette.separator },
  plain: {},
}));
