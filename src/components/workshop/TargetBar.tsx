import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { useUnits } from "@/hooks/useUnits";
import { clamp } from "@/lib/math";
import type { LengthRange } from "@/lib/units/parseLength";
import { type ColorName, CORNERS, createStylesHook, MAX_FONT_SCALE, usePalette } from "@/themes";

import { HStack, Text, VStack } from "../ui";

/** The bar is centred on the target range. */
const SCALES = {
  relief: {
    spanMm: 0.8,
    startLabel: "neck.result.shapes.convex",
    endLabel: "neck.result.shapes.concave",
  },
  action: {
    spanMm: 2.4,
    startLabel: "workshop.heightScale.low",
    endLabel: "workshop.heightScale.high",
  },
} as const;

const DOT_SIZE = 22;
const RING_SIZE = 14;

interface TargetBarProps {
  measurement: keyof typeof SCALES;
  valueMm: number;
  /** An earlier reading, which is drawn as a ring. */
  previousValueMm?: number | null;
  target: LengthRange;
  color: ColorName;
}

export function TargetBar({
  measurement,
  valueMm,
  previousValueMm = null,
  target,
  color,
}: TargetBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { formatLengthValue } = useUnits();
  const { minimumMm, maximumMm } = target;
  const { spanMm, startLabel, endLabel } = SCALES[measurement];
  const labelProps = {
    variant: "caption",
    maxFontSizeMultiplier: MAX_FONT_SCALE.fixedControl,
  } as const;

  function getDotLeft(lengthMm: number): DimensionValue {
    const offset = clamp((lengthMm - (minimumMm + maximumMm) / 2) / spanMm, -0.48, 0.48);
    return `${50 + 100 * offset}%`;
  }

  return (
    <VStack gap="xs">
      <View style={styles.bar}>
        <View style={styles.track}>
          <View style={[styles.range, { width: `${(100 * (maximumMm - minimumMm)) / spanMm}%` }]} />
        </View>
        {previousValueMm !== null && (
          <View style={[styles.ring, { left: getDotLeft(previousValueMm) }]} />
        )}
        <View
          style={[styles.dot, { left: getDotLeft(valueMm), backgroundColor: palette[color] }]}
        />
      </View>
      <HStack justify="space-between">
        <Text aria-hidden color="secondaryLabel" {...labelProps}>
          {t(startLabel)}
        </Text>
        <Text color="inTune" {...labelProps}>
          {t("neck.result.target", {
            minimum: formatLengthValue(minimumMm),
            maximum: formatLengthValue(maximumMm),
          })}
        </Text>
        <Text aria-hidden color="secondaryLabel" {...labelProps}>
          {t(endLabel)}
        </Text>
      </HStack>
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { height: DOT_SIZE, justifyContent: "center" },
  track: { ...CORNERS.full, alignItems: "center", backgroundColor: palette.fill },
  range: { ...CORNERS.full, maxWidth: "100%", height: 8, backgroundColor: palette.inTune },
  ring: {
    ...CORNERS.full,
    position: "absolute",
    width: RING_SIZE,
    height: RING_SIZE,
    marginLeft: -RING_SIZE / 2,
    borderWidth: 2,
    borderColor: palette.secondaryLabel,
    backgroundColor: palette.card,
  },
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
