import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import {
  BLACK_PITCH_CLASSES,
  getKeyCenter,
  WHITE_PITCH_CLASSES,
} from "@/components/drawing/pianoLayout";
import { Text } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePressInAction } from "@/hooks/usePressInAction";
import { getPitchClass } from "@/lib/music/note";
import {
  type ColorName,
  CORNERS,
  createStylesHook,
  type Palette,
  SPACING,
  usePalette,
} from "@/themes";

/** Half of the gap between two white keys. */
export const KEY_INSET = 1.5;

/** A black key's target is as wide as a white key's, although it is drawn narrower. */
const TARGET_WIDTH_PERCENT = 100 / WHITE_PITCH_CLASSES.length;

type KeyColors = Record<"white" | "black", { face: ColorName; text: ColorName }>;

const SOUNDING_COLORS = { face: "inTune", text: "background" } as const;

const RESTING_COLORS: Record<Palette["colorScheme"], KeyColors> = {
  light: { white: { face: "fill", text: "label" }, black: { face: "label", text: "background" } },
  dark: {
    white: { face: "metalHighlight", text: "background" },
    black: { face: "fill", text: "label" },
  },
};

/** Opaque, since a translucent black key would show the white keys below it. */
const DISABLED_COLORS: KeyColors = {
  white: { face: "wood", text: "metal" },
  black: { face: "woodShade", text: "metal" },
};

interface KeyProps {
  midi: number;
  isSelected: boolean;
  isInChord: boolean;
  isPlaying: boolean;
  isDisabled: boolean;
  onPress: (midi: number) => void;
}

export function Key({
  midi,
  isSelected,
  isInChord,
  isPlaying,
  isDisabled,
  onPress,
}: KeyProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const { formatNote, formatPitchClass } = useNoteNames();
  const pressHandlers = usePressInAction(() => onPress(midi));
  const pitchClass = getPitchClass(midi);
  const kind = BLACK_PITCH_CLASSES.includes(pitchClass) ? "black" : "white";
  const silentColors = isDisabled ? DISABLED_COLORS : RESTING_COLORS[palette.colorScheme];
  const colors = isPlaying && isInChord ? SOUNDING_COLORS : silentColors[kind];
  const name = formatPitchClass({ midi });

  return (
    <Pressable
      role="button"
      accessibilityLabel={formatNote({ midi })}
      aria-selected={isSelected}
      disabled={isDisabled}
      {...pressHandlers}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        styles[`${kind}Target`],
        { left: `${(getKeyCenter(pitchClass) - 0.5) * TARGET_WIDTH_PERCENT}%` },
      ]}
    >
      <View style={[styles.face, styles[`${kind}Face`], { backgroundColor: palette[colors.face] }]}>
        <View
          style={[
            styles.marker,
            { borderColor: palette[isInChord ? colors.text : colors.face] },
            isSelected && { backgroundColor: palette[colors.text] },
          ]}
        >
          <Text
            variant={kind === "white" ? "calloutStrong" : "captionStrong"}
            color={isSelected ? colors.face : colors.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={kind === "black" && name.length > 2 && styles.longName}
          >
            {name}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { position: "absolute", top: 0, width: `${TARGET_WIDTH_PERCENT}%` },
  whiteTarget: { height: "100%", paddingHorizontal: KEY_INSET },
  blackTarget: { height: "56%", zIndex: 1, alignItems: "center" },
  pressed: { paddingBottom: SPACING.xs },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    borderBottomLeftRadius: 12,
    borderBottomRightRadius: 12,
    borderCurve: "continuous",
  },
  whiteFace: {
    paddingBottom: SPACING.sm + 2,
    borderTopLeftRadius: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.separator,
  },
  blackFace: {
    width: "78%",
    minWidth: 38,
    paddingBottom: SPACING.xs + 1,
    borderWidth: 2.5,
    borderTopWidth: 0,
    borderColor: palette.background,
  },
  marker: {
    ...CORNERS.full,
    minWidth: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xxs,
    borderWidth: 1.5,
  },
  longName: { fontSize: 10 },
}));
