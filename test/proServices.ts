import type { PlanId } from "@/services/billing/BillingService";
import { createFakeServices } from "@dev/fakeServices";

/** Stand-ins whose store account has `planId`: `renderApp(createProServices())`. */
export function createProServices(planId: PlanId = "yearly") {
  const services = createFakeServices();
  services.billing.setPlan(planId);
  return services;
}
