import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { createRange } from "@/lib/math";
import { getFretPosition } from "@/lib/neck/fretGeometry";
import { usePalette } from "@/themes";

import { BRIDGE_X, CENTER_Y, type DrawnGuitar, getBodyShape, getNutX } from "./geometry";

const FRETS = createRange(1, 21);
const INLAY_FRETS = [3, 5, 7, 9, 12, 15];
const STRING_SPREAD = { bridge: 11, nut: 6 };

/** Relative to the nut. Pegs are spread evenly along each of `pegRows`. */
const HEADSTOCKS = {
  inline: {
    path: "M0 38L4 36L29 40C35 42 35 50 29 50C25 50 24 47 21 48L9 51C6 48 4 46 0 46Z",
    pegRows: [{ startY: 33, endY: 37 }],
  },
  symmetric: {
    path: "M0 38L6 35L31 34Q34 42 31 50L6 49L0 46Z",
    pegRows: [
      { startY: 32, endY: 31 },
      { startY: 52, endY: 53 },
    ],
  },
};
const PEG_ROW = { startX: 5, length: 25 };
const MAX_PEG_RADIUS = 2.5;

export function Neck({ guitar }: { guitar: DrawnGuitar }): ReactElement {
  const palette = usePalette();
  const nutX = getNutX(guitar);
  const getFretX = (fret: number): number => nutX - (nutX - BRIDGE_X) * getFretPosition(fret);
  const stringPaths = createRange(0, guitar.stringCount).map((stringIndex) => {
    const offset = stringIndex / (guitar.stringCount - 1) - 0.5;
    const bridgeY = CENTER_Y + STRING_SPREAD.bridge * offset;
    return `M${BRIDGE_X} ${bridgeY}L${nutX} ${CENTER_Y + STRING_SPREAD.nut * offset}`;
  });

  return (
    <>
      <Headstock guitar={guitar} />
      <Path d={`M79 36.5L${nutX} 38V46L79 47.5Z`} fill={palette.woodShade} stroke={palette.metal} />
      <Path
        d={FRETS.map((fret) => `M${getFretX(fret)} 37.6v8.8`).join("")}
        stroke={palette.metal}
        strokeWidth={0.5}
      />
      {guitar.style !== "classical" &&
        INLAY_FRETS.map((fret) => (
          <Circle
            key={fret}
            cx={getFretX(fret - 0.5)}
            cy={CENTER_Y}
            r={0.9}
            fill={palette.metalHighlight}
          />
        ))}
      <Path
        d={stringPaths.join("")}
        stroke={palette.metalHighlight}
        strokeWidth={1.5 / guitar.stringCount}
      />
      <Path d={`M${nutX} 37.6v8.8`} stroke={palette.metalHighlight} strokeWidth={1.4} />
    </>
  );
}

function Headstock({ guitar }: { guitar: DrawnGuitar }): ReactElement {
  const palette = usePalette();
  const isSymmetric = getBodyShape(guitar) === "hollow" || guitar.bridgeType === "tuneOMatic";
  const { path, pegRows } = HEADSTOCKS[isSymmetric ? "symmetric" : "inline"];
  const pegsPerRow = Math.ceil(guitar.stringCount / pegRows.length);
  const pegRadius = Math.min(MAX_PEG_RADIUS, (0.4 * PEG_ROW.length) / pegsPerRow);

  return (
    <G transform={`translate(${getNutX(guitar)} 0)`}>
      {createRange(0, guitar.stringCount).map((stringIndex) => {
        const { startY, endY } = pegRows[Math.floor(stringIndex / pegsPerRow)];
        const rowRatio = ((stringIndex % pegsPerRow) + 0.5) / pegsPerRow;
        return (
          <Circle
            key={stringIndex}
            cx={PEG_ROW.startX + PEG_ROW.length * rowRatio}
            cy={startY + (endY - startY) * rowRatio}
            r={pegRadius}
            fill={palette.metalHighlight}
          />
        );
      })}
      <Path d={path} fill={palette.wood} stroke={palette.metal} />
      {guitar.style === "classical" && (
        <Path d="M9 39H26M9 45H26" stroke={palette.metal} strokeWidth={2.4} strokeLinecap="round" />
      )}
    </G>
  );
}
