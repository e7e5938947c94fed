import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProBenefits } from "@/components/pro/benefits";
import { FeaturePicture } from "@/components/pro/FeaturePicture";
import { TourTarget } from "@/components/tour";
import { Screen, Text, VStack } from "@/components/ui";
import { useProducts } from "@/hooks/useProducts";
import { useSafeAreaHeight } from "@/hooks/useSafeAreaHeight";
import type { PlanId } from "@/services/billing/BillingService";
import type { ProFeature } from "@/types/proFeatures";

import { PaywallFooter } from "./PaywallFooter";
import { PaywallHeader } from "./PaywallHeader";
import { PlanList } from "./PlanList";
import { PurchaseTerms } from "./PurchaseTerms";

/** In a shorter safe area, the benefits would push the plans out of sight, so they follow them. */
const MIN_TALL_SCREEN_HEIGHT = 700;

export function Paywall({ feature }: { feature: ProFeature }): ReactElement {
  const { t } = useTranslation();
  const catalog = useProducts();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>("yearly");
  const product = catalog.findProduct(chosenPlanId) ?? catalog.products.at(0);
  const planId = product?.planId ?? chosenPlanId;
  const isShortScreen = useSafeAreaHeight() < MIN_TALL_SCREEN_HEIGHT;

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
        {!isShortScreen && <ProBenefits />}
        <TourTarget name="plans">
          <PlanList catalog={catalog} selectedPlanId={planId} onSelect={setChosenPlanId} />
        </TourTarget>
        {isShortScreen && <ProBenefits />}
        <PurchaseTerms planId={planId} />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
