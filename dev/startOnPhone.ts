import { registerDevMenuItems } from "expo-dev-client";

import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/deviceServices";

import { createFakeBillingService } from "./billing-fake";
import { createBillingControls } from "./controls/billingControls";

/** Runs on the phone's own hardware and the fake store, whose states are in the dev menu. */
export function startOnPhone(): void {
  const deviceServices = createDeviceServices();
  const billing = createFakeBillingService(deviceServices.clock);
  registerApp({ ...deviceServices, billing });

  void registerDevMenuItems(
    createBillingControls(billing).flatMap(({ label, options, applyValue }) =>
      options.map((option) => ({
        name: `${label}: ${option}`,
        callback: () => applyValue(option),
        shouldCollapse: true,
      })),
    ),
  );
}
