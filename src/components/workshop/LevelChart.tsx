import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { clamp } from "@/lib/math";
import type { Note } from "@/lib/music/note";
import { BALANCE_TOLERANCE_DB, calculateRelativeLevelsDb } from "@/lib/setup/pickupBalance";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

import { NoteLabel } from "../tuner/NoteLabel";
import { Text, Touchable, VStack } from "../ui";
import { StringOrderRow } from "./StringOrderRow";

const LEVEL_RANGE_DB = { minimum: -12, maximum: 8 };
const MIN_BAR_PERCENT = 4;
/** More bars than this leave no room for a decimal. */
const MAX_WIDE_BAR_COUNT = 7;

function calculateBarPercent(levelDb: number): number {
  const { minimum, maximum } = LEVEL_RANGE_DB;
  return clamp((100 * (levelDb - minimum)) / (maximum - minimum), MIN_BAR_PERCENT, 100);
}

interface LevelChartProps {
  notes: Note[];
  levelsDb: (number | null)[];
  requestedIndex?: number;
  /** Absent for levels that cannot be measured again. */
  onPressBar?: (stringIndex: number) => void;
}

/** A bar per string, relative to the pickup's mean level. */
export function LevelChart({
  notes,
  levelsDb,
  requestedIndex,
  onPressBar,
}: LevelChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = notes.length > MAX_WIDE_BAR_COUNT;

  return (
    <VStack gap="sm" style={styles.chart}>
      <StringOrderRow align="stretch" style={styles.columns}>
        {calculateRelativeLevelsDb(levelsDb).map((levelDb, stringIndex) => (
          <LevelBar
            key={stringIndex}
            note={notes[stringIndex]}
            levelDb={levelDb}
            isRequested={stringIndex === requestedIndex}
            isNarrow={isNarrow}
            onPress={onPressBar && (() => onPressBar(stringIndex))}
          />
        ))}
      </StringOrderRow>
      <Text variant="caption" color="secondaryLabel" isCentered>
        {t(onPressBar ? "pickups.chartCaption" : "pickups.savedChartCaption")}
      </Text>
    </VStack>
  );
}

interface LevelBarProps {
  note: Note;
  levelDb: number | null;
  isRequested: boolean;
  isNarrow: boolean;
  onPress?: () => void;
}

function LevelBar({ note, levelDb, isRequested, isNarrow, onPress }: LevelBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { formatSigned } = useNumberFormat();
  const palette = usePalette();
  const styles = useStyles();
  const isMeasured = levelDb !== null;
  const color = Math.abs(levelDb ?? 0) > BALANCE_TOLERANCE_DB ? "outOfTune" : "inTune";
  const value = isMeasured ? formatSigned(levelDb, isNarrow ? 0 : 1) : "–";
  const state = isMeasured ? t("pickups.decibels", { value }) : t("intonation.cell.empty");

  const label = `${formatNote(note)}, ${state}`;

  const content = (
    <>
      <Text
        variant={isNarrow ? "captionStrong" : "calloutStrong"}
        color={isMeasured ? color : "secondaryLabel"}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={isNarrow ? 1 : MAX_FONT_SCALE.fixedControl}
      >
        {value}
      </Text>
      <View style={[styles.track, isRequested && styles.requestedTrack]}>
        {isMeasured && (
          <View
            style={[
              styles.bar,
              { height: `${calculateBarPercent(levelDb)}%`, backgroundColor: palette[color] },
            ]}
          />
        )}
        <View style={styles.meanLine} />
      </View>
      <NoteLabel
        note={note}
        fontSize={isNarrow ? 12 : 16}
        color={isMeasured || isRequested ? "label" : "secondaryLabel"}
      />
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t("pluck.measureAgain")}
      aria-selected={isRequested}
      onPress={onPress}
      style={styles.column}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityLabel={label} style={styles.column}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { flexGrow: 1 },
  columns: { flexGrow: 1, minHeight: 150, gap: 0 },
  column: { flex: 1, alignItems: "center", gap: SPACING.sm },
  track: {
    ...CORNERS.sm,
    flexGrow: 1,
    width: "72%",
    maxWidth: 56,
    overflow: "hidden",
    backgroundColor: palette.fill,
  },
  requestedTrack: { borderWidth: 2, borderColor: palette.label },
  bar: { ...CORNERS.sm, position: "absolute", bottom: 0, width: "100%" },
  meanLine: {
    position: "absolute",
    bottom: `${calculateBarPercent(0)}%`,
    width: "100%",
    height: 2,
    backgroundColor: palette.card,
  },
}));
