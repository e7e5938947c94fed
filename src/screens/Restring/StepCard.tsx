import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TourTarget } from "@/components/tour";
import { Card, HStack, Text, VStack } from "@/components/ui";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { getRestringCaution, type RestringStep } from "@/lib/setup/restringSteps";
import { formatGaugeRange } from "@/lib/strings/gauge";
import type { Guitar } from "@/store/profiles/selectors";
import { usePalette } from "@/themes";

import { StepDrawing } from "./drawings";

export function StepCard({ guitar, step }: { guitar: Guitar; step: RestringStep }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const caution = getRestringCaution(step, guitar);
  const instructions = t(`restring.steps.${step}.text`);
  useChangeAnnouncement(instructions);

  return (
    <Card>
      <TourTarget name="step">
        <StepDrawing step={step} guitar={guitar} />
      </TourTarget>
      <VStack gap="xs">
        <Text role="heading" variant="title">
          {t(`restring.steps.${step}.title`)}
        </Text>
        <Text style={styles.instructions}>{instructions}</Text>
      </VStack>
      {caution && (
        <HStack align="flex-start">
          <TriangleAlertIcon size={18} color={palette.warning} />
          <Text variant="callout" color="secondaryLabel" style={styles.caution}>
            {t(`restring.cautions.${caution}`, { gauges: formatGaugeRange(guitar.gauges) })}
          </Text>
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  instructions: { lineHeight: 22 },
  caution: { flex: 1, lineHeight: 19 },
});
