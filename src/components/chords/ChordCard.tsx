import type { ReactElement } from "react";

import type { ChordInstrument } from "@/data/chords/instruments";
import { listVoicings } from "@/data/chords/library";
import type { Chord } from "@/lib/chords/chord";
import { createStylesHook, MAX_FONT_SCALE, SPACING } from "@/themes";

import { createCardSurface, Text, Touchable } from "../ui";
import { ChordDiagram } from "./ChordDiagram";
import { useChordNames } from "./useChordNames";

interface ChordCardProps {
  instrument: ChordInstrument;
  chord: Chord;
  onPress: (chord: Chord) => void;
}

/** A chord's symbol above its first voicing. It shares a row's width equally with its siblings. */
export function ChordCard({ instrument, chord, onPress }: ChordCardProps): ReactElement {
  const styles = useStyles();
  const getChordNames = useChordNames();
  const { symbol, fullName } = getChordNames(chord);

  return (
    <Touchable
      accessibilityLabel={fullName}
      hasHaptic
      onPress={() => onPress(chord)}
      style={styles.card}
    >
      <Text
        variant="bodyStrong"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {symbol}
      </Text>
      <ChordDiagram variant="compact" voicing={listVoicings(instrument, chord)[0]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    ...createCardSurface(palette),
    flex: 1,
    gap: SPACING.xs + 2,
    paddingTop: SPACING.sm + 2,
    paddingBottom: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
  },
}));
