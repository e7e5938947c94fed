import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
  const { operation, isBusy, runOperation } = useBillingOperation();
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
            <Button
              label={t("subscription.manage")}
              isDisabled={isBusy}
              isBusy={operation === "manage"}
              onPress={() => runOperation(manageSubscription())}
            />
          )}
          <Button
            label={t("subscription.restore")}
            variant="plain"
            isCompact
            isDisabled={isBusy}
            isBusy={operation === "restore"}
            onPress={() => runOperation(restorePurchases())}
          />
        </VStack>
      </TourTarget>
    </>
  );
}
