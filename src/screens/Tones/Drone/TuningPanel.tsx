import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TourTarget } from "@/components/tour";
import { Chip, HStack, Text, VStack } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { Tone } from "@/lib/tones/voice";
import { updateIntervals } from "@/store/tones/slice";
import { MAX_FONT_SCALE, SPACING } from "@/themes";

import { PitchSystemChip } from "../PitchSystemChip";
import { useIsShortScreen } from "../useIsShortScreen";
import { IntervalRing } from "./IntervalRing";

interface TuningPanelProps {
  tones: Tone[];
  isPlaying: boolean;
}

/** The drone's ring and frequencies, and the controls that retune them. */
export function TuningPanel({ tones, isPlaying }: TuningPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const isShortScreen = useIsShortScreen();
  const frequencies = t("tuner.frequency", {
    value: tones.map((tone) => formatNumber(tone.frequencyHz, 1)).join(" · "),
  });

  if (isShortScreen) {
    return (
      <HStack align="stretch" style={styles.panel}>
        <IntervalRing tones={tones} isPlaying={isPlaying} />
        <VStack gap="xs" justify="center" style={styles.sideColumn}>
          <Text
            variant="captionStrong"
            isCentered
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
          >
            {frequencies}
          </Text>
          <PureIntervalsChip />
          <PitchSystemChip />
        </VStack>
      </HStack>
    );
  }
  return (
    <VStack style={styles.panel}>
      <View style={styles.ring}>
        <IntervalRing tones={tones} isPlaying={isPlaying} />
      </View>
      <HStack justify="center">
        <View style={styles.frequencies}>
          <PitchSystemChip frequencies={frequencies} />
        </View>
        <PureIntervalsChip />
      </HStack>
    </VStack>
  );
}

function PureIntervalsChip(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPure = useAppSelector((state) => state.tones.drone.intervalTuning === "pure");

  return (
    <TourTarget name="intervals">
      <Chip
        icon={isPure ? CircleCheckIcon : CircleIcon}
        label={t("tones.drone.pure")}
        isSelected={isPure}
        onPress={() => dispatch(updateIntervals({ intervalTuning: isPure ? "tempered" : "pure" }))}
      />
    </TourTarget>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  ring: { flexGrow: 1, minHeight: 120, marginVertical: SPACING.sm },
  // The width does not follow the text, so the chips stay still when the chord changes.
  frequencies: { flex: 1, maxWidth: 300 },
  sideColumn: { width: 156 },
});
