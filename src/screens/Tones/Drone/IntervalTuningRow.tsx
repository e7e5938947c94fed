import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { HStack, SegmentedControl, Text, VStack } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import type { Tone } from "@/lib/tones/voice";
import { updateIntervals } from "@/store/tones/slice";
import { MAX_FONT_SCALE } from "@/themes";

/** The drone's frequencies, and the choice between tempered and pure intervals. */
export function IntervalTuningRow({ tones }: { tones: Tone[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const dispatch = useAppDispatch();
  const selectedTuning = useAppSelector((state) => state.tones.drone.intervalTuning);
  const frequencies = tones.map((tone) => formatNumber(tone.frequencyHz, 1)).join(" · ");

  return (
    <HStack>
      <VStack isFlexible>
        <Text variant="calloutStrong" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {t("tuner.frequency", { value: frequencies })}
        </Text>
      </VStack>
      <SegmentedControl
        options={
          [
            { value: "tempered", label: t("tones.drone.intervals.tempered") },
            { value: "pure", label: t("tones.drone.intervals.pure") },
          ] as const
        }
        value={selectedTuning}
        onChange={(intervalTuning) => dispatch(updateIntervals({ intervalTuning }))}
        style={styles.control}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  control: { width: 164 },
});
