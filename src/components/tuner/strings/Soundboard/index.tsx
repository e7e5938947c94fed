import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { VStack } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import { SPACING, usePalette } from "@/themes";

import { StringRow } from "../StringRow";
import type { StringSelectorProps } from "../types";
import { getCourses, useActiveColor, useActiveMidi, useTunedMidiNumbers } from "../useStringState";
import {
  layOutStrings,
  SOUNDBOARD_VIEW_BOX,
  type SoundboardShape,
  STRING_AREAS,
  type StringLayout,
} from "./geometry";
import { SoundboardBody } from "./SoundboardBody";

/** Shows every string at once, with the tuned ones coloured, above a scrolling row of buttons. */
export function Soundboard({
  shape,
  ...props
}: StringSelectorProps & { shape: SoundboardShape }): ReactElement {
  const palette = usePalette();
  const isMirrored = useSetting("isLeftHanded");
  const layouts = layOutStrings(shape, getCourses(props));

  return (
    <VStack justify="center" style={styles.container}>
      <View style={[styles.drawing, isMirrored && styles.mirrored]}>
        <Layer shape={shape}>
          <SoundboardBody shape={shape} layouts={layouts} />
          <Strings layouts={layouts} color={palette.metal} />
        </Layer>
        <LiveStrings {...props} shape={shape} layouts={layouts} />
      </View>
      <StringRow {...props} />
    </VStack>
  );
}

function Layer({ shape, children }: PropsWithChildren<{ shape: SoundboardShape }>): ReactElement {
  return (
    <Svg viewBox={SOUNDBOARD_VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G transform={STRING_AREAS[shape].isHorizontal ? "matrix(0 1 1 0 0 0)" : undefined}>
        {children}
      </G>
    </Svg>
  );
}

function LiveStrings({
  shape,
  layouts,
  ...props
}: StringSelectorProps & { shape: SoundboardShape; layouts: StringLayout[] }): ReactElement {
  const palette = usePalette();
  const tunedMidiNumbers = useTunedMidiNumbers(props);
  const activeMidi = useActiveMidi(props);
  const activeColor = useActiveColor(props);
  const activeLayouts = layouts.filter(({ midi }) => midi === activeMidi);

  return (
    <Layer shape={shape}>
      <Strings
        layouts={layouts.filter(({ midi }) => tunedMidiNumbers.includes(midi))}
        color={palette.inTune}
      />
      <G opacity={0.25}>
        <Strings layouts={activeLayouts} color={activeColor} extraWidth={6} />
      </G>
      <Strings layouts={activeLayouts} color={activeColor} extraWidth={0.8} />
    </Layer>
  );
}

function Strings({
  layouts,
  color,
  extraWidth = 0,
}: {
  layouts: StringLayout[];
  color: string;
  extraWidth?: number;
}): ReactElement {
  return (
    <G>
      {layouts.map(({ stringIndex, x, topY, bottomY, width }) => (
        <G key={stringIndex}>
          <Path d={`M${x} ${topY}V${bottomY}`} stroke={color} strokeWidth={width + extraWidth} />
          <Circle cx={x} cy={topY} r={width / 2 + 1.3 + extraWidth / 2} fill={color} />
        </G>
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: SPACING.sm },
  drawing: { flexGrow: 1, minHeight: 72, maxHeight: 400 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
