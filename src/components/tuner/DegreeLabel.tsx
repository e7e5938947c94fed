import type { ReactElement } from "react";

import { useNoteNames } from "@/hooks/useNoteNames";
import type { MakamDegree } from "@/lib/music/makam";
import { type ColorName, usePalette } from "@/themes";

import { HStack, Text } from "../ui";
import { Accidental } from "./Accidental";

interface DegreeLabelProps {
  degree: MakamDegree;
  fontSize: number;
  color: ColorName;
}

/** Bravura's thin strokes need at least this size to tell the accidentals apart. */
const MIN_ACCIDENTAL_FONT_SIZE = 24;

/** A makam degree as it is written: its letter and its accidental. */
export function DegreeLabel({ degree, fontSize, color }: DegreeLabelProps): ReactElement {
  const palette = usePalette();
  const { formatPitchClass } = useNoteNames();

  return (
    <HStack gap="xxs" style={{ height: 1.25 * fontSize }}>
      <Text
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={{ fontSize, fontWeight: "700" }}
      >
        {formatPitchClass({ midi: degree.naturalMidi })}
      </Text>
      {degree.accidentalSteps !== 0 && (
        <Accidental
          degree={degree}
          fontSize={Math.max(fontSize, MIN_ACCIDENTAL_FONT_SIZE)}
          style={{ color: palette[color] }}
        />
      )}
    </HStack>
  );
}
