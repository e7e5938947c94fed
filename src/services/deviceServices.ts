import { createDeviceAudioInputService } from "./audioInput/deviceAudioInputService";
import { createAudioSession } from "./audioSession/audioSession";
import { createDeviceBillingService } from "./billing/deviceBillingService";
import { createDeviceClock } from "./clock/Clock";
import type { Services } from "./services";
import { createDeviceStorageService } from "./storage/deviceStorageService";
import { createDeviceSystemService } from "./system/deviceSystemService";

export function createDeviceServices(): Services {
  const audioSession = createAudioSession();

  return {
    audioInput: createDeviceAudioInputService(audioSession),
    billing: createDeviceBillingService(),
    clock: createDeviceClock(),
    storage: createDeviceStorageService(),
    system: createDeviceSystemService(),
  };
}
