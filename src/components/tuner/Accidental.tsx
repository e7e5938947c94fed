import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { StyleSheet, type TextStyle, View } from "react-native";

import type { MakamDegree } from "@/lib/music/makam";

import { Text } from "../ui";

const FONTS = { Bravura: require("@vexflow-fonts/bravura/bravura.otf") };

/** SMuFL code points of the Arel-Ezgi-Uzdilek accidentals, by commas. */
const TURKISH_CODE_POINTS: Record<number, number> = {
  [-8]: 0xe440,
  [-5]: 0xe441,
  [-4]: 0xe442,
  [-1]: 0xe443,
  1: 0xe444,
  4: 0xe445,
  5: 0xe446,
  8: 0xe447,
};

/** SMuFL orders the Arabic accidentals by quarter tones around the natural. */
const ARABIC_NATURAL_CODE_POINT = 0xed34;

/** In em. A sharp is centred on Bravura's baseline, and a flat's stem rises above it. */
const METRICS = { width: 0.42, lineHeight: 4, flatCenter: 0.13 };

interface AccidentalProps {
  /** Must have an accidental. */
  degree: MakamDegree;
  /** The font size of the letter that it follows. */
  fontSize: number;
  style: TextStyle;
}

export function Accidental({ degree, fontSize, style }: AccidentalProps): ReactElement {
  const [isFontLoaded] = useFonts(FONTS);
  const { tradition, accidentalSteps } = degree;
  const codePoint =
    tradition === "turkish"
      ? TURKISH_CODE_POINTS[accidentalSteps]
      : ARABIC_NATURAL_CODE_POINT + accidentalSteps;
  const baselineEm = 0.5 + (accidentalSteps < 0 ? METRICS.flatCenter : 0);
  // The line box overflows the view, because a shorter line height clips the glyph on a phone.
  const glyphLayout = {
    fontSize,
    lineHeight: METRICS.lineHeight * fontSize,
    height: METRICS.lineHeight * fontSize,
    top: (baselineEm - METRICS.lineHeight / 2) * fontSize,
  };

  return (
    <View aria-hidden style={[styles.box, { width: METRICS.width * fontSize, height: fontSize }]}>
      {isFontLoaded && (
        <Text isCentered maxFontSizeMultiplier={1} style={[styles.glyph, glyphLayout, style]}>
          {String.fromCodePoint(codePoint)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: "none" },
  glyph: {
    position: "absolute",
    left: 0,
    right: 0,
    fontFamily: "Bravura",
    includeFontPadding: false,
  },
});
