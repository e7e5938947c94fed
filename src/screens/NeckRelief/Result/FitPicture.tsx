import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Image, Path } from "react-native-svg";

import { Text } from "@/components/ui";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useUnits } from "@/hooks/useUnits";
import type { Point } from "@/lib/geometry";
import { interpolateLine, interpolateQuadratic } from "@/lib/neck/curves";
import { RELIEF_FRETS } from "@/lib/neck/fretGeometry";
import { CORNERS, createStylesHook, DARK_PALETTE, MIN_TARGET_SIZE, SPACING } from "@/themes";

import { DragHandle } from "../DragHandle";
import type { PictureFit } from "../useReliefSession";

const HEIGHT = 190;
const SIDE_MARGIN = MIN_TARGET_SIZE / 2;
const STRING_Y = 16;
/** The lowest crown is drawn here, which leaves room for its fret and the fret numbers. */
const LOWEST_CROWN_Y = 124;
const ACCESSIBILITY_STEP_MM = 0.05;
/** A silhouette is dark in every theme. */
const OVERLAY_PALETTE = DARK_PALETTE;

interface FitPictureProps {
  fit: PictureFit;
  /** Gives each crown a handle. */
  onMoveCrown?: (index: number, distanceMm: number) => void;
}

function createParabolaPath([first, middle, last]: Point[]): string {
  const controlX = (first.x + last.x) / 2;
  const controlY = 2 * interpolateQuadratic(first, middle, last)(controlX) - (first.y + last.y) / 2;
  return `M ${first.x} ${first.y} Q ${controlX} ${controlY} ${last.x} ${last.y}`;
}

/** The strip, sheared so that the string is horizontal and stretched vertically, with the fitted lines. */
export function FitPicture({ fit, onMoveCrown }: FitPictureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLength } = useUnits();
  const [{ width }, handleLayout] = useLayoutSize({ width: 320, height: HEIGHT });
  const { strip, landmarks, gapsMm, correctionsMm } = fit;

  const [left, , right] = [...landmarks].sort((first, second) => first.columnPx - second.columnPx);
  const getStringRowPx = interpolateLine(
    { x: left.columnPx, y: left.stringTopRowPx },
    { x: right.columnPx, y: right.stringTopRowPx },
  );
  const scaleX = (width - 2 * SIDE_MARGIN) / (right.columnPx - left.columnPx);
  const scaleY =
    (LOWEST_CROWN_Y - STRING_Y) /
    Math.max(...landmarks.map(({ crownRowPx, stringTopRowPx }) => crownRowPx - stringTopRowPx));

  function projectPixel(columnPx: number, rowPx: number): Point {
    return {
      x: SIDE_MARGIN + scaleX * (columnPx - left.columnPx),
      y: STRING_Y + scaleY * (rowPx - getStringRowPx(columnPx)),
    };
  }

  // Landmarks refer to pixel centres, and the image's origin is a pixel's corner.
  const origin = projectPixel(-0.5, -0.5);
  const shear = projectPixel(0.5, -0.5).y - origin.y;
  const stringPoints = landmarks.map((landmark) =>
    projectPixel(landmark.columnPx, landmark.stringTopRowPx),
  );
  const crownPoints = landmarks.map(({ columnPx, crownRowPx, pxPerMm }, index) =>
    projectPixel(columnPx, crownRowPx + correctionsMm[index] * pxPerMm),
  );

  return (
    <View onLayout={handleLayout} style={styles.picture}>
      <Svg width={width} height={HEIGHT}>
        <G transform={`matrix(${scaleX} ${shear} 0 ${scaleY} ${origin.x} ${origin.y})`}>
          <Image
            href={strip.dataUri}
            width={strip.image.width}
            height={strip.image.height}
            preserveAspectRatio="none"
          />
        </G>
        <Path
          d={createParabolaPath(stringPoints)}
          fill="none"
          stroke={OVERLAY_PALETTE.inTune}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
        <Path
          d={createParabolaPath(crownPoints)}
          fill="none"
          stroke={OVERLAY_PALETTE.inTune}
          strokeWidth={2}
        />
        {crownPoints.map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={onMoveCrown ? 14 : 4}
            fill="none"
            stroke={OVERLAY_PALETTE.inTune}
            strokeWidth={3}
          />
        ))}
      </Svg>
      {RELIEF_FRETS.map((fret, index) => (
        <Text
          key={fret}
          aria-hidden
          variant="captionStrong"
          isCentered
          maxFontSizeMultiplier={1}
          style={[styles.fretNumber, { left: crownPoints[index].x - SIDE_MARGIN }]}
        >
          {fret}
        </Text>
      ))}
      {onMoveCrown &&
        RELIEF_FRETS.map((fret, index) => {
          const pointsPerMm = scaleY * landmarks[index].pxPerMm;
          return (
            <DragHandle
              key={fret}
              axis="y"
              accessibilityLabel={t("neck.fit.handle", { fret })}
              accessibilityValue={formatLength(gapsMm[index] + correctionsMm[index])}
              stepDistance={ACCESSIBILITY_STEP_MM * pointsPerMm}
              onMove={(distance) => onMoveCrown(index, distance / pointsPerMm)}
              style={{
                left: crownPoints[index].x,
                top: crownPoints[index].y - MIN_TARGET_SIZE / 2,
              }}
            />
          );
        })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  picture: { ...CORNERS.md, overflow: "hidden", backgroundColor: palette.fill },
  fretNumber: {
    position: "absolute",
    bottom: SPACING.xs,
    width: 2 * SIDE_MARGIN,
    color: OVERLAY_PALETTE.label,
  },
}));
