import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBillingOperation } from "@/components/pro/useBillingOperation";
import { Button, ControlRow, RowGroup, Section } from "@/components/ui";
import { useProducts } from "@/hooks/useProducts";
import { purchasePlan, switchToYearly } from "@/store/entitlement/operations";

export function PlanOffers({ canSwitchToYearly }: { canSwitchToYearly: boolean }): ReactElement {
  const { t } = useTranslation();
  const { findProduct } = useProducts();
  const { operation, isBusy, runOperation } = useBillingOperation();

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
            <Button
              label={t("subscription.switch")}
              variant="secondary"
              isCompact
              isDisabled={isBusy}
              isBusy={operation === "switchToYearly"}
              onPress={() => runOperation(switchToYearly())}
            />
          </ControlRow>
        )}
        <ControlRow title={t("billing.plans.lifetime.name")} subtitle={describeOffer("lifetime")}>
          <Button
            label={t("subscription.buy")}
            variant="secondary"
            isCompact
            isDisabled={isBusy}
            isBusy={operation === "purchase"}
            onPress={() => runOperation(purchasePlan("lifetime"))}
          />
        </ControlRow>
      </RowGroup>
    </Section>
  );
}
