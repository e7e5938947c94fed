import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Benefit, PRO_BENEFITS, ProBenefits } from "@/components/pro/benefits";
import { FeaturePicture } from "@/components/pro/FeaturePicture";
import { Card, HStack } from "@/components/ui";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
import { CORNERS, SPACING } from "@/themes";

export function PlanBenefits(): ReactElement {
  if (useIsWideScreen()) return <BenefitGallery />;

  return (
    <Card>
      <ProBenefits />
    </Card>
  );
}

function BenefitGallery(): ReactElement {
  const { t } = useTranslation();

  return (
    <HStack gap="md" align="stretch" isWrapping>
      {PRO_BENEFITS.map(({ name, icon, feature }) => (
        <Card key={name} style={styles.card}>
          <FeaturePicture feature={feature} />
          <View style={styles.caption}>
            <Benefit icon={icon} text={t(`pro.benefits.${name}`)} />
          </View>
        </Card>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  card: { ...CORNERS.xl, width: "48%", flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
  caption: { flexGrow: 1, minHeight: 52, justifyContent: "center", padding: SPACING.sm },
});
