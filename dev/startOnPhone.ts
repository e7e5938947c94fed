import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/deviceServices";

export function startOnPhone(): void {
  registerApp(createDeviceServices());
}
