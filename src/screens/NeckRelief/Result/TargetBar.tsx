import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HStack, Text, VStack } from "@/components/ui";
import { useUnits } from "@/hooks/useUnits";
import { clamp } from "@/lib/math";
import type { LengthRange } from "@/lib/units/parseLength";
import { type ColorName, CORNERS, createStylesHook, MAX_FONT_SCALE, usePalette } from "@/themes";

/** The bar is centred on the target range. */
const BAR_SPAN_MM = 0.8;
const DOT_SIZE = 22;

interface TargetBarProps {
  reliefMm: number;
  target: LengthRange;
  color: ColorName;
}

export function TargetBar({ reliefMm, target, color }: TargetBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { formatLengthValue } = useUnits();
  const { minimumMm, maximumMm } = target;
  const dotOffset = clamp((reliefMm - (minimumMm + maximumMm) / 2) / BAR_SPAN_MM, -0.48, 0.48);
  const labelProps = {
    variant: "caption",
    maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl,
  } as const;

  return (
    <VStack gap="xs">
      <View style={styles.bar}>
        <View style={styles.track}>
          <View
            style={[styles.range, { width: `${(100 * (maximumMm - minimumMm)) / BAR_SPAN_MM}%` }]}
          />
        </View>
        <View
          style={[
            styles.dot,
            { left: `${50 + 100 * dotOffset}%`, backgroundColor: palette[color] },
          ]}
        />
      </View>
      <HStack justify="space-between">
        <Text aria-hidden color="secondaryLabel" {...labelProps}>
          {t("neck.result.shapes.convex")}
        </Text>
        <Text color="inTune" {...labelProps}>
          {t("neck.result.target", {
            minimum: formatLengthValue(minimumMm),
            maximum: formatLengthValue(maximumMm),
          })}
        </Text>
        <Text aria-hidden color="secondaryLabel" {...labelProps}>
          {t("neck.result.shapes.concave")}
        </Text>
      </HStack>
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { height: DOT_SIZE, justifyContent: "center" },
  track: { ...CORNERS.full, alignItems: "center", backgroundColor: palette.fill },
  range: { ...CORNERS.full, maxWidth: "100%", height: 8, backgroundColor: palette.inTune },
  dot: {
    ...CORNERS.full,
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: palette.card,
  },
}));
