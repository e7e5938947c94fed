import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, Line, Path, Rect, Svg } from "react-native-svg";

import { Card, Text } from "@/components/ui";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

const WIDTH = 320;
const HEIGHT = 112;
const OCTAVE_FRET_X = 160;
const FRET_XS = [28, 96, OCTAVE_FRET_X, 221, 278];
const BOARD_Y = 82;
const FRET_TOP_Y = 75;
const STRING_Y = 42;

/** The neck from the side, with a ruler standing on fret 12. */
export function HeightDrawing(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const rulerX = OCTAVE_FRET_X - 15;
  const ticks = createRange(1, 12).map(
    (index) => `M${rulerX} ${FRET_TOP_Y - 6 * index}h${index % 5 === 0 ? 16 : 9}`,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.frame}>
        <View style={StyleSheet.absoluteFill}>
          <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {FRET_XS.map((x) => (
              <Rect
                key={x}
                x={x - 5}
                y={FRET_TOP_Y}
                width={10}
                height={14}
                rx={5}
                fill={x === OCTAVE_FRET_X ? palette.metalHighlight : palette.metal}
              />
            ))}
            <Rect y={BOARD_Y} width={WIDTH} height={HEIGHT - BOARD_Y} rx={6} fill={palette.wood} />
            {[121, 135].map((x) => (
              <Circle key={x} cx={x} cy={97} r={3.5} fill={palette.metalHighlight} />
            ))}
            <Rect
              x={rulerX}
              y={1}
              width={30}
              height={FRET_TOP_Y - 1}
              rx={3}
              fill={palette.fill}
              stroke={palette.metal}
            />
            <Path d={ticks.join("")} stroke={palette.metal} />
            <Line
              x1={2}
              y1={STRING_Y + 6}
              x2={WIDTH - 2}
              y2={STRING_Y - 6}
              stroke={palette.label}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Path
              d={`M183 ${STRING_Y + 3}h14M190 ${STRING_Y + 3}V${FRET_TOP_Y}M183 ${FRET_TOP_Y}h14`}
              stroke={palette.inTune}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <Text variant="callout" color="secondaryLabel">
        {t("saddles.height.method")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  frame: { flexGrow: 1, minHeight: HEIGHT },
});
