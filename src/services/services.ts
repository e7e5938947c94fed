import type { AudioInputService } from "./audioInput/AudioInputService";
import { createMicrophone, type Microphone } from "./audioInput/microphone";
import type { BillingService } from "./billing/BillingService";
import type { Clock } from "./clock/Clock";
import type { StorageService } from "./storage/StorageService";
import type { SystemService } from "./system/SystemService";

/** What an entry point hands to `registerApp`: device adapters or their stand-ins. */
export interface Services {
  audioInput: AudioInputService;
  billing: BillingService;
  clock: Clock;
  storage: StorageService;
  system: SystemService;
}

/** `Services`, and the app's own long-lived controllers on top of them. */
export interface AppServices extends Services {
  microphone: Microphone;
}

export function createAppServices(services: Services): AppServices {
  return {
    ...services,
    microphone: createMicrophone(services.audioInput, services.system.isInForeground),
  };
}
