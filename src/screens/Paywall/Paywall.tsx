import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProBenefits } from "@/components/pro/benefits";
import { FeaturePicture } from "@/components/pro/FeaturePicture";
import { TourTarget } from "@/components/tour";
import { Screen, Text, VStack } from "@/components/ui";
import { useProducts } from "@/hooks/useProducts";
import type { PlanId } from "@/services/billing/BillingService";
import type { ProFeature } from "@/types/proFeatures";

import { PaywallFooter } from "./PaywallFooter";
import { PaywallHeader } from "./PaywallHeader";
import { PlanList } from "./PlanList";
import { PurchaseTerms } from "./PurchaseTerms";

export function Paywall({ feature }: { feature: ProFeature }): ReactElement {
  const { t } = useTranslation();
  const catalog = useProducts();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>("yearly");
  const product = catalog.findProduct(chosenPlanId) ?? catalog.products.at(0);
  const planId = product?.planId ?? chosenPlanId;

  return (
    <Screen
      header={<PaywallHeader />}
      footer={<PaywallFooter catalog={catalog} product={product} />}
    >
      <VStack justify="center" style={styles.content}>
        <VStack gap="xxs">
          <Text role="heading" variant="largeTitle">
            {t("pro.brand")}{" "}
            <Text variant="largeTitle" color="inTune">
              {t("common.pro")}
            </Text>
          </Text>
          <Text color="secondaryLabel">{t(`pro.headlines.${feature}`)}</Text>
        </VStack>
        <FeaturePicture feature={feature} />
        <ProBenefits />
        <TourTarget name="plans">
          <PlanList catalog={catalog} selectedPlanId={planId} onSelect={setChosenPlanId} />
        </TourTarget>
        <PurchaseTerms planId={planId} />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
