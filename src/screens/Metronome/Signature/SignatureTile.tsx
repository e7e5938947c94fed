import type { ReactElement } from "react";
import type { DimensionValue } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Text } from "@/components/ui";
import { createDefaultAccents } from "@/lib/metronome/pattern";
import { formatTimeSignature, type TimeSignature } from "@/lib/metronome/timeSignature";
import { MAX_FONT_SCALE, usePalette } from "@/themes";

import { OptionTile } from "../OptionTile";

const MARKS = { maxWidth: 54, maxSpacing: 7, height: 14 };

interface SignatureTileProps {
  signature: TimeSignature;
  flexBasis: DimensionValue;
  isSelected: boolean;
  onPress: () => void;
}

/** A signature above a mark for each of its beats, which is tall at the start of a group. */
export function SignatureTile({ signature, ...tileProps }: SignatureTileProps): ReactElement {
  const palette = usePalette();
  const label = formatTimeSignature(signature);
  const color = tileProps.isSelected ? "background" : "label";
  const spacing = Math.min(MARKS.maxSpacing, MARKS.maxWidth / signature.beats);

  return (
    <OptionTile accessibilityLabel={label} {...tileProps}>
      <Text
        variant={label.includes("+") ? "calloutStrong" : "headline"}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {label}
      </Text>
      <Svg width={spacing * signature.beats} height={MARKS.height}>
        {createDefaultAccents(signature).map((accent, beatIndex) => (
          <Line
            key={beatIndex}
            x1={(beatIndex + 0.5) * spacing}
            x2={(beatIndex + 0.5) * spacing}
            y1={accent === "strong" ? 2 : 8}
            y2={MARKS.height - 2}
            stroke={palette[color]}
            strokeOpacity={accent === "strong" ? 1 : 0.45}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </OptionTile>
  );
}
