import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { G, Line, Path, Rect, Svg } from "react-native-svg";

import { FittedDrawing } from "@/components/drawing/FittedDrawing";
import { HStack, SectionLabel } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import type { BridgeType } from "@/lib/setup/guitar";
import type { Guitar } from "@/store/profiles/selectors";
import { type ColorName, MAX_FONT_SCALE, usePalette } from "@/themes";

import { BarBridge, OnePieceBridge, PlateBridge } from "./bridges";
import { BRIDGE_SIZE, layOutStrings, SADDLE_WIDTHS, type StringLayout } from "./geometry";

const LABEL_ROW_HEIGHT = 22;

const BRIDGES = { plate: PlateBridge, bar: BarBridge, onePiece: OnePieceBridge };

const BRIDGE_SHAPES: Record<BridgeType, keyof typeof BRIDGES> = {
  fixed: "plate",
  tremolo: "plate",
  lockingTremolo: "plate",
  tuneOMatic: "bar",
  archtop: "onePiece",
  acoustic: "onePiece",
};

function getSaddleColor(moveMm: number | null): ColorName {
  if (moveMm === null) return "metal";
  return moveMm === 0 ? "inTune" : "outOfTune";
}

interface BridgeDrawingProps {
  guitar: Guitar;
  /** The highlighted saddles. `string` is a `stringIndex`, and `mm` is null during its check. */
  moves: { string: number; mm: number | null }[];
}

export function BridgeDrawing({ guitar, moves }: BridgeDrawingProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isMirrored = useSetting("isLeftHanded");
  const shape = BRIDGE_SHAPES[guitar.bridgeType];
  const Bridge = BRIDGES[shape];
  const strings = layOutStrings(guitar.gauges);
  const saddleColors = new Map(
    moves.map(({ string, mm }) => [string, palette[getSaddleColor(mm)]]),
  );
  const sides = [t("saddles.neck"), t("saddles.tail")];
  const [leftSide, rightSide] = isMirrored ? sides.reverse() : sides;

  const drawing = (
    <Svg width="100%" height="100%" viewBox={`0 0 ${BRIDGE_SIZE.width} ${BRIDGE_SIZE.height}`}>
      <Bridge strings={strings} saddleColors={saddleColors} />
      {strings.map(({ y, saddleX, strokeWidth }, index) => (
        <Line
          key={index}
          x1={3}
          x2={saddleX}
          y1={y}
          y2={y}
          stroke={saddleColors.has(index) ? palette.label : palette.metal}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
      {moves.map(
        ({ string, mm }) =>
          mm !== null &&
          mm !== 0 && (
            <MoveArrow
              key={string}
              string={strings[string]}
              saddleWidth={SADDLE_WIDTHS[shape]}
              direction={Math.sign(mm)}
            />
          ),
      )}
    </Svg>
  );

  return (
    <View aria-hidden style={styles.frame}>
      <FittedDrawing size={{ ...BRIDGE_SIZE, height: BRIDGE_SIZE.height + LABEL_ROW_HEIGHT }}>
        {(scale) => (
          <>
            <HStack justify="space-between" align="flex-start" isFlexible>
              <SectionLabel
                maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
              >{`← ${leftSide}`}</SectionLabel>
              <SectionLabel
                maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
              >{`${rightSide} →`}</SectionLabel>
            </HStack>
            <View style={[{ height: scale * BRIDGE_SIZE.height }, isMirrored && styles.mirrored]}>
              {drawing}
            </View>
          </>
        )}
      </FittedDrawing>
    </View>
  );
}

interface MoveArrowProps {
  string: StringLayout;
  saddleWidth: number;
  /** 1 is away from the neck, and -1 toward it. */
  direction: number;
}

function MoveArrow({
  string: { y, saddleX, saddleHeight },
  saddleWidth,
  direction,
}: MoveArrowProps): ReactElement {
  const palette = usePalette();
  const headSize = saddleHeight / 4;

  return (
    <G
      transform={`translate(${saddleX + direction * (saddleWidth / 2 + 3)} ${y}) scale(${direction} 1)`}
      stroke={palette.outOfTune}
    >
      <Rect
        y={-saddleHeight / 2}
        width={44}
        height={saddleHeight}
        rx={headSize}
        fill={palette.card}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Path
        d={`M9 0H35m${-headSize} ${-headSize}L35 0l${-headSize} ${headSize}`}
        fill="none"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 190 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
