import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import LockIcon from "lucide-react-native/icons/lock";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectHasRedundantSubscription,
  selectOfflineDaysLeft,
  selectPlanStatus,
} from "@/store/entitlement/selectors";

/** What the player must do about the plan, if anything. */
export function PlanNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppSelector(selectPlanStatus);
  const daysLeft = useAppSelector(selectOfflineDaysLeft);
  const hasRedundantSubscription = useAppSelector(selectHasRedundantSubscription);

  if (status === "locked") {
    return (
      <Notice
        icon={LockIcon}
        iconColor="danger"
        title={t("subscription.locked.title")}
        message={t("subscription.locked.message")}
      />
    );
  }
  if (status === "offline") {
    return (
      <Notice
        icon={CloudOffIcon}
        title={t("subscription.offline.title", { count: daysLeft })}
        message={t("subscription.offline.message")}
      />
    );
  }
  if (hasRedundantSubscription) {
    return (
      <Notice
        icon={TriangleAlertIcon}
        title={t("subscription.stillRenewing.title")}
        message={t("subscription.stillRenewing.message")}
      />
    );
  }
  return null;
}
