import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import BadgeCheckIcon from "lucide-react-native/icons/badge-check";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { BillingOperation } from "@/store/entitlement/billingSlice";
import type { BillingThunk } from "@/store/entitlement/operations";

interface BillingOperationRunner {
  operation: BillingOperation | null;
  isBusy: boolean;
  /** Shows a toast on success, which outlasts the paywall. `BillingNotice` shows other outcomes. */
  runOperation: (thunk: BillingThunk) => Promise<void>;
}

export function useBillingOperation(): BillingOperationRunner {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const operation = useAppSelector((state) => state.billing.operation);

  async function runOperation(thunk: BillingThunk): Promise<void> {
    const outcome = await dispatch(thunk);
    if (outcome !== "purchased" && outcome !== "restored") return;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ icon: BadgeCheckIcon, message: t(`billing.outcomes.${outcome}`) });
  }

  return { operation, isBusy: operation !== null, runOperation };
}
