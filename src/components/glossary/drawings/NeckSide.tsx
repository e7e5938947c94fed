import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

const HEIGHT = { labelled: 116, unlabelled: 98 };
const FRET_COUNT = 14;
const FRET_SPACING = 21;
const FRET_HEIGHT = 5;
const NECK_THICKNESS = 26;

/** `bowDepth` is the exaggerated sag of the neck's middle, and `stringYs` are the string's two ends. */
const SUBJECTS = {
  relief: { bowDepth: 20, stringYs: [43, 43], numberedFrets: [1, 7, 14], gapFret: 7 },
  backBow: { bowDepth: -13, stringYs: [29, 20], numberedFrets: [], gapFret: null },
  trussRod: { bowDepth: 10, stringYs: [32, 26], numberedFrets: [], gapFret: null },
  action: { bowDepth: 0, stringYs: [33, 12], numberedFrets: [12], gapFret: 12 },
  liftedFret: { bowDepth: 0, stringYs: [35, 27], numberedFrets: [], gapFret: null },
};

const LIFTED_FRET = 8;

function getFretX(fret: number): number {
  return 12 + fret * FRET_SPACING;
}

/** A neck and one string from the side. */
export function NeckSide({ subject }: { subject: keyof typeof SUBJECTS }): ReactElement {
  const palette = usePalette();
  const { bowDepth, stringYs, numberedFrets, gapFret } = SUBJECTS[subject];
  const endFret = FRET_COUNT + 1;
  const getBoardY = (fret: number): number =>
    44 + 4 * bowDepth * (fret / endFret) * (1 - fret / endFret);
  const getStringY = (fret: number): number =>
    stringYs[0] + ((stringYs[1] - stringYs[0]) * fret) / endFret;

  /** Returns a curve parallel to the fretboard, `depth` below it. */
  function createNeckPath(depth: number): string {
    const y = getBoardY(0) + depth;
    return `M${getFretX(0)} ${y}Q${getFretX(endFret / 2)} ${y + 2 * bowDepth} ${getFretX(endFret)} ${y}`;
  }

  const createFretPath = (fret: number, height = FRET_HEIGHT): string =>
    `M${getFretX(fret)} ${getBoardY(fret)}v${2 - height}`;
  const fretsPath = createRange(1, endFret)
    .map((fret) => createFretPath(fret))
    .join("");
  const highlight = { fill: "none", stroke: palette.inTune, strokeLinecap: "round" } as const;
  const labels = numberedFrets.map((fret) => ({
    text: String(fret),
    x: getFretX(fret),
    y: getBoardY(fret) + NECK_THICKNESS + 13,
    fontSize: 13,
  }));

  return (
    <HandedCanvas height={labels.length > 0 ? HEIGHT.labelled : HEIGHT.unlabelled} labels={labels}>
      <Path d={fretsPath} stroke={palette.metal} strokeWidth={4} strokeLinecap="round" />
      {subject === "liftedFret" && (
        <Path d={createFretPath(LIFTED_FRET, 12)} strokeWidth={5} {...highlight} />
      )}
      <Path
        d={createNeckPath(NECK_THICKNESS / 2)}
        fill="none"
        stroke={palette.wood}
        strokeWidth={NECK_THICKNESS}
      />
      <Path
        d={createNeckPath(2)}
        fill="none"
        stroke={subject === "backBow" ? palette.inTune : palette.track}
        strokeWidth={4}
      />
      {subject === "trussRod" && <Path d={createNeckPath(15)} strokeWidth={5} {...highlight} />}
      <Path
        d={`M${getFretX(0)} ${stringYs[0]}L${getFretX(endFret)} ${stringYs[1]}`}
        stroke={palette.label}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {gapFret !== null && (
        <Path
          d={`M${getFretX(gapFret) - 5} ${getStringY(gapFret) + 2}h10m-5 0V${getBoardY(gapFret) - FRET_HEIGHT - 1}m-5 0h10`}
          strokeWidth={2}
          {...highlight}
        />
      )}
    </HandedCanvas>
  );
}
