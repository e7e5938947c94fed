import { type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, G, Path, Pattern, RadialGradient, Rect, Stop } from "react-native-svg";

import { TUBE_COLORS } from "@/themes";

import { TUBE_GLYPHS } from "./tubeGlyphs";

export const TUBE_SIZE = { width: 106, height: 176 };

const GLASS_PATH = "M10 158V48C10 22 26 10 47 8C47 -1 59 -1 59 8C80 10 96 22 96 48V158Z";
const REFLECTION_PATH = "M18 132V50C18 34 24 24 35 19";
const UNLIT_CATHODES_PATH = `${TUBE_GLYPHS[8]}${TUBE_GLYPHS.A}${TUBE_GLYPHS.D}`;

/** Strokes of falling width stand in for a blur, which would need an SVG filter. */
const GLOW_STROKES = [
  { strokeWidth: 24, strokeOpacity: 0.05, stroke: TUBE_COLORS.glow },
  { strokeWidth: 19, strokeOpacity: 0.07, stroke: TUBE_COLORS.glow },
  { strokeWidth: 14, strokeOpacity: 0.12, stroke: TUBE_COLORS.glow },
  { strokeWidth: 10, strokeOpacity: 0.22, stroke: TUBE_COLORS.glow },
  { strokeWidth: 7, strokeOpacity: 0.55, stroke: TUBE_COLORS.glow },
  { strokeWidth: 4.5, stroke: TUBE_COLORS.wire },
  { strokeWidth: 2, stroke: TUBE_COLORS.core },
];

interface TubeProps {
  scale: number;
  /** From 0 to 1. */
  brightness: number;
  /** The tube is dark for a character that has no glyph. */
  character: string;
  /** Glows in place of a character. */
  children?: ReactNode;
}

export function Tube({ scale, brightness, character, children }: TubeProps): ReactElement {
  const haloId = useId();
  const meshId = useId();
  const glyphPath = TUBE_GLYPHS[character];
  const { width, height } = TUBE_SIZE;

  return (
    <View>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`0 0 ${width} ${height}`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Defs>
          <RadialGradient id={haloId} cy="55%">
            <Stop offset={0} stopColor={TUBE_COLORS.glow} stopOpacity={0.34} />
            <Stop offset={1} stopColor={TUBE_COLORS.glow} stopOpacity={0.02} />
          </RadialGradient>
          <Pattern id={meshId} width={7} height={7} patternUnits="userSpaceOnUse">
            <Path
              d="M0 0L7 7M7 0L0 7"
              stroke={TUBE_COLORS.unlitWire}
              strokeWidth={0.6}
              strokeOpacity={0.6}
            />
          </Pattern>
        </Defs>
        <Path
          d={GLASS_PATH}
          fill={TUBE_COLORS.glass}
          stroke={TUBE_COLORS.glassEdge}
          strokeWidth={1.2}
        />
        {Boolean(glyphPath ?? children) && (
          <Path d={GLASS_PATH} fill={`url(#${haloId})`} opacity={brightness} />
        )}
        <G transform="translate(25 42)" fill="none">
          <Path d={UNLIT_CATHODES_PATH} stroke={TUBE_COLORS.unlitWire} strokeWidth={1.2} />
          {glyphPath && (
            <G opacity={brightness}>
              {GLOW_STROKES.map((stroke) => (
                <Path key={stroke.strokeWidth} d={glyphPath} {...stroke} />
              ))}
            </G>
          )}
        </G>
        <Rect x={17} y={32} width={72} height={120} rx={10} fill={`url(#${meshId})`} />
        <Path
          d={REFLECTION_PATH}
          fill="none"
          stroke={TUBE_COLORS.reflection}
          strokeOpacity={0.13}
          strokeWidth={4}
        />
        <Rect
          x={6}
          y={157}
          width={94}
          height={18}
          rx={5}
          fill={TUBE_COLORS.recess}
          stroke={TUBE_COLORS.glassEdge}
          strokeWidth={1.2}
        />
      </Svg>
      <View style={[styles.overlay, { paddingTop: 8 * scale, opacity: brightness }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
