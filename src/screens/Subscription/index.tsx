import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Section } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectOwnedPlan } from "@/store/entitlement/selectors";

import { PlanBenefits } from "./PlanBenefits";
import { PlanCard } from "./PlanCard";
import { PlanNotice } from "./PlanNotice";
import { PlanOffers } from "./PlanOffers";
import { SubscriptionFooter } from "./SubscriptionFooter";

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = useAppSelector(selectOwnedPlan);
  const isStoreUnreachable = useAppSelector((state) => state.billing.isStoreUnreachable);
  const isSubscriber = plan === "monthly" || plan === "yearly";

  return (
    <StackScreen
      // A new plan resets the scroll position, which brings its notice into view.
      key={plan}
      title={t("subscription.title")}
      tour={{ id: "Subscription", steps: t("subscription.tour", { returnObjects: true }) }}
      footer={<SubscriptionFooter />}
    >
      <PlanNotice />
      <TourTarget name="plan">
        <PlanCard />
      </TourTarget>
      {isSubscriber && !isStoreUnreachable && <PlanOffers canSwitchToYearly={plan === "monthly"} />}
      <Section title={t(plan === null ? "subscription.offered" : "subscription.included")}>
        <PlanBenefits />
      </Section>
    </StackScreen>
  );
}
