import { useNavigation } from "@react-navigation/native";
import CalendarSyncIcon from "lucide-react-native/icons/calendar-sync";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppStore";
import { switchToYearly } from "@/store/entitlement/operations";
import { selectOwnedPlan } from "@/store/entitlement/selectors";

import { useBillingOperation } from "../pro/useBillingOperation";
import { ActionRow, RowGroup } from "../ui";

export function SubscriptionRows({ onCloseMenu }: { onCloseMenu: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useAppSelector(selectOwnedPlan);
  const { runOperation } = useBillingOperation();

  function openScreen(name: "Paywall" | "Subscription"): void {
    onCloseMenu();
    navigation.navigate(name);
  }

  // My subscription shows the progress and the outcome of the switch.
  function startSwitch(): void {
    openScreen("Subscription");
    void runOperation(switchToYearly());
  }

  return (
    <RowGroup>
      {plan === null && (
        <ActionRow
          icon={SparklesIcon}
          color="inTune"
          title={t("subscription.getPro")}
          hasChevron
          onPress={() => openScreen("Paywall")}
        />
      )}
      <ActionRow
        icon={CreditCardIcon}
        title={t("subscription.title")}
        value={plan === null ? t("subscription.free") : t(`billing.plans.${plan}.name`)}
        hasChevron
        onPress={() => openScreen("Subscription")}
      />
      {plan === "monthly" && (
        <ActionRow
          icon={CalendarSyncIcon}
          color="inTune"
          title={t("subscription.switchToYearly")}
          onPress={startSwitch}
        />
      )}
    </RowGroup>
  );
}
