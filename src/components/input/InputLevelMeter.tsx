import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";

import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import type { MicrophoneStatus } from "@/services/audioInput/microphone";
import { CORNERS, createStylesHook, SPACING } from "@/themes";

import { Card, Text } from "../ui";

const SEGMENT_COUNT = 28;
const SEGMENT_LEVELS = Array.from({ length: SEGMENT_COUNT }, (_, index) => index / SEGMENT_COUNT);

function getCaptionKey(status: MicrophoneStatus): "levelHint" | "connecting" | "failed" {
  if (status === "listening") return "levelHint";
  return status === "idle" ? "connecting" : "failed";
}

/** Lets the player see that the active input carries the instrument. */
export function InputLevelMeter(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { microphone } = useServices();
  const captionKey = getCaptionKey(useObservable(microphone.status));
  const level = useLiveAnimatedValue(microphone.level, (value) => value);

  return (
    <Card style={styles.card}>
      <View style={styles.segments}>
        {SEGMENT_LEVELS.map((segmentLevel) => {
          const opacity = level.interpolate({
            inputRange: [segmentLevel, segmentLevel + 1 / SEGMENT_COUNT],
            outputRange: [0, 1],
            extrapolate: "clamp",
          });
          return (
            <View key={segmentLevel} style={styles.segment}>
              <Animated.View style={[styles.segmentFill, { opacity }]} />
            </View>
          );
        })}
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

const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACING.md },
  segments: { height: 28, flexDirection: "row", justifyContent: "space-between" },
  segment: { ...CORNERS.full, width: "1.8%", backgroundColor: palette.highlight },
  segmentFill: { ...CORNERS.full, flex: 1, backgroundColor: palette.inTune },
}));
