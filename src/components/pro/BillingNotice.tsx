import type { LucideIcon } from "lucide-react-native";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { type BillingOutcome, clearOutcome } from "@/store/entitlement/billingSlice";
import type { ColorName } from "@/themes";

const OUTCOME_ICONS = {
  cancelled: { icon: CircleXIcon, iconColor: "secondaryLabel" },
  declined: { icon: CreditCardIcon, iconColor: "danger" },
  pending: { icon: HourglassIcon, iconColor: "warning" },
  nothingToRestore: { icon: SearchXIcon, iconColor: "secondaryLabel" },
  unreachable: { icon: CloudOffIcon, iconColor: "warning" },
} satisfies Record<string, { icon: LucideIcon; iconColor: ColorName }>;

interface BillingNoticeProps {
  /** Shows while no operation has an outcome. */
  defaultOutcome?: BillingOutcome | null;
}

/** Says why the last store operation changed nothing, until the next one or until it unmounts. */
export function BillingNotice({ defaultOutcome = null }: BillingNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outcome = useAppSelector((state) => state.billing.outcome) ?? defaultOutcome;

  useEffect(() => () => void dispatch(clearOutcome()), [dispatch]);

  if (outcome === null || outcome === "purchased" || outcome === "restored") return null;
  return (
    <Notice
      {...OUTCOME_ICONS[outcome]}
      title={t(`billing.outcomes.${outcome}.title`)}
      message={t(`billing.outcomes.${outcome}.message`)}
    />
  );
}
