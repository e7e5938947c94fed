import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BillingNotice } from "@/components/pro/BillingNotice";
import { useBillingOperation } from "@/components/pro/useBillingOperation";
import { Button } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { Catalog } from "@/hooks/useProducts";
import type { Product } from "@/services/billing/BillingService";
import { clearOutcome } from "@/store/entitlement/billingSlice";
import { purchasePlan } from "@/store/entitlement/operations";
import { refreshEntitlement } from "@/store/entitlement/refresh";

interface PaywallFooterProps {
  catalog: Catalog;
  product: Product | undefined;
}

export function PaywallFooter({ catalog, product }: PaywallFooterProps): ReactElement {
  const { t } = useTranslation();
  const { operation, isBusy, runOperation } = useBillingOperation();
  const dispatch = useAppDispatch();
  const isUnreachable = catalog.status === "unreachable";

  function getPurchaseLabel(): string {
    if (product === undefined) return t("billing.loadingPrices");
    if (operation === "purchase") return t("billing.purchasing");
    return t("billing.continueWith", {
      plan: t(`billing.plans.${product.planId}.name`),
      price: product.displayPrice,
    });
  }

  function retryLoading(): void {
    dispatch(clearOutcome());
    // Unlocks a player whose cache ran out offline, who must not be offered a second purchase.
    void dispatch(refreshEntitlement());
    catalog.reloadProducts();
  }

  return (
    <>
      <BillingNotice defaultOutcome={isUnreachable ? "unreachable" : null} />
      {isUnreachable ? (
        <Button label={t("common.tryAgain")} onPress={retryLoading} />
      ) : (
        <Button
          label={getPurchaseLabel()}
          isDisabled={isBusy}
          isBusy={product === undefined || operation === "purchase"}
          onPress={() => product && runOperation(purchasePlan(product.planId))}
        />
      )}
    </>
  );
}
