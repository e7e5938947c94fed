import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { HStack, Text, VStack } from "@/components/ui";
import { type Chord, listChordTones } from "@/lib/chords/chord";
import { getPitchClass } from "@/lib/music/note";
import { MAX_FONT_SCALE } from "@/themes";

import { NoteCapsule } from "../NoteCapsule";
import { useChordNames } from "../useChordNames";

interface ChordTonesProps {
  chord: Chord;
  soundingMidis: number[];
  onPlayNote: (midi: number) => void;
}

/** The chord's notes above their degrees. A note plays when tapped, unless the voicing omits it. */
export function ChordTones({ chord, soundingMidis, onPlayNote }: ChordTonesProps): ReactElement {
  const { t } = useTranslation();
  const getChordNames = useChordNames();
  const { formatTone } = getChordNames(chord);
  const [playedPitchClass, setPlayedPitchClass] = useState<number | null>(null);

  function playTone(midi: number): void {
    setPlayedPitchClass(getPitchClass(midi));
    onPlayNote(midi);
  }

  return (
    <HStack align="flex-start" isWrapping>
      {listChordTones(chord).map(({ midi: pitchClass, degree }) => {
        const midis = soundingMidis.filter((midi) => getPitchClass(midi) === pitchClass);
        const isOmitted = midis.length === 0;
        const degreeLabel = degree === "1" ? t("chords.root") : degree;

        return (
          <VStack key={degree} gap="xs" align="center">
            <NoteCapsule
              label={formatTone(pitchClass)}
              accessibilityLabel={t("chords.playNote", { note: formatTone(pitchClass) })}
              isSelected={pitchClass === playedPitchClass}
              isDisabled={isOmitted}
              onPress={() => playTone(Math.min(...midis))}
            />
            <Text
              variant="caption"
              color="secondaryLabel"
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            >
              {isOmitted ? t("chords.omitted") : degreeLabel}
            </Text>
          </VStack>
        );
      })}
    </HStack>
  );
}
