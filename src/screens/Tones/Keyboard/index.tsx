import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { WHITE_PITCH_CLASSES } from "@/components/drawing/pianoLayout";
import { getPitchClass } from "@/lib/music/note";
import { PITCH_CLASSES } from "@/lib/music/pitchSystem";
import { isInRange, type MidiRange, type Tone } from "@/lib/tones/voice";
import { MIN_TARGET_SIZE } from "@/themes";

import { useIsShortScreen } from "../useIsShortScreen";
import { Key, KEY_INSET } from "./Key";

const ASPECT_RATIO = { tall: 2.7, short: 3.05 };

interface KeyboardProps {
  /** The first is the selected note, whose octave the keyboard shows. */
  tones: Tone[];
  range: MidiRange;
  isPlaying: boolean;
  onKeyPress: (midi: number) => void;
}

export function Keyboard({ tones, range, isPlaying, onKeyPress }: KeyboardProps): ReactElement {
  const aspectRatio = useIsShortScreen() ? ASPECT_RATIO.short : ASPECT_RATIO.tall;
  const selectedMidi = tones[0].midi;
  const firstMidi = selectedMidi - getPitchClass(selectedMidi);

  return (
    <View style={styles.frame}>
      <View style={[styles.keyboard, { aspectRatio }]}>
        {PITCH_CLASSES.map((pitchClass) => {
          const midi = firstMidi + pitchClass;
          const isOffered = isInRange(midi, range);
          return (
            <Key
              key={pitchClass}
              midi={midi}
              isSelected={midi === selectedMidi}
              isInChord={isOffered && tones.some((tone) => getPitchClass(tone.midi) === pitchClass)}
              isPlaying={isPlaying}
              isDisabled={!isOffered}
              onPress={onKeyPress}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -6, paddingHorizontal: 6 - KEY_INSET, alignItems: "center" },
  // On the narrowest phones the keys extend into the frame's padding to keep their target size.
  keyboard: {
    width: "100%",
    minWidth: WHITE_PITCH_CLASSES.length * MIN_TARGET_SIZE,
  },
});
