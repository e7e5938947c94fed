import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { HStack, Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { MAX_FONT_SCALE, usePalette } from "@/themes";

import type { SetOverview } from "./useSetOverview";

/** With more tunings, the last row holds all that remain. */
const MAX_ROW_COUNT = 5;
const ROW_HEIGHT = 22;
const CELL_HEIGHT = 18;
const MAX_CELL_RADIUS = 5;
/** Fits two digits. */
const MIN_COLUMN_WIDTH_FOR_CAPO = 12;
const CELL_COLORS = ["track", "warning", "inTune"] as const;

/** A row per tuning and a column per song. A cell holds the song's capo fret. */
export function TuningChart({ overview }: { overview: SetOverview }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();
  const { entries, currentIndex, retuneIndexes, tunings } = overview;

  const namedTunings =
    tunings.length > MAX_ROW_COUNT ? tunings.slice(0, MAX_ROW_COUNT - 1) : tunings;
  const rowNames = namedTunings.map(({ name }) => name);
  const otherCount = tunings.length - namedTunings.length;
  if (otherCount > 0) rowNames.push(t("setlists.overview.otherTunings", { total: otherCount }));

  const columnWidth = width / entries.length;
  const cellWidth = Math.max(0.8 * columnWidth, columnWidth - 3);
  const radius = Math.min(MAX_CELL_RADIUS, cellWidth / 3);

  function getCellColor(index: number): (typeof CELL_COLORS)[number] {
    if (index > 0 && index === currentIndex) return "inTune";
    return retuneIndexes.has(index) ? "warning" : "track";
  }

  const cells = entries.map(({ id, tuning, capo }, index) => {
    const namedIndex = namedTunings.findIndex((namedTuning) => namedTuning.id === tuning.id);
    const rowIndex = namedIndex === -1 ? namedTunings.length : namedIndex;
    const left = index * columnWidth + (columnWidth - cellWidth) / 2;
    const top = rowIndex * ROW_HEIGHT + (ROW_HEIGHT - CELL_HEIGHT) / 2;
    return { id, capo, left, top, color: getCellColor(index) };
  });

  /** The rectangle is inset by `radius`, which the path's round stroke adds again. */
  function createCellPath({ left, top }: (typeof cells)[number]): string {
    const innerWidth = cellWidth - 2 * radius;
    return `M${left + radius} ${top + radius}h${innerWidth}v${CELL_HEIGHT - 2 * radius}h${-innerWidth}z`;
  }

  const capoCells = cells.filter(
    ({ capo }) => capo > 0 && columnWidth >= MIN_COLUMN_WIDTH_FOR_CAPO,
  );

  return (
    <HStack gap="md">
      <View style={styles.names}>
        {rowNames.map((name, index) => (
          <View key={index} style={styles.name}>
            <Text
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
            >
              {name}
            </Text>
          </View>
        ))}
      </View>
      <View onLayout={handleLayout} style={styles.plot}>
        <Svg width="100%" height={rowNames.length * ROW_HEIGHT}>
          <Path
            d={rowNames.map((_name, index) => `M0 ${(index + 0.5) * ROW_HEIGHT}H${width}`).join("")}
            stroke={palette.track}
          />
          {CELL_COLORS.map((color) => (
            <Path
              key={color}
              d={cells
                .filter((cell) => cell.color === color)
                .map(createCellPath)
                .join("")}
              fill={palette[color]}
              stroke={palette[color]}
              strokeWidth={2 * radius}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        {capoCells.map(({ id, capo, left, top, color }) => (
          <Text
            key={id}
            variant="captionStrong"
            color={color === "track" ? "label" : "background"}
            isCentered
            maxFontSizeMultiplier={1}
            style={[styles.capo, { left: left - cellWidth / 2, top, width: 2 * cellWidth }]}
          >
            {capo}
          </Text>
        ))}
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  names: { maxWidth: "30%" },
  name: { height: ROW_HEIGHT, justifyContent: "center" },
  plot: { flex: 1 },
  capo: { position: "absolute", fontSize: 11, lineHeight: CELL_HEIGHT },
});
