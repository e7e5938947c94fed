import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BillingButton } from "@/components/pro/BillingButton";
import { BillingNotice } from "@/components/pro/BillingNotice";
import { useBillingOperation } from "@/components/pro/useBillingOperation";
import { TourTarget } from "@/components/tour";
import { Button, VStack } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { manageSubscription, restorePurchases } from "@/store/entitlement/operations";

export function SubscriptionFooter(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cache = useAppSelector((state) => state.entitlement.cache);
  const { isBusy } = useBillingOperation();
  const hasSubscription = cache !== null && (cache.plan !== "lifetime" || cache.isRenewing);

  return (
    <>
      <BillingNotice />
      <TourTarget name="actions">
        <VStack gap="xxs">
          {cache === null && (
            <Button
              label={t("subscription.seePlans")}
              isDisabled={isBusy}
              onPress={() => navigation.navigate("Paywall")}
            />
          )}
          {hasSubscription && (
            <BillingButton
              label={t("subscription.manage")}
              operation="manage"
              thunk={manageSubscription()}
            />
          )}
          <BillingButton
            label={t("subscription.restore")}
            variant="plain"
            isCompact
            operation="restore"
            thunk={restorePurchases()}
          />
        </VStack>
      </TourTarget>
    </>
  );
}
