import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useObservableSelector } from "@/hooks/useObservable";
import { isStringTooTight } from "@/lib/tuner/tunerState";
import { MAX_FONT_SCALE, usePalette } from "@/themes";

import { HStack, Text, VStack } from "../ui";
import {
  getDirectionColor,
  type TunerProps,
  useDirection,
  useGuidanceFormat,
} from "./useTunerSelectors";

interface TuningGuidanceProps extends TunerProps {
  /** Shown while no note sounds. */
  prompt: string;
}

export function TuningGuidance({ tuner, prompt }: TuningGuidanceProps): ReactElement {
  const formatGuidance = useGuidanceFormat();
  const direction = useDirection(tuner);
  const cents = useObservableSelector(tuner, ({ reading }) => Math.round(reading?.cents ?? 0));
  const isTooTight = useObservableSelector(
    tuner,
    ({ reading }) => reading !== null && isStringTooTight(reading),
  );

  return (
    <VStack gap="xxs" align="center" style={styles.container}>
      <Text
        variant="headline"
        color={getDirectionColor(direction)}
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {direction ? formatGuidance({ direction, cents }) : prompt}
      </Text>
      {isTooTight && <TooTightWarning />}
    </VStack>
  );
}

function TooTightWarning(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <HStack gap="xs">
      <TriangleAlertIcon size={15} color={palette.warning} />
      <Text
        role="alert"
        variant="calloutStrong"
        color="warning"
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedControl}
      >
        {t("tuner.tooTight")}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Reserves the warning's line, so that nothing moves when it appears.
  container: { minHeight: 42 },
});
