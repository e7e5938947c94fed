import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { CORNERS, createStylesHook, type Palette, SPACING } from "@/themes";

/** The outlined surface that cards, tiles and rows share. */
export function createCardSurface(palette: Palette): ViewStyle {
  return {
    ...CORNERS.lg,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  };
}

/** Marks a card surface as selected. The shadow thickens its border without changing its layout. */
export function createSelectedOutline(palette: Palette): ViewStyle {
  return { borderColor: palette.label, boxShadow: `0 0 0 1px ${palette.label}` };
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((palette) => ({
  card: { ...createCardSurface(palette), gap: SPACING.md, padding: SPACING.lg },
}));
