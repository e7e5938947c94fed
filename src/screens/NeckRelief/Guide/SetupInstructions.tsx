import GuitarIcon from "lucide-react-native/icons/guitar";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import SunIcon from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TourTarget } from "@/components/tour";
import { Card, HStack, IconWell, SectionLabel, Text, VStack } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import { MM_PER_INCH } from "@/lib/units/format";
import { createStylesHook, SPACING } from "@/themes";

import { SideViewDrawing, TopViewDrawing } from "./setupDrawings";

/** At this fraction of the scale length, frets 1 to 14 fill a main camera's picture. */
const CAMERA_DISTANCE = 0.47;

const STEPS = [
  { name: "guitar", icon: GuitarIcon },
  { name: "light", icon: SunIcon },
  { name: "phone", icon: SmartphoneIcon },
] as const;

export function SetupInstructions({ scaleLengthMm }: { scaleLengthMm: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useSetting("units");
  const distance = t(`neck.distance.${units}`, {
    value: Math.round((CAMERA_DISTANCE * scaleLengthMm) / (units === "metric" ? 10 : MM_PER_INCH)),
  });

  return (
    <>
      <TourTarget name="setup">
        <Card style={styles.card}>
          <SectionLabel>{t("neck.guide.title")}</SectionLabel>
          <View aria-hidden>
            <TopViewDrawing distance={distance} />
            <View style={styles.separator} />
            <SideViewDrawing />
          </View>
        </Card>
      </TourTarget>
      {STEPS.map(({ name, icon }) => (
        <HStack key={name} accessible gap="md" align="flex-start" style={styles.step}>
          <IconWell icon={icon} size={40} />
          <VStack gap="xxs" isFlexible>
            <Text variant="calloutStrong">{t(`neck.guide.steps.${name}.title`)}</Text>
            <Text variant="callout" color="secondaryLabel">
              {t(`neck.guide.steps.${name}.message`, { distance })}
            </Text>
          </VStack>
        </HStack>
      ))}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: SPACING.sm },
  separator: { height: 1, marginVertical: SPACING.sm, backgroundColor: palette.separator },
  step: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
}));
