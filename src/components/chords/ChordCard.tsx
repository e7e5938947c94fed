import type { ReactElement } from "react";

import type { ChordInstrument } from "@/data/chords/instruments";
import { listVoicings } from "@/data/chords/library";
import type { Chord } from "@/lib/chords/chord";
import { createStylesHook, SPACING } from "@/themes";

import { createCardSurface, Touchable } from "../ui";
import { ChordSymbol } from "./ChordSymbol";
import { useChordNames } from "./useChordNames";
import { VoicingDiagram } from "./VoicingDiagram";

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
      <ChordSymbol symbol={symbol} />
      <VoicingDiagram variant="compact" voicing={listVoicings(instrument, chord)[0]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    ...createCardSurface(palette),
    flex: 1,
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
  },
}));
