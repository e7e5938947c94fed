import { type PropsWithChildren, type ReactElement, useId } from "react";
import { Circle, ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import { TUBE_GLYPHS } from "@/components/tuner/RetroDisplay/tubeGlyphs";
import type { Settings } from "@/store/settings/slice";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette, RETRO_PALETTE, TUBE_COLORS } from "@/themes";

import { DIAL_SIZE, NeedleDial, RetroDial } from "./dials";
import { PreviewCanvas } from "./PreviewCanvas";

export type ThemeChoice = Settings["appearance"] | "retro";

const SCREEN_SIZE = { width: DIAL_SIZE.width, height: 144 };
const STRING_BUTTON_XS = [18, 39.3, 60.7, 82];
const SELECTED_STRING_INDEX = 1;

const DRAWINGS: Record<ThemeChoice, ReactElement> = {
  system: <SplitTuner />,
  light: <DefaultTuner palette={LIGHT_PALETTE} />,
  dark: <DefaultTuner palette={DARK_PALETTE} />,
  retro: <RetroTuner />,
};

/** A miniature of the Tuner tab in the palette of `choice`. */
export function ThemePreview({ choice }: { choice: ThemeChoice }): ReactElement {
  return <PreviewCanvas {...SCREEN_SIZE}>{DRAWINGS[choice]}</PreviewCanvas>;
}

function SplitTuner(): ReactElement {
  const clipId = useId();
  const { width, height } = SCREEN_SIZE;

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={width / 2} width={width / 2} height={height} />
        </ClipPath>
      </Defs>
      <DefaultTuner palette={LIGHT_PALETTE} />
      <G clipPath={`url(#${clipId})`}>
        <DefaultTuner palette={DARK_PALETTE} />
      </G>
    </>
  );
}

function DefaultTuner({ palette }: { palette: Palette }): ReactElement {
  return (
    <ScreenFrame palette={palette}>
      <G transform="translate(0 22)">
        <NeedleDial palette={palette} />
      </G>
      {STRING_BUTTON_XS.map((x, stringIndex) => (
        <Circle
          key={x}
          cx={x}
          cy={102}
          r={8}
          fill={stringIndex === SELECTED_STRING_INDEX ? palette.inTune : palette.highlight}
        />
      ))}
    </ScreenFrame>
  );
}

function RetroTuner(): ReactElement {
  return (
    <ScreenFrame palette={RETRO_PALETTE}>
      <TubeDrawing x={21} character="A" />
      <TubeDrawing x={53} character="2" />
      <G transform="translate(8 65) scale(0.84)">
        <RetroDial />
      </G>
    </ScreenFrame>
  );
}

function TubeDrawing({ x, character }: { x: number; character: string }): ReactElement {
  const glyphPath = TUBE_GLYPHS[character];

  return (
    <G transform={`translate(${x} 27)`}>
      <Path
        d="M0 39V13A13 13 0 0 1 26 13V39Z"
        fill={TUBE_COLORS.glass}
        stroke={TUBE_COLORS.glassEdge}
      />
      <G transform="translate(6.8 11) scale(0.22)">
        <Path d={glyphPath} stroke={TUBE_COLORS.glow} strokeOpacity={0.3} strokeWidth={28} />
        <Path d={glyphPath} stroke={TUBE_COLORS.wire} strokeWidth={10} />
      </G>
    </G>
  );
}

/** The background, title, menu button and tab bar. */
function ScreenFrame({ palette, children }: PropsWithChildren<{ palette: Palette }>): ReactElement {
  return (
    <>
      <Rect {...SCREEN_SIZE} fill={palette.background} />
      <Rect x={10} y={11} width={30} height={7} rx={3.5} fill={palette.label} />
      <Circle cx={85} cy={14.5} r={5} fill={palette.highlight} />
      {children}
      <Rect x={10} y={123} width={80} height={12} rx={6} fill={palette.highlight} />
      <Rect x={13} y={126} width={14} height={6} rx={3} fill={palette.label} />
    </>
  );
}
