import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";

import { Glass, Text } from "@/components/ui";
import { useSpringValue } from "@/hooks/useAnimatedValue";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useObservable } from "@/hooks/useObservable";
import { getTiltStatus, TARGET_PITCH_DEG, type Tilt, TILT_TOLERANCE_DEG } from "@/lib/neck/tilt";
import type { Observable } from "@/lib/observable";
import { CORNERS, createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

const DIAL_SIZE = 58;
const RING_SIZE = 28;
const DOT_SIZE = 14;
/** At the limit of the tolerance, the dot touches the ring. */
const POINTS_PER_DEG = (RING_SIZE - DOT_SIZE) / 2 / TILT_TOLERANCE_DEG;
const MAX_DOT_OFFSET = (DIAL_SIZE - DOT_SIZE) / 2 - 1;

export function LevelGuide({ tilt }: { tilt: Observable<Tilt> }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { pitchDeg, rollDeg } = useObservable(tilt);
  const status = getTiltStatus({ pitchDeg, rollDeg });
  const color = palette[status === "level" ? "inTune" : "outOfTune"];

  const pitchErrorDeg = TARGET_PITCH_DEG - pitchDeg;
  const scale = Math.min(POINTS_PER_DEG, MAX_DOT_OFFSET / Math.hypot(rollDeg, pitchErrorDeg));
  const translateX = useSpringValue(Math.round(scale * rollDeg));
  const translateY = useSpringValue(Math.round(scale * pitchErrorDeg));
  const guidance = t(`neck.camera.tilt.${status}`);
  useChangeAnnouncement(guidance);

  return (
    <Glass style={styles.capsule}>
      <View style={styles.dial}>
        <View style={[styles.ring, status === "level" && { borderColor: color }]} />
        <Animated.View
          style={[
            styles.dot,
            { backgroundColor: color, transform: [{ translateX }, { translateY }] },
          ]}
        />
      </View>
      <Text
        variant="bodyStrong"
        color={status === "level" ? "inTune" : "label"}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {guidance}
      </Text>
    </Glass>
  );
}

const useStyles = createStylesHook((palette) => ({
  capsule: {
    ...CORNERS.full,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 6,
    paddingRight: SPACING.xl,
  },
  dial: {
    ...CORNERS.full,
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.background,
  },
  ring: {
    ...CORNERS.full,
    position: "absolute",
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2,
    borderColor: palette.secondaryLabel,
  },
  dot: { ...CORNERS.full, width: DOT_SIZE, height: DOT_SIZE },
}));
