import { type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import {
  getDirectionColor,
  type TunerProps,
  useDirection,
  useTarget,
} from "@/components/tuner/useTunerSelectors";
import { usePalette } from "@/themes";

import { HEADSTOCK, HEADSTOCK_VIEW_BOX, type PegLayout } from "./geometry";

const OUTLINE_PATH =
  "M0 2C18 2 26 14 58 16Q70 17 69 30C64 82 63 140 66 188C67 222 39 224 39 252V304H-39V252" +
  "C-39 224 -67 222 -66 188C-63 140 -64 82 -69 30Q-70 17 -58 16C-26 14 -18 2 0 2Z";
const INLAY_PATH = "M0 20l5 9l-5 9l-5 -9z";
const POST_RADIUS = 5;

/** The wood and hardware, which no reading changes. */
export function HeadstockDrawing({ pegs }: { pegs: PegLayout[] }): ReactElement {
  const palette = usePalette();
  const gradientId = useId();

  return (
    <Svg viewBox={HEADSTOCK_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.wood} />
          <Stop offset={1} stopColor={palette.woodShade} />
        </LinearGradient>
      </Defs>
      {pegs.map(({ stringIndex, side, y }) => (
        <Path
          key={stringIndex}
          d={`M0 ${y}H${side * HEADSTOCK.keyX}`}
          stroke={palette.metal}
          strokeOpacity={0.7}
          strokeWidth={5}
        />
      ))}
      <Path d={OUTLINE_PATH} fill={`url(#${gradientId})`} stroke={palette.track} />
      <Path d={INLAY_PATH} fill={palette.metal} fillOpacity={0.6} />
      <Rect
        x={-HEADSTOCK.nutHalfWidth}
        y={HEADSTOCK.nutY - 3}
        width={2 * HEADSTOCK.nutHalfWidth}
        height={7}
        rx={2}
        fill={palette.metalHighlight}
      />
      {pegs.map(({ stringIndex, side, y }) => (
        <Circle
          key={stringIndex}
          cx={side * HEADSTOCK.postX}
          cy={y}
          r={11}
          fill={palette.woodShade}
          stroke={palette.metal}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
      ))}
      {pegs.map((peg) => (
        <StringAndKey
          key={peg.stringIndex}
          peg={peg}
          color={palette.metal}
          postColor={palette.metalHighlight}
        />
      ))}
    </Svg>
  );
}

interface ActiveStringProps extends TunerProps {
  pegs: PegLayout[];
  lockedStringIndex: number | null;
}

/** Draws the sounding or locked string, and the key to turn, over the headstock. */
export function ActiveString({
  tuner,
  pegs,
  lockedStringIndex,
}: ActiveStringProps): ReactElement | null {
  const palette = usePalette();
  const direction = useDirection(tuner);
  const stringIndex = useTarget(tuner)?.stringIndex ?? lockedStringIndex;
  const peg = pegs.find((candidate) => candidate.stringIndex === stringIndex);
  if (!peg) return null;

  const color = palette[direction ? getDirectionColor(direction) : "label"];
  return (
    <Svg viewBox={HEADSTOCK_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={color} strokeOpacity={0.12} strokeLinecap="round">
        <Path d={createStringPath(peg)} strokeWidth={peg.stringWidth + 8} />
        <Path d={createStringPath(peg)} strokeWidth={peg.stringWidth + 4} />
      </G>
      <StringAndKey peg={peg} color={color} postColor={color} />
    </Svg>
  );
}

function StringAndKey({
  peg,
  color,
  postColor,
}: {
  peg: PegLayout;
  color: string;
  postColor: string;
}): ReactElement {
  return (
    <G>
      <Rect
        x={peg.side * HEADSTOCK.keyX - 9}
        y={peg.y - 15}
        width={18}
        height={30}
        rx={8}
        fill={color}
      />
      <Path d={createStringPath(peg)} fill="none" stroke={color} strokeWidth={peg.stringWidth} />
      <Circle cx={peg.side * HEADSTOCK.postX} cy={peg.y} r={POST_RADIUS} fill={postColor} />
    </G>
  );
}

/** A string leaves its post on the inner side. */
function createStringPath({ side, y, nutX }: PegLayout): string {
  return `M${side * (HEADSTOCK.postX - POST_RADIUS + 1)} ${y}L${nutX} ${HEADSTOCK.nutY}V${HEADSTOCK.height}`;
}
