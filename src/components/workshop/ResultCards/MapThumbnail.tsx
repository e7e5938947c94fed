import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

import { CANVAS, type CanvasLabel } from "@/components/drawing/Canvas";
import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import {
  getFretCount,
  getVerdict,
  type IntonationMap,
  isReading,
} from "@/lib/setup/intonation/map";
import { usePalette } from "@/themes";

import { useCellColors } from "../useCellColors";

const LABELLED_FRETS = [0, 3, 5, 7, 9, 12, 15, 17, 19, 21, 24];
const ROW_HEIGHT = 15;
const CELL_GAP = 3;
const LABEL_ROW_HEIGHT = 18;

/** A whole map at a glance: frets across, with the bass side at the bottom. */
export function MapThumbnail({ map }: { map: IntonationMap }): ReactElement {
  const palette = usePalette();
  const cellColors = useCellColors();
  const fretCount = getFretCount(map);
  const columnWidth = CANVAS.width / (fretCount + 1);
  const gridHeight = ROW_HEIGHT * map.length;
  const labels = LABELLED_FRETS.filter((fret) => fret <= fretCount).map((fret): CanvasLabel => ({
    text: String(fret),
    x: (fret + 0.5) * columnWidth,
    y: gridHeight + LABEL_ROW_HEIGHT / 2,
    fontSize: 11,
    color: "secondaryLabel",
  }));

  return (
    <HandedCanvas height={gridHeight + LABEL_ROW_HEIGHT} labels={labels}>
      {map.flatMap(({ cells }, stringIndex) =>
        cells.map((cell, fret) => {
          const colors = isReading(cell) ? cellColors[getVerdict(cell.cents)] : null;
          return (
            <Rect
              key={`${stringIndex},${fret}`}
              x={fret * columnWidth + CELL_GAP / 2}
              y={gridHeight - (stringIndex + 1) * ROW_HEIGHT + CELL_GAP / 2}
              width={columnWidth - CELL_GAP}
              height={ROW_HEIGHT - CELL_GAP}
              rx={3}
              fill={colors?.fill ?? palette.fill}
              stroke={colors?.outline}
            />
          );
        }),
      )}
    </HandedCanvas>
  );
}
