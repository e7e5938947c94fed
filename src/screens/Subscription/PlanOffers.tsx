import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BillingButton } from "@/components/pro/BillingButton";
import { ControlRow, RowGroup, Section } from "@/components/ui";
import { useProducts } from "@/hooks/useProducts";
import { purchasePlan, switchToYearly } from "@/store/entitlement/operations";

export function PlanOffers({ canSwitchToYearly }: { canSwitchToYearly: boolean }): ReactElement {
  const { t } = useTranslation();
  const { findProduct } = useProducts();

  // An offer works without its price, because the store's own sheet shows it before any charge.
  function describeOffer(planId: "yearly" | "lifetime"): string {
    const price = findProduct(planId)?.displayPrice;
    if (price === undefined) return t(`billing.plans.${planId}.summary`);
    return t(`subscription.prices.${planId}`, { price });
  }

  return (
    <Section title={t("subscription.changePlan")}>
      <RowGroup>
        {canSwitchToYearly && (
          <ControlRow title={t("subscription.switchToYearly")} subtitle={describeOffer("yearly")}>
            <BillingButton
              label={t("subscription.switch")}
              variant="secondary"
              isCompact
              operation="switchToYearly"
              thunk={switchToYearly()}
            />
          </ControlRow>
        )}
        <ControlRow title={t("billing.plans.lifetime.name")} subtitle={describeOffer("lifetime")}>
          <BillingButton
            label={t("subscription.buy")}
            variant="secondary"
            isCompact
            operation="purchase"
            thunk={purchasePlan("lifetime")}
          />
        </ControlRow>
      </RowGroup>
    </Section>
  );
}
