import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";

import { useSetting } from "@/hooks/useAppStore";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useLiveAnimatedValue } from "@/hooks/useLiveAnimatedValue";
import { useObservableSelector } from "@/hooks/useObservable";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import { clamp } from "@/lib/math";
import { calculateCents } from "@/lib/music/cents";
import { calculateNoteHz, type Note } from "@/lib/music/note";
import { getVerdict, OK_LIMIT_CENTS } from "@/lib/setup/intonation/map";
import type { PluckMeterStatus } from "@/lib/setup/pluck/pluckMeter";
import { applyOpacity, CORNERS, createStylesHook, MAX_FONT_SCALE, usePalette } from "@/themes";

import { HStack, Text } from "../ui";
import type { PluckStatusProps } from "./usePluckListener";

const RANGE_CENTS = 30;
/** A note further from the target is another string. */
const MAX_OFFSET_CENTS = 250;
export const TUNING_METER_HEIGHT = 18;

/** A slim tuner for one string, so that the player need not leave the tool to retune it. */
export function TuningMeter({ status, note }: PluckStatusProps & { note: Note }): ReactElement {
  const { t } = useTranslation();
  const { formatCents } = usePitchFormat();
  const targetHz = calculateNoteHz(note.midi, useSetting("refHz"));
  const palette = usePalette();
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();

  function selectCents({ frequencyHz }: PluckMeterStatus): number | undefined {
    if (frequencyHz === null) return undefined;
    const offsetCents = Math.round(calculateCents(frequencyHz, targetHz));
    return Math.abs(offsetCents) <= MAX_OFFSET_CENTS ? offsetCents : undefined;
  }

  const cents = useObservableSelector(status, selectCents);
  const position = useLiveAnimatedValue(status, (value) =>
    clamp((selectCents(value) ?? 0) / RANGE_CENTS, -1, 1),
  );
  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, width / 2] });
  const soundingColor = getVerdict(cents ?? 0) === "ok" ? "inTune" : "outOfTune";
  const color = cents === undefined ? "secondaryLabel" : soundingColor;

  return (
    <HStack gap="md">
      <View onLayout={handleLayout} style={styles.meter}>
        <View style={styles.track} />
        <View style={[styles.track, styles.zone]} />
        <Animated.View
          style={[
            styles.marker,
            { backgroundColor: palette[color], transform: [{ translateX }] },
            cents === undefined && styles.hidden,
          ]}
        />
      </View>
      <Text
        variant="captionStrong"
        color={color}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
        style={styles.value}
      >
        {cents === undefined ? t("pluck.tuner") : formatCents(cents)}
      </Text>
    </HStack>
  );
}

const useStyles = createStylesHook((palette) => ({
  meter: { flex: 1, height: TUNING_METER_HEIGHT, alignItems: "center", justifyContent: "center" },
  track: {
    ...CORNERS.full,
    position: "absolute",
    width: "100%",
    height: 6,
    backgroundColor: palette.highlight,
  },
  zone: {
    width: `${(100 * OK_LIMIT_CENTS) / RANGE_CENTS}%`,
    backgroundColor: applyOpacity(palette.inTune, 0.45),
  },
  marker: { ...CORNERS.full, width: 4, height: TUNING_METER_HEIGHT },
  hidden: { opacity: 0 },
  value: { minWidth: 66, textAlign: "right" },
}));
