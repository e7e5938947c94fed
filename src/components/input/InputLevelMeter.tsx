import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";

import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import { createRange } from "@/lib/math";
import type { MicrophoneStatus } from "@/services/audioInput/microphone";
import { type ColorName, CORNERS, usePalette } from "@/themes";

import { Card, Text } from "../ui";

const SEGMENT_INDEXES = createRange(0, 28);

function getCaptionKey(status: MicrophoneStatus): "levelHint" | "connecting" | "failed" {
  if (status === "listening") return "levelHint";
  return status === "idle" ? "connecting" : "failed";
}

/** Lets the player see that the active input carries the instrument. */
export function InputLevelMeter(): ReactElement {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const captionKey = getCaptionKey(useObservable(microphone.status));
  const level = useLiveAnimatedValue(microphone.level, (value) => value);
  const [{ width }, handleLayout] = useLayoutSize();
  // `contentOffset` cancels `maskOffset`, so the mask moves and the lit segments do not.
  const maskOffset = level.interpolate({ inputRange: [0, 1], outputRange: [-width, 0] });
  const contentOffset = Animated.multiply(maskOffset, -1);

  return (
    <Card>
      <View onLayout={handleLayout}>
        <Segments color="highlight" />
        <Animated.View style={[styles.mask, { width, transform: [{ translateX: maskOffset }] }]}>
          <Animated.View style={{ transform: [{ translateX: contentOffset }] }}>
            <Segments color="inTune" />
          </Animated.View>
        </Animated.View>
      </View>
      <Text
        variant="callout"
        color={captionKey === "failed" ? "warning" : "secondaryLabel"}
        isCentered
      >
        {t(`microphone.picker.${captionKey}`)}
      </Text>
    </Card>
  );
}

function Segments({ color }: { color: ColorName }): ReactElement {
  const backgroundColor = usePalette()[color];

  return (
    <View style={styles.segments}>
      {SEGMENT_INDEXES.map((index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { position: "absolute", overflow: "hidden" },
  segments: { height: 28, flexDirection: "row", justifyContent: "space-between" },
  segment: { ...CORNERS.full, width: "1.8%" },
});
