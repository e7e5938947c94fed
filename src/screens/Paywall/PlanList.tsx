import type { ReactElement } from "react";

import { useBillingOperation } from "@/components/pro/useBillingOperation";
import { VStack } from "@/components/ui";
import type { Catalog } from "@/hooks/useProducts";
import { PLAN_IDS, type PlanId } from "@/services/billing/BillingService";

import { PlanOption } from "./PlanOption";

interface PlanListProps {
  catalog: Catalog;
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

/** Shows every plan until the prices load, and then those that the store sells. */
export function PlanList({ catalog, selectedPlanId, onSelect }: PlanListProps): ReactElement {
  const { isBusy } = useBillingOperation();
  const planIds =
    catalog.status === "loaded" ? catalog.products.map(({ planId }) => planId) : PLAN_IDS;

  return (
    <VStack role="radiogroup" gap="sm">
      {planIds.map((planId) => (
        <PlanOption
          key={planId}
          planId={planId}
          displayPrice={catalog.findProduct(planId)?.displayPrice}
          savingPercent={planId === "yearly" ? catalog.yearlySavingPercent : 0}
          isSelected={planId === selectedPlanId}
          isDisabled={isBusy || catalog.status === "unreachable"}
          onPress={() => onSelect(planId)}
        />
      ))}
    </VStack>
  );
}
