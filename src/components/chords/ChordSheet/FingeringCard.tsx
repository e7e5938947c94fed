import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text } from "@/components/ui";
import type { Chord } from "@/lib/chords/chord";
import { MUTED_FRET, type Voicing } from "@/lib/chords/voicing";

import { useChordNames } from "../useChordNames";
import { VoicingDiagram } from "../VoicingDiagram";
import { FingerLegend } from "./FingerLegend";

interface FingeringCardProps {
  chord: Chord;
  voicing: Voicing;
  openMidis: number[];
}

export function FingeringCard({ chord, voicing, openMidis }: FingeringCardProps): ReactElement {
  const { t } = useTranslation();
  const getChordNames = useChordNames();
  const { symbol, formatTone } = getChordNames(chord);
  const { frets, fingers } = voicing;
  const noteNames = frets.map((fret, stringIndex) =>
    fret === MUTED_FRET ? "" : formatTone(openMidis[stringIndex] + fret),
  );

  function describeString(fret: number, stringIndex: number): string {
    const number = frets.length - stringIndex;
    if (fret === MUTED_FRET) return t("chords.string.muted", { number });
    if (fret === 0) return t("chords.string.open", { number });
    return t("chords.string.fretted", { number, fret, finger: fingers[stringIndex] });
  }

  return (
    <Card>
      <Text variant="largeTitle" isCentered>
        {symbol}
      </Text>
      <View accessible role="img" accessibilityLabel={frets.map(describeString).join(". ")}>
        <VoicingDiagram variant="detailed" voicing={voicing} noteNames={noteNames} />
      </View>
      <FingerLegend voicing={voicing} />
    </Card>
  );
}
