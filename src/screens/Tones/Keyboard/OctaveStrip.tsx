import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";

import {
  BLACK_PITCH_CLASSES,
  getKeyCenter,
  WHITE_PITCH_CLASSES,
} from "@/components/drawing/pianoLayout";
import { HStack, Text, Touchable } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { clamp } from "@/lib/math";
import { getPitchClass } from "@/lib/music/note";
import { isInRange, type MidiRange } from "@/lib/tones/voice";
import { CORNERS, createStylesHook, MIN_TARGET_SIZE, SPACING, usePalette } from "@/themes";

/** The Cs of the octaves that any voice reaches. */
const FIRST_MIDIS = [36, 48, 60, 72, 84];

/** Returns a vertical line per key, in a view box of 7 × 1. */
function createKeysPath(pitchClasses: number[], length: number): string {
  return pitchClasses.map((pitchClass) => `M${getKeyCenter(pitchClass)} 0v${length}`).join("");
}

interface OctaveStripProps {
  selectedMidi: number;
  range: MidiRange;
  /** Receives the same note in another octave, or the nearest one in `range`. */
  onSelect: (midi: number) => void;
}

/** A miniature of the whole keyboard, with a button per octave. */
export function OctaveStrip({ selectedMidi, range, onSelect }: OctaveStripProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { formatNote, getName } = useNoteNames();

  return (
    <HStack role="radiogroup" gap="xxs">
      {FIRST_MIDIS.map((firstMidi) => {
        const midi = firstMidi + getPitchClass(selectedMidi);
        const isSelected = midi === selectedMidi;
        const hasOfferedKey = WHITE_PITCH_CLASSES.some((pitchClass) =>
          isInRange(firstMidi + pitchClass, range),
        );
        return (
          <Touchable
            key={firstMidi}
            role="radio"
            accessibilityLabel={t("tones.octave", { number: getName({ midi }).octave })}
            aria-checked={isSelected}
            disabled={!hasOfferedKey}
            hasHaptic
            onPress={() => onSelect(clamp(midi, range.lowestMidi, range.highestMidi))}
            style={[styles.octave, isSelected && styles.selected]}
          >
            <Svg width="100%" height={15} viewBox="0 0 7 1" preserveAspectRatio="none">
              <Path
                d={createKeysPath(WHITE_PITCH_CLASSES, 1)}
                stroke={isSelected ? palette.label : palette.track}
                strokeWidth={0.86}
              />
              <Path
                d={createKeysPath(BLACK_PITCH_CLASSES, 0.6)}
                stroke={isSelected ? palette.fill : palette.background}
                strokeWidth={0.6}
              />
            </Svg>
            <Text
              variant="captionStrong"
              color={isSelected ? "label" : "secondaryLabel"}
              maxFontSizeMultiplier={1}
            >
              {formatNote({ midi: firstMidi })}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  octave: {
    ...CORNERS.sm,
    flex: 1,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    paddingTop: SPACING.xxs,
    paddingHorizontal: 6,
  },
  selected: { backgroundColor: palette.fill },
}));
