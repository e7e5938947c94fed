import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { MAX_CAPO_FRET } from "@/data/instruments/soundingNotes";
import { useSetting } from "@/hooks/useAppStore";
import { createRange } from "@/lib/math";
import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";
import { usePalette } from "@/themes";

const DRAWING = { width: 340, height: 100 };
const NECK = { nutX: 6, top: 12, height: 76, scaleLength: 640 };
const INLAY_FRETS = [3, 5, 7, 9];
const CAPO_WIDTH = 13;

function getFretX(fret: number): number {
  return NECK.nutX + NECK.scaleLength * (1 - 2 ** (-fret / SEMITONES_PER_OCTAVE));
}

const FRETS_PATH = createRange(1, MAX_CAPO_FRET + 1)
  .map((fret) => `M${getFretX(fret)} ${NECK.top}v${NECK.height}`)
  .join("");

export function CapoDrawing({
  capoFret,
  courseCount,
}: {
  capoFret: number;
  courseCount: number;
}): ReactElement {
  const palette = usePalette();
  const isLeftHanded = useSetting("isLeftHanded");
  const centerY = DRAWING.height / 2;

  return (
    <View aria-hidden style={[styles.drawing, isLeftHanded && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}>
        <Rect y={NECK.top} width={DRAWING.width} height={NECK.height} rx={4} fill={palette.wood} />
        {INLAY_FRETS.map((fret) => (
          <Circle key={fret} cx={getFretX(fret - 0.5)} cy={centerY} r={3.5} fill={palette.metal} />
        ))}
        {[-1, 1].map((side) => (
          <Circle
            key={side}
            cx={getFretX(11.5)}
            cy={centerY + (side * NECK.height) / 3}
            r={3.5}
            fill={palette.metal}
          />
        ))}
        <Path d={FRETS_PATH} stroke={palette.metal} strokeOpacity={0.6} strokeWidth={2} />
        <Rect
          y={NECK.top}
          width={NECK.nutX}
          height={NECK.height}
          rx={2}
          fill={palette.metalHighlight}
        />
        {createRange(0, courseCount).map((courseIndex) => (
          <Path
            key={courseIndex}
            d={`M0 ${NECK.top + (NECK.height * (courseIndex + 0.5)) / courseCount}h${DRAWING.width}`}
            stroke={palette.metalHighlight}
            strokeWidth={0.7 + (1.3 * courseIndex) / courseCount}
          />
        ))}
        {capoFret > 0 && (
          <>
            <Rect
              width={getFretX(capoFret) - CAPO_WIDTH}
              height={DRAWING.height}
              fill={palette.card}
              fillOpacity={0.55}
            />
            <Rect
              x={getFretX(capoFret) - CAPO_WIDTH - 3}
              width={CAPO_WIDTH}
              height={DRAWING.height}
              rx={CAPO_WIDTH / 2}
              fill={palette.inTune}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: "100%", aspectRatio: DRAWING.width / DRAWING.height },
  mirrored: { transform: [{ scaleX: -1 }] },
});
