import { type ReactElement, useId } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { usePalette } from "@/themes";

import { WoodGradient } from "../WoodGradient";
import type { HeadLayout } from "./geometry";

/** A scroll from the front: each turn of the spiral is wider and shorter than the one around it. */
const SCROLL_TURNS = [
  { halfWidth: 43, y: 31, height: 16, radius: 6 },
  { halfWidth: 33, y: 17, height: 43, radius: 11 },
  { halfWidth: 20, y: 2, height: 72, radius: 15 },
];

interface PartProps {
  layout: HeadLayout;
  woodFill: string;
}

/** The wood and the fixed hardware, which no reading changes. */
export function HeadBody({ layout }: { layout: HeadLayout }): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const Part = layout.shape === "headstock" ? Headstock : Pegbox;

  return (
    <G>
      <WoodGradient id={gradientId} />
      {layout.pegs.map(({ stringIndex, side, y, keyHeight }) => (
        <Path
          key={stringIndex}
          d={`M0 ${y}H${side * layout.keyX}`}
          stroke={palette.metal}
          strokeOpacity={0.7}
          strokeWidth={keyHeight / 5}
        />
      ))}
      <Part layout={layout} woodFill={`url(#${gradientId})`} />
      <Rect
        x={-layout.nutHalfWidth - 1}
        y={layout.nutY - 3}
        width={2 * layout.nutHalfWidth + 2}
        height={7}
        rx={2}
        fill={palette.metalHighlight}
      />
    </G>
  );
}

function Headstock({ layout, woodFill }: PartProps): ReactElement {
  const palette = usePalette();
  const { halfWidth: edgeX, nutHalfWidth: neckX, nutY, height } = layout;
  const shoulderY = nutY - 60;
  const outlinePath = [
    `M${-neckX} ${height}V${nutY}`,
    `C${-neckX} ${nutY - 28} ${-edgeX - 1} ${nutY - 28} ${-edgeX} ${shoulderY}`,
    `Q${-edgeX + 4} ${shoulderY / 2} ${-edgeX - 3} 30Q${-edgeX - 4} 17 ${-edgeX + 8} 16`,
    `C${-0.4 * edgeX} 14 ${-0.27 * edgeX} 2 0 2S${0.4 * edgeX} 14 ${edgeX - 8} 16`,
    `Q${edgeX + 4} 17 ${edgeX + 3} 30Q${edgeX - 4} ${shoulderY / 2} ${edgeX} ${shoulderY}`,
    `C${edgeX + 1} ${nutY - 28} ${neckX} ${nutY - 28} ${neckX} ${nutY}V${height}Z`,
  ].join("");

  return (
    <G>
      <Path d={outlinePath} fill={woodFill} stroke={palette.track} />
      <Path d="M0 18l5 9l-5 9l-5 -9z" fill={palette.metal} fillOpacity={0.6} />
      {layout.pegs.map(({ stringIndex, postX, y, keyHeight }) => (
        <Circle
          key={stringIndex}
          cx={postX}
          cy={y}
          r={0.37 * keyHeight}
          fill={palette.woodShade}
          stroke={palette.metal}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
      ))}
    </G>
  );
}

function Pegbox({ layout, woodFill }: PartProps): ReactElement {
  const palette = usePalette();
  const { halfWidth: baseX, topY, nutY, height } = layout;
  const tipX = 0.72 * baseX;
  const cavity = { topX: tipX - 7, baseX: baseX - 7, topY: topY + 4, baseY: nutY - 10 };

  function getCavityX(y: number): number {
    return (
      cavity.topX +
      ((cavity.baseX - cavity.topX) * (y - cavity.topY)) / (cavity.baseY - cavity.topY)
    );
  }

  return (
    <G>
      <Path
        d={`M${-baseX} ${height}V${nutY}L${-tipX} ${topY - 12}H${tipX}L${baseX} ${nutY}V${height}Z`}
        fill={woodFill}
        stroke={palette.track}
      />
      <Path
        d={`M${-cavity.baseX} ${cavity.baseY}L${-cavity.topX} ${cavity.topY}Q0 ${cavity.topY - 14} ${cavity.topX} ${cavity.topY}L${cavity.baseX} ${cavity.baseY}Z`}
        fill={palette.background}
        fillOpacity={0.7}
        stroke={palette.track}
      />
      {layout.pegs.map(({ stringIndex, y, keyHeight }) => (
        <Path
          key={stringIndex}
          d={`M${-getCavityX(y)} ${y}H${getCavityX(y)}`}
          stroke={palette.track}
          strokeWidth={keyHeight / 5}
        />
      ))}
      {layout.shape === "scroll" ? (
        <Scroll woodFill={woodFill} />
      ) : (
        <Finial halfWidth={tipX + 5} baseY={topY - 10} woodFill={woodFill} />
      )}
    </G>
  );
}

function Scroll({ woodFill }: { woodFill: string }): ReactElement {
  const palette = usePalette();

  return (
    <G stroke={palette.track}>
      {SCROLL_TURNS.map(({ halfWidth, y, height, radius }) => (
        <Rect
          key={y}
          x={-halfWidth}
          y={y}
          width={2 * halfWidth}
          height={height}
          rx={radius}
          fill={woodFill}
        />
      ))}
      <Path d="M0 2V74M-9 5Q-16 38 -12 70M9 5Q16 38 12 70" fill="none" />
    </G>
  );
}

function Finial({
  halfWidth,
  baseY,
  woodFill,
}: {
  halfWidth: number;
  baseY: number;
  woodFill: string;
}): ReactElement {
  const palette = usePalette();

  return (
    <G>
      <Path
        d={`M${-halfWidth} ${baseY}C${-halfWidth - 5} 12 -7 15 0 2C7 15 ${halfWidth + 5} 12 ${halfWidth} ${baseY}Z`}
        fill={woodFill}
        stroke={palette.track}
        strokeLinejoin="round"
      />
      <Path d="M0 17l3.5 6l-3.5 6l-3.5 -6z" fill={palette.metal} fillOpacity={0.6} />
    </G>
  );
}
