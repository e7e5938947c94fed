import { PLAN_IDS } from "@/services/billing/BillingService";

import { BILLING_MODES, type FakeBillingService } from "../billing-fake";
import { createChoiceControl, type DevControl } from "./DevControl";

export function createBillingControls(billing: FakeBillingService): DevControl[] {
  return [
    createChoiceControl({
      name: "plan",
      label: "Plan",
      options: ["free", ...PLAN_IDS],
      applyValue: (value) => billing.setPlan(value === "free" ? null : value),
    }),
    createChoiceControl({
      name: "billing",
      label: "Store",
      options: BILLING_MODES,
      applyValue(mode) {
        billing.state.mode = mode;
        billing.emitUpdate();
      },
    }),
    createChoiceControl({
      name: "billingEvent",
      label: "Store event",
      options: ["none", "completePending", "cancelRenewal"],
      applyValue(event) {
        if (event === "completePending") billing.completePendingPurchase();
        if (event === "cancelRenewal") billing.cancelRenewal();
      },
    }),
  ];
}
