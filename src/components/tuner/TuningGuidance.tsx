import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isStringTooTight } from "@/lib/tuner/tunerState";
import { MAX_FONT_SCALE, TYPOGRAPHY, usePalette } from "@/themes";

import { HStack, Text, VStack } from "../ui";
import { useGuidanceFormat } from "./useGuidanceFormat";
import { useSampledReading } from "./useSampledReading";
import { getDirectionColor, type TunerProps } from "./useTunerSelectors";

/** Includes the warning's line, so that the display keeps its size when the warning appears. */
export const GUIDANCE_HEIGHT = 40;

interface TuningGuidanceProps extends TunerProps {
  /** Shown while no note sounds. */
  prompt: string;
  scale?: number;
}

export function TuningGuidance({ tuner, prompt, scale = 1 }: TuningGuidanceProps): ReactElement {
  const formatGuidance = useGuidanceFormat(tuner);
  const reading = useSampledReading(tuner);

  return (
    <VStack
      gap="xxs"
      align="center"
      justify="center"
      style={{ minHeight: GUIDANCE_HEIGHT * Math.max(1, scale) }}
    >
      <Text
        variant="headline"
        color={getDirectionColor(reading?.direction)}
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={{ fontSize: TYPOGRAPHY.headline.fontSize * scale }}
      >
        {reading ? formatGuidance(reading) : prompt}
      </Text>
      {reading && isStringTooTight(reading) && <TooTightWarning />}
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
