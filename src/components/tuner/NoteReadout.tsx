import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../ui";
import type { DisplayProps } from "./displayLayout";
import { LiveNote } from "./LiveNote";
import { useDirection } from "./useTunerSelectors";

const READOUT = { height: 124, sidePadding: 24, signFontSize: 26 };

/** The note between a flat and a sharp sign. `top` is in the drawing's units. */
export function NoteReadout({
  top,
  ...displayProps
}: DisplayProps & { top: number }): ReactElement {
  const { tuner, scale } = displayProps;
  const direction = useDirection(tuner);
  const layout = {
    top: top * scale,
    height: READOUT.height * scale,
    paddingHorizontal: READOUT.sidePadding * scale,
  };

  return (
    <View style={[styles.readout, layout]}>
      <DirectionSign sign="♭" isLit={direction === "up"} scale={scale} />
      <LiveNote {...displayProps} />
      <DirectionSign sign="♯" isLit={direction === "down"} scale={scale} />
    </View>
  );
}

interface DirectionSignProps {
  sign: string;
  isLit: boolean;
  scale: number;
}

function DirectionSign({ sign, isLit, scale }: DirectionSignProps): ReactElement {
  return (
    <Text
      aria-hidden
      color={isLit ? "outOfTune" : "track"}
      maxFontSizeMultiplier={1}
      style={{ fontSize: READOUT.signFontSize * scale }}
    >
      {sign}
    </Text>
  );
}

const styles = StyleSheet.create({
  readout: { position: "absolute", left: 0, right: 0, flexDirection: "row", alignItems: "center" },
});
