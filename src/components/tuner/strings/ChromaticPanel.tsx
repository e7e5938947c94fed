import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { HStack, SectionLabel, Text, VStack } from "@/components/ui";
import type { Instrument } from "@/data/instruments";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useObservableSelector } from "@/hooks/useObservable";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import type { TunerReading } from "@/lib/tuner/tunerState";
import { MAX_FONT_SCALE } from "@/themes";

import type { TunerProps } from "../useTunerSelectors";
import { OctaveKeyboard } from "./OctaveKeyboard";

/** Replaces the strings of an instrument that has none. */
export function ChromaticPanel({
  tuner,
  instrument: { writtenOffsetSemitones },
}: TunerProps & { instrument: Instrument }): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { formatFrequency } = usePitchFormat();

  return (
    <VStack justify="center" style={styles.panel}>
      <OctaveKeyboard tuner={tuner} />
      <HStack>
        <Readout
          tuner={tuner}
          label={t("instruments.chromatic.heard")}
          formatValue={({ frequencyHz }) => formatFrequency(frequencyHz)}
        />
        <Readout
          tuner={tuner}
          label={t("instruments.chromatic.target")}
          formatValue={({ target }) => formatFrequency(target.frequencyHz)}
        />
        {writtenOffsetSemitones !== undefined && (
          <Readout
            tuner={tuner}
            label={t("instruments.chromatic.written")}
            formatValue={({ target }) =>
              formatNote({ midi: target.note.midi + writtenOffsetSemitones })
            }
          />
        )}
      </HStack>
    </VStack>
  );
}

interface ReadoutProps extends TunerProps {
  label: string;
  formatValue: (reading: TunerReading) => string;
}

function Readout({ tuner, label, formatValue }: ReadoutProps): ReactElement {
  const value = useObservableSelector(tuner, ({ reading }) => reading && formatValue(reading));

  return (
    <VStack accessible gap="xxs" align="center" isFlexible>
      <SectionLabel maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}>{label}</SectionLabel>
      <Text
        variant="headline"
        color={value ? "label" : "secondaryLabel"}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {value ?? "–"}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});
