import type { ReactElement } from "react";

import { useNoteNames } from "@/hooks/useNoteNames";
import type { Note } from "@/lib/music/note";
import type { ColorName } from "@/themes";

import { Text } from "../ui";

/** Font scale by the name's length, so that `Sol♯` takes little more width than `F♯`. */
const FONT_SCALE_BY_LENGTH = [1, 1, 0.9, 0.76, 0.64];

interface NoteLabelProps {
  note: Note;
  fontSize: number;
  color: ColorName;
  octaveColor?: ColorName;
  /** The octave's size as a fraction of the name's. */
  octaveScale?: number;
}

/** A note's name with a smaller octave, at a size that its container fixes. */
export function NoteLabel({
  note,
  fontSize,
  color,
  octaveColor = color,
  octaveScale = 0.66,
}: NoteLabelProps): ReactElement {
  const { base, accidental, octave } = useNoteNames().getName(note);
  const nameFontSize = fontSize * FONT_SCALE_BY_LENGTH[base.length + accidental.length];

  return (
    <Text
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={{ fontSize: nameFontSize, fontWeight: "700" }}
    >
      {base + accidental}
      <Text
        color={octaveColor}
        maxFontSizeMultiplier={1}
        style={{ fontSize: nameFontSize * octaveScale, fontWeight: "600" }}
      >
        {octave}
      </Text>
    </Text>
  );
}
