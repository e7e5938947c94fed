import type { ReactElement } from "react";
import { Circle, G, Line, Rect } from "react-native-svg";

import { usePalette } from "@/themes";

import { BRIDGE_SIZE, type BridgeProps, SADDLE_WIDTHS } from "./geometry";

const { height: HEIGHT } = BRIDGE_SIZE;

function Plate(frame: { x: number; width: number; rx: number }): ReactElement {
  const palette = usePalette();

  return <Rect {...frame} y={1} height={HEIGHT - 2} fill={palette.wood} stroke={palette.track} />;
}

function Saddles({
  strings,
  saddleColors,
  width,
}: BridgeProps & { width: number }): ReactElement[] {
  const palette = usePalette();

  return strings.map(({ y, saddleX, saddleHeight }, stringIndex) => (
    <Rect
      key={stringIndex}
      x={saddleX - width / 2}
      y={y - saddleHeight / 2}
      width={width}
      height={saddleHeight}
      rx={Math.min(width, saddleHeight) / 4}
      fill={saddleColors.get(stringIndex) ?? palette.card}
      stroke={saddleColors.get(stringIndex) ?? palette.metal}
    />
  ));
}

/** The strings behind their saddles, to a ball end or a pin at `anchorX`. */
function StringEnds({ strings, anchorX }: BridgeProps & { anchorX: number }): ReactElement[] {
  const palette = usePalette();

  return strings.map(({ y, saddleX, saddleHeight, strokeWidth }, stringIndex) => (
    <G key={stringIndex}>
      <Line
        x1={saddleX}
        x2={anchorX}
        y1={y}
        y2={y}
        stroke={palette.metal}
        strokeOpacity={0.45}
        strokeWidth={strokeWidth}
      />
      <Circle
        cx={anchorX}
        cy={y}
        r={saddleHeight / 3.4}
        fill={palette.card}
        stroke={palette.metal}
      />
      <Circle cx={anchorX} cy={y} r={saddleHeight / 10} fill={palette.metal} />
    </G>
  ));
}

/** A plate with long saddles on sprung screws. */
export function PlateBridge(props: BridgeProps): ReactElement {
  const palette = usePalette();

  return (
    <>
      <Plate x={104} width={216} rx={16} />
      <Rect x={298} y={1} width={16} height={HEIGHT - 2} rx={8} fill={palette.track} />
      {props.strings.map(({ y, saddleX, saddleHeight }, stringIndex) => (
        <G key={stringIndex}>
          <Line
            x1={saddleX}
            x2={298}
            y1={y}
            y2={y}
            stroke={palette.metal}
            strokeOpacity={0.7}
            strokeWidth={5}
            strokeDasharray="1.5 2"
          />
          <Rect
            x={314}
            y={y - saddleHeight / 4}
            width={8}
            height={saddleHeight / 2}
            rx={3}
            fill={palette.metal}
          />
        </G>
      ))}
      <Saddles {...props} width={SADDLE_WIDTHS.plate} />
    </>
  );
}

/** A narrow bar on two posts, with a separate tailpiece. */
export function BarBridge(props: BridgeProps): ReactElement {
  return (
    <>
      <Plate x={140} width={68} rx={22} />
      <Plate x={276} width={44} rx={22} />
      <StringEnds {...props} anchorX={298} />
      <Saddles {...props} width={SADDLE_WIDTHS.bar} />
    </>
  );
}

/** One slanted saddle under all strings. */
export function OnePieceBridge(props: BridgeProps): ReactElement {
  const palette = usePalette();
  const { strings, saddleColors } = props;
  const [bass, treble] = [strings[0], strings[strings.length - 1]];
  const saddle = { x1: bass.saddleX, y1: bass.y + 7, x2: treble.saddleX, y2: treble.y - 7 };

  return (
    <>
      <Plate x={112} width={190} rx={26} />
      <StringEnds {...props} anchorX={262} />
      <Line {...saddle} stroke={palette.metal} strokeWidth={13} strokeLinecap="round" />
      <Line {...saddle} stroke={palette.card} strokeWidth={11} strokeLinecap="round" />
      {[...saddleColors].map(([stringIndex, color]) => (
        <Circle
          key={stringIndex}
          cx={strings[stringIndex].saddleX}
          cy={strings[stringIndex].y}
          r={SADDLE_WIDTHS.onePiece / 2}
          fill={color}
        />
      ))}
    </>
  );
}
