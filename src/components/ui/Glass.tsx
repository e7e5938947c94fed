import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";

import { createStylesHook, usePalette } from "@/themes";

interface GlassProps extends ViewProps {
  /** Replaces the default fill and outline where the system has no Liquid Glass. */
  opaqueStyle?: StyleProp<ViewStyle>;
}

/** UIKit renders glass wrongly, or not at all, when it or an ancestor has an opacity below 1. */
export function Glass({ opaqueStyle, style, ...viewProps }: GlassProps): ReactElement {
  const { colorScheme } = usePalette();
  const styles = useStyles();

  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={colorScheme} style={style} {...viewProps} />;
  }
  return <View style={[opaqueStyle ?? styles.opaque, style]} {...viewProps} />;
}

const useStyles = createStylesHook((palette) => ({
  opaque: { backgroundColor: palette.glass, borderWidth: 1, borderColor: palette.separator },
}));
