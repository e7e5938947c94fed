import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Path, Rect, Svg } from "react-native-svg";

import { useSetting } from "@/hooks/useAppStore";
import { createRange } from "@/lib/math";
import type { PickupSide } from "@/lib/setup/pickupBalance";
import { usePalette } from "@/themes";

const WIDTH = 320;
const HEIGHT = 78;
const STRINGS = { bassX: 84, trebleX: 236, y: 7 };
const SIDES = { bass: { tiltDegrees: 4, arrowX: 26 }, treble: { tiltDegrees: -4, arrowX: 294 } };

interface PickupDrawingProps {
  stringCount: number;
  louderSide: PickupSide | null;
}

/** A pickup under the strings, seen from the bridge. Its louder side is drawn too high. */
export function PickupDrawing({ stringCount, louderSide }: PickupDrawingProps): ReactElement {
  const palette = usePalette();
  const isMirrored = useSetting("isLeftHanded");
  const side = louderSide && SIDES[louderSide];
  const strings = createRange(0, stringCount).map((stringIndex) => {
    const trebleShare = stringIndex / (stringCount - 1);
    return {
      x: STRINGS.bassX + (STRINGS.trebleX - STRINGS.bassX) * trebleShare,
      radius: 4.5 - 2.8 * trebleShare,
    };
  });

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G transform={`rotate(${side?.tiltDegrees ?? 0} ${WIDTH / 2} 48)`}>
          {strings.map(({ x }) => (
            <Rect
              key={x}
              x={x - 5}
              y={25}
              width={10}
              height={10}
              rx={2}
              fill={palette.metalHighlight}
            />
          ))}
          <Rect
            x={58}
            y={31}
            width={204}
            height={38}
            rx={9}
            fill={palette.fill}
            stroke={side ? palette.metal : palette.inTune}
            strokeWidth={1.5}
          />
        </G>
        <Rect y={60} width={WIDTH} height={HEIGHT - 60} rx={6} fill={palette.highlight} />
        {strings.map(({ x, radius }) => (
          <Circle key={x} cx={x} cy={STRINGS.y} r={radius} fill={palette.label} />
        ))}
        {side && (
          <Path
            d={`M${side.arrowX} 16v32m-9 -9l9 9l9 -9`}
            fill="none"
            stroke={palette.outOfTune}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
