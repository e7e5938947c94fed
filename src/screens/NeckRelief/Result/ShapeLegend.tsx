import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import { HStack, Text, VStack } from "@/components/ui";
import { NeckProfile } from "@/components/workshop/NeckProfile";
import type { NeckShape } from "@/lib/neck/relief";
import { type ColorName, CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

/** `bow` is in canvas units. */
const SHAPES: { shape: NeckShape; bow: number }[] = [
  { shape: "convex", bow: -16 },
  { shape: "straight", bow: 0 },
  { shape: "concave", bow: 16 },
];

interface ShapeLegendProps {
  activeShape: NeckShape;
  color: ColorName;
}

/** The three shapes of a neck side by side. It repeats the card's heading, so a screen reader skips it. */
export function ShapeLegend({ activeShape, color }: ShapeLegendProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const activeShapes = activeShape === "straightOrConvex" ? ["straight", "convex"] : [activeShape];

  return (
    <HStack aria-hidden align="stretch" style={styles.legend}>
      {SHAPES.map(({ shape, bow }) => {
        const isActive = activeShapes.includes(shape);
        return (
          <VStack
            key={shape}
            isFlexible
            style={[styles.tile, isActive && { borderColor: palette[color] }]}
          >
            <HandedCanvas height={90} labels={[]}>
              <NeckProfile bow={bow} />
            </HandedCanvas>
            <Text variant="calloutStrong" color={isActive ? color : "secondaryLabel"} isCentered>
              {t(`neck.result.shapes.${shape}`)}
            </Text>
          </VStack>
        );
      })}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  legend: { paddingTop: SPACING.xl },
  tile: {
    ...CORNERS.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.separator,
  },
}));
