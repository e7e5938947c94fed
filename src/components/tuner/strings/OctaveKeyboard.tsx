import type { ReactElement } from "react";
import { View } from "react-native";

import {
  BLACK_PITCH_CLASSES,
  getKeyCenter,
  WHITE_PITCH_CLASSES,
} from "@/components/drawing/pianoLayout";
import { Text } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { getPitchClass } from "@/lib/music/note";
import { CORNERS, createStylesHook, SPACING } from "@/themes";

import { type TunerProps, useTarget } from "../useTunerSelectors";
import { useActiveColor } from "./useStringState";

const WHITE_KEY_PERCENT = 100 / WHITE_PITCH_CLASSES.length;
const BLACK_KEY_PERCENT = 10.5;

interface OctaveKeyboardProps extends TunerProps {
  isCompact?: boolean;
}

/** Lights the sounding note. It repeats the display, so screen readers skip it. */
export function OctaveKeyboard({ tuner, isCompact }: OctaveKeyboardProps): ReactElement {
  const styles = useStyles();
  const { formatPitchClass } = useNoteNames();
  const target = useTarget(tuner);
  const activeStyle = { backgroundColor: useActiveColor({ tuner }) };
  const activePitchClass = target && getPitchClass(target.note.midi);

  function renderLabel(pitchClass: number, fontSize: number): ReactElement {
    return (
      <Text
        variant="captionStrong"
        color={pitchClass === activePitchClass ? "background" : "label"}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={{ fontSize, marginBottom: isCompact ? SPACING.xs : SPACING.md }}
      >
        {formatPitchClass({ midi: pitchClass })}
      </Text>
    );
  }

  return (
    <View aria-hidden style={[styles.keyboard, isCompact ? styles.compact : styles.regular]}>
      {WHITE_PITCH_CLASSES.map((pitchClass) => (
        <View
          key={pitchClass}
          style={[styles.key, styles.whiteKey, pitchClass === activePitchClass && activeStyle]}
        >
          {renderLabel(pitchClass, isCompact ? 12 : 17)}
        </View>
      ))}
      {BLACK_PITCH_CLASSES.map((pitchClass) => {
        const centerPercent = getKeyCenter(pitchClass) * WHITE_KEY_PERCENT;
        return (
          <View
            key={pitchClass}
            style={[
              styles.key,
              styles.blackKey,
              { left: `${centerPercent - BLACK_KEY_PERCENT / 2}%` },
              pitchClass === activePitchClass && activeStyle,
            ]}
          >
            {renderLabel(pitchClass, 10.5)}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  keyboard: { flexDirection: "row", gap: SPACING.xs, overflow: "hidden" },
  regular: { flexGrow: 1, minHeight: 84, maxHeight: 220 },
  compact: { height: 54 },
  key: { ...CORNERS.sm, alignItems: "center", justifyContent: "flex-end" },
  whiteKey: {
    flex: 1,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.colorScheme === "dark" ? palette.highlight : palette.fill,
  },
  blackKey: {
    position: "absolute",
    top: -SPACING.md,
    bottom: "40%",
    width: `${BLACK_KEY_PERCENT}%`,
    borderWidth: 2,
    borderColor: palette.background,
    backgroundColor: palette.colorScheme === "dark" ? palette.card : palette.track,
  },
}));
