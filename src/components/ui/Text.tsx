import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY, usePalette } from "@/themes";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for values that change while the player reads them. */
  isTabular?: boolean;
}

/** Large type is already legible, so it grows less with the system's text size. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: MAX_FONT_SCALE.fixedControl,
  largeTitle: MAX_FONT_SCALE.fixedControl,
  title: MAX_FONT_SCALE.control,
};

export function Text({
  variant = "body",
  color = "label",
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const palette = usePalette();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE.text}
      style={[
        TYPOGRAPHY[variant],
        { color: palette[color] },
        styles.text,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
