import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useNoteNames } from "@/hooks/useNoteNames";
import { createRange } from "@/lib/math";
import type { Note } from "@/lib/music/note";
import { type ColorName, CORNERS, createStylesHook, usePalette } from "@/themes";

import { Touchable } from "../ui";
import { NoteLabel } from "./NoteLabel";

interface StringButtonProps {
  note: Note;
  /** As players count: 1 is the treble side. */
  stringNumber: number;
  /** How many strings of a course share this note. Several show as dots. */
  unisonCount?: number;
  size: number;
  isSelected: boolean;
  isTuned: boolean;
  isLocked?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
}

export function StringButton({
  note,
  stringNumber,
  unisonCount = 1,
  size,
  isSelected,
  isTuned,
  isLocked,
  ...touchableProps
}: StringButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const styles = useStyles();
  const restingColor = isTuned ? "inTune" : "label";
  const color = isSelected ? "background" : restingColor;

  return (
    <Touchable
      accessibilityLabel={t(isTuned ? "tuner.string.tunedLabel" : "tuner.string.label", {
        number: stringNumber,
        note: formatNote(note),
      })}
      aria-selected={isSelected}
      hasHaptic
      style={[
        styles.button,
        { width: size, height: size },
        isTuned && styles.tuned,
        isSelected && styles.selected,
      ]}
      {...touchableProps}
    >
      <NoteLabel note={note} fontSize={0.37 * size} color={color} />
      {unisonCount > 1 && <UnisonDots count={unisonCount} color={color} />}
      {(isTuned || isLocked) && (
        <CornerBadge icon={isLocked ? LockIcon : CheckIcon} isTuned={isTuned} size={0.22 * size} />
      )}
    </Touchable>
  );
}

function UnisonDots({ count, color }: { count: number; color: ColorName }): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View style={styles.dots}>
      {createRange(0, count).map((index) => (
        <View key={index} style={[styles.dot, { backgroundColor: palette[color] }]} />
      ))}
    </View>
  );
}

interface CornerBadgeProps {
  icon: LucideIcon;
  isTuned: boolean;
  size: number;
}

function CornerBadge({ icon: Icon, isTuned, size }: CornerBadgeProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View style={[styles.badge, { backgroundColor: isTuned ? palette.inTune : palette.highlight }]}>
      <Icon size={size} strokeWidth={3} color={isTuned ? palette.background : palette.label} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    ...CORNERS.full,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  tuned: { borderColor: palette.inTune },
  selected: { borderColor: palette.label, backgroundColor: palette.label },
  dots: { position: "absolute", bottom: "14%", flexDirection: "row", gap: 3, opacity: 0.7 },
  dot: { ...CORNERS.full, width: 3.5, height: 3.5 },
  badge: {
    ...CORNERS.full,
    position: "absolute",
    top: -4,
    right: -6,
    padding: 3.5,
    borderWidth: 2,
    borderColor: palette.background,
  },
}));
