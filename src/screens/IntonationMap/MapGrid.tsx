import { Fragment, type PropsWithChildren, type ReactElement, useEffect, useRef } from "react";
import { type ScrollView, View } from "react-native";

import { NoteLabel } from "@/components/tuner/NoteLabel";
import { FadingScrollView, HStack, Text } from "@/components/ui";
import { StringOrderRow } from "@/components/workshop/StringOrderRow";
import { useStringNames } from "@/components/workshop/useStringNames";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { clamp, createRange } from "@/lib/math";
import type { Note } from "@/lib/music/note";
import {
  type CellPosition,
  getFretCount,
  type IntonationMap,
  isReading,
} from "@/lib/setup/intonation/map";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { MapCell, ROW_HEIGHT } from "./MapCell";

const INLAY_FRETS = [3, 5, 7, 9, 12, 15, 17, 19, 21, 24];
const FRET_NUMBER_WIDTH = 26;
const FONT_SIZE_RANGE = { minimum: 9, maximum: 13 };
/** Three characters at this share of the column's width fit in a cell. */
const FONT_SIZE_RATIO = 0.38;

interface MapGridProps extends PropsWithChildren {
  map: IntonationMap;
  openNotes: Note[];
  /** Kept in view. */
  highlightedPosition: CellPosition | null;
  onPressCell: (position: CellPosition) => void;
}

/** Strings across and frets down. `children` follow the last fret. */
export function MapGrid({
  map,
  openNotes,
  highlightedPosition,
  onPressCell,
  children,
}: MapGridProps): ReactElement {
  const styles = useStyles();
  const { formatNote } = useNoteNames();
  const stringNames = useStringNames(openNotes);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ width, height }, handleLayout] = useLayoutSize();
  const columnWidth = (width - FRET_NUMBER_WIDTH) / map.length;
  const fontSize = clamp(
    FONT_SIZE_RATIO * columnWidth,
    FONT_SIZE_RANGE.minimum,
    FONT_SIZE_RANGE.maximum,
  );
  const highlightedFret = highlightedPosition?.fret;

  useEffect(() => {
    if (highlightedFret === undefined || height === 0) return;
    const y = Math.max(0, (highlightedFret + 1) * ROW_HEIGHT - height / 2);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [highlightedFret, height, isMotionReduced]);

  function renderCell(stringIndex: number, fret: number): ReactElement {
    const cell = map[stringIndex].cells[fret];
    const openNote = openNotes[stringIndex];
    const isHighlighted =
      fret === highlightedFret && stringIndex === highlightedPosition?.stringIndex;
    return (
      <MapCell
        key={stringIndex}
        stringIndex={stringIndex}
        stringName={stringNames[stringIndex]}
        fret={fret}
        value={isReading(cell) ? cell.cents : cell}
        highlightedNote={
          isHighlighted ? formatNote({ ...openNote, midi: openNote.midi + fret }) : null
        }
        fontSize={fontSize}
        onPress={onPressCell}
      />
    );
  }

  return (
    <>
      <StringOrderRow aria-hidden style={styles.header}>
        {openNotes.map((note, stringIndex) => (
          <View key={stringIndex} style={styles.headerCell}>
            <NoteLabel note={note} fontSize={fontSize + 2} color="label" octaveScale={0.8} />
          </View>
        ))}
      </StringOrderRow>
      <FadingScrollView
        ref={scrollViewRef}
        onLayout={handleLayout}
        showsVerticalScrollIndicator={false}
      >
        {createRange(0, getFretCount(map) + 1).map((fret) => (
          <Fragment key={fret}>
            <HStack style={styles.row}>
              <FretNumber fret={fret} />
              <StringOrderRow isFlexible style={styles.row}>
                {map.map((_, stringIndex) => renderCell(stringIndex, fret))}
              </StringOrderRow>
            </HStack>
            {fret === 0 && <View style={styles.nut} />}
          </Fragment>
        ))}
        {children}
      </FadingScrollView>
    </>
  );
}

function FretNumber({ fret }: { fret: number }): ReactElement {
  const styles = useStyles();
  const hasInlay = INLAY_FRETS.includes(fret);

  return (
    <Text
      aria-hidden
      variant={hasInlay ? "captionStrong" : "caption"}
      color={hasInlay ? "label" : "secondaryLabel"}
      isCentered
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      style={styles.fretNumber}
    >
      {fret}
    </Text>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { gap: 0, paddingLeft: FRET_NUMBER_WIDTH, paddingBottom: SPACING.xs },
  headerCell: { flex: 1, alignItems: "center" },
  row: { gap: 0 },
  fretNumber: { width: FRET_NUMBER_WIDTH },
  nut: {
    ...CORNERS.full,
    height: 4,
    marginVertical: SPACING.xxs,
    marginLeft: FRET_NUMBER_WIDTH + SPACING.xxs,
    marginRight: SPACING.xxs,
    backgroundColor: palette.metalHighlight,
  },
}));
