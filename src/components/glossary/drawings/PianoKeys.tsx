import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

import { Canvas, CANVAS, type CanvasLabel } from "@/components/drawing/Canvas";
import { useNoteNames } from "@/hooks/useNoteNames";
import { parseNote } from "@/lib/music/note";
import { usePalette } from "@/themes";

/** From C4 to E5. */
const WHITE_MIDIS = [60, 62, 64, 65, 67, 69, 71, 72, 74, 76];
const BLACK_MIDIS = [61, 63, 66, 68, 70, 73, 75];

const WHITE_KEY = { width: CANVAS.width / WHITE_MIDIS.length, height: CANVAS.height };
const BLACK_KEY = { width: 27, height: 70 };

function getKeyFrame(midi: number): { x: number; width: number; height: number } {
  if (WHITE_MIDIS.includes(midi))
    return { x: WHITE_MIDIS.indexOf(midi) * WHITE_KEY.width, ...WHITE_KEY };
  return { x: WHITE_MIDIS.indexOf(midi + 1) * WHITE_KEY.width - BLACK_KEY.width / 2, ...BLACK_KEY };
}

/** Highlights and names `notes`, which are separated by spaces: `C4 Eb4 G4`. */
export function PianoKeys({ notes }: { notes: string }): ReactElement {
  const palette = usePalette();
  const { formatPitchClass } = useNoteNames();
  const pressedNotes = notes.split(" ").map(parseNote);
  const [whiteColor, blackColor] =
    palette.colorScheme === "dark"
      ? [palette.track, palette.background]
      : [palette.wood, palette.label];

  function getKeyColor(midi: number): string {
    if (pressedNotes.some((note) => note.midi === midi)) return palette.inTune;
    return WHITE_MIDIS.includes(midi) ? whiteColor : blackColor;
  }

  const labels = pressedNotes.map((note): CanvasLabel => {
    const { x, width, height } = getKeyFrame(note.midi);
    return {
      text: formatPitchClass(note),
      x: x + width / 2,
      y: height - 16,
      fontSize: 0.4 * width,
      color: "background",
    };
  });

  return (
    <Canvas labels={labels}>
      {[...WHITE_MIDIS, ...BLACK_MIDIS].map((midi) => (
        <Rect
          key={midi}
          {...getKeyFrame(midi)}
          rx={5}
          fill={getKeyColor(midi)}
          stroke={palette.card}
          strokeWidth={2}
        />
      ))}
    </Canvas>
  );
}
