import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { NoteLabel } from "@/components/tuner/NoteLabel";
import { HStack, Text, VStack } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useUnits } from "@/hooks/useUnits";
import { formatString } from "@/lib/strings/gauge";
import type { StringTension } from "@/lib/strings/tension";
import type { TensionStatus } from "@/lib/strings/tensionLimits";
import { type ColorName, CORNERS, createStylesHook, MAX_FONT_SCALE, usePalette } from "@/themes";

import { useTensionDifference } from "./useTensionDifference";

const STATUS_COLORS: Record<TensionStatus, ColorName> = {
  slack: "warning",
  normal: "inTune",
  mayBreak: "outOfTune",
};

/** The longest bar ends short of its track. */
const MAX_BAR_PERCENT = 92;

interface TensionBarsProps {
  tensions: StringTension[];
  /** Today's tensions, while `tensions` are those of another tuning or set. */
  baseline?: StringTension[];
}

export function TensionBars({ tensions, baseline }: TensionBarsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { formatNote } = useNoteNames();
  const { formatTension } = useUnits();
  const formatDifference = useTensionDifference();
  const maximumKg = Math.max(
    ...[...tensions, ...(baseline ?? [])].map(({ tensionKg }) => tensionKg),
  );
  const getBarWidth = (tensionKg: number): DimensionValue =>
    `${(MAX_BAR_PERCENT * tensionKg) / maximumKg}%`;

  const rows = tensions.map((string, stringIndex) => {
    const { note, tensionKg, status } = string;
    const baselineKg = baseline?.[stringIndex].tensionKg ?? tensionKg;
    const remark =
      status === "normal"
        ? formatDifference(tensionKg - baselineKg)
        : t(`tension.statuses.${status}`);
    const label = [formatNote(note), formatString(string), formatTension(tensionKg), remark]
      .filter(Boolean)
      .join(", ");

    return (
      <HStack key={stringIndex} accessible accessibilityLabel={label} style={styles.row}>
        <View style={styles.string}>
          <NoteLabel note={note} fontSize={17} color="label" />
          <Text
            variant="caption"
            color="secondaryLabel"
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
          >
            {formatString(string)}
          </Text>
        </View>
        <View style={styles.trackColumn}>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: getBarWidth(tensionKg), backgroundColor: palette[STATUS_COLORS[status]] },
              ]}
            />
            {baseline && (
              <View
                style={[styles.marker, styles.trackMarker, { left: getBarWidth(baselineKg) }]}
              />
            )}
          </View>
        </View>
        <View style={styles.value}>
          <Text
            variant="calloutStrong"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
          >
            {formatTension(tensionKg)}
          </Text>
          {remark !== null && (
            <Text
              variant="caption"
              color={status === "normal" ? "secondaryLabel" : STATUS_COLORS[status]}
              maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
            >
              {remark}
            </Text>
          )}
        </View>
      </HStack>
    );
  });

  return (
    <VStack gap="xs" style={styles.rows}>
      {rows.reverse()}
      {baseline && (
        <HStack justify="center">
          <View style={styles.marker} />
          <Text variant="caption" color="secondaryLabel">
            {t("tension.today")}
          </Text>
        </HStack>
      )}
    </VStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  rows: { flexGrow: 1 },
  row: { flexGrow: 1, minHeight: 42 },
  string: { width: 42 },
  trackColumn: { flex: 1, alignSelf: "stretch", justifyContent: "center", paddingVertical: 15 },
  track: {
    ...CORNERS.full,
    flexGrow: 1,
    minHeight: 12,
    maxHeight: 28,
    backgroundColor: palette.fill,
  },
  bar: { ...CORNERS.full, flexGrow: 1 },
  marker: { ...CORNERS.full, width: 3, minHeight: 20, backgroundColor: palette.label },
  trackMarker: { position: "absolute", top: -4, bottom: -4, marginLeft: -1.5 },
  value: { width: 74, alignItems: "flex-end" },
}));
